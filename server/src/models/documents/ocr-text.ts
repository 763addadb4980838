import type { Block, Line } from 'tesseract.js';

const DOUBTFUL_WORD = 50;
const WORD_OR_NUMBER = /\p{L}{3}|\d/u;
const MOST_WORDS_IN_A_CELL = 5;

/**
 * Tesseract reads a table column by column, which parts each test from its value. Neighbouring
 * blocks of short lines are therefore read across, and only prose is left in its columns.
 */
export function textOfBlocks(blocks: Block[]) {
  const parts: string[] = [];
  let cells: Line[] = [];
  for (const { paragraphs } of blocks) {
    const lines = paragraphs.flatMap(({ lines }) => lines);
    const words = lines.flatMap(({ words }) => words);
    if (words.length <= lines.length * MOST_WORDS_IN_A_CELL) {
      cells.push(...lines);
      continue;
    }
    parts.push(
      readAcross(cells),
      ...paragraphs.map(({ lines }) =>
        lines.map((line) => textOfRow([line])).join('\n'),
      ),
    );
    cells = [];
  }
  return [...parts, readAcross(cells)]
    .filter((part) => part.trim())
    .join('\n\n');
}

const middleOf = ({ bbox }: Line) => (bbox.y0 + bbox.y1) / 2;

function readAcross(cells: Line[]) {
  const rows: Line[][] = [];
  for (const cell of cells
    .filter(({ text }) => text.trim())
    .sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    if (row && middleOf(cell) < row[0]!.bbox.y1) row.push(cell);
    else rows.push([cell]);
  }
  return rows
    .map((row) => textOfRow(row.sort((a, b) => a.bbox.x0 - b.bbox.x0)))
    .join('\n');
}

/** A guess must not be quoted later as if the page plainly said it. */
function textOfRow(cells: Line[]) {
  const words = cells.flatMap(({ words }) => words);
  const text = words.map(({ text }) => text).join(' ');
  const doubtful = words.some(
    ({ text, confidence }) =>
      confidence < DOUBTFUL_WORD && WORD_OR_NUMBER.test(text),
  );
  return doubtful ? `${text} [unclear in the scan]` : text;
}
