export { verifyStatement, type Source } from './verify-statement.ts';
