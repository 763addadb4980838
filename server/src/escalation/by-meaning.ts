import {
  readPassages,
  type ReadPassage,
  type SafetyContext,
  type SafetyFinding,
} from '@clinical-record/clinical/safety';
import { LONG_TEXT } from '../indexing/long-text.ts';
import type { Models } from '../models/index.ts';
import learnt from './data/meaning-weights.json' with { type: 'json' };
import { featuresOf, logOdds } from './meaning-features.ts';

const WEIGHTS = { ...learnt, named: new Map(Object.entries(learnt.named)) };

/** The log odds from which a passage is flagged. */
const THRESHOLD = 0.7;
/** Every passage is another chance of a false alarm, so a long text must be more convincing. */
const LENGTH_PENALTY = 1;
/** Bounds the wait on a long document. The rules read all of it. */
const MOST_PASSAGES = 24;

/** The embedder cannot judge a number, so results with no warning sign beside them are left to the rules. */
const isOpenToDoubt = (passage: ReadPassage) =>
  passage.current.length > 0 &&
  !passage.isFlagged &&
  (passage.warning > 0 || !passage.hasResults);

/** A red flag in words that no rule foresaw. It only ever adds to what the rules find. */
export async function findByMeaning(
  whole: string,
  context: SafetyContext,
  models: Pick<Models, 'embedPassages'>,
): Promise<SafetyFinding[]> {
  const text = whole.slice(0, LONG_TEXT);
  const passages = readPassages(text, context)
    .filter(isOpenToDoubt)
    .slice(0, MOST_PASSAGES);
  if (passages.length === 0) return [];
  const embeddings = await models.embedPassages(
    passages.map(({ start, end }) => text.slice(start, end)),
  );
  const least = THRESHOLD + LENGTH_PENALTY * Math.log(passages.length);
  const serious = passages.filter(
    (passage, i) =>
      logOdds(WEIGHTS, featuresOf(passage, embeddings[i]!)) >= least,
  );
  if (serious.length === 0) return [];
  return [
    {
      flag: 'Red flag',
      level: 'caution',
      escalate: true,
      rule: 'red-flag:by meaning',
      reason:
        'These words read like a description of something serious, although they meet no rule. Please read them again.',
      spans: serious.flatMap(({ current }) => current),
      allergyIds: [],
      facts: [],
    },
  ];
}
