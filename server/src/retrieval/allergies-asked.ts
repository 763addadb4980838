import { classesOf, findDrugs } from '@clinical-record/clinical/drugs';
import { drugKey, medicineKeys, termsOf } from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import {
  isSubject,
  strengthAmong,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';

const ABOUT_ALLERGY = /allerg|hypersensitiv|anaphyla|\breact|intoleran/i;

export const asksAboutAllergy = ({ text, asks }: Query) =>
  ABOUT_ALLERGY.test(text) && !asks.has('family');

function names(need: Need, substance: string) {
  const drugs = findDrugs(substance, { loose: true, fuzzy: true });
  const keys = [...termsOf(substance), ...drugs.flatMap(medicineKeys)];
  const sharesClass = (id: string) =>
    [...classesOf(id)].some((kind) => keys.includes(drugKey(kind)));
  return strengthAmong(need, keys) >= SYNONYM || need.drugs.some(sharesClass);
}

/** The allergy list is no passage, so search cannot find it. An allergy to penicillin bears on amoxicillin too. */
export function allergiesAsked(chart: Chart, query: Query) {
  if (!asksAboutAllergy(query) || query.overview) return [];
  const subjects = [...query.needs, ...query.background].filter(isSubject);
  return chart.allergies.filter(({ substance }) =>
    subjects.some((need) => names(need, substance)),
  );
}
