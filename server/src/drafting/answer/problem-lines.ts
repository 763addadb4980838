import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { currentProblems } from '../../retrieval/fact-answer.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, capitalise } from './quote-lines.ts';

/** List items for these problems; by default the active ones, then past events and operations. */
export const problemLines = (
  chart: Chart,
  problems = currentProblems(chart),
): Line[] =>
  problems
    .toSorted(
      (a, b) => Number(b.status === 'active') - Number(a.status === 'active'),
    )
    .map(({ name, side, status, since, sources }) =>
      asItem({
        text: `${capitalise([name, side].filter(Boolean).join(', '))} (${status === 'active' ? 'since' : `${status},`} ${formatDate(since)})`,
        sources: sources.map((fact) => citeFact(chart, fact)),
      }),
    );
