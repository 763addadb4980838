import { randomUUID } from 'node:crypto';
import type { DraftRequest } from '@clinical-record/contract';
import { and, eq, ne } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import { found, type Scope } from '../platform/index.ts';
import { findPatient } from '../record/patients.ts';
import { findRecording } from '../record/recordings/index.ts';
import { findOutcome } from './chat/messages.ts';
import { openDraft } from './drafts.ts';
import { draftJob, settleDraft } from './generate.ts';
import type { DraftingServices } from './services.ts';
import { drafts, type DraftDetails } from './tables.ts';
import { titleOf } from './tools/index.ts';

async function dictationOf(scope: Scope, id: string, patientId: string) {
  const recording = await findRecording(scope, id, 'lock');
  const own = recording.patientId === patientId ? recording : undefined;
  return found(own, 'recording');
}

/** An answer whose draft was rejected may be saved afresh. */
async function savedFrom(scope: Scope, messageId: string, patientId: string) {
  const rows = await scope.tx
    .select()
    .from(drafts)
    .where(
      and(
        eq(drafts.patientId, patientId),
        eq(drafts.tool, 'assistant'),
        ne(drafts.state, 'rejected'),
      ),
    );
  return rows
    .map((row) => openDraft(scope, row))
    .find(
      ({
        details: {
          request: { input },
        },
      }) => 'messageId' in input && input.messageId === messageId,
    );
}

/** Asking twice for the draft of one recording, or of one answer, gives the same draft. */
export async function startDraft(
  scope: Scope,
  request: DraftRequest,
  userId: string,
  { charts }: DraftingServices,
) {
  const { tx, now } = scope;
  const { input, tool } = request;
  const { id: patientId } = await findPatient(scope, request.patientId, 'lock');
  const recording =
    'recordingId' in input
      ? await dictationOf(scope, input.recordingId, patientId)
      : undefined;
  const answer =
    'messageId' in input
      ? await findOutcome(scope, input.messageId, userId, patientId)
      : undefined;

  if (recording) {
    const ofRecording = eq(drafts.recordingId, recording.id);
    const [earlier] = await tx.select().from(drafts).where(ofRecording);
    if (earlier) return openDraft(scope, earlier);
  }
  if ('messageId' in input) {
    const earlier = await savedFrom(scope, input.messageId, patientId);
    if (earlier) return earlier;
  }

  const id = randomUUID();
  const typed = tool === 'scribe' && 'text' in input;
  const details: DraftDetails = {
    request,
    title: titleOf(request, answer?.question),
    occurredAt:
      recording?.recordedAt ?? request.occurredAt ?? now.toISOString(),
    transcript: typed ? { text: input.text, doubtful: [] } : undefined,
  };
  const [row] = await tx
    .insert(drafts)
    .values({
      id,
      patientId,
      tool,
      state: 'generating',
      details: scope.seal(id, details),
      recordingId: recording?.id,
      createdBy: userId,
      createdAt: now,
    })
    .returning();
  await audit(scope, 'draft.started', { patientId, subjectId: id });

  const draft = openDraft(scope, row!);
  if (answer)
    return settleDraft(
      scope,
      draft,
      answer,
      await charts.load(scope, patientId),
    );
  scope.enqueue(draftJob, { draftId: id });
  return draft;
}
