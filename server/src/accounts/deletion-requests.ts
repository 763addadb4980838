import { randomUUID } from 'node:crypto';
import { limits, type DeletionRequest } from '@clinical-record/contract';
import { and, desc, eq, or } from 'drizzle-orm';
import {
  after,
  AppError,
  DAY,
  found,
  type Caller,
  type Routes,
  type Scope,
} from '../platform/index.ts';
import { audit } from './audit.ts';
import { lockTeam } from './read-practice.ts';
import { deletionRequests } from './tables.ts';
import { remainingAdmin } from './team.ts';

const present = (
  row: typeof deletionRequests.$inferSelect,
): DeletionRequest => ({
  ...row,
  requestedAt: row.requestedAt.toISOString(),
  dueAt: row.dueAt.toISOString(),
});

/** The waiting requests that would delete this person: the practice's, then their own. */
export async function pendingDeletions({ tx }: Scope, userId: string) {
  const { state, scope } = deletionRequests;
  const rows = await tx
    .select()
    .from(deletionRequests)
    .where(
      and(
        eq(state, 'requested'),
        or(eq(scope, 'practice'), eq(deletionRequests.userId, userId)),
      ),
    )
    .orderBy(desc(scope));
  return rows.map(present);
}

function checkMayDecide({ role }: Caller, extent: DeletionRequest['scope']) {
  if (extent === 'practice' && role !== 'admin')
    throw new AppError(
      'not_permitted',
      "Only an admin can decide on the practice's deletion.",
    );
}

export const deletionRoutes: Routes<unknown> = {
  requestDeletion: ({ body: { scope: extent }, caller, inPractice }) =>
    inPractice(async (scope) => {
      checkMayDecide(caller, extent);
      await lockTeam(scope);
      const pending = await pendingDeletions(scope, caller.userId);
      const earlier = pending.find((request) => request.scope === extent);
      if (earlier) return earlier;
      if (extent === 'account') await remainingAdmin(scope, caller.userId);

      const [request] = await scope.tx
        .insert(deletionRequests)
        .values({
          id: randomUUID(),
          userId: caller.userId,
          scope: extent,
          state: 'requested',
          requestedAt: scope.now,
          dueAt: after(scope.now, limits.practiceDeletionGraceDays * DAY),
        })
        .returning();
      await audit(scope, `${extent}.deletion_requested`);
      return present(request!);
    }),

  cancelDeletion: ({ params, caller, inPractice }) =>
    inPractice(async (scope) => {
      await lockTeam(scope);
      const pending = await pendingDeletions(scope, caller.userId);
      const request = found(
        pending.find(({ id }) => id === params.id),
        'deletion request',
      );
      checkMayDecide(caller, request.scope);
      await scope.tx
        .delete(deletionRequests)
        .where(eq(deletionRequests.id, request.id));
      await audit(scope, `${request.scope}.deletion_cancelled`);
      return {};
    }),
};
