import {
  findBlanks,
  type Citation,
  type Draft,
  type Finding,
  type Span,
  type Statement,
} from '@clinical-record/contract';
import type { Tone } from '@/constants/theme';

export type Mark = Span & { tone: Tone; onPress?: () => void };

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
    const mark = marks.find((one) => one.start <= start && end <= one.end);
    return {
      start,
      end,
      tone: mark?.tone,
      onPress: mark?.onPress,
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
  transcript?: Draft['transcript'];
};

/** "(last recorded 4 Mar 2019)" is greyed, so that a list reads by its names. */
const DATE_NOTE =
  /\((?:(?:first|last) recorded |since |past, |entry of )?(?:recorded )?(?:\d\d? )?(?:\w{3} )?\d{4}\)/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Where a text repeats, as whole words, what the transcription was unsure of. */
export function findMisheard(text: string, transcript: Draft['transcript']) {
  const spans: Span[] = [];
  for (const doubt of transcript?.doubtful ?? []) {
    const words = transcript!.text.slice(doubt.start, doubt.end);
    let start = words === '' ? -1 : text.indexOf(words);
    for (; start >= 0; start = text.indexOf(words, start + 1)) {
      const end = start + words.length;
      if (!LETTER_OR_DIGIT.test(text.charAt(start - 1) + text.charAt(end)))
        spans.push({ start, end });
    }
  }
  return spans;
}

/**
 * Finds one section's statements and findings in its text. Words that were
 * edited since the last check no longer match, and are left unmarked.
 */
export function annotate(
  text: string,
  { statements, citations, findings, transcript }: Cited,
  section = 0,
  onBlank?: (blank: Span) => void,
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
  for (const span of findBlanks(text))
    marks.push({
      ...span,
      tone: 'info',
      onPress: onBlank && (() => onBlank(span)),
    });
  for (const span of findMisheard(text, transcript))
    marks.push({ ...span, tone: 'warning' });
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
  for (const { 0: note, index } of text.matchAll(DATE_NOTE))
    marks.push({ start: index, end: index + note.length, tone: 'muted' });
  return { marks, references, doubted, sources };
}
