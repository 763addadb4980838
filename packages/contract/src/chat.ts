import { z } from 'zod';
import { Citation, Statement, WhatWasRead } from './citations.ts';
import { ById, Id, Instant, listOf, PageQuery } from './common.ts';
import { Question } from './drafts.ts';
import type { Endpoints } from './endpoint.ts';
import { Flagged } from './findings.ts';

export const DrugLabel = z.object({
  setId: z.string(),
  product: z.string(),
  route: z.string(),
  uses: z.string(),
  contraindications: z.string().optional(),
  boxedWarning: z.string().optional(),
  interactions: z.string().optional(),
  /** True for the bundled summaries, false for a label's own text. */
  summary: z.boolean(),
});
export type DrugLabel = z.infer<typeof DrugLabel>;

export const ChatMessage = Flagged.extend({
  id: Id,
  role: z.enum(['user', 'ai']),
  /** A refusal's text is its reason. */
  text: z.string(),
  refused: z.boolean(),
  statements: z.array(Statement),
  citations: z.array(Citation),
  labels: z.array(DrugLabel),
  createdAt: Instant,
});
export type ChatMessage = z.infer<typeof ChatMessage>;

export const chatEndpoints = {
  ask: {
    method: 'POST',
    path: '/chat',
    summary: "Ask about a patient's record",
    body: z.object({ patientId: Id, text: Question }),
    reply: ChatMessage,
  },
  listMessages: {
    method: 'GET',
    path: '/patients/:id/chat',
    summary: 'My questions and their answers, newest first',
    params: ById,
    query: PageQuery,
    reply: listOf(ChatMessage),
  },
  getAnswerEvidence: {
    method: 'GET',
    path: '/chat/:id/evidence',
    summary: 'What was read for an answer',
    params: ById,
    reply: WhatWasRead,
  },
} as const satisfies Endpoints;
