import { spanOf, type Span } from '@clinical-record/clinical/text';
import dayjs, { type ManipulateType } from 'dayjs';
import { datesIn } from '../../indexing/terms.ts';

/** Both ends count, and may be a year, a month or a day. */
export type Period = Span & { from: string; to: string };

const DAWN = '1900';
const OPEN_AFTER = /\b(?:since|after|from)\s+$/i;
const OPEN_BEFORE = /\b(?:before|until|prior to|up to)\s+$/i;
const RANGE_LINK = /^\s*(?:and|to|until|through|[-–])\s*$/i;
/** "Between March and May 2019" gives its year once. */
const MONTH_BEFORE = /(\p{L}+) (?:and|to|until|through) $/u;
const COUNTS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = `\\d{1,3}|${COUNTS.join('|')}`;
export const numberOf = (count: string) =>
  Number(count) || COUNTS.indexOf(count.toLowerCase()) + 1;
const RECENT = new RegExp(
  String.raw`\b(?:the|this) (?:last|past) (?:(${COUNT}) )?(day|week|month|year)s?\b`,
  'i',
);
const CALENDAR_YEAR = /\b(this|last) year\b/i;

function relativePeriod(text: string, today: string): Period | undefined {
  const recent = RECENT.exec(text);
  if (recent) {
    const [, count = 'one', unit] = recent;
    const from = dayjs(today).subtract(numberOf(count), unit as ManipulateType);
    return { ...spanOf(recent), from: from.format('YYYY-MM-DD'), to: today };
  }
  const named = CALENDAR_YEAR.exec(text);
  if (!named) return undefined;
  const back = named[1]!.toLowerCase() === 'last' ? 1 : 0;
  const year = String(dayjs(today).year() - back);
  return { ...spanOf(named), from: year, to: year };
}

/** The times that a question names. A date whose day and month could be swapped gives both. */
export function findPeriods(text: string, today: string): Period[] {
  const dates = datesIn(text);
  const [first, second] = dates;
  if (!first) return [relativePeriod(text, today) ?? []].flat();
  const opening = MONTH_BEFORE.exec(text.slice(0, first.start));
  if (opening) {
    const [from] = datesIn(`${opening[1]} ${first.date.slice(0, 4)}`);
    if (from && from.date.length > 4 && from.date < first.date)
      return [
        { ...first, start: opening.index, from: from.date, to: first.date },
      ];
  }
  if (second && RANGE_LINK.test(text.slice(first.end, second.start)))
    return [{ ...first, end: second.end, from: first.date, to: second.date }];

  return dates.flatMap(({ start, end, date, alternative }) => {
    const before = text.slice(0, start);
    const isOpenAfter = OPEN_AFTER.test(before) && date.length < today.length;
    return [date, alternative ?? []].flat().map((reading) => ({
      start,
      end,
      from: OPEN_BEFORE.test(before) ? DAWN : reading,
      to: isOpenAfter ? today : reading,
    }));
  });
}

export const isWithin = (date: string, { from, to }: Period) =>
  date >= from.slice(0, date.length) && date.slice(0, to.length) <= to;

/** The fewest years, months or days that make up a period. */
export function datesOf({ from, to }: Period): string[] {
  if (from === to) return [from];
  const dates: string[] = [];
  let month = dayjs(from).startOf('month');
  while (month.format('YYYY-MM').slice(0, to.length) <= to) {
    const isWholeYear = month.month() === 0 && `${month.year()}-12` <= `${to}~`;
    dates.push(month.format(isWholeYear ? 'YYYY' : 'YYYY-MM'));
    month = month.add(1, isWholeYear ? 'year' : 'month');
  }
  return dates;
}
