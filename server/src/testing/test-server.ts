import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Role } from '@clinical-record/contract';
import { addMember } from '../accounts/members.ts';
import { createPractice } from '../accounts/practices.ts';
import { issueToken } from '../accounts/tokens.ts';
import { startServer } from '../http/server.ts';
import { openModels, type ModelOptions, type Models } from '../models/index.ts';
import { readSettings, type Scope } from '../platform/index.ts';
import { copyBlankDatabase } from './blank-database.ts';
import { clientFor } from './client.ts';
import { createStorage, type Storage } from './storage.ts';

const OPERATOR_TOKEN = 'test-operator-token';
const TEN_YEARS_MS = 10 * 365 * 24 * 60 * 60 * 1000;

/** From below the ports that the system gives to outgoing connections, which could take it meanwhile. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  const isFree = await once(probe, 'listening').catch(() => false);
  if (!isFree) return freePort();
  await once(probe.close(), 'close');
  return port;
}

/** Keeps real time, plus however far a test has moved it on. */
function adjustableClock() {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    advance(milliseconds: number) {
      ahead += milliseconds;
    },
  };
}

const loaded = new Map<ModelOptions['speechModel'], Promise<Models>>();

/** Loading takes seconds, so one process's servers share the models, which end with it. */
async function loadModels(options: ModelOptions = {}) {
  const { speechModel } = options;
  if (!loaded.has(speechModel)) loaded.set(speechModel, openModels(options));
  return { ...(await loaded.get(speechModel)!), async close() {} };
}

/** The real server, with its real models. Given a `storage`, it leaves that in place. */
export async function startTestServer(
  env: NodeJS.ProcessEnv = {},
  storage?: Storage,
) {
  const place = storage ?? (await createStorage());
  if (!storage && !place.env.DATABASE_URL)
    await copyBlankDatabase(place.env.DATA_DIR);
  const settings = readSettings({
    ...place.env,
    PORT: String(await freePort()),
    MODELS_DIR: process.env.MODELS_DIR,
    MODELS_SOURCE: process.env.MODELS_SOURCE,
    LOG_LEVEL: 'info',
    SIGN_INS_PER_MINUTE: '10000',
    OPERATOR_TOKEN,
    ...env,
  });
  const clock = adjustableClock();
  const logs: string[] = [];
  function write(line: string) {
    logs.push(line);
    if (line.startsWith('{"level":50')) process.stderr.write(line);
  }
  const server = await startServer(settings, {
    clock,
    logStream: { write },
    loadModels,
  });
  const { services } = server;
  const url = settings.publicUrl;

  /** Their token outlasts any move of the clock. */
  async function signedIn(scope: Scope, userId: string) {
    const { token } = await issueToken(scope, userId, 'session', {
      lifetime: TEN_YEARS_MS,
    });
    return { ...clientFor(url, token), userId };
  }

  return {
    url,
    clock,
    logs,
    services,
    stranger: clientFor(url),
    operator: clientFor(url, OPERATOR_TOKEN),

    /** A new sandbox, as its admin sees it. */
    async practice() {
      const { practiceId, adminId } = await createPractice(services, {
        name: 'Test Practice',
        adminName: 'Dr Ada Admin',
        adminEmail: 'admin@example.org',
        sandbox: true,
      });
      const inPractice = <Result>(work: (scope: Scope) => Promise<Result>) =>
        services.inPractice(practiceId, work, adminId);
      return {
        ...(await inPractice((scope) => signedIn(scope, adminId))),
        practiceId,
        inPractice,
        colleague: (displayName = 'Dr Cole League', role: Role = 'clinician') =>
          inPractice(async (scope) => {
            const email = `${crypto.randomUUID()}@example.org`;
            const member = { displayName, email, role };
            const added = await addMember(scope, {
              ...member,
              state: 'active',
            });
            return signedIn(scope, added.id);
          }),
      };
    },

    /** Runs all scheduled work now. */
    async runSchedules() {
      for (const schedule of server.schedules) await schedule.run(services);
    },

    async close() {
      await server.close();
      if (!storage) await place.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
