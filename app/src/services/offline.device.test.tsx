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
} from '../../test/app';
import { addEntry, addPatient } from '../../test/fake-api/samples';
import { callsTo, server } from '../../test/fake-api/server';

async function readRecordOnline() {
  const patient = addPatient({ identifier: 'NHS-7741' });
  addEntry(patient.id);
  await openPatient(patient);
  await sees('Diabetes review');
  await wait(100);
}

test('after a restart in airplane mode the list and an opened record still show', async () => {
  await readRecordOnline();
  await setAirplaneMode(true);
  await launch();
  await sees(/You are offline. Showing saved records/);
  await tap('New patient');
  await sees(/This needs a connection/);
  doesNotSee('Save patient');

  await tap(/Marta/);
  await tap('Notes', 'radio');
  await tap(/Started metformin 500 mg/);
  await sees('Its sources and flags need a connection.');
});

test('the assistant explains itself offline, and sends nothing', async () => {
  await readRecordOnline();
  await tap('Assistant', 'tab');
  await setAirplaneMode(true);
  await fill('Ask about this patient', 'Any allergies?');
  await tap('Send');
  await sees(/This needs a connection/);
  expect(callsTo('ask')).toEqual([]);
});

test('an unreachable server counts as offline, until it answers again', async () => {
  await readRecordOnline();
  server.reachable = false;
  await launch();
  await sees(/You are offline/);
  await sees('Marta Quillfeather');

  addPatient({ fullName: 'Ada Brook' });
  server.reachable = true;
  await wait(6_000);
  await sees('Ada Brook');
  doesNotSee(/You are offline/);
});

test('nothing on the phone is readable', async () => {
  await readRecordOnline();
  const stored = await storedOnPhone();
  expect(stored).toContain('records/');
  expect(stored).not.toMatch(
    /Marta|NHS-7741|metformin|1958-03-04|Imogen|token-1/,
  );
});

test("a patient whom a colleague deleted leaves the phone's copy too", async () => {
  await readRecordOnline();
  const [{ id }] = server.patients.splice(0);
  await tap('Back');
  await sees(/No patients yet/);
  await wait(100);
  expect(await storedOnPhone()).not.toContain(id);
});
