import {
  reconcileAllergies,
  reconcileProblems,
  type DatedFact,
  type Medicine,
} from '@clinical-record/clinical/facts';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import { medicineKeys } from '../indexing/terms.ts';
import type { Chart, ChartEntry } from '../record/chart.ts';
import { factsThatTell } from './facts-about.ts';
import { strengthAmong, SYNONYM } from './question/need.ts';
import type { Overview } from './question/overview.ts';
import { subjectsOf, type Query } from './question/parse-question.ts';
import { isWithin } from './question/period.ts';
import { readingsAsked, type Series } from './readings-asked.ts';
import { dateOfReading, seriesIn } from './readings.ts';

export type FactAnswer =
  | { kind: Exclude<Overview, 'events'> }
  | { kind: 'events'; entries: ChartEntry[]; onlyPlan: boolean }
  | { kind: 'readings'; series: Series[] }
  | { kind: 'status'; medicines: Medicine[] };

const ABOUT_THE_PAST =
  /\b(?:was|were|did|had|ever|has (?:he|she|the patient)|been|previous(?:ly)?|before|tried|happened|start|can|should)\b/i;
const ABOUT_TAKING =
  /\b(?:on|tak(?:e|es|ing)|us(?:e|es|ing)|still|current(?:ly)?|prescribed)\b/i;

const STOPPED = /\b(?:stopped|discontinued)\W*$/i;
const UNDER_ITS_EFFECT = /^is (?:he|she|the patient) \w+ed\W*$/i;

const ABOUT_ONE_VISIT =
  /\b(?:last time|decided?|visit|appointment|consultation|plan|seen)\b/i;
const ABOUT_THE_PLAN = /\b(?:decided?|plan)\b/i;
const ENDED_SHOWN = 3;
const MOST_EVENTS = 8;
export const RECENT_EVENTS = 3;

export const isTaken = ({ status }: Medicine) =>
  status === 'current' || status === 'held';

/** What was stopped or finished most recently. */
export const lastEnded = ({ medicines }: Chart) =>
  medicines
    .filter((medicine) => !isTaken(medicine))
    .sort((a, b) => b.since.localeCompare(a.since))
    .slice(0, ENDED_SHOWN);

/** The medicines whose present state is asked for: "Is she still on it?", "What dose?". */
function medicinesFor(chart: Chart, query: Query): Medicine[] {
  const { text, asks, periods, order } = query;
  const subjects = subjectsOf(query);
  const isAboutNow =
    (query.answerKind === 'dose' ||
      ABOUT_TAKING.test(text) ||
      UNDER_ITS_EFFECT.test(text)) &&
    !ABOUT_THE_PAST.test(text) &&
    !asks.has('reason') &&
    !asks.has('date') &&
    periods.length === 0 &&
    (!order || order === 'latest');
  const asksWhatFor =
    query.answerKind === 'treatment' || query.answerKind === 'medicine';
  const asksIfStopped =
    asks.has('yesOrNo') &&
    STOPPED.test(text) &&
    factsThatTell(chart, query).length === 0;
  if (
    !(isAboutNow || asksIfStopped) ||
    subjects.some(({ drugs }) => drugs.length === 0 && !asksWhatFor)
  )
    return [];
  const named = subjects.map((need) => {
    const all = chart.medicines.filter(
      (medicine) => strengthAmong(need, medicineKeys(medicine)) >= SYNONYM,
    );
    return all.some(isTaken) || need.drugs.length === 0
      ? all.filter(isTaken)
      : all;
  });
  if (asksWhatFor && named.length > 1)
    return named.reduce((a, b) => a.filter((medicine) => b.includes(medicine)));
  return named.some((medicines) => medicines.length === 0)
    ? []
    : [...new Set(named.flat())];
}

/** Entries that tell of their own day, oldest first. */
export const eventsIn = (chart: Chart) =>
  chart.entries.filter(
    ({ date, passages }) => date && passages.some(({ restated }) => !restated),
  );

function entriesAsked(chart: Chart, { periods, text }: Query) {
  const events = eventsIn(chart);
  if (periods.length > 0)
    return events
      .filter(({ date }) => periods.some((period) => isWithin(date!, period)))
      .slice(-MOST_EVENTS);
  return ABOUT_ONE_VISIT.test(text)
    ? events.filter(({ kind }) => kind === 'note').slice(-1)
    : events.slice(-RECENT_EVENTS);
}

export const latestResults = (chart: Chart) => {
  const latest = seriesIn(chart.facts).map((series) => series.at(-1)!);
  return latest.sort((a, b) =>
    dateOfReading(b).localeCompare(dateOfReading(a)),
  );
};

/** What is active, and of the past only operations and major events. */
export const currentProblems = (chart: Chart) =>
  reconcileProblems(chart.facts, chart.today).filter(
    ({ id, status }) =>
      status === 'active' ||
      (status === 'past' &&
        (isA(id, 'surgery') || conceptOf(id)!.course === 'major-event')),
  );

/** The facts that an answer rests on, the most telling first. */
export function factsBehind(chart: Chart, answer: FactAnswer): DatedFact[] {
  switch (answer.kind) {
    case 'readings':
      return answer.series
        .flatMap(({ readings }) => [readings.at(-1)!, readings[0]!])
        .concat(answer.series.flatMap(({ readings }) => readings));
    case 'status':
      return answer.medicines.flatMap(({ sources }) => sources.slice(0, 1));
    case 'medicines':
      return (
        chart.medicines.some(isTaken)
          ? chart.medicines.filter(isTaken)
          : lastEnded(chart)
      ).flatMap(({ sources }) => sources.slice(0, 1));
    case 'allergies':
      return reconcileAllergies(chart.facts).flatMap(({ sources }) =>
        sources.slice(0, 1),
      );
    case 'problems':
      return currentProblems(chart).flatMap(({ sources }) =>
        sources.slice(0, 1),
      );
    case 'results':
      return latestResults(chart);
    case 'age':
    case 'events':
      return [];
    case 'summary':
      return (['problems', 'medicines', 'allergies'] as const).flatMap((kind) =>
        factsBehind(chart, { kind }),
      );
  }
}

export function factAnswerTo(
  chart: Chart,
  query: Query,
  after?: string,
): FactAnswer | undefined {
  if (query.overview === 'events')
    return {
      kind: 'events',
      entries: entriesAsked(chart, query),
      onlyPlan: ABOUT_THE_PLAN.test(query.text),
    };
  if (query.overview) return { kind: query.overview };
  const medicines = medicinesFor(chart, query);
  const lacksDose =
    query.answerKind === 'dose' && !medicines.some(({ dose }) => dose);
  // Lithium is a medicine and a test: "Is she still on it?" is not answered by a level.
  if (medicines.length > 0 && !lacksDose && !query.asks.has('quantity'))
    return { kind: 'status', medicines };
  const series = readingsAsked(chart, query, after);
  return series.length > 0 ? { kind: 'readings', series } : undefined;
}
