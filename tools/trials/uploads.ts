// Sends cut-off and oversized uploads, while another clinician goes on reading.
//   prlimit --data=2000000000 npx tsx tools/trials/uploads.ts
import assert from 'node:assert/strict';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { newRecord } from '../../server/src/testing/record.ts';
import { until } from '../../server/src/testing/until.ts';
import { memoryOf } from '../bench/meter.ts';
import { startSandboxServer, timed } from '../sandbox-server.ts';
import { oversizedDocuments, oversizedRecordings } from './oversized.ts';

const CUT_OFF_UPLOADS = 40;

const { client, env, pid, close } = await startSandboxServer();
const record = await newRecord(client);
const form = { patientId: record.patient.id };

/** Promises 20 MB, sends half and hangs up. */
async function cutOff() {
  const upload = request(`http://127.0.0.1:${env.PORT}/documents`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': 20_000_000,
    },
  }).on('error', () => {});
  upload.write(
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
  );
  await new Promise((sent) => upload.write(Buffer.alloc(10_000_000), sent));
  upload.destroy();
}

async function send(kind: 'Document' | 'Recording', bytes: Uint8Array) {
  const file = { name: 'upload', bytes };
  const response = await client.send(`upload${kind}`, { form, file });
  const params = (await response.json()) as { id: string; message: string };
  assert(response.status < 500, params.message);
  if (!response.ok) return `${response.status}: ${params.message}`;
  const { state, reason } = await until(
    () => client.call(`get${kind}`, { params }),
    ({ state }) => state !== 'processing' && state !== 'transcribing',
  );
  return `${state}: ${reason}`;
}

async function report(name: string, work: () => Promise<string>) {
  let [peak, slowest, done] = [0, 0, false];
  const outcome = timed(work).finally(() => (done = true));
  async function watch() {
    for (; !done; await sleep(200)) {
      peak = Math.max(peak, memoryOf(pid()));
      slowest = Math.max(slowest, (await timed(record.timeline)).ms);
    }
  }
  const [{ result, ms }] = await Promise.all([outcome, watch()]);
  console.log(
    `${name} → ${result} (${Math.round(ms / 1000)} s, peak ${peak} MB, slowest read ${Math.round(slowest)} ms)`,
  );
}

try {
  console.log(`Idle: ${memoryOf(pid())} MB`);
  await report(`${CUT_OFF_UPLOADS} cut-off uploads`, async () => {
    for (let count = 0; count < CUT_OFF_UPLOADS; count++) await cutOff();
    const { items } = await client.call('listDocuments', record);
    return `${items.length} stored`;
  });
  for (const [kind, files] of [
    ['Recording', oversizedRecordings],
    ['Document', oversizedDocuments],
  ] as const)
    for (const [name, make] of Object.entries(files)) {
      const bytes = await make();
      await report(name, () => send(kind, bytes));
    }
} finally {
  await close();
}
