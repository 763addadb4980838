import type { PhraseWord } from './word-forms.ts';

/** Limits on where a phrase counts as a mention. */
export type Guards = {
  /** For shorthand that is also a word or a unit, such as "ALL" and "Mg". */
  exactCase?: boolean;
  /** For shorthand that is only safe in front of a value, such as "K 4.1". */
  beforeNumber?: boolean;
  /** For shorthand that means something else as a heading, such as "PE:". It displaces the other meanings. */
  beforeColon?: boolean;
  /** For a meaning that nearby words show, such as "CAP" in a FibroScan. It displaces the other meanings. */
  near?: RegExp;
  /** For words too loose to trust in a note, such as "sugar" and "job". */
  onlyInQuestions?: boolean;
};

export type Reading = { text: string; words: PhraseWord[]; question: boolean };

const WITHIN_PHRASE =
  /^(?:[^\S\n]*(?:\n[^\S\n]*)?|[-‐‑–/'’&+]|['’] | [&+] |-\r?\n)$/;
const AFTER_INITIAL = /^\.\s?$/;
const VALUE_FOLLOWS = /^\+{0,2}[\s:=|*]{0,12}(?:(?:of|was|is) )?[<>]?\d/;
const COLON_FOLLOWS = /^\**:/;
const LOOK_AROUND = 24;
const NEAR = 60;
const SHOUTED_WORD = /^[A-Z]{5,}$/;
const TITLE_BEFORE = /\b(?:Dr|Mr|Mrs|Ms|Miss|Prof)\.? $/;
const SATURATION_BEFORE = /\d% $|\b(?:sats?|s[ap]o2):? \d{2,3} $/i;
const INITIALS = /^[A-Z]{2}$/;
const SENTENCE_BEFORE = /[a-z]\. $/;
const CAPITALISED = /^[A-Z][a-z]/;

const NARROWEST_WRAP = 40;

/** A phrase can be wrapped over a long line, but a short line ends where its author ended it. */
const endsShortLine = (text: string, end: number) =>
  end - text.lastIndexOf('\n', end - 1) < NARROWEST_WRAP;

/** Whether a word and the one before it can be parts of one phrase. */
export function joinsPrevious({ text, words }: Reading, at: number): boolean {
  const [before, after] = [words[at - 1], words[at]];
  if (!before || !after) return false;
  const gap = text.slice(before.end, after.start);
  const opensLine = gap.includes('\n') && CAPITALISED.test(after.written);
  if (opensLine && endsShortLine(text, before.end)) return false;
  return (
    WITHIN_PHRASE.test(gap) ||
    (before.word.length === 1 && AFTER_INITIAL.test(gap))
  );
}

/** Of the phrases spelt like the words from `first` to `last`, those that count there. */
export function allowedAt<P extends Guards & { text: string }>(
  phrases: P[],
  reading: Reading,
  first: number,
  last: number,
): P[] {
  const { text, words, question } = reading;
  const [start, end] = [words[first]!.start, words[last]!.end];
  const written = text.slice(start, end);
  const before = text.slice(Math.max(0, start - LOOK_AROUND), start);
  const after = text.slice(end, end + LOOK_AROUND);
  if (CAPITALISED.test(written) && TITLE_BEFORE.test(before)) return [];
  const signsOff =
    INITIALS.test(written) && SENTENCE_BEFORE.test(before) && !after.trim();
  if (signsOff && !question) return [];

  const allowed = phrases.filter((phrase) => {
    if (phrase.onlyInQuestions && !question) return false;
    if (phrase.beforeColon && (question || !COLON_FOLLOWS.test(after)))
      return false;
    if (phrase.beforeNumber && !question && !VALUE_FOLLOWS.test(after))
      return false;
    if (
      phrase.near &&
      !phrase.near.test(text.slice(Math.max(0, start - NEAR), end + NEAR))
    )
      return false;
    if (!phrase.exactCase) return true;
    if (written !== phrase.text && written !== `${phrase.text}s`) return false;
    // "98% RA" is room air, and capitals tell nothing in "STOP ALL TABLETS".
    return (
      VALUE_FOLLOWS.test(after) ||
      !(SATURATION_BEFORE.test(before) || isAmongCapitals(reading, first, last))
    );
  });
  const singledOut = allowed.filter(
    (phrase) => phrase.near ?? phrase.beforeColon,
  );
  return singledOut.length > 0 ? singledOut : allowed;
}

function isAmongCapitals(
  reading: Reading,
  first: number,
  last: number,
): boolean {
  const isShouted = (at: number) =>
    SHOUTED_WORD.test(reading.words[at]!.written);
  return (
    (joinsPrevious(reading, first) && isShouted(first - 1)) ||
    (joinsPrevious(reading, last + 1) && isShouted(last + 1))
  );
}
