import { randomUUID } from 'node:crypto';
import { flaggedBy, type ChatMessage } from '@clinical-record/contract';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { after, found, MINUTE, type Scope } from '../../platform/index.ts';
import { findPatient } from '../../record/patients.ts';
import type { Outcome } from '../path.ts';
import { chatMessages } from '../tables.ts';

const CONVERSATION_MS = 30 * MINUTE;
const QUESTIONS_REMEMBERED = 3;

/** Each clinician has their own chat with each patient's record. */
export interface Chat {
  patientId: string;
  userId: string;
}

const inChat = ({ patientId, userId }: Chat) =>
  and(eq(chatMessages.patientId, patientId), eq(chatMessages.userId, userId));

const { id, message, position } = chatMessages;

export async function readMessages(
  { tx, open }: Scope,
  chat: Chat,
  count: number,
  before?: string,
) {
  const earlier = sql`${position} < (select position from chat_messages where id = ${before})`;
  const rows = await tx
    .select({ id, message })
    .from(chatMessages)
    .where(and(inChat(chat), before ? earlier : undefined))
    .orderBy(desc(position))
    .limit(count);
  return rows.map((row) => open(row.id, row.message));
}

/** Oldest first. */
export async function recentQuestions({ tx, open, now }: Scope, chat: Chat) {
  const rows = await tx
    .select({ id, message })
    .from(chatMessages)
    .where(
      and(
        inChat(chat),
        isNull(chatMessages.outcome),
        gt(chatMessages.createdAt, after(now, -CONVERSATION_MS)),
      ),
    )
    .orderBy(desc(position))
    .limit(QUESTIONS_REMEMBERED);
  return rows.map((row) => open(row.id, row.message).text).reverse();
}

export async function saveExchange(
  { tx, seal, now }: Scope,
  chat: Chat,
  outcome: Outcome & { question: string },
  reply: Omit<ChatMessage, 'id' | 'role' | 'createdAt'>,
) {
  const createdAt = now.toISOString();
  const asked: ChatMessage = {
    ...flaggedBy([]),
    id: randomUUID(),
    role: 'user',
    text: outcome.question,
    refused: false,
    statements: [],
    citations: [],
    labels: [],
    createdAt,
  };
  const answer: ChatMessage = {
    ...reply,
    id: randomUUID(),
    role: 'ai',
    createdAt,
  };
  const rowOf = (each: ChatMessage) => ({
    ...chat,
    id: each.id,
    message: seal(each.id, each),
    createdAt: now,
  });
  await tx
    .insert(chatMessages)
    .values([
      rowOf(asked),
      { ...rowOf(answer), outcome: seal(answer.id, outcome) },
    ]);
  return answer;
}

export async function findOutcome(
  scope: Scope,
  messageId: string,
  userId: string,
  patientId?: string,
) {
  const [row] = await scope.tx
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(id, messageId),
        eq(chatMessages.userId, userId),
        patientId ? eq(chatMessages.patientId, patientId) : undefined,
      ),
    );
  const outcome = found(row?.outcome ?? undefined, 'answer');
  const patient = await findPatient(scope, row!.patientId);
  return { ...scope.open(messageId, outcome), patientId: patient.id };
}
