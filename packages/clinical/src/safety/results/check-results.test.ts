import { expect, test } from 'vitest';
import { conceptOf } from '../../vocabulary/index.ts';
import { patientWith } from '../drug-use/test-patient.ts';
import { checkText } from '../index.ts';
import { testOf } from '../signs/index.ts';
import { LIMITS, TROUGHS } from './limits.ts';

const critical = (text, details) =>
  checkText(text, patientWith(details)).filter(
    ({ flag }) => flag === 'Critical result',
  );
const escalated = (text, details) =>
  critical(text, details)
    .filter(({ escalate }) => escalate)
    .map(({ rule }) => rule.replace('result:', ''));

test('every limit is for a known test with known units', () => {
  expect(
    [...LIMITS, ...TROUGHS].filter(
      ({ test }) => !conceptOf(test) || testOf(test) !== test,
    ),
  ).toEqual([]);
});

test.each([
  ['K 6.7', 'potassium:high'],
  ['Potassium 2,4 mmol/l', 'potassium:low'],
  ['Hb 58', 'haemoglobin:low'],
  ['Hgb 5.8 g/dL', 'haemoglobin:low'],
  ['Platelets 9,000/uL', 'platelets:low'],
  ['Neutrophils 0.3 x10^9/L', 'neutrophils:low'],
  ['Glucose 640', 'glucose:high'],
  ['Glucose 1.9', 'glucose:low'],
  ['Calcium 14.6 mg/dL', 'calcium:high'],
  ['Troponin I 2.3 ng/mL', 'troponin:high'],
  ['INR >10', 'inr:high'],
  ['Temp 104.6 F', 'temperature:high'],
  ['BP 74/40', 'blood pressure:low'],
  ['Chronic anaemia, stable until now, Hb 54.', 'haemoglobin:low'],
  ['K 7.3, repeat 7.1.', 'potassium:high'],
  ['Gentamicin trough 3.4 mg/L.', 'gentamicin level:high'],
  ['Calcium on the sample that we sent off 3.6 mmol/L.', 'calcium:high'],
  ['Sodium 114 in October, never repeated.', 'sodium:low'],
  ['Hb 62, 2 units today.', 'haemoglobin:low'],
  ['Na 136, Cl 101, CO2 9.', 'bicarbonate:low'],
  ['K 7.0, haemolysed. Repeat 6.7.', 'potassium:high'],
  ['K 7.2. Repeat in 4 hours.', 'potassium:high'],
  ['INR 8.8. Now on 3.', 'inr:high'],
  ['Lab called: INR >9.', 'inr:high'],
  ['HR 166, 98% on air.', 'heart rate:high'],
  ['Lactate 1.9 on arrival. Repeat 5.1.', 'lactate:high'],
  ['BP 126/78 at noon. Now 76/42.', 'blood pressure:low'],
  ['Platelets 230, 150, 64.', 'platelets:low'],
  ['Glucose at 05:30 1.7.', 'glucose:low'],
  ['Creatinine was 88 on Friday and is 250 today.', 'creatinine:high'],
  ['The cuff gave 212 over 104.', 'blood pressure:high'],
  ['I check my own INR. The machine says 7.6.', 'inr:high'],
  ['GCS E2V3M4.', 'glasgow coma scale:low'],
  ['Baby 12 hours old, bilirubin 190.', 'bilirubin:high'],
  ['[ ] K 6.9, chase ECG', 'potassium:high'],
  ['Meter reads HI.', 'reported'],
  ['Critical value phoned: K 6.9.', 'potassium:high'],
  ['Creatinine 240 (baseline 80).', 'creatinine:high'],
  ['RR 22, HR 115, BP 104/60, T 38.6.', 'early warning score:high'],
])('"%s" is %s', (text, rule) => {
  expect(escalated(text)).toEqual([rule]);
});

test.each([
  'Hemoglobin 13.2, glucose 98, calcium 9.4, creatinine 0.9, Mg 2.0.',
  'Hb 132, glucose 5.4, calcium 2.3, creatinine 80, Mg 0.9.',
  'Hb 7.9 mmol/L.',
  'Potassium was 6.9 in March 2021.',
  'K 6.8 on a haemolysed sample, repeat 4.4.',
  'Stop the tablets if potassium goes above 6.',
  'Troponin <60.',
  'Sodium 121 on a lipaemic sample; direct ISE 138.',
  'INR 7.9 last week, vitamin K given. Today 2.6.',
  'Notify the doctor for SpO2 <90% or HR >135.',
  'Venous gas: pO2 4.9 kPa.',
  'Transferrin sat 41%.',
  'Newborn, 5 hours old, glucose 2.8.',
  'Cl 101, CO2 41 mmHg.',
  'Gentamicin peak 7 mg/L.',
  'Sodium 137 today (116 in May).',
  'Potassium was 6.4 last Tuesday, ramipril stopped, 4.7 today.',
  '8 months, snuffly, taking full feeds. RR 36.',
  'Urine pH 7.7, WBC 50.',
  'Fetal heart rate 150.',
  '2-year-old, HR 135, RR 30, BP 86/54.',
  'COPD, sats 89% on air.',
])('"%s" does not escalate', (text) => {
  expect(escalated(text)).toEqual([]);
});

test('a number that is critical in either unit says that the unit is missing', () => {
  expect(critical('Glucose 38')[0].reason).toContain('has no unit');
});

test('an expected value is shown without escalating', () => {
  const history = ['2024-01-01 On haemodialysis three times a week.'];
  expect(critical('Creatinine 720.', { history })).toMatchObject([
    { level: 'info', escalate: false },
  ]);
  expect(escalated('Creatinine 720.')).toEqual(['creatinine:high']);
});

test('a value that the record has held for weeks is expected', () => {
  const after = (entry) => escalated('eGFR 12.', { history: [entry] });
  expect(after('2026-10-01 eGFR 13.')).toEqual([]);
  expect(after('2027-01-04 eGFR 13.')).toEqual(['egfr:low']);
  expect(after('2026-10-01 eGFR 19.')).toEqual(['egfr:low']);
});

test('a lower oxygen target has a limit of its own', () => {
  expect(escalated('COPD, sats 83% on air.')).toEqual([
    'oxygen saturation:low',
  ]);
});

test('a rise is measured against the record, which is cited', () => {
  const [finding] = critical('Creatinine 2.4 mg/dL.', {
    history: ['2026-11-02 Creatinine 78.'],
  });
  expect(finding.reason).toContain('has risen from 78 on 2 Nov 2026');
  expect(finding).toMatchObject({ facts: [{ value: 78 }] });
});

test.each([
  ['Potassium 27 mg/dL.', 'its unit is not one known'],
  ['Urea 48.', 'it has no unit'],
])('"%s" is said not to have been checked', (text, cause) => {
  expect(checkText(text, patientWith())).toMatchObject([
    {
      flag: 'Check incomplete',
      escalate: false,
      reason: expect.stringContaining(cause),
    },
  ]);
});

test.each(['Neutrophils 62%.', 'Urea 6.', 'Calcium 600 mg daily.'])(
  '"%s" needs no such notice',
  (text) => {
    expect(checkText(text, patientWith())).toEqual([]);
  },
);
