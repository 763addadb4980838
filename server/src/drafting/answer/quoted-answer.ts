import { contains } from '@clinical-record/clinical/text';
import type { Chart, ChartEntry } from '../../record/chart.ts';
import { T } from '../../retrieval/candidates.ts';
import { correctionsOf } from '../../retrieval/corrections.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { asItem, contextLine, framing, quoteLine } from './quote-lines.ts';
import { introducedBy, neighboursOf, type Neighbour } from './surroundings.ts';

/** A sentence that answers, or a lead-in with what it introduces. */
export interface Quote {
  entry: ChartEntry;
  sentences: RecordSentence[];
  neighbours: Neighbour[];
  isItem: boolean;
}

const lengthOf = (quoted: { text: string }[]) =>
  quoted.reduce((sum, { text }) => sum + text.length, 0);
const isQuote = (piece: Line | Quote) => 'entry' in piece;
const inOrder = (sentences: RecordSentence[]) =>
  sentences.toSorted((a, b) => a.start - b.start);

export function quotesFor(inquiry: Inquiry): Quote[] {
  const keys = inquiry.keySentences;
  const isItem =
    keys.length > 1 &&
    (inquiry.query.asks.has('list') || inquiry.query.order === 'trend');
  let room = T.lroom;
  return keys.flatMap((key, rank) => {
    const sentences = [
      key,
      ...(key.leadsIn
        ? introducedBy(
            key,
            keys.filter(({ leadsIn }) => leadsIn).length > 2
              ? 0
              : Math.min(room, T.block),
          )
        : []),
    ];
    if (rank > 0 && lengthOf(sentences) > room) return [];
    room -= lengthOf(sentences);
    const neighbours = neighboursOf(key, inquiry).map((each) => ({
      ...each,
      distance: each.distance * (1 + rank) * (isItem ? T.item : 1),
    }));
    return { entry: key.passage.entry, sentences, neighbours, isItem };
  });
}

/** The nearest sentences around the quotes, while the answer stays short. */
function contextFor(quotes: Quote[], said: Set<RecordSentence>, room: number) {
  const context = new Set<RecordSentence>();
  const nearestFirst = quotes
    .flatMap(({ neighbours }) => neighbours)
    .sort((a, b) => a.distance - b.distance);
  for (const { sentence, distance } of nearestFirst) {
    if (
      distance > T.farthest ||
      sentence.text.length > room ||
      said.has(sentence) ||
      context.has(sentence)
    )
      continue;
    room -= sentence.text.length;
    context.add(sentence);
  }
  return [...context];
}

/** Says nothing twice, and follows the last quote of each entry with the context that it needs. */
export function arrange(chart: Chart, pieces: (Line | Quote)[]): Line[] {
  const stated = pieces.filter((piece): piece is Line => !isQuote(piece));
  const quotes = pieces.filter(isQuote);
  const isStated = (sentence: RecordSentence) =>
    stated.some(({ sources }) =>
      sources.some(
        (source) =>
          source.entryId === sentence.passage.entry.id &&
          contains(source, sentence),
      ),
    );
  const said = new Set(
    quotes
      .flatMap(({ sentences, neighbours }) => [
        ...sentences,
        ...neighbours.map(({ sentence }) => sentence),
      ])
      .filter(isStated),
  );
  const fresh = new Map(
    quotes.map((quote) => [
      quote,
      quote.sentences.filter(
        (sentence) => !said.has(sentence) && said.add(sentence),
      ),
    ]),
  );
  const context = contextFor(
    quotes,
    said,
    T.room * (1 + T.more * (quotes.length > 1 ? 1 : 0)) - lengthOf([...said]),
  );

  const lines = pieces.flatMap((piece): Line[] => {
    if (!isQuote(piece)) return [piece];
    const { entry, isItem } = piece;
    const own = fresh.get(piece)!;
    const isLast =
      quotes.findLast(
        (quote) => quote.entry === entry && fresh.get(quote)!.length > 0,
      ) === piece;
    const isOnly =
      !quotes.some(
        (quote) => quote.entry === entry && fresh.get(quote)!.length > 0,
      ) && quotes.find((quote) => quote.entry === entry) === piece;
    const around =
      isLast || isOnly
        ? inOrder(context.filter(({ passage }) => passage.entry === entry))
        : [];
    if (own.length === 0)
      return around.length > 0 ? [quoteLine(entry, around)] : [];
    if (isItem) return [asItem(quoteLine(entry, inOrder([...own, ...around])))];
    return [
      quoteLine(entry, own),
      ...(around.length > 0 ? [contextLine(entry, around)] : []),
    ];
  });
  // A correction comes before the words that it corrects.
  const corrections = [
    ...new Set(
      [...said, ...context].flatMap((sentence) =>
        correctionsOf(chart, sentence),
      ),
    ),
  ]
    .filter((sentence) => !said.has(sentence) && !context.includes(sentence))
    .map((sentence) => quoteLine(sentence.passage.entry, [sentence]));
  if (corrections.length > 0)
    lines.unshift(...corrections, framing('That corrects an earlier entry:'));
  return [...new Map(lines.map((line) => [line.text, line])).values()];
}
