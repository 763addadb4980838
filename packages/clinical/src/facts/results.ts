import { spanOf, within, type Span } from '../text/index.ts';
import { conceptOf, isA } from '../vocabulary/index.ts';
import {
  bounds,
  quote,
  rangeOf,
  statedDateOf,
  wordsBetween,
  type Reading,
  type ReadSentence,
} from './reading.ts';
import type { ResultFact } from './types.ts';

type Named = Span & { id: string };
type Value = Span &
  Pick<ResultFact, 'value' | 'diastolic' | 'comparator' | 'unit' | 'display'>;

const NUMBER = String.raw`\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:\.\d+|,\d\d?(?!\d))?`;
const AMOUNT = String.raw`[mµμunpfk]?(?:g|mol|eq|iu|u|l|osm)|mcg|micro(?:grams?|mol|g)|units?|cells|copies|mm|[km]|thou|mil`;
const PER = String.raw`[dmµμunpc]?l|mcl|m?mol|k?g|min|hr?|24\s?h|mm3|mm³|m2|m²|1\.73\s?m[2²]?`;
const UNIT = [
  String.raw`[x×*]?\s?10\s?(?:\\?[\^*e]\s?\d+\^?|[³⁶⁹¹²]+|9|12)\s?/\s?(?:${PER})`,
  String.raw`(?:${AMOUNT})?(?:\s?/\s?(?:${PER}))+`,
  String.raw`%|[°º]\s?[cf]?|deg(?:rees)?(?: [cf](?:elsius|ahrenheit)?)?|mm\s?hg|kpa|bpm|kg|kilos?|kilograms|lbs?|pounds|cm|mm|fl|pg|ms|sec(?:onds)?|[cfsmgl]`,
].join('|');
const VALUE = new RegExp(
  String.raw`(?:\\?(?<comparator>[<>]=?|[≤≥]|less than|(?:greater|more) than)\s*)?(?<![\w.^/])(?<minus>(?<=\s)[-−](?=\d))?(?<number>${NUMBER})(?:(?:\s?/\s?| over )(?<second>\d{1,3})(?![\d/]))?(?:\s{0,2}(?<unit>${UNIT})(?![a-z\d]))?`,
  'giu',
);
const COMPARATORS: Record<string, ResultFact['comparator']> = {
  '<': '<',
  '>': '>',
  '<=': '≤',
  '>=': '≥',
  '≤': '≤',
  '≥': '≥',
  l: '<',
  g: '>',
  m: '>',
};
const NOT_A_RESULT_AFTER =
  /^[\s-]?(?:(?:hours?|hrs?|days?|weeks?|wks?|months?|years?|yrs?|monthly|weekly|times|mg|mcg|units?|tablets?|st|nd|rd|th|am|pm)\b|[:/]\d)/i;

const LINKS = new Set(
  `: ; = - ( ) , is was were are of at now today then still again only just about around approx approximately level levels value reading result count rate score
  measured recorded came come back has had been remains remained stable steady unchanged improved risen rose fallen fell dropped climbed increased decreased up down to from
  high low raised elevated normal reduced critical critically very slightly mildly markedly severely borderline peaked this morning on in room air ra repeat repeated
  serum fasting random corrected adjusted total average mean home clinic sitting standing lying here arrival admission discharge the a last previous previously baseline showed shows with`.split(
    /\s+/,
  ),
);
const FOLLOW_ON = new Set(
  `( , ; - > → was from to now then and previously prev previous last baseline up down repeat repeated on recheck rechecked year time vs compared with in`.split(
    ' ',
  ),
);
const EARLIER = new Set([
  'from',
  'previous',
  'previously',
  'prev',
  'baseline',
  'last',
  'prior',
  'vs',
  'compared',
  'usual',
  'usually',
]);
const AIMS = new Set([
  'target',
  'aim',
  'aiming',
  'goal',
  'keep',
  'maintain',
  'threshold',
  'if',
  'unless',
  'until',
  'when',
]);
const LONGEST_LINK = 7;
const NOT_MEASURED = new Set([
  'investigation',
  'blood test',
  'vital signs',
  'full blood count',
  'kidney function',
  'electrolytes',
  'ecg',
]);

const toNumber = (written: string) =>
  Number(written.replace(/,(?=\d{3})/g, '').replace(',', '.'));

function valuesIn(
  text: string,
  sentence: ReadSentence,
  range: Span,
  id: string,
): Value[] {
  const isPressure = isA(id, 'blood pressure');
  return Array.from(text.slice(range.start, range.end).matchAll(VALUE)).flatMap(
    (match) => {
      const { comparator: sign, minus, number, second, unit } = match.groups!;
      const span = spanOf(match, range.start);
      const isDate =
        !unit &&
        sentence.dates.some(
          (date) =>
            date.start < span.end &&
            span.start < date.end &&
            (date.date.length > 4 || span.start - range.start > 1),
        );
      const isInterval =
        !isPressure && (second === '52' || second === '12' || second === '7');
      if (
        isDate ||
        isInterval ||
        (!unit && NOT_A_RESULT_AFTER.test(text.slice(span.end, span.end + 10)))
      )
        return [];
      if (id === 'blood pressure' && (!second || Number(second) < 15))
        return [];
      const comparator = sign
        ? (COMPARATORS[sign] ?? COMPARATORS[sign[0]!.toLowerCase()])
        : undefined;
      const cleanUnit = unit?.replaceAll('\\', '').replace(/\s+/g, ' ');
      const figure = `${comparator ?? ''}${minus ? '-' : ''}${number}${second ? `/${second}` : ''}`;
      const display = cleanUnit
        ? `${figure}${cleanUnit === '%' ? '' : ' '}${cleanUnit}`
        : figure;
      return {
        ...span,
        value: toNumber(number!) * (minus ? -1 : 1),
        diastolic: isPressure && second ? Number(second) : undefined,
        comparator,
        unit: cleanUnit,
        display,
      };
    },
  );
}

type Placed = Value & { earlier: boolean; statedDate?: string };

/** The words between two places, without dates or a bracket that only qualifies the test's name. */
function linkBetween(
  sentence: ReadSentence,
  from: number,
  to: number,
): string[] {
  const tokens = within(sentence.tokens, { start: from, end: to }).filter(
    (token) =>
      !sentence.dates.some(
        ({ start, end }) => token.start >= start && token.start < end,
      ),
  );
  const words = tokens.map(({ word }) => word);
  const close = words.indexOf(')');
  return words[0] === '(' && close > 0 ? words.slice(close + 1) : words;
}

/** "eGFR 42 (was 54)", "fell from 54 to 42", "66 → 58". */
function readRun(
  sentence: ReadSentence,
  test: Named,
  values: Value[],
): Placed[] {
  const start = values.findIndex((value) => {
    const link = linkBetween(sentence, test.end, value.start);
    return (
      link.length <= LONGEST_LINK &&
      link.every((word) => LINKS.has(word)) &&
      link.at(-1) !== 'in' &&
      (link.at(-1) !== ',' || value.unit)
    );
  });
  if (start < 0) return [];
  const { first } = rangeOf(sentence.tokens, test);
  const lead = wordsBetween(sentence.tokens, first - 2, first);
  if (lead.some((word) => AIMS.has(word))) return [];

  const run: Placed[] = [];
  for (const value of values.slice(start)) {
    const previous = run.at(-1);
    const link = linkBetween(sentence, previous?.end ?? test.end, value.start);
    const isWordless =
      link.every((word) => '(,;-'.includes(word)) && !sentence.dates.length;
    if (
      previous &&
      (isWordless ||
        link.length === 0 ||
        link.length > LONGEST_LINK ||
        !link.every((word) => FOLLOW_ON.has(word) || word === ')'))
    )
      break;
    const isEarlier = [...(previous ? [] : lead), ...link].some(
      (word) => EARLIER.has(word) || (previous && word === 'was'),
    );
    if (
      previous &&
      link.some((word) => ['to', 'now', '>', '→'].includes(word)) &&
      !isEarlier
    )
      previous.earlier = true;
    run.push({
      ...value,
      earlier: isEarlier && link.at(-1) !== 'to' && link.at(-1) !== 'now',
    });
  }
  return run.map((value, i) => {
    const own = within(sentence.dates, {
      start: value.end,
      end: run[i + 1]?.start ?? sentence.end,
    }).find((date) =>
      linkBetween(sentence, value.end, date.start).every((word) =>
        ['in', 'on', '(', 'from'].includes(word),
      ),
    );
    const shared =
      i === 0
        ? statedDateOf(
            {
              ...sentence,
              dates: sentence.dates.filter((date) => date.start < value.start),
            },
            value,
          )
        : undefined;
    return {
      ...value,
      unit: value.unit ?? run.find(({ unit }) => unit)?.unit,
      statedDate: own?.date ?? shared,
    };
  });
}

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
function readRow(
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

const unitInRow = (text: string, row: Span) =>
  cellsOf(text, row)
    .map((cell) => UNIT_ALONE.exec(quote(text, cell))?.[1])
    .find((unit) => unit && (unit.length > 1 || unit === '%'));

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
