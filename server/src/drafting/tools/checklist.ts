import type { Chart } from '../../record/chart.ts';
import { framing } from '../answer/quote-lines.ts';
import { problemLines } from '../answer/problem-lines.ts';
import type { Assignment } from '../assignment.ts';

export const checklist = (
  _id: string,
  input: { focus?: string },
  chart: Chart,
): Assignment => ({
  topics: ['problems', 'latest results'],
  brief: 'Pre-fill a ward round checklist.',
  question: input.focus,
  headings: ['Problems'],
  quote() {
    const lines = problemLines(chart);
    return {
      sections: [
        {
          heading: 'Problems',
          tickable: true,
          lines: lines.length ? lines : [framing('Nothing recorded.')],
        },
      ],
    };
  },
});
