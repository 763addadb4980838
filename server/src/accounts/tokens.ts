import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray } from 'drizzle-orm';
import {
  after,
  DAY,
  HOUR,
  MINUTE,
  type Platform,
  type Scope,
} from '../platform/index.ts';
import { tokens, type TokenPurpose } from './tables.ts';

const lifetimes: Record<TokenPurpose, number> = {
  session: 30 * DAY,
  code: 2 * MINUTE,
  pass: 15 * MINUTE,
  invite: 7 * DAY,
  reset: 24 * HOUR,
};

export const sha256 = (text: string) =>
  createHash('sha256').update(text).digest('base64url');

/** `binding` must be presented with the token. Only a hash of the two is stored. */
export async function issueToken(
  scope: Scope,
  userId: string,
  purpose: TokenPurpose,
  { binding = '', lifetime = lifetimes[purpose] } = {},
) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = after(scope.now, lifetime);
  await scope.tx.insert(tokens).values({
    id: randomUUID(),
    userId,
    purpose,
    hash: sha256(token + binding),
    expiresAt,
  });
  return { token, expiresAt };
}

export const isLive = (token: string, purpose: TokenPurpose, now: Date) =>
  and(
    eq(tokens.hash, sha256(token)),
    eq(tokens.purpose, purpose),
    gt(tokens.expiresAt, now),
  );

export async function findToken(
  { db, clock }: Platform,
  token: string,
  purpose: TokenPurpose,
) {
  const [row] = await db
    .select()
    .from(tokens)
    .where(isLive(token, purpose, clock.now()));
  return row;
}

/** False when another request has used it first. */
export async function spendToken({ tx }: Scope, id: string) {
  const spent = await tx.delete(tokens).where(eq(tokens.id, id)).returning();
  return spent.length > 0;
}

/** Spends a one-time token and acts as its holder. If `work` throws, it is not spent. */
export async function redeemToken<Result>(
  platform: Platform,
  token: string,
  purpose: TokenPurpose,
  work: (scope: Scope, userId: string) => Promise<Result>,
) {
  const held = await findToken(platform, token, purpose);
  if (!held) return;
  const { id, practiceId, userId } = held;
  return platform.inPractice(
    practiceId,
    async (scope) =>
      (await spendToken(scope, id)) ? work(scope, userId) : undefined,
    userId,
  );
}

export async function revokeTokens(
  { tx }: Scope,
  userId: string,
  purposes?: TokenPurpose[],
) {
  await tx
    .delete(tokens)
    .where(
      and(
        eq(tokens.userId, userId),
        purposes && inArray(tokens.purpose, purposes),
      ),
    );
}
