export { checkMedicines } from './check-medicines.ts';
export { checkText } from './check-text.ts';
export { withInitials } from './drug-use/index.ts';
export { readPassages, type ReadPassage } from './read-passages.ts';
export type * from './types.ts';
