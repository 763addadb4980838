import type { Dated, ResultFact } from '../../facts/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import {
  cellsOf,
  inStandardUnit,
  isPast,
  parseLimit,
  testOf,
  type Reading,
  type Signs,
} from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { DANGEROUS_CHANGES } from './data/limits.ts';
import { checkEarlyWarning } from './early-warning.ts';
import { criticalResult } from './finding.ts';
import { limitsFor } from './limits.ts';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** Not that of eGFR or pH. */
const FIRST_LETTER = /^[a-z](?![A-Z])/;
const LOWEST_OXYGEN_TARGET = 88;

const CHANGES = cellsOf(DANGEROUS_CHANGES).map(([test, ratio, level, why]) => ({
  test: test!,
  ratio: parseLimit(ratio!),
  level: parseLimit(level!),
  why: why!,
}));

/** The record's last value of the same test in the past year, and how today's compares with it. */
function lastRecorded({ test, values }: Reading, { context }: Signs) {
  const fact = context.facts.findLast(
    (each): each is Dated<ResultFact> =>
      each.kind === 'result' &&
      !each.earlier &&
      !each.restated &&
      each.date < context.today &&
      testOf(each.id) === test,
  );
  if (!fact) return undefined;
  const ageMs = Date.parse(context.today) - Date.parse(fact.date);
  const [value] = inStandardUnit(test, fact.value, fact.unit);
  if (!value || !(ageMs <= YEAR_MS)) return undefined;
  return { fact, ratio: values[0]! / value };
}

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

const labelOf = ({ fact }: Reading) =>
  `${conceptOf(fact.id)!.name.replace(FIRST_LETTER, (letter) => letter.toUpperCase())} ${fact.display}`;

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

function checkChange(reading: Reading, signs: Signs): SafetyFinding[] {
  const change = CHANGES.find(({ test }) => test === reading.test);
  if (!change || reading.isUsual || !isPast(reading, change.level)) return [];
  const last = lastRecorded(reading, signs);
  if (
    !last ||
    !change.ratio.holds(last.ratio) ||
    signs.evidenceOf('on dialysis')
  )
    return [];
  const [direction, moved] = change.ratio.isLow
    ? ['low', 'fallen']
    : ['high', 'risen'];
  return [
    criticalResult({
      rule: `${reading.test}:${direction}`,
      reason: `${labelOf(reading)} has ${moved} from ${last.fact.display} on ${last.fact.date}. ${change.why}`,
      readings: [reading],
      facts: [last.fact],
    }),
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
    .sort((a, b) => Number(b.escalate) - Number(a.escalate));
  return findings.filter(
    (finding, i) =>
      findings.findIndex(({ rule }) => rule === finding.rule) === i,
  );
}
