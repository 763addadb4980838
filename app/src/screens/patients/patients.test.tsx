import { screen } from '@testing-library/react-native';
import {
  doesNotSee,
  fill,
  launchSignedIn,
  openPatient,
  sees,
  tap,
  wait,
} from '../../../test/app';
import { addPatient } from '../../../test/fake-api/samples';
import { callsTo, server } from '../../../test/fake-api/server';

async function fillNewPatient(name, dob) {
  await launchSignedIn();
  await tap('New patient');
  await fill('Full name', name);
  await fill('Date of birth', dob);
}

test('a new practice is told to add its first patient', async () => {
  await launchSignedIn();
  await sees('No patients yet. Add your first patient.');
  expect(screen.getByRole('button', { name: 'New patient' })).toBeEnabled();
});

test('a patient is created with the date as it was read back, and their allergy', async () => {
  await fillNewPatient("Niamh O'Dalaigh", '4/3/80');
  await sees('Read as 4 March 1980');
  await tap('Add allergy');
  await fill('Substance', 'Penicillin');
  await tap('Save patient');
  await sees('Choose a severity.');
  await sees('Allergy 1 needs a severity.');

  await tap('Severe', 'radio');
  await tap('Save patient');
  await sees('Penicillin allergy');
  expect(server.patients).toMatchObject([
    {
      fullName: "Niamh O'Dalaigh",
      dob: '1980-03-04',
      allergies: [{ substance: 'Penicillin', severity: 'severe' }],
    },
  ]);
});

test('each wrong field says what is wrong, and nothing is sent', async () => {
  await fillNewPatient(' ', '31/2/1980');
  await tap('Save patient');
  await sees("Enter the patient's name.");
  await sees(/Enter a real date/);
  expect(callsTo('createPatient')).toEqual([]);
});

test('a likely duplicate is shown before it is created', async () => {
  addPatient({ fullName: 'Zoë Marsh', dob: '1980-03-04' });
  await fillNewPatient('MARSH, Zoe', '4 Mar 1980');
  await tap('Save patient');
  await sees('This patient may already exist');
  expect(server.patients).toHaveLength(1);

  await tap('Create anyway');
  await sees('Timeline');
  expect(server.patients).toHaveLength(2);
});

test('a failed save is shown, and typed text is not dropped without a question', async () => {
  server.failing.createPatient = 'timeout';
  await fillNewPatient('Ada Brook', '1 May 1990');
  await tap('Save patient');
  await sees(/took too long/);
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ada Brook');
});

test('search narrows the list, and says when nothing matches', async () => {
  addPatient({ fullName: 'Ada Brook' });
  addPatient({ fullName: 'Zoë Marsh' });
  await launchSignedIn();
  await fill('Search by name or identifier', 'marsh zoe');
  await wait(500);
  await wait(0);
  await sees('Zoë Marsh');
  doesNotSee('Ada Brook');

  await fill('Search by name or identifier', 'nobody');
  await sees('No patient matches “nobody”.');
});

test("an edit never overwrites a colleague's change unseen", async () => {
  const patient = addPatient();
  await openPatient(patient);
  await tap('Edit patient');
  await fill('Identifier', 'A-1');
  Object.assign(patient, {
    identifier: 'B-2',
    updatedAt: '2026-05-14T11:00:00Z',
  });
  await tap('Save patient');
  await tap('Load the latest details');
  expect(screen.getByLabelText('Identifier')).toHaveDisplayValue('B-2');
});

test("deleting needs the patient's name typed", async () => {
  await openPatient(addPatient());
  await tap('Edit patient');
  await tap('Delete patient');
  await fill("Type the patient's name to confirm", 'Marta');
  await tap('Delete patient');
  expect(server.patients).toHaveLength(1);

  await fill("Type the patient's name to confirm", 'marta quillfeather');
  await tap('Delete patient');
  await sees('No patients yet. Add your first patient.');
});
