import type { Scope, Settings } from '../platform/index.ts';
import { issueToken, revokeTokens } from './tokens.ts';

/** A new link replaces the member's earlier one. */
export async function issueLink(
  scope: Scope,
  { publicUrl }: Settings,
  userId: string,
  purpose: 'invite' | 'reset',
) {
  await revokeTokens(scope, userId, [purpose]);
  const { token } = await issueToken(scope, userId, purpose);
  return `${publicUrl}/auth/${purpose}?token=${token}`;
}
