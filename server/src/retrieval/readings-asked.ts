import type { DatedFact } from '@clinical-record/clinical/facts';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf, termsOf } from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import { factsNaming } from './facts-about.ts';
import type { Order } from './question/intent.ts';
import {
  isKind,
  RELATED,
  SAME,
  strengthAmong,
  SYNONYM,
  type Need,
} from './question/need.ts';
import { subjectsOf, type Query } from './question/parse-question.ts';
import { COUNT, isWithin, numberOf } from './question/period.ts';
import {
  dateOfReading,
  landmarksOf,
  seriesIn,
  type Reading,
} from './readings.ts';

/** One test's values as a query wants them, oldest first. */
export interface Series {
  readings: Reading[];
  /** Values between these were left out. */
  isAbridged: boolean;
}

const SHOWN_IN_FULL = 8;
const A_FEW = 3;
/** "Kidney function" is told by the tests that were done most often. */
const TESTS_IN_A_TREND = 2;
const MOST_SHOWN = 20;
const LAST_FEW = new RegExp(
  String.raw`\b(?:last|previous) (?:(${COUNT})|few|several)\b|\bbefore that\b`,
  'i',
);
const CONTROL = /\bcontrol|^how(?: is|'s) /i;
const ABNORMAL = /\babnormal|\b(?:above|below|outside|out of)\b.*\brange\b/i;
const TARGET = /\b(?:targets?|goals?|aim\w*)\b/i;
const ABOVE = /\b(?:high|raised|elevated)\b/i;
const BELOW = /\blow\b/i;

function orderFor({
  order,
  text,
  periods,
  isList,
  asks,
}: Query): Order | undefined {
  if (order) return order;
  if (asks.has('yesOrNo') && /\bever\b/i.test(text)) {
    if (ABOVE.test(text)) return 'highest';
    if (BELOW.test(text)) return 'lowest';
  }
  return periods.length > 0 || isList ? undefined : 'latest';
}

/** How many of the newest values are wanted: "the last three", "and before that?", "all of them". */
function countIn(text: string) {
  const [asked, number] = LAST_FEW.exec(text) ?? [];
  if (asked) return number ? numberOf(number) : A_FEW;
  return /\b(?:all|every)\b/i.test(text) ? MOST_SHOWN : 1;
}

/** A test, or the tests that tell how a condition is doing. */
function asTest(need: Need, { text, asks }: Query): Need[] {
  // Lithium is a medicine too, and "When did it stop?" asks for no level.
  if (
    need.drugs.length > 0 &&
    (asks.has('date') || asks.has('dose') || asks.has('yesOrNo')) &&
    !asks.has('quantity')
  )
    return [];
  if (isKind(need, 'test')) return [need];
  if (!isKind(need, 'condition') || !CONTROL.test(text)) return [];
  const tests = [...need.keys].filter(
    ([key, strength]) =>
      strength >= RELATED && conceptOf(conceptIdOf(key) ?? '')?.kind === 'test',
  );
  return [{ ...need, keys: new Map(tests.map(([key]) => [key, SAME])) }];
}

/** None when the query says more than which tests it wants, since only the text can then answer it. A trend is the same whatever else it says. */
function testsAsked(query: Query) {
  const { text, answerKind, asks, order, subject, describers } = query;
  if (
    ABNORMAL.test(text) ||
    TARGET.test(text) ||
    asks.has('reason') ||
    asks.has('family') ||
    answerKind === 'treatment' ||
    answerKind === 'medicine'
  )
    return [];
  const subjects = subjectsOf(query).filter(
    ({ label }) => !LAST_FEW.test(`last ${label}`),
  );
  const tests = subjects.flatMap((need) => asTest(need, query));
  const isAllThatIsAsked =
    order === 'trend'
      ? tests[0]?.label === subject?.label &&
        describers.every(({ start }) => start > subject!.start)
      : tests.length === subjects.length;
  return isAllThatIsAsked ? tests : [];
}

/** A panel such as "kidney function" stands for several tests. */
function narrowPanel(all: Reading[][], need: Need, order?: Order) {
  const exact = all.filter(([reading]) => need.concepts.includes(reading!.id));
  if (exact.length > 0) return exact;
  if (!order) return all;
  if (order !== 'latest')
    return all
      .toSorted((a, b) => b.length - a.length)
      .slice(0, TESTS_IN_A_TREND);
  const lastDates = all.map((series) => dateOfReading(series.at(-1)!));
  return all.filter((_, i) => lastDates.every((date) => date <= lastDates[i]!));
}

function choose(
  series: Reading[],
  order: Order | undefined,
  count: number,
): Series {
  const landmarks = landmarksOf(series);
  const only = (readings: Reading[]) => ({ readings, isAbridged: false });
  if (count > 1) return only(series.slice(-count));
  if (order === 'highest' || order === 'lowest')
    return only([landmarks[order]]);
  // One letter may hold several values, and nothing but their place in it to date them.
  if (order === 'latest' || order === 'first')
    return only(
      series.filter(
        (reading) => dateOfReading(reading) === dateOfReading(landmarks[order]),
      ),
    );
  if (series.length <= SHOWN_IN_FULL) return only(series);
  const readings = series.filter((reading) =>
    Object.values(landmarks).includes(reading),
  );
  return { readings, isAbridged: readings.length < series.length };
}

/** "Spine T-scores" are not those of the hip. */
function atSiteAsked(facts: DatedFact[], { needs }: Query) {
  const site = needs.find((need) => isKind(need, 'anatomy'));
  const atSite = facts.filter(
    ({ excerpt }) => site && strengthAmong(site, termsOf(excerpt)) >= SYNONYM,
  );
  return atSite.length > 0 ? atSite : facts;
}

/** The values that a query asks for, if the facts hold each of its tests. With `after`, the next value from that day. */
export function readingsAsked(
  chart: Chart,
  query: Query,
  after = '',
): Series[] {
  const order = after ? 'first' : orderFor(query);
  const isInTime = (date: string) =>
    date > after &&
    (query.periods.length === 0 ||
      query.periods.some((period) => isWithin(date, period)));
  const byNeed = testsAsked(query).map((need) => {
    const all = seriesIn(atSiteAsked(factsNaming(chart, [need]), query))
      .map((series) =>
        series.filter((reading) => isInTime(dateOfReading(reading))),
      )
      .filter((series) => series.length > 0);
    return narrowPanel(all, need, order);
  });
  // One value is no trend, and the text may tell of others.
  const least = order === 'trend' ? 2 : 1;
  if (byNeed.some((all) => all.every(({ length }) => length < least)))
    return [];
  return byNeed
    .flat()
    .map((series) => choose(series, order, countIn(query.text)));
}
