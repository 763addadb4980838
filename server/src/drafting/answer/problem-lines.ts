import type { Problem } from '@clinical-record/clinical/facts';
import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { currentProblems } from '../../retrieval/fact-answer.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, capitalise } from './quote-lines.ts';

/** Unless the text dates a problem, all that is known is when it was first written down. */
function whenOf({ status, since, isDated }: Problem) {
  const date = formatDate(since);
  if (status === 'active')
    return isDated ? `since ${date}` : `first recorded ${date}`;
  return `${status}, ${isDated ? date : `recorded ${date}`}`;
}

/** List items for these problems; by default the active ones, then past events and operations. */
export const problemLines = (
  chart: Chart,
  problems = currentProblems(chart),
): Line[] =>
  problems
    .toSorted(
      (a, b) => Number(b.status === 'active') - Number(a.status === 'active'),
    )
    .map((problem) =>
      asItem({
        text: `${capitalise([problem.name, problem.side].filter(Boolean).join(', '))} (${whenOf(problem)})`,
        sources: problem.sources.map((fact) => citeFact(chart, fact)),
      }),
    );
