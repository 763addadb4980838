import type { Chart } from '../../record/chart.ts';
import type { Query } from '../question/parse-question.ts';
import type { Hit } from '../rank-sentences.ts';
import type { RecordSentence } from '../sentences.ts';
import { weighNeeds } from '../term-index.ts';
import network from './data/network.json' with { type: 'json' };
import type { Features } from './features.ts';
import { formFeatures } from './form-features.ts';
import { namingFeatures } from './naming-features.ts';
import { nearnessTo } from './nearness-features.ts';
import { judge } from './network.ts';
import { questionFeatures } from './question-features.ts';
import { standingAmong } from './standing-features.ts';

export interface Found {
  query: Query;
  /** By their score, best first. */
  hits: Hit[];
  /** For a later clause, the sentence that answered the one before. */
  occasion?: RecordSentence;
}

/** A sentence with the chance that it is evidence, if the record has any. */
export type Judged = Hit & { chance: number };

export interface Verdict {
  /** The chance that the record answers the query. */
  answerable: number;
  /** Likeliest first. */
  judged: Judged[];
}

const SENTENCES_JUDGED = 90;

/** All that the reader knows of the first hits. It sees how they match and never their words, so it learns no patient's facts. */
export function featuresOf(chart: Chart, { query, hits, occasion }: Found) {
  if (hits.length === 0) return [];
  const ofQuestion = questionFeatures(query, weighNeeds(chart, query));
  const standingOf = standingAmong(query, hits);
  const nearBest = nearnessTo(chart, 'best', hits[0]!.sentence);
  const nearOccasion = occasion && nearnessTo(chart, 'occasion', occasion);
  return hits.slice(0, SENTENCES_JUDGED).map((hit): Features => ({
    ...ofQuestion,
    ...namingFeatures(query, hit),
    ...formFeatures(chart, hit.sentence),
    ...standingOf(hit),
    ...nearBest(hit.sentence),
    ...nearOccasion?.(hit.sentence),
  }));
}

/** Weighs what was found, with a network that `tools/reader` trains. */
export function read(chart: Chart, found: Found): Verdict {
  const { chances, answerable } = judge(network, featuresOf(chart, found));
  const judged = chances
    .map((chance, at): Judged => ({ ...found.hits[at]!, chance }))
    .sort((a, b) => b.chance - a.chance);
  return { answerable, judged };
}
