import type { Chart } from '../../record/chart.ts';
import { allergiesAsked } from '../../retrieval/allergies-asked.ts';
import type { Evidence, Inquiry } from '../../retrieval/evidence.ts';
import { gapIn, refusalOf, caveatsOn } from '../../retrieval/refusal.ts';
import { sequelTo } from '../../retrieval/sequel.ts';
import type { Written } from '../written.ts';
import { listedLine } from './allergy-lines.ts';
import { arrange, type Piece } from './arrange.ts';
import { factLines } from './fact-lines.ts';
import { sinceEndedLines } from './medicine-lines.ts';
import { framing } from './quote-lines.ts';
import { openingOf, quotesFor } from './quotes.ts';
import { sinceMeasuredLines } from './result-lines.ts';

function sequelPieces(inquiry: Inquiry, chart: Chart): Piece[] {
  const entry = sequelTo(chart, inquiry);
  return entry ? [framing('The next entry reads:'), openingOf(entry)] : [];
}

const readingsOfShorthand = ({ query }: Inquiry) =>
  query.needs.flatMap(({ label, readAs }) =>
    readAs ? `"${label}" was read as "${readAs}".` : [],
  );

function piecesFor(inquiry: Inquiry, chart: Chart): Piece[] {
  const gap = gapIn(inquiry, chart);
  if (gap) return [framing(gap)];
  const stated = inquiry.fromFacts ? factLines(chart, inquiry.fromFacts) : [];
  if (stated.length > 0)
    return [...stated, ...readingsOfShorthand(inquiry).map(framing)];
  const { quotes, isCut } = quotesFor(inquiry);
  return [
    ...allergiesAsked(chart, inquiry.query).map(listedLine),
    ...quotes,
    ...sequelPieces(inquiry, chart),
    ...(inquiry.query.asks.has('present')
      ? [
          ...sinceEndedLines(chart, inquiry.keySentences),
          ...sinceMeasuredLines(chart, inquiry),
        ]
      : []),
    ...(isCut
      ? [framing('The record has more. Ask about a shorter period to see it.')]
      : []),
    ...(quotes.length > 0
      ? [...readingsOfShorthand(inquiry), ...caveatsOn(inquiry)].map(framing)
      : []),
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
