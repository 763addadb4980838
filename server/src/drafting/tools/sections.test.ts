import { describe, expect, test } from 'vitest';
import { LONG_TEXT } from '../../indexing/long-text.ts';
import { chartOf } from '../../testing/chart.ts';
import { compose } from '../compose.ts';
import { checklist } from './checklist.ts';
import { report } from './report.ts';

/** Each section's text by its heading. Every line must be borne out. */
async function write(format, entries, options) {
  const chart = await chartOf(entries, options);
  const assignment =
    format === 'checklist' ? checklist({}, chart) : report({ format }, chart);
  const { sections } = await assignment.quote({});
  const { content, statements, citations } = compose(sections, chart);
  expect(statements.flatMap(({ doubts }) => doubts)).toEqual([]);
  return {
    ...Object.fromEntries(
      content.sections.map(({ heading, text }) => [heading, text]),
    ),
    cited: citations.map(({ title }) => title),
  };
}

const HISTORY = [
  ['2016-03-01', 'Letter', 'Admitted with a bleeding gastric ulcer.'],
  ['2020-01-10', 'Pressure', 'Hypertension. Start ramipril 5 mg daily.'],
  ['2020-03-10', 'Cough', 'Stop ramipril. Start losartan 50 mg daily.'],
  ['2024-05-02', 'ECG', 'Atrial fibrillation. Start edoxaban 60 mg daily.'],
  ['2026-11-20', 'Annual review', 'Well. Continue losartan and edoxaban.'],
];

describe('an undated upload', () => {
  const withUpload = (format, text) =>
    write(format, [...HISTORY, [undefined, 'Upload', text]]);

  test.each([
    'Start spironolactone 25 mg daily',
    'Increase losartan to 100 mg daily',
    'Stop edoxaban',
  ])('is cited beside an unchanged list: %s', async (text) => {
    const list = await withUpload('medication_list', `${text}.`);
    const without = await write('medication_list', HISTORY);
    expect(list['Current medicines']).toBe(without['Current medicines']);
    expect(list['Medicines to confirm']).toContain(`${text} (undated)`);
    expect(list.cited).toContain('Upload');
    expect((await withUpload('checklist', text)).Medicines).toContain(text);
  });

  test('does not pass a stopped medicine off as current', async () => {
    const list = await withUpload('referral_letter', 'She takes ramipril.');
    expect(list['Medicines to confirm']).toContain(
      'Ramipril was stopped on 10 Mar 2020.',
    );
  });

  test('that is too long to read whole leaves a blank', async () => {
    const text = 'Slept well.\n\n'.repeat(LONG_TEXT / 10);
    const list = await withUpload('medication_list', text);
    expect(list['Medicines to confirm']).toContain(
      '[to complete: check the rest',
    );
  });

  test('is not mentioned when it agrees with the list', async () => {
    expect(
      await withUpload('medication_list', 'She takes losartan 50 mg daily.'),
    ).not.toHaveProperty('Medicines to confirm');
  });
});

describe("a discharge summary's course", () => {
  const courseWith = async (...entries) =>
    (await write('discharge_summary', [...HISTORY, ...entries])).Course;

  test.each([
    'Well.',
    'No admissions this year.',
    'Her husband is in hospital.',
    'Will need admission if worse.',
    'One admission, in February 2026.',
  ])('is a blank without a recent stay: %s', async (text) => {
    expect(await courseWith(['2026-12-01', 'Call', text])).toBe(
      '[to complete: course in hospital]',
    );
  });

  test('runs from admission to discharge', async () => {
    expect(
      await courseWith(
        ['2026-12-01', 'Clerking', 'Admitted with pneumonia.'],
        ['2026-12-03', 'Note', 'Off oxygen.'],
        ['2026-12-05', 'Discharge letter', 'Walking well.'],
        ['2026-12-12', 'Ears', 'Earwax removed.'],
      ),
    ).toMatch(/^.*Admitted.*\n.*Off oxygen.*\n.*Walking well.$/);
  });
});

test('a letter does not repeat its headings, or ask who wrote it', async () => {
  expect(
    await write('referral_letter', HISTORY, { allergies: ['Codeine'] }),
  ).toMatchObject({
    Allergies: '- Codeine (rash, moderate)',
    'Past history': expect.stringContaining('ulcer (recorded 1 Mar 2016)'),
    '': 'Yours sincerely,',
  });
});

test('a patient is told what a medicine is for only where the record shows it', async () => {
  const summary = await write('patient_summary', [
    ...HISTORY,
    ['2026-12-01', 'Call', 'Start lansoprazole 15 mg daily for heartburn.'],
  ]);
  expect(summary['Your medicines'].split('\n').sort()).toEqual([
    '- Edoxaban 60 mg once daily, for an irregular heartbeat',
    '- Lansoprazole 15 mg once daily, for heartburn',
    '- Losartan 50 mg once daily',
  ]);
});

test("a checklist's system keeps a serious past event, in the record's words", async () => {
  expect(await write('checklist', HISTORY)).toMatchObject({
    'Gastrointestinal and nutrition':
      '- 1 Mar 2016: Admitted with a bleeding gastric ulcer.',
  });
});

test('a checklist has a place for every serious past event', async () => {
  const note = 'Hysterectomy in 2001. She took an overdose in 2010.';
  expect(
    await write('checklist', [['2015-02-02', 'Summary', note], ...HISTORY]),
  ).toMatchObject({
    Problems: expect.stringContaining('Hysterectomy'),
    'Neurology and mental state': expect.stringContaining('overdose'),
    'Skin and mobility': 'Nothing recorded.',
  });
});

test('a reaction that nobody called an allergy is given beside the allergies, unless it is listed', async () => {
  const entries = [
    ['2020-02-02', 'Lips', 'Stop enalapril because of angioedema.'],
  ];
  const allergiesWith = async (allergies) =>
    (await write('medication_list', entries, { allergies })).Allergies;
  expect(await allergiesWith([])).toMatch(
    /Possible reactions:\n.*enalapril.*angioedema/,
  );
  expect(await allergiesWith(['ACE inhibitors'])).not.toContain('enalapril');
});
