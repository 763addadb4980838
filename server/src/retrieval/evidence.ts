import type { DatedFact } from '@clinical-record/clinical/facts';
import type { Allergy } from '@clinical-record/contract';
import type { ChartEntry, Passage } from '../record/chart.ts';

export interface ScoredPassage {
  passage: Passage;
  score: number;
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
}
