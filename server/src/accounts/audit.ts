import { desc, eq } from 'drizzle-orm';
import { after, MINUTE, type Scope } from '../platform/index.ts';
import { auditLog } from './tables.ts';

const READING = /\.(read|listed)$/;
const ONE_VISIT = 10 * MINUTE;
const ROWS_TO_RECALL = 20;

interface About {
  patientId?: string;
  /** The entry, draft, document or member acted on. */
  subjectId?: string;
  /** By default, whoever made the request. */
  actorId?: string;
}

/** An open screen polls. One row for the visit keeps the access log readable. */
async function isRepeat({ tx, now }: Scope, action: string, about: About) {
  if (!about.patientId || !READING.test(action)) return false;
  const { at, actorId, subjectId } = auditLog;
  const latest = await tx
    .select({ at, actorId, subjectId, action: auditLog.action })
    .from(auditLog)
    .where(eq(auditLog.patientId, about.patientId))
    .orderBy(desc(auditLog.id))
    .limit(ROWS_TO_RECALL);
  return latest.some(
    (row) =>
      row.action === action &&
      row.actorId === about.actorId &&
      row.subjectId === (about.subjectId ?? null) &&
      now < after(row.at, ONE_VISIT),
  );
}

/** Commits with the work that it records. An action reads like `draft.approved`. */
export async function audit(
  scope: Scope,
  action: `${string}.${string}`,
  about: About = {},
) {
  const row = { actorId: scope.actorId, ...about };
  if (await isRepeat(scope, action, row)) return;
  await scope.tx.insert(auditLog).values({ at: scope.now, action, ...row });
}
