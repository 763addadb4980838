import type { DatedFact } from '../../facts/index.ts';
import type { Span } from '../../text/index.ts';
import { daysSince, type Use } from '../drug-use/index.ts';
import { LASTS_DAYS } from './data/with-patient.ts';

/** One side of a combination: a drug, a condition, a result or an age. */
export type Party = {
  /** Holds no patient text. */
  id: string;
  label: string;
  /** `started`: a drug begun or changed now. `learnt`: the text has it, and the record did not. */
  news?: 'started' | 'learnt';
  spans: Span[];
  facts: DatedFact[];
  use?: Use;
};

export const lapses = (id: string) => id in LASTS_DAYS;

export const stillCounts = (
  id: string,
  { statedDate, date }: Pick<DatedFact, 'statedDate' | 'date'>,
  today: string,
) => !lapses(id) || daysSince(statedDate ?? date, today) <= LASTS_DAYS[id]!;
