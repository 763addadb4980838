import { followUp } from '../escalation/follow-up.ts';
import { newMedicineConcerns } from '../escalation/medicine-concerns.ts';
import { extractIndex } from '../indexing/entry-index.ts';
import { readAside } from '../indexing/long-text.ts';
import { AppError, type Scope } from '../platform/index.ts';
import { assertCurrent, findEntry, updateEntry } from '../record/entries.ts';
import type { RecordServices, Transact } from '../record/services.ts';
import { readIndex, storeIndex } from '../record/stored-index.ts';

type Dating = Awaited<ReturnType<typeof prepareDating>>;

/** Reads the entry's facts as of that date, ahead of the transaction that dates it. */
export async function prepareDating(
  entryId: string,
  date: string,
  inPractice: Transact,
) {
  const undated = await inPractice(async (scope) => {
    const entry = await findEntry(scope, entryId);
    return scope.open(entry.id, entry.text);
  });
  const read = await readAside(undated.body, 'indexText', { ...undated, date });
  return { entryId, date, read };
}

/** Gives an undated upload its confirmed date, from which its facts begin to count. */
export async function dateEntry(
  scope: Scope,
  { entryId, date, read, byId }: Dating & { byId: string },
  { charts, models }: RecordServices,
) {
  const { patientId } = await findEntry(scope, entryId);
  const before = await charts.load(scope, patientId, 'lock');
  const entry = await findEntry(scope, entryId);
  assertCurrent(entry);
  const undated = scope.open(entry.id, entry.text);
  if (undated.date === date) return;
  if (undated.date)
    throw new AppError(
      'conflict',
      'This document already has a date. Amend its entry to change it.',
    );

  const text = { ...undated, date, occurredAt: date };
  const stored = await readIndex(scope, entry.id);
  const index = extractIndex(text, models.embedderVersion, stored, read);
  await storeIndex(scope, entry, index);
  await updateEntry(scope, entry, {
    text: scope.seal(entry.id, text),
    day: date,
    // Drafts written before now have not read its facts.
    filedIn: before.version + 1,
  });

  const chart = await charts.load(scope, patientId);
  await followUp(scope, {
    chart,
    byId,
    entry: chart.entryById.get(entry.id),
    findings: newMedicineConcerns(before, chart),
  });
}
