import { within, type Span, type Word } from '../text/index.ts';
import { CONTRARY_STATES, OPPOSITES } from './data/wording.ts';
import type { Attribute, Read } from './read.ts';
import { stemsOf } from './stems.ts';

/** What a clause says of its things: a figure, or one side of a pair of opposites. */
export type Value = Span & {
  sort: string;
  value: string;
  isFigure: boolean;
  figure?: number;
};

const TO_FIGURE = /^ (?:to |from |by )?\d/;
const AFTER_NOT = /(?:\b(?:not|never)|n['’]t)(?: \w+){0,2} $/i;
const AFTER_NO = /\b(?:no|nil|without|denie[sd]|unable)(?: \w+){0,2} $/i;
const SAYS_WHEN = /(?<!recorded|seen|mentioned) (?:in|on) $/;
const LEAD_WINDOW = 30;

const POLES = `${OPPOSITES}${CONTRARY_STATES}`
  .trim()
  .split('\n')
  .flatMap((line) =>
    line.split('|').map((side, i) => ({
      sort: line,
      side: i,
      stems: new Set(stemsOf(side)),
    })),
  );
/** Grammar, unless a figure follows: "down to 5 mg". */
const PARTICLES = new Set(['up', 'down', 'well', 'above', 'below']);

const polesOf = ({ stem }: Word) =>
  POLES.filter(({ stems }) => stems.has(stem));

export const isJudgement = (word: Word) => polesOf(word).length > 0;

/** Of a medicine, these are checked by their meaning, whatever words say them. */
export const isPrescribing = ({ sort }: Value) =>
  sort === 'frequency' || sort.startsWith('stop ');

function figureOf(attribute: Attribute): Value {
  const { start, end } = attribute;
  const place = { start, end, isFigure: true };
  if (attribute.kind !== 'number')
    return { ...place, sort: attribute.kind, value: attribute.value };
  const { unit = '', amount, figure } = attribute;
  return { ...place, sort: unit, value: String(amount), figure };
}

export const yearOf = (date: string, { start, end }: Span): Value => ({
  start,
  end,
  sort: 'year',
  value: date.slice(0, 'YYYY'.length),
  isFigure: true,
});

const leadOf = ({ text }: Read, { start }: Span) =>
  text.slice(Math.max(0, start - LEAD_WINDOW), start);

export const leadsToFigure = ({ text }: Read, { end }: Span) =>
  TO_FIGURE.test(text.slice(end, end + LEAD_WINDOW));

/** "Did not help" stands on the other side from "helped". "No low mood" stands on neither. */
function judgementsAt(read: Read, word: Word): Value[] {
  const lead = leadOf(read, word);
  const isGrammar = PARTICLES.has(word.word) && !leadsToFigure(read, word);
  if (isGrammar || AFTER_NO.test(lead)) return [];
  return polesOf(word).map(({ sort, side }) => ({
    start: word.start,
    end: word.end,
    sort,
    value: String(AFTER_NOT.test(lead) ? 1 - side : side),
    isFigure: false,
  }));
}

/** The values in a span, whose `free` words are those outside any name, figure or date. */
export const valuesIn = (read: Read, span: Span, free: Word[]): Value[] => [
  ...within(read.attributes, span)
    .filter(({ kind }) => kind !== 'route')
    .map(figureOf),
  ...within(read.dates, span)
    .filter(
      (date) => read.date !== undefined || SAYS_WHEN.test(leadOf(read, date)),
    )
    .map((date) => yearOf(date.date, date)),
  ...free.flatMap((word) => judgementsAt(read, word)),
];
