import { spanOf, within, type Span } from '../text/index.ts';
import { quote, type ReadSentence } from './reading.ts';
import { UNIT, type Placed, type Value } from './result-values.ts';

const CELL = /[^|\s](?:[^|\s]| (?! ))*/g;
const UNIT_ALONE = new RegExp(`(?:^|\\()(${UNIT})\\)?$`, 'iu');

const cellsOf = (text: string, row: Span) =>
  Array.from(text.slice(row.start, row.end).matchAll(CELL), (match) =>
    spanOf(match, row.start),
  );

/** Where a cell sits: between which pipes, or else at which place in its row. */
function columnOf(text: string, row: Span, cell: Span): number {
  const before = text.slice(row.start, cell.start);
  return before.includes('|')
    ? before.split('|').length
    : cellsOf(text, { start: row.start, end: cell.start }).length;
}

/** A row under a header of dates holds one value for each. */
export function readRow(
  text: string,
  row: ReadSentence,
  header: ReadSentence,
  values: Value[],
): Placed[] {
  const dates = new Map(
    header.dates.map((date) => [
      columnOf(
        text,
        header,
        cellsOf(text, header).findLast((cell) => cell.start <= date.start)!,
      ),
      date.date,
    ]),
  );
  const latest = [...dates.values()].sort().at(-1);
  return cellsOf(text, row).flatMap((cell) => {
    const statedDate = dates.get(columnOf(text, row, cell));
    const [value] = within(values, cell);
    return value && statedDate
      ? { ...value, statedDate, earlier: statedDate !== latest }
      : [];
  });
}

export const unitInRow = (text: string, row: Span) =>
  cellsOf(text, row)
    .map((cell) => UNIT_ALONE.exec(quote(text, cell))?.[1])
    .find((unit) => unit && (unit.length > 1 || unit === '%'));
