import { mayStillBeTaken } from '@clinical-record/clinical/facts';
import type { Chart } from '../../record/chart.ts';
import {
  currentProblems,
  isTaken,
  latestResults,
  type FactAnswer,
} from '../../retrieval/fact-answer.ts';
import type { Line } from '../written.ts';
import { allergyLines } from './allergy-lines.ts';
import { formatDate } from './dates.ts';
import {
  medicineLines,
  noneCurrentLines,
  statusLines,
} from './medicine-lines.ts';
import { problemLines } from './problem-lines.ts';
import { asItem, framing, quoteFact } from './quote-lines.ts';
import { recentEventLines } from './recent-events.ts';
import { latestResultLines, seriesLines } from './result-lines.ts';

const RESULTS_SHOWN = 15;

const under = (title: string, lines: Line[]) =>
  lines.length > 0 ? [framing(`${title}:`), ...lines] : [];

export function factLines(chart: Chart, answer: FactAnswer): Line[] {
  switch (answer.kind) {
    case 'readings':
      return seriesLines(chart, answer.series);
    case 'status':
      return statusLines(chart, answer.medicines);
    case 'medicines':
      return [
        ...(chart.medicines.some(isTaken)
          ? under('Current medicines', medicineLines(chart))
          : noneCurrentLines(chart)),
        ...under(
          'Presumed stopped, though no entry says so plainly',
          chart.medicines
            .filter(mayStillBeTaken)
            .map(({ sources }) => asItem(quoteFact(chart, sources[0]!))),
        ),
      ];
    case 'problems':
      return currentProblems(chart).length > 0
        ? under('Problems', problemLines(chart))
        : [framing('No active problem was found in the entries.')];
    case 'allergies':
      return under('Allergies', allergyLines(chart));
    case 'results':
      return under(
        'Latest results',
        latestResultLines(chart, latestResults(chart).slice(0, RESULTS_SHOWN)),
      );
    case 'events':
      return recentEventLines(chart, answer.entries, answer.onlyPlan);
    case 'age':
      return [
        framing(
          `Born ${formatDate(chart.patient.dob)}, as given in the patient's details.`,
        ),
      ];
    case 'summary':
      return [
        ...(['problems', 'medicines', 'allergies'] as const).flatMap((kind) =>
          factLines(chart, { kind }),
        ),
        ...under('Recent events', recentEventLines(chart)),
      ];
  }
}
