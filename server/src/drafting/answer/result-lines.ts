import { contains } from '@clinical-record/clinical/text';
import type { Chart } from '../../record/chart.ts';
import { citeFact } from '../../record/cite.ts';
import { latestResults } from '../../retrieval/fact-answer.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import { isKind } from '../../retrieval/question/need.ts';
import type { Series } from '../../retrieval/readings-asked.ts';
import { dateOfReading, type Reading } from '../../retrieval/readings.ts';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { Line } from '../written.ts';
import { formatDate } from './dates.ts';
import { asItem, capitalise, framing, quotation } from './quote-lines.ts';

const SHORT_SENTENCE = 110;
/** "K" and "P" are spelt out. */
const SHORTHAND = 1;

const FEW_VALUES = 2;
const IS_IT_SO_NOW = /^is\b|\bstill\b/i;

const nameOf = ({ id }: Reading) => conceptOf(id)!.name;

/** A short sentence about one value is quoted whole, which keeps its flag, range or comment. */
function wordingOf(chart: Chart, reading: Reading): Line {
  const entry = chart.entryById.get(reading.entryId)!;
  const quoted = quotation(entry, [reading.sentence]);
  const values = entry.facts.filter(
    (fact) => fact.kind === 'result' && contains(reading.sentence, fact),
  );
  const isAlone = values.length <= FEW_VALUES;
  if (isAlone && quoted.text.length <= SHORT_SENTENCE)
    return { ...quoted, text: quoted.text.replace(/\.$/, '') };
  const name = reading.name.length > SHORTHAND ? reading.name : nameOf(reading);
  return {
    text: `${capitalise(name)} ${reading.display}`,
    sources: [citeFact(chart, reading)],
  };
}

/** "eGFR 26 mL/min (18 Aug 2026)" */
function readingLine(chart: Chart, reading: Reading): Line {
  const { text, sources } = wordingOf(chart, reading);
  return { text: `${text} (${formatDate(dateOfReading(reading))})`, sources };
}

/** List items with each test's latest value, newest first. */
export const latestResultLines = (
  chart: Chart,
  readings = latestResults(chart),
): Line[] => readings.map((reading) => asItem(readingLine(chart, reading)));

/** An old diagnosis must not pass for the present state: this is the newest value of a test for it. */
export function sinceMeasuredLines(
  chart: Chart,
  { query, keySentences }: Inquiry,
): Line[] {
  const { subject, text } = query;
  if (!subject || !IS_IT_SO_NOW.test(text) || !isKind(subject, 'condition'))
    return [];
  const tests = subject.concepts.flatMap((id) => conceptOf(id)!.related);
  const latest = latestResults(chart).find(({ id }) => tests.includes(id));
  const isNewer =
    latest &&
    keySentences.every(
      ({ passage }) => (passage.entry.date ?? '') < dateOfReading(latest),
    );
  return isNewer
    ? [framing('The latest result:'), ...latestResultLines(chart, [latest])]
    : [];
}

function leadIn({ readings, isAbridged }: Series) {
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
