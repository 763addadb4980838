import { checkStandingAllergies } from './allergy/check-allergies.ts';
import { checkStandingCombinations } from './combinations/check-combinations.ts';
import { readSigns } from './signs/index.ts';
import type { SafetyContext, SafetyFinding } from './types.ts';

/** Standing concerns about the current medicines, under the same rule keys as `checkText` gives. */
export const checkMedicines = (context: SafetyContext): SafetyFinding[] => [
  ...checkStandingAllergies(context),
  ...checkStandingCombinations(readSigns('', context)),
];
