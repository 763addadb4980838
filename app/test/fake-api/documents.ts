import type { Document } from '@clinical-record/contract';
import { File } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { find, me, now, server, type Handlers } from './server';

const READING_MS = 3_000;

export function addDocument(
  patientId: string,
  changes: Partial<Document> = {},
) {
  const document: Document = {
    id: randomUUID(),
    patientId,
    fileName: 'Discharge letter.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 48_000,
    pageCount: 3,
    state: 'indexed',
    progress: 0,
    unreadPages: [],
    uploadedBy: me,
    uploadedAt: now(),
    ...changes,
  };
  server.documents.unshift(document);
  return document;
}

function read(document: Document) {
  setTimeout(() => (document.state = 'indexed'), READING_MS);
  return Object.assign(document, { state: 'processing', reason: undefined });
}

export const documentHandlers: Handlers = {
  uploadDocument({ form: { patientId }, file }) {
    const bytes = new File(file.uri).textSync();
    if (server.uploads.includes(bytes))
      return { ...server.documents[0]!, duplicate: true };
    server.uploads.push(bytes);
    return {
      ...read(addDocument(patientId, { fileName: file.name })),
      duplicate: false,
    };
  },
  listDocuments: ({ params }) => ({
    items: server.documents.filter(({ patientId }) => patientId === params.id),
  }),
  getDocument: ({ params }) => find(server.documents, params.id),
  getDocumentPage: ({ params }) => Uint8Array.of(params.page).buffer,
  retryDocument: ({ params }) => read(find(server.documents, params.id)),
  confirmDocument({ params, body: { date, rightPatient } }) {
    const document = find(server.documents, params.id);
    return rightPatient ? read(document) : Object.assign(document, { date });
  },
  discardDocument({ params }) {
    server.documents = server.documents.filter(({ id }) => id !== params.id);
    return {};
  },
  /** A form feed in an entry's text starts a page, and each page is a passage. All are sent, as the real server sends its best however poor. */
  search: () => ({
    items: server.entries.flatMap(({ id, documentId, title, body }) =>
      body.split('\f').map((text, index) => ({
        chunkId: `${id}:${index}`,
        entryId: id,
        documentId,
        page: documentId ? index + 1 : undefined,
        title,
        text,
        start: body.indexOf(text),
        end: body.indexOf(text) + text.length,
      })),
    ),
  }),
};
