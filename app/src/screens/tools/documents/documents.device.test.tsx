import { screen } from '@testing-library/react-native';
import {
  doesNotSee,
  fill,
  launch,
  openPatient,
  sees,
  setAirplaneMode,
  storedOnPhone,
  tap,
  wait,
} from '../../../../test/app';
import { addDocument } from '../../../../test/fake-api/documents';
import { addEntry, addPatient } from '../../../../test/fake-api/samples';
import { callsTo, server } from '../../../../test/fake-api/server';
import { phone } from '../../../../test/phone';

const letter = {
  name: 'Clinic letter.pdf',
  type: 'application/pdf',
  size: 90_000,
};

async function upload(source, ...files) {
  phone.picked = files;
  await tap('Upload a document');
  await tap(source);
}

async function openWith(changes) {
  const patient = addPatient();
  const document = addDocument(patient.id, changes);
  await openPatient(patient, 'Documents');
  return document;
}

test('each file shows its own state, and one over 20 MB is refused before it is sent', async () => {
  await openPatient(addPatient(), 'Documents');
  await sees(/No documents yet/);
  await upload(
    'Choose a file',
    { ...letter, name: 'Scan.pdf', size: 25 * 1024 * 1024 },
    letter,
  );
  await sees(/This file is 25 MB, and the limit is 20 MB/);
  await sees('Reading');
  await sees('Indexed');
  expect(callsTo('uploadDocument')).toMatchObject([
    { file: { name: letter.name } },
  ]);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(await storedOnPhone()).not.toContain('.pdf');
});

test('HEIC becomes JPEG, a huge photo is made smaller, and a small one is left alone', async () => {
  await openPatient(addPatient(), 'Documents');
  const small = { name: 'c.png', type: 'image/png', width: 800, height: 600 };
  await upload(
    'Choose a file',
    { name: 'a.HEIC', type: 'image/heic', width: 1500, height: 2000 },
    {
      name: 'b.jpg',
      type: 'image/jpeg',
      width: 6000,
      height: 8000,
      size: 30 * 1024 * 1024,
    },
    small,
  );
  await wait(500);
  await sees('a.jpg');
  expect(server.uploads.map((bytes) => JSON.parse(bytes))).toEqual([
    { format: 'jpeg', width: 1500, height: 2000 },
    { format: 'jpeg', width: 2554, height: 3405 },
    small,
  ]);
  expect(await storedOnPhone()).not.toContain('height');
});

test('with the camera denied a file still uploads, and a second copy is noticed', async () => {
  phone.cameraAllowed = false;
  await openPatient(addPatient(), 'Documents');
  await upload('Take a photo');
  await sees(/The camera could not be used/);
  await upload('Choose a file');
  doesNotSee(/could not be/);
  await upload('Choose a file', letter, letter);
  await sees(/already uploaded/);
  expect(server.documents).toHaveLength(1);
});

test('an upload that broke off is kept for Retry, but not past a restart', async () => {
  server.failing.uploadDocument = 'timeout';
  await openPatient(addPatient(), 'Documents');
  await upload('Choose a file', letter, { ...letter, name: 'Forgotten.pdf' });
  await wait(500);
  server.failing = {};
  await tap('Retry');
  await sees('Indexed');
  expect(await storedOnPhone()).toContain('.pdf');
  await launch();
  expect(await storedOnPhone()).not.toContain('.pdf');
});

test('a failed document gives its cause, and Retry reads it again', async () => {
  await openWith({
    state: 'failed',
    reason: 'This PDF needs a password.',
    unreadPages: [2, 3],
  });
  await sees('This PDF needs a password.');
  await tap('Retry');
  await sees(/Pages 2, 3 could not be read/);
});

test('a held document waits to be confirmed, and then for its date', async () => {
  const document = await openWith({
    state: 'held',
    reason: 'It names Piet Orlov.',
    proposedDate: '2019-03-04',
    alternativeDate: '2019-04-03',
  });
  await sees('It names Piet Orlov.');
  await tap('It is this patient’s');
  await sees('4 Mar 2019');
  expect(document.date).toBeUndefined();
  await tap('Confirm 3 Apr 2019');
  await sees(/Dated 3 Apr 2019/);
});

test('a held document can be discarded', async () => {
  await openWith({ state: 'held' });
  await tap('Discard');
  await tap('Discard');
  await sees(/No documents yet/);
});

test('a date can be typed, but not one in the future', async () => {
  const document = await openWith({});
  await tap('Enter its date');
  await fill('Date of the document', '1/2/2031');
  await tap('Save date');
  await sees('The date cannot be in the future.');
  await fill('Date of the document', '1/2/21');
  await tap('Save date');
  await sees(/Dated 1 Feb 2021/);
  expect(document.date).toBe('2021-02-01');
});

test('search shows the passage with its document and page, and opens that page', async () => {
  const document = await openWith({ date: '2020-01-01' });
  addEntry(document.patientId, {
    documentId: document.id,
    title: document.fileName,
    body: 'Admitted overnight.\fHome on metformin 500 mg.\fReview in a month.',
  });
  await fill('Search documents and notes', 'Metformin');
  await sees(/^Page 2/);
  doesNotSee('Review in a month.');
  await tap('Show related passages');
  await sees('Review in a month.');
  await tap(/Home on metformin 500 mg/);
  await sees('Page 2 of 3');
  await tap('Next page');
  expect(await screen.findByLabelText('Page 3 of 3')).toBeOnTheScreen();
  expect(callsTo('getDocumentPage').map(({ params }) => params.page)).toEqual([
    2, 3,
  ]);
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('offline, the list stays, and search and upload say that they need a connection', async () => {
  await openWith({ date: '2020-01-01' });
  await sees('Discharge letter.pdf');
  await setAirplaneMode(true);
  await tap('Upload a document');
  doesNotSee('Choose a file');
  await sees('Discharge letter.pdf');
  await fill('Search documents and notes', 'metformin');
  await sees('This could not be loaded');
  await sees(/This needs a connection/);
});
