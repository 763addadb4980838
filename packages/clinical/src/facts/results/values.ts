import { MONTH, spanOf, type Span } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import type { Named, ReadSentence } from '../reading.ts';
import { inDigits, SPOKEN_NUMBER } from '../spoken-numbers.ts';
import type { ResultFact } from '../types.ts';

export type Value = Span &
  Pick<
    ResultFact,
    'value' | 'diastolic' | 'comparator' | 'unit' | 'display'
  > & {
    isRange?: boolean;
  };

const NUMBER = String.raw`\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:\.\d+|,\d\d?(?!\d))?`;
const AMOUNT = String.raw`[mµμunpfk]?(?:g|mol|eq|iu|u|l|osm)|mcg|micro(?:grams?|mol|g)|units?|cells|copies|mm|[km]|thou|mil`;
const PER = String.raw`[dmµμunpc]?l|mcl|m?mol|k?g|min|s|hr?|24\s?h|mm3|mm³|m2|m²|1\.73\s?m[2²]?`;
export const UNIT = [
  String.raw`[x×*]?\s?10\s?(?:\\?[\^*e]\s?\d+\^?|[³⁶⁹¹²]+|9|12)\s?/\s?(?:${PER})`,
  String.raw`(?:${AMOUNT})?(?:\s?/\s?(?:${PER}))+`,
  String.raw`%|[°º]\s?[cf]?|deg(?:rees)?(?: [cf](?:elsius|ahrenheit)?)?|mm\s?hg|kpa|bpm|kg|kilos?|kilograms|lbs?|pounds|cm[2²]?|mm|fl|pg|ms|sec(?:onds)?|[cfsmgl]`,
].join('|');
const VALUE = new RegExp(
  String.raw`(?:\\?(?<comparator>(?:<|(?<![-=]|\d ?)>)=?|[≤≥]|less than|under|(?:greater|more) than|over)\s*)?(?<![\w^/]|(?<!\.)\.)(?<minus>(?<=\s)[-−](?=\d))?(?<first>${NUMBER}|(?:n[oa]ught point )?${SPOKEN_NUMBER})(?:(?:\s?/\s?| over )(?<lower>\d{1,3}|${SPOKEN_NUMBER})(?![\d/])|(?<upTo>[-–]\d+(?:\.\d+)?))?(?:\s{0,2}(?<written>${UNIT})(?![a-z\d]))?`,
  'giu',
);
const COMPARATORS: Record<string, ResultFact['comparator']> = {
  '<': '<',
  '>': '>',
  '<=': '≤',
  '>=': '≥',
  '≤': '≤',
  '≥': '≥',
  l: '<',
  u: '<',
  o: '>',
  g: '>',
  m: '>',
};
const NOT_A_RESULT_AFTER =
  /^(?: ?(?:to|or) ?\d+)?[\s-]?(?:(?:od|bd|daily|nocte|mane|h|mins?|minutes?|hours?|hrs?|days?|weeks?|wks?|months?|years?|yrs?|monthly|weekly|times|mg|mcg|units?|iu|(?:meq|mmol) (?:od|bd|bid|tds|daily)|tablets?|st|nd|rd|th|am|pm)\b|[:/]\d|x ?10\^-)/i;

const SYSTOLIC_ONLY = /^(?:\/p(?:alp)?| systolic| by palp\w+)\b/i;
const RANGE_GOES_ON = /^ [-–] \d/;
const MONTH_FOLLOWS = new RegExp(`^ ${MONTH}\\b`, 'i');

const LOOK_AROUND = 24;
/** "In the 170s" is not in seconds. */
const DECADE_BEFORE = /\bthe (?:low |mid |high )?$/i;

/** The normal range in "Sodium (135-145): 115". */
const isInBracketedRange = (before: string, rest: string) =>
  /^\s*\([^()]*$/.test(before) &&
  /^(?:[\d.]+ ?[-–] ?)?[\d.]+[^()\d]*\)[\s:=]*\d/.test(rest);

const toNumber = (written: string) =>
  Number(written.replace(/,(?=\d{3})/g, '').replace(',', '.'));

export function valuesIn(
  text: string,
  sentence: ReadSentence,
  range: Span,
  id: string,
): Value[] {
  const isPressure = isA(id, 'blood pressure');
  return Array.from(text.slice(range.start, range.end).matchAll(VALUE)).flatMap(
    (match) => {
      const {
        comparator: sign,
        minus,
        first,
        lower,
        upTo,
        written,
      } = match.groups!;
      const [number, second] = [first, lower].map((figure) =>
        figure && /^\D/.test(figure) ? inDigits(figure) : figure,
      );
      const span = spanOf(match, range.start);
      const before = text.slice(
        Math.max(range.start, span.start - LOOK_AROUND),
        span.start,
      );
      const unit =
        written === 's' && DECADE_BEFORE.test(before) ? undefined : written;
      if (
        isInBracketedRange(
          before,
          text.slice(span.start, span.start + LOOK_AROUND),
        )
      )
        return [];
      const isDate =
        !unit &&
        sentence.dates.some(
          (date) =>
            date.start < span.end &&
            span.start < date.end &&
            (date.date.length > 4 || span.start - range.start > 1),
        );
      const rest = text.slice(span.end, span.end + LOOK_AROUND);
      const isSchedule =
        /\d-$|\b\d\d?:$/.test(before) || (upTo && /^-\d/.test(rest));
      const isDay = /\bon $/i.test(before) && MONTH_FOLLOWS.test(rest);
      const isInterval =
        !isPressure && (second === '52' || second === '12' || second === '7');
      if (
        isDate ||
        isDay ||
        isSchedule ||
        isInterval ||
        (!unit && NOT_A_RESULT_AFTER.test(rest))
      )
        return [];
      const isWhole = Number(second) >= 15 || SYSTOLIC_ONLY.test(rest);
      if (id === 'blood pressure' && !isWhole) return [];
      const comparator = sign
        ? (COMPARATORS[sign] ?? COMPARATORS[sign[0]!.toLowerCase()])
        : undefined;
      const cleanUnit = unit?.replaceAll('\\', '').replace(/\s+/g, ' ');
      const figure = `${comparator ?? ''}${minus ? '-' : ''}${number}${second ? `/${second}` : (upTo ?? '')}`;
      const display = cleanUnit
        ? `${figure}${cleanUnit === '%' ? '' : ' '}${cleanUnit}`
        : figure;
      return {
        ...span,
        value: toNumber(number!) * (minus ? -1 : 1),
        diastolic: isPressure && second ? Number(second) : undefined,
        comparator,
        unit: cleanUnit,
        display,
        isRange: upTo !== undefined || RANGE_GOES_ON.test(rest),
      };
    },
  );
}

export type Placed = Value & { earlier: boolean; statedDate?: string };

export type Measured = {
  test: Named;
  value: Placed;
  /** The unit that its row or column gives. */
  unit?: string;
  /** What to call it, when the text has no name for it alone. */
  name?: string;
};
