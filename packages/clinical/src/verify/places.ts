import { contains, within, type Sentence } from '../text/index.ts';
import { clausesOf, sameThing, type Clause, type Thing } from './clauses.ts';
import { sameJudgements } from './judgements.ts';
import type { Read } from './read.ts';

/** A thing or a judgement, where a text has it. */
export type Place = Thing & {
  /** Its clause's places, itself among them, in order. */
  clause: Place[];
  sentence: Sentence;
  /** The sentence's number across all the texts. A title or a heading has none. */
  order?: number;
};

function judgementsIn({ words }: Read, clause: Clause): Thing[] {
  const judgements = clause.values.filter(({ isFigure }) => !isFigure);
  return within(words, clause)
    .filter((word) => judgements.some((value) => contains(value, word)))
    .map(({ start, end, stem }) => ({
      start,
      end,
      sort: 'judgement',
      stems: [stem],
      isOthers: false,
    }));
}

export function placesIn(reads: Read[]): Place[] {
  const told = reads.flatMap(({ sentences, bodyStart }) =>
    sentences.filter(({ kind, end }) => kind !== 'heading' && end > bodyStart),
  );
  const orders = new Map(told.map((sentence, order) => [sentence, order]));
  return reads.flatMap((read) =>
    clausesOf(read).flatMap((each) => {
      const { things, sentence } = each;
      const clause: Place[] = [];
      for (const thing of [...things, ...judgementsIn(read, each)])
        clause.push({
          ...thing,
          clause,
          sentence,
          order: orders.get(sentence),
        });
      return clause.sort((a, b) => a.start - b.start);
    }),
  );
}

export const saySame = (a: Place, b: Place) =>
  sameThing(a, b) ||
  (a.sort === 'judgement' &&
    b.sort === 'judgement' &&
    sameJudgements(a.stems[0]!).includes(b.stems[0]!));

export const neighbourOf = (place: Place, step: 1 | -1) =>
  place.clause[place.clause.indexOf(place) + step];
