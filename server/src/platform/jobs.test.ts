import { afterAll, expect, test, vi } from 'vitest';
import { createPractice } from '../accounts/practices.ts';
import { createStorage } from '../testing/storage.ts';
import { defineJob, openPlatform, readSettings } from './index.ts';

const storage = await createStorage();
const logs = [];
const { platform, close } = await openPlatform(readSettings(storage.env), {
  logStream: { write: (line) => logs.push(line) },
});

const ran = [];
const givenUp = [];
let gate = Promise.resolve();
const note = defineJob('note');
const doomed = defineJob('doomed', { retries: 0 });
await platform.jobs.start(
  {
    services: {},
    schedules: [],
    workers: [
      { job: note, run: ({ data }) => gate.then(() => ran.push(data.noteId)) },
      {
        job: doomed,
        run: () => Promise.reject(new Error('Zebediah has gout')),
        giveUp: async ({ data }) => givenUp.push(data.noteId),
      },
    ],
  },
  platform.inPractice,
);
afterAll(async () => {
  await platform.jobs.stop();
  await close();
  await storage.remove();
});

async function enqueuer() {
  const { practiceId } = await createPractice(platform, {
    name: 'Practice',
    adminName: 'Admin',
    adminEmail: 'admin@example.org',
    sandbox: true,
  });
  return (job, ids, then = () => {}) =>
    platform.inPractice(practiceId, async (scope) => {
      for (const noteId of ids) scope.enqueue(job, { noteId });
      then();
    });
}
const eventually = (check) => vi.waitFor(check, 20_000);

test('a job exists only if its transaction commits', async () => {
  const enqueue = await enqueuer();
  const rolledBack = enqueue(note, ['lost'], () => {
    throw new Error('rolled back');
  });
  await expect(rolledBack).rejects.toThrow('rolled back');
  await enqueue(note, ['kept']);
  await eventually(() => expect(ran).toEqual(['kept']));
}, 30_000);

test("a burst runs in order, and another practice's job does not wait for it", async () => {
  const [busy, quiet] = [await enqueuer(), await enqueuer()];
  const burst = Array.from({ length: 20 }, (_, index) => `busy ${index}`);
  let open;
  gate = new Promise((resolve) => (open = resolve));
  ran.length = 0;
  await busy(note, burst);
  await quiet(note, ['quiet']);
  open();
  await eventually(() => expect(ran).toHaveLength(21));
  expect(ran.indexOf('quiet')).toBeLessThan(2);
  expect(ran.filter((id) => id !== 'quiet')).toEqual(burst);
}, 30_000);

test("a failed job is given up, and its error's text is kept nowhere", async () => {
  await (
    await enqueuer()
  )(doomed, ['doomed']);
  await eventually(() => expect(givenUp).toEqual(['doomed']));
  const { rows } = await platform.db.execute('select * from pgboss.job');
  expect(logs.join()).toContain('job failed');
  expect(JSON.stringify([rows, logs])).not.toContain('Zebediah');
}, 30_000);
