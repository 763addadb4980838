import type {
  Citation,
  Finding,
  Span,
  Statement,
} from '@clinical-record/contract';
import type { Tone } from '@/constants/theme';

/** What a report leaves for the clinician to fill in. */
const BLANK = /\[to complete: [^\]\n]{1,200}\]/g;

export type Mark = Span & { tone: Tone };

/** Source numbers, shown where a statement ends. */
export type Reference = { at: number; numbers: number[] };

export const toneOfLevel = {
  urgent: 'danger',
  caution: 'warning',
  info: 'info',
} as const;

/** Cuts a span at every mark and reference. Where marks overlap, the first wins. */
export function splitAtMarks(
  span: Span,
  marks: Mark[],
  references: Reference[],
) {
  const edges = [
    ...marks.flatMap(({ start, end }) => [start, end]),
    ...references.map(({ at }) => at),
  ];
  const inside = edges.filter((edge) => edge > span.start && edge < span.end);
  const cuts = [...new Set([span.start, ...inside, span.end])].sort(
    (a, b) => a - b,
  );
  return cuts.slice(1).map((end, index) => {
    const start = cuts[index]!;
    return {
      start,
      end,
      tone: marks.find((mark) => mark.start <= start && end <= mark.end)?.tone,
      numbers: references.find(({ at }) => at === end)?.numbers ?? [],
    };
  });
}

/** Citations of the patient's record, as opposed to the request's own input. */
export const fromRecord = (citations: Citation[]) =>
  citations.filter(
    ({ sourceType }) => sourceType === 'entry' || sourceType === 'allergy',
  );

export type Cited = {
  statements: Statement[];
  citations: Citation[];
  findings: Finding[];
};

/**
 * Finds one section's statements and findings in its text. Words that were
 * edited since the last check no longer match, and are left unmarked.
 */
export function annotate(
  text: string,
  { statements, citations, findings }: Cited,
  section = 0,
) {
  const sources = fromRecord(citations);
  const marks: Mark[] = findings
    .filter(
      ({ level, flag }) => level !== 'info' && flag !== 'Unsupported statement',
    )
    .flatMap(({ spans, level }) =>
      spans
        .filter(
          (span) =>
            span.section === section &&
            text.slice(span.start, span.end) === span.text,
        )
        .map(({ start, end }) => ({ start, end, tone: toneOfLevel[level] })),
    );
  for (const { index, 0: blank } of text.matchAll(BLANK)) {
    marks.push({ start: index, end: index + blank.length, tone: 'info' });
  }
  const references: Reference[] = [];
  const doubted: Statement[] = [];

  let from = 0;
  for (const statement of statements.filter((one) => one.section === section)) {
    const start = text.indexOf(statement.text, from);
    if (start < 0) continue;
    from = start + statement.text.length;
    const numbers = statement.citations.map(
      (index) => sources.indexOf(citations[index]!) + 1,
    );
    references.push({
      at: from,
      numbers: numbers.filter(Boolean).sort((a, b) => a - b),
    });
    if (statement.doubts.length > 0) {
      marks.push({ start, end: from, tone: 'warning' });
      doubted.push(statement);
    }
  }
  return { marks, references, doubted, sources };
}
