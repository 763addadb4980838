import type { DatedFact } from '@clinical-record/clinical/facts';
import { findConcepts } from '@clinical-record/clinical/vocabulary';
import type { Chart } from '../record/chart.ts';
import { citeAllergy, citeFact, distinctCitations } from '../record/cite.ts';

/** The record that a draft was written from. */
export interface Basis {
  recordVersion: number;
  allergyIds: string[];
}

export const basisOf = ({ version, allergies }: Chart): Basis => ({
  recordVersion: version,
  allergyIds: allergies.map(({ id }) => id),
});

const MEDICINE_CHANGES = ['started', 'changed', 'restarted', 'held', 'stopped'];

/** Any new allergy or change of medicine matters, and a problem or result that the draft names. */
export function newInRecord(basis: Basis, body: string, chart: Chart) {
  if (chart.version === basis.recordVersion) return [];
  const named = new Set(findConcepts(body).map(({ id }) => id));
  function matters(fact: DatedFact) {
    if (fact.kind === 'allergy') return fact.status !== 'denied';
    if (fact.kind === 'medicine') return MEDICINE_CHANGES.includes(fact.action);
    return named.has(fact.id);
  }
  return distinctCitations([
    ...chart.allergies
      .filter(({ id }) => !basis.allergyIds.includes(id))
      .map(citeAllergy),
    ...chart.entries
      .filter(({ filedIn }) => filedIn > basis.recordVersion)
      .flatMap(({ facts }) => facts.filter(matters))
      .map((fact) => citeFact(chart, fact)),
  ]);
}
