import type { Vitals } from '@clinical-record/contract';

export type Measure = keyof Vitals;

const LEVELS = {
  alert: 'alert',
  new_confusion: 'new confusion',
  voice: 'responds to voice only',
  pain: 'responds to pain only',
  unresponsive: 'unresponsive',
};

export const LABELS: Record<Measure, string> = {
  hr: 'Heart rate',
  rr: 'Respiratory rate',
  sbp: 'Systolic BP',
  spo2: 'SpO2',
  tempC: 'Temperature',
  consciousness: 'Consciousness:',
  onOxygen: 'Breathing:',
};

export const MEASURES = Object.keys(LABELS) as Measure[];

export const valuesOf = (set: Vitals): Record<Measure, string> => ({
  hr: `${set.hr} bpm`,
  rr: `${set.rr} breaths/min`,
  sbp: `${set.sbp} mmHg`,
  spo2: `${set.spo2}%`,
  tempC: `${set.tempC.toFixed(1)} °C`,
  consciousness: LEVELS[set.consciousness],
  onOxygen: set.onOxygen ? 'on oxygen' : 'on room air',
});

export const inPoints = (points: number) =>
  `${points} point${points === 1 ? '' : 's'}`;
