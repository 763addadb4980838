import { spanOf, trimSpan, within, type Span } from '../../text/index.ts';
import { quote, type Named, type ReadSentence } from '../reading.ts';
import {
  UNIT,
  valuesIn,
  type Measured,
  type Placed,
  type Value,
} from './values.ts';

const CELL = /[^|\s](?:[^|\s]| (?! ))*/g;
const UNIT_ALONE = new RegExp(`(?:^|\\()(${UNIT})\\)?$`, 'iu');
const EXPECTED = /^(?:neg(?:ative)?|none|absent|n\/a|not detected)$/i;
const EARLIER_COLUMN = /^(?:prev(?:ious)?|prior|last|baseline)\b/i;
const RESULT_COLUMN =
  /^(?:results?|values?|current|latest|today|now|(?:on |at )?(?:admission|discharge))\b/i;

const LONGEST_LABEL = 16;

const cellsOf = (text: string, row: Span) =>
  Array.from(text.slice(row.start, row.end).matchAll(CELL), (match) =>
    spanOf(match, row.start),
  );

/** The header's cell above a cell: between the same pipes, at the same place in the row, or else straight above. */
function cellAbove(text: string, header: Span, row: Span, cell: Span) {
  const [heads, cells] = [cellsOf(text, header), cellsOf(text, row)];
  const pipesBefore = (line: Span, { start }: Span) =>
    text.slice(line.start, start).split('|').length;
  if (text.slice(row.start, row.end).includes('|'))
    return heads.find(
      (head) => pipesBefore(header, head) === pipesBefore(row, cell),
    );
  if (heads.length === cells.length)
    return heads[cells.findIndex(({ start }) => start === cell.start)];
  const indent = ({ start }: Span) => start - text.lastIndexOf('\n', start);
  const offset = (head: Span) => Math.abs(indent(head) - indent(cell));
  return heads.toSorted((a, b) => offset(a) - offset(b))[0];
}

export const isBirthDate = (text: string, { start }: Span) =>
  /\b(?:d\.?o\.?b|born(?: on)?|birth)\W*$/i.test(
    text.slice(Math.max(0, start - LONGEST_LABEL), start),
  );

/** Whether a header tells its columns of values apart by when they were taken. */
export const headsOccasions = (text: string, header: ReadSentence) =>
  (header.dates.length > 0 &&
    !header.dates.some((date) => isBirthDate(text, date))) ||
  cellsOf(text, header).filter((cell) =>
    [EARLIER_COLUMN, RESULT_COLUMN].some((name) =>
      name.test(quote(text, cell)),
    ),
  ).length > 1;

/** A test's row holds one value for each occasion in the header. */
export function readRow(
  text: string,
  row: ReadSentence,
  header: ReadSentence,
  values: Value[],
): Placed[] {
  const placed = cellsOf(text, row).flatMap((cell) => {
    const [value] = within(values, cell);
    const head = value && cellAbove(text, header, row, cell);
    if (!head || value.isRange) return [];
    const statedDate = within(header.dates, head)[0]?.date;
    const earlier = EARLIER_COLUMN.test(quote(text, head));
    return statedDate || earlier || RESULT_COLUMN.test(quote(text, head))
      ? { ...value, statedDate, earlier }
      : [];
  });
  const latest = header.dates
    .map(({ date }) => date)
    .sort()
    .at(-1);
  return placed.map((value) => ({
    ...value,
    earlier: value.earlier || (value.statedDate ?? latest) !== latest,
  }));
}

export const unitIn = (text: string, range: Span) =>
  cellsOf(text, range)
    .map((cell) => UNIT_ALONE.exec(quote(text, cell))?.[1])
    .find((unit) => unit && (unit.length > 1 || unit === '%'));

/** A date's row holds one value for each test in the header. */
export function readDatedRow(
  text: string,
  row: ReadSentence,
  header: Span,
  tests: Named[],
): Measured[] {
  return cellsOf(text, row).flatMap((cell) => {
    const head = cellAbove(text, header, row, cell);
    const [test] = head ? within(tests, head) : [];
    const [value] = test ? valuesIn(text, row, cell, test.id) : [];
    if (!head || !test || !value) return [];
    return {
      test,
      unit: unitIn(text, head),
      value: { ...value, earlier: false, statedDate: row.dates[0]!.date },
    };
  });
}

/** A last cell of "negative" beside a number is what was expected, and would be misread if it were quoted. */
export function withoutExpected(text: string, row: Span): Span {
  const last = cellsOf(text, row).at(-1)!;
  return EXPECTED.test(quote(text, last))
    ? trimSpan(text, { start: row.start, end: last.start })
    : { start: row.start, end: row.end };
}
