export { checkMedicines } from './check-medicines.ts';
export { checkText } from './check-text.ts';
export type * from './types.ts';
