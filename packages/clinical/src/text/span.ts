/** Offsets into the original, unmodified text. */
export type Span = { start: number; end: number };

export const overlaps = (a: Span, b: Span) =>
  a.start < b.end && b.start < a.end;

export const contains = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const spanOf = (match: RegExpExecArray, offset = 0): Span => ({
  start: offset + match.index,
  end: offset + match.index + match[0].length,
});

/** The index of the last of these ordered spans that starts at or before the offset, or -1. */
export function indexAt(spans: readonly Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.start <= offset) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Those of these ordered spans that start inside the range. */
export const within = <T extends Span>(spans: readonly T[], range: Span): T[] =>
  spans.slice(
    indexAt(spans, range.start - 1) + 1,
    indexAt(spans, range.end - 1) + 1,
  );

/** Whether a span overlaps one of these, which are ordered and apart. */
export const overlapsAny = (spans: readonly Span[], span: Span) =>
  (spans[indexAt(spans, span.end - 1)]?.end ?? 0) > span.start;

export function trimSpan(text: string, { start, end }: Span): Span {
  const raw = text.slice(start, end);
  const from = end - raw.trimStart().length;
  return { start: from, end: from + raw.trim().length };
}
