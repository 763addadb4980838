import type { ResultFact } from '../../facts/index.ts';
import type { Span } from '../../text/index.ts';
import { conceptOf, isA } from '../../vocabulary/index.ts';
import type { Note } from './note.ts';
import type { Match } from './proximity.ts';
import { isAffirmed, isRecent } from './standing.ts';
import type { Limit } from './table.ts';
import { hasUnits, inStandardUnit } from './units.ts';

export type Reading = {
  test: string;
  /** In the standard unit: more than one when no unit was written and several would fit. */
  values: number[];
  fact: ResultFact;
  /** The text calls it stable or usual for this patient. */
  isUsual: boolean;
};

const FRESH_MS = 30 * 24 * 60 * 60 * 1000;
const LONGEST_QUALIFIER = 2;

export function testOf(id: string): string | undefined {
  if (hasUnits(id)) return id;
  return conceptOf(id)?.parents.find(hasUnits);
}

/** "Troponin <3" cannot be high, and a number that may be in either unit must be past the limit in both. */
export const isPast = ({ values, fact }: Reading, limit: Limit) =>
  values.every(limit.holds) &&
  !(limit.isLow ? /[>≥]/ : /[<≤]/).test(fact.comparator ?? '');

function isOld({ earlier, statedDate }: ResultFact, today: string): boolean {
  if (earlier || !statedDate) return earlier;
  const isThisPeriod = today.startsWith(statedDate);
  return !isThisPeriod && Date.parse(today) - Date.parse(statedDate) > FRESH_MS;
}

function isQualified(note: Note, cue: string, match: Match): boolean {
  const phraseOf = (at: number) => note.terms[at]!.phrase;
  return note
    .findBeside(cue, match)
    .some(
      ({ start, end }) =>
        start < match.end &&
        match.start - end <= LONGEST_QUALIFIER &&
        phraseOf(start) === phraseOf(match.start),
    );
}

function readingsIn(note: Note, fact: ResultFact): Reading[] {
  const test = testOf(fact.id);
  const match = note.matchAt(fact);
  if (!test || isOld(fact, note.context.today) || !isRecent(note, match))
    return [];
  if (
    ['another sample', 'a limit'].some((cue) => isQualified(note, cue, match))
  )
    return [];
  if (
    note
      .findBeside('another fluid', match)
      .some((cue) => cue.start <= match.start) &&
    !isA(test, 'vital signs')
  )
    return [];
  const isUsual = note
    .findBeside('usual for the patient', match)
    .some((cue) => isRecent(note, cue));
  const measured: [string, number | undefined][] = [
    [test, fact.value],
    ['diastolic blood pressure', fact.diastolic],
  ];
  return measured.flatMap(([test, value]) => {
    const values =
      value === undefined ? [] : inStandardUnit(test, value, fact.unit);
    return values.length > 0 ? { test, values, fact, isUsual } : [];
  });
}

/** The results and vital signs that a note gives as current. A repeat replaces the value before it. */
export function currentReadings(note: Note): Reading[] {
  const readings = note.facts.flatMap((fact) =>
    fact.kind === 'result' ? readingsIn(note, fact) : [],
  );
  const repeats = readings.filter(
    ({ fact }) =>
      note.findBeside('measured again', note.matchAt(fact)).length > 0,
  );
  const wasSpurious = ({ fact }: Reading) =>
    note
      .findBeside('spurious sample', note.matchAt(fact))
      .some((cue) => isAffirmed(note, cue)) &&
    note
      .find('repeat was normal')
      .some((repeat) => note.spanOf(repeat).start > fact.end);
  return readings
    .filter((reading) => !wasSpurious(reading))
    .filter(
      ({ test, fact }) =>
        !repeats.some(
          (later) => later.test === test && later.fact.end > fact.end,
        ),
    );
}

export const spanOfReading = ({ fact: { start, end } }: Reading): Span => ({
  start,
  end,
});
