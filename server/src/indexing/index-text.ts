import { extractFacts, type Fact } from '@clinical-record/clinical/facts';
import { splitPassages, tidy, type Span } from '@clinical-record/clinical/text';
import { dateKeys, termsOf } from './terms.ts';

export interface IndexableText {
  title: string;
  body: string;
  date?: string;
  pages?: (Span & { page: number })[];
  /** Parts that only repeat earlier entries. */
  restated?: Span[];
}

export interface IndexedPassage extends Span {
  heading?: string;
  page?: number;
  terms: string[];
  /** The terms of its heading, and of its entry's title and date. */
  labelTerms: string[];
  restated: boolean;
}

export interface TextIndex {
  passages: IndexedPassage[];
  facts: Fact[];
}

const overlap = (a: Span, b: Span) =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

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
    splitPassages(body.slice(offset, end)).map((found): IndexedPassage => {
      const span = { start: offset + found.start, end: offset + found.end };
      const repeated = restated.reduce((sum, s) => sum + overlap(s, span), 0);
      return {
        ...found,
        ...span,
        page,
        terms: termsOf(body.slice(span.start, span.end)),
        labelTerms: [...entryTerms, ...termsOf(found.heading ?? '')],
        restated: repeated > (span.end - span.start) / 2,
      };
    }),
  );
}

/** A restated fact belongs to its original, and an undated text can vouch only for an allergy. */
const factsOf = ({ body, date, restated = [] }: IndexableText) =>
  extractFacts(body, { date }).filter(
    (fact) =>
      (date !== undefined || fact.kind === 'allergy') &&
      !restated.some((span) => overlap(span, fact) > 0),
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
