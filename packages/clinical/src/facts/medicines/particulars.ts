import {
  cueFinder,
  isNumber,
  overlaps,
  within,
  type Span,
} from '../../text/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { EACH_EPISODE } from '../data/dosing.ts';
import {
  daysBetween,
  rangeOf,
  wordsBetween,
  type Reading,
} from '../reading.ts';
import type { Dosage, MedicineAction } from '../types.ts';
import { substanceOf, type MedicineSentence } from './clause.ts';
import type { Detail } from './frequencies.ts';
import { scheduleOf } from './schedule.ts';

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
const RELEASE = /^(?:[mscxe]r|xl|la|cd)$/;

/** "Ramipril 10", "Fostair 100/6": a number straight after the name that is nothing else. */
function bareDose(
  { tokens, details, dates }: MedicineSentence,
  tail: Span,
): string | undefined {
  const { first } = rangeOf(tokens, tail);
  const at = RELEASE.test(tokens[first]?.word ?? '') ? first + 1 : first;
  const [number, mark, second] = tokens.slice(at, at + 3);
  if (!number || !isNumber(number) || number.end > tail.end) return undefined;
  if (
    [...details.periods, ...details.frequencies, ...dates].some((span) =>
      overlaps(span, number),
    )
  )
    return undefined;
  if (
    isNumber(mark) ||
    /^(?:times|x|cycles?|doses?|tab|cap|sprays?$|drops?$|sachets?$|st$|nd$|rd$|th$|am$|pm$)/.test(
      mark?.word ?? '',
    )
  )
    return undefined;
  return mark?.word === '/' && isNumber(second)
    ? `${number.word}/${second!.word}`
    : number.word;
}

const LEADS_TO_NEW = new Set(['to', '>', '→']);

const IS_CEILING = /\bmax(?:imum)?(?: of)?$/;

const MOST_WORDS_BETWEEN = 4;
const OPENS_REASON = /^(?:because|due|owing|despite|after|since)$/;
const OPENS_CLAUSE = /^(?:which|whereupon|but|and)$/;

/** In "psyllium, after which the output fell to 900 mL" the amount is no dose. */
function isFarAfter(sentence: MedicineSentence, tail: Span, detail: Span) {
  const previous = within(sentence.details.frequencies, {
    start: tail.start,
    end: detail.start,
  }).at(-1);
  const start = previous?.end ?? tail.start;
  const [from, to] = [{ start, end: start }, detail].map(
    (span) => rangeOf(sentence.tokens, span).first,
  );
  const between = substanceOf(sentence, from!, to!);
  return (
    sentence.kind !== 'row' &&
    between.length > MOST_WORDS_BETWEEN &&
    between.some((word) => OPENS_CLAUSE.test(word))
  );
}

const COLLECTS = /\b(?:collects|orders) \S+$/i;
const VISITS =
  /^ (?:therapy|counsell?ing|cbt|physio|sessions?|visits?|reviews?|calls?|bloods|labs|weights?|dressings?)\b/i;
const CHECKING =
  /^(?:(?:re)?check|review|monitor|seen?$|bowels|stools?$|weigh)/;

/** "Warfarin 3 mg, INR every 6 weeks", "with daily calcium", "iron, monthly B12", "collects it monthly". */
function timesSomethingElse(
  { text, concepts }: Reading,
  sentence: MedicineSentence,
  tail: Span,
  frequency: Span,
): boolean {
  if (COLLECTS.test(text.slice(sentence.start, tail.start))) return true;
  const words = within(sentence.tokens, {
    start: tail.start,
    end: frequency.start,
  });
  const comma = words.findLastIndex(
    ({ word }) => word === ',' || word === 'with',
  );
  const phrase = words.slice(comma + 1);
  if (comma < 0 || phrase.some(({ word }) => word === ')')) return false;
  if (!phrase.length)
    return (
      (words[comma]!.word === 'with' || frequency.end + 1 === tail.end) &&
      /^ \p{L}/u.test(text.slice(frequency.end, frequency.end + 2))
    );
  return (
    VISITS.test(text.slice(frequency.end, tail.end)) ||
    phrase.some(({ word }) => CHECKING.test(word)) ||
    within(concepts, { start: phrase[0]!.start, end: frequency.start }).some(
      ({ id }) => conceptOf(id)!.kind === 'test',
    )
  );
}

export function dosageOf(
  reading: Reading,
  sentence: MedicineSentence,
  { lead, tail }: Stretch,
  action: MedicineAction,
): Dosage {
  const { tokens, details } = sentence;
  const isChange = action === 'changed';
  // In "from 5 mg daily to 10 mg daily" the new dosage follows "to".
  const turn = within(tokens, tail).find(
    ({ word, end }) =>
      isChange &&
      LEADS_TO_NEW.has(word) &&
      (bareDose(sentence, { start: end, end: tail.end }) ||
        [...details.doses, ...details.frequencies].some(
          ({ start }) => start === end || start === end + 1,
        )),
  );
  const after = turn ? { start: turn.end, end: tail.end } : tail;
  // In "changed the oral tablets to Buvidal" and "daily with macrogol" the details are not its own.
  const link = within(tokens, lead).findLast(
    ({ word }) => word === 'to' || word === 'with',
  );
  const ownLead = { start: link?.end ?? lead.start, end: lead.end };
  const pick = (found: Detail[]) =>
    within(found, after)[0] ??
    within(found, tail)[0] ??
    within(found, ownLead).at(-1);
  const doses = details.doses.filter(
    (dose) =>
      (isChange || !isFarAfter(sentence, tail, dose)) &&
      !(
        dose.start >= tail.start &&
        /^ of \p{L}/u.test(reading.text.slice(dose.end, dose.end + 5))
      ) &&
      (!dose.value.endsWith('%') || dose.start - tail.start <= NEAR) &&
      !(
        tail.start < dose.start &&
        IS_CEILING.test(wordsBefore(sentence, dose, 2).join(' '))
      ) &&
      !(isChange && wordsBefore(sentence, dose, 1)[0] === 'by'),
  );
  const frequencies = details.frequencies.filter(
    (found) =>
      (isChange || !isFarAfter(sentence, tail, found)) &&
      !timesSomethingElse(reading, sentence, tail, found),
  );
  // In "stopped because the rash needed a cream" the route is something else's.
  const aside = within(tokens, tail).find(({ word }) =>
    OPENS_REASON.test(word),
  );
  const routes = details.routes.filter(
    (route) =>
      route.start < (aside?.start ?? Infinity) &&
      (isChange || !isFarAfter(sentence, tail, route)),
  );
  const bare = bareDose(sentence, after);
  return {
    dose:
      within(doses, after)[0]?.value ??
      (turn && bare) ??
      pick(doses)?.value ??
      bare,
    frequency:
      scheduleOf(reading.text, after, within(frequencies, after), doses) ??
      pick(frequencies)?.value,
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
  'afterwards',
  'thereafter',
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
  /\b(?:stat|single dose|one[- ]off|once only|one dose|x ?1(?![\d/]| ?(?:week|wk|mo|mth|day|year|yr))|loading dose|(?:[6-9]|10) puffs)\b/i;
const OPEN_ENDED =
  /\b(?:long[- ]term|life-?long|for life|to continue(?! until)|(?:to|will|should) (?:stay|remain) on|no (?:end|stop) date|open-ended|for the foreseeable|forever|from now on|standing|indefinite(?:ly)?|maintenance|(?:on|to) (?:her |his )?(?:repeats?|rpts?)|all year|year[- ]round|suppressi(?:on|ve)|for good|will repeat|rest of (?:her|his) life|prophyla\w+|preventi\w+|permanent(?:ly)?|regular(?:ly)?|ongoing|next (?:dose |injection )?(?:is )?(?:due|in \d)|(?<!no )refills?)\b/i;
const ENDS_THERE =
  /\b(?:until|till|then (?:stop|discontinue|cease)|(?:stops?|ends?) (?:after|in|on)|(?:more|further) (?:days?|weeks?|months?)|(?:further|another) \w+ (?:days?|weeks?|months?))\b/i;
const ONE_DAY =
  /\b(?:(?:morning|day|night) (?:of|before)|(?:today|tonight) only|one dose)\b/i;
/** A pause for an illness or a course, and not one that waits for someone's decision. */
const ENDS_BY_ITSELF =
  /\b(?:this week|for the (?:course|duration)|whil(?:e|st)|during|until|till)\b(?!.*\b(?:further|review\w*|seen?|clinic|appointment|advi[sc]\w+|told|says|clear(?:ed|s)|\w+olog\w+|results?|pregnan\w+|breast\w*|chemo\w*|await\w*|investigat\w+)\b)/i;
const LONGEST_BRIEF_PAUSE = 28;
const LONGEST_ASIDE = 4;

export const isOpenEnded = (text: string, { lead, tail }: Stretch) =>
  OPEN_ENDED.test(text.slice(lead.start, tail.end));

/** The text says when to stop, and does not just name a length of time. */
export const hasSetEnd = (text: string, { tail }: Stretch) =>
  ENDS_THERE.test(text.slice(tail.start, tail.end));

export const isSingleDose = (text: string, { lead, tail }: Stretch) =>
  SINGLE_DOSE.test(text.slice(lead.start, tail.end));

const findEpisodes = cueFinder({ episode: EACH_EPISODE });

export const isStandby = ({ tokens }: MedicineSentence, { tail }: Stretch) =>
  findEpisodes(within(tokens, tail)).length > 0;

const COUNTED_DOSES =
  /\b(daily|weekly|monthly) (?:[x×] ?(\d\d?)(?: doses)?|for (\d\d?) doses)(?:\.?$|, then\s*$| then stop)/i;
const FEW_TABLETS =
  /(?:#|\bqty )[12]?\d\b,? no refills?|\b[12]?\d (?:tab(?:let)?|cap(?:sule)?)s(?: only|,? no re(?:fill|peat))/i;
const DAYS_APART: Record<string, number> = { daily: 1, weekly: 7, monthly: 30 };

/** "Weekly x 8", "12 tablets, no refills". */
function countedLength(words: string) {
  if (FEW_TABLETS.test(words)) return DAYS_APART.monthly;
  const [, every, times, doses] = COUNTED_DOSES.exec(words) ?? [];
  return every
    ? DAYS_APART[every.toLowerCase()]! * Number(times ?? doses)
    : undefined;
}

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
  const words = text.slice(tail.start, tail.end);
  if (isPause && ONE_DAY.test(words)) return 1;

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
    // In "A for a month, then B" the tail ends with the word "then".
    const handsOver =
      after === 'then' &&
      before === 'for' &&
      tail.end < sentence.end &&
      substanceOf(sentence, next, rangeOf(tokens, tail).next).at(-1) === 'then';
    if (
      handsOver ||
      (/^(?:stops?|ends?)$/.test(earlier ?? '') &&
        ['after', 'in'].includes(before)) ||
      (after === 'then' &&
        (later === 'stop' ||
          (isPause && /^res(?:ume|tart)$/.test(later ?? ''))))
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
    if (
      before !== 'for' &&
      /\b(?:and|with|plus) an?$/.test(`${earlier} ${before}`)
    )
      return found.start < tail.start;
    const ownPhrase = strays.slice(strays.lastIndexOf(',') + 1);
    const isOwn = strays.includes(',')
      ? ownPhrase.length <= (before === 'over' ? 1 : 0)
      : strays.length <= (before === 'for' ? LONGEST_ASIDE : 2);
    return found.start < tail.start || isOwn || after === 'course';
  });
  if (period) return Math.ceil(period.days);
  if (!isPause) return countedLength(words);
  const [clause] = text.slice(tail.start, sentence.end).split(';');
  return ENDS_BY_ITSELF.test(clause!) ? LONGEST_BRIEF_PAUSE : undefined;
}
