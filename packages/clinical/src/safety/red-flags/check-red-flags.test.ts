import { describe, expect, test } from 'vitest';
import { isDrugId } from '../../drugs/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { patientWith } from '../drug-use/test-patient.ts';
import { checkText } from '../index.ts';
import { BACKGROUNDS } from '../signs/backgrounds.ts';
import { DEFINITIONS } from '../signs/find-wordings.ts';
import { MEASURED } from '../signs/read-signs.ts';
import { RULES, SIGNS_IN_RULES } from './rules.ts';
import { WEIGHTED_SIGNS } from './weigh.ts';

const redFlags = (text, details) =>
  checkText(text, patientWith(details)).filter(
    ({ flag }) => flag === 'Red flag',
  );
const names = (text, details) =>
  redFlags(text, details).map(({ rule }) => rule.replace('red-flag:', ''));

describe('the tables', () => {
  const choices = [...DEFINITIONS.values()]
    .flatMap(({ wordings, exceptions }) => [...wordings, ...exceptions])
    .flatMap(({ first, linked }) =>
      [first, ...linked.map(({ slots }) => slots)].flat(),
    )
    .flatMap((slot) => slot.choices);

  test('name only what can be found', () => {
    const used = [...choices, ...WEIGHTED_SIGNS]
      .flatMap(({ name }) => name ?? [])
      .concat(
        SIGNS_IN_RULES,
        [...BACKGROUNDS.values()].flatMap(({ conditions }) => conditions),
      );
    const isKnown = (name) =>
      DEFINITIONS.has(name) ||
      BACKGROUNDS.has(name) ||
      conceptOf(name) ||
      MEASURED.some((sign) => sign.name === name);
    expect(used.filter((name) => !isKnown(name))).toEqual([]);
    expect(
      [...BACKGROUNDS.values()]
        .flatMap(({ drugs }) => drugs)
        .filter((id) => !isDrugId(id)),
    ).toEqual([]);
  });

  test('hold no choice made only of dropped words', () => {
    expect(choices.filter(({ terms }) => terms?.length === 0)).toEqual([]);
  });

  test('give each rule its own name', () => {
    expect(new Set(RULES.map(({ name }) => name)).size).toBe(RULES.length);
  });
});

test.each([
  [
    'Chest feels tight since breakfast, going into the jaw. Clammy.',
    'chest pain that may be cardiac',
  ],
  ['R calf is hot and swollen.', 'deep vein thrombosis'],
  ['Her left arm went dead for 20 minutes, now resolved.', 'stroke or tia'],
  ['Back pain. Numb when wiping.', 'cauda equina syndrome'],
  [
    'Purple spots that do not fade under a glass, feverish.',
    'rash that does not fade',
  ],
  [
    'Has not passed urine since last night, bladder palpable.',
    'urinary retention',
  ],
  ['33/40, headache and puffy hands. BP 152/98.', 'pre-eclampsia'],
  ['5-week-old, temp 100.9 F.', 'fever in a young baby'],
  ['3-month-old with two bruises on the cheek.', 'possible child abuse'],
  [
    'Has been putting tablets aside and wants to end it all.',
    'risk of suicide',
  ],
  [
    'Food sticking for 2 months, down 7 kg.',
    'possible cancer of the gullet or stomach',
  ],
  ['?PE, for bloods.', 'pulmonary embolism'],
  [
    'Discharged last week after a hip replacement, now suddenly breathless.',
    'pulmonary embolism',
  ],
  [
    'Crushing chest pain, no cough or wheeze, ambulance called.',
    'chest pain that may be cardiac',
  ],
  [
    'Grey, sweating and vomiting, then collapsed.',
    'several warning signs together',
  ],
  [
    'Jaundiced, unsteady, sweating and getting worse.',
    'several warning signs together',
  ],
  [
    'Unclear picture. Surgeons will see her immediately.',
    'emergency care called for',
  ],
  ['Woke with no hearing in the right ear.', 'sudden deafness'],
  ['Gran saw that the toddler has a white pupil.', 'white pupil in a child'],
  ['Thunderclap headache last week.', 'bleeding in or around the brain'],
])('"%s" is flagged as %s', (text, name) => {
  expect(names(text)).toContain(name);
});

test.each([
  'Denies chest pain, sweating or breathlessness.',
  'Back pain, chest clear, sweaty after the walk here.',
  'Heart attack in 2016. Annual review, well.',
  'On apixaban for a DVT, no leg swelling.',
  'Was admitted in the autumn with sepsis. Fully recovered.',
  'Her brother collapsed last week. He had crushing chest pain.',
  'Advised to call 999 if chest pain spreads to the arm.',
  'Went over the plan: a swollen painful calf or coughing blood needs same-day care.',
  'Meningitis unlikely.',
  'Back screen: saddle numbness N, incontinence N.',
  'Green: carry on.\nRed: lips blue, gasping.',
  'Soft systolic ejection murmur. Several days of back pain.',
  'Stroke in 2021 with residual left-sided weakness, reviewed today.',
  'Has a 6-week-old at home. Temp 38.2 with a cold.',
  'Thunderclap headache last week. CT and angiogram normal.',
  'Dizzy, vomiting, sweaty and pale. Labyrinthitis, reassured.',
  'Sent to ED last month with a cut hand.',
  'Admits to snacking. Was seen in the emergency room.',
  'Tight chest when anxious, tearful.',
])('"%s" raises nothing', (text) => {
  expect(names(text)).toEqual([]);
});

describe('what is only spoken of, recounted or usual', () => {
  test.each([
    'Discussed FAST signs: face drooping, arm weakness, slurred speech.',
    'Cauda equina warnings given (saddle numbness, retention).',
    'Went over these warnings:\n- coughing up blood\n- a swollen, painful calf',
    'Carbimazole started. Sore throat or fever = stop and ring us.',
    'Self-harm or suicidal thoughts: none.',
    'Vesicles on the trunk, eyes spared.',
    'Works on a domestic abuse helpline.',
    'Stroke clinic review. Presented with facial droop and dysphasia, thrombolysed.',
    'Had meningitis as a fresher, with fever and a stiff neck. No sequelae.',
    'Arm weakness and slurred speech, exactly as they have been since 2018.',
    '?PE. CTPA showed no clot.',
  ])('"%s" raises nothing', (text) => {
    expect(names(text)).toEqual([]);
  });

  test.each([
    ['Went through red flags: has saddle numbness.', 'cauda equina syndrome'],
    [
      'Discussed symptoms: crushing chest pain.',
      'chest pain that may be cardiac',
    ],
    [
      'Discussed FAST signs, and he admitted slurred speech this morning.',
      'stroke or tia',
    ],
    [
      'Suicidal thoughts: daily. Protective factors: none.',
      'suicidal thoughts',
    ],
    ['Went through the warnings, then mottled, BP 72/40.', 'shock'],
    ['Covered the warning signs, then mottled, BP 72/40.', 'shock'],
    [
      'Asking for advice re chest pain and sweating',
      'chest pain that may be cardiac',
    ],
    ['Counselled on alcohol, vomiting blood', 'bleeding from the stomach'],
    ['Chatted about alcohol, vomiting blood.', 'bleeding from the stomach'],
    ['Coping fine at work. Rigid abdomen.', 'peritonitis'],
    ['Looks well. Rigid abdomen, HR 118.', 'peritonitis'],
    ['Feels well. Was found unresponsive on Tuesday.', 'reduced consciousness'],
    ['Rigid abdomen, HR 118. Looks well.', 'peritonitis'],
    ['Was found unresponsive on Tuesday. Feels well.', 'reduced consciousness'],
    ['Feels fine. Swallowed a button battery.', 'swallowed battery or magnets'],
    [
      'Longstanding back pain. Incontinent, and both legs weak.',
      'cauda equina syndrome',
    ],
    [
      'Chest pain and sweating, ECG unchanged.',
      'chest pain that may be cardiac',
    ],
    ['?SAH. CT negative, needs LP.', 'bleeding in or around the brain'],
  ])('"%s" is still %s', (text, name) => {
    expect(names(text)).toContain(name);
  });
});

test('a report is flagged for what it finds, and not for what it excludes', () => {
  expect(names('CT: extradural collection with midline shift.')).toContain(
    'critical finding in a report',
  );
  expect(names('CT: no collection and no midline shift.')).toEqual([]);
});

test('a finding gives its reason and the words that caused it', () => {
  const text = 'Slept badly. Fever and a stiff neck.';
  const [finding] = redFlags(text);
  expect(finding).toMatchObject({
    rule: 'red-flag:meningitis',
    level: 'urgent',
    escalate: true,
  });
  expect(finding.reason).toContain('Found: fever, stiff neck.');
  expect(finding.spans.map(({ start, end }) => text.slice(start, end))).toEqual(
    ['Fever', 'stiff neck'],
  );
});

test('the date of birth gives the age unless the text does', () => {
  expect(names('Temp 38.3.', { age: 0.1 })).toEqual(['fever in a young baby']);
  expect(names('4-year-old, temp 38.3.', { age: 0.1 })).toEqual([]);
});

describe('history', () => {
  const SPLEEN = '2009-05-01 Splenectomy after a road accident.';

  test.each([
    ['Shivery, temp 38.4.', SPLEEN, 'fever without a spleen'],
    [
      'Sore throat.',
      '2026-12-01 Started carbimazole 20 mg daily.',
      'possible agranulocytosis',
    ],
    [
      'Banged her head on a shelf.',
      '2024-01-05 Started apixaban 5 mg twice daily.',
      'head injury with thin blood',
    ],
    [
      'Vomiting since last night.',
      "2015-03-01 Addison's disease.",
      'adrenal crisis',
    ],
    [
      'Back pain, getting worse.',
      '2024-06-01 Prostate cancer.',
      'spinal cord compression',
    ],
  ])('"%s" after "%s"', (text, entry, name) => {
    expect(names(text)).toEqual([]);
    const finding = redFlags(text, { history: [entry] }).find(
      ({ rule }) => rule === `red-flag:${name}`,
    );
    expect(finding.facts).toHaveLength(1);
  });

  test('a gestation in an earlier entry counts until its term', () => {
    const text = 'Headache and flashing lights, BP 152/100.';
    const after = (date) =>
      names(text, { history: [`${date} 30/40, BP 118/70.`] });
    expect(after('2026-12-10')).toContain('pre-eclampsia');
    expect(after('2026-06-10')).not.toContain('pre-eclampsia');
  });

  test('treatment that ended long ago no longer counts', () => {
    const history = ['2019-02-01 Cycle 6 of chemotherapy given, the last.'];
    expect(names('Temp 38.4 with a cold.', { history })).toEqual([]);
  });
});
