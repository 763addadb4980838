import { findDrugs, soundsLikeDrug } from '../drugs/index.ts';
import { COMMON_DRUGS } from './data/common-drugs.ts';
import type { Doubt } from './drug-names.ts';

const COMMON = new Set(COMMON_DRUGS);
const SYLLABLE_BEFORE = /\b\p{L}{1,3} $/u;
const USUAL_BEFORE_A_DRUG = /^(?:on|of|to|the|her|his|add|try) /i;
const NEAR = 0.8;

/** Commonly prescribed, or the patient's own. */
export const isExpected = (ingredients: string[], own: string[]) =>
  ingredients.every((id) => COMMON.has(id) || own.includes(id));

/** What may have been said in place of a name: a word that sounds like it, or like it and the syllable before. */
function hearings(name: string, before: string, isRare: boolean) {
  const syllable = SYLLABLE_BEFORE.exec(before)?.[0] ?? '';
  if (isRare) return [name, syllable + name];
  return syllable && !USUAL_BEFORE_A_DRUG.test(syllable)
    ? [syllable + name]
    : [];
}

/** Real drugs that may be an expected one, misheard: amoxicillin is heard as "on oxacillin". */
export const findLookAlikes = (text: string, own: string[]): Doubt[] =>
  findDrugs(text).flatMap(({ start, end, ingredients }) => {
    if (ingredients.every((id) => own.includes(id))) return [];
    const isRare = !isExpected(ingredients, own);
    const isOther = (ids: string[]) =>
      !ids.some((id) => ingredients.includes(id));
    const before = text.slice(Math.max(0, start - 6), start);
    const match = hearings(text.slice(start, end), before, isRare)
      .map((heard) =>
        soundsLikeDrug(
          heard,
          own,
          ({ ids, isBrand }) =>
            !isBrand && isExpected(ids, own) && (!isRare || isOther(ids)),
        ),
      )
      .find(
        (each) => each && each.confidence >= NEAR && isOther(each.ingredients),
      );
    return match ? { start, end, reason: `This may be ${match.name}.` } : [];
  });
