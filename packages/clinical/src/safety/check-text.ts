import { checkAllergies } from './allergy/check-allergies.ts';
import { checkCombinations } from './combinations/check-combinations.ts';
import { checkRedFlags } from './red-flags/check-red-flags.ts';
import { checkResults } from './results/check-results.ts';
import { readSigns, type Signs } from './signs/index.ts';
import type { SafetyContext, SafetyFinding } from './types.ts';

const CHECKS = [checkRedFlags, checkResults, checkAllergies, checkCombinations];

const LEVEL_ORDER = { urgent: 0, caution: 1, info: 2 };

export const checkSigns = (signs: Signs): SafetyFinding[] =>
  CHECKS.flatMap((check) => check(signs)).sort(
    (a, b) => LEVEL_ORDER[a.level] - LEVEL_ORDER[b.level],
  );

/** Everything in a text that a person should look at, most pressing first. */
export const checkText = (text: string, context: SafetyContext) =>
  checkSigns(readSigns(text, context));
