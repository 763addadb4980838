import type { Chart } from '../../record/chart.ts';
import { allergiesAsked } from '../../retrieval/allergies-asked.ts';
import type { Evidence, Inquiry } from '../../retrieval/evidence.ts';
import { gapIn, refusalOf } from '../../retrieval/refusal.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line, Written } from '../written.ts';
import { quotedAnswer } from './quoted-answer.ts';
import { listedLine } from './allergy-lines.ts';
import { factLines } from './fact-lines.ts';
import { framing } from './quote-lines.ts';

function linesFor(
  inquiry: Inquiry,
  chart: Chart,
  share: number,
  said: Set<RecordSentence>,
): Line[] {
  const gap = gapIn(inquiry, chart);
  if (gap) return [framing(gap)];
  const stated = inquiry.fromFacts ? factLines(chart, inquiry.fromFacts) : [];
  if (stated.length > 0) return stated;
  return [
    ...allergiesAsked(chart, inquiry.query).map(listedLine),
    ...quotedAnswer(inquiry, share, said),
  ];
}

/** The quoting writer's answer to the question for which the evidence was gathered. */
export function answerQuestion(evidence: Evidence, chart: Chart): Written {
  const refusal = refusalOf(evidence, chart);
  if (refusal) return { refusal };
  const share = 1 / Math.sqrt(evidence.inquiries.length);
  const said = new Set<RecordSentence>();
  const lines = evidence.inquiries.flatMap((inquiry) =>
    linesFor(inquiry, chart, share, said),
  );
  const distinct = [
    ...new Map(lines.map((line) => [line.text, line])).values(),
  ];
  return { sections: [{ heading: '', lines: distinct }] };
}
