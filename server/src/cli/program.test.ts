import { randomBytes } from 'node:crypto';
import { appendFile, cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { browserFor, PASSWORD } from '../testing/browser.ts';
import { busyPractice, PRIVATE_WORDS } from '../testing/busy-practice.ts';
import { clientFor } from '../testing/client.ts';
import { startTestServer } from '../testing/index.ts';
import { createStorage } from '../testing/storage.ts';
import { filesHolding } from '../testing/stored.ts';
import { createProgram } from './program.ts';

const made = [];
afterAll(() => Promise.all(made.map((storage) => storage.remove())));

async function storageWith(env, options) {
  const storage = await createStorage(options);
  made.push(storage);
  return { ...storage, env: { ...storage.env, ...env } };
}

async function run({ env }, ...words) {
  const lines = [];
  await createProgram({ MODELS_DIR: process.env.MODELS_DIR, ...env }, (line) =>
    lines.push(line),
  ).parseAsync(words, { from: 'user' });
  return lines.join('\n');
}

async function serving(storage, work) {
  const server = await startTestServer({}, storage);
  return work(server).finally(server.close);
}

const original = await storageWith();
const { MASTER_KEY_FILE } = original.env;
const backup = join(original.folder, 'backup');

async function recordAsSeen(server, { admin, ids }) {
  const client = clientFor(server.url, admin.token);
  const page = await client.send('getDocumentPage', {
    params: { id: ids.documents, page: 1 },
  });
  return {
    entries: await client.call('listEntries', { params: { id: ids.patients } }),
    hits: await client.call('search', {
      query: { patientId: ids.patients, q: 'metformin' },
    }),
    page: [
      page.status,
      Buffer.from(await page.arrayBuffer()).toString('base64'),
    ],
  };
}

const { practice, before, secret } = await serving(original, async (server) => {
  const practice = await busyPractice(server);
  const { inviteUrl } = await practice.admin.call('inviteMember', {
    body: { displayName: 'Dr Nia', email: 'nia@example.org' },
  });
  // So that her first code has lapsed by the time she next signs in.
  server.clock.advance(-120_000);
  const { secret } = await browserFor(server).acceptInvite(inviteUrl);
  return { practice, secret, before: await recordAsSeen(server, practice) };
});
await run(original, 'backup', backup);

const expectSameRecord = (storage) =>
  serving(storage, async (server) => {
    expect(before.page[0]).toBe(200);
    expect(await recordAsSeen(server, practice)).toEqual(before);
    const { signIn, nextCode } = browserFor(server);
    const nia = await signIn({
      email: 'nia@example.org',
      password: PASSWORD,
      code: nextCode(secret),
    });
    await nia.call('ask', {
      body: { patientId: practice.ids.patients, text: 'Allergies?' },
    });
  });

async function restored(options) {
  const storage = await storageWith({ MASTER_KEY_FILE }, options);
  await run(storage, 'restore', backup);
  return storage;
}

describe('a backup', () => {
  test('holds nothing readable, and restores the same entries, files and search', async () => {
    expect(await filesHolding(backup, PRIVATE_WORDS)).toEqual([]);
    const storage = await restored();
    await expectSameRecord(storage);
    expect(await run(storage, 'verify-index')).toBe('2 of 2 entries agree.');
  });

  test('never overwrites another backup, or a practice', async () => {
    await expect(run(original, 'backup', backup)).rejects.toThrow('not empty');
    await expect(run(original, 'restore', backup)).rejects.toThrow(
      'already holds',
    );
  });

  test('is refused when damaged, unfinished or without its key', async () => {
    const damaged = join(original.folder, 'damaged');
    await cp(backup, damaged, { recursive: true });
    await appendFile(join(damaged, 'rows.jsonl'), ' ');
    await expect(run(original, 'restore', damaged)).rejects.toThrow('damaged');
    await expect(run(original, 'restore', original.folder)).rejects.toThrow(
      'finished backup',
    );
    await expect(run(await storageWith(), 'restore', backup)).rejects.toThrow(
      'key is missing',
    );
  });
});

test('after rotation the new key opens everything, and the old one nothing', async () => {
  const storage = await restored();
  const next = join(storage.folder, 'next.key');
  await expect(run(storage, 'rotate-key', MASTER_KEY_FILE)).rejects.toThrow(
    'already exists',
  );
  await run(storage, 'rotate-key', next);
  await expect(startTestServer({}, storage)).rejects.toThrow('not the one');
  await expectSameRecord({ env: { ...storage.env, MASTER_KEY_FILE: next } });
});

test('a missing or malformed key stops the start', async () => {
  const file = join(original.folder, 'other.key');
  const start = () => startTestServer({ MASTER_KEY_FILE: file }, original);
  await expect(start()).rejects.toThrow('master key is missing');
  await writeFile(file, randomBytes(8).toString('base64'));
  await expect(start()).rejects.toThrow('not a master key');
});

test('no command changes the key under a running server', () =>
  serving(original, () =>
    expect(
      run(original, 'rotate-key', join(original.folder, 'next.key')),
    ).rejects.toThrow('Stop'),
  ));

test.runIf(process.env.TEST_DATABASE_URL)(
  'the embedded database moves to PostgreSQL',
  async () => {
    const { env } = await restored({ embedded: true });
    const storage = await storageWith({
      DATA_DIR: env.DATA_DIR,
      MASTER_KEY_FILE,
    });
    await run(storage, 'move-to-postgres');
    await expectSameRecord(storage);
  },
);

test('commands create a practice, renew its invitation and end its subscription', async () => {
  const created = await run(
    original,
    'create-practice',
    'Elm Surgery',
    'Dr Elm',
    'elm@example.org',
  );
  const { practiceId, ...rest } = JSON.parse(created);
  expect(Object.keys(rest)).toEqual(['inviteUrl']);
  expect(
    await run(original, 'reset-link', practiceId, 'ELM@example.org'),
  ).toContain('/auth/invite');
  await run(original, 'subscription', practiceId, 'inactive');
  expect(JSON.parse(await run(original, 'list-practices'))).toContainEqual(
    expect.objectContaining({ name: 'Elm Surgery', subscriptionActive: false }),
  );
  await expect(run(original, 'subscription', 'elm', 'active')).rejects.toThrow(
    "not a practice's id",
  );
});
