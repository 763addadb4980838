import { expect, test } from 'vitest';
import { patientWith } from '../drug-use/test-patient.ts';
import { checkText } from '../index.ts';

const names = (text, patient = patientWith()) =>
  checkText(text, patient).map(({ rule }) => rule.replace('red-flag:', ''));

test.each([
  [
    'My daughter swallowed a button battery an hour ago.',
    'swallowed battery or magnets',
  ],
  [
    'My dad had a stroke in 2018. He has slurred speech since this morning.',
    'stroke or tia',
  ],
  ['My baby is 5 weeks and has a fever.', 'fever in a young baby'],
  [
    'this eighty one year old has a headache comma jaw aches on chewing full stop',
    'giant cell arteritis',
  ],
  ['[ ] Fever\n[x] Vomiting blood', 'bleeding from the stomach'],
  ['[ ] Review, vomiting blood', 'bleeding from the stomach'],
  ['Choked on a lolly, lips blue.', 'severe breathing difficulty'],
  [
    'Indication: fall\nFindings: midline shift of 7 mm.',
    'critical finding in a report',
  ],
  ['Shoulder aspirate: frank pus.', 'critical finding in a report'],
  ['Biopsy: invasive adenocarcinoma.', 'cancer in a report'],
  [
    '33 weeks pregnant. Platelets 70.',
    'result that is dangerous for this patient',
  ],
])('"%s" is flagged as %s', (text, name) => {
  expect(names(text)).toContain(name);
});

test.each([
  '[ ] Vomiting blood\n[x] Hay fever',
  'Haemoptysis: (-)\nSuicidal thoughts: (-)',
  'Denies low mood, poor sleep, self-harm and suicidal thoughts.',
  'Any black tarry stools and she is to ring us.',
  'Were he to get a swollen painful calf he would need a scan.',
  'My uncle collapsed on holiday. He had crushing chest pain. I have had nothing like that.',
  'Presented March 2022 with anterior ST elevation, stented.',
  'Cryptococcal antigen not detected.',
  '34 weeks pregnant, irregular tightenings that settle in the bath.',
])('"%s" raises nothing', (text) => {
  expect(names(text)).toEqual([]);
});

test('history counts, and is cited, when an entry only describes it', () => {
  const text = 'Shaking, sweating and seeing spiders.';
  const after = (body) => ({
    ...patientWith(),
    entries: [{ id: 'earlier', date: '2026-09-01', body }],
  });
  expect(
    checkText(text, after('Seen alone. A bottle of gin most days.')),
  ).toMatchObject([
    {
      rule: 'red-flag:alcohol withdrawal with danger signs',
      facts: [{ entryId: 'earlier', excerpt: 'A bottle of gin most days.' }],
    },
  ]);
  expect(names(text, after('Father had a bottle of gin most days.'))).toEqual(
    [],
  );
});
