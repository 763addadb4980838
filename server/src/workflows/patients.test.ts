import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../platform/index.ts';
import { serverForTests } from '../testing/index.ts';
import { daysAgo, newRecord } from '../testing/record.ts';

const server = await serverForTests();
const me = await server.practice();

test('search ignores case, accents, spacing and name order, and pages in name order', async () => {
  const admin = await server.practice();
  for (const fullName of ['Zoë van der Berg', "Seán O'Brien", 'Amir Berg'])
    await newRecord(admin, {
      fullName,
      identifier: `${fullName.length} 55 01`,
    });
  const names = async (query) =>
    (await admin.call('listPatients', { query })).items.map((p) => p.fullName);

  expect(await names({ q: 'BERG, zoe' })).toEqual(['Zoë van der Berg']);
  expect(await names({ q: 'vanderberg' })).toEqual(['Zoë van der Berg']);
  expect(await names({ q: ' obrien  sean' })).toEqual(["Seán O'Brien"]);
  expect(await names({ q: '95501' })).toEqual(['Amir Berg']);
  const { nextCursor } = await admin.call('listPatients', {
    query: { limit: 2 },
  });
  expect(await names({ cursor: nextCursor })).toEqual(['Zoë van der Berg']);
});

test('letters with a stroke, and ligatures, are found as they are typed without', async () => {
  const { patient } = await newRecord(me, { fullName: 'Michał Sørensen-Weiß' });
  const query = { q: 'michal sorensen weiss' };
  expect((await me.call('listPatients', { query })).items).toEqual([patient]);
});

test('an edit retires an allergy, and never one that the editor has not seen', async () => {
  const latex = { substance: 'Latex', reaction: 'Rash', severity: 'mild' };
  const { patient, params } = await newRecord(me, { allergies: [latex] });
  const edit = (allergies) =>
    me.call('editPatient', { params, body: { ...patient, allergies } });

  expect(
    await edit([{ substance: 'Codeine', severity: 'severe' }]),
  ).toMatchObject({
    allergies: [{ substance: 'Codeine' }],
    retiredAllergies: [latex],
  });
  await expect(edit([latex])).rejects.toMatchObject({ code: 'conflict' });
});

test('the timeline runs by when things happened, then by filing', async () => {
  const record = await newRecord(me);
  const day = daysAgo(9);
  for (const [body, occurredAt] of [
    ['afternoon', `${day}T15:00:00-08:00`],
    ['untimed', day],
    ['morning', `${day}T08:00:00-08:00`],
    ['untimed, filed later', day],
    ['long ago', '2011-02-03'],
  ])
    await record.type(body, 0, { occurredAt });

  const bodies = [];
  let cursor;
  do {
    const query = { limit: 2, ...(cursor && { cursor }) };
    const page = await me.call('listEntries', { params: record.params, query });
    bodies.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor;
  } while (cursor);
  expect(bodies).toEqual([
    'untimed, filed later',
    'untimed',
    'afternoon',
    'morning',
    'long ago',
  ]);
});

test("a request never returns another patient's text", async () => {
  const places = ['Ushuaia', 'Timbuktu', 'Kamchatka'];
  const records = [];
  for (const place of places) {
    const record = await newRecord(me);
    await record.type(
      `Fever after travel to ${place}. Start paracetamol 1 g as needed.`,
      40,
    );
    records.push(record);
  }
  const questions = fc.oneof(
    fc.constantFrom(
      'Any travel?',
      'Current medications?',
      'Summarise this patient',
      '¿Tiene fiebre?',
      '发烧吗',
    ),
    fc.string({ minLength: 1, unit: 'binary' }).filter((text) => text.trim()),
  );
  const holds = fc.asyncProperty(
    fc.nat(2),
    questions,
    async (own, question) => {
      const { search, ask } = records[own];
      const replies = JSON.stringify([
        await search(question),
        await ask(question),
      ]);
      for (const other of places.toSpliced(own, 1))
        expect(replies).not.toContain(other);
    },
  );
  await fc.assert(holds, { seed: 11, numRuns: 40 });
});

test.each(['', '  ', 'why '.repeat(2500)])(
  'a blank or overlong question gets a clear error',
  async (text) => {
    await expect((await newRecord(me)).ask(text)).rejects.toMatchObject({
      status: 400,
      fields: { text: expect.stringMatching(/question|at most/) },
    });
  },
);

test('no name or dictated phrase is readable in the data folder or the logs', async () => {
  const record = await newRecord(me, { fullName: 'Wilhelmina Quackenbush' });
  const draft = await record.dictate('Bitten by a capybara on Tuesday.');
  await me.call('approveDraft', { params: draft });
  await record.ask('What about the capybara?');
  await me.call('listPatients', { query: { q: 'Quackenbush' } });

  const telling = /quackenbush|capybara/i;
  const files = await readdir(server.services.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  for (const { parentPath, name } of files.filter((file) => file.isFile()))
    expect(
      telling.test(await readFile(join(parentPath, name), 'latin1')),
      name,
    ).toBe(false);
  expect(server.logs.length).toBeGreaterThan(0);
  expect(server.logs.join()).not.toMatch(telling);
});

test('a deleted patient is hidden at once, and purged after 30 days', async () => {
  const record = await newRecord(me, {
    fullName: 'Ann Gone',
    allergies: [{ substance: 'Latex', severity: 'mild' }],
  });
  const { params } = record;
  const entry = await record.type('Potassium 6.9 mmol/L');
  const draft = await record.dictate('Feels well.');
  await record.ask('Potassium?');
  const remove = (confirmName) =>
    me.call('deletePatient', { params, body: { confirmName } });
  async function tablesHolding() {
    const { db } = server.services;
    const { rows } = await db.execute(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const holding = [];
    for (const { tablename } of rows) {
      const found = await db.execute(
        `select 1 from ${tablename} t where t::text ~ '${params.id}|${entry.id}'`,
      );
      if (found.rows.length > 0) holding.push(tablename);
    }
    return holding;
  }

  await expect(remove('Ann')).rejects.toMatchObject({
    fields: { confirmName: expect.any(String) },
  });
  await remove(' ann gone ');
  for (const [name, params] of [
    ['getPatient', record.params],
    ['getEntry', entry],
    ['getDraft', draft],
  ])
    await expect(me.call(name, { params })).rejects.toMatchObject({
      status: 404,
    });
  expect(await record.escalations()).toEqual([]);

  server.clock.advance(29 * DAY);
  await server.runSchedules();
  expect(await tablesHolding()).toContain('entries');
  server.clock.advance(2 * DAY);
  await server.runSchedules();
  expect(await tablesHolding()).toEqual(['audit_log']);
});

test('the list counts what waits for each patient, also for requests that open it together', async () => {
  const doctor = await server.practice();
  const busy = await newRecord(doctor, { fullName: 'Ann Busy' });
  await newRecord(doctor, { fullName: 'Bo Quiet' });
  const { id } = await busy.dictate('Dry skin.');
  await busy.dictate('Itchy scalp.');
  await doctor.call('escalateDraft', {
    params: { id },
    body: { assignedTo: (await doctor.colleague()).userId, note: 'Agreed?' },
  });
  const lists = await Promise.all(
    [1, 2, 3].map(() => doctor.call('listPatients')),
  );
  for (const { items } of lists)
    expect(items).toMatchObject([
      { pendingDrafts: 2, openEscalations: 1 },
      { pendingDrafts: 0, openEscalations: 0 },
    ]);
});
