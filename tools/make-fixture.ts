// Stores this version's data as a backup, which every later release must open.
// Run it once for each release: npx tsx tools/make-fixture.ts
import { copyFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import product from '../package.json' with { type: 'json' };
import { backUp } from '../server/src/cli/backup.ts';
import { busyPractice } from '../server/src/testing/busy-practice.ts';
import { createStorage } from '../server/src/testing/storage.ts';
import { startTestServer } from '../server/src/testing/test-server.ts';

const folder = join(
  import.meta.dirname,
  '../server/src/testing/releases',
  product.version,
);
const storage = await createStorage({ embedded: true });
const server = await startTestServer({}, storage);
const { admin, ids } = await busyPractice(server).finally(server.close);

await rm(folder, { recursive: true, force: true });
await backUp(server.services.settings, folder);
await copyFile(storage.env.MASTER_KEY_FILE, join(folder, 'fixture.key'));
await writeFile(
  join(folder, 'ids.json'),
  `${JSON.stringify({ ...ids, admin: admin.userId }, null, 2)}\n`,
);
await storage.remove();
// A test server leaves its models running.
process.exit();
