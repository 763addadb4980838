import { z } from 'zod';
import { Citation, Statement, WhatWasRead } from './citations.ts';
import {
  ById,
  Id,
  Instant,
  listOf,
  OccurredAt,
  optionalText,
  Person,
  Reason,
  requiredText,
  Span,
} from './common.ts';
import { DraftState } from './draft-states.ts';
import type { Endpoints } from './endpoint.ts';
import { EscalationInput } from './escalations.ts';
import { Flagged } from './findings.ts';
import { limits } from './limits.ts';
import { ReportFormat } from './report-formats.ts';
import { Vitals, VitalsScore } from './vitals.ts';

export const Tool = z.enum([
  'scribe',
  'assistant',
  'report',
  'checklist',
  'vitals',
]);
export type Tool = z.infer<typeof Tool>;

export const Section = z.object({
  heading: optionalText(limits.nameChars),
  text: z.string().max(limits.entryChars),
  /** Present on a checklist's items. */
  ticked: z.boolean().optional(),
});
export type Section = z.infer<typeof Section>;

export const DraftContent = z.object({ sections: z.array(Section).max(100) });
export type DraftContent = z.infer<typeof DraftContent>;

const DraftEdit = DraftContent.refine(
  ({ sections }) =>
    sections.reduce((sum, { text }) => sum + text.length, 0) <=
    limits.entryChars,
  'The draft is too long to file as one entry.',
);

export const ReportInput = z.object({
  format: ReportFormat,
  recipient: optionalText(limits.nameChars).optional(),
  purpose: optionalText(limits.commentChars).optional(),
});
export type ReportInput = z.infer<typeof ReportInput>;

export const Question = requiredText(limits.questionChars, 'Type a question.');

const requestFor = <Name extends Tool, Input extends z.ZodType>(
  tool: Name,
  input: Input,
) =>
  z.object({
    tool: z.literal(tool),
    patientId: Id,
    input,
    /** When it happened, with the clinician's offset. By default now, or when the recording was made. */
    occurredAt: OccurredAt.optional(),
  });

export const DraftRequest = z.discriminatedUnion('tool', [
  requestFor(
    'scribe',
    z.union(
      [
        z.object({ recordingId: Id }),
        z.object({ text: optionalText(limits.entryChars) }),
      ],
      'Give a recordingId, or the dictation as text.',
    ),
  ),
  requestFor(
    'assistant',
    z.union(
      [z.object({ messageId: Id }), z.object({ text: Question })],
      "Give an answer's messageId, or a question as text.",
    ),
  ),
  requestFor('report', ReportInput),
  requestFor(
    'checklist',
    z.object({ focus: optionalText(limits.commentChars).optional() }),
  ),
  requestFor('vitals', Vitals),
]);
export type DraftRequest = z.infer<typeof DraftRequest>;

export const DraftSummary = z.object({
  id: Id,
  patientId: Id,
  tool: Tool,
  title: z.string(),
  state: DraftState,
  reportFormat: ReportFormat.optional(),
  flags: Flagged.shape.flags,
  escalate: z.boolean(),
  createdBy: Person,
  createdAt: Instant,
});
export type DraftSummary = z.infer<typeof DraftSummary>;

export const Draft = DraftSummary.extend({
  /** Rises with each edit. Send it back, and a colleague's edit is never overwritten unseen. */
  version: z.int(),
  /** What a generating draft waits for. The time limit runs only while `drafting`. */
  stage: z.enum(['transcribing', 'queued', 'drafting']).optional(),
  recordingId: Id.optional(),
  content: DraftContent,
  statements: z.array(Statement),
  citations: z.array(Citation),
  findings: Flagged.shape.findings,
  /** Entries filed since it was written that concern the same medicines, problems or results. */
  newInRecord: z.array(Citation),
  transcript: z
    .object({
      text: z.string(),
      doubtful: z.array(Span.extend({ reason: z.string().optional() })),
    })
    .optional(),
  vitals: Vitals.extend(VitalsScore.shape).optional(),
  writer: z.string().optional(),
  refusalReason: z.string().optional(),
  failureReason: z.string().optional(),
  rejectReason: z.string().optional(),
  dismissed: z.boolean(),
  editedBy: Person.optional(),
  decidedBy: Person.optional(),
  decidedAt: Instant.optional(),
  /** Its open escalation. */
  escalationId: Id.optional(),
  /** The entry that approval made. */
  entryId: Id.optional(),
});
export type Draft = z.infer<typeof Draft>;

export const Approval = z.object({
  content: DraftEdit.optional(),
  version: z.int().optional(),
  /**
   * What was on the approver's screen: the findings' keys and the entry ids of
   * `newInRecord`. Anything else that matters answers `record_changed`.
   */
  seen: z.array(z.string().max(500)).max(2_000).optional(),
});
export type Approval = z.infer<typeof Approval>;

export const seenIn = (draft: Pick<Draft, 'findings' | 'newInRecord'>) => [
  ...draft.findings.map(({ key }) => key),
  ...draft.newInRecord.map(({ sourceId }) => sourceId),
];

const onDraft = { method: 'POST', params: ById, reply: Draft } as const;

export const draftEndpoints = {
  createDraft: {
    method: 'POST',
    path: '/drafts',
    summary: 'Start a draft',
    body: DraftRequest,
    reply: Draft,
  },
  listPendingDrafts: {
    method: 'GET',
    path: '/patients/:id/drafts',
    summary: "A patient's drafts that await review, newest first",
    params: ById,
    reply: listOf(DraftSummary),
  },
  getDraft: {
    ...onDraft,
    method: 'GET',
    path: '/drafts/:id',
    summary: 'A draft, checked against the record as it is now',
  },
  getDraftEvidence: {
    method: 'GET',
    path: '/drafts/:id/evidence',
    summary: 'What was read for a draft',
    params: ById,
    reply: WhatWasRead,
  },
  editDraft: {
    ...onDraft,
    method: 'PUT',
    path: '/drafts/:id/content',
    summary: 'Save an edit and check it again',
    body: z.object({ content: DraftEdit, version: z.int() }),
  },
  approveDraft: {
    ...onDraft,
    path: '/drafts/:id/approve',
    summary: 'File a draft in the record and index it',
    body: Approval.nullish(),
  },
  rejectDraft: {
    ...onDraft,
    path: '/drafts/:id/reject',
    summary: 'Reject a draft',
    body: Reason,
  },
  escalateDraft: {
    ...onDraft,
    path: '/drafts/:id/escalate',
    summary: 'Ask a colleague to decide on a draft',
    body: EscalationInput,
  },
  retryDraft: {
    ...onDraft,
    path: '/drafts/:id/retry',
    summary: 'Run a failed draft again',
  },
  dismissDraft: {
    ...onDraft,
    path: '/drafts/:id/dismiss',
    summary: 'Take a refused or failed draft out of the pending list',
  },
} as const satisfies Endpoints;
