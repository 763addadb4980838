import { reportTitles, type ReportInput } from '@clinical-record/contract';
import type { Chart } from '../../record/chart.ts';
import { EMPTY_RECORD } from '../../retrieval/refusal.ts';
import type { Assignment } from '../assignment.ts';
import type { WrittenSection } from '../written.ts';
import { isToldIn, orNothing } from './excerpts/quotes.ts';
import { subjectOf } from './excerpts/subject.ts';
import { FORMATS, type Section } from './reports/formats.ts';
import type { Commission } from './reports/course.ts';

/** An optional section goes only as a whole, since a start must not be told without its stop. */
function write(sections: Section[], commission: Commission) {
  const written: WrittenSection[] = [];
  for (const [heading, part, optional] of sections) {
    const lines = part.lines(commission);
    const told = written.flatMap((section) => section.lines);
    if (!optional || !lines.every((line) => isToldIn(told, line)))
      written.push({ heading, lines: orNothing(lines) });
  }
  return written;
}

export function report(input: ReportInput, chart: Chart): Assignment {
  const { format, purpose } = input;
  const { reader, sections } = FORMATS[format];
  const commission = { ...input, chart, subject: subjectOf(purpose ?? '') };
  const topics = sections.flatMap(([, { topic }]) => topic ?? []);
  return {
    topics: [...new Set([purpose || 'summary', ...topics])],
    toCheck: purpose,
    brief: `Write a ${reportTitles[format].toLowerCase()} for ${reader}. Leave fitness, prognosis and dates off work to the clinician.`,
    question: purpose,
    headings: sections
      .filter(([, { topic }]) => topic)
      .map(([heading]) => heading),
    frame: (written) =>
      sections.flatMap((section) => {
        const [heading, { topic }] = section;
        const own = written.find((each) => topic && each.heading === heading);
        return own?.lines.length ? own : write([section], commission);
      }),
    refusal: () =>
      chart.entries.length + chart.allergies.length > 0
        ? undefined
        : EMPTY_RECORD,
    quote: ({ evidence }) => ({
      sections: write(sections, {
        ...commission,
        found: purpose ? evidence.inquiries[0] : undefined,
      }),
    }),
  };
}
