import type { Chart } from '../../record/chart.ts';
import { allergiesAsked } from '../../retrieval/allergies-asked.ts';
import type { Evidence, Inquiry } from '../../retrieval/evidence.ts';
import { gapIn, refusalOf, unansweredIn } from '../../retrieval/refusal.ts';
import type { Line, Written } from '../written.ts';
import { listedLine } from './allergy-lines.ts';
import { factLines } from './fact-lines.ts';
import { framing } from './quote-lines.ts';
import { arrange, quotesFor, type Quote } from './quoted-answer.ts';

function piecesFor(inquiry: Inquiry, chart: Chart): (Line | Quote)[] {
  const gap = gapIn(inquiry, chart);
  if (gap) return [framing(gap)];
  const stated = inquiry.fromFacts ? factLines(chart, inquiry.fromFacts) : [];
  if (stated.length > 0) return stated;
  return [
    ...allergiesAsked(chart, inquiry.query).map(listedLine),
    ...quotesFor(inquiry),
    ...unansweredIn(inquiry).map(framing),
  ];
}

/** The quoting writer's answer to the question for which the evidence was gathered. */
export function answerQuestion(evidence: Evidence, chart: Chart): Written {
  const refusal = refusalOf(evidence, chart);
  if (refusal) return { refusal };
  const { inquiries } = evidence;
  const lines = arrange(
    chart,
    inquiries.flatMap((inquiry) => piecesFor(inquiry, chart)),
  );
  return { sections: [{ heading: '', lines }] };
}
