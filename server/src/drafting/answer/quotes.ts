import type { ChartEntry } from '../../record/chart.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import type { Judged } from '../../retrieval/reader/index.ts';
import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';
import { introducedBy, isSignature } from './surroundings.ts';

/** A sentence that answers, or a lead-in with what it introduces. */
export interface Quote {
  entry: ChartEntry;
  sentences: RecordSentence[];
  /** What may be told as context. It comes from the same section, since a line can mislead without its heading. */
  neighbours: Judged[];
  isItem: boolean;
}

/** In characters. */
const ROOM = { quotes: 800, block: 450, entry: 320 };
/** With more headings than this, the headings themselves are the list. */
const MOST_BLOCKS = 2;

export const lengthOf = (sentences: RecordSentence[]) =>
  sentences.reduce((sum, { text }) => sum + text.length, 0);

/** As much of a short entry as fits, from its start. */
export function openingOf(entry: ChartEntry): Quote {
  let room = ROOM.entry;
  const sentences = entry.passages
    .flatMap(sentencesOf)
    .filter((sentence) => !isSignature(sentence))
    .filter(({ text }, i) => (room -= text.length) >= 0 || i === 0);
  return { entry, sentences, neighbours: [], isItem: false };
}

/** The quotes that fit, and whether any had to be left out. */
export function quotesFor({ query, keySentences, judged }: Inquiry) {
  const isItem =
    keySentences.length > 1 && (query.isList || query.order === 'trend');
  const opensBlocks =
    keySentences.filter(({ leadsIn }) => leadsIn).length <= MOST_BLOCKS;
  let room = ROOM.quotes;
  const quotes = keySentences.flatMap((key, rank): Quote[] => {
    const sentences = [
      key,
      ...(key.leadsIn && opensBlocks
        ? introducedBy(key, Math.min(room, ROOM.block))
        : []),
    ];
    if (rank > 0 && lengthOf(sentences) > room) return [];
    room -= lengthOf(sentences);
    const { entry } = key.passage;
    const neighbours = judged.filter(
      ({ sentence }) =>
        sentence.passage.entry === entry &&
        sentence.heading === key.heading &&
        !sentence.leadsIn &&
        !isSignature(sentence),
    );
    return [{ entry, sentences, neighbours, isItem }];
  });
  return { quotes, isCut: isItem && quotes.length < keySentences.length };
}
