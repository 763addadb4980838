import { distance } from 'fastest-levenshtein';
import { allConcepts } from './concepts.ts';
import { formsOf, spellingOf } from './word-forms.ts';

const SHORTEST_CORRECTED = 6;
const SHORTEST_WITH_TWO_SLIPS = 10;
const LETTERS = /[a-z]+/g;
/** One letter apart and opposite in meaning, so never a slip for each other. */
const OPPOSITE_PARTS = [
  /hypo|hyper/,
  /ectomy|ostomy|otomy/,
  /micro|macro/,
  /^a[bd]/,
];

/** Builds a corrector that gives the known word a mistyped one stands for, or nothing if it is known or far from all. */
export function createSlipCorrector(terms: Iterable<string>) {
  const knownWords = new Map<string, string>();
  for (const term of terms) {
    for (const word of term.toLowerCase().match(LETTERS) ?? []) {
      knownWords.set(spellingOf(word), word);
    }
  }

  return (typed: string): string | undefined => {
    const word = typed.toLowerCase();
    if (word.length < SHORTEST_CORRECTED) return undefined;
    if (formsOf(word, typed).some((form) => knownWords.has(form)))
      return undefined;

    const spelling = spellingOf(word);
    let fewestSlips = word.length < SHORTEST_WITH_TWO_SLIPS ? 2 : 3;
    let nearest;
    for (const [known, written] of knownWords) {
      if (known[0] !== word[0] || Math.abs(known.length - spelling.length) > 2)
        continue;
      const slips = Math.min(
        slipsBetween(spelling, known),
        slipsBetween(word, written),
      );
      if (slips < fewestSlips && !areOpposites(word, written)) {
        fewestSlips = slips;
        nearest = written;
      }
    }
    return nearest;
  };
}

let correctToVocabulary: ReturnType<typeof createSlipCorrector> | undefined;

/** It knows only clinical words, so ask it about words that the record itself does not hold. */
export function correctSlip(typed: string): string | undefined {
  correctToVocabulary ??= createSlipCorrector(
    allConcepts().flatMap(({ terms }) => terms),
  );
  return correctToVocabulary(typed);
}

/** Edit distance, with two neighbouring letters swapped counted as one slip. */
function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  if (edits !== 2) return edits;
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  const swapped =
    a.slice(0, at) + a.charAt(at + 1) + a.charAt(at) + a.slice(at + 2);
  return swapped === b ? 1 : edits;
}

function areOpposites(a: string, b: string): boolean {
  return OPPOSITE_PARTS.some((part) => {
    const [inA, inB] = [part.exec(a)?.[0], part.exec(b)?.[0]];
    return inA !== undefined && inB !== undefined && inA !== inB;
  });
}
