import { contains } from '@clinical-record/clinical/text';
import type { Chart } from '../../record/chart.ts';
import { correctionsOf } from '../../retrieval/corrections.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { asItem, contextLine, framing, quoteLine } from './quote-lines.ts';
import { lengthOf, type Quote } from './quotes.ts';

export type Piece = Line | Quote;

/** Context is added only while the quoted characters stay within this. */
const ROOM = { oneQuote: 470, several: 600 };
const LEAST_CHANCE_OF_CONTEXT = 0.015;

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

/** The likeliest other sentences of the quoted entries, while the answer stays short. */
function contextFor(
  quotes: Quote[],
  claim: (sentence: RecordSentence) => boolean,
) {
  let room =
    (quotes.length > 1 ? ROOM.several : ROOM.oneQuote) -
    lengthOf(quotes.flatMap(({ sentences }) => sentences));
  return quotes
    .flatMap(({ neighbours }) => neighbours)
    .filter(({ chance }) => chance >= LEAST_CHANCE_OF_CONTEXT)
    .sort((a, b) => b.chance - a.chance)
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

/** Says nothing twice, follows an entry's last quote with its context, and puts a correction before what it corrects. */
export function arrange(chart: Chart, pieces: Piece[]): Line[] {
  const quoted = new Set<RecordSentence>();
  const claim = (sentence: RecordSentence) =>
    !quoted.has(sentence) &&
    !pieces.some((piece) => tells(piece, sentence)) &&
    Boolean(quoted.add(sentence));
  const fresh = pieces.map((piece) => {
    if (!isQuote(piece)) return piece;
    const left = piece.sentences.filter(claim);
    const isBareHeading =
      left.length < piece.sentences.length &&
      left.every(({ leadsIn }) => leadsIn);
    return { ...piece, sentences: isBareHeading ? [] : left };
  });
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
    const corrections = piece.sentences
      .flatMap((sentence) => correctionsOf(chart, sentence))
      .filter(claim)
      .map((sentence) => quoteLine(sentence.passage.entry, [sentence]));
    return [
      ...corrections,
      ...(corrections.length > 0
        ? [framing('That corrects an earlier entry:')]
        : []),
      ...linesOf(
        piece,
        piece === last
          ? context.filter(({ passage }) => passage.entry === piece.entry)
          : [],
      ),
    ];
  });
  return [...new Map(lines.map((line) => [line.text, line])).values()];
}
