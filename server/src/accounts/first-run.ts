import { and, desc, eq } from 'drizzle-orm';
import { after, DAY, type Platform } from '../platform/index.ts';
import { practices } from '../platform/tables.ts';
import { audit } from './audit.ts';
import type { AccountServices } from './hooks.ts';
import { unlessExpired } from './links.ts';
import { createPractice } from './practices.ts';
import { readPractice } from './read-practice.ts';
import { auditLog, members } from './tables.ts';
import { findToken, issueToken, revokeTokens, sha256 } from './tokens.ts';

const SEEDED = 'sandbox.seeded';

/** Whether anyone has yet joined a practice that is not a sandbox. */
export async function isSetUp({ db }: Platform) {
  const joined = await db
    .select({ id: members.id })
    .from(members)
    .innerJoin(practices, eq(practices.id, members.practiceId))
    .where(and(eq(members.state, 'active'), eq(practices.sandbox, false)))
    .limit(1);
  return joined.length > 0;
}

/** Signed, not stored: there is no practice yet to store it in. */
const setupToken = ({ keys }: Platform, expires: number) =>
  `${expires}.${keys.fingerprint(`setup ${expires}`)}`;

export function setupLink(platform: Platform) {
  const expires = after(platform.clock.now(), DAY).getTime();
  const token = setupToken(platform, expires);
  return `${platform.settings.publicUrl}/auth/setup?token=${token}`;
}

export async function checkSetupToken(platform: Platform, token: string) {
  const expires = Number.parseInt(token);
  unlessExpired(
    sha256(token) === sha256(setupToken(platform, expires)) &&
      expires > platform.clock.now().getTime() &&
      !(await isSetUp(platform)),
  );
}

async function createSampleSandbox(services: AccountServices) {
  const { practiceId, adminId } = await createPractice(services, {
    name: 'Sample Practice',
    adminName: 'Dr Sample',
    adminEmail: 'sample@example.org',
    sandbox: true,
  });
  await services.hooks.seedSandbox(practiceId, adminId);
  await services.inPractice(
    practiceId,
    (scope) => audit(scope, SEEDED),
    adminId,
  );
  return { practiceId, adminId };
}

async function findSampleSandbox({ db }: Platform) {
  const [sandbox] = await db
    .select({ practiceId: members.practiceId, adminId: members.id })
    .from(auditLog)
    .innerJoin(members, eq(members.id, auditLog.actorId))
    .where(and(eq(auditLog.action, SEEDED), eq(members.state, 'active')))
    .orderBy(desc(auditLog.id))
    .limit(1);
  return sandbox;
}

/** A one-time way into the sandbox of fictional patients, made on first use. */
export async function sandboxLink(services: AccountServices) {
  const { practiceId, adminId } =
    (await findSampleSandbox(services)) ??
    (await createSampleSandbox(services));
  const { token } = await services.inPractice(practiceId, async (scope) => {
    await revokeTokens(scope, adminId, ['pass']);
    return issueToken(scope, adminId, 'pass', { lifetime: DAY });
  });
  return `${services.settings.publicUrl}/auth/sandbox?token=${token}`;
}

/** A link must never sign its reader in to someone else's real practice. */
export async function checkSandboxPass(platform: Platform, token: string) {
  const pass = unlessExpired(await findToken(platform, token, 'pass'));
  const practice = await platform.inPractice(pass.practiceId, readPractice);
  unlessExpired(practice.sandbox);
}
