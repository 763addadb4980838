import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fixture, pdfOf } from '../../models/fixtures/index.ts';
import { serverForTests } from '../../testing/index.ts';
import { daysAgo, whenWritten } from '../../testing/record.ts';

const server = await serverForTests();

async function setUp(allergies = []) {
  const doctor = await server.practice();
  const body = {
    fullName: 'Ada Quenby',
    dob: '1951-02-17',
    sex: 'female',
    allergies,
  };
  const { id: patientId } = await doctor.call('createPatient', { body });
  const params = { id: patientId };
  const send = (bytes, name = 'Letter.pdf') =>
    doctor.call('uploadDocument', {
      form: { patientId },
      file: { name, bytes },
    });
  const settled = ({ id }) =>
    vi.waitUntil(
      async () => {
        const document = await doctor.call('getDocument', { params: { id } });
        return document.state !== 'processing' && document;
      },
      { timeout: 100_000, interval: 100 },
    );
  const items = async (name, request = { params }) =>
    (await doctor.call(name, request)).items;
  return {
    doctor,
    patientId,
    send,
    settled,
    items,
    upload: async (bytes, name) => settled(await send(bytes, name)),
    search: (q) => items('search', { query: { patientId, q } }),
    files: () =>
      readdir(
        join(server.services.settings.dataDir, 'files', doctor.practiceId),
      ),
  };
}

test('an upload is found by its passage and page, shown as a picture, and stored encrypted', async () => {
  const { doctor, upload, search, items } = await setUp();
  const pdf = await pdfOf(
    'Patient: Ada Quenby\nAdmitted with thirst.',
    '',
    'Started metformin 500 mg twice daily.',
  );
  const document = await upload(pdf, 'Discharge%20é.jpg');
  expect(document).toMatchObject({
    state: 'indexed',
    fileName: 'Discharge é.jpg',
    mimeType: 'application/pdf',
    pageCount: 3,
    unreadPages: [],
  });

  const [best] = await search('metformin');
  expect(best).toMatchObject({
    documentId: document.id,
    page: 3,
    text: expect.stringContaining('metformin 500 mg'),
  });
  expect(await items('listEntries')).toMatchObject([
    { id: document.entryId, kind: 'document', title: 'Discharge é' },
  ]);

  const page = (page) =>
    doctor.send('getDocumentPage', { params: { id: document.id, page } });
  expect((await page(3)).headers.get('content-type')).toBe('image/jpeg');
  expect((await page(4)).status).toBe(404);

  const stored = await readFile(
    join(
      server.services.settings.dataDir,
      'files',
      doctor.practiceId,
      document.id,
    ),
  );
  expect(stored.includes('%PDF')).toBe(false);
  expect(server.logs.join()).not.toMatch(/Quenby|metformin|Discharge/);
});

test('an old letter changes no medicine until its date is confirmed', async () => {
  const { doctor, patientId, upload, items } = await setUp();
  const note = {
    kind: 'note',
    title: 'Review',
    body: 'Started ramipril 5 mg daily.',
    occurredAt: '2019-01-10',
  };
  await doctor.call('addEntry', { params: { id: patientId }, body: note });
  const document = await upload(
    await pdfOf(
      'Date: 14 June 2020\nWe have stopped ramipril because of cough.',
    ),
  );
  expect(document.proposedDate).toBe('2020-06-14');
  expect(document.date).toBeUndefined();
  expect(await items('listMedications')).toMatchObject([{ status: 'current' }]);

  const dated = await doctor.call('confirmDocument', {
    params: { id: document.id },
    body: { date: '2020-06-14' },
  });
  expect(dated.date).toBe('2020-06-14');
  expect(await items('listMedications')).toMatchObject([{ status: 'stopped' }]);
});

test('an upload gets the safety checks', async () => {
  const { upload, items } = await setUp([
    { substance: 'Penicillin', reaction: 'Anaphylaxis', severity: 'severe' },
  ]);
  await upload(
    await pdfOf('Please start amoxicillin 500 mg three times a day.'),
  );
  const [entry] = await items('listEntries');
  expect(entry.flags).toContain('Allergy conflict');
});

test('a letter that proves to be recent is not closed by the next note', async () => {
  const { doctor, patientId, upload, items } = await setUp();
  const { id } = await upload(
    await pdfOf('She has crushing central chest pain radiating to the jaw.'),
  );
  await doctor.call('confirmDocument', {
    params: { id },
    body: { date: daysAgo(1) },
  });
  await doctor.call('addEntry', {
    params: { id: patientId },
    body: {
      kind: 'note',
      title: 'Admin',
      body: 'New address noted.',
      occurredAt: daysAgo(0),
    },
  });
  expect(await items('listEscalations', {})).toHaveLength(1);
});

test('what a letter says is new to a pending draft from when it is dated', async () => {
  const { doctor, patientId, upload } = await setUp();
  const { id, entryId } = await upload(await pdfOf('Stop ramipril.'));
  const body = { tool: 'scribe', patientId, input: { text: 'Mild eczema.' } };
  const draft = await whenWritten(
    doctor,
    await doctor.call('createDraft', { body }),
  );
  await doctor.call('confirmDocument', {
    params: { id },
    body: { date: daysAgo(1) },
  });
  expect(await whenWritten(doctor, draft)).toMatchObject({
    newInRecord: [{ entryId }],
  });
});

test('a date given by amending its entry is the date of the document', async () => {
  const { doctor, upload, items } = await setUp();
  const { entryId } = await upload(await pdfOf('Chest clear.'));
  await doctor.call('amendEntry', {
    params: { id: entryId },
    body: { body: 'Chest clear.', occurredAt: '2020-06-14', reason: 'Dated' },
  });
  expect(await items('listDocuments')).toMatchObject([{ date: '2020-06-14' }]);
});

test('a long document, which is read in another process, gets the same checks and facts', async () => {
  const { doctor, upload, items } = await setUp([
    { substance: 'Penicillin', reaction: 'Hives', severity: 'severe' },
  ]);
  const filler =
    'The ward round found her comfortable, and she walked to the day room.\n'.repeat(
      35,
    );
  const { id } = await upload(
    await pdfOf(
      ...Array(9).fill(filler),
      'Started flucloxacillin 500 mg four times a day.',
    ),
  );
  expect((await items('listEntries'))[0].flags).toContain('Allergy conflict');

  await doctor.call('confirmDocument', {
    params: { id },
    body: { date: '2020-06-14' },
  });
  expect(await items('listMedications')).toMatchObject([
    { name: expect.stringMatching(/flucloxacillin/i) },
  ]);
});

test("someone else's letter is held out of the record until it is confirmed or discarded", async () => {
  const { doctor, upload, settled, search, files } = await setUp();
  const held = await upload(
    await pdfOf('Patient: Peter Lindqvist\nColonoscopy was normal.'),
  );
  expect(held).toMatchObject({
    state: 'held',
    reason: expect.stringContaining('Peter Lindqvist'),
  });
  expect(await search('colonoscopy')).toEqual([]);

  const confirm = (body) =>
    doctor.call('confirmDocument', { params: { id: held.id }, body });
  await expect(confirm({ date: '2021-03-01' })).rejects.toMatchObject({
    status: 409,
  });
  const filed = await settled(
    await confirm({ rightPatient: true, date: '2021-03-01' }),
  );
  expect(filed).toMatchObject({ state: 'indexed', date: '2021-03-01' });
  expect(await search('colonoscopy')).toHaveLength(1);

  const discard = ({ id }) =>
    doctor.call('discardDocument', { params: { id } });
  await expect(discard(filed)).rejects.toMatchObject({ status: 409 });
  await discard(await upload(await pdfOf('Patient: Tom Baker')));
  expect(await files()).toEqual([filed.id]);
});

test('the same file is filed once, unless its entry was made in error', async () => {
  const { doctor, send, settled, items } = await setUp();
  const pdf = await pdfOf('Chest clear.');
  const [first, second] = await Promise.all([send(pdf), send(pdf, 'Copy.pdf')]);
  expect(second.id).toBe(first.id);
  expect([first.duplicate, second.duplicate].sort()).toEqual([false, true]);

  const { entryId } = await settled(first);
  await doctor.call('retractEntry', {
    params: { id: entryId },
    body: { reason: 'Wrong file' },
  });
  expect(await items('listDocuments')).toEqual([]);
  expect(await send(pdf)).toMatchObject({ duplicate: false });
});

test('a locked PDF fails with its cause', async () => {
  const { upload, items } = await setUp();
  expect(await upload(fixture('locked.pdf'))).toMatchObject({
    state: 'failed',
    reason: expect.stringContaining('password'),
  });
  expect(await items('listEntries')).toEqual([]);
});

test('discarding a document stops its reading', async () => {
  const { doctor, send, items } = await setUp();
  const reader = vi.spyOn(server.services.models, 'readDocument');
  onTestFinished(() => reader.mockRestore());
  const reading = new Promise((started) =>
    reader.mockImplementationOnce(
      (_, { onProgress }) => new Promise((end) => started({ onProgress, end })),
    ),
  );
  const params = await send(await pdfOf('Chest clear.'));
  const { onProgress, end } = await reading;
  await doctor.call('discardDocument', { params });
  const progress = onProgress(0.5);
  end(progress);
  await expect(progress).rejects.toMatchObject({ code: 'not_found' });
  expect(await items('listEntries')).toEqual([]);
});

test('a reading that keeps crashing ends as failed, and Retry finishes it', async () => {
  const { doctor, upload, settled } = await setUp();
  const reader = vi
    .spyOn(server.services.models, 'readDocument')
    .mockRejectedValue(new Error('Crashed'));
  onTestFinished(() => reader.mockRestore());
  const { id, state } = await upload(await pdfOf('Chest clear.'));
  expect(state).toBe('failed');

  reader.mockRestore();
  const retried = await settled(
    await doctor.call('retryDocument', { params: { id } }),
  );
  expect(retried.state).toBe('indexed');
  expect(retried.reason).toBeUndefined();
});

test.each([
  [413, /20 MB/, async () => Buffer.alloc(25_000_000, '%PDF-')],
  [413, /201 pages/, () => pdfOf(...Array(201).fill('Page'))],
  [415, /Only PDF/, async () => Buffer.from('Not a PDF at all')],
])('answers %i (%s) and stores nothing', async (status, message, make) => {
  const { send, items } = await setUp();
  await expect(send(await make())).rejects.toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
  expect(await items('listDocuments')).toEqual([]);
});

test('another practice finds no such document', async () => {
  const { upload } = await setUp();
  const { id } = await upload(await pdfOf('Chest clear.'));
  const outsider = await server.practice();
  for (const name of [
    'getDocument',
    'getDocumentPage',
    'retryDocument',
    'discardDocument',
  ]) {
    expect(
      (await outsider.send(name, { params: { id, page: 1 } })).status,
    ).toBe(404);
  }
});
