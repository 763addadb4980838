import type { Span } from '../text/index.ts';
import { isOrdinaryWord } from '../vocabulary/index.ts';
import { correctDrugSlip } from './slips.ts';
import { anyOf, endWithSalt } from './surroundings.ts';

const INTRODUCES = anyOf(`
  (?:dr|mrs?|ms)[.]?, nurse, dear, hi, hello, name:, wife, husband, partner, daughter, son, mother, father,
  sister, brother, friend, carer, interpreter, saw, seeing, told, (?:seen|signed|accompanied) by, spoke (?:to|with)`);
const DOES = anyOf(String.raw`
  says, said, reports, phoned, rang, called, attend(?:s|ed), present(?:s|ed), asks, asked, feels, took, lives,
  developed, complains, denies, wants, was (?:seen|admitted|brought|born), has (?:an?|had),
  is (?:here|taking|allergic|pregnant|unwell|worried|keen|feeling|on(?! hold| repeat)|an? \d+.year)`);

const GIVEN_NAME = /^\p{Lu}\p{Ll}+$/u;
const PERSON_BEFORE = new RegExp(
  String.raw`(?<!\b(?:gave|given?|giving|prescribed?) (?:\w+ )?)\b${INTRODUCES} \(?$`,
  'i',
);
const PERSON_AFTER = new RegExp(String.raw`^(?:['’]s| ${DOES})\b`);
/** Not before a dose, where the second word is part of a product's name. */
const SURNAME = /^ (\p{Lu}\p{Ll}{3,})(?!\p{L}| \d)/u;
const REACH = 30;

/** Whether a word stands where a person's name does, so that "Marisol" is no slip for Marinol. */
export function namesPerson(text: string, { start, end }: Span): boolean {
  if (!GIVEN_NAME.test(text.slice(start, end))) return false;
  const after = text.slice(end, end + REACH);
  const next = SURNAME.exec(after)?.[1]!.toLowerCase();
  const hasSurname =
    next !== undefined &&
    !isOrdinaryWord(next) &&
    !correctDrugSlip(next) &&
    endWithSalt(text, end) === end;
  return (
    hasSurname ||
    PERSON_AFTER.test(after) ||
    PERSON_BEFORE.test(text.slice(Math.max(0, start - REACH), start))
  );
}
