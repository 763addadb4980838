import { and, desc, eq } from 'drizzle-orm';
import { audit, readPeople } from '../accounts/index.ts';
import { markSeen } from '../escalation/inbox.ts';
import { escalations } from '../escalation/tables.ts';
import { found, type Routes, type Scope } from '../platform/index.ts';
import { findPatient } from '../record/patients.ts';
import type { Transact } from '../record/services.ts';
import { approveDraft } from './approve.ts';
import {
  dismissDraft,
  escalateDraft,
  rejectDraft,
  retryDraft,
} from './decide.ts';
import { summariseDraft, viewDraft } from './draft-views.ts';
import { isPending, lockDraft, openDraft, type OpenDraft } from './drafts.ts';
import { editDraft } from './edit.ts';
import { indexAhead } from './entry-text.ts';
import { refreshDraft } from './refresh.ts';
import type { DraftingServices } from './services.ts';
import { startDraft } from './start.ts';
import { drafts } from './tables.ts';

const withDraft = (
  { params, inPractice }: { params: { id: string }; inPractice: Transact },
  services: DraftingServices,
  act: (scope: Scope, draft: OpenDraft) => Promise<OpenDraft>,
) =>
  inPractice(async (scope) => {
    const stored = await lockDraft(scope, params.id);
    const draft = await refreshDraft(scope, stored, services);
    return viewDraft(scope, await act(scope, draft));
  });

export const draftRoutes: Routes<DraftingServices> = {
  createDraft: ({ body, caller, inPractice }, services) =>
    inPractice(async (scope) =>
      viewDraft(scope, await startDraft(scope, body, caller.userId, services)),
    ),

  listPendingDrafts: ({ params, inPractice }, services) =>
    inPractice(async (scope) => {
      const { id: patientId } = await findPatient(scope, params.id, 'lock');
      const rows = await scope.tx
        .select()
        .from(drafts)
        .where(and(eq(drafts.patientId, patientId), isPending))
        .orderBy(desc(drafts.createdAt));
      const personOf = await readPeople(
        scope,
        rows.map((row) => row.createdBy),
      );
      const items = [];
      for (const row of rows) {
        const fresh = await refreshDraft(
          scope,
          openDraft(scope, row),
          services,
        );
        items.push(summariseDraft(fresh, personOf));
      }
      await audit(scope, 'drafts.listed', { patientId });
      return { items };
    }),

  getDraft: (call, services) =>
    withDraft(call, services, async (scope, draft) => {
      const { id, patientId, state } = draft;
      if (state === 'generating') return draft;
      await markSeen(scope, call.caller.userId, eq(escalations.draftId, id));
      await audit(scope, 'draft.read', { patientId, subjectId: id });
      scope.afterCommit(() => indexAhead(draft, services.models));
      return draft;
    }),

  getDraftEvidence: ({ params, inPractice }) =>
    inPractice(async (scope) => {
      const { id, patientId } = await lockDraft(scope, params.id);
      const [row] = await scope.tx
        .select({ evidence: drafts.evidence })
        .from(drafts)
        .where(eq(drafts.id, id));
      await audit(scope, 'evidence.read', { patientId, subjectId: id });
      return scope.open(id, found(row?.evidence ?? undefined, 'evidence'));
    }),

  editDraft: ({ params, body, caller: { userId }, inPractice }, services) =>
    editDraft({ ...params, ...body, userId }, inPractice, services),

  approveDraft: ({ params, body, caller: { userId }, inPractice }, services) =>
    approveDraft({ ...params, ...body, userId }, inPractice, services),

  rejectDraft: (call, services) =>
    withDraft(call, services, (scope, draft) =>
      rejectDraft(scope, draft, call.caller.userId, call.body.reason),
    ),

  escalateDraft: (call, services) =>
    withDraft(call, services, (scope, draft) =>
      escalateDraft(scope, draft, call.caller.userId, call.body),
    ),

  retryDraft: (call, services) => withDraft(call, services, retryDraft),

  dismissDraft: (call, services) => withDraft(call, services, dismissDraft),
};
