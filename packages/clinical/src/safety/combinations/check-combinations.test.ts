import { expect, test } from 'vitest';
import { findDrugs, isDrugId } from '../../drugs/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { patientWith } from '../drug-use/test-patient.ts';
import { checkMedicines, checkText } from '../index.ts';
import { cellsOf } from '../signs/index.ts';
import { CEILINGS, WEEKLY } from './data/doses.ts';
import { STAND_INS } from './data/groups.ts';
import { IMPLIED_BY_WORDS } from './data/implied-conditions.ts';
import { parseTerm, RULES } from './rules.ts';

const WARFARIN = '2019-02-01 Started warfarin 3 mg daily, lifelong.';
const check = (text, details) =>
  checkText(text, patientWith(details)).filter(
    ({ flag }) => flag === 'Dangerous combination',
  );

test('the rules name only what can be found', () => {
  const builtIn = [
    'age',
    'may conceive',
    ...Object.keys(IMPLIED_BY_WORDS),
    'transdermal',
    'pregnancy prevention',
  ];
  const names = RULES.flatMap(({ drugs, ways, managedBy }) => [
    ...drugs,
    ...managedBy.flatMap(
      (name) => parseTerm(name).names ?? parseTerm(name).name,
    ),
    ...ways.flat().flatMap((term) => term.names ?? term.name),
  ]).concat(Object.entries(STAND_INS).flat(2));
  const isKnown = (name) =>
    isDrugId(name) ||
    conceptOf(name) ||
    builtIn.includes(name) ||
    findDrugs(name)[0]?.name.toLowerCase() === name;
  expect(names.filter((name) => !isKnown(name))).toEqual([]);
  expect(
    [CEILINGS, WEEKLY].flatMap(cellsOf).filter(([drug]) => !isDrugId(drug)),
  ).toEqual([]);
  expect(new Set(RULES.map(({ gravity }) => gravity))).toEqual(
    new Set(['never', 'serious', 'new', 'minor']),
  );
});

test('a finding points at the new drug and at the record of the old one', () => {
  const text = 'Can I start naproxen?';
  const [finding] = check(text, { history: [WARFARIN] });
  expect(finding).toMatchObject({
    level: 'urgent',
    escalate: true,
    rule: 'combination:naproxen:warfarin',
    spans: [{ start: 12, end: 20 }],
    facts: [{ date: '2019-02-01' }],
  });
});

test.each([
  ['Could she have an NSAID?', WARFARIN, 'NSAID with warfarin'],
  ['Can I use a macrolide?', WARFARIN, 'Macrolide with warfarin'],
  [
    'Start Brufen.',
    '2026-08-01 Takes a blood thinner.',
    'Brufen (ibuprofen) with blood thinner',
  ],
])('"%s" is checked although only a class is named', (text, entry, reason) => {
  expect(check(text, { history: [entry] })).toMatchObject([
    { escalate: true, reason: expect.stringContaining(reason) },
  ]);
});

test('a managed combination is shown without escalating', () => {
  expect(
    check('Start metronidazole. INR in 3 days.', { history: [WARFARIN] }),
  ).toMatchObject([{ level: 'info', escalate: false }]);
});

test('the date of birth counts when the text gives no age', () => {
  expect(check('Start aspirin.', { age: 9 })).toMatchObject([
    { escalate: true },
  ]);
  expect(check('Start aspirin.', { age: 60 })).toEqual([]);
});

test('a result that overtakes a current medicine stands until a better one follows', () => {
  const history = [
    '2025-01-10 Started metformin 1 g twice daily.',
    '2026-11-02 eGFR 24',
  ];
  const [inText] = check('eGFR 24', { history: history.slice(0, 1) });
  expect(checkMedicines(patientWith({ history }))).toMatchObject([
    {
      escalate: true,
      rule: inText.rule,
      facts: [{ kind: 'medicine' }, { kind: 'result' }],
    },
  ]);
  expect(
    checkMedicines(
      patientWith({ history: [...history, '2026-12-01 eGFR 58'] }),
    ),
  ).toEqual([]);
});

test('a summary that recounts old treatment escalates nothing', () => {
  const history = [WARFARIN, '2021-06-01 Started amiodarone 200 mg daily.'];
  const summary =
    'Warfarin 3 mg daily, since February 2019.\nAmiodarone 200 mg daily, started June 2021.\nClarithromycin 500 mg twice daily, started March 2016.';
  expect(
    check(summary, { history }).filter(({ escalate }) => escalate),
  ).toEqual([]);
});

test('a medicine that is only presumed stopped is still checked', () => {
  const history = [
    WARFARIN,
    '2020-02-03 Warfarin is the culprit, she thinks.',
    '2024-05-06 Continue ramipril 5 mg, atorvastatin 20 mg and metformin 500 mg.',
  ];
  const [finding] = check('Start naproxen 500 mg bd.', { history });
  expect(finding.reason).toContain('warfarin (if still taken)');
});

test.each([
  [
    'Sodium 118 during admission in 2022, due to indapamide. Today 138. Start sertraline 50 mg.',
    [],
    false,
  ],
  [
    'Sodium 118 during admission in 2022, due to indapamide. Today 138',
    [],
    false,
  ],
  ['Sodium 121 in March 2021. Start sertraline 50 mg.', [], false],
  [
    'eGFR 19 in March 2021. Start metformin 500 mg.',
    ['2026-12-01 eGFR 82.'],
    false,
  ],
  [
    'eGFR 19 in March 2026. Start metformin 500 mg.',
    ['2020-12-01 eGFR 82.'],
    true,
  ],
  ['Sodium 139 in March 2021. Today 122. Start indapamide 2.5 mg.', [], true],
])('only the latest value counts in "%s"', (text, history, fires) => {
  expect(check(text, { history }).length > 0).toBe(fires);
});
