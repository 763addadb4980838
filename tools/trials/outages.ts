// Runs a server whose language model is down, then fills its disk.
//   npx tsx tools/trials/outages.ts EMPTY_FOLDER_ON_A_FILE_SYSTEM_OF_300_MB
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { appendFileSync, rmSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { newRecord } from '../../server/src/testing/record.ts';
import { freePort } from '../../server/src/testing/test-server.ts';
import { startSandboxServer } from '../sandbox-server.ts';

const MEGABYTE = 1024 * 1024;
const folder = process.argv[2];
assert(folder, 'Name a folder on a small file system.');
const freeBytes = () => statfsSync(folder).bavail * statfsSync(folder).bsize;
assert(freeBytes() < 1024 * MEGABYTE, 'This file system is too large to fill.');

const filler = join(folder, 'filler');

const { client, kill, restart, close } = await startSandboxServer({
  DATA_DIR: join(folder, 'data'),
  WRITER_URL: `http://127.0.0.1:${await freePort()}/v1`,
  WRITER_MODEL: 'absent',
});
const record = await newRecord(client);
const acknowledged: string[] = [];
async function write() {
  acknowledged.push((await record.type('Start ramipril 5 mg daily.')).id);
}
async function assertReadable() {
  const filed = (await record.timeline()).map(({ id }) => id);
  assert.deepEqual(filed.toSorted(), acknowledged.toSorted());
  assert((await record.search('ramipril')).length > 0);
}

try {
  await write();
  const { state, failureReason } = await record.dictate('Dry cough.');
  assert.equal(state, 'failed');
  await assert.rejects(record.ask('Current medications?'), { status: 503 });
  await assertReadable();
  console.log(`Writer down: "${failureReason}" The record stayed readable.`);

  const tooMuch = randomBytes(freeBytes() + MEGABYTE);
  const begun = Array.from({ length: 20 }, write);
  const writes = Promise.allSettled(begun);
  await Promise.race(begun);
  assert.throws(() => appendFileSync(filler, tooMuch), { code: 'ENOSPC' });
  for (const outcome of await writes)
    if (outcome.status === 'rejected') assert.equal(outcome.reason.status, 503);
  await assertReadable();
  await assert.rejects(write(), { status: 503, message: /out of storage/ });
  await kill();
  await restart();
  await assertReadable();
  console.log(
    `Disk filled during 20 writes: the ${acknowledged.length - 1} acknowledged were kept, and readable after a kill too.`,
  );

  rmSync(filler);
  await write();
  await assertReadable();
  console.log('Space freed: writing resumed without a restart.');
} finally {
  await close();
}
