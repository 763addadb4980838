import { within, type Span } from '../text/index.ts';
import {
  AIMS,
  EARLIER,
  FOLLOW_ONS,
  LINKS,
  ONWARDS,
} from './data/result-words.ts';
import {
  rangeOf,
  statedDateOf,
  wordsBetween,
  type ReadSentence,
} from './reading.ts';
import type { Placed, Value } from './result-values.ts';

const LONGEST_LINK = 7;
const LONGEST_ASIDE = 12;
const HOURS = /^(?:h|hours?)$/;
const ASIDE =
  /^(?:, .* ,|(?:on|from|at|after) .*) (?:is|was|are|were)(?: only| just| now)?$/;
const NEW_SUBJECT = /\b(?:and|but|he|she|age|\d+)\b|;/;

/** "INR, taken for the nosebleed, is 9.1" and "platelets on today's count are 7". */
function isAside(link: string[]): boolean {
  const words = link.join(' ');
  return (
    link.length <= LONGEST_ASIDE &&
    ASIDE.test(words) &&
    !NEW_SUBJECT.test(words.replace(/^, .* ,/, ''))
  );
}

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
export function readRun(
  sentence: ReadSentence,
  test: Span,
  values: Value[],
): Placed[] {
  const start = values.findIndex((value) => {
    const link = linkBetween(sentence, test.end, value.start);
    if (isAside(link)) return true;
    return (
      link.length <= LONGEST_LINK &&
      link.every(
        (word, i) => LINKS.has(word) || HOURS.test(link[i + 1] ?? ''),
      ) &&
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
        !link.every((word) => FOLLOW_ONS.has(word)))
    )
      break;
    const isRecent =
      !previous && link.some((word) => word === 'week' || word === 'wk');
    const isEarlier =
      !isRecent &&
      [...(previous ? [] : lead), ...link].some(
        (word) => EARLIER.has(word) || (previous && word === 'was'),
      );
    if (previous && link.some((word) => ONWARDS.has(word)) && !isEarlier)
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
