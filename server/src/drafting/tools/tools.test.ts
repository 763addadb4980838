import { ReportFormat, seenIn } from '@clinical-record/contract';
import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../testing/index.ts';
import { daysAgo, newRecord } from '../../testing/record.ts';
import { scribe } from './scribe.ts';

const server = await serverForTests();
const me = await server.practice();

const approve = (draft) =>
  me.call('approveDraft', {
    params: { id: draft.id },
    body: { seen: seenIn(draft) },
  });
const sectionsOf = ({ content }) =>
  Object.fromEntries(
    content.sections.map(({ heading, text }) => [heading, text]),
  );
const textOf = ({ content }) =>
  content.sections.map(({ text }) => text).join('\n');

const known = await newRecord(me, {
  allergies: [{ substance: 'Penicillin', severity: 'severe' }],
});
await known.type(
  'Hypertension and COPD. Depression. Ex-smoker. Start bisoprolol 5 mg daily. Start amlodipine 5 mg daily.',
  400,
);
await known.type('Ankle swelling. Stop amlodipine. BP 148/90. eGFR 61.', 60);
await known.type(
  'Sciatica on the left. Start naproxen 250 mg twice daily for 2 weeks. Recheck kidney function in 4 weeks.',
  3,
);

describe('Scribe', () => {
  test('cites the transcript, and the entries that bear on it', async () => {
    const draft = await known.dictate(
      'Sciatica is no better full stop blood pressure one forty over eighty two full stop plan increase bisoprolol to seven point five milligrams daily',
    );
    expect(draft.flags).toEqual([]);
    expect(sectionsOf(draft)).toMatchObject({
      Objective: 'Blood pressure 140/82.',
      Plan: 'Increase bisoprolol to 7.5 mg daily.',
      'From the record': expect.stringMatching(
        /Start bisoprolol 5 mg[^]*Sciatica on the left[^]*148\/90/,
      ),
    });
    expect(draft.citations[0]).toMatchObject({
      sourceType: 'transcript',
      start: 0,
    });
  });

  test('cites no entry when none bears on it', async () => {
    const draft = await known.dictate('A wart on the thumb. No depression.');
    expect(draft.citations.map(({ sourceType }) => sourceType)).not.toContain(
      'entry',
    );
  });

  test('raises no alarm over a question that was answered no', async () => {
    const ask = (answer) =>
      known.dictate(
        `Doctor: Any crushing chest pain at rest?\nPatient: ${answer}`,
      );
    expect((await ask('No.')).flags).toEqual([]);
    expect((await ask('Yes.')).flags).toEqual(['Red flag']);
  });

  test('points out a spoken correction', async () => {
    const draft = await known.dictate(
      'Increase bisoprolol to 10 mg, sorry, 7.5 mg.',
    );
    expect(draft.flags).toEqual(['Check transcript']);
  });

  test('refuses only silence', async () => {
    expect((await known.dictate(' ')).state).toBe('refused');
    expect((await known.dictate('Hello.')).state).toBe('ready');
  });

  test('flags each doubtful word and each notice', () => {
    const doubtful = [
      { start: 6, end: 14, reason: 'Heard as “ram a pril”.' },
      { start: 19, end: 26 },
    ];
    const dictation = {
      text: 'Start ramipril and aspirin.',
      doubtful,
      notices: ['A loop was cut.'],
    };
    const { findings } = scribe('id', dictation, { patient: { sex: 'male' } });
    expect(findings.map(({ reason }) => reason)).toEqual([
      'Check “ramipril”. Heard as “ram a pril”.',
      'Check “aspirin”.',
      'A loop was cut.',
    ]);
    expect(new Set(findings.map(({ key }) => key)).size).toBe(3);
  });
});

describe('Reports', () => {
  const write = (format, more) => known.draft('report', { format, ...more });

  test.each(ReportFormat.options)(
    '%s is borne out, and lists no stopped drug',
    async (format) => {
      const draft = await write(format, { purpose: 'Sciatica' });
      expect(draft).toMatchObject({ state: 'ready', flags: [] });
      expect(textOf(draft)).toContain('Odile Fictive');
      expect(textOf(draft)).not.toMatch(/^- Amlodipine/m);
    },
  );

  test('a sick note leaves the dates to the clinician and names only the condition asked for', async () => {
    const text = textOf(await write('sick_note', { purpose: 'Sciatica' }));
    expect(text).toContain('[to complete: dates off work]');
    expect(text).toMatch(/^- Sciatica/m);
    expect(text).not.toMatch(/depression|COPD/i);
  });

  test('an insurer is not told of other conditions', async () => {
    const text = textOf(await write('insurance_report', { purpose: 'COPD' }));
    expect(text).toMatch(/^- COPD/m);
    expect(text).not.toMatch(/hypertension|depression|bisoprolol/i);
  });

  test("a patient's summary uses everyday words", async () => {
    expect(textOf(await write('patient_summary'))).toContain(
      'High blood pressure (hypertension)',
    );
  });

  test('a referral gives the last note on its subject whole, without its initials', async () => {
    const record = await newRecord(me);
    await record.type(
      'Gout in the right toe. Urate raised. Review in 6/52. RA',
      30,
    );
    await record.type('Earwax. Olive oil drops.', 2);
    const { History } = sectionsOf(
      await record.draft('report', {
        format: 'referral_letter',
        purpose: 'Gout',
      }),
    );
    expect(History).toMatch(
      /: Gout in the right toe. Urate raised. Review in 6\/52.$/,
    );
    expect(
      textOf(await record.draft('report', { format: 'patient_summary' })),
    ).toContain('“6/52” means 6 weeks.');
  });

  test('an empty record is refused', async () => {
    const draft = await (
      await newRecord(me)
    ).draft('report', { format: 'sick_note' });
    expect(draft.state).toBe('refused');
  });

  test('a referral recounts a start, a change and a stop, and revives nothing', async () => {
    const record = await newRecord(me);
    const visits = [
      'Start ramipril 2.5 mg daily.',
      'Increase ramipril to 5 mg daily.',
      'Stop ramipril because of cough.',
    ];
    for (const visit of visits) await approve(await record.dictate(visit));
    const before = await record.medicines();
    const letter = await record.draft('report', {
      format: 'referral_letter',
      recipient: 'Dr Quill',
    });
    expect(textOf(letter)).toContain('Dear Dr Quill,');
    expect(textOf(letter).match(/\w+ ramipril/g)).toEqual([
      'Start ramipril',
      'Increase ramipril',
      'Stop ramipril',
    ]);
    await approve(letter);
    expect(before).toMatchObject([{ status: 'stopped' }]);
    expect(await record.medicines()).toEqual(before);
  });
});

test('a checklist is pre-filled, and nothing starts ticked', async () => {
  const draft = await known.draft('checklist', {});
  expect(draft.flags).toEqual([]);
  expect(draft.content.sections.every(({ ticked }) => ticked === false)).toBe(
    true,
  );
  expect(sectionsOf(draft)).toMatchObject({
    Respiratory: expect.stringContaining('COPD'),
    'Renal and fluids': expect.stringContaining('eGFR 61'),
    Endocrine: 'Nothing recorded.',
    'Pending task 1': expect.stringContaining('Recheck kidney function'),
  });
});

test('a medicine typed under the allergy list is still checked', async () => {
  const draft = await known.draft('checklist', {});
  const sections = draft.content.sections.map((section) =>
    section.heading === 'Allergies'
      ? { ...section, text: `${section.text}\nStart amoxicillin 500 mg.` }
      : section,
  );
  const edited = await me.call('editDraft', {
    params: { id: draft.id },
    body: { version: draft.version, content: { sections } },
  });
  expect(edited.flags).toContain('Allergy conflict');
});

describe('Vitals', () => {
  const WELL = {
    hr: 72,
    rr: 14,
    sbp: 128,
    spo2: 98,
    tempC: 36.8,
    consciousness: 'alert',
    onOxygen: false,
  };
  const ILL = { ...WELL, hr: 120, rr: 26, sbp: 95, spo2: 91, tempC: 38.5 };

  test('a high band escalates, and the comment reads the history', async () => {
    const draft = await known.draft('vitals', ILL);
    expect(draft).toMatchObject({
      escalate: true,
      vitals: { score: 11, band: 'high' },
    });
    expect(draft.flags).toContain('Early warning score');
    expect(draft.flags).not.toContain('Unsupported statement');
    expect(sectionsOf(draft).Comment).toMatch(
      /Bisoprolol can mask a fast pulse[^]*COPD/,
    );
  });

  test("the comment's own words are not read as a sign", async () => {
    const draft = await known.draft('vitals', { ...ILL, hr: 72 });
    const marked = ({ findings }) =>
      findings.flatMap(({ spans }) => spans.map(({ text }) => text));
    expect(sectionsOf(draft).Comment).toContain('can mask a fast pulse');
    expect(draft.flags).toContain('Red flag');
    expect(marked(draft)).not.toContain('fast pulse');
  });

  test('a recovery is compared with the last set, whose values raise no alarm', async () => {
    const record = await newRecord(me);
    await approve(await record.draft('vitals', ILL));
    const draft = await record.draft('vitals', WELL);
    expect(sectionsOf(draft)['Since the last set']).toMatch(
      /fallen from 11 to 0[^]*72 bpm, previously 120/,
    );
    expect(draft.flags).toEqual([]);
  });

  test('a child gets no reassuring band', async () => {
    const child = await newRecord(me, { dob: daysAgo(3000) });
    const draft = await child.draft('vitals', WELL);
    expect(draft).toMatchObject({ flags: ['Adult scale'], escalate: true });
    expect(textOf(draft)).not.toMatch(/low band/);
  });
});
