import { expect, test } from 'vitest';
import { scoreVitals, vitalRanges, Vitals } from './vitals.ts';

const WELL = {
  hr: 70,
  rr: 16,
  sbp: 120,
  spo2: 98,
  tempC: 37,
  consciousness: 'alert',
  onOxygen: false,
};
const scoreOf = (changes) => scoreVitals({ ...WELL, ...changes });

test.each([
  ['rr', '4:3 8:3 9:1 11:1 12:0 20:0 21:2 24:2 25:3 60:3'],
  ['spo2', '50:3 91:3 92:2 93:2 94:1 95:1 96:0 100:0'],
  ['sbp', '50:3 90:3 91:2 100:2 101:1 110:1 111:0 219:0 220:3 260:3'],
  ['hr', '20:3 40:3 41:1 50:1 51:0 90:0 91:1 110:1 111:2 130:2 131:3 250:3'],
  ['tempC', '30:3 35:3 35.1:1 36:1 36.1:0 38:0 38.1:1 39:1 39.1:2 43:2'],
])('%s scores on each side of every boundary', (measure, table) => {
  for (const [value, points] of table
    .split(' ')
    .map((pair) => pair.split(':').map(Number)))
    expect(scoreOf({ [measure]: value }).score, `${value}`).toBe(points);
});

test.each([
  [{}, 0, 'low'],
  [{ onOxygen: true, rr: 21 }, 4, 'low'],
  [{ onOxygen: true, rr: 21, hr: 91 }, 5, 'medium'],
  [{ onOxygen: true, rr: 21, hr: 111 }, 6, 'medium'],
  [{ onOxygen: true, rr: 21, hr: 111, spo2: 95 }, 7, 'high'],
  [{ spo2: 91 }, 3, 'medium'],
  ...['new_confusion', 'voice', 'pain', 'unresponsive'].map((consciousness) => [
    { consciousness },
    3,
    'medium',
  ]),
])('%o scores %i, %s', (changes, score, band) => {
  expect(scoreOf(changes)).toMatchObject({ score, band });
});

test.each(Object.entries(vitalRanges))(
  '%s is accepted within %o and no further',
  (measure, [min, max]) => {
    const step = measure === 'tempC' ? 0.1 : 1;
    const accepts = (value) =>
      Vitals.safeParse({ ...WELL, [measure]: value }).success;
    expect([min - step, min, max, max + step].map(accepts)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  },
);
