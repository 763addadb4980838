import { splitBlocks, type Block, type BlockKind } from './blocks.ts';
import { trimSpan, type Span } from './span.ts';
import { tidy } from './tidy.ts';

export type Sentence = Span & {
  kind: BlockKind;
  /** What this sentence begins: a paragraph follows a blank line. */
  opens?: 'paragraph' | 'line';
  /** The nearest heading above that stands on a line of its own. */
  heading?: string;
};

const STOP = /[.!?]["'”’)*]{0,3}(?=\s)|(?<=\p{Ll}{3})\.(?=\p{Lu}\p{Ll})/gu;
const NEVER_ENDS =
  /(?:^|[\s(])(?:dr|drs|mr|mrs|ms|mx|prof|st|vs|cf|e\.g|i\.e|eg|ie|approx|incl|esp|fig)$/i;
const NUMBER_OR_INITIAL =
  /^(?:\d{1,2}\\?|\p{Lu})$|\b(?:Dr|Mr|Mrs|Ms|Prof)\.? \p{Lu}$/u;
const SHORTENED =
  /(?:^|[\s(.])(?:\p{L}|no|ca|pt|tab|tabs|cap|caps|inj|etc|max|min|hr|hrs|wk|wks|yr|yrs|mg|ref|susp|abd|resp|temp|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/iu;
const CARRIES_ON = /^\s*[\p{Ll}\d(]/u;
const LOOK_AROUND = 12;
const LONGEST_SENTENCE = 1000;
const PIECE_SHARE = 0.75;

function endsSentence(before: string, stop: string, after: string): boolean {
  // "?angina" and "chest pain ? cause" use the mark for doubt.
  if (stop.startsWith('?')) return /\S$/.test(before);
  if (!stop.startsWith('.')) return true;
  if (NEVER_ENDS.test(before) && !before.endsWith('MS')) return false;
  if (NUMBER_OR_INITIAL.test(before)) return false;
  return !(SHORTENED.test(before) && CARRIES_ON.test(after));
}

function splitBlock(text: string, block: Block): Span[] {
  if (block.kind === 'row' || block.kind === 'heading') return [block];
  const spans: Span[] = [];
  let start = block.start;
  for (const match of text.slice(block.start, block.end).matchAll(STOP)) {
    const at = block.start + match.index;
    const end = at + match[0].length;
    const before = text
      .slice(Math.max(start, at - LOOK_AROUND), at)
      .trimStart();
    if (!endsSentence(before, match[0], text.slice(end, end + LOOK_AROUND)))
      continue;
    spans.push({ start, end });
    start = end;
  }
  spans.push({ start, end: block.end });
  return spans
    .map((span) => trimSpan(text, span))
    .filter((span) => span.end > span.start);
}

/** Speech and OCR can run on without a full stop, so a long sentence is cut at its pauses. */
export function cutLong(
  text: string,
  sentence: Sentence,
  longest: number,
): Sentence[] {
  if (sentence.end - sentence.start <= longest) return [sentence];
  const pieces: Sentence[] = [];
  let { start } = sentence;
  while (sentence.end - start > longest) {
    const window = text.slice(start, start + Math.floor(longest * PIECE_SHARE));
    const pause = ['; ', ', ', ' ']
      .map((mark) => window.lastIndexOf(mark))
      .find((at) => at > window.length / 3);
    const end = start + (pause === undefined ? window.length : pause + 1);
    pieces.push({ ...sentence, ...trimSpan(text, { start, end }) });
    start = end;
  }
  pieces.push({ ...sentence, ...trimSpan(text, { start, end: sentence.end }) });
  return pieces
    .filter(({ start, end }) => end > start)
    .map((piece, i) => (i ? { ...piece, opens: undefined } : piece));
}

/** Hard wraps are joined. Headings, list items and table rows are sentences of their own. */
export function splitSentences(text: string): Sentence[] {
  let heading: string | undefined;
  return splitBlocks(text).flatMap((block) => {
    if (block.kind === 'heading') {
      heading = tidy(text.slice(block.start, block.end)).replace(
        /\s?[:.]$/,
        '',
      );
    }
    const opens = block.afterGap ? 'paragraph' : 'line';
    return splitBlock(text, block).flatMap(({ start, end }, i) =>
      cutLong(
        text,
        {
          start,
          end,
          kind: block.kind,
          opens: i === 0 ? opens : undefined,
          heading,
        },
        LONGEST_SENTENCE,
      ),
    );
  });
}
