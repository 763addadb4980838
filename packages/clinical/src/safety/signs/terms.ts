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
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORDS = new Map([
  ...COUNTING.split(' ').map((word, i) => [word, i + 1] as const),
  ...TENS.map((word, i) => [word, 20 + 10 * i] as const),
]);

const PHRASE_END = /[,;]/;

/** Keeps "severe" from "several" and "ejected" from "ejection", which share a stem. */
const DERIVED =
  /(?:ion|it(?=y|ies)|itis|ism|ic|al|ive|ant|ment|ness|ly|ous|ence|able|ful)(?=(?:y|ies|s)?$)/;

const numberIn = (word: string) =>
  /^\d/.test(word) ? Number(word) : NUMBER_WORDS.get(word);

/** "Seventy six" and "1,400" are one number each. */
function joinedNumber(
  text: string,
  previous: Term,
  next: Span & { word: string },
) {
  const [before, after] = [previous.value, numberIn(next.word)];
  if (before === undefined || after === undefined) return undefined;
  const written = text.slice(previous.start, next.end);
  if (/^\d{1,3}(?:,\d{3})+$/.test(written)) return before * 1000 + after;
  const isSpelt = /^[a-z]+ty[ -][a-z]+$/i.test(written);
  return isSpelt && after < 10 ? before + after : undefined;
}

export function termsOf(text: string, sentences: Span[]): Term[] {
  const terms: Term[] = [];
  let sentence = 0;
  let phrase = 0;
  for (const found of words(text)) {
    const { start, end } = found;
    if (FILLERS.has(found.word) && text[end] !== '&') continue;
    while (start >= (sentences[sentence + 1]?.start ?? Infinity)) sentence++;
    const previous = terms.at(-1);
    const joined = previous && joinedNumber(text, previous, found);
    if (joined) {
      Object.assign(previous, { value: joined, end });
      continue;
    }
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
