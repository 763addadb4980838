import type { Medicine, MedicineAction } from '@clinical-record/clinical/facts';
import { contains } from '@clinical-record/clinical/text';
import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { isTaken, lastEnded } from '../../retrieval/fact-answer.ts';
import type { RecordSentence } from '../../retrieval/sentences.ts';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, capitalise, framing, quoteFact } from './quote-lines.ts';

/** A course that ran out, or a drug missing from a later list, ended on a day that no entry gives. */
const hasStatedEnd = ({ status, sources }: Medicine) =>
  sources[0]?.action === status;

function stateOf(medicine: Medicine) {
  const { status, since, lastSeen } = medicine;
  const recorded = `last recorded ${formatDate(lastSeen)}`;
  if (status === 'current') return recorded;
  return hasStatedEnd(medicine)
    ? `${status} ${formatDate(since)}`
    : `${status}, ${recorded}`;
}

/** "Losartan 25 mg once daily (last recorded 18 Aug 2026)" */
function medicineLine(chart: Chart, medicine: Medicine): Line {
  const { name, dose, frequency } = medicine;
  const dosage = isTaken(medicine) ? [dose, frequency] : [];
  return {
    text: `${[capitalise(name), ...dosage].filter(Boolean).join(' ')} (${stateOf(medicine)})`,
    sources: medicine.sources.map((fact) => citeFact(chart, fact)),
  };
}

const conflictLines = (chart: Chart, { name, conflict }: Medicine): Line[] =>
  conflict
    ? [
        framing(`The entries disagree about ${name}:`),
        ...conflict.sources.map((fact) => asItem(quoteFact(chart, fact))),
      ]
    : [];

/** List items for these medicines; by default, for all that are current or held. */
export const medicineLines = (
  chart: Chart,
  medicines = chart.medicines.filter(isTaken),
): Line[] => [
  ...medicines.map((medicine) => asItem(medicineLine(chart, medicine))),
  ...medicines.flatMap((medicine) => conflictLines(chart, medicine)),
];

function standingOf(chart: Chart, medicine: Medicine): Line {
  const { name, status, since } = medicine;
  const line = medicineLine(chart, medicine);
  if (isTaken(medicine)) return { ...line, text: `${line.text}.` };
  return hasStatedEnd(medicine)
    ? {
        ...line,
        text: `${capitalise(name)} was ${status} on ${formatDate(since)}.`,
      }
    : framing(`${capitalise(name)} is no longer among the current medicines.`);
}

/** Where each medicine stands now. For one alone, also the words that decided it. */
export function statusLines(chart: Chart, medicines: Medicine[]): Line[] {
  const [medicine, ...more] = medicines;
  if (!medicine || more.length > 0)
    return [
      ...(medicines.some(isTaken)
        ? []
        : [framing('None is current. Earlier:')]),
      ...medicineLines(chart, medicines),
    ];
  return [
    standingOf(chart, medicine),
    quoteFact(chart, medicine.sources[0]!),
    ...conflictLines(chart, medicine),
  ];
}

/** When everything has been stopped, the answer is that, and what was stopped last. */
export function noneCurrentLines(chart: Chart): Line[] {
  if (chart.medicines.length === 0) return [];
  return [
    framing('No current medicines are recorded.'),
    ...lastEnded(chart).map((medicine) => standingOf(chart, medicine)),
  ];
}

const IN_USE: MedicineAction[] = ['started', 'restarted', 'changed', 'taking'];

/** An old prescription must not pass for a current one: these lines say what has since become of it. */
export function sinceEndedLines(
  chart: Chart,
  quoted: RecordSentence[],
): Line[] {
  const ingredients = quoted.flatMap((sentence) =>
    sentence.passage.entry.facts.flatMap((fact) =>
      fact.kind === 'medicine' &&
      IN_USE.includes(fact.action) &&
      contains(sentence, fact)
        ? fact.ingredients
        : [],
    ),
  );
  const named = chart.medicines.filter((medicine) =>
    medicine.ingredients.some((id) => ingredients.includes(id)),
  );
  return named
    .filter((medicine) => !isTaken(medicine))
    .map((medicine) => standingOf(chart, medicine));
}
