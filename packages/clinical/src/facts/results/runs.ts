import { MONTH, within, type Span } from '../../text/index.ts';
import {
  AIMS,
  MOVES,
  EARLIER,
  FOLLOW_ONS,
  LINKS,
  ONWARDS,
} from '../data/result-words.ts';
import {
  rangeOf,
  statedDateOf,
  wordsBetween,
  type Named,
  type Reading,
  type ReadSentence,
} from '../reading.ts';
import { dateWithoutYear, wasLately, wasLongAgo } from '../vague-dates.ts';
import type { Placed, Value } from './values.ts';

const LONGEST_LINK = 7;
const LONGEST_ASIDE = 12;
const HOURS = /^(?:h|hours?)$/;
const ASIDE =
  /^(?:, .* ,|(?:on|from|at|after|taken|drawn|sent|done|checked) .*) (?:is|was|are|were)(?: only| just| now)?$/;
const NEW_SUBJECT = /\b(?:and|but|he|she|age|\d+(?! h))\b|;/;

/** "INR, taken for the nosebleed, is 9.1" and "platelets on today's count are 7". */
function isAside(link: string[]): boolean {
  const words = link.join(' ');
  return (
    link.length <= LONGEST_ASIDE &&
    ASIDE.test(words) &&
    !NEW_SUBJECT.test(words.replace(/^, .* ,/, ''))
  );
}

const CLOCK = /^[0-2]?\d:[0-5]\d$/;

/** The words between two places, without dates, times or a bracket that only qualifies the test's name. */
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
  const isClock = (i: number) =>
    tokens[i]?.word === ':' &&
    CLOCK.test(`${tokens[i - 1]?.word}:${tokens[i + 1]?.word}`);
  const words = tokens
    .filter((_, i) => ![i - 1, i, i + 1].some(isClock))
    .map(({ word }) => word);
  const close = words.indexOf(')');
  return words.find((word) => word !== '+') === '(' && close > 0
    ? words.slice(close + 1)
    : words;
}

/** "6.4 on Tuesday, ramipril stopped, 4.7 today" */
const UPDATED = /^ (?:today|now|on repeat|\w+ (?:hours?|days?) later)\W*$/i;
const LEADS_TO_DATE = new Set(['in', 'on', '(', 'from']);
const MONTH_ALONE = new RegExp(`^${MONTH}$`);

/** Whether these words can tie a test's name to its first value. */
const isLink = (link: string[], value: Value) =>
  isAside(link) ||
  (link.length <= LONGEST_LINK &&
    link.every(
      (word, i) =>
        LINKS.has(word) ||
        MONTH_ALONE.test(word) ||
        HOURS.test(link[i + 1] ?? ''),
    ) &&
    link.at(-1) !== 'in' &&
    (link.at(-1) !== ',' || value.unit !== undefined));

/** Whether these words lead from one value of a test to the next. */
const followsOn = (link: string[], isDated: boolean) =>
  link.length > 0 &&
  String(link) !== 'of' &&
  link.length <= LONGEST_LINK &&
  link.every((word) => FOLLOW_ONS.has(word) || MONTH_ALONE.test(word)) &&
  (isDated || !link.every((word) => '(,;-'.includes(word)));

/** "Fell by 20" and "weight down 4 kg" give a change, but "sats down 85%" a value. */
const isSizeOfChange = ({ id }: Named, link: string[]) =>
  link.at(-1) === 'by' || (id === 'weight' && MOVES.has(link.at(-1) ?? ''));

function placeValues(
  { text }: Reading,
  sentence: ReadSentence,
  test: Named,
  values: Value[],
): Placed[] {
  const { first } = rangeOf(sentence.tokens, test);
  const lead = wordsBetween(sentence.tokens, first - 2, first);
  if (lead.some((word) => AIMS.has(word))) return [];

  const run: Placed[] = [];
  let from = test.end;
  for (const value of values) {
    const previous = run.at(-1);
    const link = linkBetween(sentence, from, value.start);
    const isDated =
      sentence.dates.length > 0 || link.some((word) => MONTH_ALONE.test(word));
    if (!previous && !isLink(link, value)) continue;
    const isUpdate =
      link.at(-1) === ',' && UPDATED.test(text.slice(value.end, sentence.end));
    if (previous && (value.isRange || !(isUpdate || followsOn(link, isDated))))
      break;
    from = value.end;
    if (isSizeOfChange(test, link)) continue;

    const isRecent =
      !previous &&
      [...lead, ...link].some((word) => word === 'week' || word === 'wk');
    const isCompared =
      !isRecent &&
      !isUpdate &&
      !['to', 'now'].includes(link.at(-1) ?? '') &&
      [...(previous ? [] : lead), ...link].some(
        (word) =>
          EARLIER.has(word) ||
          (previous && word === 'was' && link[0] !== 'and'),
      );
    const earlier =
      isCompared ||
      wasLongAgo(text, value) ||
      (previous !== undefined && wasLately(text, value));
    if (
      previous &&
      !earlier &&
      (isUpdate || link.some((word) => ONWARDS.has(word)))
    )
      previous.earlier = true;
    run.push({ ...value, earlier });
  }
  return run;
}

/** "eGFR 42 (was 54)", "fell from 54 to 42", "66 → 58". */
export function readRun(
  reading: Reading,
  sentence: ReadSentence,
  test: Named,
  values: Value[],
): Placed[] {
  const run = placeValues(reading, sentence, test, values);
  const datedBefore = (value: Span) =>
    statedDateOf(
      {
        ...sentence,
        dates: sentence.dates.filter((date) => date.start < value.start),
      },
      value,
    ) ?? dateWithoutYear(reading.text, test, reading.date);
  return run.map((value, i) => {
    const own = within(sentence.dates, {
      start: value.end,
      end: run[i + 1]?.start ?? sentence.end,
    }).find((date) =>
      linkBetween(sentence, value.end, date.start).every((word) =>
        LEADS_TO_DATE.has(word),
      ),
    );
    return {
      ...value,
      unit: value.unit ?? run.find(({ unit }) => unit)?.unit,
      statedDate:
        own?.date ??
        dateWithoutYear(reading.text, value, reading.date) ??
        (i === 0 ? datedBefore(value) : undefined),
    };
  });
}
