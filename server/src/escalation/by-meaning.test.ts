import { checkText, redFlagLike } from '@clinical-record/clinical/safety';
import { afterAll, expect, test } from 'vitest';
import { openModels } from '../models/index.ts';
import { DESCRIBED, findByMeaning, prepareMeanings } from './by-meaning.ts';

const models = await openModels({
  modelsDir: process.env.MODELS_DIR,
  source: process.env.MODELS_SOURCE,
  speechModel: 'tiny',
});
afterAll(() => models.close());
await prepareMeanings(models);

const context = {
  age: 40,
  sex: 'female',
  today: '2027-03-10',
  allergies: [],
  facts: [],
  medicines: [],
};
const UNFORESEEN =
  'Schoolgirl of fourteen sleeping with a grown man who gives her presents.';

test('every description belongs to a rule', () => {
  for (const { rule } of DESCRIBED)
    expect(redFlagLike(rule, []).rule).toBe(`red-flag:${rule.toLowerCase()}`);
});

test('adds a finding that the rules miss', async () => {
  expect(checkText(UNFORESEEN, context)).toEqual([]);
  expect(await findByMeaning(UNFORESEEN, context, models)).toMatchObject([
    { rule: 'red-flag:sexual assault or exploitation', escalate: true },
  ]);
});

test.each([
  'Runny nose and a tickly cough since the weekend.',
  'No sudden ripping pain through the chest to the back.',
  'Return if the leg turns white, cold and numb.',
  'Crushing chest pain, sweaty and sick.',
  '',
])('adds nothing to "%s"', async (text) => {
  expect(await findByMeaning(text, context, models)).toEqual([]);
});

test('a failure is passed on, and the next check tries again', async () => {
  let isDown = true;
  const flaky = {
    embedPassages: async (texts) => {
      if (isDown) throw new Error('down');
      return texts.map(() => new Float32Array([1, 0]));
    },
  };
  await expect(findByMeaning(UNFORESEEN, context, flaky)).rejects.toThrow(
    'down',
  );
  isDown = false;
  await expect(findByMeaning(UNFORESEEN, context, flaky)).resolves.toEqual([]);
});
