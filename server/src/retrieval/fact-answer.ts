import {
  reconcileAllergies,
  reconcileProblems,
  type DatedFact,
  type Medicine,
} from '@clinical-record/clinical/facts';
import { medicineKeys } from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import { isSubject, SAME, strengthAmong } from './question/need.ts';
import type { Overview } from './question/overview.ts';
import type { Query } from './question/parse-question.ts';
import {
  dateOfReading,
  readingsFor,
  seriesIn,
  type Series,
} from './readings.ts';

export type FactAnswer =
  | { kind: Overview }
  | { kind: 'readings'; series: Series[] }
  | { kind: 'status'; medicines: Medicine[] };

const ABOUT_THE_PAST =
  /\b(?:was|were|did|had|ever|has (?:he|she|the patient)|been|previous(?:ly)?|before|tried|start|can|should)\b/i;
const ABOUT_TAKING =
  /\b(?:on|tak(?:e|es|ing)|us(?:e|es|ing)|still|current(?:ly)?|prescribed)\b/i;

export const isTaken = ({ status }: Medicine) =>
  status === 'current' || status === 'held';

/** The medicines whose present state is asked for: "Is she still on it?", "What dose?". */
function medicinesFor(chart: Chart, query: Query): Medicine[] {
  const { text, asks, periods, order } = query;
  const subjects = [
    ...new Set([query.subject ?? [], query.needs.filter(isSubject)].flat()),
  ];
  const isAboutNow =
    (asks.has('dose') || ABOUT_TAKING.test(text)) &&
    !ABOUT_THE_PAST.test(text) &&
    !asks.has('reason') &&
    !asks.has('date') &&
    periods.length === 0 &&
    (!order || order === 'latest');
  if (!isAboutNow || subjects.some(({ drugs }) => drugs.length === 0))
    return [];
  const named = subjects.map((need) => {
    const all = chart.medicines.filter(
      (medicine) => strengthAmong(need, medicineKeys(medicine)) === SAME,
    );
    return all.some(isTaken) ? all.filter(isTaken) : all;
  });
  return named.some((medicines) => medicines.length === 0)
    ? []
    : [...new Set(named.flat())];
}

export const latestResults = (chart: Chart) => {
  const latest = seriesIn(chart.facts).map((series) => series.at(-1)!);
  return latest.sort((a, b) =>
    dateOfReading(b).localeCompare(dateOfReading(a)),
  );
};

export const currentProblems = (chart: Chart) =>
  reconcileProblems(chart.facts).filter(
    ({ status }) => status === 'active' || status === 'past',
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
      return chart.medicines
        .filter(isTaken)
        .flatMap(({ sources }) => sources.slice(0, 1));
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
  if (query.overview) return { kind: query.overview };
  const series = readingsFor(chart, query, after);
  if (series.length > 0) return { kind: 'readings', series };
  const medicines = medicinesFor(chart, query);
  return medicines.length > 0 ? { kind: 'status', medicines } : undefined;
}
