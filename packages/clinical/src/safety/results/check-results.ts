import { isPast, type Reading, type Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { checkChange } from './changes.ts';
import { checkEarlyWarning } from './early-warning.ts';
import { criticalResult, labelOf } from './finding.ts';
import { limitsFor } from './limits.ts';
import { checkReported } from './reported.ts';
import { noteUnjudged } from './unjudged.ts';

const LOWEST_OXYGEN_TARGET = 88;

function isExpected(reading: Reading, excuse: string, signs: Signs): boolean {
  if (excuse === 'low oxygen expected')
    return (
      reading.values[0]! >= LOWEST_OXYGEN_TARGET &&
      signs.evidenceOf('known lung disease') !== undefined
    );
  return excuse === 'usual'
    ? reading.isUsual
    : signs.evidenceOf(excuse) !== undefined;
}

function checkLimits(reading: Reading, signs: Signs): SafetyFinding[] {
  const row = limitsFor(reading.test, signs.age);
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
