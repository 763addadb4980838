import { describe, expect, test } from 'vitest';
import { findDrugs, isDrugClass, isDrugId } from '../../drugs/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { patientWith } from '../drug-use/test-patient.ts';
import { checkMedicines, checkText } from '../index.ts';
import { crossReactions, families } from './kinship.ts';
import { readSubstance } from './read-substance.ts';

const PENICILLIN = 'Penicillin / rash / moderate';
const check = (text, details) =>
  checkText(text, patientWith(details)).filter(({ flag }) =>
    flag.startsWith('Allergy'),
  );

test('the tables name only what can be found in a text', () => {
  const names = crossReactions.flatMap(({ allergens, given }) => [
    ...allergens,
    ...given,
  ]);
  const isKnown = (name) =>
    isDrugId(name) ||
    conceptOf(name) ||
    findDrugs(name).length > 0 ||
    ['zostavax', 'fluenz'].includes(name);
  expect(names.filter((name) => !isKnown(name))).toEqual([]);
  expect(families.filter((name) => !isDrugClass(name))).toEqual([]);
});

describe('a loosely typed allergy', () => {
  test.each([
    ['PCN', ['penicillin']],
    ['sulpha, codiene & latex', ['sulfonamide', 'codeine', 'latex']],
    ['Antibiotic (amoxicillin)', ['amoxicillin']],
    ['Penicillin - tolerates cefalexin', ['penicillin']],
    ['Penicillin (cefalexin ok)', ['penicillin']],
    ['Peanut allergy', ['peanut']],
    ['NKDA', []],
    ['None except aspirin', ['aspirin']],
  ])('%s', (typed, ids) => {
    expect(readSubstance(typed)).toMatchObject({ ids, unknown: [] });
  });

  test.each([
    ['the little blue ones', ['the little blue ones']],
    ['Penicillin, Zorbitrex', ['Zorbitrex']],
  ])('%s is not wholly understood', (typed, unknown) => {
    expect(readSubstance(typed).unknown).toEqual(unknown);
  });
});

describe('a conflict', () => {
  test('points at the drug and the allergy', () => {
    const text = 'Sinusitis. Start Augmentin.';
    const [finding, ...others] = check(text, { allergies: [PENICILLIN] });
    expect(others).toEqual([]);
    expect(finding).toMatchObject({
      flag: 'Allergy conflict',
      level: 'urgent',
      escalate: true,
      allergyIds: ['allergy 0'],
    });
    expect(
      finding.spans.map(({ start, end }) => text.slice(start, end)),
    ).toEqual(['Augmentin']);
    expect(finding.reason).toContain('amoxicillin');
  });

  test.each([
    'Avoid amoxicillin.',
    'Amoxicillin stopped.',
    'Her son takes amoxicillin.',
  ])('is flagged quietly for: %s', (text) => {
    expect(check(text, { allergies: [PENICILLIN] })).toMatchObject([
      { flag: 'Allergy conflict', escalate: false },
    ]);
  });

  test.each(['Allergies: penicillin (rash).', 'Allergic to penicillin.'])(
    'is not raised by: %s',
    (text) => {
      expect(check(text, { allergies: [PENICILLIN] })).toEqual([]);
    },
  );

  test('cites the old entry that holds an allergy', () => {
    const [finding] = check('Start naproxen.', {
      history: ['2009-04-02 Allergic to ibuprofen.'],
    });
    expect(finding).toMatchObject({
      escalate: true,
      facts: [{ date: '2009-04-02' }],
    });
  });

  test('quotes the signs of a reaction together with the drug', () => {
    const story = 'Tried naproxen. That evening her lips ballooned.';
    const [finding] = check('Start ibuprofen.', {
      history: [`2009-04-02 Sore knee. ${story}`],
    });
    expect(finding.facts).toMatchObject([{ excerpt: story }]);
  });

  test('stands when text disproves a recorded allergy, and shows that text', () => {
    const history = [
      '2024-05-01 Penicillin allergy excluded by oral challenge.',
    ];
    const [finding] = check('Start amoxicillin.', {
      allergies: [PENICILLIN],
      history,
    });
    expect(finding).toMatchObject({
      escalate: true,
      facts: [{ status: 'disproved' }],
    });
    expect(finding.reason).toContain('until a clinician retires it');
  });

  test('is found when a new allergy meets a current medicine', () => {
    const history = ['2026-09-01 Started ramipril 5 mg daily.'];
    const [inText] = check('Now known to be allergic to lisinopril.', {
      history,
    });
    const [standing] = checkMedicines(
      patientWith({ history, allergies: ['Lisinopril / angioedema / severe'] }),
    );
    expect(standing).toMatchObject({
      escalate: true,
      rule: inText.rule,
      spans: [],
      facts: [{ name: 'ramipril' }],
    });
  });
});

test('an unknown substance is "not checked" whenever a medicine is in use', () => {
  const allergies = ['the little blue ones / rash / mild'];
  expect(check('Start ramipril.', { allergies })).toMatchObject([
    { flag: 'Allergy not checked', escalate: false },
  ]);
  expect(check('Rest and ice.', { allergies })).toEqual([]);
});

test.each([
  ['Sensitive to aspirin (wheeze).', 'aspirin', true],
  ['Asthma, known sensitivity to NSAIDs.', 'naproxen', true],
  ['She is sensitive to trimethoprim - rash.', 'trimethoprim', true],
  ['Urine grew E. coli. Sensitive to trimethoprim.', 'trimethoprim', false],
  [
    'Swab grew staph, sensitive to flucloxacillin, rash fading.',
    'flucloxacillin',
    false,
  ],
  ['The headache is sensitive to indometacin.', 'indometacin', false],
  ['Sensitive to light, ibuprofen helps.', 'ibuprofen', false],
  ['Not sensitive to aspirin.', 'aspirin', false],
])('after "%s", starting %s escalates: %s', (entry, drug, escalates) => {
  const found = check(`Start ${drug} today.`, {
    history: [`2025-02-03 ${entry}`],
  });
  expect(found.some(({ escalate }) => escalate)).toBe(escalates);
});
