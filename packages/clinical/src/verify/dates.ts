import {
  findDates,
  MONTH,
  monthNumber,
  overlaps,
  spanOf,
  type Span,
} from '../text/index.ts';

export type ReadDate = Span & {
  /** What it may mean: YYYY, YYYY-MM or YYYY-MM-DD, with "????" for an unknown year. */
  readings: string[];
  /** "4/30" could also be a score. */
  isSure: boolean;
};

const NO_YEAR = '????';
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const SHORT_DATE = new RegExp(
  String.raw`(?<![\w/.])(?:` +
    [
      String.raw`(?<day>${DAY})(?=\s?(?:to|and|until|[-–])\s?${DAY}\s(?<month>${MONTH})\b)`,
      String.raw`(?:(?<dayBefore>${DAY})\s(?:of\s)?)?(?<name>${MONTH})(?:\s(?<dayAfter>${DAY}))?`,
      String.raw`(?<first>0?[1-9]|1[0-2])/(?<second>[0-3]?\d)`,
    ].join('|') +
    String.raw`)(?![\w/]|\.\d)`,
  'gi',
);
const MONTH_NAME = /^\p{Lu}\p{Ll}/u;
const MAY_AS_VERB = /(?<=^|[.\n]\s*)May (?=[a-z])/g;
const FURTHEST_AHEAD_MS = 183 * 24 * 60 * 60 * 1000;

const padded = (part: number) => `-${String(part).padStart(2, '0')}`;

/** A date without its year is the last one before the entry, or one soon after it. */
function withYears(rest: string, today?: string): string[] {
  if (!today) return [NO_YEAR + rest];
  const near = [-1, 0, 1].map((step) => `${parseInt(today) + step}${rest}`);
  return near
    .slice(near.findLastIndex((date) => date <= today))
    .filter((date) => Date.parse(date) - Date.parse(today) < FURTHEST_AHEAD_MS);
}

/** The dates of a text written `today`, with those that leave out their year. */
export function readDates(text: string, today?: string): ReadDate[] {
  const full = findDates(text).map(({ start, end, date, alternative }) => ({
    start,
    end,
    readings: alternative ? [date, alternative] : [date],
    isSure: true,
  }));
  const short = [...text.replace(MAY_AS_VERB, 'may ').matchAll(SHORT_DATE)]
    .filter((match) => !full.some((date) => overlaps(date, spanOf(match))))
    .flatMap((match) => {
      const { first, second, dayBefore, dayAfter, month } = match.groups!;
      const { name = month, day = dayBefore ?? dayAfter ?? second } =
        match.groups!;
      if (name && !MONTH_NAME.test(name)) return [];
      const rest =
        padded(name ? monthNumber(name) : Number(first)) +
        (day ? padded(parseInt(day)) : '');
      return {
        ...spanOf(match),
        readings: withYears(rest, today),
        isSure: name !== undefined,
      };
    });
  return [...full, ...short].sort((a, b) => a.start - b.start);
}

/** A statement may be vaguer than its source, but not more exact. */
export const covers = ({ readings }: ReadDate, known: string | undefined) =>
  known !== undefined &&
  readings.some((date) =>
    known.startsWith(date.replace(NO_YEAR, known.slice(0, NO_YEAR.length))),
  );

/** What may be no date at all bears out only its very day. */
export const bearsOut = (found: ReadDate, claimed: ReadDate) =>
  found.readings.some(
    (known) =>
      covers(claimed, known) &&
      (found.isSure || claimed.readings[0]?.length === known.length),
  );
