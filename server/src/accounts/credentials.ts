import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import {
  after,
  DAY,
  MINUTE,
  type Platform,
  type Scope,
} from '../platform/index.ts';
import { audit } from './audit.ts';
import { recoveryHash, stepOfCode } from './authenticator.ts';
import { credentials, type Secrets } from './tables.ts';

export const MAX_FAILURES = 5;
const FIRST_LOCK_MINUTES = 15;

/** Argon2id. The same password typed on another keyboard gives the same bytes. */
export const hashPassword = (password: string) =>
  hash(password.normalize('NFKC'));

export const passwordMatches = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize('NFKC'));

export const emailFingerprint = ({ keys }: Platform, email: string) =>
  keys.fingerprint(`email ${email}`);

/** Locks the row, so that simultaneous attempts are counted one by one. */
export async function readCredential({ tx, open }: Scope, userId: string) {
  const [row] = await tx
    .select()
    .from(credentials)
    .where(eq(credentials.userId, userId))
    .for('update');
  return row && { ...row, secrets: open(row.id, row.secrets) };
}

const update = (
  { tx }: Scope,
  id: string,
  change: Partial<typeof credentials.$inferInsert>,
) => tx.update(credentials).set(change).where(eq(credentials.id, id));

/**
 * Counts an attempt as failed until `acceptCode` says otherwise, so that slow
 * password checks run in parallel cannot outrun the lock. Nothing while locked.
 */
export async function beginAttempt(scope: Scope, userId: string) {
  const credential = await readCredential(scope, userId);
  if (!credential) return;
  if (credential.lockedUntil && credential.lockedUntil > scope.now) return;
  const failures = credential.failures + 1;
  const lock = FIRST_LOCK_MINUTES * MINUTE * 2 ** (failures - MAX_FAILURES);
  const lockedUntil =
    failures < MAX_FAILURES ? null : after(scope.now, Math.min(lock, DAY));
  await update(scope, credential.id, { failures, lockedUntil });
  return credential.secrets;
}

/** Spends an authenticator or recovery code and, if it is good, applies `change`. */
export async function acceptCode(
  scope: Scope,
  userId: string,
  code: string,
  change: Partial<Secrets> = {},
) {
  const credential = await readCredential(scope, userId);
  if (!credential) return false;
  const { id, secrets, lastCodeStep } = credential;

  const step = stepOfCode(secrets.authenticatorSecret, code, scope.now) ?? 0;
  const recoveryHashes = secrets.recoveryHashes.filter(
    (stored) => stored !== recoveryHash(code),
  );
  const recovered = recoveryHashes.length < secrets.recoveryHashes.length;
  if (step <= lastCodeStep && !recovered) return false;

  await update(scope, id, {
    secrets: scope.seal(id, { ...secrets, recoveryHashes, ...change }),
    lastCodeStep: Math.max(step, lastCodeStep),
    failures: 0,
    lockedUntil: null,
  });
  if (recovered) await audit(scope, 'recovery_code.used');
  return true;
}
