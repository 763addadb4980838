import { isPast, type Reading, type Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { checkChange } from './changes.ts';
import { checkEarlyWarning } from './early-warning.ts';
import { isExpected } from './expected.ts';
import { criticalResult, labelOf } from './finding.ts';
import { limitsFor, TROUGHS } from './limits.ts';
import { checkReported } from './reported.ts';
import { noteUnjudged } from './unjudged.ts';

function checkLimits(reading: Reading, signs: Signs): SafetyFinding[] {
  const isTrough =
    signs.findBeside('before a dose', signs.matchAt(reading.fact)).length > 0;
  const row =
    (isTrough && TROUGHS.find(({ test }) => test === reading.test)) ||
    limitsFor(reading.test, signs.age);
  if (!row) return [];
  const crossed = reading.values.map((value) =>
    row.limits.find((limit) => isPast({ ...reading, values: [value] }, limit)),
  );
  if (crossed.includes(undefined)) return [];
  const direction = crossed[0]!.isLow ? 'low' : 'high';
  const verdict =
    new Set(crossed).size > 1
      ? 'has no unit, and is critical in either of the usual ones'
      : `is critically ${direction}`;
  const finding = criticalResult({
    rule: `${reading.test}:${direction}`,
    reason: `${labelOf(reading)} ${verdict}. ${row.why}`,
    readings: [reading],
  });
  if (!row.expectedWith.some((excuse) => isExpected(reading, excuse, signs)))
    return [finding];
  return [
    {
      ...finding,
      level: 'info',
      escalate: false,
      reason: `${labelOf(reading)} is very ${direction}, but seems to be expected for this patient.`,
    },
  ];
}

/** Critical laboratory values and dangerous vital signs: one finding for each test and direction. */
export function checkResults(signs: Signs): SafetyFinding[] {
  const findings = signs.readings
    .flatMap((reading) => [
      ...checkChange(reading, signs),
      ...checkLimits(reading, signs),
    ])
    .concat(checkEarlyWarning(signs))
    .concat(signs.unjudged.flatMap((each) => noteUnjudged(each, signs.age)))
    .sort((a, b) => Number(b.escalate) - Number(a.escalate));
  if (!findings.some(({ escalate }) => escalate))
    findings.unshift(...checkReported(signs));
  return findings.filter(
    (finding, i) =>
      findings.findIndex(({ rule }) => rule === finding.rule) === i,
  );
}
