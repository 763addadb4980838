export { audit } from './audit.ts';
export type { RecordHooks } from './hooks.ts';
export { getMember, listMembers, readPeople } from './members.ts';
