import { expect, it } from 'vitest';
import { withoutRelatives } from './index.ts';
import { factsOf } from './testing.ts';

const kept = (text, patient = { fullName: 'Tom Hale', dob: '1950-04-02' }) => {
  const entries = {
    '2020-01-06': 'Came with his wife Nora and his son Tom.',
    '2021-01-04': text,
  };
  return withoutRelatives(factsOf(entries), Object.values(entries), patient);
};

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
