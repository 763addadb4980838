import { findDates, tidy, type Span } from '@clinical-record/clinical/text';
import type { ChartEntry } from '../../record/chart.ts';
import { citeEntry } from '../../record/cite.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';

const LIST_NUMBER = /^\d{1,2}[.)] /;
const CLOSED = /[.:!?]["”)]?$/;

export const capitalise = (text: string) =>
  /^\p{Ll}\P{Lu}/u.test(text) ? text[0]!.toUpperCase() + text.slice(1) : text;

const wordsAt = (entry: ChartEntry, { start, end }: Span) =>
  tidy(entry.body.slice(start, end)).replace(LIST_NUMBER, '');

/** The entry's own words, with no date. List items and table rows are parted by semicolons. */
export function quotation(entry: ChartEntry, spans: Span[]): Line {
  const text = spans
    .map((span) => wordsAt(entry, span))
    .reduce((said, next) => `${said}${CLOSED.test(said) ? '' : ';'} ${next}`);
  return {
    text: capitalise(CLOSED.test(text) ? text : `${text}.`),
    sources: spans.map((span) => citeEntry(entry, span)),
  };
}

/** "Start apixaban 5 mg (12 Feb 2019)." Where the date could be taken for that of an earlier event, it says whose it is. */
export function quoteLine(entry: ChartEntry, spans: Span[]): Line {
  const { text, sources } = quotation(entry, spans);
  const mayLookBack =
    entry.date && (findDates(text).length > 0 || entry.passages.length > 3);
  const date = `${mayLookBack ? 'entry of ' : ''}${formatDate(entry.date)}`;
  return { text: `${text.replace(/[.:]$/, '')} (${date}).`, sources };
}

export const framing = (text: string): Line => ({
  text,
  sources: [],
  framing: true,
});

export const asItem = (line: Line): Line => ({
  ...line,
  text: `- ${line.text}`,
});
