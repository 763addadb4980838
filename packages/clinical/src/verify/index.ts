export type { Source } from './source.ts';
export { verifyStatement } from './verify-statement.ts';
