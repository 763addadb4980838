import { distance } from 'fastest-levenshtein';
import { isOrdinaryWord } from '../vocabulary/index.ts';
import { respell } from './spelling.ts';
import { DRUG_NAMES, type DrugName } from './table.ts';

const SHORTEST_WORD = 6;
const SHORTEST_PIECE = 3;
const LONG_NAME = 9;
const VERY_LONG_NAME = 12;
const MOST_EDITS = 3;

type Candidate = DrugName & { written: string; said: string };

const firstSound = (said: string) =>
  /[^aeiou]/.exec(said)?.[0].replace('k', 's');

const byFirstSound = new Map<string | undefined, Candidate[]>();
for (const drug of DRUG_NAMES) {
  if (
    drug.needs ||
    drug.name.length < SHORTEST_WORD ||
    !/^[a-z-]+$/i.test(drug.name)
  )
    continue;
  const said = respell(drug.name);
  const written = drug.name.toLowerCase().replaceAll('-', '');
  if (!byFirstSound.has(firstSound(said)))
    byFirstSound.set(firstSound(said), []);
  byFirstSound.get(firstSound(said))!.push({ ...drug, written, said });
}

const letters = (word: string) => [...word].sort().join('');
const consonants = (word: string) => word.replace(/[aeiou]/g, '');

/** Spares working out a distance that must be too great. */
const isNearInLength = (a: string, b: string, edits: number) =>
  Math.abs(a.length - b.length) <= edits;

/** How far a word is from a name, or Infinity when that is more than a slip. */
function slipSize(word: string, said: string, name: Candidate) {
  if (!isNearInLength(word, name.written, MOST_EDITS)) return Infinity;
  const edits = distance(word, name.written);
  if (edits > MOST_EDITS) return Infinity;
  if (said === name.said) return 0;
  const swapped = edits === 2 && letters(word) === letters(name.written);
  if (name.isBrand && name.written.length < LONG_NAME - 1) {
    const endsAlike = word.at(-1) === name.written.at(-1);
    return endsAlike && (swapped || edits === 1) ? 1.5 : Infinity;
  }
  if (edits === 1 || swapped) return 1;
  if (name.written.length < LONG_NAME - 1) return Infinity;
  const editsAloud = distance(said, name.said);
  if (editsAloud === 1 && (edits === 2 || !name.isBrand)) return 1.5;
  if (name.written.length < LONG_NAME || editsAloud > 2) return Infinity;
  const onlyVowels = consonants(word) === consonants(name.written);
  return onlyVowels || word.length >= VERY_LONG_NAME ? 2 : Infinity;
}

/** The one drug that a lower-case word is a misspelling of. */
export function correctDrugSlip(word: string): DrugName | undefined {
  if (word.length < SHORTEST_WORD || /\d/.test(word) || isOrdinaryWord(word))
    return undefined;
  const said = respell(word);
  const [best, ...others] = (byFirstSound.get(firstSound(said)) ?? [])
    .map((name) => ({ name, size: slipSize(word, said, name) }))
    .filter(({ size }) => size < Infinity)
    .sort((a, b) => a.size - b.size);
  const tied = others.some(
    ({ name, size }) =>
      size === best!.size && name.ids.join() !== best!.name.ids.join(),
  );
  return tied ? undefined : best?.name;
}

/** The drug that several pieces spell when run together. Ordinary words do so only before a dose. */
export function joinSplitName(
  pieces: string[],
  isBeforeDose: boolean,
): DrugName | undefined {
  const isWord = (piece: string) =>
    piece.length < SHORTEST_PIECE || isOrdinaryWord(piece);
  if (
    pieces.some((piece) => /\d/.test(piece)) ||
    (!isBeforeDose && pieces.every(isWord))
  )
    return undefined;
  const said = respell(pieces.join(''));
  const edits = Number(said.length > LONG_NAME);
  return byFirstSound
    .get(firstSound(said))
    ?.find(
      (name) =>
        name.written.length >= LONG_NAME - 1 &&
        isNearInLength(name.said, said, edits) &&
        distance(name.said, said) <= edits,
    );
}
