import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fixture, pdfOf, wavOf } from '../../models/fixtures/index.ts';
import { serverForTests } from '../../testing/index.ts';

const server = await serverForTests({ SPEECH_MODEL: 'base' });

async function setUp() {
  const doctor = await server.practice();
  const allergies = [
    { substance: 'Penicillin', reaction: 'Rash', severity: 'moderate' },
  ];
  const body = {
    fullName: 'Ada Quenby',
    dob: '1951-02-17',
    sex: 'female',
    allergies,
  };
  const { id: patientId } = await doctor.call('createPatient', { body });
  const send = (bytes, form) =>
    doctor.call('uploadRecording', {
      form: { patientId, ...form },
      file: { name: 'dictation', bytes },
    });
  const settled = ({ id }) =>
    vi.waitUntil(
      async () => {
        const draft = await doctor.call('getDraft', { params: { id } });
        return draft.state !== 'generating' && draft;
      },
      { timeout: 100_000, interval: 200 },
    );
  async function dictate(bytes) {
    const input = { recordingId: (await send(bytes)).id };
    return settled(
      await doctor.call('createDraft', {
        body: { tool: 'scribe', patientId, input },
      }),
    );
  }
  return { doctor, send, settled, dictate };
}

test('a spoken order becomes a draft that the allergy check has seen', async () => {
  const { doctor, dictate } = await setUp();
  const draft = await dictate(fixture('dictation.aac'));
  expect(draft).toMatchObject({
    state: 'ready',
    transcript: { text: expect.stringContaining('sore throat') },
  });
  expect(draft.flags).toContain('Allergy conflict');

  const params = { id: draft.recordingId };
  expect(await doctor.call('getRecording', { params })).toMatchObject({
    state: 'done',
    progress: 1,
    durationSec: 10,
  });
  expect(
    (await (await server.practice()).send('getRecording', { params })).status,
  ).toBe(404);
  expect(server.logs.join()).not.toMatch(/sore throat/);
});

test('noise is refused, never made into a note', async () => {
  const { dictate } = await setUp();
  expect(
    await dictate(wavOf(40, () => (Math.random() - 0.5) / 4)),
  ).toMatchObject({ state: 'refused' });
});

test('an upload that is sent again gives the same recording', async () => {
  const { send } = await setUp();
  const silence = wavOf(1, () => 0);
  const form = { uploadId: randomUUID() };
  const ids = await Promise.all(
    [form, form, {}, {}].map(
      async (fields) => (await send(silence, fields)).id,
    ),
  );
  expect(ids[1]).toBe(ids[0]);
  expect(new Set(ids).size).toBe(3);
});

test('a transcription that keeps crashing fails its draft, and Retry uses the stored audio', async () => {
  const { doctor, dictate, settled } = await setUp();
  const whisper = vi
    .spyOn(server.services.models, 'transcribe')
    .mockRejectedValue(new Error('Crashed'));
  onTestFinished(() => whisper.mockRestore());
  const failed = await dictate(fixture('dictation.webm'));
  expect(failed).toMatchObject({
    state: 'failed',
    failureReason: expect.stringContaining('recording is safe'),
  });

  whisper.mockRestore();
  const retried = await doctor.call('retryDraft', {
    params: { id: failed.id },
  });
  expect(await settled(retried)).toMatchObject({ state: 'ready' });
});

test.each([
  [413, /30 minutes/, async () => wavOf(32 * 60, () => 0, 1000)],
  [415, /AAC, m4a, WebM or WAV/, () => pdfOf('Not sound')],
  [
    415,
    /must be complete/,
    async () => fixture('dictation.m4a').subarray(0, 9000),
  ],
])('answers %i (%s)', async (status, message, make) => {
  const { send } = await setUp();
  await expect(send(await make())).rejects.toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});
