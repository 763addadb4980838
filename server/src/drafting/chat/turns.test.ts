import { expect, test } from 'vitest';
import { inTurn } from './turns.ts';

test("a practice's question overtakes another's backlog, and a failure holds nobody up", async () => {
  const started = [];
  const ask = (practice) =>
    inTurn(practice, async () => {
      if (started.push(practice) === 1) throw new Error('Failed');
      return practice;
    });
  const answers = await Promise.allSettled(
    [...Array(20).fill('busy'), 'quiet'].map(ask),
  );
  expect(started.indexOf('quiet')).toBeLessThan(5);
  expect(answers.map(({ value }) => value)).toEqual([
    undefined,
    ...Array(19).fill('busy'),
    'quiet',
  ]);
});
