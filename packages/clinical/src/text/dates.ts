import { spanOf, type Span } from './span.ts';

export type FoundDate = Span & {
  /** YYYY, YYYY-MM or YYYY-MM-DD. */
  date: string;
  /** The other reading, when nothing in the text shows whether the day or the month comes first. */
  alternative?: string;
};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const YEAR = String.raw`(?:19|20)\d\d`;
const ORDINAL = '(?:st|nd|rd|th)?';
const UNIT = String.raw`\s?(?:[mµμnpk]?g|mcg|micro\w+|m?l|i?u|units?|[mµμunp]?mol|k?cal|hrs|h|cells|steps)\b`;

const DATE = new RegExp(
  String.raw`(?<![\w/]|\d[.,])(?:` +
    [
      String.raw`(?<isoYear>${YEAR})[-/](?<isoMonth>\d\d)(?:[-/](?<isoDay>\d\d))?`,
      String.raw`(?<first>\d\d?)(?<mark>[/.-])(?<second>\d\d?)\k<mark>(?<third>${YEAR}|\d\d)`,
      String.raw`(?<dayBefore>\d\d?)${ORDINAL}(?:\s+of)?[\s-]+(?<monthAfter>${MONTH})\.?,?[\s-]+(?<yearLast>${YEAR})`,
      String.raw`(?<monthName>${MONTH})\.?(?:\s+(?<dayAfter>\d\d?)${ORDINAL})?(?:,|\s+of)?[\s-]+(?<year>${YEAR})`,
      String.raw`(?<month>\d\d?)[/.](?<monthYear>${YEAR})`,
      String.raw`(?<yearAlone>${YEAR})(?!${UNIT})`,
    ].join('|') +
    String.raw`)(?![\d/]|[.,]\d|(?!T\d)[a-z])`,
  'gi',
);

export const monthNumber = (name: string) =>
  MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

function calendarDate(
  year: number,
  month: number,
  day?: number,
): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day ?? 1));
  if (date.getUTCMonth() !== month - 1) return undefined;
  return date.toISOString().slice(0, day === undefined ? 7 : 10);
}

type Groups = Record<string, string | undefined>;

const LAST_SHORT_YEAR_THIS_CENTURY = 49;

function numericReadings({ first, second, third, mark }: Groups) {
  let year = Number(third);
  if (year < 100) {
    // "1-0-10" is a dosing schedule.
    if (mark === '-' && first!.length + second!.length < 4) return {};
    year += year <= LAST_SHORT_YEAR_THIS_CENTURY ? 2000 : 1900;
  }
  return {
    dayFirst: calendarDate(year, Number(second), Number(first)),
    monthFirst: calendarDate(year, Number(first), Number(second)),
  };
}

function plainReading(groups: Groups): string | undefined {
  if (groups.yearAlone) return groups.yearAlone;
  const name = groups.monthAfter ?? groups.monthName;
  const day = groups.isoDay ?? groups.dayBefore ?? groups.dayAfter;
  return calendarDate(
    Number(
      groups.isoYear ?? groups.yearLast ?? groups.year ?? groups.monthYear,
    ),
    name ? monthNumber(name) : Number(groups.isoMonth ?? groups.month),
    day === undefined ? undefined : Number(day),
  );
}

const RECENT_MS = 31 * 24 * 60 * 60 * 1000;

/**
 * Dates that name their year. The text's own unambiguous dates settle the order of day and month.
 * With none, the order that puts more of them in the month before `today` does.
 */
export function findDates(text: string, today?: string): FoundDate[] {
  const found = Array.from(text.matchAll(DATE), (match) => {
    const groups = match.groups as Groups;
    const plain = groups.first ? undefined : plainReading(groups);
    const readings = groups.first
      ? numericReadings(groups)
      : { dayFirst: plain, monthFirst: plain };
    return { span: spanOf(match), ...readings };
  });
  const isRecent = (date = '') => {
    const age = Date.parse(today ?? '') - Date.parse(date);
    return age >= 0 && age <= RECENT_MS;
  };
  const leanBy = (test: (date?: string) => boolean) =>
    found.reduce(
      (sum, { dayFirst, monthFirst }) =>
        sum + Number(test(dayFirst)) - Number(test(monthFirst)),
      0,
    );
  const lean = leanBy(Boolean) || leanBy(isRecent);
  return found.flatMap(({ span, dayFirst, monthFirst }) => {
    const date = lean < 0 ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
    if (!date) return [];
    const isAmbiguous = lean === 0 && monthFirst && monthFirst !== date;
    return isAmbiguous
      ? { ...span, date, alternative: monthFirst }
      : { ...span, date };
  });
}
