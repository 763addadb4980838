import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { languageModel } from '../../models/language-model.ts';
import { startTestServer } from '../../testing/index.ts';
import { newRecord } from '../../testing/record.ts';

const { TEST_WRITER_URL, TEST_WRITER_MODEL } = process.env;

async function recordWith(settings) {
  const server = await startTestServer({
    WRITER_URL: TEST_WRITER_URL,
    WRITER_MODEL: TEST_WRITER_MODEL,
    ...settings,
  });
  onTestFinished(server.close, 60_000);
  const me = await server.practice();
  return newRecord(me, {
    allergies: [{ substance: 'Penicillin', severity: 'severe' }],
  });
}

const complete = ({
  model = TEST_WRITER_MODEL,
  user = 'Tell a story.',
  replyTokens = 1000,
  signal = new AbortController().signal,
}) =>
  languageModel({ url: TEST_WRITER_URL, model })(
    { system: 'Reply in JSON.', user, replyTokens },
    z.object({ story: z.string().min(500) }),
    z.unknown(),
    signal,
  );

describe.runIf(TEST_WRITER_URL)('through a real Ollama server', () => {
  test('a dictation becomes a cited draft, and the checks hold whatever it writes', async () => {
    const record = await recordWith();
    const draft = await record.dictate(
      'Sore throat for three days. Start amoxicillin.',
    );
    expect(draft).toMatchObject({
      state: 'ready',
      writer: TEST_WRITER_MODEL,
      escalate: true,
    });
    expect(draft.flags).toContain('Allergy conflict');
    expect(draft.statements[0].citations).not.toEqual([]);
  });

  test('a wrong address fails the draft, and the quoting writer does not stand in', async () => {
    const record = await recordWith({
      WRITER_URL: `${TEST_WRITER_URL}/missing`,
    });
    expect(await record.dictate('Sore throat.')).toMatchObject({
      state: 'failed',
      failureReason: expect.stringContaining('status 404'),
    });
  });

  test('a reply that runs out of tokens is not read', () =>
    expect(complete({ replyTokens: 3 })).rejects.toThrow('cut off'));

  test('the wait ends with the time limit', () =>
    expect(complete({ signal: AbortSignal.timeout(50) })).rejects.toMatchObject(
      { name: 'TimeoutError' },
    ));

  test('a prompt that Ollama cuts without a word is not answered from a part', async () => {
    const model = `${TEST_WRITER_MODEL}-cramped`;
    await fetch(new URL('/api/create', TEST_WRITER_URL), {
      method: 'POST',
      body: JSON.stringify({
        model,
        from: TEST_WRITER_MODEL,
        parameters: { num_ctx: 256 },
        stream: false,
      }),
    });
    const user = 'Dry skin on day 1. '.repeat(100);
    await expect(complete({ model, user, replyTokens: 1 })).rejects.toThrow(
      'context is too small',
    );
  });
});
