import { MONTH, monthNumber, type Span } from '../text/index.ts';

const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
const WITHOUT_YEAR = new RegExp(
  String.raw`^[ (]*(?:back )?(?:in|on|from|since|last) (?:early |late |mid[- ])?(?:(?<day>${DAY}) )?(?<month>${MONTH})\b(?!\.?,? ?(?:of )?'?\d)`,
  'i',
);
const LONG_AGO =
  /^[ (]*(?:(?:about |some |over )?\w+ (?:months?|years?|yrs?) (?:ago|earlier|before)|last year)\b/i;
const LATELY =
  /^[ (]*(?:\w+ (?:days?|weeks?|wks?) (?:ago|earlier|before)|last (?:week|month))\b/i;
const LONGEST_PHRASE = 40;

const after = (text: string, { end }: Span) =>
  text.slice(end, end + LONGEST_PHRASE);

/** For something that has happened "in March" or "on 4 June": the last such date before the text was written. */
export function dateWithoutYear(
  text: string,
  event: Span,
  today: string | undefined,
): string | undefined {
  const { day, month } = WITHOUT_YEAR.exec(after(text, event))?.groups ?? {};
  if (!month || !today) return undefined;
  const inYear = [monthNumber(month), ...(day ? [parseInt(day)] : [])]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  const year = Number(today.slice(0, 4));
  const date = `${`${year}-${inYear}` > today ? year - 1 : year}-${inYear}`;
  return Number.isNaN(Date.parse(date)) ? undefined : date;
}

export const wasLongAgo = (text: string, event: Span) =>
  LONG_AGO.test(after(text, event));

export const wasLately = (text: string, event: Span) =>
  LATELY.test(after(text, event));
