import type { Handler, Platform } from '../platform/index.ts';
import { pendingDeletions } from './deletion-requests.ts';
import { getMember } from './members.ts';
import { readPractice } from './read-practice.ts';
import { subscriptionOf } from './subscription.ts';

export const getProfile: Handler<'getProfile', Platform> = (
  { caller, inPractice },
  { settings },
) =>
  inPractice(async (scope) => {
    const practice = await readPractice(scope);
    const [deletionRequest] = await pendingDeletions(scope, caller.userId);
    return {
      ...(await getMember(scope, caller.userId)),
      ...subscriptionOf(practice),
      practiceId: practice.id,
      practiceName: practice.name,
      sandbox: practice.sandbox,
      subscriptionCheckedAt: scope.now.toISOString(),
      accountUrl: settings.accountUrl,
      deletionRequest,
    };
  });
