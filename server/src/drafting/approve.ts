import {
  flaggedBy,
  type Approval,
  type DraftContent,
  type EntryKind,
  type Tool,
} from '@clinical-record/contract';
import { audit } from '../accounts/index.ts';
import { lockActiveMembers } from '../escalation/escalations.ts';
import { followUp } from '../escalation/follow-up.ts';
import { newMedicineConcerns } from '../escalation/medicine-concerns.ts';
import { AppError, type Scope } from '../platform/index.ts';
import { insertEntry } from '../record/entries.ts';
import type { Transact } from '../record/services.ts';
import { recordDecision } from './decide.ts';
import { viewDraft } from './draft-views.ts';
import {
  assertAllowed,
  assertUnchanged,
  hasContent,
  lockDraft,
  moveDraft,
  type OpenDraft,
} from './drafts.ts';
import { prepareEdit } from './edit.ts';
import { entryTextOf, indexForApproval } from './entry-text.ts';
import { review, type Review } from './review.ts';
import type { DraftingServices } from './services.ts';

const entryKinds: Record<Tool, EntryKind> = {
  scribe: 'note',
  assistant: 'assistant',
  report: 'report',
  checklist: 'checklist',
  vitals: 'vitals',
};

/** A double tap or a retry by the approver is answered as the first one was. */
const isRepeat = (draft: OpenDraft, userId: string, content?: DraftContent) =>
  draft.state === 'approved' &&
  draft.decidedBy === userId &&
  (!content || hasContent(draft, content));

function assertSeen({ findings, newInRecord }: Review, seen?: string[]) {
  const mattering = [
    ...findings.filter(({ level }) => level !== 'info').map(({ key }) => key),
    ...newInRecord.map(({ sourceId }) => sourceId),
  ];
  if (seen && !mattering.every((key) => seen.includes(key)))
    throw new AppError(
      'record_changed',
      'There is something new to see before you approve. Read it, then approve again.',
    );
}

/** The one gate. Entry, index, draft, escalation and audit rows commit together, once. */
export async function approveDraft(
  { id, userId, ...approval }: Approval & { id: string; userId: string },
  inPractice: Transact,
  services: DraftingServices,
) {
  const { charts, models } = services;
  async function admit(scope: Scope, version: number | undefined) {
    const draft = await lockDraft(scope, id);
    if (isRepeat(draft, userId, approval.content))
      return { repeat: await viewDraft(scope, draft) };
    await assertAllowed(scope, draft, 'approve');
    await assertUnchanged(scope, draft, version);
    return { draft, chart: await charts.load(scope, draft.patientId) };
  }

  const read = await inPractice((scope) => admit(scope, approval.version));
  if (read.repeat) return read.repeat;
  const text = read.draft.details.text!;
  const content = approval.content ?? text.content;
  if (!content.sections.some((section) => section.text.trim()))
    throw new AppError('invalid', 'An empty draft cannot be approved.');

  const edit = prepareEdit(read.draft, content, read.chart, services);
  const { kept } = edit;
  const entryText = entryTextOf(read.draft, edit.body, kept);
  const [index, byMeaning] = await Promise.all([
    indexForApproval(read.draft.id, entryText, models),
    edit.byMeaning,
  ]);

  return inPractice(async (scope) => {
    const { repeat, draft, chart } = await admit(scope, read.draft.version);
    if (repeat) return repeat;
    const isReviewed =
      hasContent(read.draft, content) &&
      text.review.recordVersion === chart.version;
    const checked = isReviewed
      ? text.review
      : review(text.manuscript, content, byMeaning, chart, kept);
    assertSeen(checked, approval.seen);

    const { patientId, tool, createdBy: authorId } = draft;
    const { findings, flags, escalate } = flaggedBy(checked.findings);
    const { statements, citations, removed, added } = kept;
    const provenance = { tool, writer: text.writer, authorId, removed, added };
    const entry = await insertEntry(
      scope,
      {
        patientId,
        kind: entryKinds[tool],
        text: { ...entryText, flags },
        origin: { content, findings, statements, citations, draft: provenance },
        approvedBy: userId,
        sourceDraftId: draft.id,
      },
      index,
    );
    await lockActiveMembers(scope);
    const approved = await moveDraft(scope, draft, 'approve', {
      entryId: entry.id,
      decidedBy: userId,
      decidedAt: scope.now,
      details: { text: { ...text, content, byMeaning, review: checked } },
    });
    await recordDecision(scope, approved, userId, 'Approved the draft.');
    if (escalate)
      await audit(scope, 'draft.approved_past_flag', {
        patientId,
        subjectId: entry.id,
      });

    const after = await charts.load(scope, patientId);
    await followUp(scope, {
      chart: after,
      byId: userId,
      entry: after.entryById.get(entry.id),
      findings: newMedicineConcerns(chart, after, findings),
    });
    return viewDraft(scope, approved);
  });
}
