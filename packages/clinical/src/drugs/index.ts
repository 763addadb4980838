export {
  drugIdsOf,
  findDrugs,
  type Drug,
  type DrugMention,
} from './find-drugs.ts';
export { soundsLikeDrug, type SoundMatch } from './sounds-like.ts';
export { isOrdinaryWord } from '../vocabulary/index.ts';
export {
  brandSpellingOf,
  classesOf,
  isDrugA,
  isDrugClass,
  isDrugGroup,
  isDrugId,
  usesOf,
  usualCourseOf,
} from './table.ts';
