import type { Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';

/** "Meter reads HI" or "critical value phoned", with no number that a limit caught. */
export function checkReported(signs: Signs): SafetyFinding[] {
  const reported = signs.evidenceOf('critical value reported');
  if (!reported || signs.evidenceOf('spurious sample')) return [];
  return [
    {
      flag: 'Critical result',
      level: 'urgent',
      escalate: true,
      rule: 'result:reported',
      reason:
        'The text says that a result is critical, or beyond what the meter can read.',
      spans: reported.spans,
      allergyIds: [],
      facts: [],
    },
  ];
}
