// 200 clinicians reading and writing among 10,000 patients, then 50 questions at once.
//   TEST_DATABASE_URL=postgres://… npx tsx tools/trials/load.ts [seconds]
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { percentile } from '../sandbox-server.ts';
import { addPatient, withCluster, type Client } from './cluster.ts';

const CLINICIANS = 200;
const PATIENTS = 10_000;
const QUESTIONS = 50;
const SECONDS = Number(process.argv[2] ?? 300);

const timings = new Map<string, number[]>();
const errors: string[] = [];

async function timed(name: string, request: () => Promise<unknown>) {
  const start = performance.now();
  await request().catch((error) => errors.push(`${name}: ${error.message}`));
  if (!timings.has(name)) timings.set(name, []);
  timings.get(name)!.push(performance.now() - start);
}

const writeNote = (client: Client, id: string) =>
  client.call('addEntry', {
    params: { id },
    body: {
      kind: 'note',
      title: 'Review',
      body: `Blood pressure ${randomInt(120, 160)}/80. Feels well. Continue ramipril 5 mg daily. Review in three months.`,
      occurredAt: '2025-01-01',
    },
  });

/** Finds a patient and opens their record. One visit in five writes a note. */
async function visit(client: Client, patients: string[]) {
  const index = randomInt(patients.length);
  const params = { id: patients[index]! };
  const query = { q: `patient ${index}` };
  await timed('read', () => client.call('listPatients', { query }));
  for (const name of [
    'getPatient',
    'listEntries',
    'listPendingDrafts',
  ] as const)
    await timed('read', () => client.call(name, { params }));
  if (randomInt(5) === 0)
    await timed('write', () => writeNote(client, params.id));
}

await withCluster(CLINICIANS, async ({ clients }) => {
  const patients: string[] = [];
  await Promise.all(
    clients.slice(0, 4).map(async (client, first) => {
      for (let index = first; index < PATIENTS; index += 4)
        patients[index] = await addPatient(client, index);
    }),
  );

  const end = Date.now() + SECONDS * 1000;
  await Promise.all(
    clients.map(async (client) => {
      while (await sleep(randomInt(20_000)).then(() => Date.now() < end))
        await visit(client, patients);
    }),
  );

  const asked = patients.slice(0, QUESTIONS);
  for (const id of asked) await writeNote(clients[0]!, id);
  let answered = false;
  const questions = Promise.all(
    asked.map((patientId, index) =>
      timed('question', () =>
        clients[index]!.call('ask', {
          body: { patientId, text: 'How was the patient feeling at review?' },
        }),
      ),
    ),
  ).then(() => (answered = true));
  const params = { id: patients[0]! };
  while (!answered)
    await timed('read during questions', () =>
      clients[0]!.call('listEntries', { params }),
    );
  await questions;
});

console.table(
  [...timings].map(([name, all]) => {
    const at = (share: number) => Math.round(percentile(all, share));
    return { name, count: all.length, p50: at(0.5), p95: at(0.95), max: at(1) };
  }),
);
console.log(`Times are in ms. Errors: ${errors.length}`, ...new Set(errors));
process.exitCode = errors.length > 0 ? 1 : 0;
