import { words } from '../../text/index.ts';
import {
  isInUse,
  isNamedBy,
  isShortCourse,
  productAt,
  useInRecord,
  usesInNote,
  type Use,
} from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';
import type { SafetyContext, SafetyFinding } from '../types.ts';
import {
  allergenInText,
  allergensInProse,
  concernsSame,
  narrowed,
  recordedAllergens,
  type Allergen,
} from './allergens.ts';
import { findConflicts } from './conflict.ts';
import { disproves, doubtsIn } from './doubts.ts';
import { tellingWords } from './read-substance.ts';
import { suspectedAllergens, suspectedInText } from './suspected.ts';

const currentMedicines = ({ medicines }: SafetyContext) =>
  medicines.map(useInRecord).filter(isInUse);

/** A substance that no table holds is still found by its own name. */
const unlistedUses = (signs: Signs, { unknown }: Allergen): Use[] =>
  unknown.flatMap((part) => {
    const wanted = tellingWords(part);
    return words(signs.text)
      .filter(({ word }) => wanted.includes(word))
      .flatMap((word) => productAt(signs, word, [part]));
  });

function notChecked({ unknown, allergyIds }: Allergen): SafetyFinding[] {
  if (unknown.length === 0) return [];
  return [
    {
      flag: 'Allergy not checked',
      level: 'caution',
      escalate: false,
      rule: 'allergy:not-checked',
      reason: `The recorded allergy to ${unknown.join(' and ')} matches no known drug or allergen, so only that exact name was looked for. Check the medicines against it yourself.`,
      spans: [],
      allergyIds,
      facts: [],
    },
  ];
}

/** Drugs of a text that conflict with an allergy on the list, in earlier entries or in the text itself. */
export function checkAllergies(signs: Signs): SafetyFinding[] {
  const { text, context, facts } = signs;
  const recorded = recordedAllergens(context);
  const earlier = [
    ...allergensInProse(context),
    ...suspectedAllergens(context.facts),
  ]
    .map((allergen) => narrowed(allergen, context.facts))
    .filter((allergen) => !facts.some((fact) => disproves(fact, allergen)));
  const known = [...recorded, ...earlier];
  const stated = facts
    .filter((fact) => fact.kind === 'allergy')
    .filter(({ status }) => status === 'allergic' || status === 'intolerant')
    .filter(
      ({ substance }) =>
        !known.some(
          (allergen) =>
            concernsSame(allergen, substance) &&
            allergen.reaction !== 'side effect',
        ),
    )
    .map((fact) => allergenInText(fact, text))
    .concat(suspectedInText(facts, text))
    .filter((allergen) => !facts.some((fact) => disproves(fact, allergen)));

  const uses = [
    ...usesInNote(signs),
    ...recorded.flatMap((each) => unlistedUses(signs, each)),
  ];
  const unmentioned = currentMedicines(context).filter(
    (medicine) =>
      !isShortCourse(medicine) && !uses.some((use) => isNamedBy(medicine, use)),
  );
  const doubts = doubtsIn(context, text, facts);
  return [
    ...findConflicts([...known, ...stated], uses, doubts),
    ...findConflicts(
      stated.filter(({ reaction }) => reaction !== 'side effect'),
      unmentioned,
      doubts,
    ),
    ...(uses.some(isInUse) ? recorded.flatMap(notChecked) : []),
  ];
}

/** Current medicines that conflict with the allergy list. */
export function checkStandingAllergies(
  context: SafetyContext,
): SafetyFinding[] {
  const recorded = recordedAllergens(context);
  const medicines = currentMedicines(context);
  return [
    ...findConflicts(recorded, medicines, doubtsIn(context)),
    ...(medicines.length > 0 ? recorded.flatMap(notChecked) : []),
  ];
}
