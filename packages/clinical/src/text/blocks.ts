import { spanOf, trimSpan, type Span } from './span.ts';

export type BlockKind = 'heading' | 'item' | 'row' | 'prose';
/** A line as its author meant it: hard wraps are joined. */
export type Block = Span & { kind: BlockKind; afterGap: boolean };

type Line = Block & { text: string; width: number };

const LINE = /[^\r\n\f]+/g;
const BLANK_LINE = /\n[^\S\n]*\n|\r\r|\f/;
const HAS_CONTENT = /[\p{L}\d]/u;
const BULLET = /^(?:[-*•–▪◦·]\s|\d{1,2}\\?[.)]\s)/;
const CELL_GAP = /\S(?: {3,}|\t+)\S/;
const MARKED_HEADING =
  /^(?:#{1,6}\s.*|\*\*[^*]+\*\*[:.]?|\*\*\[[^\]]+\]\{\.\w+\}\*\*|\[[^\]]+\]\{\.\w+\}:?)$/;
const LABEL_ALONE = /^\p{L}[^:.]{0,60}:$/u;
const CAPITALS = /^[A-Z][A-Z &/,-]{3,50}$/;
const SECTION_NAME =
  /^(?:(?:past |current |regular |repeat |active |discharge |home |family |social |drug |known )?(?:medical |surgical )?(?:history|medications?|medicines|problems|problem list|diagnos[ie]s|allergies)|subjective|objective|assessment(?: and plan)?|impression|plan|examination|results|investigations|medications? (?:on|at|upon) (?:admission|discharge))$/i;
const MEDICINE_CHANGES =
  /^(?:(?:new|stopped|discontinued|ceased|held|withheld|previous) medi(?:cation|cine)s|medi(?:cation|cine)s (?:started|stopped|discontinued|ceased|held|withheld)(?: in hospital| this admission| during admission)?)$/i;
const STARTS_WITH_LABEL =
  /^(?:\*\*|\[\w+\]|\p{Lu}[\p{L}/&() -]{0,30}:(?:\s|$))/u;
const STARTS_MID_SENTENCE = /^\(?\p{Ll}(?!\p{Lu})/u;
const ENDS_MID_SENTENCE =
  /(?:,|\b(?:a|an|the|and|or|of|to|with|for|in|by|from|is|was|were|has|no|not|than|that|her|his))$/;
const ENDS_SENTENCE = /[.!?:]\W{0,3}$/;

const NARROWEST_WRAP = 50;
const WIDEST_WRAP = 130;

function kindOf(line: string): BlockKind {
  if (BULLET.test(line)) return 'item';
  if (line.startsWith('|') || line.includes(' | ') || CELL_GAP.test(line))
    return 'row';
  if (
    [MARKED_HEADING, SECTION_NAME, MEDICINE_CHANGES].some((name) =>
      name.test(line),
    )
  )
    return 'heading';
  const isTitle = LABEL_ALONE.test(line) && !STARTS_MID_SENTENCE.test(line);
  return isTitle || CAPITALS.test(line) ? 'heading' : 'prose';
}

function readLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const match of text.matchAll(LINE)) {
    if (!HAS_CONTENT.test(match[0])) continue;
    const span = trimSpan(text, spanOf(match));
    const line = text.slice(span.start, span.end);
    const afterGap = BLANK_LINE.test(
      text.slice(lines.at(-1)?.end ?? 0, span.start),
    );
    const width = span.end - match.index;
    lines.push({ ...span, kind: kindOf(line), afterGap, text: line, width });
  }
  return lines;
}

const breaksMidSentence = (line: Line, next: Line) =>
  line.width >= NARROWEST_WRAP &&
  line.width <= WIDEST_WRAP &&
  !ENDS_SENTENCE.test(line.text) &&
  STARTS_MID_SENTENCE.test(next.text);

/** The column at which the text was wrapped; Infinity when nothing shows that it was. */
function wrapColumn(lines: Line[]): number {
  const widths = lines
    .filter(
      (line, i) =>
        lines[i + 1] &&
        line.kind !== 'row' &&
        breaksMidSentence(line, lines[i + 1]!),
    )
    .map((line) => line.width)
    .sort((a, b) => a - b);
  return widths.length >= 2 ? widths[widths.length >> 1]! : Infinity;
}

function continues(line: Line, next: Line, column: number): boolean {
  if (next.afterGap || next.kind !== 'prose' || line.kind === 'row')
    return false;
  if (line.kind === 'heading' || STARTS_WITH_LABEL.test(next.text))
    return false;
  if (ENDS_MID_SENTENCE.test(line.text) || breaksMidSentence(line, next))
    return true;
  const isIndented = next.width > next.text.length;
  if (line.kind === 'item' && isIndented) return true;
  const firstWord = next.text.split(' ', 1)[0]!;
  return line.width + firstWord.length >= column && line.width <= WIDEST_WRAP;
}

export function splitBlocks(text: string): Block[] {
  const lines = readLines(text);
  const column = wrapColumn(lines);
  const blocks: Block[] = [];
  lines.forEach((line, i) => {
    const open = blocks.at(-1);
    const { start, end, kind, afterGap } = line;
    if (open && continues({ ...lines[i - 1]!, kind: open.kind }, line, column))
      open.end = end;
    else blocks.push({ start, end, kind, afterGap });
  });
  return blocks;
}
