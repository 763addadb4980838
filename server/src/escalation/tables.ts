import type {
  Escalation,
  EscalationEvent,
  Finding,
  Urgency,
} from '@clinical-record/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, practiceTable, sealed } from '../platform/index.ts';
import { ofPatient } from '../record/tables.ts';

export interface StoredEvent extends Omit<EscalationEvent, 'by' | 'to'> {
  byId: string;
  toId?: string;
}

export interface EscalationDetails {
  note: string;
  findings: Finding[];
  history: StoredEvent[];
}

export const escalations = practiceTable(
  'escalations',
  {
    patientId: ofPatient(),
    draftId: uuid(),
    entryId: uuid(),
    /** Raised by old or undated text, so a later entry can close it. */
    fromHistory: boolean().notNull().default(false),
    raisedBy: uuid().notNull(),
    assignedTo: uuid().notNull(),
    urgency: text().$type<Urgency>().notNull(),
    state: text().$type<Escalation['state']>().notNull().default('open'),
    details: sealed<EscalationDetails>().notNull(),
    createdAt: moment().notNull(),
    dueAt: moment().notNull(),
    seenAt: moment(),
    resolvedAt: moment(),
  },
  (table) => [
    index().on(table.patientId),
    index().on(table.practiceId, table.state),
    uniqueIndex('escalations_one_open_per_draft')
      .on(table.draftId)
      .where(sql`state = 'open'`),
  ],
);

export type EscalationRow = typeof escalations.$inferSelect;
