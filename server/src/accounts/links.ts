import { randomUUID } from 'node:crypto';
import {
  AppError,
  type Platform,
  type Scope,
  type Settings,
} from '../platform/index.ts';
import { audit } from './audit.ts';
import { newRecoveryCodes, recoveryHash, stepOfCode } from './authenticator.ts';
import {
  acceptCode,
  beginAttempt,
  emailFingerprint,
  hashPassword,
  readCredential,
} from './credentials.ts';
import { getMember, updateMember } from './members.ts';
import { readPractice } from './read-practice.ts';
import { credentials } from './tables.ts';
import { findToken, issueToken, redeemToken, revokeTokens } from './tokens.ts';

type LinkPurpose = 'invite' | 'reset';

/** An invitation or, once that is accepted, a reset. It replaces the earlier link. */
export async function issueLink(
  scope: Scope,
  { publicUrl }: Settings,
  userId: string,
) {
  const purpose = (await readCredential(scope, userId)) ? 'reset' : 'invite';
  await revokeTokens(scope, userId, [purpose]);
  const { token } = await issueToken(scope, userId, purpose);
  await audit(scope, `${purpose}_link.issued`, { subjectId: userId });
  return `${publicUrl}/auth/${purpose}?token=${token}`;
}

export function unlessExpired<Value>(value: Value | undefined | false) {
  if (value) return value;
  throw new AppError(
    'not_found',
    'This link has expired or has already been used. Ask for a new one.',
  );
}

export async function readLink(
  platform: Platform,
  token: string,
  purpose: LinkPurpose,
) {
  const held = unlessExpired(await findToken(platform, token, purpose));
  return platform.inPractice(held.practiceId, async (scope) => ({
    member: await getMember(scope, held.userId),
    practice: await readPractice(scope),
  }));
}

const wrongCode = (message: string) =>
  new AppError('invalid', message, { code: message });

interface NewPassword {
  password: string;
  code: string;
}

export async function acceptInvite(
  platform: Platform,
  token: string,
  { password, code, secret }: NewPassword & { secret: string },
) {
  const lastCodeStep = stepOfCode(secret, code, platform.clock.now());
  if (!lastCodeStep)
    throw wrongCode('Enter the code that your authenticator app shows now.');
  const recoveryCodes = newRecoveryCodes();
  const secrets = {
    passwordHash: await hashPassword(password),
    authenticatorSecret: secret,
    recoveryHashes: recoveryCodes.map(recoveryHash),
  };

  async function enrol(scope: Scope, userId: string) {
    const id = randomUUID();
    const { email } = await getMember(scope, userId);
    const added = await scope.tx
      .insert(credentials)
      .values({
        id,
        userId,
        emailFingerprint: emailFingerprint(platform, email),
        secrets: scope.seal(id, secrets),
        lastCodeStep: lastCodeStep!,
      })
      .onConflictDoNothing()
      .returning({ id: credentials.id });
    if (added.length === 0)
      throw new AppError(
        'conflict',
        `${email} already signs in to a practice here. Ask for an invitation to another address.`,
      );
    await updateMember(scope, userId, { state: 'active' });
    await audit(scope, 'invite.accepted');
    const pass = await issueToken(scope, userId, 'pass');
    return { recoveryCodes, pass: pass.token };
  }
  return unlessExpired(await redeemToken(platform, token, 'invite', enrol));
}

/** Needs the second factor, so whoever made the link cannot use it. Ends every session. */
export async function resetPassword(
  platform: Platform,
  token: string,
  { password, code }: NewPassword,
) {
  const held = unlessExpired(await findToken(platform, token, 'reset'));
  const unlocked = await platform.inPractice(held.practiceId, (scope) =>
    beginAttempt(scope, held.userId),
  );
  if (!unlocked)
    throw wrongCode('Too many failed attempts. Try this link again later.');
  const passwordHash = await hashPassword(password);

  async function reset(scope: Scope, userId: string) {
    if (!(await acceptCode(scope, userId, code, { passwordHash })))
      throw wrongCode('That code is not right, or has already been used.');
    await revokeTokens(scope, userId);
    await audit(scope, 'password.reset');
    return (await issueToken(scope, userId, 'pass')).token;
  }
  return unlessExpired(await redeemToken(platform, token, 'reset', reset));
}
