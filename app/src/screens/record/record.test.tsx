import { doesNotSee, fill, openPatient, sees, tap } from '../../../test/app';
import { addEntry, addPatient, cite } from '../../../test/fake-api/samples';
import { server } from '../../../test/fake-api/server';

test('an empty record says what to do, and does not claim "no known allergies"', async () => {
  await openPatient(addPatient());
  await sees(/Nothing in the record yet/);
  await sees('No allergies recorded');
});

test('chips filter the timeline', async () => {
  const patient = addPatient();
  addEntry(patient.id);
  addEntry(patient.id, { kind: 'result', title: 'HbA1c' });
  await openPatient(patient);
  await sees('Diabetes review');
  await tap('Results', 'radio');
  await sees('HbA1c');
  doesNotSee('Diabetes review');
});

test('a typed result keeps the date it happened, and is on the timeline at once', async () => {
  await openPatient(addPatient());
  await tap('Add a note or result');
  await tap('Result', 'radio');
  await fill('Title', 'Renal profile');
  await fill('Date it happened', '3 Feb 2021');
  await fill('Text', 'eGFR 54');
  await tap('Save to record');
  await sees('3 Feb 2021 · Result · Dr Imogen Vale');
  expect(server.entries).toMatchObject([
    { kind: 'result', occurredAt: '2021-02-03' },
  ]);
});

test('a medicine shows its source, and one tap files a correction', async () => {
  const patient = addPatient();
  const citations = [cite(addEntry(patient.id), 'Started metformin 500 mg')];
  server.medications = [
    {
      name: 'metformin',
      dose: '500 mg',
      status: 'current',
      lastSeen: '2019-06-02',
      citations,
    },
  ];
  await openPatient(patient);
  await tap(/Medicines/);
  await tap(/Metformin 500 mg/);
  await sees('Started metformin 500 mg');
  await tap('No longer taking');
  await sees('Correction: Metformin');
  expect(server.entries[1].body).toBe('No longer taking metformin.');
});

test('medicines that could not be read do not look like none', async () => {
  server.failing.listMedications = 'internal';
  await openPatient(addPatient());
  await sees('Could not be loaded');
});

test('an amendment needs a reason, and leaves the old text visible', async () => {
  const patient = addPatient();
  addEntry(patient.id);
  await openPatient(patient);
  await tap(/Diabetes review/);
  await tap('Amend');
  await fill('Text', 'Started metformin 850 mg.');
  await tap('Save to record');
  await sees('Give a reason.');
  await fill('Reason for the amendment', 'Wrong dose');
  await tap('Save to record');

  await tap('Open the entry that this amends');
  await sees(/Wrong dose/);
  await sees(/metformin 500 mg/);
  expect(server.entries[1].occurredAt).toBe('2019-06-02');
});

test('an entry can be marked as entered in error', async () => {
  const patient = addPatient();
  addEntry(patient.id);
  await openPatient(patient);
  await tap(/Diabetes review/);
  await tap('Mark as entered in error');
  await fill('Reason', 'Another patient');
  await tap('Mark as entered in error');
  await sees(/Dr Imogen Vale, .+: Another patient/);
});

test('a 403 says "not permitted"', async () => {
  server.failing.listEntries = 'not_permitted';
  await openPatient(addPatient());
  await sees(/not permitted/);
});
