import {
  extractFacts,
  sameDose,
  type Medicine,
  type MedicineAction,
  type MedicineFact,
} from '@clinical-record/clinical/facts';
import { oncePer } from '@clinical-record/clinical/text';
import { blank } from '@clinical-record/contract';
import { LONG_TEXT } from '../../../indexing/long-text.ts';
import type { Chart, ChartEntry } from '../../../record/chart.ts';
import { isTaken } from '../../../retrieval/fact-answer.ts';
import { statusLines } from '../../answer/medicine-lines.ts';
import { framing } from '../../answer/quote-lines.ts';
import type { Line } from '../../written.ts';
import { datedItem } from './quotes.ts';

const IN_USE: MedicineAction[] = ['started', 'restarted', 'changed', 'taking'];
const ENDED: MedicineAction[] = ['stopped', 'held', 'not-taking'];
const UNREAD = 'check the rest of the long undated document for medicines';
const LEAD_IN =
  'An undated document differs from the list above, and needs checking. It says:';

function differs(
  { action, ingredients, dose }: MedicineFact,
  list: Medicine[],
) {
  const listed = list.filter((medicine) =>
    ingredients.every((id) => medicine.ingredients.includes(id)),
  );
  return IN_USE.includes(action)
    ? !listed.some((medicine) => !dose || sameDose(dose, medicine.dose ?? ''))
    : ENDED.includes(action) && listed.length > 0;
}

/** The index holds no medicines of an undated text. This runs on the request thread, so only so much is read. */
const medicinesIn = oncePer((entry: ChartEntry) =>
  extractFacts(entry.body.slice(0, LONG_TEXT), { fuzzy: true })
    .filter((fact) => fact.kind === 'medicine')
    .filter(({ isClass }) => !isClass)
    .map((fact) => ({ ...fact, entry })),
);

/** An undated upload changes no medicine's status, but it may be the newest word, so a list must not hide it. */
export function undatedMedicineLines(chart: Chart): Line[] {
  const undated = chart.entries.filter(({ date }) => !date);
  const list = chart.medicines.filter(isTaken);
  const facts = undated
    .flatMap(medicinesIn)
    .filter((fact) => differs(fact, list));
  const quotes = new Map(
    facts.map(({ ingredients, action, dose, entry, sentence }) => [
      String([ingredients, action, dose]),
      datedItem([{ entry, ...sentence }]),
    ]),
  );
  const named = facts.flatMap(({ ingredients }) => ingredients);
  const ended = chart.medicines.filter(
    (medicine) =>
      !isTaken(medicine) &&
      medicine.ingredients.some((id) => named.includes(id)),
  );
  const isPartlyRead = undated.some(({ body }) => body.length > LONG_TEXT);
  return [
    ...(quotes.size > 0 ? [framing(LEAD_IN), ...quotes.values()] : []),
    ...ended.map((medicine) => statusLines(chart, [medicine])[0]!),
    ...(isPartlyRead ? [framing(blank(UNREAD))] : []),
  ];
}
