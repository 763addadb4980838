import type { Medicine } from '@clinical-record/clinical/facts';
import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { isTaken } from '../../retrieval/fact-answer.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, capitalise, quoteLine } from './quote-lines.ts';

function stateOf({ status, since, lastSeen }: Medicine) {
  return status === 'current'
    ? `last recorded ${formatDate(lastSeen)}`
    : `${status} ${formatDate(since)}`;
}

/** "Losartan 25 mg once daily (last recorded 18 Aug 2026)" */
export function medicineLine(chart: Chart, medicine: Medicine): Line {
  const { name, dose, frequency, sources } = medicine;
  const dosage = isTaken(medicine) ? [dose, frequency] : [];
  return {
    text: `${[capitalise(name), ...dosage].filter(Boolean).join(' ')} (${stateOf(medicine)})`,
    sources: sources.map((fact) => citeFact(chart, fact)),
  };
}

function conflictLines(chart: Chart, { name, conflict }: Medicine): Line[] {
  if (!conflict) return [];
  return [
    { text: `The entries disagree about ${name}:`, sources: [], framing: true },
    ...conflict.sources.map((fact) =>
      asItem(quoteLine(chart.entryById.get(fact.entryId)!, [fact.sentence])),
    ),
  ];
}

/** List items for these medicines; by default, for all that are current or held. */
export const medicineLines = (
  chart: Chart,
  medicines = chart.medicines.filter(isTaken),
): Line[] => [
  ...medicines.map((medicine) => asItem(medicineLine(chart, medicine))),
  ...medicines.flatMap((medicine) => conflictLines(chart, medicine)),
];

/** Where each medicine stands now, then the words that decided it. */
export function statusLines(chart: Chart, medicines: Medicine[]): Line[] {
  return medicines.flatMap((medicine) => {
    const line = medicineLine(chart, medicine);
    const deciding = medicine.sources[0]!;
    return [
      {
        ...line,
        text: isTaken(medicine)
          ? `${line.text}.`
          : `${capitalise(medicine.name)} was ${medicine.status} (${formatDate(medicine.since)}).`,
      },
      quoteLine(chart.entryById.get(deciding.entryId)!, [deciding.sentence]),
      ...conflictLines(chart, medicine),
    ];
  });
}
