import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { AppError, found, type Handler } from '../platform/index.ts';
import { audit } from './audit.ts';
import { readPeople } from './members.ts';
import { auditLog } from './tables.ts';

export const listAccess: Handler<'listAccess', unknown> = ({
  params: { id: patientId },
  query: { cursor, limit },
  inPractice,
}) =>
  inPractice(async (scope) => {
    if (cursor && !/^\d{1,15}$/.test(cursor))
      throw new AppError('invalid', 'Load the list again from its start.');
    const rows = await scope.tx
      .select()
      .from(auditLog)
      .where(
        and(
          eq(auditLog.patientId, patientId),
          isNotNull(auditLog.actorId),
          cursor ? lt(auditLog.id, Number(cursor)) : undefined,
        ),
      )
      .orderBy(desc(auditLog.id))
      .limit(limit + 1);
    // Creating a patient is audited, so one without a row is not this practice's.
    found(rows[0], 'patient');
    await audit(scope, 'access_log.read', { subjectId: patientId });

    const personOf = await readPeople(scope);
    const items = rows.slice(0, limit).map(({ id, at, actorId, action }) => ({
      id: String(id),
      at: at.toISOString(),
      by: personOf(actorId!),
      action,
    }));
    const nextCursor = rows.length > limit ? items.at(-1)!.id : undefined;
    return { items, nextCursor };
  });
