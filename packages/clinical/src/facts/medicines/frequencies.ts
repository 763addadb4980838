import { cueFinder, spanOf, type Span, type Token } from '../../text/index.ts';
import { FREQUENCIES } from '../data/dosing.ts';

export type Detail = Span & { value: string };

const COUNTS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = String.raw`\d+|${COUNTS.join('|')}`;
export const toCount = (written: string) =>
  Number(written) || Math.max(1, COUNTS.indexOf(written.toLowerCase()) + 1);

const times = (count: number) =>
  ['once', 'twice'][count - 1] ?? `${COUNTS[count - 1] ?? count} times`;

const UNITS: Record<string, string> = {
  h: 'hours',
  d: 'days',
  w: 'weeks',
  m: 'months',
};
const SAME_AS: Record<string, string> = {
  'every 6 hours': 'four times daily',
  'every 8 hours': 'three times daily',
  'every 12 hours': 'twice daily',
  'every 24 hours': 'once daily',
  'every 48 hours': 'on alternate days',
  'every 72 hours': 'every 3 days',
  'every 1 days': 'once daily',
  'every 2 days': 'on alternate days',
  'every 7 days': 'weekly',
  'every 1 weeks': 'weekly',
  'every 4 weeks': 'monthly',
  'every 8 weeks': 'every 2 months',
  'every 12 weeks': 'every 3 months',
  'every 1 months': 'monthly',
  'every 12 months': 'yearly',
};

function interval([, count, unit]: RegExpExecArray) {
  const every = `every ${toCount(count!)} ${UNITS[unit![0]!.toLowerCase()]}`;
  return SAME_AS[every] ?? every;
}

const TIMES_OF_DAY = ['in the morning', 'at midday', 'at night', 'at night'];

/** "1-0-1" gives the tablets at each time of day. */
function byTimeOfDay([written]: RegExpExecArray) {
  const amounts = written.split(/ ?- ?/);
  const taken = amounts.filter((amount) => amount !== '0');
  if (taken.some((amount) => amount !== '1')) return written;
  return taken.length === 1
    ? TIMES_OF_DAY[amounts.indexOf('1')]!
    : `${times(taken.length)} daily`;
}

const WEEKDAY = String.raw`(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:days?)?\b`;
const CLOCK = String.raw`(?:\d\d?(?:[:.]\d\d)? ?[ap]m|[012]\d:?[0-5]0|noon|midday)\b`;
const AND = String.raw`(?: ?[,/&] ?|,? and )`;
const AMOUNT = String.raw`(?:[0-4](?:[.,]5)?|1/2|½)`;
const listed = (written: string) => written.split(new RegExp(AND)).length;
const pattern = (source: string) => new RegExp(source, 'gi');

const PATTERNS: [RegExp, (match: RegExpExecArray) => string][] = [
  [
    pattern(
      String.raw`\b(?:every |q ?)(${COUNT})[ -]?(h(?:ours?|rs?)?|d(?:ays?)?|w(?:eeks?|ks?)?|mo(?:nths?)?)\b`,
    ),
    interval,
  ],
  // "Alendronate 70 weekly" gives a dose, so only the usual intervals count.
  [
    pattern(
      String.raw`(?<![\w.])([23468]|1[23]|two|three|four|six|eight|twelve)[ -](hourly|hrly|weekly|monthly)\b`,
    ),
    interval,
  ],
  [
    pattern(
      String.raw`(?<![\w.])(?:(${COUNT}) ?(?:x|×|times)|[x×] ?([2-6]))(?: ?/ ?| a | per | each | )(day|daily|week|weekly|wk)\b`,
    ),
    ([, count, after, unit]) =>
      `${times(toCount(count ?? after!))} ${/^d/i.test(unit!) ? 'daily' : 'weekly'}`,
  ],
  [
    pattern(String.raw`\b(${COUNT}) days (?:a|per|each) week\b`),
    ([, count]) => `${times(toCount(count!))} weekly`,
  ],
  [
    pattern(String.raw`\b${WEEKDAY}(?:${AND}${WEEKDAY})+`),
    ([days]) => `${times(listed(days))} weekly`,
  ],
  [
    pattern(
      String.raw`\b(?:(?:every|each) ${WEEKDAY}|(?:on )?${WEEKDAY}(?<=days)(?!${AND}${WEEKDAY}))`,
    ),
    () => 'weekly',
  ],
  [
    pattern(String.raw`\bat ${CLOCK}(?:${AND}${CLOCK}){2,}`),
    ([clocks]) => `${times(listed(clocks))} daily`,
  ],
  [
    pattern(
      String.raw`(?<![\w./-])(?!0-0-0(?:-0)?(?!-))${AMOUNT}(?: ?- ?${AMOUNT}){2,3}(?![\d/-])`,
    ),
    byTimeOfDay,
  ],
  [/(?<=(?:mg|mcg|units) )ON\b/g, () => 'at night'],
];

const findWordings = cueFinder(FREQUENCIES);

/** Each frequency in plain words, in order. Of two that overlap, the longer counts. */
export function findFrequencies(
  text: string,
  range: Span,
  tokens: Token[],
): Detail[] {
  const part = text.slice(range.start, range.end);
  const found = [
    ...findWordings(tokens)
      // "A day" is a frequency after a dose, and a length of time after "for".
      .filter((cue) => tokens[cue.first - 1]?.word !== 'for')
      .map(({ start, end, roles }) => ({ start, end, value: roles[0]! })),
    ...PATTERNS.flatMap(([wording, plain]) =>
      Array.from(part.matchAll(wording), (match) => ({
        ...spanOf(match, range.start),
        value: plain(match),
      })),
    ),
  ].sort((a, b) => a.start - b.start || b.end - a.end);
  const kept: Detail[] = [];
  for (const each of found)
    if (each.start >= (kept.at(-1)?.end ?? 0)) kept.push(each);
  return kept;
}
