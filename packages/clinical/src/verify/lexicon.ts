import { words, type Word } from '../text/index.ts';
import { INFERABLE_CONTRASTS, STATED_CONTRASTS } from './data/contrasts.ts';
import {
  AWAITED_WORDS,
  DONE_WORDS,
  EMPTY_WORDS,
  IMPLICATIONS,
  NEGATIVE_WORDS,
  SAME_MEANING,
  TENTATIVE_WORDS,
} from './data/wording.ts';

// The stemmer would make "several" severe, "conductive" conducted and "lowered" the opposite of upper.
const UNSTEMMED = /^(?:several|\w+ive|lowered|double|later|generali[sz]ed)$/;

export const keyOf = ({ word, stem }: Word) =>
  UNSTEMMED.test(word) ? word : stem;

export const keysOf = (text: string) => words(text).map(keyOf);

const entriesOf = (list: string) =>
  (list.match(/\S+/g) ?? []).map((entry) => keysOf(entry).join(' '));

const linesOf = (table: string) => table.trim().split('\n');

export const EMPTY = new Set(entriesOf(EMPTY_WORDS));
export const NEGATIVE = new Set(entriesOf(NEGATIVE_WORDS));
export const DONE = new Set(entriesOf(DONE_WORDS));
export const TENTATIVE = new Set(entriesOf(TENTATIVE_WORDS));
export const AWAITED = new Set([...TENTATIVE, ...entriesOf(AWAITED_WORDS)]);

/** One of the choices that exclude each other in a `contrast`. */
export type Choice = {
  contrast: string;
  keys: string[];
  isStated: boolean;
  /** It has no rival: "admitted". */
  isAlone: boolean;
};

const choicesIn = (table: string, isStated: boolean): Choice[] =>
  linesOf(table).flatMap((contrast) =>
    contrast.split('|').map((choice) => ({
      contrast,
      keys: entriesOf(choice),
      isStated,
      isAlone: choice === contrast,
    })),
  );

const CHOICES = [
  ...choicesIn(STATED_CONTRASTS, true),
  ...choicesIn(INFERABLE_CONTRASTS, false),
];

export const choicesOf = (key: string) =>
  CHOICES.filter(({ keys }) => keys.includes(key));

const MEANINGS = [
  ...[
    ...linesOf(SAME_MEANING).map(entriesOf),
    ...CHOICES.map(({ keys }) => keys),
  ].map((keys) => ({ keys, said: keys })),
  ...linesOf(IMPLICATIONS).map((line) => {
    const [keys = [], implied = []] = line.split('>').map(entriesOf);
    return {
      keys,
      said: [
        ...implied,
        ...implied.flatMap(choicesOf).flatMap((choice) => choice.keys),
      ],
    };
  }),
];

const PHRASES = new Set([...MEANINGS.flatMap(({ keys }) => keys), ...AWAITED]);

/** Every word that a text says by saying this one. */
export const saidBy = (key: string) => [
  key,
  ...MEANINGS.filter(({ keys }) => keys.includes(key)).flatMap(
    ({ said }) => said,
  ),
];

const LONGEST_PHRASE = 3;

/** The words from `first` on that make the longest set phrase, or that word alone. */
export function phraseAt(all: Word[], first: number): Word[] {
  const phrase = all.slice(first, first + LONGEST_PHRASE);
  while (phrase.length > 1 && !PHRASES.has(phrase.map(keyOf).join(' ')))
    phrase.pop();
  return phrase;
}
