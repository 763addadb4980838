export { audit } from './audit.ts';
export type { RecordHooks } from './hooks.ts';
export { readPeople } from './members.ts';
