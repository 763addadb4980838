import type { DatedFact } from '@clinical-record/clinical/facts';
import { findDates, tidy, type Span } from '@clinical-record/clinical/text';
import type { Chart, ChartEntry } from '../../record/chart.ts';
import { citeEntry } from '../../record/cite.ts';
import { isLetter, OPENING } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';

const LIST_NUMBER = /^\d{1,2}[.)] /;
const CLOSED = /[.:!?]["”)]?$/;

export const capitalise = (text: string) =>
  /^\p{Ll}\P{Lu}/u.test(text) ? text[0]!.toUpperCase() + text.slice(1) : text;

const wordsAt = (entry: ChartEntry, { start, end }: Span) =>
  tidy(entry.body.slice(start, end))
    .replace(LIST_NUMBER, '')
    .replace(OPENING, '');

/** The entry's own words, with no date. A list item or a table row becomes a sentence. */
export function quotation(entry: ChartEntry, spans: Span[]): Line {
  const sentences = spans.map((span) => wordsAt(entry, span));
  return {
    text: sentences
      .map((text) =>
        capitalise(CLOSED.test(text) ? text : `${text.replace(/[,;]$/, '')}.`),
      )
      .join(' '),
    sources: spans.map((span) => citeEntry(entry, span)),
  };
}

/** "Start apixaban 5 mg (12 Feb 2019)." Where the date could be taken for that of an earlier event, it says whose it is. */
export function quoteLine(entry: ChartEntry, spans: Span[]): Line {
  const { text, sources } = quotation(entry, spans);
  const mayLookBack =
    entry.date && (findDates(text).length > 0 || isLetter(entry));
  const date = `${mayLookBack ? 'entry of ' : ''}${formatDate(entry.date)}`;
  return { text: `${text.replace(/[.:]$/, '')} (${date}).`, sources };
}

export const quoteFact = (chart: Chart, { entryId, sentence }: DatedFact) =>
  quoteLine(chart.entryById.get(entryId)!, [sentence]);

/** What stands around a quotation that has just been given. */
export function contextLine(entry: ChartEntry, spans: Span[]): Line {
  const { text, sources } = quotation(entry, spans);
  return {
    text: `Also noted${entry.date ? ` on ${formatDate(entry.date)}` : ''}: ${text}`,
    sources,
  };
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
