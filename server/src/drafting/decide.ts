import type { EscalationInput } from '@clinical-record/contract';
import { eq } from 'drizzle-orm';
import { audit, readPeople } from '../accounts/index.ts';
import {
  assertAssignable,
  lockOpenEscalations,
  moveEscalation,
  raiseEscalation,
} from '../escalation/escalations.ts';
import { escalations } from '../escalation/tables.ts';
import { AppError, type Scope } from '../platform/index.ts';
import { retryTranscription } from '../record/recordings/index.ts';
import { moveDraft, type OpenDraft } from './drafts.ts';
import { draftJob } from './generate.ts';

const openEscalationOf = async (scope: Scope, { id }: OpenDraft) =>
  (await lockOpenEscalations(scope, eq(escalations.draftId, id)))[0];

/** A decision on a draft answers its escalation too. */
export async function recordDecision(
  scope: Scope,
  draft: OpenDraft,
  byId: string,
  comment: string,
) {
  const escalation = await openEscalationOf(scope, draft);
  if (escalation)
    await moveEscalation(scope, escalation, {
      action: 'resolved',
      byId,
      comment,
    });
  const about = { patientId: draft.patientId, subjectId: draft.id };
  await audit(scope, `draft.${draft.state}`, about);
}

export async function rejectDraft(
  scope: Scope,
  draft: OpenDraft,
  userId: string,
  reason: string,
) {
  const rejected = await moveDraft(scope, draft, 'reject', {
    decidedBy: userId,
    decidedAt: scope.now,
    details: { rejectReason: reason },
  });
  await recordDecision(scope, rejected, userId, `Rejected: ${reason}`);
  return rejected;
}

export async function escalateDraft(
  scope: Scope,
  draft: OpenDraft,
  userId: string,
  input: EscalationInput,
) {
  await assertAssignable(scope, input.assignedTo);
  const escalated = await moveDraft(scope, draft, 'escalate', {
    dismissed: false,
  });
  const open = await openEscalationOf(scope, draft);
  if (open) {
    const { displayName } = (await readPeople(scope))(open.assignedTo);
    throw new AppError(
      'conflict',
      `This draft is already with ${displayName}. Reassign that escalation instead.`,
    );
  }
  await raiseEscalation(scope, {
    ...input,
    patientId: draft.patientId,
    draftId: draft.id,
    raisedBy: userId,
    findings: draft.details.text!.review.findings,
  });
  return escalated;
}

export async function retryDraft(scope: Scope, draft: OpenDraft) {
  const retried = await moveDraft(scope, draft, 'retry', {
    version: draft.version + 1,
    startedAt: null,
    dismissed: false,
    details: { failureReason: undefined },
  });
  if (draft.recordingId) await retryTranscription(scope, draft.recordingId);
  scope.enqueue(draftJob, { draftId: draft.id });
  const about = { patientId: draft.patientId, subjectId: draft.id };
  await audit(scope, 'draft.retried', about);
  return retried;
}

/** Its escalation, if it has one, stays open. */
export async function dismissDraft(scope: Scope, draft: OpenDraft) {
  const about = { patientId: draft.patientId, subjectId: draft.id };
  await audit(scope, 'draft.dismissed', about);
  return moveDraft(scope, draft, 'dismiss', { dismissed: true });
}
