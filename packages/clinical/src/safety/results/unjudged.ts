import { spanOfReading, type Reading } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { labelOf } from './finding.ts';
import { limitsFor } from './limits.ts';

/** "Calcium 600 mg" is a dose, and "neutrophils 60%" a share. */
const CONCENTRATION = /\/ ?[dmµμu]?l$/i;

/** Says that a result was not checked: one in an unknown unit, or a bare number that is critical in the standard one. */
export function noteUnjudged(reading: Reading, age?: number): SafetyFinding[] {
  const { unit, value } = reading.fact;
  const limits = limitsFor(reading.test, age)?.limits ?? [];
  const mayMatter = limits.some(({ holds }) =>
    unit ? CONCENTRATION.test(unit) : holds(value),
  );
  if (!mayMatter) return [];
  const cause = unit
    ? 'its unit is not one known for this test'
    : 'it has no unit';
  return [
    {
      flag: 'Check incomplete',
      level: 'caution',
      escalate: false,
      rule: `result:${reading.test}:not-checked`,
      reason: `${labelOf(reading)} was not checked against the critical limits, because ${cause}. Check it yourself.`,
      spans: [spanOfReading(reading)],
      allergyIds: [],
      facts: [],
    },
  ];
}
