// Kills processes and restarts the database in the middle of work. Needs flite.
//   TEST_DATABASE_URL=postgres://… npx tsx tools/trials/faults.ts 'COMMAND THAT RESTARTS POSTGRESQL'
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { until } from '../../server/src/testing/until.ts';
import { speak } from '../speak.ts';
import { addPatient, withCluster, type Client } from './cluster.ts';

const restartDatabase = process.argv[2];
assert(restartDatabase, 'Give the command that restarts PostgreSQL.');

const NOTE = 'Cough for three days. The chest is clear. Review in one week.';
const DRAFTS = 20;

const speech = speak(NOTE);
const scan = await sharp({ text: { text: NOTE, dpi: 300 } })
  .negate()
  .png()
  .toBuffer();

const draftFrom = (
  client: Client,
  patientId: string,
  input: { text: string } | { recordingId: string },
) => client.call('createDraft', { body: { tool: 'scribe', patientId, input } });

/** A transcription, a scan and some drafts. Resolves to a check on how they ended. */
async function startWork(client: Client) {
  const patientId = await addPatient(client);
  const form = { patientId };
  const document = await client.call('uploadDocument', {
    form,
    file: { name: 'scan.png', bytes: scan },
  });
  const recording = await client.call('uploadRecording', {
    form,
    file: { name: 'visit.wav', bytes: speech },
  });
  const drafts = await Promise.all([
    draftFrom(client, patientId, { recordingId: recording.id }),
    ...Array.from({ length: DRAFTS - 1 }, () =>
      draftFrom(client, patientId, { text: NOTE }),
    ),
  ]);

  async function settled() {
    const states = [];
    for (const params of drafts) {
      const draft = await until(
        () => client.call('getDraft', { params }),
        ({ state }) => state !== 'generating',
      );
      states.push(draft.state);
    }
    const read = await until(
      () => client.call('getDocument', { params: document }),
      ({ state }) => state !== 'processing',
    );
    assert.equal(read.state, 'indexed');
    assert.equal(
      (await client.call('getRecording', { params: recording })).state,
      'done',
    );
    assert.equal(await countEntries(client, patientId), 1);
    return `${states.filter((state) => state === 'ready').length} of ${DRAFTS} drafts ready, the rest failed; scan and recording read once`;
  }
  return { patientId, drafts, settled };
}

const countEntries = async (client: Client, id: string) =>
  (await client.call('listEntries', { params: { id } })).items.length;

await withCluster(2, async ({ apis, workers, clients }) => {
  const [first, second] = clients as [Client, Client];

  const killed = await startWork(first);
  await Promise.all(workers.map(({ kill }) => kill()));
  await countEntries(first, killed.patientId);
  await Promise.all(workers.map(({ restart }) => restart()));
  console.log('Both workers killed:', await killed.settled());

  const restarted = await startWork(first);
  await promisify(exec)(restartDatabase);
  for (const { url } of [...apis, ...workers])
    await until(
      () => fetch(`${url}/health`),
      ({ ok }) => ok,
    );
  console.log('Database restarted:', await restarted.settled());

  const { patientId, drafts, settled } = await startWork(first);
  await settled();
  const approvals = drafts.map((params) =>
    first.send('approveDraft', { params }).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  await Promise.race(approvals).then(() => sleep(20));
  await apis[0]!.kill();
  const acknowledged = await Promise.all(approvals);
  for (const [index, params] of drafts.entries()) {
    const { state } = await second.call('getDraft', { params });
    if (acknowledged[index]) assert.equal(state, 'approved');
    await second.send('approveDraft', { params });
  }
  assert.equal(await countEntries(second, patientId), DRAFTS + 1);
  console.log(
    `API killed after ${acknowledged.filter(Boolean).length} of ${DRAFTS} approvals: none lost, and none doubled when all were sent again`,
  );
});
