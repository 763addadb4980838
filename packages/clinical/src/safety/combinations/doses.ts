import { capitalised, isInUse, type Use } from '../drug-use/index.ts';
import { cellsOf } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { CEILINGS, WEEKLY } from './data/doses.ts';

const ceilings = new Map(
  cellsOf(CEILINGS).map(([drug, dose, day]) => [
    drug!,
    { dose: Number(dose), day: Number(day) },
  ]),
);
const weeklyFrom = new Map(
  cellsOf(WEEKLY).map(([drug, dose]) => [drug!, Number(dose)]),
);

const AMOUNT = /^(?<amount>[\d.,]+) (?<unit>mg|g|mcg|[µμ]g|micrograms?)$/;
const THOUSANDS = /,(?=\d{3})/;
const MG_IN: Record<string, number> = { mg: 1, g: 1000 };
const TIMES_A_DAY: [RegExp, number][] = [
  [/week|month|alternate|other day/, 0],
  [/twice/, 2],
  [/three/, 3],
  [/four/, 4],
  [/five/, 5],
  [/six/, 6],
  [/daily|night|morning|evening/, 1],
];
const EVERY_HOURS = /every (?:\d+ ?(?:-|to) ?)?(\d+) hours/;
const CAPPED = /\bmax/i;

function milligrams(dose = '') {
  const { amount, unit } = AMOUNT.exec(dose)?.groups ?? {};
  if (!amount) return 0;
  return (
    Number(amount.replace(THOUSANDS, '').replace(',', '.')) *
    (MG_IN[unit!] ?? 0.001)
  );
}

function timesADay(frequency = '') {
  const hours = EVERY_HOURS.exec(frequency)?.[1];
  return hours
    ? 24 / Number(hours)
    : (TIMES_A_DAY.find(([words]) => words.test(frequency))?.[1] ?? 0);
}

/** A dose without a frequency is taken to be the day's. Zero when it is not known. */
export const dailyMilligrams = ({ dose, frequency }: Use) =>
  milligrams(dose) * (timesADay(frequency) || 1);

function faultOf({ id, dose, frequency, sentence }: Use) {
  const [mg, times] = [milligrams(dose), timesADay(frequency)];
  if (times >= 1 && mg >= (weeklyFrom.get(id) ?? Infinity))
    return 'is normally taken once a week, and can do serious harm if taken daily';
  const ceiling = ceilings.get(id);
  if (!ceiling) return undefined;
  // "4 g daily" is often the day's total.
  const most = times === 1 ? Math.max(ceiling.dose, ceiling.day) : ceiling.dose;
  const isTooMuch =
    mg > most || (mg * times > ceiling.day && !CAPPED.test(sentence));
  return isTooMuch ? 'is more than any usual adult dose' : undefined;
}

export const checkDoses = (uses: Use[]): SafetyFinding[] =>
  uses.filter(isInUse).flatMap((use) => {
    const fault = faultOf(use);
    if (!fault) return [];
    const regimen = [use.label, use.dose, use.frequency]
      .filter(Boolean)
      .join(' ');
    return {
      flag: 'Dangerous combination',
      level: 'urgent',
      escalate: true,
      rule: `dose:${use.id}`,
      reason: `${capitalised(regimen)}: this ${fault}. Check the dose, unit and frequency.`,
      spans: use.spans,
      allergyIds: [],
      facts: [],
    };
  });
