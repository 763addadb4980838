import { readContext } from '@clinical-record/clinical/context';
import {
  overlaps,
  splitSentences,
  tidy,
  type Sentence,
  type Span,
} from '@clinical-record/clinical/text';
import { findTerms, type Term } from '../indexing/terms.ts';
import type { ChartEntry, Passage } from '../record/chart.ts';
import { oncePer } from '@clinical-record/clinical/text';

/** Its span, and those of its terms, lie in the entry's body. */
export type RecordSentence = Sentence & {
  passage: Passage;
  text: string;
  terms: Term[];
  /** It is a heading, or introduces a list. */
  leadsIn: boolean;
};

/** A letter's greeting or a bullet is no part of what is said. */
export const OPENING =
  /^(?:Dear [^,\n]{1,40},\s+|\\?-(?=\p{L}|\d\d?\/))(?=\S)/u;
const UNFINISHED = /\w/;
const ENDS_IN_COLON = /:[\s*]{0,4}$/;

const spansOf = oncePer(({ body, facts }: ChartEntry) =>
  splitSentences(body).map((sentence, i, all) => ({
    ...sentence,
    leadsIn:
      sentence.kind === 'heading' ||
      (all[i + 1]?.kind === 'heading' &&
        sentence.opens === 'paragraph' &&
        sentence.kind === 'prose' &&
        UNFINISHED.test(body[sentence.end - 1]!) &&
        !facts.some(
          (fact) => fact.kind === 'medicine' && overlaps(fact, sentence),
        )) ||
      ENDS_IN_COLON.test(body.slice(sentence.start, sentence.end)) ||
      (sentence.kind === 'prose' &&
        all[i + 1]?.kind === 'item' &&
        !!all[i + 1]!.opens &&
        !!sentence.opens),
  })),
);

export const contextOf = oncePer(({ body, date }: ChartEntry) =>
  readContext(body, { date }),
);

const shift = <T extends Span>(span: T, by: number): T => ({
  ...span,
  start: span.start + by,
  end: span.end + by,
});

export const sentencesOf = oncePer((passage: Passage): RecordSentence[] =>
  spansOf(passage.entry)
    .filter((sentence) => overlaps(sentence, passage))
    .map((sentence) => {
      const from = Math.max(sentence.start, passage.start);
      const start =
        from +
        (OPENING.exec(passage.entry.body.slice(from, sentence.end))?.[0]
          .length ?? 0);
      const end = Math.min(sentence.end, passage.end);
      const written = passage.entry.body.slice(start, end);
      const terms = findTerms(written).map((term) => shift(term, start));
      return { ...sentence, start, end, passage, text: tidy(written), terms };
    }),
);

/** A short note tells of its own day. A longer text goes back over earlier ones. */
export const isLetter = ({ passages }: ChartEntry) => passages.length > 3;
