import { describe, expect, it } from 'vitest';
import {
  findDates,
  splitPassages,
  splitSentences,
  tidy,
  words,
} from './index.ts';

const sentences = (text) =>
  splitSentences(text).map(({ start, end }) => tidy(text.slice(start, end)));
const stems = (text) => words(text).map(({ stem }) => stem);

describe('words', () => {
  it('gives UK and US spellings one stem', () => {
    expect(stems('diarrhoea oedema tumours anaemia nebulised litre')).toEqual(
      stems('diarrhea edema tumor anemia nebulized liter'),
    );
  });

  it('parts a number from its unit and folds accents and apostrophes', () => {
    expect(words('2.5mg HbA1c Ménière’s').map(({ word }) => word)).toEqual([
      '2.5',
      'mg',
      'hba1c',
      'menieres',
    ]);
  });
});

describe('splitSentences', () => {
  it.each([
    [
      'Seen by Dr. J. Smith re H. pylori. Take 2.5 mg p.o. daily. Pain ? cause.',
      [
        'Seen by Dr. J. Smith re H. pylori.',
        'Take 2.5 mg p.o. daily.',
        'Pain ? cause.',
      ],
    ],
    ['Low vitamin D. Has MS. Well.', ['Low vitamin D.', 'Has MS.', 'Well.']],
    [
      'Na 139\r\neGFR 60\r\nno fever\r\nno cough',
      ['Na 139', 'eGFR 60', 'no fever', 'no cough'],
    ],
    [
      '**Plan:**\n\n1. Rest\n2. Fluids and\n   salt',
      ['Plan:', '1. Rest', '2. Fluids and salt'],
    ],
    ['| Test | Value |\n|---|---|\n| Hb | \\>120 |', ['Test Value', 'Hb >120']],
    [
      'The patient was seen on the ward this morning, where she reported steady\nimprovement. Nothing else was found when she was examined again later by\nDr Okafor.',
      [
        'The patient was seen on the ward this morning, where she reported steady improvement.',
        'Nothing else was found when she was examined again later by Dr Okafor.',
      ],
    ],
    ['\uFEFF \n', []],
  ])('%j', (text, expected) => expect(sentences(text)).toEqual(expected));
});

describe('splitPassages', () => {
  it('starts a passage at a heading and remembers it', () => {
    const text = `# History\n${'Long-standing knee pain. '.repeat(30)}\n# Plan\nPhysiotherapy.`;
    const passages = splitPassages(text);
    expect(passages.map(({ heading }) => heading)).toEqual([
      'History',
      'History',
      'Plan',
    ]);
    expect(text.slice(passages[2].start)).toBe('# Plan\nPhysiotherapy.');
  });

  it('cuts speech without full stops, and loses no word', () => {
    const text = 'and then it hurt '.repeat(200);
    const parts = splitPassages(text).map(({ start, end }) =>
      text.slice(start, end),
    );
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(600);
    expect(parts.join(' ')).toBe(text.trim());
  });
});

describe('findDates', () => {
  it.each([
    [
      '4 Mar 2019, March 5th, 2020, Sept 2021, 2022-01-31, 06/2018, in 1998',
      ['2019-03-04', '2020-03-05', '2021-09', '2022-01-31', '2018-06', '1998'],
    ],
    ['03/04/2019 and 12/25/2019', ['2019-03-04', '2019-12-25']],
    ['03.04.2019 and 25.12.19', ['2019-04-03', '2019-12-25']],
    ['3/12, 2/52, 2000 units, 1-0-1, 120/80, 31/02/2020', []],
  ])('%j', (text, expected) =>
    expect(findDates(text).map(({ date }) => date)).toEqual(expected),
  );

  it('prefers the order that makes a date recent', () => {
    expect(findDates('6/2/19', '2019-06-20')).toMatchObject([
      { date: '2019-06-02' },
    ]);
  });

  it('marks a date that reads both ways', () => {
    expect(findDates('03/04/2019')).toMatchObject([
      { date: '2019-04-03', alternative: '2019-03-04' },
    ]);
  });
});
