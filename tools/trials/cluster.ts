import { addMember } from '../../server/src/accounts/members.ts';
import { createPractice } from '../../server/src/accounts/practices.ts';
import { issueToken } from '../../server/src/accounts/tokens.ts';
import { withPlatform } from '../../server/src/cli/with-platform.ts';
import { readSettings } from '../../server/src/platform/index.ts';
import { clientFor } from '../../server/src/testing/client.ts';
import { startCommand } from '../../server/src/testing/command.ts';
import { createStorage } from '../../server/src/testing/storage.ts';
import { freePort } from '../../server/src/testing/test-server.ts';

export type Client = ReturnType<typeof clientFor>;

async function startReplica(env: NodeJS.ProcessEnv, role: string) {
  const port = await freePort();
  const start = () =>
    startCommand({ ...env, PORT: `${port}`, PROCESS_ROLE: role });
  let running = start();
  await running.printed(/is running/);
  return {
    url: `http://127.0.0.1:${port}`,
    kill: () => running.stop('SIGKILL'),
    restart: () => (running = start()).printed(/is running/),
  };
}

const signUp = (env: NodeJS.ProcessEnv, clinicians: number) =>
  withPlatform(readSettings(env), async (platform) => {
    const { practiceId } = await createPractice(platform, {
      name: 'Trial',
      adminName: 'Admin',
      adminEmail: 'admin@example.org',
      sandbox: false,
    });
    return platform.inPractice(practiceId, async (scope) => {
      const tokens = [];
      for (let index = 0; index < clinicians; index++) {
        const { id } = await addMember(scope, {
          displayName: `Clinician ${index}`,
          email: `${index}@example.org`,
          role: 'admin',
          state: 'active',
        });
        tokens.push((await issueToken(scope, id, 'session')).token);
      }
      return tokens;
    });
  });

/** Two API and two worker processes on a new database of TEST_DATABASE_URL. */
async function startCluster(env: NodeJS.ProcessEnv, clinicians: number) {
  const tokens = await signUp(env, clinicians);
  const replicas = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map((role) => startReplica(env, role)),
  );
  const [apis, workers] = [replicas.slice(0, 2), replicas.slice(2)];
  const clients = tokens.map((token, index) =>
    clientFor(apis[index % 2]!.url, token),
  );
  return { apis, workers, clients };
}

export async function withCluster(
  clinicians: number,
  trial: (cluster: Awaited<ReturnType<typeof startCluster>>) => Promise<void>,
) {
  if (!process.env.TEST_DATABASE_URL)
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server.');
  const storage = await createStorage();
  const cluster = await startCluster(storage.env, clinicians);
  try {
    await trial(cluster);
  } finally {
    for (const { kill } of [...cluster.apis, ...cluster.workers]) await kill();
    await storage.remove();
  }
}

export const addPatient = async (client: Client, index = 0) =>
  (
    await client.call('createPatient', {
      body: {
        fullName: `Trial Patient ${index}`,
        dob: '1970-01-01',
        sex: 'unknown',
      },
    })
  ).id;
