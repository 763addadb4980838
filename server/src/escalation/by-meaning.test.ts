import { checkText } from '@clinical-record/clinical/safety';
import { afterAll, expect, test } from 'vitest';
import { openModels } from '../models/index.ts';
import { findByMeaning } from './by-meaning.ts';
import learnt from './data/meaning-weights.json' with { type: 'json' };

const models = await openModels({
  modelsDir: process.env.MODELS_DIR,
  source: process.env.MODELS_SOURCE,
  speechModel: 'tiny',
});
afterAll(() => models.close());

const context = {
  age: 40,
  sex: 'female',
  today: '2027-03-10',
  allergies: [],
  facts: [],
  medicines: [],
};
const UNFORESEEN =
  'Since this morning he can hardly be got to stir, will take nothing by mouth, and his knees have gone blotchy and cold.';

test('the weights were learnt from this embedder', () => {
  expect(learnt.embedder).toBe(models.embedderVersion);
});

test('adds a finding that the rules miss', async () => {
  expect(checkText(UNFORESEEN, context)).toEqual([]);
  expect(await findByMeaning(UNFORESEEN, context, models)).toMatchObject([
    { rule: 'red-flag:by meaning', escalate: true },
  ]);
});

test.each([
  'Runny nose and a tickly cough since the weekend.',
  'No sudden ripping pain through the chest to the back.',
  'Return if the leg turns white, cold and numb.',
  'Digoxin 0.8 ng/mL.',
  'Crushing chest pain, sweaty and sick.',
  '',
])('adds nothing to "%s"', async (text) => {
  expect(await findByMeaning(text, context, models)).toEqual([]);
});

test('a failure is passed on', async () => {
  const down = { embedPassages: () => Promise.reject(new Error('down')) };
  await expect(findByMeaning(UNFORESEEN, context, down)).rejects.toThrow(
    'down',
  );
});
