import { expect, it } from 'vitest';
import { withoutRelatives } from './index.ts';
import { factsOf } from './testing.ts';

const TOM = { fullName: 'Tom Hale', dob: '1950-04-02' };
const entry = (date, body) => ({ body, facts: factsOf({ [date]: body }) });
const INTRODUCTION = entry(
  '2020-01-06',
  'Came with his wife Nora and his son Tom.',
);

const kept = (text, patient = TOM) =>
  withoutRelatives([INTRODUCTION, entry('2021-01-04', text)], patient);

it.each([
  'Nora has asthma.',
  'Nora takes warfarin.',
  'Baby has eczema.',
  'Nora recently started donepezil.',
  'Cooks for Nora (on insulin).',
  'Sister fell in May, now on alendronate.',
])('leaves out what belongs to a relative: %s', (text) =>
  expect(kept(text)).toEqual([]),
);

it.each([
  'Tom has asthma.',
  'Nora is worried about his asthma.',
  'Nora collected the ramipril 5 mg.',
])('keeps what belongs to the patient: %s', (text) =>
  expect(kept(text)).toHaveLength(1),
);

it('takes "Baby" for the patient in an infant\'s record', () => {
  const infant = { fullName: 'Ivy Hale', dob: '2020-10-01' };
  expect(kept('Baby has eczema.', infant)).toHaveLength(1);
});

it('judges an entry afresh once another introduces its subject', () => {
  const earlier = entry('2019-03-04', 'Nora has asthma.');
  expect(withoutRelatives([earlier], TOM)).toHaveLength(1);
  expect(withoutRelatives([earlier, INTRODUCTION], TOM)).toEqual([]);
});
