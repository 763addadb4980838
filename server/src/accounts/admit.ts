import { timingSafeEqual } from 'node:crypto';
import type { Endpoint } from '@clinical-record/contract';
import { and, eq } from 'drizzle-orm';
import { vaultOf } from '../platform/cipher.ts';
import { AppError, type Caller, type Platform } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { enforceSubscription } from './subscription.ts';
import { members, tokens } from './tables.ts';
import { isLive, sha256 } from './tokens.ts';

const bearerIn = (authorization = '') =>
  /^bearer +(.+)$/i.exec(authorization)?.[1] ?? '';

export function admitOperator({ settings }: Platform, authorization?: string) {
  if (!settings.operatorToken)
    throw new AppError(
      'not_found',
      "The operator's calls are off. Set OPERATOR_TOKEN, or use the command line.",
    );
  const digest = (token: string) => Buffer.from(sha256(token));
  const given = digest(bearerIn(authorization));
  if (!timingSafeEqual(given, digest(settings.operatorToken)))
    throw new AppError('signed_out', "This call needs the operator's token.");
}

/** Read on every request, so that a removal or a new role counts at once. */
export async function admitMember(
  { db, keys, clock }: Platform,
  endpoint: Endpoint,
  authorization?: string,
): Promise<Caller> {
  const now = clock.now();
  const [session] = await db
    .select({
      tokenId: tokens.id,
      userId: members.id,
      practiceId: members.practiceId,
      role: members.role,
      details: members.details,
      wrappedKey: practices.wrappedKey,
      inactiveSince: practices.inactiveSince,
    })
    .from(tokens)
    .innerJoin(members, eq(members.id, tokens.userId))
    .innerJoin(practices, eq(practices.id, members.practiceId))
    .where(
      and(
        isLive(bearerIn(authorization), 'session', now),
        eq(members.state, 'active'),
      ),
    );
  if (!session) throw new AppError('signed_out', 'Sign in to continue.');

  const { details, wrappedKey, inactiveSince, ...caller } = session;
  if (endpoint.access === 'admin' && caller.role !== 'admin')
    throw new AppError('not_permitted', 'Only an admin can do this.');
  enforceSubscription(endpoint, inactiveSince, now);
  const vault = vaultOf(keys.unwrap(caller.practiceId, wrappedKey));
  const { displayName } = vault.open(caller.userId, details);
  return { ...caller, displayName };
}
