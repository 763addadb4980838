import type { DatedFact } from '../../facts/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { spanOfReading, type Reading } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';

/** Not that of eGFR or pH. */
const FIRST_LETTER = /^[a-z](?![A-Z])/;

export const labelOf = ({ fact }: Reading) =>
  `${conceptOf(fact.id)!.name.replace(FIRST_LETTER, (letter) => letter.toUpperCase())} ${fact.display}`;

type Details = {
  rule: string;
  reason: string;
  readings: Reading[];
  facts?: DatedFact[];
};

export const criticalResult = ({
  rule,
  reason,
  readings,
  facts = [],
}: Details): SafetyFinding => ({
  flag: 'Critical result',
  level: 'urgent',
  escalate: true,
  rule: `result:${rule}`,
  reason,
  spans: readings.map(spanOfReading),
  allergyIds: [],
  facts,
});
