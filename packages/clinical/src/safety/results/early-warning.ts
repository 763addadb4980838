import { ADULT_SCALE_AGE, scoreVitals } from '@clinical-record/contract';
import type { Reading, Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { criticalResult } from './finding.ts';

const URGENT_SCORE = 5;

/** Vital signs that are each tolerable can be dangerous together. One that is not written scores nothing. */
export function checkEarlyWarning(signs: Signs): SafetyFinding[] {
  if ((signs.age ?? Infinity) < ADULT_SCALE_AGE) return [];
  const used: Reading[] = [];
  function valueOf(test: string, normal: number): number {
    const reading = signs.readings.findLast(
      (each) => each.test === test && !each.isUsual,
    );
    if (reading) used.push(reading);
    return reading?.values[0] ?? normal;
  }
  const hasLowerTarget = signs.evidenceOf('known lung disease') !== undefined;
  const { score } = scoreVitals({
    hr: valueOf('heart rate', 70),
    rr: valueOf('respiratory rate', 16),
    sbp: valueOf('blood pressure', 120),
    spo2: hasLowerTarget ? 98 : valueOf('oxygen saturation', 98),
    tempC: valueOf('temperature', 37),
    consciousness: signs.evidenceOf('new confusion')
      ? 'new_confusion'
      : 'alert',
    onOxygen: false,
  });
  if (score < URGENT_SCORE) return [];
  return [
    criticalResult({
      rule: 'early warning score:high',
      reason: `Together the vital signs give an early-warning score of at least ${score}, which calls for urgent review.`,
      readings: used,
    }),
  ];
}
