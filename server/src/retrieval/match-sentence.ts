import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf, dateIn, type Term } from '../indexing/terms.ts';
import type { Candidate } from './candidates.ts';
import { isRelativesIllness, namingOf } from './naming.ts';
import {
  isBroad,
  isKind,
  RELATED,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { sentencesOf, type RecordSentence } from './sentences.ts';
import type { WeighedNeed } from './term-index.ts';

/** How strongly a sentence, and what surrounds it, names one need. */
export interface Mention {
  need: Need;
  weight: number;
  /** The sentence's terms that stand for the need. */
  terms: Term[];
  own: number;
  label: number;
  inPassage: number;
  nearby: number;
  /** Its passage has something related that speaks to the need: an organ's operation, a disease's test. */
  isSpokenTo: boolean;
}

export interface SentenceMatch {
  sentence: RecordSentence;
  mentions: Mention[];
  /** The weighted share of the needs that it names. */
  coverage: number;
  /** Of its passage to the query, by the embedder. */
  similarity: number;
}

const FROM_AROUND = 0.6;
/** What a clause leans on has been found already, and need not be named again by each sentence. */
const FROM_AROUND_IF_BACKGROUND = 0.85;
const TELLS_OF_AN_ILLNESS = ['test', 'condition', 'procedure', 'vaccine'];

/** A disease's test can say whether he has it, but not why, when or how it was treated. */
function speaksTo(need: Need, { key }: Term, { answerKind }: Query) {
  const kind = conceptOf(conceptIdOf(key) ?? '')?.kind ?? '';
  return (
    isBroad(need) ||
    (!answerKind &&
      isKind(need, 'condition', 'symptom', 'organism') &&
      TELLS_OF_AN_ILLNESS.includes(kind))
  );
}

function mentionsOf(
  sentences: RecordSentence[],
  position: number,
  { need, weight, label, nearby }: WeighedNeed,
  query: Query,
) {
  const namings = sentences.map((sentence) => namingOf(sentence, need, query));
  const inPassage = Math.max(...namings.map(({ own }) => own));
  const isSpokenTo =
    (isBroad(need) && label[position]! >= RELATED) ||
    namings.some(
      ({ own, terms }) =>
        own >= RELATED && terms.some((term) => speaksTo(need, term, query)),
    );
  return namings.map(({ own, terms, headed }, at): Mention => {
    // A line of a timeline has its own date, whatever the lines around it say.
    const isDated =
      need.role === 'period' &&
      sentences[at]!.terms.some(({ key }) => dateIn(key));
    return {
      need,
      weight,
      terms,
      own,
      isSpokenTo,
      label: isRelativesIllness(need, query)
        ? 0
        : Math.max(label[position]!, headed),
      inPassage: isDated ? own : inPassage,
      nearby: isDated ? 0 : nearby[position]!,
    };
  });
}

function strengthOf(
  { need, own, label, inPassage, nearby }: Mention,
  { background }: Query,
) {
  const fromPassage = background.includes(need)
    ? FROM_AROUND_IF_BACKGROUND
    : FROM_AROUND;
  return Math.max(
    own,
    SYNONYM * label,
    fromPassage * inPassage,
    FROM_AROUND * nearby,
  );
}

export function matchSentences(
  query: Query,
  needs: WeighedNeed[],
  { passage, position, similarity }: Candidate,
): SentenceMatch[] {
  const sentences = sentencesOf(passage);
  const byNeed = needs.map((need) =>
    mentionsOf(sentences, position, need, query),
  );
  return sentences.map((sentence, at) => {
    const mentions = byNeed.map((ofNeed) => ofNeed[at]!);
    const coverage = mentions.reduce(
      (sum, mention) => sum + mention.weight * strengthOf(mention, query),
      0,
    );
    return { sentence, mentions, coverage, similarity };
  });
}

export const mentionOf = ({ mentions }: SentenceMatch, need?: Need) =>
  mentions.find((mention) => mention.need === need);
