import type { DrugMention } from '../../drugs/index.ts';
import { overlaps, within } from '../../text/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import {
  bounds,
  quote,
  type Named,
  type Reading,
  type ReadSentence,
} from '../reading.ts';
import type { ResultFact } from '../types.ts';
import { findTests } from './named-tests.ts';
import { readPanels } from './panels.ts';
import { readRun } from './runs.ts';
import {
  headsOccasions,
  isBirthDate,
  readDatedRow,
  readRow,
  unitIn,
  withoutExpected,
} from './tables.ts';
import { valuesIn, type Measured } from './values.ts';

function readNamed(
  reading: Reading,
  sentence: ReadSentence,
  named: Named[],
  header: ReadSentence | undefined,
): Measured[] {
  const { text } = reading;
  const panels = readPanels(text, sentence);
  const measured = named.flatMap((test, i) => {
    if (panels.some((panel) => overlaps(panel.test, test))) return [];
    const rest = { start: test.end, end: named[i + 1]?.start ?? sentence.end };
    const values = valuesIn(text, sentence, rest, test.id);
    if (!values.length) return [];
    const columns =
      header && headsOccasions(text, header)
        ? readRow(text, sentence, header, values)
        : [];
    const placed = columns.length
      ? columns
      : readRun(reading, sentence, test, values);
    const unit = unitIn(text, {
      start: test.end,
      end: sentence.kind === 'row' ? sentence.end : values[0]!.start,
    });
    return placed.map((value) => ({ test, value, unit }));
  });
  return [...panels, ...measured];
}

/** "Bloods of 3 May 2024:" dates the values under it, up to the next heading or paragraph of prose. */
function datesAbove({
  text,
  sentences,
  concepts,
}: Reading): (string | undefined)[] {
  let date: string | undefined;
  return sentences.map((sentence, i) => {
    const introduces = ({ kind, end }: ReadSentence) =>
      kind === 'heading' || /:\**$/.test(text.slice(end - 3, end));
    const [only, second] = sentence.dates;
    const namesTests = () =>
      sentence.tokens.some(({ word }) =>
        /^(?:results?|values|lab|laboratory)$/.test(word),
      ) ||
      within(concepts, sentence).some(
        ({ id }) => conceptOf(id)!.kind === 'test',
      );
    if (introduces(sentence))
      date =
        only && !second && !isBirthDate(text, only) && namesTests()
          ? only.date
          : undefined;
    else if (sentence.kind === 'prose' && text[sentence.end - 1] === '.') {
      const isFirst = i > 0 && introduces(sentences[i - 1]!);
      if (!isFirst) date = undefined;
    }
    return date;
  });
}

export function extractResults(
  reading: Reading,
  drugs: DrugMention[],
  levels: Named[],
): ResultFact[] {
  const { text } = reading;
  const tests = findTests(reading, drugs, levels);
  const above = datesAbove(reading);
  let header: ReadSentence | undefined;
  return reading.sentences.flatMap((sentence, i) => {
    const named = within(tests, sentence);
    const isRow = sentence.kind === 'row';
    const isByDate =
      isRow && header && !named.length && within(tests, header).length > 0;
    const measured: Measured[] =
      isByDate && sentence.dates.length
        ? readDatedRow(text, sentence, header!, tests)
        : readNamed(reading, sentence, named, isRow ? header : undefined);
    if (!isRow) header = undefined;
    else if (
      !measured.length &&
      (!header || (!named.length && headsOccasions(text, sentence)))
    )
      header = sentence;

    return measured.flatMap(({ test, value, unit, name }): ResultFact | [] => {
      const { hypothetical, otherPerson } = reading.assertionOf(test);
      if (hypothetical || otherPerson) return [];
      const { end, diastolic, comparator, earlier, display } = value;
      const isApart = test.start < sentence.start;
      return {
        kind: 'result',
        start: isApart ? value.start : test.start,
        end,
        sentence: isRow ? withoutExpected(text, sentence) : bounds(sentence),
        statedDate: value.statedDate ?? above[i],
        id: test.id,
        name: name ?? quote(text, test),
        value: value.value,
        diastolic,
        comparator,
        unit: value.unit ?? unit,
        display: !value.unit && unit ? `${display} ${unit}` : display,
        earlier,
      };
    });
  });
}
