import { within, type Span } from '../../text/index.ts';
import {
  daysBetween,
  quote,
  rangeOf,
  wordsBetween,
  type Reading,
} from '../reading.ts';
import type { Dosage, MedicineAction } from '../types.ts';
import type { MedicineSentence } from './clause.ts';
import type { Detail } from './dosage.ts';

/** The text that describes one medicine: a little before its name, and what follows up to the next medicine. */
export type Stretch = { lead: Span; tail: Span };

const wordsBefore = (
  { tokens }: MedicineSentence,
  span: Span,
  count: number,
) => {
  const { first } = rangeOf(tokens, span);
  return wordsBetween(tokens, first - count, first);
};

export function dosageOf(
  sentence: MedicineSentence,
  { lead, tail }: Stretch,
  action: MedicineAction,
): Dosage {
  const { doses, frequencies, routes } = sentence.details;
  // In "from 5 mg daily to 10 mg daily" the new dosage follows "to".
  const turn = [...within(doses, tail), ...within(frequencies, tail)].find(
    (detail) =>
      action === 'changed' &&
      ['to', '>', '→'].includes(wordsBefore(sentence, detail, 1)[0]!),
  );
  const after = turn ? { start: turn.start, end: tail.end } : tail;
  const pick = (details: Detail[]) =>
    within(details, after)[0] ??
    within(details, tail)[0] ??
    within(details, lead).at(-1);
  const [first, second] = within(frequencies, after);
  const isPair =
    first &&
    second &&
    first.value !== second.value &&
    second.start - first.end <= 2;
  return {
    dose: pick(doses)?.value,
    frequency: isPair
      ? `${first.value} ${second.value}`
      : pick(frequencies)?.value,
    route: pick(routes)?.value,
  };
}

const NOT_A_LENGTH_BEFORE = new Set([
  'in',
  'after',
  'review',
  'recheck',
  'see',
  'bloods',
  'every',
  'past',
  'last',
  'within',
  'at',
  'rv',
  'v',
  'u',
  'since',
  'supply',
  'repeat',
  'check',
  'aged',
]);
const NOT_A_LENGTH_AFTER = new Set([
  'ago',
  'supply',
  'then',
  'before',
  'prior',
  'after',
  'post',
  'old',
  'now',
  'history',
  'hx',
  'review',
  'later',
  'initially',
  'pregnant',
  'trial',
]);
const SINGLE_DOSE =
  /\b(?:stat|single dose|one[- ]off|once only|one dose|x ?1(?![\d/]| ?(?:week|wk|month|day|year))|loading dose)\b/i;
const OPEN_ENDED =
  /\b(?:long[- ]term|life-?long|for life|indefinite(?:ly)?|maintenance|on repeat|to repeats?|prophyla\w+|preventi\w+|permanent(?:ly)?|regular(?:ly)?|ongoing|refills?)\b/i;
const LONGEST_UNMARKED_GAP = 2;

export const isOpenEnded = (text: string, { lead, tail }: Stretch) =>
  OPEN_ENDED.test(text.slice(lead.start, tail.end));

export const isSingleDose = (text: string, { lead, tail }: Stretch) =>
  SINGLE_DOSE.test(text.slice(lead.start, tail.end));

/** How long a course or a pause lasts: "for 5 days", "7/7", "a two-week course of", "until March 2027". */
export function lengthOf(
  { date }: Reading,
  sentence: MedicineSentence,
  { lead, tail }: Stretch,
): number | undefined {
  const { tokens, details, isFiller } = sentence;
  const until = within(sentence.dates, tail).find((found) =>
    ['until', 'till'].includes(wordsBefore(sentence, found, 1)[0]!),
  );
  if (until && date) return Math.max(0, daysBetween(date, until.date));

  const period = [
    ...within(details.periods, tail),
    ...within(details.periods, lead),
  ].find((found) => {
    const { first, next } = rangeOf(tokens, found);
    const [earlier, before = ''] = [
      tokens[first - 2]?.word,
      tokens[first - 1]?.word,
    ];
    const [after = '', later] = wordsBetween(tokens, next, next + 3).filter(
      (word) => word !== ',',
    );
    if (
      (earlier === 'stop' && before === 'after') ||
      (after === 'then' && later === 'stop')
    )
      return true;
    if (
      NOT_A_LENGTH_BEFORE.has(before) ||
      NOT_A_LENGTH_AFTER.has(after) ||
      earlier === 'at'
    )
      return false;
    const from = rangeOf(tokens, tail).first;
    const strays = isFiller
      .slice(from, first)
      .filter((filler) => !filler).length;
    return (
      found.start < tail.start ||
      strays <= LONGEST_UNMARKED_GAP + (before === 'for' ? 2 : 0)
    );
  });
  return period?.days;
}

const BECAUSE =
  /\b(?:due to|because of|because|owing to|secondary to|in view of|on account of|as|given|after|following|for)\s+(?!now\b|\d|a (?:week|month)|before|needed|planned|per\b|the moment)([^;.()]{3,90})|[(:–—-]\s*(\p{L}[^;.()]{2,60})/u;
const PURPOSE =
  /\b(?:for|to treat|to prevent)\s+(?!\d|a (?:week|month|year|few|further)|now\b|life\b|(?:one|two|three|four|five|six|seven|ten|twelve|another|the next|at least)\b)(?:her |his |the |your )?(\p{L}[^;.,()]{1,50})/u;
const TRAILING_CLAUSE =
  /(?:,|\s+(?:and|but|so))\s+(?:start|switch|chang|try|will|review|continu|restart|replac|commenc|recheck).*$|(?:[,\s]+(?:and|with|to|of|the|by))+\s*$|[,\s]+$/i;

function phraseAfter(
  pattern: RegExp,
  text: string,
  tail: Span,
): string | undefined {
  const match = pattern.exec(quote(text, tail));
  return (match?.[1] ?? match?.[2])?.replace(TRAILING_CLAUSE, '') || undefined;
}

export const reasonIn = (text: string, { tail }: Stretch) =>
  phraseAfter(BECAUSE, text, tail);

export const indicationIn = (text: string, { tail }: Stretch) =>
  phraseAfter(PURPOSE, text, tail);
