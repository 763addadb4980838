import { randomUUID } from 'node:crypto';
import type { Document } from '@clinical-record/contract';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { defineJob, found, type Scope } from '../../platform/index.ts';
import { findPatient } from '../patients.ts';
import { entries } from '../tables.ts';
import { documents, type DocumentDetails } from './tables.ts';

/** Documents share OCR page by page, so a letter need not wait for a long scan. */
export const readDocumentJob = defineJob<{ documentId: string }>(
  'read-document',
  {
    concurrency: 4,
    timeoutSeconds: 4 * 60 * 60,
  },
);

type Row = typeof documents.$inferSelect;

export type StoredDocument = Omit<Row, 'details'> & {
  details: DocumentDetails;
  /** The entry that now holds its text. An amendment replaces it, and "entered in error" leaves none. */
  entry: { id: string } | null;
};

async function select(scope: Scope, which?: SQL): Promise<StoredDocument[]> {
  const rows = await scope.tx
    .select({ row: documents, entry: { id: entries.id } })
    .from(documents)
    .leftJoin(
      entries,
      and(
        eq(entries.patientId, documents.patientId),
        eq(entries.documentId, documents.id),
        eq(entries.status, 'current'),
      ),
    )
    .where(which)
    .orderBy(desc(documents.uploadedAt));
  return rows.map(({ row, entry }) => ({
    ...row,
    entry,
    details: scope.open(row.id, row.details),
  }));
}

export const readDocument = async (scope: Scope, id: string) =>
  (await select(scope, eq(documents.id, id))).at(0);

/** With `lock`, it is read under its patient's lock, which every change to a document takes. */
export async function findDocument(scope: Scope, id: string, lock?: 'lock') {
  const document = found(await readDocument(scope, id), 'document');
  await findPatient(scope, document.patientId, lock);
  return lock ? found(await readDocument(scope, id), 'document') : document;
}

/** Newest first, without those entered in error. */
export async function listDocuments(
  scope: Scope,
  patientId: string,
  fingerprint?: string,
) {
  const sameFile = fingerprint
    ? eq(documents.fingerprint, fingerprint)
    : undefined;
  const all = await select(
    scope,
    and(eq(documents.patientId, patientId), sameFile),
  );
  return all.filter(({ state, entry }) => entry || state !== 'indexed');
}

type NewDocument = Pick<
  Row,
  'patientId' | 'fingerprint' | 'mimeType' | 'pageCount' | 'uploadedBy'
> & {
  fileName: string;
};

export async function insertDocument(
  scope: Scope,
  { fileName, ...fields }: NewDocument,
  bytes: Uint8Array,
) {
  const id = randomUUID();
  await scope.tx.insert(documents).values({
    ...fields,
    id,
    sizeBytes: bytes.length,
    state: 'processing',
    details: scope.seal<DocumentDetails>(id, { fileName, unreadPages: [] }),
    uploadedAt: scope.now,
  });
  await scope.files.write(id, bytes);
  scope.enqueue(readDocumentJob, { documentId: id });
  return findDocument(scope, id);
}

/** Returns whether it was still in the state in which it was read, and so has changed. */
export async function updateDocument(
  scope: Scope,
  { id, state: from, details }: StoredDocument,
  state: Document['state'],
  change: Partial<DocumentDetails> = {},
) {
  const changed = await scope.tx
    .update(documents)
    .set({
      state,
      progress: Number(state === 'indexed'),
      details: scope.seal<DocumentDetails>(id, {
        ...details,
        reason: undefined,
        ...change,
      }),
    })
    .where(and(eq(documents.id, id), eq(documents.state, from)))
    .returning({ id: documents.id });
  if (changed.length > 0 && state === 'processing')
    scope.enqueue(readDocumentJob, { documentId: id });
  return changed.length > 0;
}

/** Throws once the document or its patient has been deleted, which ends the reading. */
export async function setReadingProgress(
  scope: Scope,
  id: string,
  progress: number,
) {
  await findDocument(scope, id);
  await scope.tx
    .update(documents)
    .set({ progress })
    .where(eq(documents.id, id));
}

async function erase(scope: Scope, which: SQL) {
  const rows = await scope.tx
    .delete(documents)
    .where(which)
    .returning({ id: documents.id });
  await scope.files.remove(rows.map(({ id }) => id));
}

export const eraseDocument = (scope: Scope, id: string) =>
  erase(scope, eq(documents.id, id));

export const erasePatientDocuments = (scope: Scope, patientId: string) =>
  erase(scope, eq(documents.patientId, patientId));
