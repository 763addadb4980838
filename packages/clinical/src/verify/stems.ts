import { indexAt, within, words, type Span, type Word } from '../text/index.ts';
import { EMPTY_WORDS, SAME_MEANING } from './data/wording.ts';
import type { Read } from './read.ts';

export const stemsOf = (text: string) => words(text).map(({ stem }) => stem);

const EMPTY = new Set(stemsOf(EMPTY_WORDS));
const SYNONYMS = SAME_MEANING.trim().split('\n').map(stemsOf);

export const isEmptyWord = ({ stem }: Pick<Word, 'stem'>) => EMPTY.has(stem);

export const synonymsOf = (stem: string) => [
  stem,
  ...SYNONYMS.filter((group) => group.includes(stem)).flat(),
];

const CORRECTED = /\bnot (?:the )?$/i;

/** In "1400 mL, not the 600 mL recorded" the second figure is withdrawn. */
export const isWithdrawn = ({ text }: Read, { start }: Span) =>
  CORRECTED.test(text.slice(Math.max(0, start - ' not the '.length), start));

const PHRASE_BREAK = /[,;]|\band\b/g;

export const sentenceAround = ({ sentences }: Read, span: Span): Span =>
  sentences[indexAt(sentences, span.start)] ?? span;

/** The words between the commas on either side of a span. */
export function phraseAround(read: Read, span: Span): Word[] {
  const sentence = sentenceAround(read, span);
  const breaks = Array.from(
    read.text.slice(sentence.start, sentence.end).matchAll(PHRASE_BREAK),
    ({ index }) => sentence.start + index,
  );
  return within(read.words, {
    start: breaks.findLast((at) => at < span.start) ?? sentence.start,
    end: breaks.find((at) => at >= span.end) ?? sentence.end,
  });
}
