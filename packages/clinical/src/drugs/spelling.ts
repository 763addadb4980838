import ENGLISH from 'an-array-of-english-words' with { type: 'json' };
import { allConcepts } from '../vocabulary/index.ts';

const ordinaryWords = new Set<string>(ENGLISH);
for (const term of allConcepts().flatMap(({ terms }) => terms))
  for (const word of term.toLowerCase().split(/[^a-z]+/))
    ordinaryWords.add(word);

/** Whether a word is in the dictionary or the clinical vocabulary, and so is no misspelling. */
export const isOrdinaryWord = (word: string) =>
  ordinaryWords.has(word.toLowerCase());

const RESPELLINGS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch(?=[lr])|ck|c|qu?/g, 'k'],
  [/^x/, 's'],
  [/x/g, 'ks'],
  [/y|ee/g, 'i'],
  [/(.)\1/g, '$1'],
  [/e$/, ''],
];

/** One spelling for words that are said alike: "amoxycilline" and "amoxicillin". */
export const respell = (text: string) =>
  RESPELLINGS.reduce(
    (word, [from, to]) => word.replace(from, to),
    text.toLowerCase(),
  );
