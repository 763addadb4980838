import { findDrugs } from '@clinical-record/clinical/drugs';
import { words } from '@clinical-record/clinical/text';

/** The same for every name of one product. */
export const drugKey = (ingredients: string[]) =>
  [...new Set(ingredients)].sort().join('+');

/** A substance that the drug table lacks goes by its first word. */
export function ingredientsNamed(substance: string) {
  const [first] = words(substance);
  const [drug] = findDrugs(substance, { loose: true });
  if (drug && !drug.isClass && drug.start === first?.start)
    return drug.ingredients;
  return first ? [first.word] : [];
}
