import { randomUUID } from 'node:crypto';
import type { ParsedRequestOf } from '@clinical-record/contract';
import { newKey, vaultOf } from '../platform/cipher.ts';
import type { Platform } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { audit } from './audit.ts';
import { issueLink } from './links.ts';
import { addMember } from './members.ts';
import { issueToken } from './tokens.ts';

type NewPractice = ParsedRequestOf<'createPractice'>['body'];

export async function createPractice(
  { db, keys, clock, settings, inPractice }: Platform,
  { name, adminName, adminEmail, sandbox }: NewPractice,
) {
  const practiceId = randomUUID();
  const key = newKey();
  await db.insert(practices).values({
    id: practiceId,
    wrappedKey: keys.wrap(practiceId, key),
    name: vaultOf(key).seal(practiceId, name),
    sandbox,
    createdAt: clock.now(),
  });
  return inPractice(practiceId, async (scope) => {
    const { id: adminId } = await addMember(scope, {
      displayName: adminName,
      email: adminEmail,
      role: 'admin',
      state: sandbox ? 'active' : 'invited',
    });
    await audit(scope, 'practice.created', { subjectId: adminId });
    const inviteUrl = await issueLink(scope, settings, adminId);
    const session = sandbox
      ? await issueToken(scope, adminId, 'session')
      : undefined;
    return { practiceId, adminId, inviteUrl, token: session?.token };
  });
}
