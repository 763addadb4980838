import { limits } from '@clinical-record/contract';
import dayjs from 'dayjs';
import { t } from '@/localization';
import { useOnline } from '@/store/connection';
import { useSession, type Session } from '@/store/session';
import { toast } from '@/utils/toast';

/** `unverified`: the server has not been reached for the whole viewing window. */
export type Access = 'full' | 'readOnly' | 'ended' | 'unverified';

export function accessOf({
  profile,
  checkedAt,
}: Pick<Session, 'profile' | 'checkedAt'>): Access {
  const now = dayjs();
  if (now.diff(checkedAt, 'day') >= limits.readOnlyDays) return 'unverified';
  if (profile.subscriptionActive) return 'full';
  return profile.readOnlyUntil && now.isBefore(profile.readOnlyUntil)
    ? 'readOnly'
    : 'ended';
}

export const useReadOnly = () => accessOf(useSession()) !== 'full';

/**
 * For controls that change the record or use AI. `unavailable` greys them, and
 * `guard(action)` runs the action or explains why it cannot.
 */
export function useGuard({ worksOffline = false } = {}) {
  const readOnly = useReadOnly();
  const offline = !useOnline() && !worksOffline;
  const reason = readOnly
    ? t('failure.read_only')
    : offline
      ? t('failure.offline')
      : undefined;
  return {
    reason,
    unavailable: reason !== undefined,
    guard: (action: () => unknown) => () =>
      void (reason ? toast.problem(reason) : action()),
  };
}
