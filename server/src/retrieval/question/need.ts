import type { Span } from '@clinical-record/clinical/text';
import {
  conceptOf,
  isOrdinaryWord,
  type ConceptKind,
} from '@clinical-record/clinical/vocabulary';

/** One thing that a question names, with every way in which a record might name it. */
export interface Need extends Span {
  /** As typed. */
  label: string;
  /** A `term` is in the clinical vocabulary, a `word` is not, and a `hint` is everyday wording. */
  role: 'term' | 'word' | 'hint' | 'period';
  concepts: string[];
  drugs: string[];
  /** How well each key of the index stands for it. */
  keys: Map<string, number>;
  /** For a phrase, its words: a sentence that has them all names it too. */
  pieces: Need[];
  /** The vocabulary's phrases for it, word by word: "gallbladder" and "stones" for "gallstones". */
  rewordings: Need[][];
  /** The record's phrase that its initials were taken to mean. */
  readAs?: string;
}

export const SAME = 1;
/** The least that counts as naming a need. */
export const SYNONYM = 0.8;
/** "Fitted" shares a stem with "fit", so a stem alone counts for less than the concept. */
export const SAME_STEM = 0.7;
export const RELATED = 0.5;
export const BROADER = 0.3;

export type KeyGroup = [keys: Iterable<string>, strength: number];

export function strongest(...groups: KeyGroup[]) {
  const keys = new Map<string, number>();
  for (const [group, strength] of groups)
    for (const key of group)
      keys.set(key, Math.max(strength, keys.get(key) ?? 0));
  return keys;
}

export const strengthAmong = (need: Need, keys: string[]) =>
  Math.max(0, ...keys.map((key) => need.keys.get(key) ?? 0));

export const isSubject = ({ role }: Need) => role === 'term' || role === 'word';

export const isKind = (need: Need, ...kinds: ConceptKind[]) =>
  need.concepts.some((id) => kinds.includes(conceptOf(id)!.kind));

/** An organ or a side of life is seldom named itself: the record speaks of what belongs to it. */
export const isBroad = (need: Need) =>
  isKind(need, 'anatomy', 'social') ||
  (isKind(need, 'topic') && need.pieces.length < 3);

export const SHORTHAND = /\p{Lu}{2}/u;
const HINT_IN_PHRASE = 0.3;

/** All the words of a phrase are a good sign of it, and some of them a faint one. */
export function phraseStrength({ pieces }: Need, strengths: number[]) {
  let found = 0;
  let whole = 0;
  pieces.forEach((piece, i) => {
    const weight = piece.role === 'hint' ? HINT_IN_PHRASE : 1;
    found += weight * Math.min(strengths[i]! / SYNONYM, SAME);
    whole += weight;
  });
  return found && SYNONYM * (found / whole) ** 2;
}

/** Another phrase for a need counts only when all of its words are there. */
export const rewordingStrength = (strengths: number[]) =>
  strengths.every((strength) => strength >= SAME_STEM) ? SYNONYM : 0;

/** A name that cannot be mere wording: a term of the vocabulary, shorthand, or a word that no dictionary has. */
export const isTechnical = ({ role, label }: Need) =>
  role === 'term' ||
  (role === 'word' &&
    (!label.replace(/'s$/, '').split('-').every(isOrdinaryWord) ||
      SHORTHAND.test(label)));

/** "Delivered" and "drained" are in the vocabulary, but a question that names something else is about that. */
export const isVerb = ({ label }: Need) => /^[a-z]+[^e]ed$/.test(label);

export const isOrdinal = ({ label }: Need) =>
  /^(?:third|(?:four|fif|six|seven|eigh|nin|ten)th)$/i.test(label);

export const needAt = (
  text: string,
  { start, end }: Span,
  role: Need['role'],
  keys: Need['keys'],
): Need => ({
  start,
  end,
  label: text.slice(start, end),
  role,
  keys,
  concepts: [],
  drugs: [],
  pieces: [],
  rewordings: [],
});

export const spanning = (spans: Span[]) => ({
  start: spans[0]!.start,
  end: spans.at(-1)!.end,
});

/** Splits ordered spans into runs, in which the text between neighbours matches `link`. */
export function runsOf<T extends Span>(
  text: string,
  spans: T[],
  link: RegExp,
): T[][] {
  const runs: T[][] = [];
  spans.forEach((span, i) => {
    if (i > 0 && link.test(text.slice(spans[i - 1]!.end, span.start)))
      runs.at(-1)!.push(span);
    else runs.push([span]);
  });
  return runs;
}
