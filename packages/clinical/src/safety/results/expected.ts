import { daysSince } from '../drug-use/index.ts';
import { inStandardUnit, type Reading, type Signs } from '../signs/index.ts';
import { lastRecorded } from './changes.ts';

const LOWEST_OXYGEN_TARGET = 88;
const STEADY = { days: 28, drift: 0.15 };

/** The record has held much the same value for weeks. */
function isSteady(reading: Reading, signs: Signs): boolean {
  const last = lastRecorded(reading, signs);
  if (!last || daysSince(last.date, signs.context.today) < STEADY.days)
    return false;
  return inStandardUnit(reading.test, last.value, last.unit).some(
    (before) => Math.abs(reading.values[0]! / before - 1) <= STEADY.drift,
  );
}

export function isExpected(reading: Reading, excuse: string, signs: Signs) {
  if (excuse === 'low oxygen expected')
    return (
      reading.values[0]! >= LOWEST_OXYGEN_TARGET &&
      signs.evidenceOf('known lung disease') !== undefined
    );
  if (excuse === 'steady') return reading.isUsual || isSteady(reading, signs);
  return excuse === 'usual'
    ? reading.isUsual
    : signs.evidenceOf(excuse) !== undefined;
}
