import {
  cueFinder,
  spanOf,
  tokenize,
  type Span,
  type Token,
} from '../../text/index.ts';
import { ROUTES } from '../data/dosing.ts';
import { COUNT, findFrequencies, toCount, type Detail } from './frequencies.ts';

/** Every dose, frequency, route and length of time in a stretch of text. */
export type Details = {
  doses: Detail[];
  frequencies: Detail[];
  routes: Detail[];
  periods: (Span & { days: number })[];
};

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+(?:[.,]\d+)?)`;
const DOSE_UNIT = String.raw`mg|milligrams?|mcg|micrograms?|[µμu]g|g|grams?|ml|(?:million )?(?:i\.?u|units?)|mu|u|meq|mmol|%|puffs?`;
const DOSE = new RegExp(
  String.raw`(?<![\d.,])(${NUMBER}(?:\s?[-/–]\s?${NUMBER}){0,2}|(?:one|two|four)(?= puff))\s?(${DOSE_UNIT})(?![a-z])(?!\s?/\s?(?:d?l|mol|mmol|min)\b)(/(?:kg|m\^?2|m²|hour|hr?|\d*\s?ml)(?![a-z]))?`,
  'gi',
);

const DAYS_IN: Record<string, number> = {
  h: 1 / 24,
  d: 1,
  n: 1,
  w: 7,
  m: 30,
  y: 365,
  7: 1,
  52: 7,
  12: 30,
};
const PERIOD = new RegExp(
  String.raw`(?<![\d./]|[a-wyz])(?:(?<count>a|${COUNT})(?:\s?(?:-|to)\s?(?<upTo>\d+))?[\s-]?(?:more |further )?(?<unit>hours?|hrs?|days?|nights?|weeks?|wks?|months?|years?|yrs?|(?<=\d)[dh])\b|(?<short>\d\d?)/(?<per>7|52|12)(?![\d/]|\.\d))`,
  'gi',
);

const findRoutes = cueFinder(ROUTES);

function daysOf({
  count,
  upTo,
  unit,
  short,
  per,
}: Record<string, string | undefined>): number {
  return (
    toCount(upTo ?? count ?? short!) * DAYS_IN[per ?? unit![0]!.toLowerCase()]!
  );
}

export function findDetails(
  text: string,
  range: Span,
  tokens: Token[] = tokenize(text, range),
): Details {
  const part = text.slice(range.start, range.end);
  const frequencies = findFrequencies(text, range, tokens);
  return {
    doses: Array.from(part.matchAll(DOSE), (match) => ({
      ...spanOf(match, range.start),
      value: `${match[1]}${match[2] === '%' ? '' : ' '}${match[2]!.toLowerCase()}${match[3] ?? ''}`,
    })),
    frequencies,
    routes: findRoutes(tokens).map(({ start, end, roles }) => ({
      start,
      end,
      value: roles[0]!,
    })),
    periods: Array.from(part.matchAll(PERIOD), (match) => ({
      ...spanOf(match, range.start),
      days: daysOf(match.groups!),
    })).filter(
      (period) =>
        !frequencies.some(
          ({ start, end }) => start < period.end && period.start < end,
        ),
    ),
  };
}
