import { T } from '../../retrieval/candidates.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { keySentences } from './choose-quotes.ts';
import { asItem, quotation, quoteLine } from './quote-lines.ts';
import { introducedBy, neighboursOf } from './surroundings.ts';

const lengthOf = (sentences: RecordSentence[]) =>
  sentences.reduce((sum, { text }) => sum + text.length, 0);
const entryOf = ([first]: RecordSentence[]) => first!.passage.entry;

/** Each quotation is a key sentence, or a lead-in with what it introduces. `said` gains what is quoted. */
export function quotedAnswer(
  inquiry: Inquiry,
  share: number,
  said: Set<RecordSentence>,
): Line[] {
  const isList = inquiry.query.asks.has('list');
  const most = share * T.lroom;
  const quotes: RecordSentence[][] = [];
  for (const key of keySentences(inquiry)) {
    const used = lengthOf(quotes.flat());
    const quote = [
      key,
      ...(key.leadsIn
        ? introducedBy(key, (isList ? most : T.room) - used)
        : []),
    ].filter((each) => !said.has(each));
    if (quote.length === 0 || (used > 0 && used + lengthOf(quote) > most))
      continue;
    quote.forEach((sentence) => said.add(sentence));
    quotes.push(quote);
  }

  let room = share * (isList ? T.lroom2 : T.room) - lengthOf(quotes.flat());
  const keys = quotes.length > 2 ? [] : keySentences(inquiry).slice(0, 2);
  const context = new Map<RecordSentence, RecordSentence[]>(
    keys.map((key) => [key, []]),
  );
  const near = keys
    .flatMap((key, rank) =>
      neighboursOf(key, inquiry).map((n) => ({
        ...n,
        key,
        distance: n.distance * (1 + rank),
      })),
    )
    .sort((a, b) => a.distance - b.distance);
  for (const { sentence, key } of near) {
    if (said.has(sentence) || sentence.text.length > room) continue;
    room -= sentence.text.length;
    said.add(sentence);
    context.get(key)!.push(sentence);
  }

  const beside = (key: RecordSentence): Line[] => {
    const sentences = context.get(key)?.sort((a, b) => a.start - b.start) ?? [];
    context.delete(key);
    if (sentences.length === 0) return [];
    const line = quotation(entryOf(sentences), sentences);
    return [{ ...line, text: `Same entry: ${line.text}` }];
  };
  const repeated = keys
    .filter((key) => !quotes.flat().includes(key))
    .flatMap(beside);
  return [
    ...repeated,
    ...quotes.flatMap((quote) => {
      const line = quoteLine(entryOf(quote), quote);
      return [
        isList && quotes.length > 1 ? asItem(line) : line,
        ...beside(quote[0]!),
      ];
    }),
  ];
}
