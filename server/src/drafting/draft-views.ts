import {
  flaggedBy,
  scoreVitals,
  type Draft,
  type DraftSummary,
  type Person,
} from '@clinical-record/contract';
import { and, eq } from 'drizzle-orm';
import { readPeople } from '../accounts/index.ts';
import { escalations } from '../escalation/tables.ts';
import type { Scope } from '../platform/index.ts';
import { findRecording } from '../record/recordings/index.ts';
import { NOTHING_COMPOSED } from './compose.ts';
import type { OpenDraft } from './drafts.ts';

export function summariseDraft(
  { details: { request, title, text }, ...draft }: OpenDraft,
  personOf: (id: string) => Person,
): DraftSummary {
  return {
    ...draft,
    ...flaggedBy(text?.review.findings ?? []),
    title,
    reportFormat: request.tool === 'report' ? request.input.format : undefined,
    createdBy: personOf(draft.createdBy),
    createdAt: draft.createdAt.toISOString(),
  };
}

async function stageOf(scope: Scope, draft: OpenDraft) {
  if (draft.state !== 'generating') return undefined;
  if (draft.startedAt) return 'drafting';
  if (!draft.recordingId) return 'queued';
  const { state } = await findRecording(scope, draft.recordingId);
  return state === 'done' ? 'queued' : 'transcribing';
}

export async function viewDraft(
  scope: Scope,
  draft: OpenDraft,
): Promise<Draft> {
  const people = [draft.createdBy, draft.editedBy, draft.decidedBy];
  const personOf = await readPeople(
    scope,
    people.filter((id) => id !== null),
  );
  const named = (id: string | null) => (id ? personOf(id) : undefined);
  const [escalation] = await scope.tx
    .select({ id: escalations.id })
    .from(escalations)
    .where(
      and(eq(escalations.draftId, draft.id), eq(escalations.state, 'open')),
    );
  const { request, text, ...details } = draft.details;

  return {
    ...details,
    ...summariseDraft(draft, personOf),
    ...(text
      ? { ...text.review, content: text.content, writer: text.writer }
      : { ...NOTHING_COMPOSED, findings: [], newInRecord: [] }),
    version: draft.version,
    dismissed: draft.dismissed,
    stage: await stageOf(scope, draft),
    vitals:
      request.tool === 'vitals'
        ? { ...request.input, ...scoreVitals(request.input) }
        : undefined,
    recordingId: draft.recordingId ?? undefined,
    entryId: draft.entryId ?? undefined,
    escalationId: escalation?.id,
    editedBy: named(draft.editedBy),
    decidedBy: named(draft.decidedBy),
    decidedAt: draft.decidedAt?.toISOString(),
  };
}
