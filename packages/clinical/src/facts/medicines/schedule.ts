import { within, type Span } from '../../text/index.ts';
import type { Detail } from './frequencies.ts';

const TIMES_OF_DAY = new Set(['in the morning', 'at midday', 'at night']);
const FURTHEST_PART = 30;
const HOW_MANY =
  /(?<![\w./(-])(?<count>[\d.]{1,3}|½|half(?: a)?|(?:one|two|three|four)(?: and a half)?)(?:[ -](?:tab(?:let)?|cap(?:sule)?)s?|(?<=[a-z]|, \d|[a-z] [2-4]|and \d))[ ,]*$/i;
const IS_ONE = /^(?:1|one)\b(?![.,]\d| and)/i;

/** The tablets that are counted out just before a frequency. */
const countIn = (text: string, { start, end }: Span) =>
  HOW_MANY.exec(text.slice(start, end).replace(/\s+/g, ' '))?.[0]
    .replace(/[ ,]+$/, '')
    .toLowerCase();

/** A whole schedule: "twice daily as needed", "2 tablets at night", "in the morning and 20 mg at midday". */
export function scheduleOf(
  text: string,
  range: Span,
  frequencies: Detail[],
  doses: Detail[],
): string | undefined {
  const [first, second] = frequencies;
  if (!first) return undefined;
  const parts = [first];
  for (const next of frequencies.slice(1)) {
    const last = parts.at(-1)!;
    const isNextTime =
      TIMES_OF_DAY.has(last.value) &&
      TIMES_OF_DAY.has(next.value) &&
      next.value !== last.value &&
      next.start - last.end <= FURTHEST_PART;
    if (!isNextTime) break;
    parts.push(next);
  }
  const amounts = parts.map(({ start }, i) => {
    const gap = { start: parts[i - 1]?.end ?? range.start, end: start };
    return countIn(text, gap) ?? (i ? within(doses, gap)[0]?.value : undefined);
  });
  const isOneEach = amounts.every(
    (amount) =>
      !amount || (IS_ONE.test(amount) && !/ (?:m?g|mcg)/.test(amount)),
  );
  const schedule = parts
    .map(({ value }, i) =>
      isOneEach || !amounts[i] ? value : `${amounts[i]} ${value}`,
    )
    .join(' and ');
  const isQualified =
    parts.length === 1 &&
    second &&
    second.value !== first.value &&
    second.start - first.end <= 2;
  return isQualified ? `${schedule} ${second.value}` : schedule;
}
