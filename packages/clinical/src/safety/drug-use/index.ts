export { productAt } from './products.ts';
export {
  isAny,
  isInUse,
  isNamedBy,
  isShortCourse,
  useInRecord,
  type Use,
} from './use.ts';
export { usesInNote } from './uses-in-note.ts';
export { capitalised, listOf } from './wording.ts';
