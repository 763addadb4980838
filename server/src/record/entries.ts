import { randomUUID } from 'node:crypto';
import type { EntryKind } from '@clinical-record/contract';
import { eq } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import type { EntryIndex } from '../indexing/entry-index.ts';
import { AppError, found, type Scope } from '../platform/index.ts';
import { findPatient, nextRecordVersion } from './patients.ts';
import { removeIndex, storeIndex } from './stored-index.ts';
import {
  entries,
  entrySources,
  type Correction,
  type EntryOrigin,
  type EntryText,
} from './tables.ts';

export type EntryRow = typeof entries.$inferSelect;

export interface NewEntry {
  patientId: string;
  kind: EntryKind;
  text: EntryText;
  origin: EntryOrigin;
  approvedBy: string;
  sourceDraftId?: string;
  documentId?: string;
  amends?: EntryRow;
}

/** The calendar date where it happened, whatever the server's time zone. */
export const dayOf = (occurredAt: string) => occurredAt.slice(0, 10);

/** Entries with a date and no time follow that day's timed ones, as they were filed. */
const momentOf = (occurredAt: string, filedAt: Date) =>
  occurredAt.includes('T') ? new Date(occurredAt) : filedAt;

export async function findEntry(scope: Scope, id: string) {
  const [row] = await scope.tx.select().from(entries).where(eq(entries.id, id));
  const entry = found(row, 'entry');
  await findPatient(scope, entry.patientId);
  return entry;
}

/** The only way into the record: an entry, with its index and its audit row. */
export async function insertEntry(
  scope: Scope,
  { text, origin, amends, ...fields }: NewEntry,
  index: EntryIndex,
) {
  const { tx, seal, now } = scope;
  const id = randomUUID();
  const version = await nextRecordVersion(scope, fields.patientId);
  const [row] = await tx
    .insert(entries)
    .values({
      ...fields,
      id,
      text: seal(id, text),
      origin: seal(id, origin),
      day: dayOf(text.occurredAt),
      at: momentOf(text.occurredAt, amends?.at ?? now),
      filedIn: version,
      changedIn: version,
      approvedAt: now,
      amends: amends?.id,
    })
    .returning();
  await storeIndex(scope, row!, index);

  const cited = new Set(origin.citations.flatMap((c) => c.entryId ?? []));
  if (cited.size > 0)
    await tx.insert(entrySources).values(
      [...cited].map((sourceId) => ({
        id: randomUUID(),
        entryId: id,
        sourceId,
      })),
    );
  await audit(scope, 'entry.filed', {
    patientId: fields.patientId,
    subjectId: id,
    actorId: fields.approvedBy,
  });
  return row!;
}

export async function updateEntry(
  scope: Scope,
  { id, patientId }: Pick<EntryRow, 'id' | 'patientId'>,
  change: Partial<
    Pick<EntryRow, 'status' | 'correction' | 'text' | 'day' | 'filedIn'>
  > = {},
) {
  const changedIn = await nextRecordVersion(scope, patientId);
  const [row] = await scope.tx
    .update(entries)
    .set({ ...change, changedIn })
    .where(eq(entries.id, id))
    .returning();
  return row!;
}

export function assertCurrent({ status }: EntryRow) {
  if (status !== 'current')
    throw new AppError(
      'conflict',
      'This entry has already been corrected. Open it again to see how.',
    );
}

/** Its text stays on the timeline and leaves retrieval. The patient must be locked. */
export async function withdrawEntry(
  scope: Scope,
  id: string,
  correction: Omit<Correction, 'at'>,
) {
  const entry = await findEntry(scope, id);
  assertCurrent(entry);
  const status = correction.amendedBy ? 'amended' : 'entered_in_error';
  await removeIndex(scope, entry.id);
  await audit(scope, `entry.${status}`, {
    patientId: entry.patientId,
    subjectId: entry.id,
  });
  const at = scope.now.toISOString();
  return updateEntry(scope, entry, {
    status,
    correction: scope.seal<Correction>(entry.id, { ...correction, at }),
  });
}
