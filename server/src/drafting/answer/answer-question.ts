import type { Chart } from '../../record/chart.ts';
import type { Evidence, Inquiry } from '../../retrieval/evidence.ts';
import { gapIn, refusalOf } from '../../retrieval/refusal.ts';
import type { Line, Written } from '../written.ts';
import { quotedAnswer } from './choose-quotes.ts';
import { factLines } from './fact-lines.ts';
import { framing } from './quote-lines.ts';

/** Characters of quotation in one answer. */
const ROOM = 380;

function linesFor(inquiry: Inquiry, chart: Chart, room: number): Line[] {
  const gap = gapIn(inquiry, chart);
  if (gap) return [framing(gap)];
  const stated = inquiry.fromFacts ? factLines(chart, inquiry.fromFacts) : [];
  return stated.length > 0 ? stated : quotedAnswer(inquiry, room);
}

/** The quoting writer's answer to the question for which the evidence was gathered. */
export function answerQuestion(evidence: Evidence, chart: Chart): Written {
  const refusal = refusalOf(evidence, chart);
  if (refusal) return { refusal };
  const room = ROOM / Math.sqrt(evidence.inquiries.length);
  const lines = evidence.inquiries.flatMap((inquiry) =>
    linesFor(inquiry, chart, room),
  );
  const distinct = [
    ...new Map(lines.map((line) => [line.text, line])).values(),
  ];
  return { sections: [{ heading: '', lines: distinct }] };
}
