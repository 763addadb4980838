/** A line of text and where it starts, in points from the bottom left of the page. */
export interface PlacedLine {
  text: string;
  x: number;
  y: number;
}

type Row = PlacedLine & { lastCellX?: number };

export const NARROWEST_CELL = 30;
const TALLEST_CELL = 60;
const TOLERANCE = 3;

export const byPosition = (a: PlacedLine, b: PlacedLine) =>
  Math.abs(a.y - b.y) > TOLERANCE ? b.y - a.y : a.x - b.x;

/**
 * A table cell that wraps splits its row over several lines, which parts a test from its value and
 * unit. The next cell gives that away: it starts further right, and no lower on the page.
 */
export function joinTableRows(lines: PlacedLine[]) {
  const rows: Row[] = [];
  for (const line of lines) {
    const first = firstRowBeside(rows, line);
    const last = rows.at(-1);
    if (first < rows.length) {
      const parts = rows.splice(first);
      const text = [...parts, line].map((part) => part.text.trim()).join(' ');
      rows.push({ ...parts[0]!, text, lastCellX: line.x });
    } else if (last && continuesLastCell(last, line)) {
      last.text += ` ${line.text.trim()}`;
    } else {
      rows.push({ ...line });
    }
  }
  return rows.map(({ text }) => text.trim()).join('\n');
}

function firstRowBeside(rows: Row[], line: PlacedLine) {
  let first = rows.length;
  while (rows[first - 1] && rows[first - 1]!.y <= line.y + TOLERANCE) first--;
  const beside = rows.slice(first);
  const isOneRow =
    beside.every(({ y }) => line.y - y <= TALLEST_CELL) &&
    beside.slice(0, 1).every(({ x }) => line.x - x >= NARROWEST_CELL);
  return isOneRow ? first : rows.length;
}

const continuesLastCell = ({ lastCellX, y }: Row, line: PlacedLine) =>
  lastCellX !== undefined &&
  Math.abs(line.x - lastCellX) <= TOLERANCE &&
  y - line.y <= TALLEST_CELL;
