import type { Document } from '@clinical-record/contract';
import { index, integer, real, text, uuid } from 'drizzle-orm/pg-core';
import type { ReadDocument } from '../../models/index.ts';
import { moment, practiceTable, sealed } from '../../platform/index.ts';
import { ofPatient } from '../tables.ts';

export interface DocumentDetails extends Pick<
  Document,
  | 'fileName'
  | 'reason'
  | 'unreadPages'
  | 'proposedDate'
  | 'alternativeDate'
  | 'date'
> {
  /** What was read, kept while it is held so that it need not be read twice. */
  read?: ReadDocument;
  /** A person has confirmed that it belongs to this patient. */
  rightPatient?: true;
}

/** The upload is the file with the same id. Its text goes into an entry. */
export const documents = practiceTable(
  'documents',
  {
    patientId: ofPatient(),
    /** A keyed hash of the patient's id and the file. */
    fingerprint: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    pageCount: integer().notNull(),
    state: text().$type<Document['state']>().notNull(),
    progress: real().notNull().default(0),
    details: sealed<DocumentDetails>().notNull(),
    uploadedBy: uuid().notNull(),
    uploadedAt: moment().notNull(),
  },
  (table) => [index().on(table.patientId)],
);
