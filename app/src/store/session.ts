import type { Profile } from '@clinical-record/contract';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { forgetRecords } from '@/services/offline-copies';
import { queryClient } from '@/services/query-client';
import { secrets } from '@/utils/storage/secrets';
import { openAccount, type Account } from './account';
import { noteActivity } from './activity';

/** The profile, and when by the device's clock the server last vouched for it. */
type Standing = { profile: Profile; checkedAt: number };
export type Session = Account & Standing & { token: string };

type State = {
  session?: Session;
  endedBecause?: 'expired' | 'idle';
  /** They have read the inactive-subscription message and gone on to view records. */
  readOnlyAccepted?: boolean;
};

const STANDING = 'standing';

export const useSessionState = create<State>(() => ({}));
export const currentSession = () => useSessionState.getState().session;

export const SessionContext = createContext<Session | undefined>(undefined);

/** For screens that only a signed-in person reaches. */
export const useSession = () => useContext(SessionContext)!;

function leave(endedBecause?: State['endedBecause']) {
  useSessionState.setState({ endedBecause }, true);
  queryClient.clear();
}

/** Opens the account, and leaves it when another tab ends the sign-in. */
async function enter(userId: string) {
  const account = await openAccount(userId);
  const { vault } = account;
  vault.onChangeElsewhere(async (name) => {
    const ended = name === STANDING && !(await vault.readItem(name));
    if (ended && currentSession()?.vault === vault) leave();
  });
  return account;
}

export async function restoreSession() {
  const saved = await secrets.get('session');
  if (!saved) return;
  const { token, userId } = JSON.parse(saved);
  const account = await enter(userId);
  const standing = await account.vault.readItem<Standing>(STANDING);
  if (standing)
    useSessionState.setState({ session: { token, ...account, ...standing } });
}

export async function startSession(token: string, profile: Profile) {
  const account = await enter(profile.id);
  await secrets.set('session', JSON.stringify({ token, userId: profile.id }));
  noteActivity();
  await keepStanding({ token, ...account }, profile);
}

export async function keepStanding(
  signedIn: Account & { token: string },
  profile: Profile,
) {
  const standing = { profile, checkedAt: Date.now() };
  useSessionState.setState({
    session: { ...signedIn, ...standing },
    endedBecause: undefined,
  });
  await signedIn.vault.writeItem(STANDING, standing);
}

/**
 * Signing out wipes the account from the device. When a sign-in ends by itself
 * the records go, and unsent dictation and edits wait for the next one.
 */
export async function endSession(endedBecause?: State['endedBecause']) {
  const session = currentSession();
  if (!session) return;
  leave(endedBecause);
  await secrets.remove('session');
  await session.vault.removeItem(STANDING);
  await (endedBecause ? forgetRecords(session.vault) : session.vault.destroy());
}
