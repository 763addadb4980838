import { expect, test } from 'vitest';
import { LONG_TEXT } from '../indexing/long-text.ts';
import { serverForTests } from '../testing/index.ts';
import { daysAgo, newRecord } from '../testing/record.ts';

const server = await serverForTests();
const me = await server.practice();
const HIGH_POTASSIUM = 'Potassium 6.9 mmol/L';

test('a critical typed result reaches whoever added it, once', async () => {
  const record = await newRecord(me);
  const entry = await record.type(HIGH_POTASSIUM);
  await record.type(HIGH_POTASSIUM);

  expect(entry.flags).toEqual(['Critical result']);
  expect(await record.escalations()).toMatchObject([
    { entryId: entry.id, urgency: 'now', assignedTo: { id: me.userId } },
  ]);
});

test('a recent critical result stays open until a person resolves it', async () => {
  const record = await newRecord(me);
  await record.type(HIGH_POTASSIUM, 2);
  await record.type('Potassium 4.4 mmol/L');
  expect(await record.escalations()).toHaveLength(1);
});

test.each([
  ['newest first', (history) => history.toReversed()],
  ['oldest first', (history) => history],
])('overtaken history leaves nothing open, entered %s', async (_, inOrder) => {
  const record = await newRecord(me);
  const history = [
    [HIGH_POTASSIUM, 900],
    ['Potassium 4.4 mmol/L', 898],
  ];
  for (const [text, days] of inOrder(history)) await record.type(text, days);
  expect(await record.escalations()).toEqual([]);
});

test('an old result that nobody repeated is not overtaken by an unrelated note', async () => {
  const record = await newRecord(me);
  await record.type('Ear wax removed.', 35);
  await record.type(HIGH_POTASSIUM, 40);
  expect(await record.escalations()).toMatchObject([{ urgency: 'routine' }]);
});

test('a routine escalation from history does not stand in for the same finding today', async () => {
  const record = await newRecord(me);
  const pain = 'Crushing central chest pain radiating to the jaw.';
  await record.type(pain, 40);
  await record.type(pain, 0, { kind: 'result' });
  expect(await record.escalations()).toMatchObject([
    { urgency: 'now' },
    { urgency: 'routine' },
  ]);
});

test('a result that was misdated as history becomes urgent once amended to today', async () => {
  const record = await newRecord(me);
  const { id, body } = await record.type(HIGH_POTASSIUM, 365);
  await me.call('amendEntry', {
    params: { id },
    body: { body, occurredAt: daysAgo(0), reason: 'Wrong year' },
  });
  expect((await record.escalations())[0].urgency).toBe('now');
});

test('a new allergy re-checks current medicines and pending drafts', async () => {
  const record = await newRecord(me);
  const started = await record.type('Start ramipril 5 mg once daily.', 100);
  await record.dictate('Plan: increase ramipril to 10 mg.');
  const allergies = [
    { substance: 'Lisinopril', reaction: 'Angioedema', severity: 'severe' },
  ];
  await me.call('editPatient', {
    params: record.params,
    body: { ...record.patient, allergies },
  });

  const [{ findings }] = await record.escalations();
  expect(findings[0].flag).toBe('Allergy conflict');
  expect(findings[0].citations).toMatchObject([
    { sourceType: 'allergy' },
    { entryId: started.id },
  ]);
  expect(await record.pending()).toMatchObject([
    { flags: ['Allergy conflict'], escalate: true },
  ]);
});

test('a new result re-checks current medicines', async () => {
  const record = await newRecord(me);
  await record.type('Start metformin 1 g twice daily.', 300);
  await record.type('eGFR 24 mL/min');
  const [{ findings }] = await record.escalations();
  expect(findings.map(({ reason }) => reason).join()).toMatch(/metformin/i);
});

test('an old result that makes a medicine unsafe stays open for as long as it does', async () => {
  const record = await newRecord(me);
  await record.type('Start metformin 1 g twice daily.', 300);
  await record.type('eGFR 24 mL/min', 45);
  await record.type('Ear wax removed.', 2);
  expect(await record.escalations()).toHaveLength(1);

  await record.type('Stop metformin.');
  expect(await record.escalations()).toEqual([]);
});

test('an allergy found in an old letter stays open while the drug is taken', async () => {
  const record = await newRecord(me);
  await record.type('Start ramipril 5 mg once daily.', 100);
  await record.type('Allergic to lisinopril (angioedema).', 2000);
  await record.type('Ear wax removed.');
  expect(await record.escalations()).toHaveLength(1);
});

test("yesterday's prescription is flagged, although a note has followed it", async () => {
  const record = await newRecord(me, {
    allergies: [{ substance: 'Penicillin', severity: 'severe' }],
  });
  await record.type('Ear wax removed.');
  const entry = await record.type('Start amoxicillin 500 mg tds.', 1);
  expect(entry.flags).toEqual(['Allergy conflict']);
});

test.each([
  ['short', ''],
  ['long', ' '.repeat(LONG_TEXT)],
])(
  'a %s typed note is checked against what the history only implies',
  async (_, padding) => {
    const record = await newRecord(me);
    await record.type('Headaches are preceded by zigzag lines.', 200);
    const text = `Start Microgynon 30 once daily.${padding}\nReview in May.`;
    const body = { patientId: record.patient.id, text };
    const { flags } = await me.call('checkText', { body });
    expect(flags).toEqual(['Dangerous combination']);
    expect(await record.type(text)).toMatchObject({ flags });
  },
);

test('"Can I start…?" is answered by the checks, with their sources', async () => {
  const record = await newRecord(me);
  const warfarin = await record.type('Started warfarin 4 mg daily.', 700);
  const unsafe = await record.ask('can I start naproxen?');
  expect(unsafe).toMatchObject({
    refused: false,
    escalate: true,
    flags: ['Dangerous combination'],
  });
  expect(unsafe.citations).toContainEqual(
    expect.objectContaining({ entryId: warfarin.id }),
  );
  expect(await record.ask('Is cetirizine safe?')).toMatchObject({
    refused: false,
    escalate: false,
  });
});

test('a proposal is also answered with what the record says of that medicine', async () => {
  const record = await newRecord(me);
  await record.type('Stop montelukast because of nightmares.', 700);
  const { text } = await record.ask('Can I start montelukast?');
  expect(text).toContain('nightmares');
});

test('asking about old history raises no alarm, and reporting a red flag does', async () => {
  const record = await newRecord(me);
  await record.type(
    'Crushing central chest pain radiating to the jaw. Admitted with a STEMI.',
    2000,
  );
  expect(await record.ask('Any chest pain in the past?')).toMatchObject({
    refused: false,
    flags: [],
  });
  const now = await record.ask(
    'She has crushing central chest pain and is sweaty, what is her cardiac history?',
  );
  expect(now).toMatchObject({ escalate: true, flags: ['Red flag'] });
});
