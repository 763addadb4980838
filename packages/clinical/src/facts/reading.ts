import {
  readContext,
  readSentences,
  type Assertion,
  type ReadSentence,
} from '../context/index.ts';
import {
  indexAt,
  tidy,
  type FoundDate,
  type Span,
  type Token,
} from '../text/index.ts';
import { findConcepts } from '../vocabulary/index.ts';

export type { ReadSentence };

/** A mention of a concept of the vocabulary. */
export type Named = Span & { id: string };

/** One text, parsed once for all the kinds of fact. */
export type Reading = {
  text: string;
  /** The day it was written. */
  date?: string;
  sentences: ReadSentence[];
  concepts: Named[];
  assertionOf: (span: Span) => Assertion;
};

/** The tokens from `first` up to but not including `next`. */
export type TokenRange = { first: number; next: number };

export function readText(text: string, date?: string): Reading {
  const sentences = readSentences(text, date);
  return {
    text,
    date,
    sentences,
    concepts: findConcepts(text),
    assertionOf: readContext(text, { date, sentences }),
  };
}

export const rangeOf = (tokens: Token[], span: Span): TokenRange => ({
  first: indexAt(tokens, span.start - 1) + 1,
  next: indexAt(tokens, span.end - 1) + 1,
});

export const wordsBetween = (tokens: Token[], from: number, to: number) =>
  tokens.slice(Math.max(0, from), Math.max(0, to)).map((token) => token.word);

export const bounds = ({ start, end }: Span): Span => ({ start, end });

export const quote = (text: string, { start, end }: Span) =>
  tidy(text.slice(start, end));

const LONGEST_GAP_TO_DATE = 8;
const LONGEST_OPENING = 2;
const ANOTHER_DATE = new Set([
  'until',
  'till',
  'due',
  'next',
  'review',
  'recheck',
  'born',
  'dob',
  'expires',
  'than',
  'compared',
]);

/** The date in the mention's own phrase, or else the one that opens its sentence. */
export function statedDateOf(
  { tokens, dates }: ReadSentence,
  mention: Span,
): string | undefined {
  if (!dates.length) return undefined;
  const { first, next } = rangeOf(tokens, mention);
  const gapTo = (date: FoundDate) => {
    const range = rangeOf(tokens, date);
    return range.first >= next
      ? wordsBetween(tokens, next, range.first)
      : wordsBetween(tokens, range.next, first);
  };
  const at = indexAt(dates, mention.start);
  const nearest = new Set([dates[0]!, ...dates.slice(Math.max(0, at), at + 3)]);
  const candidates = [...nearest].filter((date) => {
    const place = rangeOf(tokens, date).first;
    return !wordsBetween(tokens, place - 2, place).some((word) =>
      ANOTHER_DATE.has(word),
    );
  });
  const inPhrase = candidates.filter((date) => {
    const gap = gapTo(date);
    const parts = (word: string) =>
      word === ',' ||
      word === ';' ||
      (word === 'and' && date.start < mention.start);
    return gap.length <= LONGEST_GAP_TO_DATE && !gap.some(parts);
  });
  const opening = candidates.find(
    (date) =>
      date.start < mention.start &&
      rangeOf(tokens, date).first <= LONGEST_OPENING,
  );
  return (
    inPhrase.find((date) => date.start >= mention.end) ??
    inPhrase.at(-1) ??
    opening
  )?.date;
}

const DAY_MS = 24 * 60 * 60 * 1000;

export const daysBetween = (from: string, to: string) =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
