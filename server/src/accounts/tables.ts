import type { DeletionRequest, Role } from '@clinical-record/contract';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, practiceTable, sealed } from '../platform/index.ts';
import { currentPractice, ownRowsOnly } from '../platform/tables.ts';

export const members = practiceTable(
  'members',
  {
    details: sealed<{ displayName: string; email: string }>().notNull(),
    role: text().$type<Role>().notNull(),
    /** A removed member keeps their row, so that their approvals keep their name. */
    state: text().$type<'invited' | 'active' | 'removed'>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.practiceId)],
);

const member = () =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

export interface Secrets {
  passwordHash: string;
  authenticatorSecret: string;
  recoveryHashes: string[];
}

export const credentials = practiceTable('credentials', {
  userId: member().unique('credentials_user_id_unique'),
  emailFingerprint: text().notNull().unique('credentials_email_unique'),
  secrets: sealed<Secrets>().notNull(),
  /** The 30-second step of the last accepted code. No code works twice. */
  lastCodeStep: integer().notNull(),
  failures: integer().notNull().default(0),
  lockedUntil: moment(),
});

export type TokenPurpose = 'session' | 'code' | 'pass' | 'invite' | 'reset';

export const tokens = practiceTable(
  'tokens',
  {
    userId: member(),
    hash: text().notNull().unique(),
    purpose: text().$type<TokenPurpose>().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** No foreign key on the member: a finished request outlives them. */
export const deletionRequests = practiceTable('deletion_requests', {
  userId: uuid().notNull(),
  scope: text().$type<DeletionRequest['scope']>().notNull(),
  state: text().$type<DeletionRequest['state']>().notNull(),
  requestedAt: moment().notNull(),
  dueAt: moment().notNull(),
});

/** Ids only, and no foreign keys: it outlives what it describes. A trigger keeps it append-only. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    practiceId: uuid().notNull().default(currentPractice),
    at: moment().notNull(),
    actorId: uuid(),
    action: text().notNull(),
    patientId: uuid(),
    subjectId: uuid(),
  },
  (table) => [ownRowsOnly(), index().on(table.patientId, table.id)],
);
