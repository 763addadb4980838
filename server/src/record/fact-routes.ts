import {
  reconcileAllergies,
  reconcileProblems,
  type DatedFact,
} from '@clinical-record/clinical/facts';
import { drugIdsOf, findDrugs } from '@clinical-record/clinical/drugs';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { audit } from '../accounts/index.ts';
import type { Routes } from '../platform/index.ts';
import type { Chart } from './chart.ts';
import { citeFact } from './cite.ts';
import type { RecordServices, Transact } from './services.ts';

const fromChart =
  <Item>(list: (chart: Chart) => Item[]) =>
  (
    { params, inPractice }: { params: { id: string }; inPractice: Transact },
    { charts }: RecordServices,
  ) =>
    inPractice(async (scope) => {
      const chart = await charts.load(scope, params.id);
      await audit(scope, 'summary.read', { patientId: params.id });
      return { items: list(chart) };
    });

const cite = (chart: Chart, facts: DatedFact[]) =>
  facts.map((fact) => citeFact(chart, fact));

const namesOf = (substance: string) => [
  substance.toLowerCase(),
  ...findDrugs(substance, { loose: true }).flatMap(drugIdsOf),
];

export const factRoutes: Routes<RecordServices> = {
  listMedications: fromChart((chart) =>
    chart.medicines.map((medicine) => ({
      ...medicine,
      dose:
        [medicine.dose, medicine.frequency].filter(Boolean).join(' ') ||
        undefined,
      citations: cite(chart, medicine.sources),
      conflict: medicine.conflict && cite(chart, medicine.conflict.sources),
    })),
  ),

  listProblems: fromChart((chart) =>
    reconcileProblems(chart.facts, chart.today)
      .filter(({ status }) => ['active', 'past', 'resolved'].includes(status))
      .map(({ id, name, since, status, sources }) => ({
        name,
        since,
        procedure: conceptOf(id)?.kind === 'procedure',
        status: status === 'active' ? status : 'past',
        citations: cite(chart, sources),
      })),
  ),

  listWrittenAllergies: fromChart((chart) => {
    const recorded = new Set(
      chart.allergies.flatMap(({ substance }) => namesOf(substance)),
    );
    return reconcileAllergies(chart.facts)
      .filter(
        ({ status, substance }) =>
          status === 'allergic' &&
          !namesOf(substance).some((name) => recorded.has(name)),
      )
      .map(({ substance, sources }) => ({
        substance,
        citations: cite(chart, sources),
      }));
  }),
};
