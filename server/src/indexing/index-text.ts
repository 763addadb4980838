import { extractFacts, type Fact } from '@clinical-record/clinical/facts';
import {
  overlaps,
  splitPassages,
  tidy,
  type Span,
} from '@clinical-record/clinical/text';
import { partByOrigin, type Restatement } from './restated.ts';
import { dateKeys, termsOf } from './terms.ts';

export interface IndexableText {
  title: string;
  body: string;
  date?: string;
  pages?: (Span & { page: number })[];
  restated?: Restatement[];
}

export interface IndexedPassage extends Span {
  heading?: string;
  page?: number;
  terms: string[];
  /** The terms of its heading, and of its entry's title and date. */
  labelTerms: string[];
  restated: boolean;
  /** The entries that it repeats. */
  restates?: string[];
}

export interface TextIndex {
  passages: IndexedPassage[];
  facts: Fact[];
}

function passagesOf({
  title,
  body,
  date = '',
  pages,
  restated = [],
}: IndexableText) {
  const entryTerms = [...termsOf(title), ...dateKeys(date)];
  const parts = pages ?? [{ start: 0, end: body.length, page: undefined }];
  return parts.flatMap(({ start: offset, end, page }) =>
    splitPassages(body.slice(offset, end)).flatMap(({ heading, ...found }) => {
      const whole = { start: offset + found.start, end: offset + found.end };
      return partByOrigin(body, whole, restated).map(
        (piece): IndexedPassage => ({
          ...piece,
          heading,
          page,
          terms: termsOf(body.slice(piece.start, piece.end)),
          labelTerms: [...entryTerms, ...termsOf(heading ?? '')],
          restated: piece.restates !== undefined,
        }),
      );
    }),
  );
}

/** Follows the heading of a checklist's item, which names a topic and claims nothing. */
export const tickMark = (ticked: boolean) =>
  ticked ? ' (ticked)' : ' (unticked)';
const BEFORE_TICK = /^[^\n]{0,80} \((?:un)?ticked\):/;

/** A restated fact belongs to its original, and an undated text can vouch only for an allergy. */
const factsOf = ({ body, date, restated = [] }: IndexableText) =>
  extractFacts(body, { date, fuzzy: true }).filter(
    (fact) =>
      (date !== undefined || fact.kind === 'allergy') &&
      !BEFORE_TICK.test(body.slice(fact.end)) &&
      !restated.some((span) => overlaps(span, fact)),
  );

export const indexText = (text: IndexableText): TextIndex => ({
  passages: passagesOf(text),
  facts: factsOf(text),
});

/** What the embedder reads for a passage. */
export const embeddingInput = (text: IndexableText, passage: IndexedPassage) =>
  [
    text.title,
    passage.heading,
    tidy(text.body.slice(passage.start, passage.end)),
  ]
    .filter(Boolean)
    .join('. ');
