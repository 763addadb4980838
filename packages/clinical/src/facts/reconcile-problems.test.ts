import { expect, it } from 'vitest';
import { extractFacts, reconcileProblems } from './index.ts';
import { factsOf } from './testing.ts';

const problemsAfter = (notes) => reconcileProblems(factsOf(notes));

it('reads a resolution after a comma', () =>
  expect(
    problemsAfter({ '2026-01-05': 'Sinusitis, now resolved.' }),
  ).toMatchObject([{ status: 'resolved' }]));

it('keeps the onset of a long-term condition that was wrongly called resolved', () =>
  expect(
    problemsAfter({
      '2015-04-01': 'Diagnosed with hypertension.',
      '2026-01-05': 'The hypertension has resolved.',
      '2026-01-06': 'Has ongoing hypertension.',
    }),
  ).toMatchObject([{ status: 'active', since: '2015-04-01' }]));

it.each([
  'Flu and Covid jabs today.',
  'Immune to measles.',
  'HIV types 1 and 2 negative.',
  'Mumps IgG positive.',
  'Syphilis, HIV and hepatitis C negative.',
  'Seen by Dr K Whitlow.',
  'She was informed about bleeding, stroke and paraplegia.',
  'Keep away from pregnant women.',
  'Upset by pregnant friends.',
  'Needs an early scan in any pregnancy.',
  'Decided against a hysterectomy.',
  'Arthur died of pneumonia last week.',
])('lists no problem for %j', (text) =>
  expect(problemsAfter({ '2026-01-05': text })).toEqual([]),
);

it('keeps the condition behind an episode that has passed', () =>
  expect(
    problemsAfter({
      '2020-01-05': 'Decompensated heart failure.',
      '2026-01-05': 'Asthma.',
    }).find(({ id }) => id === 'heart failure'),
  ).toMatchObject({ status: 'active' }));

it.each([
  ['Parent and teacher questionnaires do not support autism.', ['ruled-out']],
  ['Needs endocarditis cover.', []],
  ['Trace mitral regurgitation.', []],
])('gives the patient no diagnosis from "%s"', (text, statuses) =>
  expect(extractFacts(text).map(({ status }) => status)).toEqual(statuses),
);

it.each([
  ['Transient atrial fibrillation.', 'Well.'],
  ['Diagnoses:\n- Septic shock', 'Diagnoses:\n- Septic shock'],
])('lets %j become past', (first, second) =>
  expect(
    reconcileProblems(
      factsOf({ '2022-01-05': first, '2026-01-05': second }),
      '2026-01-06',
    ),
  ).toMatchObject([{ status: 'past' }]),
);
