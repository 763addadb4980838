import { afterAll } from 'vitest';
import { startTestServer } from './test-server.ts';

export { startTestServer };

/** One server for a whole test file: `const server = await serverForTests()`. */
export async function serverForTests(env?: NodeJS.ProcessEnv) {
  const server = await startTestServer(env);
  afterAll(server.close, 60_000);
  return server;
}
