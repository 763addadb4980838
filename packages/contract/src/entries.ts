import { z } from 'zod';
import { Citation, Statement } from './citations.ts';
import {
  ById,
  Id,
  Instant,
  listOf,
  OccurredAt,
  PageQuery,
  Person,
  Reason,
  requiredText,
} from './common.ts';
import { DraftContent, Tool } from './drafts.ts';
import type { Endpoints } from './endpoint.ts';
import { Finding, Flag } from './findings.ts';
import { limits } from './limits.ts';
import { Patient } from './patients.ts';
import { ReportFormat } from './report-formats.ts';

export const EntryKind = z.enum([
  'note',
  'result',
  'document',
  'report',
  'checklist',
  'vitals',
  'assistant',
]);
export type EntryKind = z.infer<typeof EntryKind>;

export const EntryInput = z.object({
  kind: EntryKind.extract(['note', 'result']),
  title: requiredText(limits.nameChars, 'Give it a title.'),
  body: requiredText(limits.entryChars, 'Write the entry.'),
  occurredAt: OccurredAt,
});
export type EntryInput = z.infer<typeof EntryInput>;

export const Amendment = EntryInput.omit({ kind: true })
  .partial({ title: true, occurredAt: true })
  .extend(Reason.shape);
export type Amendment = z.infer<typeof Amendment>;

export const EntryLink = z.object({
  id: Id,
  title: z.string(),
  occurredAt: z.string(),
});
export type EntryLink = z.infer<typeof EntryLink>;

export const Entry = EntryLink.extend({
  patientId: Id,
  kind: EntryKind,
  body: z.string(),
  /** The timeline cuts very long bodies; the entry's own call never does. */
  truncated: z.boolean(),
  /** An upload whose date nobody has confirmed. */
  undated: z.boolean(),
  status: z.enum(['current', 'amended', 'entered_in_error']),
  flags: z.array(Flag),
  approvedBy: Person,
  approvedAt: Instant,
  sourceDraftId: Id.optional(),
  documentId: Id.optional(),
  reportFormat: ReportFormat.optional(),
});
export type Entry = z.infer<typeof Entry>;

export const EntryDetail = Entry.extend({
  /** The approved draft's sections, where it came from one. */
  content: DraftContent.optional(),
  /** The safety findings at filing. */
  findings: z.array(Finding),
  statements: z.array(Statement),
  citations: z.array(Citation),
  provenance: z
    .object({
      tool: Tool,
      writer: z.string(),
      author: Person,
      /** Sentences of the draft as written that the clinician took out, and their own. */
      removed: z.array(z.string()),
      added: z.array(z.string()),
    })
    .optional(),
  citedBy: z.array(EntryLink),
  /** Its sources that were amended or marked as entered in error afterwards. */
  correctedSources: z.array(EntryLink),
  amends: Id.optional(),
  correction: Reason.extend({
    by: Person,
    at: Instant,
    amendedBy: Id.optional(),
  }).optional(),
});
export type EntryDetail = z.infer<typeof EntryDetail>;

export const RecordExport = z.object({
  practiceName: z.string(),
  patient: Patient,
  entries: z.array(Entry.extend({ content: DraftContent.optional() })),
});
export type RecordExport = z.infer<typeof RecordExport>;

export const entryEndpoints = {
  listEntries: {
    method: 'GET',
    path: '/patients/:id/entries',
    summary: 'The timeline, newest first',
    params: ById,
    query: PageQuery.extend({ kind: EntryKind.optional() }),
    reply: listOf(Entry),
  },
  addEntry: {
    method: 'POST',
    path: '/patients/:id/entries',
    summary: 'Type a note or a result into the record',
    params: ById,
    body: EntryInput,
    reply: Entry.extend({ findings: z.array(Finding) }),
  },
  getEntry: {
    method: 'GET',
    path: '/entries/:id',
    summary: 'An entry, with where it came from and what relies on it',
    params: ById,
    reply: EntryDetail,
  },
  amendEntry: {
    method: 'POST',
    path: '/entries/:id/amend',
    summary: 'File a corrected entry in the place of this one',
    params: ById,
    body: Amendment,
    reply: EntryDetail,
  },
  retractEntry: {
    method: 'POST',
    path: '/entries/:id/retract',
    summary: 'Mark an entry as entered in error',
    params: ById,
    body: Reason,
    reply: EntryDetail,
  },
  exportRecord: {
    method: 'GET',
    path: '/patients/:id/export',
    summary: 'The whole record, or one entry, for a PDF. Audited as an export',
    params: ById,
    query: z.object({ entryId: Id.optional() }),
    reply: RecordExport,
  },
} as const satisfies Endpoints;
