import { eq } from 'drizzle-orm';
import {
  AppError,
  type Handler,
  type Platform,
  type Settings,
} from '../platform/index.ts';
import { LOOPBACK_HOSTS } from '../platform/settings.ts';
import { audit } from './audit.ts';
import {
  acceptCode,
  beginAttempt,
  emailFingerprint,
  hashPassword,
  passwordMatches,
} from './credentials.ts';
import { credentials } from './tables.ts';
import { issueToken, redeemToken, sha256, spendToken } from './tokens.ts';

export const APP_SCHEME = 'clinicalrecord:';

/** What the app asks for, by RFC 7636 and RFC 8252. */
export interface Authorization {
  redirectUri: string;
  challenge: string;
}

/** The phone app, and the web app under each name that this server has. */
export function redirectUris({ publicUrl }: Settings) {
  const own = new URL(publicUrl);
  const names = LOOPBACK_HOSTS.includes(own.hostname)
    ? LOOPBACK_HOSTS
    : [own.hostname];
  return [
    `${APP_SCHEME}//auth`,
    ...names.map((hostname) => Object.assign(new URL(own), { hostname }).href),
  ];
}

const bindingOf = ({ challenge, redirectUri }: Authorization) =>
  ` ${challenge} ${redirectUri}`;

interface SignInForm {
  email: string;
  password: string;
  code: string;
}

/** The one-time code, or nothing. Every kind of failure looks the same. */
export async function signIn(
  platform: Platform,
  { email, password, code }: SignInForm,
  authorization: Authorization,
) {
  const [account] = await platform.db
    .select({ practiceId: credentials.practiceId, userId: credentials.userId })
    .from(credentials)
    .where(eq(credentials.emailFingerprint, emailFingerprint(platform, email)));
  const secrets =
    account &&
    (await platform.inPractice(account.practiceId, (scope) =>
      beginAttempt(scope, account.userId),
    ));
  // Hashing takes as long as checking, so the time taken does not give a name away.
  const matches = secrets
    ? await passwordMatches(secrets.passwordHash, password)
    : await hashPassword(password).then(() => false);
  if (!account) return;

  const { practiceId, userId } = account;
  return platform.inPractice(
    practiceId,
    async (scope) => {
      if (matches && (await acceptCode(scope, userId, code))) {
        const binding = bindingOf(authorization);
        return (await issueToken(scope, userId, 'code', { binding })).token;
      }
      await audit(scope, secrets ? 'sign_in.failed' : 'sign_in.locked');
    },
    userId,
  );
}

/** A pass stands in for the form once, after an invitation or a sandbox link. */
export const signInWithPass = (
  platform: Platform,
  pass: string,
  authorization: Authorization,
) =>
  redeemToken(platform, pass, 'pass', async (scope, userId) => {
    const binding = bindingOf(authorization);
    return (await issueToken(scope, userId, 'code', { binding })).token;
  });

export const exchangeCode: Handler<'exchangeCode', Platform> = async (
  { body: { code, codeVerifier, redirectUri } },
  platform,
) => {
  const bound =
    code + bindingOf({ challenge: sha256(codeVerifier), redirectUri });
  const session = await redeemToken(
    platform,
    bound,
    'code',
    async (scope, userId) => {
      await audit(scope, 'sign_in.completed');
      return issueToken(scope, userId, 'session');
    },
  );
  if (!session)
    throw new AppError('invalid', 'This sign-in has expired. Sign in again.');
  return { token: session.token, expiresAt: session.expiresAt.toISOString() };
};

export const signOut: Handler<'signOut', Platform> = ({ caller, inPractice }) =>
  inPractice(async (scope) => {
    await spendToken(scope, caller.tokenId);
    await audit(scope, 'sign_out.completed');
    return {};
  });
