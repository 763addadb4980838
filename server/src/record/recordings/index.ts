import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { defineJob, found, type Scope } from '../../platform/index.ts';
import { findPatient } from '../patients.ts';
import { recordings, type RecordingDetails } from './tables.ts';

/** Recordings share the speech model piece by piece, so a short one need not wait for a long one. */
export const transcribeJob = defineJob<{ recordingId: string }>('transcribe', {
  concurrency: 3,
  timeoutSeconds: 3 * 60 * 60,
});

type Row = typeof recordings.$inferSelect;

const opened = (scope: Scope, { details, ...row }: Row) => ({
  ...row,
  ...scope.open(row.id, details),
});

/** With `lock`, its transcription cannot end until this transaction has. */
export async function readRecording(scope: Scope, id: string, lock?: 'lock') {
  const query = scope.tx.select().from(recordings).where(eq(recordings.id, id));
  const [row] = await (lock ? query.for('share') : query);
  return row && opened(scope, row);
}

export const findRecording = async (scope: Scope, id: string, lock?: 'lock') =>
  found(await readRecording(scope, id, lock), 'recording');

type NewRecording = Pick<Row, 'patientId' | 'durationSec' | 'createdBy'> & {
  uploadId?: string;
  recordedAt?: string;
};

/** A repeated `uploadId` gives the first recording, and stores nothing. */
export async function insertRecording(
  scope: Scope,
  { recordedAt, ...fields }: NewRecording,
  audio: Uint8Array,
) {
  const id = randomUUID();
  const [row] = await scope.tx
    .insert(recordings)
    .values({
      ...fields,
      id,
      state: 'transcribing',
      details: scope.seal<RecordingDetails>(id, { recordedAt }),
      createdAt: scope.now,
    })
    .onConflictDoUpdate({
      target: [recordings.patientId, recordings.uploadId],
      set: { uploadId: fields.uploadId ?? null },
    })
    .returning();
  if (row!.id === id) {
    await scope.files.write(id, audio);
    scope.enqueue(transcribeJob, { recordingId: id });
  }
  return opened(scope, row!);
}

/** Throws once the recording or its patient has been deleted, which ends the transcription. */
export async function setTranscriptionProgress(
  scope: Scope,
  id: string,
  progress: number,
) {
  await findPatient(scope, (await findRecording(scope, id)).patientId);
  await scope.tx
    .update(recordings)
    .set({ progress })
    .where(eq(recordings.id, id));
}

/** Returns whether it was in the state `from`, and so has moved. */
async function move(
  scope: Scope,
  id: string,
  from: Row['state'],
  to: Row['state'],
  outcome: RecordingDetails = {},
) {
  const recording = await readRecording(scope, id);
  const details = scope.seal<RecordingDetails>(id, {
    recordedAt: recording?.recordedAt,
    ...outcome,
  });
  const moved = await scope.tx
    .update(recordings)
    .set({ state: to, details, progress: Number(to === 'done') })
    .where(and(eq(recordings.id, id), eq(recordings.state, from)))
    .returning({ id: recordings.id });
  return moved.length > 0;
}

export const endTranscription = (
  scope: Scope,
  id: string,
  outcome: Omit<RecordingDetails, 'recordedAt'>,
) =>
  move(
    scope,
    id,
    'transcribing',
    outcome.transcript ? 'done' : 'failed',
    outcome,
  );

export async function retryTranscription(scope: Scope, id: string) {
  if (await move(scope, id, 'failed', 'transcribing'))
    scope.enqueue(transcribeJob, { recordingId: id });
}

async function erase(scope: Scope, which: SQL) {
  const rows = await scope.tx
    .delete(recordings)
    .where(which)
    .returning({ id: recordings.id });
  await scope.files.remove(rows.map(({ id }) => id));
}

export const eraseRecordingsOf = (scope: Scope, userId: string) =>
  erase(scope, eq(recordings.createdBy, userId));

export const erasePatientRecordings = (scope: Scope, patientId: string) =>
  erase(scope, eq(recordings.patientId, patientId));
