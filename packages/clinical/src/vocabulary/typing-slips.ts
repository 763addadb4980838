import { createRequire } from 'node:module';
import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { usSpelling } from '../text/index.ts';
import { allConcepts } from './concepts.ts';
import { formsOf } from './word-forms.ts';

const SHORTEST_CORRECTED = 5;
const SHORTEST_WITH_TWO_SLIPS = 9;
const LETTERS = /[a-z]+/g;
/** Close in spelling and far apart in meaning, so never a slip for each other. */
const OPPOSITE_PARTS = [
  /hypo|hyper/,
  /ectomy|ostomy|otomy/,
  /micro|macro/,
  /^(?:peri|para|pre)/,
  /inter|intra/,
  /^il[ei]/,
];
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

/** Each clinical word as the tables write it, by its US spelling. */
let clinicalWords: Map<string, string> | undefined;
let englishWords: Set<string> | undefined;

function knownWords(): Map<string, string> {
  clinicalWords ??= new Map(
    allConcepts()
      .flatMap(
        ({ terms }) => terms.join(' ').toLowerCase().match(LETTERS) ?? [],
      )
      .reverse()
      .map((word) => [usSpelling(word), word]),
  );
  return clinicalWords;
}

/** Whether a word is in the dictionary or the vocabulary, and so is no misspelling. */
export function isOrdinaryWord(written: string): boolean {
  const word = written.toLowerCase();
  // Required on first use: as an import, the 3 MB list would be compiled at every start.
  englishWords ??= new Set<string>(
    createRequire(import.meta.url)('an-array-of-english-words'),
  );
  return (
    englishWords.has(word) ||
    formsOf(word, written).some((form) => knownWords().has(form))
  );
}

/** The vocabulary's word that a mistyped one stands for. Nothing for a real word, or one far from any. */
export function correctSlip(typed: string): string | undefined {
  if (typed.length < SHORTEST_CORRECTED || isOrdinaryWord(typed))
    return undefined;

  const word = typed.toLowerCase();
  const spelling = usSpelling(word);
  let slipsToBeat = word.length < SHORTEST_WITH_TWO_SLIPS ? 2 : 3;
  let nearest;
  for (const [known, written] of knownWords()) {
    if (written[0] !== word[0] && known[0] !== word[0]) continue;
    if (
      written.length < SHORTEST_CORRECTED ||
      Math.abs(known.length - spelling.length) > 2
    )
      continue;
    const slips = Math.min(
      slipsBetween(spelling, known),
      slipsBetween(word, written),
    );
    if (slips >= slipsToBeat || areOpposites(word, written)) continue;
    // No dictionary holds every medical word, so nearness is not enough: "caval" is one letter from "canal".
    if (
      soundAlike(word, written) ||
      isKeySlip(word, written) ||
      isKeySlip(spelling, known)
    ) {
      slipsToBeat = slips;
      nearest = written;
    }
  }
  return nearest;
}

/** Edit distance, with two neighbouring letters swapped counted as one slip. */
function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  if (edits !== 2) return edits;
  const at = firstDifference(a, b);
  const swapped =
    a.slice(0, at) + a.charAt(at + 1) + a.charAt(at) + a.slice(at + 2);
  return swapped === b ? 1 : edits;
}

const firstDifference = (a: string, b: string) =>
  [...a].findIndex((letter, index) => letter !== b[index]);

/** One letter dropped, added, swapped with the next, or struck in place of the key beside it. */
function isKeySlip(a: string, b: string): boolean {
  if (slipsBetween(a, b) !== 1) return false;
  const isWrongLetter = a.length === b.length && distance(a, b) === 1;
  if (!isWrongLetter) return true;
  const at = firstDifference(a, b);
  const keyOf = (word: string) => KEYBOARD_ROWS.indexOf(word.charAt(at));
  return Math.abs(keyOf(a) - keyOf(b)) === 1;
}

const soundAlike = (a: string, b: string) =>
  doubleMetaphone(a).some((sound) => doubleMetaphone(b).includes(sound));

function areOpposites(a: string, b: string): boolean {
  return OPPOSITE_PARTS.some((part) => {
    const [inA, inB] = [part.exec(a)?.[0], part.exec(b)?.[0]];
    return inA !== undefined && inB !== undefined && inA !== inB;
  });
}
