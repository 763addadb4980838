export { checkMedicines } from './check-medicines.ts';
export { checkText } from './check-text.ts';
export { readPassages, type ReadPassage } from './red-flags/passages.ts';
export type * from './types.ts';
