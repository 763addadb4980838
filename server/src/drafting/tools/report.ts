import { reportTitles, type ReportInput } from '@clinical-record/contract';
import type { Chart } from '../../record/chart.ts';
import { EMPTY_RECORD } from '../../retrieval/refusal.ts';
import { allergyLines } from '../answer/allergy-lines.ts';
import { medicineLines } from '../answer/medicine-lines.ts';
import { problemLines } from '../answer/problem-lines.ts';
import type { Assignment } from '../assignment.ts';

export const report = (
  _id: string,
  input: ReportInput,
  chart: Chart,
): Assignment => ({
  topics: ['problems', 'current medicines'],
  brief: `Write a ${reportTitles[input.format]}.`,
  question: input.purpose,
  headings: ['Problems', 'Medicines', 'Allergies'],
  refusal: () =>
    chart.entries.length + chart.allergies.length ? undefined : EMPTY_RECORD,
  quote: () => ({
    sections: [
      { heading: 'Problems', lines: problemLines(chart) },
      { heading: 'Medicines', lines: medicineLines(chart) },
      { heading: 'Allergies', lines: allergyLines(chart) },
    ],
  }),
});
