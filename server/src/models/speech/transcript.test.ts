import { expect, test } from 'vitest';
import { whisperPrompt } from './prompt.ts';
import { assembleTranscript, seemsIncomplete } from './transcript.ts';

const piece = (text, speechSeconds = 1) => ({
  text,
  speechSeconds,
  cutOff: false,
  start: 0,
  end: 25,
});
const assemble = (...pieces) =>
  assembleTranscript(
    pieces.map((each, index) => ({
      ...each,
      start: index * 25,
      end: index * 25 + 25,
    })),
    [],
  );

test.each([
  'Thank you for watching!',
  'Thank you.',
  'you',
  '[BLANK_AUDIO]',
  '(door closes)',
  '♪♪',
  undefined,
])('%s is not speech', (text) =>
  expect(assemble(piece(text))).resolves.toEqual({
    text: '',
    doubtful: [],
    notices: [],
  }),
);

test('stretches without speech are named once', async () => {
  const { text, notices } = await assemble(
    piece('Cough for a week.'),
    piece(),
    piece(),
    piece('Chest clear.'),
  );
  expect(text).toBe('Cough for a week. Chest clear.');
  expect(notices).toEqual(['No speech was heard between 0:25 and 1:15.']);
});

test('a loop is heard again, and if it stays is cut and named', async () => {
  const looping = piece('Review in a week. '.repeat(40));
  expect(seemsIncomplete(looping)).toBe(true);
  expect(await assemble(looping)).toMatchObject({
    text: 'Review in a week.',
    notices: [
      expect.stringMatching(/Repeated words were cut between 0:00 and 0:25/),
    ],
  });
});

test('too few words for the speech are heard again, and if they stay few are named', async () => {
  const sparse = piece('No loin pain.', 15);
  expect(seemsIncomplete(sparse)).toBe(true);
  expect((await assemble(sparse)).notices).toEqual([
    'Some speech may be missing between 0:00 and 0:25.',
  ]);
  expect(seemsIncomplete(piece('No loin pain.'))).toBe(false);
});

test('a doubtful name in a later piece is marked where it stands', async () => {
  const { text, doubtful } = await assemble(
    piece('Sugars are high.'),
    piece('Add met for men 500 mg.'),
  );
  expect(doubtful.map(({ start, end }) => text.slice(start, end))).toEqual([
    'metformin',
  ]);
});

test('the prompt read back is heard again', () => {
  expect(seemsIncomplete(piece(whisperPrompt(['warfarin'])))).toBe(true);
  expect(
    seemsIncomplete(piece('She has had amoxicillin and co-amoxiclav.')),
  ).toBe(false);
});
