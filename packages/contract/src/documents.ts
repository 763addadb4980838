import { z } from 'zod';
import { ById, Done, Id, Instant, listOf, PastDate, Person } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const Document = z.object({
  id: Id,
  patientId: Id,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  pageCount: z.int(),
  /** `held`: it names someone else, and waits for confirmation. */
  state: z.enum(['uploading', 'processing', 'held', 'indexed', 'failed']),
  /** From 0 to 1, while processing. */
  progress: z.number(),
  /** Why it failed or is held. */
  reason: z.string().optional(),
  unreadPages: z.array(z.int()),
  /** Read from the text. It counts only once confirmed as `date`. */
  proposedDate: z.string().optional(),
  /** The same with day and month swapped, where the text leaves their order open. */
  alternativeDate: z.string().optional(),
  date: z.string().optional(),
  entryId: Id.optional(),
  uploadedBy: Person,
  uploadedAt: Instant,
});
export type Document = z.infer<typeof Document>;

const onDocument = { params: ById, reply: Document } as const;

export const documentEndpoints = {
  uploadDocument: {
    method: 'POST',
    path: '/documents',
    summary: 'Upload a PDF, JPEG, PNG or HEIC file to be read and indexed',
    form: z.object({ patientId: Id }),
    /** With `duplicate`, the reply is the earlier upload of the same file. */
    reply: Document.extend({ duplicate: z.boolean() }),
  },
  listDocuments: {
    method: 'GET',
    path: '/patients/:id/documents',
    summary: "A patient's documents, newest first",
    params: ById,
    reply: listOf(Document),
  },
  getDocument: {
    ...onDocument,
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document and its progress',
  },
  getDocumentPage: {
    method: 'GET',
    path: '/documents/:id/pages/:page',
    summary: 'One page as a picture',
    params: ById.extend({ page: z.coerce.number().int().min(1) }),
    produces: 'image/jpeg',
  },
  retryDocument: {
    ...onDocument,
    method: 'POST',
    path: '/documents/:id/retry',
    summary: 'Read a failed document again',
  },
  confirmDocument: {
    ...onDocument,
    method: 'POST',
    path: '/documents/:id/confirm',
    summary: "Confirm a document's date, or that a held one is this patient's",
    body: z.object({
      date: PastDate.optional(),
      rightPatient: z.literal(true).optional(),
    }),
  },
  discardDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Discard a held or failed document',
    params: ById,
    reply: Done,
  },
} as const satisfies Endpoints;
