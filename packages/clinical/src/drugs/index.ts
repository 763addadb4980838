export { drugIdsOf, findDrugs, type DrugMention } from './find-drugs.ts';
export { soundsLikeDrug, type SoundMatch } from './sounds-like.ts';
export { isOrdinaryWord } from '../vocabulary/index.ts';
export {
  classesOf,
  isDrugA,
  isDrugClass,
  isDrugGroup,
  isDrugId,
  usesOf,
  usualCourseOf,
} from './table.ts';
