import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openModels, type Models } from '../../models/index.ts';
import type { Chart } from '../../record/chart.ts';
import { gather } from '../../retrieval/gather.ts';
import { chartOf } from '../../testing/chart.ts';
import { HISTORY } from '../../testing/history.ts';
import { doubtsAbout } from '../verify.ts';
import { answerQuestion } from './answer-question.ts';

let models: Models;
let history: Chart;

beforeAll(async () => {
  models = await openModels();
  history = await chartOf(HISTORY, { models, allergies: ['Penicillin'] });
});
afterAll(() => models.close());

async function ask(
  question: string,
  chart = history,
  previousQuestions: string[] = [],
) {
  const written = answerQuestion(
    await gather(chart, { topics: [question], previousQuestions }, models),
    chart,
  );
  const lines = 'refusal' in written ? [] : written.sections[0]!.lines;
  return {
    refusal: 'refusal' in written ? written.refusal : undefined,
    lines: lines.map(({ text }) => text),
    text: lines.map(({ text }) => text).join('\n'),
    cited: [
      ...new Set(
        lines.flatMap(({ sources }) => sources.map(({ entryId }) => entryId)),
      ),
    ],
    doubts: lines.flatMap((line) => doubtsAbout(line, chart)),
  };
}

describe('the answer comes first, dated and borne out by its source', () => {
  it.each([
    ['Does she still have her gallbladder?', /lap chole 1999.*4 Mar 2015/],
    ['Why was the ACE inhibitor stopped?', /angioedema.*\(9 Feb 2016\)/],
    ['last a1c', /^HbA1c 52 mmol\/mol \(11 Aug 2026\)\.$/],
    ['First creatinine?', /71 umol\/L \(1 Apr 2015\)/],
    ['Highest HbA1c?', /79 mmol\/mol/],
    ['What was her HbA1c in 2018?', /58 mmol\/mol/],
    ['metfromin dose?', /^Metformin 1 g twice daily/],
    ['Is she still on pravastatin?', /^Pravastatin was stopped on 14 Jul 2020/],
    ['Does Mrs. Lindgren use tobacco?', /^Never smoked/],
    ['Has she ever had a clot in the lung?', /^No pulmonary embolism/],
    ['Any family history of heart attack?', /brother MI at 50/],
    ['What was the tonsillitis treated with?', /Clarithromycin/],
    ["What's she on for blood pressure?", /^- Indapamide 2.5 mg/],
    ['Is her diabetes controlled?', /^HbA1c 52/],
    ['When was she last seen?', /Continue metformin.*25 Aug 2026/],
    ['What happened in 2021?', /Tonsillitis/],
    ['How big was the abscess?', /14 mm/],
    ['Is she allergic to amoxicillin?', /^Recorded allergy: Penicillin/],
  ])('%s', async (question, expected) => {
    const { lines, doubts } = await ask(question);
    expect(lines[0]).toMatch(expected);
    expect(doubts).toEqual([]);
  });
});

describe('lists', () => {
  it('has every current medicine and no stopped one', async () => {
    const { text } = await ask('Current medications?');
    for (const name of ['Metformin 1 g', 'Indapamide', 'Rosuvastatin'])
      expect(text).toContain(name);
    expect(text).not.toMatch(/lisinopril|pravastatin|clarithromycin/i);
  });

  it('says so when everything has been stopped', async () => {
    const chart = await chartOf([
      ['2025-01-06', 'Start', 'Start amlodipine 5 mg once daily.'],
      ['2025-03-03', 'Stop', 'Stop amlodipine because of ankle swelling.'],
    ]);
    expect((await ask('Current medications?', chart)).lines).toEqual([
      'No current medicines are recorded.',
      'Amlodipine was stopped on 3 Mar 2025.',
    ]);
  });

  it('owns up to a medicine that is only presumed stopped', async () => {
    const chart = await chartOf([
      ['2019-03-04', 'Start', 'Start amlodipine 5 mg od.'],
      ['2020-02-03', 'Doubt', 'Amlodipine is the culprit.'],
      [
        '2024-05-06',
        'Later',
        'Continue ramipril 5 mg, atorvastatin 20 mg and metformin 500 mg.',
      ],
    ]);
    expect((await ask('Current medications?', chart)).text).toMatch(
      /Metformin[^]*Presumed stopped.*\n- Amlodipine is the culprit/,
    );
  });

  it('does not give a problem that has cleared as an active one', async () => {
    const chart = await chartOf([
      ['2021-01-06', 'Visit', 'Tonsillitis.'],
      ['2021-01-20', 'Review', 'The tonsillitis has resolved.'],
    ]);
    expect((await ask('Active problems?', chart)).lines).toEqual([
      'No active problem was found in the entries.',
    ]);
  });

  it('gathers a class from several entries', async () => {
    const { text } = await ask('Which statins has she tried?');
    expect(text).toMatch(/pravastatin/);
    expect(text).toMatch(/rosuvastatin/);
  });

  it('follows a lead-in or a heading to its items', async () => {
    expect(
      (await ask('Which antibiotics did she get for the osteomyelitis?')).text,
    ).toMatch(/Teicoplanin[^]*Rifampicin/);
    expect(
      (await ask('Which complications did she have in March 2024?')).text,
    ).toMatch(/Pressure ulcer.*Delirium/);
  });

  it('tells a trend in order', async () => {
    const { lines } = await ask('How has her HbA1c changed over time?');
    expect(
      lines.slice(1).map((line) => /\d\d(?= mmol)/.exec(line)![0]),
    ).toEqual(['44', '58', '79', '63', '52']);
  });

  it('gives the ends and extremes of a long trend, and says so', async () => {
    const chart = await chartOf(
      [90, 85, 140, 95, 80, 60, 72, 75, 70].map((value, i) => [
        `${2015 + i}-05-01`,
        `Bloods ${i}`,
        `Creatinine ${value} umol/L`,
      ]),
    );
    expect((await ask('Creatinine trend?', chart)).text).toMatch(
      /^.*highest and lowest.\n.* 90 .*\n.* 140 .*\n.* 60 .*\n.* 70 .*$/,
    );
  });

  it('summarises problems, medicines, allergies and recent events', async () => {
    const { text, doubts } = await ask('Summarise this patient');
    expect(text).toMatch(
      /Problems:[^]*diabetes[^]*Current medicines:[^]*Metformin[^]*Allergies:[^]*Penicillin[^]*Recent events:[^]*25 Aug 2026/,
    );
    expect(doubts).toEqual([]);
  });
});

it('puts a later correction before the words that it corrects', async () => {
  const { lines } = await ask('What did the X-ray show?');
  expect(lines[0]).toContain('right fibula, not the left');
});

it('answers a question about now from the newest word on it', async () => {
  const chart = await chartOf([
    [
      '2012-05-01',
      'Then',
      'Smokes 20 a day. Hayfever, start fexofenadine 120mg od.',
    ],
    ['2024-05-01', 'Since', 'Ex-smoker for a year. Stop fexofenadine.'],
  ]);
  expect((await ask('Is she still smoking?', chart)).lines[0]).toContain(
    'Ex-smoker',
  );
  expect((await ask('What is she taking for hayfever?', chart)).text).toContain(
    'Fexofenadine was stopped on 1 May 2024',
  );
});

it('keeps the subject of a follow-up question', async () => {
  const why = await ask('Why was it stopped?', history, [
    'Has she had pravastatin?',
  ]);
  expect(why.lines[0]).toContain('because of cramps');
  const again = await ask('And creatinine?', history, ['First HbA1c?']);
  expect(again.text).toContain('71 umol/L');
});

it.each([
  'What was her last TSH, and what did the bone scan show?',
  'Latest TSH and ferritin?',
])('gives the half that is recorded, and says so: %s', async (question) => {
  expect((await ask(question)).text).toMatch(
    /TSH 2\.2[^]*does not mention "(?:bone scan|ferritin)"/,
  );
});

describe('a question in other words than the record', () => {
  let chart: Chart;
  beforeAll(async () => {
    chart = await chartOf(
      [
        [
          '2022-03-01',
          'Neck',
          'Swelling of the left neck for a month. ?Lymphoma, urgent scan.',
        ],
        ['2022-03-09', 'Scan', 'Branchial cyst, 22 mm. No abnormal nodes.'],
        [
          '2023-05-02',
          'Stomach',
          'Duodenal ulcer. No more NSAIDs. The picture fits her pain.',
        ],
        [
          '2024-02-06',
          'Tooth',
          'Dental abscess. Start clindamycin 300 mg four times a day.',
        ],
        ['2025-01-07', 'Head', 'Migraine triggered by night shifts.'],
        [
          '2025-03-04',
          'Scan',
          'Renal ultrasound shows a cyst and no stones. Calprotectin 41.',
        ],
        ['2025-06-03', 'Chest', 'Stent to the circumflex.'],
        ['2025-07-01', 'Feet', 'Gout. Start allopurinol 100 mg daily.'],
        [
          '2025-08-05',
          'Walking',
          'Swapped her stick for a frame. No peripheral neuropathy.',
        ],
        ['2025-09-02', 'Skin', 'Stop allopurinol because of a rash.'],
        [
          '2025-10-07',
          'Mood',
          'Continue lithium 400 mg at night. Lithium level 0.7 mmol/L.',
        ],
        ['2025-11-04', 'Mood clinic', 'Stop lithium.'],
        ['2025-12-02', 'Echo', 'Mean transmitral gradient 4 mmHg.'],
        [
          '2025-12-09',
          'Scope',
          'Anaemia, Hb 98. Colonoscopy shows no malignancy.',
        ],
        ['2026-01-06', 'Review', 'No migraine this year. Hb 131 g/L.'],
      ],
      { models },
    );
  });

  it.each([
    [
      'What caused the neck swelling?',
      /left neck[^]*The next entry reads:\nBranchial cyst/,
    ],
    ['Can she take naproxen?', /^No more NSAIDs/],
    ['When did she have clinda?', /^Start clindamycin/],
    ['What set off her migraine?', /^Migraine triggered by night shifts/],
    ['Any nephrolithiasis?', /a cyst and no stones/],
    ['Is she still on lithium?', /^Lithium was stopped/],
    [
      'Gout: why did she stop allopurinol?',
      /^Stop allopurinol because of a rash/,
    ],
    [
      'Latest MTG?',
      /gradient 4 mmHg[^]*"MTG" was read as "Mean transmitral gradient"/,
    ],
    ['Any diabetic neuropathy?', /No peripheral neuropathy/],
    ['Is she anaemic?', /Anaemia[^]*The latest result:\n- Hb 131/],
    ['last calpro', /Calprotectin 41/],
    ['Which vessel was stented?', /circumflex/],
    [
      'What was the gout treated with, and why was it swapped?',
      /allopurinol 100 mg[^]*because of a rash/,
    ],
  ])('%s', async (question, expected) => {
    const { text, doubts } = await ask(question, chart);
    expect(text).toMatch(expected);
    expect(doubts).toEqual([]);
  });

  it.each(['Has she had breast cancer?', 'Any reaction to clindamycin?'])(
    'does not stretch the record to answer: %s',
    async (question) => {
      expect((await ask(question, chart)).refusal).toBeTruthy();
    },
  );

  it('does not take a word for the shorthand that is spelt like it', async () => {
    expect((await ask('FIT result?', chart)).refusal).toContain('"FIT');
  });
});

describe('a near miss', () => {
  let chart: Chart;
  beforeAll(async () => {
    chart = await chartOf(
      [
        ...HISTORY,
        [
          '2026-09-01',
          'Family',
          'Her sister has psoriasis. Start omeprazole 20 mg daily.',
        ],
        ['2026-09-08', 'Jabs', 'Typhoid vaccine given. Not allergic to eggs.'],
        [
          '2026-10-06',
          'Day unit',
          'Given ondansetron 8 mg and cyclizine before the second infusion.',
        ],
        ['2026-11-03', 'Kidneys', 'Ultrasound by Dr Amadi shows a renal cyst.'],
      ],
      { models },
    );
  });

  it.each([
    'Has she had the rabies vaccine?',
    'Is she allergic to sesame?',
    'What dose of cyclizine was given?',
    'When was the fourth infusion?',
    "How is her sister's psoriasis treated?",
    'How big is the renal cyst?',
    'Which organism caused the tonsillitis?',
  ])('is refused: %s', async (question) => {
    expect(await ask(question, chart)).toMatchObject({ lines: [] });
  });

  it.each([
    ['What dose of ondansetron was given?', '8 mg'],
    ['Who did the renal ultrasound?', 'Dr Amadi'],
    ['Is she allergic to eggs?', 'Not allergic to eggs'],
  ])('does not hide its twin: %s', async (question, expected) => {
    expect((await ask(question, chart)).lines[0]).toContain(expected);
  });
});

it('answers from a note that was approved a moment ago', async () => {
  const chart = await chartOf(
    [
      ...HISTORY,
      [
        '2027-01-06',
        'Today',
        'Itchy right forearm since a trip to Madagascar.',
      ],
    ],
    { models },
  );
  const { lines, cited } = await ask(
    'Where had the patient travelled before the forearm began to itch?',
    chart,
  );
  expect(lines[0]).toContain('Madagascar');
  expect(cited).toEqual(['Today']);
});

it.each([
  ['Why did she come in?', /Earache for two days/],
  ['What did the examination show?', /Bulging right eardrum/],
  ['What is the diagnosis?', /Otitis media/],
  ['What was the plan?', /^- Fluids and rest. Review on Friday \(/],
])('reads a SOAP note by its sections: %s', async (question, expected) => {
  const note = [
    'Subjective:\nEarache for two days.',
    'Objective:\nBulging right eardrum.',
    'Assessment:\nOtitis media.',
    'Plan:\nFluids and rest. Review on Friday.',
  ].join('\n\n');
  const chart = await chartOf([['2027-01-05', 'Note', note]], { models });
  expect((await ask(question, chart)).lines[0]).toMatch(expected);
});

describe('allergies', () => {
  it('does not turn an empty list into "no known allergies"', async () => {
    const { text } = await ask(
      'Any allergies?',
      await chartOf([['2020-01-01', 'Visit', 'Well.']]),
    );
    expect(text).toContain('No allergies are recorded. That is not the same');
  });

  it('quotes a recorded denial', async () => {
    const { text } = await ask(
      'Any allergies?',
      await chartOf([['2020-01-01', 'Visit', 'NKDA. Well.']]),
    );
    expect(text).toContain('NKDA (1 Jan 2020)');
  });

  it('answers from the list alone', async () => {
    expect(
      (await ask('Allergies?', await chartOf([], { allergies: ['Latex'] })))
        .text,
    ).toContain('Latex');
  });

  it('refuses an unmentioned allergy without ruling it out', async () => {
    expect((await ask('Is she allergic to latex?')).refusal).toMatch(
      /"latex".*ask the patient/,
    );
  });
});

describe('refusal names what is missing', () => {
  it.each([
    ['Last vitamin D level?', 'does not mention "vitamin D'],
    [
      'Has she had the shingles vaccine?',
      'does not mention "shingles vaccine"',
    ],
    ['Has she had breast cancer?', 'does not mention "breast cancer"'],
    ['Any family history of diabetes?', '"diabetes"'],
    ['What did the colonoscopy show?', 'gives no result'],
    ['What did the echo show?', 'gives no result'],
    ['What dose of bisoprolol was started?', 'gives no dose'],
    ['What is she on for heart failure?', 'does not mention "heart failure"'],
    ['What was her metformin level?', 'gives no level'],
    ['What was her TSH in 2022?', 'for 2022'],
    [
      'What did the liver biopsy show, and when was it?',
      'does not mention "liver biopsy"',
    ],
  ])('%s', async (question, reason) => {
    expect((await ask(question)).refusal).toContain(reason);
  });

  it.each(['Current medications?', 'Any allergies?', 'Summarise this patient'])(
    'always on an empty record: %s',
    async (question) => {
      expect((await ask(question, await chartOf([]))).refusal).toBe(
        'Nothing is recorded for this patient yet.',
      );
    },
  );

  it.each([
    '',
    '???',
    'zq '.repeat(3400),
    '¿Ha tenido fiebre alguna vez?',
    '糖尿病はありますか',
  ])('of a question that it cannot read (%#)', async (question) => {
    expect((await ask(question)).refusal).toBeTruthy();
  });
});

it('answers or refuses any text, and cites only this chart', async () => {
  const pieces = [
    'what',
    'why',
    'and',
    'or',
    'last',
    'which',
    'how much',
    'dose',
    'level',
    'drugs',
    'it',
    'HbA1c',
    'metformin',
    'in 2019',
    'since',
    '31/02/2020',
    '0000',
    ',',
    '?',
    '.',
    '-',
    "'s",
    'Mrs',
    '(',
  ];
  const question = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.array(fc.constantFrom(...pieces)).map((words) => words.join(' ')),
  );
  const wordsOnly = {
    embedQuery: async () => new Float32Array(384),
    rerank: async (_: string, texts: string[]) => texts.map(() => 0),
  };
  await fc.assert(
    fc.asyncProperty(question, question, async (text, before) => {
      const written = answerQuestion(
        await gather(
          history,
          { topics: [text], previousQuestions: [before] },
          wordsOnly,
        ),
        history,
      );
      if ('refusal' in written) {
        expect(written.refusal).not.toBe('');
        return;
      }
      const { lines } = written.sections[0]!;
      expect(lines).not.toEqual([]);
      for (const { entryId, start, end, excerpt } of lines.flatMap(
        ({ sources }) => sources,
      ))
        if (entryId)
          expect(history.entryById.get(entryId)!.body.slice(start, end)).toBe(
            excerpt,
          );
    }),
    { numRuns: 200 },
  );
});
