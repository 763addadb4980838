import { eq, sql } from 'drizzle-orm';
import { vaultOf } from '../platform/cipher.ts';
import { AppError, found, type Platform } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { audit } from './audit.ts';
import { readCredential } from './credentials.ts';
import { issueLink } from './links.ts';
import { listMembers } from './members.ts';
import { subscriptionOf } from './subscription.ts';

function summaryOf({ keys }: Platform, row: typeof practices.$inferSelect) {
  const { id, sandbox, createdAt } = row;
  return {
    id,
    name: vaultOf(keys.unwrap(id, row.wrappedKey)).open(id, row.name),
    sandbox,
    ...subscriptionOf(row),
    createdAt: createdAt.toISOString(),
  };
}

export async function listPractices(platform: Platform) {
  const rows = await platform.db
    .select()
    .from(practices)
    .orderBy(practices.createdAt);
  return rows.map((row) => summaryOf(platform, row));
}

export const setSubscription = (
  platform: Platform,
  practiceId: string,
  active: boolean,
) =>
  platform.inPractice(practiceId, async (scope) => {
    // Ending it a second time does not restart the read-only period.
    const inactiveSince = active
      ? null
      : sql`coalesce(${practices.inactiveSince}, ${scope.now.toISOString()})`;
    const [row] = await scope.tx
      .update(practices)
      .set({ inactiveSince })
      .where(eq(practices.id, practiceId))
      .returning();
    await audit(scope, active ? 'subscription.started' : 'subscription.ended');
    return summaryOf(platform, row!);
  });

export const issueResetLink = (
  { inPractice, settings }: Platform,
  practiceId: string,
  email: string,
) =>
  inPractice(practiceId, async (scope) => {
    const team = await listMembers(scope);
    const { id } = found(
      team.find((member) => member.email === email),
      'team member',
    );
    // An invitation asks for no second factor, so it would let the operator in.
    const inUse = team.some(({ state }) => state === 'active');
    if (inUse && !(await readCredential(scope, id)))
      throw new AppError(
        'not_permitted',
        "This member has not accepted their invitation. Only the practice's admin can renew it.",
      );
    return issueLink(scope, settings, id);
  });
