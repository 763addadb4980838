import { overlaps, type Span } from '@clinical-record/clinical/text';
import { descendantsOf } from '@clinical-record/clinical/vocabulary';
import { conceptKey } from '../../../indexing/terms.ts';
import type { Chart, ChartEntry } from '../../../record/chart.ts';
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
import type { Line } from '../../written.ts';

export type Excerpt = Span & { entry: ChartEntry };

const NOTHING_RECORDED = 'Nothing recorded.';
const FEWEST_WORDS = 2;
const ADVICE =
  /\b(?:avoid|advised|warned|leaflet|with (?:it|these|them)|while (?:on|taking))\b/i;

/** A section's lines, none twice, or a line that says there are none. */
export const orNothing = (lines: Line[]) =>
  lines.length > 0
    ? [...new Map(lines.map((line) => [line.text, line])).values()]
    : [framing(NOTHING_RECORDED)];

/** "- 4 Mar 2019: Start ramipril." */
export function datedItem({ entry, start, end }: Excerpt): Line {
  if (!entry.date) return asItem(quoteLine(entry, [{ start, end }]));
  const line = quotation(entry, [{ start, end }]);
  return asItem({ ...line, text: `${formatDate(entry.date)}: ${line.text}` });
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

/** Dated items, oldest first, none twice. */
export const chronology = (excerpts: Excerpt[]) =>
  excerpts
    .filter(
      (each, at) =>
        !excerpts.slice(0, at).some((other) => repeats(each, other)),
    )
    .sort(
      (a, b) =>
        (a.entry.date ?? '').localeCompare(b.entry.date ?? '') ||
        a.entry.filedIn - b.entry.filedIn ||
        a.start - b.start,
    )
    .map(datedItem);

const saysSomething = ({ leadsIn, text }: RecordSentence) =>
  !leadsIn && text.split(' ').length >= FEWEST_WORDS;

/** What an entry says for itself, without what it repeats from others. */
export const ownSentences = ({ passages }: ChartEntry) =>
  passages
    .filter(({ restated }) => !restated)
    .flatMap(sentencesOf)
    .filter(saysSomething);

/** Consultations and letters, oldest first. */
export const encountersIn = ({ entries }: Chart) =>
  entries.filter(
    ({ kind, date, passages }) =>
      date &&
      (kind === 'note' || kind === 'document') &&
      passages.some(({ restated }) => !restated),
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
