import { afterAll, describe, expect, test } from 'vitest';
import { fixture, wavOf } from './fixtures/index.ts';
import { openModels } from './index.ts';

const models = await openModels({
  modelsDir: process.env.MODELS_DIR,
  source: process.env.MODELS_SOURCE,
  speechModel: 'base',
});
afterAll(models.close);

const dot = (a, b) =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);

describe('the embedder', () => {
  const passages = [
    'Her knee is swollen after a fall.',
    'Blood glucose has been high all month.',
    '',
  ];

  test('gives unit vectors that lie nearest to the question they answer', async () => {
    const query = await models.embedQuery('How is her diabetes?');
    const vectors = await models.embedPassages(passages);
    for (const vector of [query, ...vectors])
      expect(dot(vector, vector)).toBeCloseTo(1);
    expect(dot(query, vectors[1])).toBeGreaterThan(dot(query, vectors[0]));
  });

  test('gives a text the same vector whatever comes with it', async () => {
    const [alone] = await models.embedPassages([passages[1]]);
    const [, inCompany] = await models.embedPassages([
      'word '.repeat(5000),
      passages[1],
    ]);
    expect(inCompany).toEqual(alone);
  });

  test('lets a question and a note overtake bulk work', async () => {
    const finished = [];
    await Promise.all([
      models
        .embedPassages(Array(300).fill(passages[0]))
        .then(() => finished.push('bulk')),
      models.embedPassages(passages).then(() => finished.push('note')),
      models.rerank('knee', passages).then(() => finished.push('question')),
    ]);
    expect(finished.at(-1)).toBe('bulk');
  });
});

test("the reranker stays close to its publisher's figures", async () => {
  const [answer, aside] = await models.rerank(
    'How many people live in Berlin?',
    [
      'Berlin had a population of 3,520,031 registered inhabitants in an area of 891.82 square kilometers.',
      'Berlin is well known for its museums.',
    ],
  );
  expect(answer).toBeCloseTo(8.607, 0);
  expect(aside).toBeCloseTo(-4.32, 0);
});

describe('speech', () => {
  test.each(['aac', 'm4a', 'webm'])(
    'is transcribed from %s',
    async (format) => {
      const shares = [];
      const { text, notices } = await models.transcribe(
        fixture(`dictation.${format}`),
        {
          onProgress: (share) => shares.push(share),
        },
      );
      expect(text).toMatch(/sore throat.*no chest pain.*amoxicillin/i);
      expect(notices).toEqual([]);
      expect(shares).toEqual([1]);
    },
  );

  test.each(['aac', 'webm'])(
    'is kept up to the cut in a cut-off %s, whose last words are doubtful',
    async (format) => {
      const whole = fixture(`dictation.${format}`);
      const { text, doubtful } = await models.transcribe(
        whole.subarray(0, whole.length * 0.45),
      );
      expect(text).toMatch(/sore throat/);
      expect(text).not.toMatch(/amoxicillin/);
      expect(doubtful.at(-1)).toMatchObject({
        end: text.length,
        reason: expect.stringMatching(/mid-speech/),
      });
    },
  );

  test('is not invented from a noise that comes and goes', async () => {
    const beeps = wavOf(6, (second) =>
      second % 1 < 0.3 ? 0.3 * Math.sin(2 * Math.PI * 900 * second) : 0,
    );
    expect((await models.transcribe(beeps)).text).toBe('');
  });
});
