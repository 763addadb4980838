import type { DatedFact, Medicine } from '@clinical-record/clinical/facts';
import {
  conceptOf,
  findConcepts,
  isA,
} from '@clinical-record/clinical/vocabulary';
import type { Chart } from '../../../record/chart.ts';
import { treats } from '../excerpts/subject.ts';

interface Indication {
  /** A concept of the vocabulary. */
  id: string;
  facts: DatedFact[];
}

/** What follows "for" may be a side effect or an occasion, so it must be a known use, or the one complaint that it was started for. */
const stated = ({ facts }: Chart, medicine: Medicine): Indication[] =>
  facts.flatMap((fact) =>
    fact.kind === 'medicine' &&
    fact.indication &&
    fact.date >= medicine.since &&
    fact.ingredients.some((id) => medicine.ingredients.includes(id))
      ? findConcepts(fact.indication)
          .filter(
            ({ id }, _, all) =>
              treats(medicine, [id]) ||
              (all.length === 1 &&
                fact.action === 'started' &&
                ['condition', 'symptom'].includes(conceptOf(id)!.kind)),
          )
          .map(({ id }) => ({ id, facts: [fact] }))
      : [],
  );

/** What it treats, among the diagnoses and the title of the note that started it. */
function atStart({ entryById }: Chart, medicine: Medicine): Indication[] {
  const start = medicine.history.findLast(({ action }) => action === 'started');
  if (!start) return [];
  const { facts, title } = entryById.get(start.entryId)!;
  const problems = facts.filter((fact) => fact.kind === 'problem');
  return [
    ...problems
      .filter(({ status }) => status === 'active')
      .map((problem) => ({ id: problem.id, facts: [problem, start] })),
    ...findConcepts(title)
      .filter(
        ({ id }) =>
          conceptOf(id)!.course === 'long-term' &&
          !problems.some((problem) => problem.id === id),
      )
      .map(({ id }) => ({ id, facts: [start] })),
  ].filter(({ id }) => treats(medicine, [id]));
}

/** What the record says a medicine is for, or else the only condition that it can have been started for. */
export function indicationOf(chart: Chart, medicine: Medicine) {
  const [first, ...others] = atStart(chart, medicine);
  const isOnlyOne = others.every(({ id }) => isA(first!.id, id));
  return stated(chart, medicine)[0] ?? (isOnlyOne ? first : undefined);
}
