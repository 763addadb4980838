import type { Assignment, Reading } from '../assignment.ts';
import type { Line } from '../written.ts';
import type { Exhibit } from './exhibits.ts';

const ITEM = /^- /;

const isLeadIn = ({ text }: Line, next?: Line) =>
  text.endsWith(':') || ITEM.test(next?.text ?? '');

/**
 * The quoting writer's draft is the shortest form of the facts and sentences that a request concerns. Its `caveats`,
 * such as what the record lacks, are known from the whole history, of which the model reads only a part.
 */
export async function digestOf(assignment: Assignment, reading: Reading) {
  const quoted = await assignment.quote(reading);
  const digest: Exhibit[] = [];
  const caveats: Line[] = [];
  const isOfRecord = ({ sources }: Line) =>
    sources.length > 0 &&
    sources.every(({ sourceId }) => sourceId !== assignment.input?.sourceId);

  for (const { heading, lines } of 'sections' in quoted
    ? quoted.sections
    : []) {
    const hasRecord = lines.some(isOfRecord);
    if (heading && hasRecord) digest.push({ text: `${heading}:`, sources: [] });
    lines.forEach((line, at) => {
      if (line.framing && !isLeadIn(line, lines[at + 1])) caveats.push(line);
      else if (isOfRecord(line) || (line.framing && hasRecord))
        digest.push({ ...line, text: line.text.replace(ITEM, '') });
    });
  }
  return { digest, caveats };
}
