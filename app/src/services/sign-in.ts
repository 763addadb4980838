import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { t } from '@/localization';
import {
  currentSession,
  endSession,
  restoreSession,
  startSession,
} from '@/store/session';
import { call } from './api';
import { authBrowser, type Attempt } from './auth-browser';
import { ownFailure } from './failure';
import { isSafeServer, serverUrl } from './server-url';

async function challengeFor(verifier: string) {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    verifier,
    {
      encoding: CryptoEncoding.BASE64,
    },
  );
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

async function finish(
  { state, codeVerifier }: Attempt,
  reply: URLSearchParams,
) {
  const code = reply.get('code');
  if (!code || reply.get('state') !== state)
    throw new Error(t('auth.notFinished'));
  const { redirectUri } = authBrowser;
  const { token } = await call('exchangeCode', {
    body: { code, codeVerifier, redirectUri },
  });
  await startSession(token, await call('getProfile', {}, { token }));
}

/** Opens the hosted page, and exchanges its one-time code with PKCE. */
export async function signIn() {
  if (!isSafeServer(serverUrl)) throw ownFailure('unsafe_server');
  const attempt = {
    state: randomUUID(),
    codeVerifier: randomUUID() + randomUUID(),
  };
  const query = new URLSearchParams({
    redirect_uri: authBrowser.redirectUri,
    code_challenge: await challengeFor(attempt.codeVerifier),
    state: attempt.state,
  });
  const reply = await authBrowser.open(
    `${serverUrl}/auth/authorize?${query}`,
    attempt,
  );
  if (reply) await finish(attempt, reply);
}

/** At launch: the stored sign-in, or the one that the hosted page has just sent back. */
export async function resumeSignIn() {
  const { query, attempt } = authBrowser.arrival();
  if (attempt && query.has('code')) return finish(attempt, query);
  await restoreSession();
  if (query.has('signin')) {
    await signOut('expired');
    await signIn();
  }
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut(because?: Parameters<typeof endSession>[0]) {
  if (!currentSession()) return;
  const revoked = call('signOut', {}, { timeout: 3_000 }).catch(
    () => undefined,
  );
  await endSession(because);
  await revoked;
}
