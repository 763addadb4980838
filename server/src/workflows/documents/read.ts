import { UnreadableFile, type ReadDocument } from '../../models/index.ts';
import {
  AppError,
  type Attempt,
  type Scope,
  type Worker,
} from '../../platform/index.ts';
import { proposeDate } from '../../record/documents/dates.ts';
import { doubtAboutPatient } from '../../record/documents/identity.ts';
import {
  readDocument,
  readDocumentJob,
  setReadingProgress,
  updateDocument,
  type StoredDocument,
} from '../../record/documents/index.ts';
import { findPatient } from '../../record/patients.ts';
import type { RecordServices } from '../../record/services.ts';
import { fileEntry } from '../file-entry.ts';

type Data = { documentId: string };

const PAGE_BREAK = '\n\n';
const EXTENSION = /\.(?:pdf|jpe?g|png|hei[cf])$/i;

async function inProgress(scope: Scope, id: string) {
  const document = await readDocument(scope, id);
  return document?.state === 'processing' ? document : undefined;
}

const fail = ({ data, inPractice }: Attempt<Data>, reason: string) =>
  inPractice(async (scope) => {
    const document = await inProgress(scope, data.documentId);
    if (document) await updateDocument(scope, document, 'failed', { reason });
  });

/** An unread page is named in the entry too, so that whoever reads the record knows of the gap. */
function entryText(
  { details, uploadedAt }: StoredDocument,
  read: ReadDocument,
) {
  let body = '';
  const pages = read.pages.flatMap((text, index) => {
    const page = index + 1;
    const shown = read.unreadPages.includes(page)
      ? `[Page ${page} could not be read.]`
      : text;
    if (!shown) return [];
    if (body) body += PAGE_BREAK;
    const start = body.length;
    body += shown;
    return [{ start, end: body.length, page }];
  });
  const { fileName, date } = details;
  const title = fileName.replace(EXTENSION, '') || fileName;
  return {
    title,
    body,
    pages,
    date,
    occurredAt: date ?? uploadedAt.toISOString(),
  };
}

async function readAndFile(
  { data, inPractice, signal }: Attempt<Data>,
  services: RecordServices,
) {
  const { documentId } = data;
  const work = await inPractice(async (scope) => {
    const document = await inProgress(scope, documentId);
    if (!document) return undefined;
    const { id, details } = await findPatient(scope, document.patientId);
    return {
      document,
      patient: { id, ...scope.open(id, details) },
      files: scope.files,
    };
  });
  if (!work) return;
  const { document, patient, files } = work;

  const read =
    document.details.read ??
    (await services.models.readDocument(await files.read(documentId), {
      signal,
      onProgress: (share) =>
        inPractice((scope) => setReadingProgress(scope, documentId, share)),
    }));
  const text = entryText(document, read);
  const today = document.uploadedAt.toISOString().slice(0, 10);
  const learnt = {
    unreadPages: read.unreadPages,
    ...proposeDate(read.pages.find(Boolean)!, patient.dob, today),
  };

  const reason =
    !document.details.rightPatient && doubtAboutPatient(text.body, patient);
  if (reason) {
    await inPractice((scope) =>
      updateDocument(scope, document, 'held', { ...learnt, reason, read }),
    );
    return;
  }
  await fileEntry(
    {
      patientId: patient.id,
      kind: 'document',
      documentId,
      approvedBy: document.uploadedBy,
      text,
    },
    inPractice,
    services,
    async (scope) => {
      const isFirst = await updateDocument(scope, document, 'indexed', {
        ...learnt,
        read: undefined,
      });
      // It was discarded, or another attempt has filed it.
      if (!isFirst)
        throw new AppError('not_found', 'This reading has already ended.');
    },
  );
}

export const readDocumentWorker: Worker<RecordServices, Data> = {
  job: readDocumentJob,

  run: (attempt, services) =>
    readAndFile(attempt, services).catch((error) => {
      if (!(error instanceof UnreadableFile)) throw error;
      return fail(attempt, error.message);
    }),

  giveUp: (attempt) =>
    fail(
      attempt,
      'The file is safe, but reading it was interrupted. Try again.',
    ),
};
