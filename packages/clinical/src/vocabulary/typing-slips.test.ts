import { expect, it } from 'vitest';
import { correctSlip } from './index.ts';

it.each([
  ['diabtes', 'diabetes'],
  ['astham', 'asthma'],
  ['Colonscopy', 'colonoscopy'],
  ['cholestrol', 'cholesterol'],
  ['hemoglobbin', 'haemoglobin'],
  ['hypothyriodism', 'hypothyroidism'],
  ['kidmey', 'kidney'],
  ['hypertenshun', 'hypertension'],
])('corrects %s to %s', (typed, meant) => {
  expect(correctSlip(typed)).toBe(meant);
});

it.each([
  'asthma',
  'anemia',
  'strike',
  'dancer',
  'xqzvwkjh',
  'hyperthermic',
  'afb',
  'paracaval',
  'portogram',
  'transradial',
  'thrombogenic',
  'bursectomy',
  'periaortic',
])('leaves %s alone', (typed) => {
  expect(correctSlip(typed)).toBeUndefined();
});
