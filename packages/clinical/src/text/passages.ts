import { cutLong, splitSentences } from './sentences.ts';
import type { Span } from './span.ts';

export type Passage = Span & { heading?: string };

const TARGET_LENGTH = 420;
const LONGEST = 560;
const SHORTEST = 120;

// Padding between table cells takes no room in a quotation.
const lengthOf = (text: string, span: Span) =>
  text.slice(span.start, span.end).replace(/\s+/g, ' ').length + 1;

/** Runs of whole sentences of about 420 characters, which end at headings and prefer to end at paragraphs. */
export function splitPassages(text: string): Passage[] {
  const passages: Passage[] = [];
  let length = 0;
  let hasBody = false;
  for (const sentence of splitSentences(text).flatMap((whole) =>
    cutLong(text, whole, LONGEST),
  )) {
    const { start, end, heading, kind, opens } = sentence;
    const added = lengthOf(text, sentence);
    const isFull =
      length + added > (added < SHORTEST / 2 ? LONGEST : TARGET_LENGTH);
    const isNewParagraph =
      opens === 'paragraph' && kind === 'prose' && length > TARGET_LENGTH / 2;
    const isNewSection = kind === 'heading' && length >= SHORTEST;
    const open = passages.at(-1);
    if (
      !open ||
      (hasBody
        ? isFull || isNewParagraph || isNewSection
        : length > TARGET_LENGTH)
    ) {
      passages.push({ start, end, heading });
      length = 0;
      hasBody = false;
    } else {
      open.end = end;
      if (!hasBody) open.heading = heading;
    }
    length += added;
    hasBody ||= kind !== 'heading';
  }
  return passages;
}
