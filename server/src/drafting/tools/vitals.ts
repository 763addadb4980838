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
import { changeLines, commentLines } from './vitals/comment.ts';
import { inPoints, LABELS, MEASURES, valuesOf } from './vitals/measures.ts';

export function vitals(id: string, set: Vitals, chart: Chart): Assignment {
  const { points, score, band } = scoreVitals(set);
  const isChild = ageOn(chart.patient.dob, chart.today) < ADULT_SCALE_AGE;
  const values = valuesOf(set);
  const texts = [
    ...MEASURES.map(
      (measure) =>
        `- ${LABELS[measure]} ${values[measure]} (${inPoints(points[measure])})`,
    ),
    `Early warning score ${score}${isChild && band === 'low' ? ' on the adult scale' : `, ${band} band`}.`,
  ];
  const input = citeText(
    { sourceType: 'input', sourceId: id, title: 'Entered vital signs' },
    texts.join('\n'),
  );
  const measured = [
    {
      heading: 'Vital signs',
      lines: texts.map((text) => ({ text, sources: [input] })),
    },
    { heading: 'Since the last set', lines: changeLines(set, chart) },
  ];
  return {
    topics: ['problems', 'current medicines', 'vital signs'],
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
    brief:
      'Comment on these vital signs in the light of the history: what drives the score, and what in the record changes its meaning.',
    headings: ['Comment'],
    frame: (comment) => [...measured, ...comment],
    quote: () => ({
      sections: [
        ...measured,
        { heading: 'Comment', lines: commentLines(set, isChild, chart) },
      ],
    }),
  };
}
