import { rm } from 'node:fs/promises';
import { and, eq, lte } from 'drizzle-orm';
import { filesFolder } from '../platform/files.ts';
import type { Scope } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { audit } from './audit.ts';
import type { AccountServices } from './hooks.ts';
import { lockTeam } from './read-practice.ts';
import { deletionRequests, members } from './tables.ts';
import { remainingAdmin } from './team.ts';

async function eraseAccount(
  scope: Scope,
  { hooks }: AccountServices,
  userId: string,
) {
  const successor = await remainingAdmin(scope, userId);
  // First, so that nothing can be assigned to them after theirs are handed on.
  await scope.tx.delete(members).where(eq(members.id, userId));
  await hooks.handOn(scope, userId, successor);
  await hooks.erasePerson(scope, userId);
  await audit(scope, 'account.deleted', { subjectId: userId });
}

/** Every row cascades from the practice's own, which also holds its key. */
async function erasePractice(
  scope: Scope,
  { hooks, jobs, settings }: AccountServices,
) {
  const { tx, practiceId, afterCommit } = scope;
  await audit(scope, 'practice.deleted');
  await tx.delete(practices).where(eq(practices.id, practiceId));
  const folder = filesFolder(settings.dataDir, practiceId);
  afterCommit(() => hooks.forgetPractice(practiceId));
  afterCommit(() => rm(folder, { recursive: true, force: true }));
  afterCommit(() => jobs.discard(practiceId));
}

export async function completeDeletions(services: AccountServices) {
  const { db, clock, inPractice, log } = services;
  const due = await db
    .select()
    .from(deletionRequests)
    .where(
      and(
        eq(deletionRequests.state, 'requested'),
        lte(deletionRequests.dueAt, clock.now()),
      ),
    )
    .orderBy(deletionRequests.scope);

  for (const { id, practiceId, userId, scope: extent } of due)
    await inPractice(practiceId, async (scope) => {
      await lockTeam(scope);
      const [uncancelled] = await scope.tx
        .update(deletionRequests)
        .set({ state: 'done' })
        .where(eq(deletionRequests.id, id))
        .returning();
      if (!uncancelled) return;
      if (extent === 'account') await eraseAccount(scope, services, userId);
      else await erasePractice(scope, services);
    }).catch((err) => log.error({ err, id }, 'deletion failed, to be retried'));
}
