import { words, wordSet, type Span } from '../../text/index.ts';

/** A word as wordings see it. Words in one phrase have no comma or semicolon between them. */
export type Term = Span & {
  written: string;
  word: string;
  stem: string;
  value?: number;
  sentence: number;
  phrase: number;
};

/** Dropped, so that "the calf is swollen" reads as "calf swollen". */
const FILLERS = wordSet(
  'the a an his her my their your its is are was were am be been has have had having does do did very really quite also',
);
const SPELT_OUT = new Map(
  Object.entries({
    not: 'hasnt havent hadnt isnt wasnt arent werent didnt doesnt dont',
    cannot: 'cant couldnt wont wouldnt',
    left: 'lt L',
    right: 'rt R',
  }).flatMap(([word, short]) => short.split(' ').map((each) => [each, word])),
);

const COUNTING =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const NUMBER_WORDS = new Map([
  ...COUNTING.split(' ').map((word, i) => [word, i + 1] as const),
  ['thirty', 30],
  ['forty', 40],
  ['fifty', 50],
  ['sixty', 60],
]);

const PHRASE_END = /[,;]/;

/** Keeps "severe" from "several" and "ejected" from "ejection", which share a stem. */
const DERIVED =
  /(?:ion|it(?=y|ies)|itis|ism|ic|al|ive|ant|ment|ness|ly|ous|ence|able|ful)(?=(?:y|ies|s)?$)/;

const numberIn = (word: string) =>
  /^\d/.test(word) ? Number(word) : NUMBER_WORDS.get(word);

export function termsOf(text: string, sentences: Span[]): Term[] {
  const terms: Term[] = [];
  let sentence = 0;
  let phrase = 0;
  for (const found of words(text)) {
    const { start, end } = found;
    if (FILLERS.has(found.word) && text[end] !== '&') continue;
    while (start >= (sentences[sentence + 1]?.start ?? Infinity)) sentence++;
    const previous = terms.at(-1);
    if (
      previous?.sentence !== sentence ||
      PHRASE_END.test(text.slice(previous.end, start))
    )
      phrase++;
    const written = text.slice(start, end);
    const expanded = SPELT_OUT.get(found.word) ?? SPELT_OUT.get(written);
    terms.push({
      start,
      end,
      written,
      word: expanded ?? found.word,
      stem: expanded ?? found.stem + (DERIVED.exec(found.word)?.[0] ?? ''),
      value: numberIn(found.word),
      sentence,
      phrase,
    });
  }
  return terms;
}
