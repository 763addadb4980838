export { drugMeantBy } from './other-names.ts';
export { productAt } from './products.ts';
export {
  isAny,
  isInUse,
  isNamedBy,
  isShortCourse,
  useInRecord,
  type Use,
} from './use.ts';
export { usesInRecord } from './uses-in-record.ts';
export { usesInNote } from './uses-in-note.ts';
export {
  anyOf,
  capitalised,
  listOf,
  patternOf,
  withInitials,
} from './wording.ts';
export { dayOf, daysSince } from './days.ts';
