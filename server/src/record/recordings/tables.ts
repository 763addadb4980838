import type { Recording } from '@clinical-record/contract';
import { integer, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Transcript } from '../../models/index.ts';
import { moment, practiceTable, sealed } from '../../platform/index.ts';
import { ofPatient } from '../tables.ts';

export interface RecordingDetails {
  recordedAt?: string;
  /** Present once it is done. */
  transcript?: Transcript;
  /** Why it failed. */
  reason?: string;
}

/** The audio is the file with the same id. */
export const recordings = practiceTable(
  'recordings',
  {
    patientId: ofPatient(),
    uploadId: uuid(),
    durationSec: integer().notNull(),
    state: text().$type<Recording['state']>().notNull(),
    progress: real().notNull().default(0),
    details: sealed<RecordingDetails>().notNull(),
    createdBy: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique('recordings_upload_unique').on(table.patientId, table.uploadId),
  ],
);
