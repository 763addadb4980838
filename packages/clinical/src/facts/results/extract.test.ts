import { expect, test } from 'vitest';
import { extractFacts } from '../index.ts';

const latest = (text) =>
  extractFacts(text, { date: '2027-03-10' })
    .filter((fact) => fact.kind === 'result' && !fact.earlier)
    .map(({ id, display }) => `${id} ${display}`);

test.each([
  ['Potassium is back at six point eight.', 'potassium 6.8'],
  ['Sodium of one hundred and eighteen.', 'sodium 118'],
  ['BP one forty over ninety five.', 'blood pressure 140/95'],
  ['Serum K+ 2.3', 'potassium 2.3'],
  ['Sodium (135-145): 115', 'sodium 115'],
  ['Sodium has drifted 131 -> 124 -> 117.', 'sodium 117'],
  ['Creatinine jumped to 6.3 from a baseline of 1.2.', 'creatinine 6.3'],
  ['Heart rate in the 170s.', 'heart rate 170'],
  ['INR, taken because of the nosebleed, is 9.1.', 'inr 9.1'],
  ['Trough tacrolimus 3.4.', 'tacrolimus level 3.4'],
  ['Phenytoin 29 mg/L (10-20)', 'phenytoin level 29 mg/L'],
  ['Hb fell by 30 to 79.', 'haemoglobin 79'],
  ['Sats down 84%.', 'oxygen saturation 84%'],
  ['K 6.7 - 3 days after the last check.', 'potassium 6.7'],
  ['LVEF 35-40%', 'ejection fraction 35-40%'],
  ['Urea 9.1 mmol/L (2 - 7) 02/03/2027', 'urea 9.1 mmol/L'],
  ['INR 5.2 today, 2.1 two weeks ago.', 'inr 5.2'],
  ['K was 6.1 on Friday, diuretic stopped, 4.5 today.', 'potassium 4.5'],
  ['Lithium level 12h post dose 2.2.', 'lithium level 2.2'],
])('reads "%s"', (text, result) => {
  expect(latest(text)).toEqual([result]);
});

test.each([
  'Checks her blood sugar 2 to 3 times a day.',
  'Potassium in two weeks.',
  'Digoxin 62.5 od.',
  'Warfarin   as per INR   0-0-1',
  'Vitamin D 1000 IU daily.',
  'Weight down 3 kg.',
  'Repeat TSH/T4 6/52.',
  'U&E 1/2/3/4',
  'Cholesterol on file since she was 40.',
])('finds no result in "%s"', (text) => {
  expect(latest(text)).toEqual([]);
});

const dated = (text) =>
  extractFacts(text, { date: '2027-03-10' })
    .filter((fact) => fact.kind === 'result')
    .map(({ id, display, statedDate }) =>
      [id, display, statedDate].filter(Boolean).join(' '),
    );

test.each([
  [
    'U&E: 121/4.4/7.0/95',
    ['sodium 121', 'potassium 4.4', 'urea 7.0', 'creatinine 95'],
  ],
  ['Na/K 130/6.2', ['sodium 130', 'potassium 6.2']],
  [
    'TSH was 9.1 in November and is 2.2 now.',
    [
      'thyroid-stimulating hormone 9.1 2026-11',
      'thyroid-stimulating hormone 2.2',
    ],
  ],
  [
    'Date         Urate (umol/L)   eGFR\n13/01/2025   510              61',
    ['urate 510 umol/L 2025-01-13', 'egfr 61 2025-01-13'],
  ],
  [
    '           13/01/2025   20/02/2026\nFerritin                44',
    ['ferritin 44 2026-02-20'],
  ],
  [
    'Bloods of 3 May 2024:\n- Ferritin 7\n\nShe is well today. BP 120/70.',
    ['ferritin 7 2024-05-03', 'blood pressure 120/70'],
  ],
  ['Jo Example    DOB: 14/02/1950\nPotassium     6.9', ['potassium 6.9']],
])('places the values of %j', (text, results) => {
  expect(dated(text)).toEqual(results);
});

test('quotes a row without the "negative" of its reference column', () => {
  const text =
    'Test          Result   Reference\nParaprotein   31 g/L   negative';
  const [{ sentence }] = extractFacts(text);
  expect(text.slice(sentence.start, sentence.end)).toBe('Paraprotein   31 g/L');
});
