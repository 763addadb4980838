import type {
  ChatMessage,
  Draft,
  DraftContent,
  DraftRequest,
  DraftState,
  Finding,
  Tool,
  WhatWasRead,
} from '@clinical-record/contract';
import {
  bigint,
  boolean,
  index,
  integer,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, practiceTable, sealed } from '../platform/index.ts';
import { ofPatient } from '../record/tables.ts';
import type { Outcome } from './path.ts';
import type { Manuscript, Review } from './review.ts';

export interface DraftDetails {
  request: DraftRequest;
  title: string;
  occurredAt: string;
  transcript?: Draft['transcript'];
  refusalReason?: string;
  failureReason?: string;
  rejectReason?: string;
  /** Present once it has been written or refused. */
  text?: {
    writer: string;
    manuscript: Manuscript;
    content: DraftContent;
    byMeaning: Finding[];
    review: Review;
  };
}

export const drafts = practiceTable(
  'drafts',
  {
    patientId: ofPatient(),
    tool: text().$type<Tool>().notNull(),
    state: text().$type<DraftState>().notNull(),
    dismissed: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    details: sealed<DraftDetails>().notNull(),
    evidence: sealed<WhatWasRead>(),
    recordingId: uuid().unique('drafts_recording_id_unique'),
    entryId: uuid(),
    createdBy: uuid().notNull(),
    createdAt: moment().notNull(),
    /** When the time limit began to run. */
    startedAt: moment(),
    editedBy: uuid(),
    decidedBy: uuid(),
    decidedAt: moment(),
  },
  (table) => [index().on(table.patientId, table.state)],
);

export type DraftRow = typeof drafts.$inferSelect;

export const chatMessages = practiceTable(
  'chat_messages',
  {
    patientId: ofPatient(),
    userId: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    message: sealed<ChatMessage>().notNull(),
    /** On an answer: what "Save as note" turns into a draft. */
    outcome: sealed<Outcome & { question: string }>(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.patientId, table.userId, table.position)],
);
