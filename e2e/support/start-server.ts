import { randomUUID } from 'node:crypto';
import { startCommand } from '../../server/src/testing/command.ts';
import { createStorage } from '../../server/src/testing/storage.ts';
import { freePort } from '../../server/src/testing/test-server.ts';

/** The real command's first run, on empty storage. Tests find it by the environment. */
export default async function startServer() {
  process.env.OPERATOR_TOKEN = randomUUID();
  const storage = await createStorage();
  const server = startCommand({
    ...storage.env,
    PORT: String(await freePort()),
    ACCOUNT_URL: 'https://accounts.example.org',
  });
  process.env.SANDBOX_LINK = await server.printed(/http\S+\/sandbox\S+(?=\n)/);

  return async () => {
    await server.stop('SIGTERM');
    await storage.remove();
  };
}
