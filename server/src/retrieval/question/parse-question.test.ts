import { expect, it } from 'vitest';
import { parseQuestion } from './parse-question.ts';

const setting = {
  today: '2027-01-06',
  patient: {
    id: 'p',
    fullName: 'Rose Field',
    dob: '1958-04-12',
    sex: 'female' as const,
  },
};
const parse = (question: string, ...previous: string[]) =>
  parseQuestion(question, setting, previous);

it.each([
  ['What was the CSF protein?', 'CSF protein', 'result'],
  ['What dose of Crestor is Mrs. Field on?', 'Crestor', 'dose'],
  ['Why did she come off warfarin?', 'warfarin', 'reason'],
  ['Which antibiotic was given for the UTI?', 'antibiotic', 'medicine'],
  ['On examination, what did the knee X-ray show?', 'X-ray', 'result'],
  ['How long was the course of prednisolone?', 'prednisolone', 'duration'],
  ['Which antiseizure drugs has she had?', 'antiseizure drugs', 'medicine'],
])(
  'finds the subject and the kind of answer: %s',
  (question, label, answerKind) => {
    const [query] = parse(question);
    expect([query!.subject!.label, query!.answerKind]).toEqual([
      label,
      answerKind,
    ]);
  },
);

it.each([
  ['most recent eGFR', 'latest'],
  ['Weight at diagnosis?', 'first'],
  ['Weight at diagnosis and now?', 'trend'],
  ['Is the PSA rising?', 'trend'],
  ['Best peak flow?', undefined],
  ['Any falls in the last year?', undefined],
])('knows which mention is wanted: %s', (question, order) => {
  expect(parse(question)[0]!.order).toBe(order);
});

it.each([
  ['Bloods in March 2019?', '2019-03', '2019-03'],
  ['Admissions between 2018 and 2020?', '2018', '2020'],
  ['Any falls since 2024?', '2024', '2027-01-06'],
  ['Any falls in the past six months?', '2026-07-06', '2027-01-06'],
  ['Flu jab last year?', '2026', '2026'],
])('reads the period: %s', (question, from, to) => {
  expect(parse(question)[0]!.periods).toMatchObject([{ from, to }]);
});

it.each([
  ['What is she taking?', 'medicines'],
  ['PMH?', 'problems'],
  ['Any drug allergies?', 'allergies'],
  ['Give me an overview of Rose', 'summary'],
  ['What happened at the last visit?', 'events'],
  ['Any antibiotic allergies?', undefined],
  ['Which medicines was she on?', undefined],
])('knows a request for a whole list: %s', (question, overview) => {
  expect(parse(question)[0]!.overview).toBe(overview);
});

it('splits clauses, and the later ones keep the subject', () => {
  const queries = parse(
    'She is in clinic. When was ramipril stopped, and why?',
  );
  expect(
    queries.map(({ subject, answerKind }) => [subject!.label, answerKind]),
  ).toEqual([
    ['ramipril', 'date'],
    ['ramipril', 'reason'],
  ]);
});

it('carries a subject through follow-ups, until a new one is named', () => {
  expect(
    parse('Why?', 'Is she on digoxin?', 'When was it stopped?')[0]!.subject!
      .label,
  ).toBe('digoxin');
  for (const fresh of [
    'Any gout?',
    'What has she declined or refused to start?',
    'Which symptoms did she have in 2020?',
  ])
    expect(parse(fresh, 'Is she on digoxin?')[0]!.background).toEqual([]);
});
