export { checkText } from './check-text.ts';
export type * from './types.ts';
