import { isNumber, overlaps, within, type Span } from '../../text/index.ts';
import {
  daysBetween,
  quote,
  rangeOf,
  wordsBetween,
  type Reading,
} from '../reading.ts';
import type { Dosage, MedicineAction } from '../types.ts';
import { substanceOf, type MedicineSentence } from './clause.ts';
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

const NEAR = 12;

/** "Ramipril 10", "Fostair 100/6": a number straight after the name that is nothing else. */
function bareDose(
  { tokens, details, dates }: MedicineSentence,
  tail: Span,
): string | undefined {
  const { first } = rangeOf(tokens, tail);
  const [number, mark, second] = tokens.slice(first, first + 3);
  if (!number || !isNumber(number) || number.end > tail.end) return undefined;
  if (
    [...details.periods, ...details.frequencies, ...dates].some((span) =>
      overlaps(span, number),
    )
  )
    return undefined;
  if (
    isNumber(mark) ||
    /^(?:times|x|cycles?|doses?|tab|cap|st$|nd$|rd$|th$|am$|pm$)/.test(
      mark?.word ?? '',
    )
  )
    return undefined;
  return mark?.word === '/' && isNumber(second)
    ? `${number.word}/${second!.word}`
    : number.word;
}

const FURTHEST_SECOND_DOSE = 30;

/** A schedule in two parts: "twice daily as needed", "40 mg in the morning and 20 mg at night". */
function scheduleIn({ details }: MedicineSentence, range: Span) {
  const [first, second] = within(details.frequencies, range);
  if (!first || !second || first.value === second.value) return undefined;
  const gap = { start: first.end, end: second.start };
  const length = gap.end - gap.start;
  if (first.value !== 'in the morning' || second.value !== 'at night')
    return length <= 2 ? `${first.value} ${second.value}` : undefined;
  if (length > FURTHEST_SECOND_DOSE) return undefined;
  const dose = within(details.doses, gap)[0]?.value;
  return [first.value, 'and', dose, second.value].filter(Boolean).join(' ');
}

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
  return {
    dose:
      pick(
        doses.filter(
          ({ value, start }) =>
            !value.endsWith('%') || start - tail.start <= NEAR,
        ),
      )?.value ?? bareDose(sentence, after),
    frequency: scheduleIn(sentence, after) ?? pick(frequencies)?.value,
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
  /\b(?:long[- ]term|life-?long|for life|indefinite(?:ly)?|maintenance|on repeat|to repeats?|prophyla\w+|preventi\w+|permanent(?:ly)?|regular(?:ly)?|ongoing|next (?:dose |injection )?(?:is )?due|(?<!no )refills?)\b/i;
const ENDS_THERE =
  /\b(?:until|till|then (?:stop|discontinue|cease)|stop (?:after|in|on)|(?:more|further) (?:days?|weeks?|months?)|(?:further|another) \w+ (?:days?|weeks?|months?))\b/i;
const ONE_DAY =
  /\b(?:(?:morning|day|night) (?:of|before)|(?:today|tonight) only|one dose)\b/i;
const LONGEST_ASIDE = 4;

export const isOpenEnded = (text: string, { lead, tail }: Stretch) =>
  OPEN_ENDED.test(text.slice(lead.start, tail.end));

/** The text says when to stop, and does not just name a length of time. */
export const hasSetEnd = (text: string, { tail }: Stretch) =>
  ENDS_THERE.test(text.slice(tail.start, tail.end));

export const isSingleDose = (text: string, { lead, tail }: Stretch) =>
  SINGLE_DOSE.test(text.slice(lead.start, tail.end));

/** How long a course or a pause lasts: "for 5 days", "7/7", "a two-week course of", "until March 2027". */
export function lengthOf(
  { text, date }: Reading,
  sentence: MedicineSentence,
  { lead, tail }: Stretch,
  isPause = false,
): number | undefined {
  const { tokens, details } = sentence;
  const until = within(sentence.dates, tail).find((found) =>
    ['until', 'till'].includes(wordsBefore(sentence, found, 1)[0]!),
  );
  if (until && date) return Math.max(0, daysBetween(date, until.date));
  if (isPause && ONE_DAY.test(text.slice(tail.start, tail.end))) return 1;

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
      (earlier === 'stop' && ['after', 'in'].includes(before)) ||
      (after === 'then' && later === 'stop')
    )
      return true;
    if (
      NOT_A_LENGTH_BEFORE.has(before) ||
      NOT_A_LENGTH_AFTER.has(after) ||
      earlier === 'at' ||
      (!isPause && /^h/.test(tokens[next - 1]!.word))
    )
      return false;
    // In "ramipril 5 mg, BP check 2/52" the time belongs to something else.
    const strays = substanceOf(sentence, rangeOf(tokens, tail).first, first);
    const ownPhrase = strays.slice(strays.lastIndexOf(',') + 1);
    const isOwn = strays.includes(',')
      ? ownPhrase.length <= (before === 'over' ? 1 : 0)
      : strays.length <= (before === 'for' ? LONGEST_ASIDE : 2);
    return found.start < tail.start || isOwn || after === 'course';
  });
  return period && Math.ceil(period.days);
}

const NOT_A_CAUSE = String.raw`(?!\d|(?:now|good|before|needed|planned|per|told|advised|agreed|above|well|the moment|an? (?:week|month|test|trial)|one|two|three|four|five|six)\b)`;
const BECAUSE = new RegExp(
  String.raw`\b(?:due to|because of|because|owing to|secondary to|in view of|on account of|as|given|after|following|for)\s+${NOT_A_CAUSE}((?:[^;.()]|\.\d){3,90})|(?:\(|\s[–—-]|:)\s*(\p{Ll}[^;.()]{2,60})`,
  'u',
);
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
