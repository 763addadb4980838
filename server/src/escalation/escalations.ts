import { randomUUID } from 'node:crypto';
import { overdueAfterMinutes, type Finding } from '@clinical-record/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import { members } from '../accounts/tables.ts';
import { after, AppError, MINUTE, type Scope } from '../platform/index.ts';
import {
  escalations,
  type EscalationDetails,
  type EscalationRow,
  type StoredEvent,
} from './tables.ts';

/** Their rows stay locked, so nobody is removed between being chosen and being assigned. */
export const lockActiveMembers = ({ tx }: Scope) =>
  tx
    .select({ id: members.id, role: members.role })
    .from(members)
    .where(eq(members.state, 'active'))
    .orderBy(members.createdAt)
    .for('share');

export async function assertAssignable(scope: Scope, userId: string) {
  const active = await lockActiveMembers(scope);
  if (active.some(({ id }) => id === userId)) return;
  const message = 'Choose a colleague who can sign in to this practice.';
  throw new AppError('invalid', message, { assignedTo: message });
}

export const lockOpenEscalations = ({ tx }: Scope, which: SQL | undefined) =>
  tx
    .select()
    .from(escalations)
    .where(and(eq(escalations.state, 'open'), which))
    .orderBy(escalations.id)
    .for('update');

type Raised = Pick<
  typeof escalations.$inferInsert,
  | 'patientId'
  | 'draftId'
  | 'entryId'
  | 'fromHistory'
  | 'raisedBy'
  | 'assignedTo'
  | 'urgency'
> & { note: string; findings: Finding[] };

export async function raiseEscalation(
  scope: Scope,
  { note, findings, ...fields }: Raised,
) {
  const { tx, seal, now } = scope;
  const id = randomUUID();
  const raised: StoredEvent = {
    action: 'raised',
    at: now.toISOString(),
    byId: fields.raisedBy,
    toId: fields.assignedTo,
  };
  await tx.insert(escalations).values({
    ...fields,
    id,
    details: seal<EscalationDetails>(id, { note, findings, history: [raised] }),
    createdAt: now,
    dueAt: after(now, overdueAfterMinutes[fields.urgency] * MINUTE),
  });
  await audit(scope, 'escalation.raised', {
    patientId: fields.patientId,
    subjectId: id,
    actorId: fields.raisedBy,
  });
}

/** Resolves an escalation or passes it on, and adds the step to its history. */
export async function moveEscalation(
  scope: Scope,
  { id, patientId, details }: EscalationRow,
  event: Omit<StoredEvent, 'at'>,
) {
  const { tx, seal, open, now } = scope;
  const { history, ...rest } = open(id, details);
  const steps = [...history, { ...event, at: now.toISOString() }];
  const [row] = await tx
    .update(escalations)
    .set({
      details: seal(id, { ...rest, history: steps }),
      ...(event.toId
        ? { assignedTo: event.toId, seenAt: null }
        : { state: 'resolved', resolvedAt: now }),
    })
    .where(eq(escalations.id, id))
    .returning();
  await audit(scope, `escalation.${event.action}`, {
    patientId,
    subjectId: id,
  });
  return row!;
}

export async function handOn(scope: Scope, userId: string, toId: string) {
  const theirs = eq(escalations.assignedTo, userId);
  for (const row of await lockOpenEscalations(scope, theirs))
    await moveEscalation(scope, row, {
      action: 'handed_on',
      byId: userId,
      toId,
    });
}
