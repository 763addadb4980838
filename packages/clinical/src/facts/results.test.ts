import { expect, test } from 'vitest';
import { extractFacts } from './index.ts';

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
  ['Lithium level 12h post dose 2.2.', 'lithium level 2.2'],
])('reads "%s"', (text, result) => {
  expect(latest(text)).toEqual([result]);
});

test.each([
  'Checks her blood sugar 2 to 3 times a day.',
  'Potassium in two weeks.',
  'Digoxin 62.5 od.',
  'Cholesterol on file since she was 40.',
])('finds no result in "%s"', (text) => {
  expect(latest(text)).toEqual([]);
});
