import {
  ADULT_SCALE_AGE,
  ageOn,
  scoreVitals,
  type Vitals,
} from '@clinical-record/contract';
import { notice } from '../../escalation/findings.ts';
import type { Chart } from '../../record/chart.ts';
import { citeText } from '../../record/cite.ts';
import type { Assignment } from '../assignment.ts';

const LEVELS = {
  alert: 'alert',
  new_confusion: 'new confusion',
  voice: 'responds to voice only',
  pain: 'responds to pain only',
  unresponsive: 'unresponsive',
};

const describe = (set: Vitals): Record<keyof Vitals, string> => ({
  hr: `Heart rate ${set.hr} bpm`,
  rr: `Respiratory rate ${set.rr} breaths/min`,
  sbp: `Systolic BP ${set.sbp} mmHg`,
  spo2: `SpO2 ${set.spo2}%`,
  tempC: `Temperature ${set.tempC.toFixed(1)} °C`,
  consciousness: `Consciousness: ${LEVELS[set.consciousness]}`,
  onOxygen: set.onOxygen ? 'On oxygen' : 'On room air',
});

export function vitals(id: string, set: Vitals, chart: Chart): Assignment {
  const { points, score, band } = scoreVitals(set);
  const isChild = ageOn(chart.patient.dob, chart.today) < ADULT_SCALE_AGE;
  const texts = [
    ...Object.entries(describe(set)).map(
      ([name, text]) => `${text} (scores ${points[name as keyof Vitals]}).`,
    ),
    `Early warning score ${score}${isChild && band === 'low' ? '' : `, ${band} band`}.`,
  ];
  const input = citeText(
    { sourceType: 'input', sourceId: id, title: 'Entered vital signs' },
    texts.join('\n'),
  );
  return {
    topics: ['problems', 'current medicines'],
    input,
    findings: [
      band === 'high' &&
        notice(
          'Early warning score',
          'urgent',
          `A score of ${score} is in the high band.`,
        ),
      isChild &&
        notice(
          'Adult scale',
          'urgent',
          'This scale is for adults, and cannot show that a child is well.',
        ),
    ].filter((finding) => finding !== false),
    brief: 'Comment on these vital signs in the light of the history.',
    headings: ['Vital signs', 'Comment'],
    quote: () => ({
      sections: [
        {
          heading: 'Vital signs',
          lines: texts.map((text) => ({ text, sources: [input] })),
        },
      ],
    }),
  };
}
