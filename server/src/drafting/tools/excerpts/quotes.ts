import {
  overlaps,
  splitSentences,
  type Span,
} from '@clinical-record/clinical/text';
import { descendantsOf } from '@clinical-record/clinical/vocabulary';
import { conceptKey } from '../../../indexing/terms.ts';
import type { Chart, ChartEntry, Passage } from '../../../record/chart.ts';
import {
  contextOf,
  sentencesOf,
  type RecordSentence,
} from '../../../retrieval/sentences.ts';
import { formatDate } from '../../answer/dates.ts';
import {
  asItem,
  framing,
  quotation,
  quoteLine,
} from '../../answer/quote-lines.ts';
import { recentEventLines } from '../../answer/recent-events.ts';
import { isSignature } from '../../answer/surroundings.ts';
import type { Line } from '../../written.ts';

export type Excerpt = Span & { entry: ChartEntry };

const NOTHING_RECORDED = 'Nothing recorded.';
const FEWEST_WORDS = 2;
const SHORT_NOTE_CHARS = 1200;
const DATED_ITEM = /^(- [^:]+: )(.+)$/s;
const COURTESY = /^Dear [^.]{1,40}$|\bregards\W*$/;
const ADVICE =
  /\b(?:avoid|advised|warned|leaflet|with (?:it|these|them)|while (?:on|taking))\b/i;

/** A section's lines, none twice, or a line that says there are none. */
export const orNothing = (lines: Line[]) =>
  lines.length > 0
    ? [...new Map(lines.map((line) => [line.text, line])).values()]
    : [framing(NOTHING_RECORDED)];

/** "- 4 Mar 2019: Start ramipril.", from excerpts of one entry. */
export function datedItem(excerpts: Excerpt[]): Line {
  const { entry } = excerpts[0]!;
  if (!entry.date) return asItem(quoteLine(entry, excerpts));
  const line = quotation(entry, excerpts);
  return asItem({ ...line, text: `${formatDate(entry.date)}: ${line.text}` });
}

/** Each sentence of this dated item already stands under the same date. */
export function isToldIn(told: Line[], { text }: Line) {
  const [, date, words] = DATED_ITEM.exec(text) ?? [];
  if (!date || !words) return false;
  const sameDay = told.filter((line) => line.text.startsWith(date));
  return splitSentences(words).every(({ start, end }) =>
    sameDay.some((line) => line.text.includes(words.slice(start, end))),
  );
}

export const excerptOf = ({
  passage,
  start,
  end,
}: RecordSentence): Excerpt => ({
  entry: passage.entry,
  start,
  end,
});

export const repeats = (a: Excerpt, b: Excerpt) =>
  a.entry === b.entry && overlaps(a, b);

/** A dated item for each entry, oldest first, with nothing twice. */
export function chronology(excerpts: Excerpt[]) {
  const told = excerpts
    .filter(
      (each, at) =>
        !excerpts.slice(0, at).some((other) => repeats(each, other)),
    )
    .sort(
      (a, b) =>
        (a.entry.date ?? '').localeCompare(b.entry.date ?? '') ||
        a.entry.filedIn - b.entry.filedIn ||
        a.start - b.start,
    );
  return [...new Set(told.map(({ entry }) => entry))].map((entry) =>
    datedItem(told.filter((each) => each.entry === entry)),
  );
}

/** Without headings, courtesies or initials: "RA" would read as a diagnosis. */
export const unsigned = (passage: Passage) =>
  sentencesOf(passage)
    .filter(
      (sentence) =>
        sentence.kind !== 'heading' &&
        !isSignature(sentence) &&
        !COURTESY.test(sentence.text),
    )
    .map(excerptOf);

/** All that an entry says for itself, unless that is too long to quote. */
export function wholeNote(entry: ChartEntry) {
  const own = ownPassages(entry);
  const chars = own.reduce((sum, { text }) => sum + text.length, 0);
  return chars > SHORT_NOTE_CHARS ? undefined : own.flatMap(unsigned);
}

/** A short note whole, or the gist of a letter. */
export const accountOf = (chart: Chart, entry: ChartEntry): Excerpt[] =>
  wholeNote(entry) ??
  recentEventLines(chart, [entry])
    .flatMap(({ sources }) => sources)
    .map(({ start, end }) => ({ entry, start, end }));

const saysSomething = ({ leadsIn, text }: RecordSentence) =>
  !leadsIn && text.split(' ').length >= FEWEST_WORDS;

/** What an entry says for itself, without what it repeats from others. */
export const ownPassages = ({ passages }: ChartEntry) =>
  passages.filter(({ restated }) => !restated);

export const ownSentences = (entry: ChartEntry) =>
  ownPassages(entry).flatMap(sentencesOf).filter(saysSomething);

/** Consultations and letters, oldest first. */
export const encountersIn = ({ entries }: Chart) =>
  entries.filter(
    (entry) =>
      entry.date &&
      ['note', 'document'].includes(entry.kind) &&
      ownPassages(entry).length > 0,
  );

interface Wanted {
  most?: number;
  /** The earliest date. */
  from?: string;
  /** Leaves out denials. */
  affirmed?: boolean;
  suits?(sentence: RecordSentence): boolean;
}

/** The newest sentences that name one of these concepts of the patient, one from an entry. */
export function latestMentions(
  { passages }: Chart,
  ids: string[],
  { most = 1, from = '', affirmed = false, suits = () => true }: Wanted = {},
) {
  const keys = new Set(
    ids.flatMap((id) => [id, ...descendantsOf(id)]).map(conceptKey),
  );
  const found: Excerpt[] = [];
  for (const passage of passages.toReversed()) {
    const { entry, restated, terms } = passage;
    if (
      restated ||
      !entry.date ||
      entry.date < from ||
      entry === found.at(-1)?.entry ||
      !terms.some((key) => keys.has(key))
    )
      continue;
    const sentence = sentencesOf(passage)
      .filter(
        (each) => saysSomething(each) && !ADVICE.test(each.text) && suits(each),
      )
      .find(({ terms }) =>
        terms.some((term) => {
          if (!keys.has(term.key)) return false;
          const { hypothetical, otherPerson, negated } = contextOf(entry)(term);
          return !hypothetical && !otherPerson && !(affirmed && negated);
        }),
      );
    if (sentence && found.push(excerptOf(sentence)) === most) break;
  }
  return found;
}
