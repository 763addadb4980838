import {
  draftAllows,
  stateAfter,
  type DraftAction,
  type DraftContent,
  type DraftState,
} from '@clinical-record/contract';
import { and, eq, notInArray } from 'drizzle-orm';
import { readPeople } from '../accounts/index.ts';
import { AppError, found, type Scope } from '../platform/index.ts';
import { findPatient } from '../record/patients.ts';
import { drafts, type DraftDetails, type DraftRow } from './tables.ts';

export interface OpenDraft extends Omit<DraftRow, 'details' | 'evidence'> {
  details: DraftDetails;
}

export const DECIDED: DraftState[] = ['approved', 'rejected'];

export const isPending = and(
  notInArray(drafts.state, DECIDED),
  eq(drafts.dismissed, false),
);

export const openDraft = ({ open }: Scope, row: DraftRow): OpenDraft => ({
  ...row,
  details: open(row.id, row.details),
});

export const hasContent = ({ details }: OpenDraft, content: DraftContent) =>
  JSON.stringify(details.text?.content) === JSON.stringify(content);

/** Holds the patient's lock, so two people deciding at once take turns. */
export async function lockDraft(scope: Scope, id: string) {
  const { tx } = scope;
  const withId = eq(drafts.id, id);
  const { patientId } = drafts;
  const [owner] = await tx.select({ patientId }).from(drafts).where(withId);
  await findPatient(scope, found(owner, 'draft').patientId, 'lock');
  const [row] = await tx.select().from(drafts).where(withId);
  return openDraft(scope, found(row, 'draft'));
}

export async function assertAllowed(
  scope: Scope,
  { state, decidedBy }: OpenDraft,
  action: DraftAction,
) {
  if (draftAllows(state, action)) return;
  if (!decidedBy)
    throw new AppError(
      'conflict',
      `You cannot ${action} a draft that is ${state}.`,
    );
  const { displayName } = (await readPeople(scope))(decidedBy);
  throw new AppError(
    'already_decided',
    `${displayName} has already ${state} this draft.`,
  );
}

export async function assertUnchanged(
  scope: Scope,
  draft: OpenDraft,
  version = draft.version,
) {
  if (version === draft.version) return;
  const personOf = await readPeople(scope);
  const { displayName } = personOf(draft.editedBy ?? draft.createdBy);
  throw new AppError(
    'draft_changed',
    `${displayName} has changed this draft. Read the new text first.`,
  );
}

type Change = Partial<Omit<DraftRow, 'details' | 'state'>> & {
  details?: Partial<DraftDetails>;
};

async function write(
  scope: Scope,
  draft: OpenDraft,
  { details: changed, ...columns }: Change & { state?: DraftState },
): Promise<OpenDraft> {
  const details = { ...draft.details, ...changed };
  await scope.tx
    .update(drafts)
    .set({ ...columns, details: scope.seal(draft.id, details) })
    .where(eq(drafts.id, draft.id));
  return { ...draft, ...columns, details };
}

export const updateDraft = (scope: Scope, draft: OpenDraft, change: Change) =>
  write(scope, draft, change);

/** The only way that a draft's state changes. */
export async function moveDraft(
  scope: Scope,
  draft: OpenDraft,
  action: DraftAction,
  change: Change = {},
) {
  await assertAllowed(scope, draft, action);
  const state = stateAfter(draft.state, action);
  return write(scope, draft, { ...change, state });
}
