import { z } from 'zod';
import { ById, Id, listOf } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const vitalRanges = {
  hr: [20, 250],
  rr: [4, 60],
  sbp: [50, 260],
  spo2: [50, 100],
  tempC: [30, 43],
} as const;

function measure(name: keyof typeof vitalRanges) {
  const [min, max] = vitalRanges[name];
  const message = `Enter a value from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

const WHOLE = 'Enter a whole number.';

export const Consciousness = z.enum([
  'alert',
  'new_confusion',
  'voice',
  'pain',
  'unresponsive',
]);

export const Vitals = z.object({
  hr: measure('hr').int(WHOLE),
  rr: measure('rr').int(WHOLE),
  sbp: measure('sbp').int(WHOLE),
  spo2: measure('spo2').int(WHOLE),
  tempC: measure('tempC').multipleOf(0.1, 'Use at most one decimal place.'),
  consciousness: Consciousness,
  onOxygen: z.boolean(),
});
export type Vitals = z.infer<typeof Vitals>;

export const VitalsScore = z.object({
  points: z.record(Vitals.keyof(), z.int()),
  score: z.int(),
  band: z.enum(['low', 'medium', 'high']),
});
export type VitalsScore = z.infer<typeof VitalsScore>;

export const VitalsSet = Vitals.extend({
  id: Id,
  ...VitalsScore.shape,
  takenAt: z.string(),
});
export type VitalsSet = z.infer<typeof VitalsSet>;

/** The scale is for adults. Below this age a low band reassures of nothing. */
export const ADULT_SCALE_AGE = 16;

/** Each step is the highest value that earns its points. */
// prettier-ignore
const steps = {
  rr: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  sbp: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  hr: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  tempC: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} as const;

export function scoreVitals(vitals: Vitals): VitalsScore {
  const pointsFor = (name: keyof typeof steps) =>
    steps[name].find(([highest]) => vitals[name] <= highest)![1];
  const points = {
    hr: pointsFor('hr'),
    rr: pointsFor('rr'),
    sbp: pointsFor('sbp'),
    spo2: pointsFor('spo2'),
    tempC: pointsFor('tempC'),
    consciousness: vitals.consciousness === 'alert' ? 0 : 3,
    onOxygen: vitals.onOxygen ? 2 : 0,
  };
  const each = Object.values(points);
  const score = each.reduce((sum, value) => sum + value);
  if (score >= 7) return { points, score, band: 'high' };
  const raised = score >= 5 || each.includes(3);
  return { points, score, band: raised ? 'medium' : 'low' };
}

export const vitalsEndpoints = {
  listVitals: {
    method: 'GET',
    path: '/patients/:id/vitals',
    summary: 'Approved sets of vital signs, newest first',
    params: ById,
    reply: listOf(VitalsSet),
  },
} as const satisfies Endpoints;
