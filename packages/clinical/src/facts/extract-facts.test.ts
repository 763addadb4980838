import { describe, expect, it } from 'vitest';
import {
  extractFacts,
  reconcileAllergies,
  reconcileProblems,
} from './index.ts';

const factsOf = (kind, text) =>
  extractFacts(text, { date: '2026-05-01' }).filter(
    (fact) => fact.kind === kind,
  );

const dated = (entries) =>
  Object.entries(entries).flatMap(([date, text]) =>
    extractFacts(text, { date }).map((fact) => ({
      ...fact,
      date,
      entryId: date,
      excerpt: text,
    })),
  );

describe('results', () => {
  const show = ({ id, display, earlier, statedDate }) =>
    [id, display, earlier && 'earlier', statedDate].filter(Boolean).join(' ');

  it.each([
    [
      'BP 152/88, P 72, T 38.4°C',
      ['blood pressure 152/88', 'heart rate 72', 'temperature 38.4 °C'],
    ],
    ['Potassium: 5,9 mmol/L (3.5-5.3)', ['potassium 5,9 mmol/L']],
    ['eGFR >90', ['egfr >90']],
    ['Platelets 45,000/uL', ['platelets 45,000 /uL']],
    ['eGFR 42 (previous 54)', ['egfr 42', 'egfr 54 earlier']],
    [
      'Creatinine has risen from 90 to 180 umol/L',
      ['creatinine 90 earlier', 'creatinine 180 umol/L'],
    ],
    ['HbA1c was 66 in March 2019.', ['hba1c 66 2019-03']],
    ['HbA1c in March 2019 was 66.', ['hba1c 66 2019-03']],
    ['His haemoglobin level today is 9.1 g/dL.', ['haemoglobin 9.1 g/dL']],
    [
      'CRP (C-reactive protein)   12 mg/L   \\< 5 mg/L',
      ['c-reactive protein 12 mg/L'],
    ],
    [
      '| Test | 13/01/2024 | 20/03/2025 | Range |\n|---|---|---|---|\n| Sodium (mmol/L) | 131 | 139 | 135-145 |\n| Urea | | 7.2 | 2-7 |',
      [
        'sodium 131 mmol/L earlier 2024-01-13',
        'sodium 139 mmol/L 2025-03-20',
        'urea 7.2 2025-03-20',
      ],
    ],
    [
      'Target HbA1c 53. Repeat TSH in 6 weeks. Recheck eGFR 3/12. Call if temp 38.',
      [],
    ],
    ['Her mother’s cholesterol was 9.', []],
  ])('%j', (text, expected) =>
    expect(factsOf('result', text).map(show)).toEqual(expected),
  );

  it('reads numbers as numbers', () => {
    expect(
      factsOf('result', 'K 5,9. BP 90/60. Platelets 45,000'),
    ).toMatchObject([
      { value: 5.9 },
      { value: 90, diastolic: 60 },
      { value: 45000 },
    ]);
  });
});

describe('allergies', () => {
  it.each([
    [
      'Allergic to penicillin (rash) and codeine.',
      ['penicillin allergic', 'codeine allergic'],
    ],
    [
      'Allergies:\n- Latex\n- Aspirin - wheeze',
      ['latex allergic', 'aspirin allergic'],
    ],
    ['Penicillin allergy, so doxycycline 100 mg bd.', ['penicillin allergic']],
    [
      'Allergic to penicillin, doxycycline 100 mg instead.',
      ['penicillin allergic'],
    ],
    [
      'Came out in hives after the second dose of cefalexin.',
      ['cefalexin allergic'],
    ],
    ['Ibuprofen made her lips swell.', ['ibuprofen allergic']],
    ['Intolerant of metformin.', ['metformin intolerant']],
    ['Not allergic to penicillin.', ['penicillin denied']],
    ['NKDA', [' denied']],
    [
      'Penicillin allergy label removed after a negative challenge.',
      ['penicillin disproved'],
    ],
    ['Her sister is allergic to penicillin.', []],
    ['PENICILLIN ALLERGY\nDoxycycline for a week', ['penicillin allergic']],
    ['Seasonal allergies: loratadine', []],
    ['Allergies\nNone\nMetformin 500 mg bd', []],
    ['No rash with amoxicillin.', []],
    ['Rash on amoxicillin during mononucleosis, not an allergy.', []],
    [
      'On cefalexin she developed hives and was changed to doxycycline.',
      ['cefalexin allergic'],
    ],
    ['Hives settled with cetirizine.', []],
    ['Warned of rash with lamotrigine.', []],
  ])('%j', (text, expected) => {
    expect(
      factsOf('allergy', text).map(
        ({ substance, status }) => `${substance} ${status}`,
      ),
    ).toEqual(expected);
  });

  it('is cancelled by a test, and never by a denial', () => {
    const allergy = {
      '2015-01-01': 'Penicillin gave him hives.',
      '2020-01-01': 'NKDA. Not allergic to penicillin.',
    };
    expect(reconcileAllergies(dated(allergy))).toMatchObject([
      { status: 'allergic', reaction: 'hives' },
    ]);
    expect(
      reconcileAllergies(
        dated({ ...allergy, '2024-01-01': 'Penicillin allergy disproved.' }),
      ),
    ).toMatchObject([{ status: 'disproved' }]);
  });
});

describe('problems', () => {
  const statuses = (entries) =>
    reconcileProblems(dated(entries), '2026-05-01').map(
      ({ id, status }) => `${id} ${status}`,
    );

  it('tells the patient’s own from the family’s, the past and the ruled out', () => {
    expect(
      statuses({
        '2026-04-01':
          'Asthma. Appendicectomy 1998. Father had bowel cancer. Wife has gout. DVT ruled out. ?Migraine. Referred for knee replacement.',
      }),
    ).toEqual([
      'asthma active',
      'migraine suspected',
      'appendicectomy past',
      expect.stringMatching(/cancer family$/),
      'deep vein thrombosis ruled-out',
    ]);
  });

  it('keeps a long-term condition and lets a passing one lapse', () => {
    expect(statuses({ '2015-01-01': 'Hypertension. Tonsillitis.' })).toEqual([
      'hypertension active',
      'tonsillitis past',
    ]);
  });

  it('keeps an old diagnosis when a new episode is ruled out', () => {
    expect(
      statuses({
        '2015-01-01': 'Gout. DVT.',
        '2020-01-01': 'Sprain, not gout. DVT ruled out.',
      }),
    ).toEqual(
      expect.arrayContaining(['gout active', 'deep vein thrombosis past']),
    );
  });

  it('is not undone by a denial at a review', () => {
    expect(
      statuses({ '2015-01-01': 'Angina.', '2020-01-01': 'No angina.' }),
    ).toEqual(['angina active']);
  });

  it.each([
    ['Asthma resolved.', 'asthma resolved'],
    ['The asthma has resolved.', 'asthma resolved'],
    ['Does not have asthma; ruled out.', 'asthma ruled-out'],
  ])('takes the correction %j', (correction, expected) => {
    expect(
      statuses({ '2015-01-01': 'Asthma.', '2020-01-01': correction }),
    ).toEqual([expected]);
  });

  it('ends a pregnancy at the birth', () => {
    const pregnant = { '2026-01-01': 'She is 24 weeks pregnant.' };
    expect(statuses(pregnant)).toEqual(['pregnancy active']);
    expect(
      statuses({ ...pregnant, '2026-04-20': 'Caesarean section last week.' }),
    ).toContain('pregnancy past');
  });

  it('does not take initials for a diagnosis', () => {
    expect(
      statuses({ '2026-01-01': 'Filed RA: normal. Seen and well. AF' }),
    ).toEqual([]);
  });
});

it('reads text as people save it just as it reads clean text', () => {
  const clean =
    "Allergies:\n- Penicillin\n\nDoesn't have asthma. K 5.9 mmol/L.\nStop ramipril 5 mg.\nStart amlodipine 5 mg od.";
  const meaning = (text) =>
    extractFacts(text).map(({ kind, id, action, status, value, dose }) => [
      kind,
      id,
      action,
      status,
      value,
      dose,
    ]);
  const saved = `\uFEFF${clean.replaceAll('\n', '\r\n').replaceAll(' ', '\u00A0').replace("'", '’')}`;
  expect(meaning(clean)).toHaveLength(6);
  expect(meaning(saved)).toEqual(meaning(clean));
  expect(meaning(clean.toUpperCase())).toEqual(meaning(clean));
});
