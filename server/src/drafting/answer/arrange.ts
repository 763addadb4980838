import { contains } from '@clinical-record/clinical/text';
import type { Chart } from '../../record/chart.ts';
import { correctionsOf } from '../../retrieval/corrections.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { asItem, contextLine, framing, quoteLine } from './quote-lines.ts';
import { lengthOf, type Quote } from './quotes.ts';

export type Piece = Line | Quote;

/** Context is added only while the quoted characters stay within this. */
const ROOM = { oneQuote: 370, several: 500 };
const FARTHEST_CONTEXT = 4;

const isQuote = (piece: Piece) => 'entry' in piece;
const inOrder = (sentences: RecordSentence[]) =>
  sentences.toSorted((a, b) => a.start - b.start);

/** A line that only names a medicine cites the whole sentence, and leaves the rest of it unsaid. */
const tells = (piece: Piece, sentence: RecordSentence) =>
  !isQuote(piece) &&
  piece.sources.some(
    (source) =>
      source.entryId === sentence.passage.entry.id &&
      contains(source, sentence),
  ) &&
  piece.text.length >= sentence.text.length;

/** The sentences nearest to the quotes, while the answer stays short. */
function contextFor(
  quotes: Quote[],
  claim: (sentence: RecordSentence) => boolean,
) {
  let room =
    (quotes.length > 1 ? ROOM.several : ROOM.oneQuote) -
    lengthOf(quotes.flatMap(({ sentences }) => sentences));
  return quotes
    .flatMap(({ neighbours }) => neighbours)
    .filter(({ distance }) => distance <= FARTHEST_CONTEXT)
    .sort((a, b) => a.distance - b.distance)
    .flatMap(({ sentence }) => {
      if (sentence.text.length > room || !claim(sentence)) return [];
      room -= sentence.text.length;
      return sentence;
    });
}

function linesOf(
  { entry, sentences, isItem }: Quote,
  context: RecordSentence[],
): Line[] {
  if (sentences.length === 0)
    return context.length > 0 ? [quoteLine(entry, context)] : [];
  if (isItem)
    return [asItem(quoteLine(entry, inOrder([...sentences, ...context])))];
  return [
    quoteLine(entry, sentences),
    ...(context.length > 0 ? [contextLine(entry, context)] : []),
  ];
}

/** Says nothing twice, follows an entry's last quote with its context, and puts any correction first. */
export function arrange(chart: Chart, pieces: Piece[]): Line[] {
  const quoted = new Set<RecordSentence>();
  const claim = (sentence: RecordSentence) =>
    !quoted.has(sentence) &&
    !pieces.some((piece) => tells(piece, sentence)) &&
    Boolean(quoted.add(sentence));
  const fresh = pieces.map((piece) =>
    isQuote(piece)
      ? { ...piece, sentences: piece.sentences.filter(claim) }
      : piece,
  );
  const quotes = fresh.filter(isQuote);
  const context = inOrder(
    contextFor(
      quotes,
      (sentence) =>
        correctionsOf(chart, sentence).length === 0 && claim(sentence),
    ),
  );

  const lines = fresh.flatMap((piece) => {
    if (!isQuote(piece)) return piece;
    const ofEntry = quotes.filter(({ entry }) => entry === piece.entry);
    const last =
      ofEntry.findLast(({ sentences }) => sentences.length > 0) ?? ofEntry[0];
    return linesOf(
      piece,
      piece === last
        ? context.filter(({ passage }) => passage.entry === piece.entry)
        : [],
    );
  });
  const corrections = [...quoted]
    .flatMap((sentence) => correctionsOf(chart, sentence))
    .filter(claim)
    .map((sentence) => quoteLine(sentence.passage.entry, [sentence]));
  const all =
    corrections.length > 0
      ? [...corrections, framing('That corrects an earlier entry:'), ...lines]
      : lines;
  return [...new Map(all.map((line) => [line.text, line])).values()];
}
