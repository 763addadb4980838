import type {
  AllergyInput,
  Entry,
  EntryDetail,
  EntryKind,
  Flag,
  PatientInput,
  ReportFormat,
  Tool,
  Vitals,
} from '@clinical-record/contract';
import { boolean, date, index, integer, text, uuid } from 'drizzle-orm/pg-core';
import type { EntryIndex } from '../indexing/entry-index.ts';
import type { IndexableText } from '../indexing/index-text.ts';
import {
  moment,
  practiceTable,
  sealed,
  sealedBytes,
} from '../platform/index.ts';

export type PatientDetails = Omit<PatientInput, 'allergies'>;

/** One row for each practice, counting the changes to its patient list. */
export const directories = practiceTable('directories', {
  version: integer().notNull(),
});

export const patients = practiceTable(
  'patients',
  {
    details: sealed<PatientDetails>().notNull(),
    /** The directory's version when this row last changed. */
    listedIn: integer().notNull(),
    recordVersion: integer().notNull().default(0),
    createdBy: uuid().notNull(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [index().on(table.practiceId, table.listedIn)],
);

export const ofPatient = () =>
  uuid()
    .notNull()
    .references(() => patients.id, { onDelete: 'cascade' });

export const allergies = practiceTable(
  'allergies',
  {
    patientId: ofPatient(),
    details: sealed<AllergyInput>().notNull(),
    position: integer().notNull(),
    recordedAt: moment().notNull(),
    retiredAt: moment(),
  },
  (table) => [index().on(table.patientId)],
);

export interface EntryText extends IndexableText {
  occurredAt: string;
  flags: Flag[];
  reportFormat?: ReportFormat;
  vitals?: Vitals;
}

export interface EntryOrigin extends Pick<
  EntryDetail,
  'content' | 'findings' | 'statements' | 'citations'
> {
  draft?: {
    tool: Tool;
    writer: string;
    authorId: string;
    removed: string[];
    added: string[];
  };
}

export interface Correction {
  reason: string;
  byId: string;
  at: string;
  amendedBy?: string;
}

export const entries = practiceTable(
  'entries',
  {
    patientId: ofPatient(),
    kind: text().$type<EntryKind>().notNull(),
    status: text().$type<Entry['status']>().notNull().default('current'),
    text: sealed<EntryText>().notNull(),
    origin: sealed<EntryOrigin>().notNull(),
    correction: sealed<Correction>(),
    /** History runs by `day`, then `at`, then `filedIn`. */
    day: date().notNull(),
    at: moment().notNull(),
    /** The record's version when it was filed or dated, and when it or its index last changed. */
    filedIn: integer().notNull(),
    changedIn: integer().notNull(),
    approvedBy: uuid().notNull(),
    approvedAt: moment().notNull(),
    sourceDraftId: uuid().unique('entries_source_draft_id_unique'),
    documentId: uuid(),
    amends: uuid(),
  },
  (table) => [
    index().on(table.patientId, table.day, table.at, table.filedIn),
    index().on(table.patientId, table.changedIn),
  ],
);

const ofEntry = () =>
  uuid()
    .notNull()
    .references(() => entries.id, { onDelete: 'cascade' });

/** Which entries an entry cites. */
export const entrySources = practiceTable(
  'entry_sources',
  { entryId: ofEntry(), sourceId: ofEntry() },
  (table) => [index().on(table.entryId), index().on(table.sourceId)],
);

/** The passages, facts and vectors of each current entry. */
export const entryIndexes = practiceTable('entry_indexes', {
  entryId: ofEntry().unique('entry_indexes_entry_id_unique'),
  extractor: text().notNull(),
  embedder: text().notNull(),
  embedded: boolean().notNull(),
  contents:
    sealed<Pick<EntryIndex, 'passages' | 'facts' | 'inputs'>>().notNull(),
  vectors: sealedBytes().notNull(),
});
