import type { ResultFact } from '../../facts/index.ts';
import type { Span } from '../../text/index.ts';
import { conceptOf, isA } from '../../vocabulary/index.ts';
import { looseResults } from './loose-results.ts';
import type { Note } from './note.ts';
import { distance, type Match } from './proximity.ts';
import { unnamedRepeats } from './repeats.ts';
import { isAffirmed, isRecounted } from './standing.ts';
import type { Limit } from './table.ts';
import { hasUnits, inStandardUnit } from './units.ts';

export type Reading = {
  test: string;
  /** In the standard unit: more than one when no unit was written and several would fit, none when the unit is unknown. */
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

function isOld({ statedDate }: ResultFact, today: string): boolean {
  if (!statedDate) return false;
  const isThisPeriod = today.startsWith(statedDate);
  return !isThisPeriod && Date.parse(today) - Date.parse(statedDate) > FRESH_MS;
}

/** A fetal heart rate, a target or a urine pH is no reading of the patient's own blood or vital signs. */
function isAnotherMeasure(note: Note, test: string, fact: ResultFact): boolean {
  const match = note.matchAt(fact);
  const cues = (name: string) => note.findBeside(name, match);
  const qualifies = (cue: Span) =>
    cue.start < match.end &&
    match.start - cue.end <= LONGEST_QUALIFIER &&
    note.sharesPhrase(cue, match);
  return (
    [...cues('another sample'), ...cues('a limit')].some(qualifies) ||
    cues('provoked value').length > 0 ||
    (fact.comparator !== undefined && cues('limits to act on').length > 0) ||
    (!isA(test, 'vital signs') &&
      cues('another fluid').some((cue) => cue.start <= match.start))
  );
}

function isCurrent(note: Note, fact: ResultFact, match: Match): boolean {
  const isAttached = (cue: Span) =>
    note.sharesPhrase(cue, match) &&
    (cue.start < match.start || distance(cue, match) <= LONGEST_QUALIFIER);
  const isDatedEarlier =
    isOld(fact, note.context.today) ||
    note
      .findBeside('in an earlier month', match)
      .some((cue) => isAttached(cue) && cue.start >= match.end);
  return (
    !fact.earlier &&
    (!isDatedEarlier || note.findBeside('left undone', match).length > 0) &&
    !isRecounted(note, match) &&
    isAffirmed(note, match) &&
    !note.assertionOf(match).historical &&
    (note
      .findBeside('told as present', match)
      .some(
        (cue) => note.sharesPhrase(cue, match) && distance(cue, match) <= 1,
      ) ||
      !note.findBeside('told as past', match).some(isAttached))
  );
}

/** "eGFR 13, stable" is usual; "stable until now, today 13" is not. */
function isCalledUsual(note: Note, match: Match): boolean {
  const isChanged = note.findBeside('unlike before', match).length > 0;
  return (
    !isChanged &&
    note
      .findBeside('usual for the patient', match)
      .some((cue) => isAffirmed(note, cue))
  );
}

function readingsIn(note: Note, fact: ResultFact): Reading[] {
  const test = testOf(fact.id);
  const match = note.matchAt(fact);
  if (
    !test ||
    !isCurrent(note, fact, match) ||
    isAnotherMeasure(note, test, fact)
  )
    return [];
  const isUsual = isCalledUsual(note, match);
  const measured: [string, number | undefined][] = [
    [test, fact.value],
    ['diastolic blood pressure', fact.diastolic],
  ];
  return measured.flatMap(([test, value]) =>
    value === undefined
      ? []
      : { test, values: inStandardUnit(test, value, fact.unit), fact, isUsual },
  );
}

/** The results and vital signs that a note gives as current. A repeat replaces the value before it. */
export function currentReadings(note: Note): Reading[] {
  const named = [...note.results, ...looseResults(note)];
  const unnamed = named.flatMap((fact) => {
    const test = testOf(fact.id);
    return test && !isAnotherMeasure(note, test, fact)
      ? unnamedRepeats(note, fact, test)
      : [];
  });
  const readings = [...named, ...unnamed].flatMap((fact) =>
    readingsIn(note, fact),
  );
  const repeats = readings.filter(
    ({ fact }) =>
      unnamed.includes(fact) ||
      note.findBeside('measured again', note.matchAt(fact)).length > 0,
  );
  const wasSpurious = ({ test, fact }: Reading) =>
    note
      .findBeside('spurious sample', note.matchAt(fact))
      .some((cue) => isAffirmed(note, cue)) &&
    [
      ...note.find('repeat was normal').map(note.spanOf),
      ...readings.filter((other) => other.test === test).map(spanOfReading),
    ].some(({ start }) => start > fact.end);
  return readings
    .filter((reading) => !wasSpurious(reading))
    .filter(
      ({ test, fact }) =>
        !repeats.some(
          (later) =>
            later.test === test &&
            later.values.length > 0 &&
            later.fact.end > fact.end,
        ),
    );
}

export const spanOfReading = ({ fact: { start, end } }: Reading): Span => ({
  start,
  end,
});
