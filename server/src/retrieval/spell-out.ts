import { words } from '@clinical-record/clinical/text';
import { isOrdinaryWord } from '@clinical-record/clinical/vocabulary';
import type { Chart } from '../record/chart.ts';
import { SHORTHAND, SYNONYM, type Need } from './question/need.ts';
import { findNames, termNeed } from './question/term-needs.ts';
import { wordNeed } from './question/word-needs.ts';
import { isContent } from './question/wording.ts';
import { holdsTerm } from './term-index.ts';

const INITIALS = /^([a-z]{2,5}?)s?$/i;
/** Fewer letters than this are the initials of too many phrases. */
const LETTERS_FOR_ANY_PHRASE = 3;

function phrasesWithInitials({ passages }: Chart, initials: string) {
  const pattern = new RegExp(
    String.raw`\b${[...initials].map((letter) => `${letter}[a-z]{2,}`).join(String.raw`(?:-|\s(?:of )?)`)}\b`,
    'gi',
  );
  const found = passages.flatMap(({ text }) => text.match(pattern) ?? []);
  return [...new Set(found.map((phrase) => phrase.replace(/\s/g, ' ')))];
}

/**
 * Shorthand that the record never uses stands for a phrase of the record with those initials, as "PVE" for
 * "portal vein embolisation". That is a guess, so the answer says how it was read.
 */
export function spellOut(chart: Chart, need: Need) {
  const { label, role, keys } = need;
  const initials = /^[A-Z]+$/.test(label) ? label : INITIALS.exec(label)?.[1];
  const isShorthand = SHORTHAND.test(label) || !isOrdinaryWord(label);
  const isInRecord = [...keys].some(
    ([key, strength]) => strength >= SYNONYM && holdsTerm(chart, key),
  );
  if (!initials || !INITIALS.test(initials) || !isShorthand || isInRecord)
    return;

  for (const phrase of phrasesWithInitials(chart, initials)) {
    const parts = words(phrase).filter(isContent);
    const whole = findNames(phrase).find(
      ({ start, end }) => end - start === phrase.length,
    );
    const mayBeAny =
      role === 'word' && initials.length >= LETTERS_FOR_ANY_PHRASE;
    if (parts.length < initials.length || !(whole ?? mayBeAny)) continue;
    need.readAs = phrase;
    need.rewordings = [parts.map((word) => wordNeed(phrase, word))];
    if (whole) need.keys = termNeed(phrase, whole).keys;
    return;
  }
}
