import { expect, test } from 'vitest';
import { doubtAboutPatient } from './identity.ts';

const patient = { fullName: 'Siobhán Okafor-Reid', dob: '1948-04-12' };

test.each([
  'Potassium 4.1 mmol/L',
  'Patient: Siobhan Okafor-Reid   DOB: 12/04/1948',
  'PATIENT NAME: OKAFOR-REID, SIOBHAN NHS 000 000 0000',
  'Patient: Mrs S. Reid',
  'Patient: Slobhan Okafor',
  'Re: Siobhan Murphy, born 12 April 1948',
  'Patient DOB: 04-12-48\nPatient Sex: F',
  'Re: Cardiology Clinic Appointment',
  'Re: Warfarin Monitoring',
  'Surname: REID\nEmergency contact\nSurname: Baker',
  'Thank you for referring Mrs. Reid. She has been seeing Mr Jones.',
  'Patient: Alert and oriented.',
  'Patient: Siobhan Reid\nNext of kin\nName: Peter Lindqvist',
  'Siobhan Reid came with her husband. Peter Lindqvist is a 70-year-old carer.',
  'Name: Dr Anna Szabo\nPosition: Registrar',
])('trusts %j', (text) =>
  expect(doubtAboutPatient(text, patient)).toBeUndefined(),
);

test.each([
  ['Patient: John Smith Patient ID: 17', 'names John Smith,'],
  ['Patient\u00a0name:\u00a0 LINDQVIST, Peter', 'names LINDQVIST, Peter,'],
  ['Patient: Peter Okafor-Reid', 'names Peter Okafor-Reid,'],
  ['First name: Tom  Last name: Baker', 'names Baker,'],
  ['Re: Mrs. Baker', 'names Baker,'],
  ['Dear Doctor\nRe: Mr John Smith', 'names John Smith,'],
  ['Re: John Smith DOB 3 May 1970', 'date of birth 3 May 1970'],
  ['Thank you for referring Mrs Ada van Dijk to us.', 'names Ada van Dijk,'],
  ['Tom Baker is a pleasant 9 year old boy.', 'names Tom Baker,'],
  [
    'Patient: Siobhan Okafor-Reid\nDate of birth: 12/04/1984',
    'date of birth 12/04/1984',
  ],
  [
    'Patient: Siobhan Reid\nAll well.\n\nPatient: Peter Lindqvist',
    'names Peter Lindqvist,',
  ],
])('holds %j', (text, reason) =>
  expect(doubtAboutPatient(text, patient)).toContain(reason),
);
