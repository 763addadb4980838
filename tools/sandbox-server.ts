import { randomUUID } from 'node:crypto';
import { clientFor } from '../server/src/testing/client.ts';
import { startCommand } from '../server/src/testing/command.ts';
import { createStorage } from '../server/src/testing/storage.ts';
import { freePort } from '../server/src/testing/test-server.ts';

/** The real command on empty, temporary storage, and a sandbox's admin to call it as. */
export async function startSandboxServer(settings: NodeJS.ProcessEnv = {}) {
  const storage = await createStorage();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...storage.env,
    ...settings,
    PORT: `${port}`,
    OPERATOR_TOKEN: randomUUID(),
  };
  let running = startCommand(env);
  // The last thing that a first start prints, once its own work is done.
  await running.printed(/look around a sandbox/);

  const { token } = await clientFor(url, env.OPERATOR_TOKEN).call(
    'createPractice',
    {
      body: {
        name: 'Measuring',
        adminName: 'Admin',
        adminEmail: 'admin@example.org',
        sandbox: true,
      },
    },
  );
  return {
    env,
    client: clientFor(url, token),
    pid: () => running.pid,
    kill: () => running.stop('SIGKILL'),
    restart: () => (running = startCommand(env)).printed(/is running/),
    async close() {
      await running.stop('SIGKILL');
      await storage.remove();
    },
  };
}

export async function timed<Result>(work: () => Promise<Result>) {
  const start = performance.now();
  const result = await work();
  return { result, ms: performance.now() - start };
}

export const percentile = (values: number[], share: number) =>
  values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1]!;
