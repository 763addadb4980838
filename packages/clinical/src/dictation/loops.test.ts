import { expect, test } from 'vitest';
import { cutLoops } from './loops.ts';

test.each([
  [
    `Chest clear. ${'Review in a week. '.repeat(200)}Review in`,
    'Chest clear. Review in a week.',
  ],
  [
    `${'No pain on walking. '.repeat(3)}No fever.`,
    'No pain on walking. No fever.',
  ],
  [`Pain ${'and '.repeat(30)}fever.`, 'Pain and fever.'],
])('cuts a loop and keeps what surrounds it (%#)', (heard, text) => {
  expect(cutLoops(heard)).toEqual({ text, looped: true });
});

test.each([
  '',
  'No, no, no, it is the left knee.',
  'Take one at night. Take one at night.',
  'Power is 5 5 5 5 throughout.',
])('keeps %j, as people do speak so', (text) =>
  expect(cutLoops(text)).toEqual({ text, looped: false }),
);
