import { expect, test } from 'vitest';
import { cutIntoPieces, SAMPLE_RATE } from './pieces.ts';

const sound = (seconds, sampleAt) =>
  new Int16Array(seconds * SAMPLE_RATE).map((_, index) =>
    sampleAt(index / SAMPLE_RATE),
  );
const tone = (second, hertz) => Math.sin(2 * Math.PI * hertz * second);
const hiss = () => Math.random() - 0.5;
const syllables = (second) => (second % 0.4 < 0.28 ? tone(second, 700) : 0);

test.each([
  ['silence', () => 0],
  ['hiss', () => 8000 * hiss()],
  [
    'a fan',
    (second) =>
      6000 * tone(second, 50) * (1 + 0.3 * tone(second, 2)) + 2000 * hiss(),
  ],
  ['clicks', (second) => (second % 0.5 < 0.01 ? 20_000 * hiss() : 0)],
])('%s holds no speech', (_, sampleAt) => {
  const pieces = cutIntoPieces(sound(40, sampleAt));
  expect(pieces.map(({ samples }) => samples)).toEqual([undefined, undefined]);
});

test('a quiet voice over hiss is kept', () => {
  const [piece] = cutIntoPieces(
    sound(10, (second) => 100 * syllables(second) + 60 * hiss()),
  );
  expect(piece.speechSeconds).toBeGreaterThan(6);
});

test('each piece is as full as its pauses allow, and the last is no scrap', () => {
  const pieces = cutIntoPieces(
    sound(60, (second) => (second % 4 > 3.5 ? 0 : 5000 * syllables(second))),
  );
  expect(pieces.map(({ end }) => Math.round(end))).toEqual([28, 48, 60]);
});

test('a long recording is cut in its pauses, into pieces that Whisper can hear whole', () => {
  const isPause = (second) => second % 23 > 22;
  const pieces = cutIntoPieces(
    sound(80, (second) => (isPause(second) ? 0 : 5000 * syllables(second))),
  );
  expect(pieces.slice(0, -1).map(({ end }) => isPause(end - 0.001))).toEqual([
    true,
    true,
    true,
  ]);
  expect(pieces.slice(1).map(({ start }) => start)).toEqual(
    pieces.slice(0, -1).map(({ end }) => end),
  );
  expect(pieces.at(-1).end).toBeCloseTo(80, 1);
  for (const { samples } of pieces)
    expect(samples.length).toBeLessThan(30 * SAMPLE_RATE);
});
