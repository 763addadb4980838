import type {
  Dated,
  DatedFact,
  ResultFact,
} from '@clinical-record/clinical/facts';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf } from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import { factsNaming } from './facts-about.ts';
import type { Order } from './question/intent.ts';
import { isKind, RELATED, SAME, type Need } from './question/need.ts';
import { subjectsOf, type Query } from './question/parse-question.ts';
import { COUNT, isWithin, numberOf } from './question/period.ts';

export type Reading = Dated<ResultFact>;

/** One test's values as a query wants them, oldest first. */
export interface Series {
  readings: Reading[];
  /** Values between these were left out. */
  isAbridged: boolean;
}

const SHOWN_IN_FULL = 3;
/** "Kidney function" is told by the tests that were done most often. */
const TESTS_IN_A_TREND = 2;
const MOST_SHOWN = 20;
const LAST_FEW = new RegExp(
  String.raw`\b(?:last|previous) (?:(${COUNT})|few|several)\b|\bbefore that\b`,
  'i',
);
const CONTROL = /\bcontrol|^how(?: is|'s) /i;
const ABNORMAL = /\babnormal|\b(?:above|below|outside|out of)\b.*\brange\b/i;
const ABOVE = /\b(?:high|raised|elevated)\b/i;
const BELOW = /\blow\b/i;

export const dateOfReading = (reading: Reading) =>
  reading.statedDate ?? reading.date;

/** Each test's values in order. A note that repeats the last value adds no reading. */
export function seriesIn(facts: DatedFact[]): Reading[][] {
  const byTest = new Map<string, Reading[]>();
  const readings = facts
    .filter(
      (fact): fact is Reading =>
        fact.kind === 'result' && (!fact.earlier || !!fact.statedDate),
    )
    .sort((a, b) => dateOfReading(a).localeCompare(dateOfReading(b)));
  for (const reading of readings) {
    const series =
      byTest.get(reading.id) ?? byTest.set(reading.id, []).get(reading.id)!;
    const last = series.at(-1);
    const isRepeat =
      last?.value === reading.value &&
      last.diastolic === reading.diastolic &&
      (dateOfReading(last) === dateOfReading(reading) ||
        (last.unit && !reading.unit));
    if (!isRepeat) series.push(reading);
  }
  return [...byTest.values()];
}

/** Values in other units than the latest cannot be ranked against it. */
function extremesOf(series: Reading[]) {
  const unit = series.findLast((reading) => reading.unit)?.unit?.toLowerCase();
  const ranked = series
    .filter((reading) => !reading.unit || reading.unit.toLowerCase() === unit)
    .sort((a, b) => a.value - b.value);
  return {
    lowest: ranked[0]!,
    highest: ranked.find(({ value }) => value === ranked.at(-1)!.value)!,
  };
}

function choose(
  series: Reading[],
  order: Order | undefined,
  count: number,
): Reading[] {
  if (count > 1) return series.slice(-count);
  const ends = {
    first: series[0]!,
    latest: series.at(-1)!,
    ...extremesOf(series),
  };
  // One letter may hold several values, and nothing but their place in it to date them.
  if (order === 'latest' || order === 'first')
    return series.filter(
      (reading) => dateOfReading(reading) === dateOfReading(ends[order]),
    );
  if (order === 'highest' || order === 'lowest') return [ends[order]];
  const landmarks = Object.values(ends);
  return series.length <= SHOWN_IN_FULL
    ? series
    : series.filter((reading) => landmarks.includes(reading));
}

/** How many of the newest values are wanted: "the last three", "and before that?", "all of them". */
function countIn(text: string) {
  const [asked, number] = LAST_FEW.exec(text) ?? [];
  if (asked) return number ? numberOf(number) : SHOWN_IN_FULL;
  return /\b(?:all|every)\b/i.test(text) ? MOST_SHOWN : 1;
}

/** Asked how a condition is doing, its tests tell. */
const testsOf = (need: Need): Need => ({
  ...need,
  keys: new Map(
    [...need.keys]
      .filter(
        ([key, strength]) =>
          strength >= RELATED &&
          conceptOf(conceptIdOf(key) ?? '')?.kind === 'test',
      )
      .map(([key]) => [key, SAME]),
  ),
});

function orderFor({ order, text, periods, asks }: Query): Order | undefined {
  if (order) return order;
  if (asks.has('yesOrNo') && /\bever\b/i.test(text)) {
    if (ABOVE.test(text)) return 'highest';
    if (BELOW.test(text)) return 'lowest';
  }
  return periods.length > 0 || asks.has('list') ? undefined : 'latest';
}

/** The values that a query asks for, when it names only tests and the facts hold them all. */
export function readingsFor(
  chart: Chart,
  query: Query,
  after?: string,
): Series[] {
  const count = countIn(query.text);
  const subjects = subjectsOf(query).filter(
    ({ label }) => count === 1 || !LAST_FEW.test(`last ${label}`),
  );
  const order = after ? 'first' : orderFor(query);
  const tests = subjects.flatMap((need) =>
    isKind(need, 'test')
      ? need
      : isKind(need, 'condition') && CONTROL.test(query.text)
        ? testsOf(need)
        : [],
  );
  const isNarrower =
    order === 'trend'
      ? tests[0]?.label !== query.subject?.label
      : tests.length < subjects.length;
  if (
    isNarrower ||
    ABNORMAL.test(query.text) ||
    query.answerKind === 'treatment' ||
    query.asks.has('reason') ||
    query.asks.has('family')
  )
    return [];

  const inPeriod = (reading: Reading) =>
    dateOfReading(reading) > (after ?? '') &&
    (query.periods.length === 0 ||
      query.periods.some((period) => isWithin(dateOfReading(reading), period)));
  const found = tests.map((need) => {
    const all = seriesIn(factsNaming(chart, [need]))
      .map((series) => series.filter(inPeriod))
      .filter((series) => series.length > 0);
    const exact = all.filter(([reading]) =>
      need.concepts.includes(reading!.id),
    );
    if (exact.length > 0) return exact;
    if (!order) return all;
    if (order !== 'latest')
      return all.sort((a, b) => b.length - a.length).slice(0, TESTS_IN_A_TREND);
    const newest = all
      .map((series) => dateOfReading(series.at(-1)!))
      .sort()
      .at(-1);
    return all.filter((series) => dateOfReading(series.at(-1)!) === newest);
  });
  if (found.some((series) => series.length === 0)) return [];
  return found.flat().map((series) => {
    const readings = choose(series, order, count);
    return {
      readings,
      isAbridged:
        count === 1 &&
        (order === 'trend' || !order) &&
        readings.length < series.length,
    };
  });
}
