import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { latestResults } from '../../retrieval/fact-answer.ts';
import {
  dateOfReading,
  type Reading,
  type Series,
} from '../../retrieval/readings.ts';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, framing } from './quote-lines.ts';
import { capitalise } from './quote-lines.ts';

const nameOf = ({ id }: Reading) => conceptOf(id)!.name;

/** "eGFR 26 mL/min (18 Aug 2026)" */
export const readingLine = (chart: Chart, reading: Reading): Line => ({
  text: `${capitalise(nameOf(reading))} ${reading.display} (${formatDate(dateOfReading(reading))})`,
  sources: [citeFact(chart, reading)],
});

/** List items with each test's latest value, newest first. */
export const latestResultLines = (
  chart: Chart,
  readings = latestResults(chart),
): Line[] => readings.map((reading) => asItem(readingLine(chart, reading)));

function leadIn({ readings, order, isAbridged }: Series) {
  const name = capitalise(nameOf(readings[0]!));
  if (isAbridged)
    return `${name}: the first and latest values, with the highest and lowest.`;
  const isOneEntry = readings.every(
    (reading) => dateOfReading(reading) === dateOfReading(readings[0]!),
  );
  return isOneEntry
    ? `${name}, in the order written:`
    : `${name}, oldest first:`;
}

export const seriesLines = (chart: Chart, all: Series[]): Line[] =>
  all.flatMap((series) => {
    const lines = series.readings.map((reading) => readingLine(chart, reading));
    if (lines.length > 1)
      return [framing(leadIn(series)), ...lines.map(asItem)];
    return lines.map((line) =>
      all.length > 1 ? asItem(line) : { ...line, text: `${line.text}.` },
    );
  });
