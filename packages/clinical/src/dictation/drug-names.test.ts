import { expect, test } from 'vitest';
import { isDrugId } from '../drugs/index.ts';
import { COMMON_DRUGS } from './data/common-drugs.ts';
import { correctDrugNames } from './drug-names.ts';

/** The corrected text, with doubtful words in brackets. */
function corrected(heard, medicines = []) {
  const { text, doubtful } = correctDrugNames(heard, medicines);
  return doubtful.reduceRight(
    (shown, { start, end }) =>
      `${shown.slice(0, start)}[${shown.slice(start, end)}]${shown.slice(end)}`,
    text,
  );
}

test.each([
  ['Start amoxacillin today.', 'Start amoxicillin today.'],
  [
    'Rash. Sertralene is the likely cause.',
    'Rash. Sertraline is the likely cause.',
  ],
  ['Start on oxicillin. 500 mg.', 'Start on [oxacillin]. 500 mg.'],
  ['Add sertralene50 mg.', 'Add sertraline 50 mg.'],
  ['Start a moxy sillin 500 mg.', 'Start amoxicillin 500 mg.'],
  ['Add met for men 500 mg daily.', 'Add [metformin] 500 mg daily.'],
  [
    'Cover with lancerprasyl 15 mg, not naproxin.',
    'Cover with [lansoprazole] 15 mg, not naproxen.',
  ],
  [
    'Bones are thin, so startalendronate.',
    'Bones are thin, so start alendronate.',
  ],
])('corrects %j', (heard, expected) => expect(corrected(heard)).toBe(expected));

test.each([
  ['Start on oxacillin 500 mg.', 'Start on [oxacillin] 500 mg.'],
  ['Start oxacillin. 500 mg.', 'Start [oxacillin]. 500 mg.'],
  ['Her treatment is citalopram.', 'Her treatment is [citalopram].'],
  ['Start brobdangle 20 mg.', 'Start [brobdangle] 20 mg.'],
  [
    'We will try purple window thirty milligrams.',
    'We will try [purple window] thirty milligrams.',
  ],
])('marks, and leaves as heard, %j', (heard, expected) =>
  expect(corrected(heard)).toBe(expected),
);

test.each([
  'He is on omeprazole and on amlodipine.',
  'Continue her tablets twice a day, and stop the other tablet.',
  'She is on citalopram, and has a saline spray and a dose of albuterol.',
  'The abdomen is nondistended.',
  'She met four men at the station on Saturday.',
  'Seen by Dr Lisino in April, with her daughter Karen.',
  'Continue hydroxyzine 25 mg, and stop hydralazine.',
  'Ramipril is well tolerated. Increase it to 10 mg.',
  'Her creatinine is 1.4 mg/dL and the swelling is less.',
  'No chest pain. Continue the current treatment, and take a walk daily.',
])('leaves %j alone', (heard) =>
  expect(corrected(heard, ['hydralazine', 'omeprazole'])).toBe(heard),
);

test('says what was heard', () => {
  const { doubtful } = correctDrugNames('Add met for men 500 mg.', []);
  expect(doubtful[0].reason).toContain('Heard as “met for men”');
});

test('every common drug is in the drug table', () =>
  expect(COMMON_DRUGS.filter((id) => !isDrugId(id))).toEqual([]));
