import type { Dated, ResultFact } from '../../facts/index.ts';
import { dayOf } from '../drug-use/index.ts';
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
import { criticalResult, labelOf } from './finding.ts';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const CHANGES = cellsOf(DANGEROUS_CHANGES).map(
  ([test, ratio, level, why, onlyWith]) => ({
    test: test!,
    ratio: parseLimit(ratio!),
    level: parseLimit(level!),
    why: why!,
    onlyWith,
  }),
);

type Change = (typeof CHANGES)[number];

function quotedBefore({ test, fact }: Reading, { results }: Signs) {
  const series = results.filter(({ id }) => testOf(id) === test);
  return (
    series.find(({ earlier }) => earlier) ??
    series.find(({ end }) => end < fact.end)
  );
}

export const lastRecorded = (
  { test }: Reading,
  { context: { facts, today } }: Signs,
) =>
  facts.findLast(
    (fact): fact is Dated<ResultFact> =>
      fact.kind === 'result' &&
      !fact.earlier &&
      testOf(fact.id) === test &&
      fact.date < today &&
      Date.parse(today) - Date.parse(fact.date) <= YEAR_MS,
  );

function compare(
  change: Change,
  reading: Reading,
  signs: Signs,
): SafetyFinding[] {
  if (reading.isUsual || !isPast(reading, change.level)) return [];
  const quoted = quotedBefore(reading, signs);
  const recorded = quoted ? undefined : lastRecorded(reading, signs);
  const before = quoted ?? recorded;
  if (!before || signs.evidenceOf('on dialysis')) return [];
  const [value] = inStandardUnit(reading.test, before.value, before.unit);
  if (!value || !change.ratio.holds(reading.values[0]! / value)) return [];
  const [direction, moved] = change.ratio.isLow
    ? ['low', 'fallen']
    : ['high', 'risen'];
  const when = recorded ? ` on ${dayOf(recorded.date)}` : '';
  return [
    criticalResult({
      rule: `${reading.test}:${direction}`,
      reason: `${labelOf(reading)} has ${moved} from ${before.display}${when}. ${change.why}`,
      readings: [reading],
      facts: recorded && [recorded],
    }),
  ];
}

/** A value short of critical can still be dangerous for how far it has moved. */
export const checkChange = (reading: Reading, signs: Signs) =>
  CHANGES.filter(
    ({ test, onlyWith }) =>
      test === reading.test && (!onlyWith || signs.evidenceOf(onlyWith)),
  ).flatMap((change) => compare(change, reading, signs));
