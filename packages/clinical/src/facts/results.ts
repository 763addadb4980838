import { within, type Span } from '../text/index.ts';
import { conceptOf, isA } from '../vocabulary/index.ts';
import { bounds, quote, type Reading, type ReadSentence } from './reading.ts';
import { readRow, unitInRow } from './result-rows.ts';
import { readRun } from './result-runs.ts';
import { valuesIn } from './result-values.ts';
import type { ResultFact } from './types.ts';

type Named = Span & { id: string };

const NOT_MEASURED = new Set([
  'investigation',
  'blood test',
  'vital signs',
  'full blood count',
  'kidney function',
  'electrolytes',
  'ecg',
]);

export function extractResults(
  reading: Reading,
  concepts: Named[],
): ResultFact[] {
  const { text } = reading;
  const tests = concepts.filter(
    ({ id }) =>
      conceptOf(id)?.kind === 'test' &&
      !NOT_MEASURED.has(id) &&
      !isA(id, 'imaging'),
  );
  let header: ReadSentence | undefined;
  return reading.sentences.flatMap((sentence) => {
    const named = within(tests, sentence).filter(
      (test, i, all) => test.start !== all[i - 1]?.start,
    );
    if (sentence.kind !== 'row') header = undefined;
    else if (!named.length && sentence.dates.length) header = sentence;
    return named.flatMap((test, i) => {
      // A name in brackets only explains the one before it.
      const explains = (other: Named | undefined) =>
        other &&
        /\([^()]*$/.test(text.slice(test.end, other.start)) &&
        !/\d/.test(text.slice(test.end, other.start));
      const previous = named[i - 1];
      if (
        previous &&
        /^\s*\([^()\d]*$/.test(text.slice(previous.end, test.start))
      )
        return [];
      const following = explains(named[i + 1]) ? named[i + 2] : named[i + 1];
      const values = valuesIn(
        text,
        sentence,
        { start: test.end, end: following?.start ?? sentence.end },
        test.id,
      );
      if (!values.length) return [];
      const { hypothetical, otherPerson } = reading.assertionOf(test);
      if (hypothetical || otherPerson) return [];
      const placed = header
        ? readRow(text, sentence, header, values)
        : readRun(sentence, test, values);
      const rowUnit = unitInRow(text, {
        start: test.end,
        end: sentence.kind === 'row' ? sentence.end : values[0]!.start,
      });
      return placed.map((value): ResultFact => ({
        ...value,
        kind: 'result',
        start: test.start,
        sentence: bounds(sentence),
        id: test.id,
        name: quote(text, test),
        unit: value.unit ?? rowUnit,
        display:
          !value.unit && rowUnit
            ? `${value.display} ${rowUnit}`
            : value.display,
      }));
    });
  });
}
