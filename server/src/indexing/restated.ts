import { overlaps, trimSpan, type Span } from '@clinical-record/clinical/text';

/** A part of an entry that only repeats the entries named. */
export interface Restatement extends Span {
  of: string[];
}

const ONLY_HEADINGS = /^(?:\s*\S[^\n]*:[ \t]*(?:\n|$))*\s*$/;

/** Cuts a passage so that each piece is all restatement or all the entry's own words. */
export function partByOrigin(
  body: string,
  passage: Span,
  restated: Restatement[],
): (Span & { restates?: string[] })[] {
  const inside = restated.filter((span) => overlaps(span, passage));
  if (inside.length === 0) return [passage];

  const pieces: (Span & { restates?: string[] })[] = [];
  let start = passage.start;
  function ownWordsUpTo(end: number) {
    if (!ONLY_HEADINGS.test(body.slice(start, end)))
      pieces.push(trimSpan(body, { start, end }));
  }
  for (const span of inside) {
    ownWordsUpTo(span.start);
    const run = pieces.at(-1)?.restates && pieces.pop();
    start = Math.min(span.end, passage.end);
    pieces.push({
      start: run?.start ?? Math.max(span.start, passage.start),
      end: start,
      restates: [...new Set([...(run?.restates ?? []), ...span.of])],
    });
  }
  ownWordsUpTo(passage.end);
  return pieces;
}
