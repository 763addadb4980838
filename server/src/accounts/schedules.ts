import { eq, lte } from 'drizzle-orm';
import { sweepFiles } from '../platform/files.ts';
import { listPracticeIds, type Schedule } from '../platform/index.ts';
import { completeDeletions } from './complete-deletions.ts';
import type { AccountServices } from './hooks.ts';
import { auditLog, tokens } from './tables.ts';

/** Leaves alone the folders of practices that this database has never held. */
async function sweepLeftovers(services: AccountServices) {
  const { db, clock, settings } = services;
  await db.delete(tokens).where(lte(tokens.expiresAt, clock.now()));
  const deleted = await db
    .select({ id: auditLog.practiceId })
    .from(auditLog)
    .where(eq(auditLog.action, 'practice.deleted'));
  const current = await listPracticeIds(services);
  for (const id of [...current, ...deleted.map(({ id }) => id)])
    await sweepFiles(db, settings.dataDir, id, clock.now());
}

export const accountSchedules: Schedule<AccountServices>[] = [
  { name: 'complete-deletions', cron: '5 * * * *', run: completeDeletions },
  { name: 'sweep-leftovers', cron: '35 3 * * *', run: sweepLeftovers },
];
