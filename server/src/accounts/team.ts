import { eq } from 'drizzle-orm';
import { AppError, type Routes, type Scope } from '../platform/index.ts';
import { audit } from './audit.ts';
import type { AccountServices } from './hooks.ts';
import { issueLink } from './links.ts';
import { addMember, getMember, listMembers, updateMember } from './members.ts';
import { lockTeam } from './read-practice.ts';
import { credentials, deletionRequests, members } from './tables.ts';
import { revokeTokens } from './tokens.ts';

/**
 * An active admin, other than `userId`, who has not asked to leave. A practice
 * always has one: every change that could lose the last goes through here.
 */
export async function remainingAdmin(scope: Scope, userId: string) {
  await lockTeam(scope);
  const leaving = await scope.tx
    .select({ userId: deletionRequests.userId })
    .from(deletionRequests)
    .where(eq(deletionRequests.scope, 'account'));
  const gone = new Set([userId, ...leaving.map((request) => request.userId)]);
  const others = (await listMembers(scope)).filter(
    ({ id, state }) => state === 'active' && !gone.has(id),
  );
  const admin = others.find(({ role }) => role === 'admin');
  if (admin) return admin.id;
  throw new AppError(
    'conflict',
    others.length > 0
      ? 'A practice needs an admin. Make a colleague an admin first.'
      : "You are the practice's last member. Ask for the practice to be deleted instead.",
  );
}

export const teamRoutes: Routes<AccountServices> = {
  listTeam: async ({ inPractice }) => ({
    items: await inPractice(listMembers),
  }),

  inviteMember: ({ body, inPractice }, { settings }) =>
    inPractice(async (scope) => {
      await lockTeam(scope);
      const team = await listMembers(scope);
      if (team.some(({ email }) => email === body.email)) {
        const message = 'Someone on the team already has this email address.';
        throw new AppError('conflict', message, { email: message });
      }
      const member = await addMember(scope, { ...body, state: 'invited' });
      return { member, inviteUrl: await issueLink(scope, settings, member.id) };
    }),

  changeRole: ({ params, body: { role }, inPractice }) =>
    inPractice(async (scope) => {
      const member = await getMember(scope, params.id);
      if (role !== 'admin') await remainingAdmin(scope, member.id);
      await updateMember(scope, member.id, { role });
      await audit(scope, `member.made_${role}`, { subjectId: member.id });
      return { ...member, role };
    }),

  resetPassword: ({ params, inPractice }, { settings }) =>
    inPractice(async (scope) => {
      const { id } = await getMember(scope, params.id);
      return { resetUrl: await issueLink(scope, settings, id) };
    }),

  removeMember: ({ params, caller, inPractice }, { hooks }) =>
    inPractice(async (scope) => {
      const { id, state } = await getMember(scope, params.id);
      const admin = await remainingAdmin(scope, id);
      await updateMember(scope, id, { state: 'removed' });
      await revokeTokens(scope, id);
      await scope.tx.delete(credentials).where(eq(credentials.userId, id));
      await hooks.handOn(
        scope,
        id,
        id === caller.userId ? admin : caller.userId,
      );
      // Someone who never joined has signed nothing, so their name need not stay.
      if (state === 'invited')
        await scope.tx.delete(members).where(eq(members.id, id));
      await audit(scope, 'member.removed', { subjectId: id });
      return {};
    }),
};
