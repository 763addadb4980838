import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openModels, type Models } from '../models/index.ts';
import type { Chart } from '../record/chart.ts';
import { chartOf, type TestEntry } from '../testing/chart.ts';
import { HISTORY } from '../testing/history.ts';
import { gather } from './gather.ts';
import { search } from './search.ts';

let models: Models;
let history: Chart;

beforeAll(async () => {
  models = await openModels();
  history = await chartOf(HISTORY, { models, allergies: ['Penicillin'] });
});
afterAll(() => models.close());

const titlesFor = async (query: string, chart = history) =>
  (await search(chart, query, models)).map(
    ({ passage }) => passage.entry.title,
  );

const monthly = (count: number, body: string) =>
  Array.from({ length: count }, (_, i): TestEntry => [
    `${2010 + Math.floor(i / 12)}-${String((i % 12) + 1).padStart(2, '0')}-01`,
    `Visit ${i}`,
    body,
  ]);

describe('search', () => {
  it.each([
    ['gallbladder removed', 'Registration'],
    ['macrolide', 'Sore throat'],
    ['Zestril side effects', 'Lip swelling'],
    ['angiodema', 'Lip swelling'],
    ['latest creatinine', 'Bloods 2026'],
    ['first HbA1c', 'Bloods 2015'],
    ['creatinine in 2020', 'Bloods 2020'],
    ['marrow edema', 'Discharge letter'],
  ])('finds "%s"', async (query, title) => {
    expect((await titlesFor(query))[0]).toBe(title);
  });

  it('gives twelve passages at most, best first', async () => {
    const scores = (await search(history, 'diabetes', models)).map(
      ({ score }) => score,
    );
    expect(scores).toHaveLength(12);
    expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  });

  it('does not let pasted text crowd out the note that differs', async () => {
    const entries = monthly(
      60,
      'Routine leg ulcer dressing. Ulcer clean, bandage reapplied, no concerns.',
    );
    entries[7]![2] =
      'Leg ulcer smells offensive today and the swab grew Pseudomonas.';
    const titles = await titlesFor('leg ulcer', await chartOf(entries));
    expect(titles.toSorted()).toEqual(['Visit 59', 'Visit 7']);
  });

  it('reads a letter that repeats the record only for what is new in it', async () => {
    const letter: TestEntry = [
      '2026-09-01',
      'Referral',
      'For Dr Okoro. Lisinopril was stopped because of angioedema.',
      'Lip swelling',
    ];
    const chart = await chartOf([...HISTORY, letter]);
    expect(await titlesFor('Why was lisinopril stopped?', chart)).not.toContain(
      'Referral',
    );
    expect((await titlesFor('Okoro', chart))[0]).toBe('Referral');
  });

  it('finds an undated document that has no vector yet', async () => {
    const chart = await chartOf([
      [undefined, 'Scan', 'Discharged on metformin 500 mg.'],
    ]);
    expect(await titlesFor('metformin', chart)).toEqual(['Scan']);
  });
});

describe('gather', () => {
  it('always has the allergies and the twenty newest entries', async () => {
    const chart = await chartOf(monthly(30, 'Well.'), { allergies: ['Latex'] });
    const { allergies, recentEntries } = await gather(
      chart,
      { topics: ['knee'] },
      models,
    );
    expect(allergies).toEqual(chart.allergies);
    expect(recentEntries).toEqual(chart.entries.slice(10).reverse());
  });

  it('has every fact about the subject, however old', async () => {
    const { facts } = await gather(
      history,
      { topics: ['Last HbA1c?'] },
      models,
    );
    expect(
      facts.flatMap((fact) => (fact.kind === 'result' ? fact.value : [])),
    ).toEqual([44, 58, 79, 63, 52]);
  });

  it('reads about each of many topics without the reranker', async () => {
    const rerank = vi.fn(models.rerank);
    const topics = [
      'heel infection',
      'tonsillitis',
      'angioedema',
      'broken fibula',
      'smoking',
      'statin',
      'current medicines',
    ];
    const { passages, facts } = await gather(
      history,
      { topics },
      { ...models, rerank },
    );
    expect(passages.map(({ passage }) => passage.entry.title)).toEqual(
      expect.arrayContaining([
        'Discharge letter',
        'Sore throat',
        'Lip swelling',
        'Registration',
      ]),
    );
    expect(facts.some(({ excerpt }) => excerpt.includes('indapamide'))).toBe(
      true,
    );
    expect(rerank).not.toHaveBeenCalled();
  });
});
