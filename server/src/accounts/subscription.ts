import { limits, type Endpoint } from '@clinical-record/contract';
import { after, AppError, DAY } from '../platform/index.ts';

const readOnlyUntil = (inactiveSince: Date) =>
  after(inactiveSince, limits.readOnlyDays * DAY);

export const subscriptionOf = (practice: { inactiveSince: Date | null }) => ({
  subscriptionActive: !practice.inactiveSince,
  readOnlyUntil: practice.inactiveSince
    ? readOnlyUntil(practice.inactiveSince).toISOString()
    : undefined,
});

export function enforceSubscription(
  { method, evenIfInactive }: Endpoint,
  inactiveSince: Date | null,
  now: Date,
) {
  if (!inactiveSince || evenIfInactive) return;
  const viewable = now < readOnlyUntil(inactiveSince);
  if (viewable && method === 'GET') return;
  throw new AppError(
    'subscription_inactive',
    viewable
      ? 'The subscription is inactive, so the record is read-only. Renew it in account management.'
      : `The subscription has been inactive for over ${limits.readOnlyDays} days. Renew it in account management to see the record again.`,
  );
}
