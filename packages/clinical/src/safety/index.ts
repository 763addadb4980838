export { checkMedicines } from './check-medicines.ts';
export { checkText } from './check-text.ts';
export { redFlagLike } from './red-flags/check-red-flags.ts';
export { currentPassages } from './signs/index.ts';
export type * from './types.ts';
