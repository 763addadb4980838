import { indexAt, type Span } from '@clinical-record/clinical/text';
import type { DraftContent, Section } from '@clinical-record/contract';
import { tickMark } from '../indexing/index-text.ts';

function headingOf({ heading, ticked }: Section) {
  const tick = ticked === undefined ? '' : tickMark(ticked);
  return heading ? `${heading}${tick}:\n` : '';
}

/** A draft as the one text that is checked, filed and indexed, and where each section's text lies in it. */
export function bodyOf({ sections }: DraftContent) {
  let body = '';
  const spans = sections.map((section): Span => {
    if (!section.text.trim() && section.ticked === undefined)
      return { start: body.length, end: body.length };
    body += (body && '\n\n') + headingOf(section);
    const start = body.length;
    body += section.text;
    return { start, end: body.length };
  });

  return {
    body,
    inBody: (section: number, { start, end }: Span): Span => ({
      start: spans[section]!.start + start,
      end: spans[section]!.start + end,
    }),
    inSection({ start, end }: Span) {
      const section = Math.max(0, indexAt(spans, start));
      const offset = spans[section]?.start ?? 0;
      return { section, start: start - offset, end: end - offset };
    },
  };
}

/** Hides these spans from a check, and leaves every offset as it was. */
export function masked(body: string, spans: Span[]) {
  const characters = body.split('');
  for (const { start, end } of spans) characters.fill(' ', start, end);
  return characters.join('');
}
