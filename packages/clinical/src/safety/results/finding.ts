import type { DatedFact } from '../../facts/index.ts';
import { spanOfReading, type Reading } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';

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
  tests: readings.map(({ fact }) => fact.id),
});
