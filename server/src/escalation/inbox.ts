import {
  Urgency,
  type Escalation,
  type EscalationQuery,
} from '@clinical-record/contract';
import { and, desc, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { readPeople } from '../accounts/index.ts';
import type { Caller, Scope } from '../platform/index.ts';
import { patients } from '../record/tables.ts';
import { escalations } from './tables.ts';

export function inBox(
  box: EscalationQuery['box'],
  { userId, role }: Caller,
  now: Date,
) {
  if (box === 'all') return undefined;
  if (box === 'raised') return eq(escalations.raisedBy, userId);
  const overdue = and(
    eq(escalations.state, 'open'),
    lt(escalations.dueAt, now),
  );
  const mine = eq(escalations.assignedTo, userId);
  return role === 'admin' ? or(mine, overdue) : mine;
}

const urgencyRank = sql`array_position(
  array[${sql.join(
    Urgency.options.map((name) => sql`${name}`),
    sql`, `,
  )}],
  ${escalations.urgency})`;

const ofListedPatient = and(
  eq(patients.id, escalations.patientId),
  isNull(patients.deletedAt),
);

/** Open ones by urgency and age; resolved ones, the latest first. */
export const listEscalationIds = ({ tx }: Scope, which: SQL | undefined) =>
  tx
    .select({ id: escalations.id, dueAt: escalations.dueAt })
    .from(escalations)
    .innerJoin(patients, ofListedPatient)
    .where(which)
    .orderBy(desc(escalations.resolvedAt), urgencyRank, escalations.createdAt);

/** In no particular order. */
export async function viewEscalations(scope: Scope, which: SQL) {
  const { tx, open, now } = scope;
  const personOf = await readPeople(scope);
  const rows = await tx
    .select({ row: escalations, patient: patients.details })
    .from(escalations)
    .innerJoin(patients, ofListedPatient)
    .where(which);

  return rows.map(({ row, patient }): Escalation => {
    const { note, findings, history } = open(row.id, row.details);
    return {
      ...row,
      patientName: open(row.patientId, patient).fullName,
      draftId: row.draftId ?? undefined,
      entryId: row.entryId ?? undefined,
      raisedBy: personOf(row.raisedBy),
      assignedTo: personOf(row.assignedTo),
      note,
      findings,
      resolution: history.find(({ action }) => action === 'resolved')?.comment,
      createdAt: row.createdAt.toISOString(),
      dueAt: row.dueAt.toISOString(),
      overdue: row.state === 'open' && row.dueAt < now,
      seenAt: row.seenAt?.toISOString(),
      resolvedAt: row.resolvedAt?.toISOString(),
      history: history.map(({ byId, toId, ...event }) => ({
        ...event,
        by: personOf(byId),
        to: toId ? personOf(toId) : undefined,
      })),
    };
  });
}

export async function markSeen({ tx, now }: Scope, userId: string, which: SQL) {
  await tx
    .update(escalations)
    .set({ seenAt: now })
    .where(
      and(
        which,
        eq(escalations.assignedTo, userId),
        isNull(escalations.seenAt),
      ),
    );
}
