import { scoreVitals } from '@clinical-record/contract';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { doesNotSee, fill, openPatient, sees, tap } from '../../../../test/app';
import { addPatient } from '../../../../test/fake-api/samples';
import { callsTo, now, server } from '../../../../test/fake-api/server';
import { VitalsForm } from './vitals-form';

const LABELS = [
  'Heart rate',
  'Respiratory rate',
  'Systolic BP',
  'SpO₂',
  'Temperature',
];
const well = {
  hr: 70,
  rr: 14,
  sbp: 120,
  spo2: 98,
  tempC: 37,
  consciousness: 'alert',
  onOxygen: false,
};

async function enter(...values) {
  for (const [index, label] of LABELS.entries())
    await fill(label, values[index]);
}

test('the score shows as soon as the set is whole, before anything is sent', async () => {
  await openPatient(addPatient(), 'Vitals triage');
  await sees(/Preview.*adults who are not pregnant/);
  await enter('120', '26', '95', '91', '38,5');
  doesNotSee(/^Score/);
  await tap('Alert', 'radio');
  await sees('Score 11');
  await sees('High band');
  expect(screen.getByLabelText('Respiratory rate: 3 points')).toBeVisible();
  await tap('Yes', 'radio');
  await sees('Score 13');
  expect(callsTo('createDraft')).toEqual([]);

  await tap('Save as draft');
  await sees('Draft review');
  expect(callsTo('createDraft')[0].body.input).toEqual({
    ...well,
    hr: 120,
    rr: 26,
    sbp: 95,
    spo2: 91,
    tempC: 38.5,
    onOxygen: true,
  });
  await tap('Back');
  doesNotSee('Score 13');
  await tap('Back');
  await sees('New patient');
});

test('a value out of range, or a missing one, blocks saving with an error on its field', async () => {
  await openPatient(addPatient(), 'Vitals triage');
  await enter('70', '', '120', '120', '37');
  await tap('Save as draft');
  await sees('Enter a value from 50 to 100.');
  await sees('Enter a value from 4 to 60.');
  await sees('Choose a level of consciousness.');
  expect(callsTo('createDraft')).toEqual([]);
});

test.each([
  ['2010-05-15', 'No band', 'Low band'],
  ['2010-05-14', 'Low band', 'No band'],
])('born on %s, a low score is shown as “%s”', async (dob, shown, hidden) => {
  server.vitals.push({
    id: randomUUID(),
    takenAt: now(),
    ...well,
    ...scoreVitals(well),
  });
  await openPatient(addPatient({ dob }), 'Vitals triage');
  await enter('70', '14', '120', '98', '37');
  await tap('Alert', 'radio');
  expect(await screen.findAllByText(shown)).toHaveLength(2);
  doesNotSee(hidden);
});

test.each([
  [' 37,2 ', 37.2],
  ['３７．２', 37.2],
  ['37.', 37],
  ['0x25', undefined],
  ['3.7e1', undefined],
  ['37,2,1', undefined],
  ['98.6', undefined],
])('a temperature typed as “%s” is read as %s', (tempC, expected) => {
  expect(VitalsForm.shape.tempC.safeParse(tempC).data).toBe(expected);
});
