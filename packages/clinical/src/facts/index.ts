export { reconcileAllergies } from './reconcile-allergies.ts';
export { extractFacts } from './extract-facts.ts';
export { findDetails } from './medicines/dosage.ts';
export { reconcileMedicines } from './medicines/reconcile.ts';
export { disproves, reconcileProblems } from './reconcile-problems.ts';
export type * from './types.ts';
export { inDigits } from './spoken-numbers.ts';
export { sameDose } from './medicines/doses.ts';
export { withoutRelatives } from './named-relatives.ts';
