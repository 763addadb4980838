import type { Assignment, Reading } from '../assignment.ts';
import type { Line } from '../written.ts';
import type { Exhibit } from './exhibits.ts';

const ITEM = /^- /;

const isLeadIn = ({ text }: Line, next?: Line) =>
  text.endsWith(':') || ITEM.test(next?.text ?? '');

const exhibitOf = (text: string, lines: Line[]) => ({
  text: text.replace(ITEM, ''),
  sources: lines.flatMap(({ sources }) => sources),
  lines,
});

/** A lead-in stands for all that it introduces, so that a list is repeated whole. */
function exhibitAt(line: Line, at: number, lines: Line[]) {
  if (!line.framing) return exhibitOf(line.text, [line]);
  const end = lines.findIndex((each, i) => i > at && each.framing);
  return exhibitOf(line.text, lines.slice(at, end < 0 ? undefined : end));
}

/**
 * The quoting writer's draft is the shortest form of the facts and sentences that a request concerns. Its `caveats`,
 * such as what the record lacks, are known from the whole history, of which the model reads only a part.
 */
export async function digestOf(assignment: Assignment, reading: Reading) {
  const quoted = await assignment.quote(reading);
  const sections = 'sections' in quoted ? quoted.sections : [];
  const isOfInput = ({ sources }: Line) =>
    sources.some(({ sourceId }) => sourceId === assignment.input?.sourceId);
  const isCaveat = (line: Line, at: number, lines: Line[]) =>
    line.framing && !isLeadIn(line, lines[at + 1]);

  const digest = sections.flatMap(({ heading, lines: all }) => {
    const lines = all.filter((line) => !isOfInput(line));
    return [
      ...(heading ? [exhibitOf(`${heading}:`, lines)] : []),
      ...lines.flatMap((line, at) =>
        isCaveat(line, at, lines) ? [] : exhibitAt(line, at, lines),
      ),
    ]
      .filter(({ sources }) => sources.length > 0)
      .map((exhibit): Exhibit => ({
        ...exhibit,
        lines: assignment.headings.includes(heading)
          ? exhibit.lines.map((line) => ({ ...line, section: heading }))
          : undefined,
      }));
  });
  return {
    digest,
    caveats: sections.flatMap(({ lines }) => lines.filter(isCaveat)),
  };
}
