import type { DatedFact } from '@clinical-record/clinical/facts';
import type { Allergy } from '@clinical-record/contract';
import type { ChartEntry, Passage } from '../record/chart.ts';
import type { FactAnswer } from './fact-answer.ts';
import type { Found, Judged } from './reader/index.ts';
import type { RecordSentence } from './sentences.ts';

export interface ScoredPassage {
  passage: Passage;
  score: number;
}

/** What was found for one topic, or one clause of a question. */
export interface Inquiry extends Found {
  /** Likeliest first. A topic has none. */
  judged: Judged[];
  /** Those that answer it, in the order to tell them. */
  keySentences: RecordSentence[];
  /** Set when the facts answer it better than a quotation would. */
  fromFacts?: FactAnswer;
}

/** What is read before anything is written. */
export interface Evidence {
  allergies: Allergy[];
  /** Every fact that the request concerns, oldest first. */
  facts: DatedFact[];
  /** Best first. */
  passages: ScoredPassage[];
  /** Newest first. */
  recentEntries: ChartEntry[];
  inquiries: Inquiry[];
}
