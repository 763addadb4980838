import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { auditLog, members } from '../accounts/tables.ts';
import { busyPractice, PRIVATE_WORDS } from '../testing/busy-practice.ts';
import { serverForTests } from '../testing/index.ts';
import { filesHolding, tablesHolding } from '../testing/stored.ts';

const server = await serverForTests();
const { services } = server;
const { admin, colleague, ids } = await busyPractice(server);
const outsider = await server.practice();
const refusal = (text) => ({
  cause: { message: expect.stringContaining(text) },
});

test('no name, text, address or token is readable at rest, in a log or in a metric', async () => {
  const found = await admin.send('listPatients', {
    query: { q: 'Quillfeather' },
  });
  expect(await found.text()).toContain('Odile');
  expect(found.headers.get('cache-control')).toBe('no-store');
  await fetch(`${server.url}/Quillfeather?q=Quillfeather`);
  const failure = await services.db
    .execute(sql`select ${'beekeeping'}::int`)
    .catch((error) => error);
  services.log.warn(failure);
  services.log.warn({ err: failure }, failure.message);
  const metrics = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${server.operator.token}` },
  }).then((response) => response.text());
  expect(metrics).toContain('route="/patients/:id/entries"');

  const secrets = [
    ...PRIVATE_WORDS,
    '1961-03-09',
    'admin@example.org',
    admin.token,
  ];
  expect(await filesHolding(services.settings.dataDir, secrets)).toEqual([]);
  for (const secret of secrets) {
    expect(await tablesHolding(services, secret)).toEqual([]);
    expect(
      await tablesHolding(services, Buffer.from(secret).toString('hex')),
    ).toEqual([]);
    expect(server.logs.join() + metrics).not.toContain(secret);
  }
});

test('a value opens only in its own row and practice, and not once altered', async () => {
  const sealed = await admin.inPractice(async ({ seal }) =>
    seal('row', 'text'),
  );
  const open = (practice, row, value) =>
    practice.inPractice(async (scope) => scope.open(row, value));
  expect(await open(admin, 'row', sealed)).toBe('text');
  await expect(open(admin, 'other row', sealed)).rejects.toThrow(
    'authenticate',
  );
  await expect(open(outsider, 'row', sealed)).rejects.toThrow('authenticate');
  sealed[13] ^= 1;
  await expect(open(admin, 'row', sealed)).rejects.toThrow('authenticate');
});

describe('row-level security', () => {
  test('is on for every table', async () => {
    const { rows } = await services.db.execute(
      sql`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
    );
    expect(rows).toEqual([]);
  });

  test("hides another practice's rows from a query with no condition", async () => {
    const { rows: tables } = await services.db.execute(sql`
      select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = 'practice_id'`);
    expect(tables.length).toBeGreaterThan(10);
    for (const { name } of tables) {
      const { rows } = await outsider.inPractice(({ tx }) =>
        tx.execute(sql`select practice_id from ${sql.identifier(name)}`),
      );
      expect(JSON.stringify(rows)).not.toContain(admin.practiceId);
    }
  });

  test("refuses to write another practice's rows, or to read the keys and the queue", async () => {
    const attempt = (work) =>
      expect(outsider.inPractice(({ tx }) => work(tx))).rejects;
    await attempt((tx) =>
      tx.update(members).set({ practiceId: admin.practiceId }),
    ).toMatchObject(refusal('row-level security'));
    for (const table of ['server_keys', 'pgboss.job'])
      await attempt((tx) => tx.execute(`select from ${table}`)).toMatchObject(
        refusal('permission denied'),
      );
  });
});

describe('the audit log', () => {
  test("cannot be changed, even by the tables' owner", async () => {
    const { db } = services;
    for (const change of [
      db.delete(auditLog),
      db.update(auditLog).set({ action: '' }),
      db.execute('truncate audit_log'),
    ])
      await expect(change).rejects.toMatchObject(refusal('append-only'));
  });

  test('counts a polled read once for each reader', async () => {
    const read = (client) =>
      client.call('getEntry', { params: { id: ids.entries } });
    for (const client of [admin, admin, colleague, admin]) await read(client);
    expect(
      await services.db.$count(auditLog, eq(auditLog.action, 'entry.read')),
    ).toBe(2);
  });

  test('tells an admin who opened a record, newest first and page by page', async () => {
    const params = { id: ids.patients };
    await colleague.call('getPatient', { params });
    const all = await admin.call('listAccess', {
      params,
      query: { limit: 200 },
    });
    expect(all.items[0].by.displayName).toBe('Dr Wrenfield');
    expect(all.items.at(-1).action).toBe('patient.created');

    const first = await admin.call('listAccess', {
      params,
      query: { limit: 2 },
    });
    const second = await admin.call('listAccess', {
      params,
      query: { limit: 2, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items]).toEqual(all.items.slice(0, 4));
  });
});
