import { limits, type Document } from '@clinical-record/contract';
import { audit, readPeople } from '../../accounts/index.ts';
import { AppError, type Routes, type Scope } from '../../platform/index.ts';
import {
  eraseDocument,
  findDocument,
  insertDocument,
  listDocuments,
  updateDocument,
  type StoredDocument,
} from '../../record/documents/index.ts';
import { findPatient } from '../../record/patients.ts';
import type { RecordServices } from '../../record/services.ts';
import { dateEntry, prepareDating } from '../date-entry.ts';
import { refuseUpload } from '../refuse-upload.ts';

async function viewerOf(scope: Scope) {
  const personOf = await readPeople(scope);
  return ({ details, entry, ...row }: StoredDocument): Document => ({
    ...row,
    ...details,
    entryId: entry?.id,
    uploadedBy: personOf(row.uploadedBy),
    uploadedAt: row.uploadedAt.toISOString(),
  });
}

const record = (
  scope: Scope,
  action: string,
  { id, patientId }: StoredDocument,
) => audit(scope, `document.${action}`, { patientId, subjectId: id });

/** Audits the action, and replies with the document as it now stands. */
async function reply(scope: Scope, action: string, id: string) {
  const document = await findDocument(scope, id);
  await record(scope, action, document);
  return (await viewerOf(scope))(document);
}

const conflict = (message: string) => new AppError('conflict', message);

const tidyName = (name: string) =>
  name
    .replace(/[\p{C}\s]+/gu, ' ')
    .trim()
    .slice(0, limits.nameChars) || 'Document';

export const documentRoutes: Routes<RecordServices> = {
  async uploadDocument({ form, file, caller, inPractice }, { models, keys }) {
    const inspected = await models
      .inspectDocument(file.bytes)
      .catch(refuseUpload);
    const contents = keys.fingerprint(file.bytes);
    return inPractice(async (scope) => {
      const { id: patientId } = await findPatient(
        scope,
        form.patientId,
        'lock',
      );
      const fingerprint = keys.fingerprint(patientId + contents);
      const [earlier] = await listDocuments(scope, patientId, fingerprint);
      if (earlier)
        return { ...(await reply(scope, 'read', earlier.id)), duplicate: true };

      const fields = {
        ...inspected,
        patientId,
        fingerprint,
        fileName: tidyName(file.name),
        uploadedBy: caller.userId,
      };
      const { id } = await insertDocument(scope, fields, file.bytes);
      return { ...(await reply(scope, 'uploaded', id)), duplicate: false };
    });
  },

  listDocuments: ({ params, inPractice }) =>
    inPractice(async (scope) => {
      const { id: patientId } = await findPatient(scope, params.id);
      await audit(scope, 'documents.read', { patientId });
      return {
        items: (await listDocuments(scope, patientId)).map(
          await viewerOf(scope),
        ),
      };
    }),

  getDocument: ({ params, inPractice }) =>
    inPractice((scope) => reply(scope, 'read', params.id)),

  async getDocumentPage({ params: { id, page }, inPractice }, { models }) {
    const files = await inPractice(async (scope) => {
      const document = await findDocument(scope, id);
      if (page > document.pageCount)
        throw new AppError('not_found', 'This document has no such page.');
      await record(scope, 'page_read', document);
      return scope.files;
    });
    return models.renderPage(await files.read(id), page).catch(refuseUpload);
  },

  retryDocument: ({ params: { id }, inPractice }) =>
    inPractice(async (scope) => {
      const document = await findDocument(scope, id, 'lock');
      if (document.state === 'failed')
        await updateDocument(scope, document, 'processing');
      return reply(scope, 'retried', id);
    }),

  async confirmDocument(
    { params: { id }, body: { date, rightPatient }, caller, inPractice },
    services,
  ) {
    const { entry } = await inPractice((scope) => findDocument(scope, id));
    const dating =
      date && entry && (await prepareDating(entry.id, date, inPractice));
    return inPractice(async (scope) => {
      const document = await findDocument(scope, id, 'lock');
      if (document.state === 'held') {
        if (!rightPatient)
          throw conflict(
            'Confirm first that this document belongs to this patient.',
          );
        await updateDocument(scope, document, 'processing', {
          date,
          rightPatient,
        });
      } else if (date) {
        if (!dating)
          throw conflict('Only a document that is in the record can be dated.');
        await dateEntry(scope, { ...dating, byId: caller.userId }, services);
        await updateDocument(scope, document, document.state, { date });
      }
      return reply(scope, 'confirmed', id);
    });
  },

  discardDocument: ({ params: { id }, inPractice }) =>
    inPractice(async (scope) => {
      const document = await findDocument(scope, id, 'lock');
      if (document.state === 'indexed') {
        throw conflict(
          'This document is in the record. Open its entry and mark it as entered in error.',
        );
      }
      await eraseDocument(scope, document.id);
      await record(scope, 'discarded', document);
      return {};
    }),
};
