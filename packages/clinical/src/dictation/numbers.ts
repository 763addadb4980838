import { inDigits } from '../facts/index.ts';
import { anyOf, rewrite, type Rewrite } from './patterns.ts';

const ONES = anyOf('one, two, three, four, five, six, seven, eight, nine');
const TEENS = anyOf(
  'ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
);
const TENS = anyOf(
  'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
);
export const DIGIT = `(?:${ONES}|zero)`;
const TWO_FIGURES = `(?:${TEENS}|${TENS}(?: ${ONES})?)`;
const SMALL = `(?:${TWO_FIGURES}|${DIGIT})`;
/** "Fifteen hundred" is one number, but "thirty five hundred" may be the two strengths of a tablet. */
const HUNDREDS = `(?:(?:${ONES}|${TEENS}) hundred(?:(?: and)? ${SMALL})?|${SMALL})`;
const DECIMALS = `(?: point(?: ${DIGIT})+)?`;

const FIGURE = `(?:${TEENS}|${TENS}|${DIGIT})\\b`;
const IN_WORDS = `${FIGURE}(?:[ -](?:${FIGURE}|(?:hundred|thousand)\\b(?: and(?= ${FIGURE}))?|point(?= ${FIGURE}))){0,9}`;
const RUN = new RegExp(`\\b${IN_WORDS}`, 'gi');

/** A number as a recogniser may write it: in figures or in words. */
export const NUMBER = `(?:\\d{1,6}(?:[.,]\\d{1,3})?|(?:a (?:hundred|thousand)(?: and)? ?)?${IN_WORDS}|a (?:hundred|thousand))`;
export const DOSE_UNIT = anyOf(
  'milligram(?:me)?s?, microgram(?:me)?s?, millilit(?:re|er)s?, mg, mcg, mics, ml, g, grams?',
);

const WELL_FORMED = new RegExp(
  `^(?:${SMALL} thousand(?:(?: and)? ${HUNDREDS})?|${HUNDREDS})${DECIMALS}$`,
);
const HUNDRED_UNSAID = new RegExp(`^${ONES} ${TWO_FIGURES}${DECIMALS}$`);
const YEAR = new RegExp(`^(nineteen|twenty) (${TWO_FIGURES})$`);

const TWO_DIGITS = new RegExp(`^${ONES} ${DIGIT}$`);
const DIGIT_BY_DIGIT = new RegExp(`^${ONES}(?: ${DIGIT}){2}$`);

export const UNIT = anyOf(
  `${DOSE_UNIT}, milli\\w+, micro\\w+, units?, puffs?, tablets?, centimet\\w+, lit(?:re|er)s?, percent, weeks?, months?, years?, hours?, days?, minutes?`,
);
const BEFORE_UNIT = new RegExp(`^[ -]${UNIT}\\b`, 'i');
/** "Two fifty milligrams" is one dose, and "two fifty milligram tablets" may be two tablets. */
const BEFORE_DOSE_UNIT =
  /^ (?:(?:milli|micro)grams|mg|mcg|mics)\b(?! (?:tab|cap|pill|dose))/i;
const USUAL_STRENGTH = /^one | (?:twenty five|fifty|seventy five)$/;
const AFTER_MEASURE =
  /\b(?:pressure|bp|pulse|rate|over|sugars?|glucose|sodium|creatinine|ha?emoglobin|platelets|cholesterol|ldl|flow|best|weight|temp(?:erature)?)\b(?: \w+){0,3} $/i;
/** As in "L five S one". */
const AFTER_LETTER = /(?:^| )[CTLSGP] $/;
const LOOK_AROUND = 40;

/** A run that could be two numbers, as in "two five hundred milligram tablets", stays in words. */
function figureFor(run: string, at: number, text: string) {
  const said = run.toLowerCase().replaceAll('-', ' ');
  const before = text.slice(Math.max(0, at - LOOK_AROUND), at);
  const after = text.slice(at + run.length, at + run.length + LOOK_AROUND);
  const hasUnit = BEFORE_UNIT.test(after);
  if (said === 'one' && !hasUnit && !AFTER_LETTER.test(before)) return run;
  if (
    /(?:\d|\bpoint|\boh|\bhundred|\bthousand) $/i.test(before) ||
    /^ (?:\d|oh\b)/i.test(after)
  )
    return run;
  if (WELL_FORMED.test(said)) return inDigits(said);
  const isReading =
    !hasUnit && (AFTER_MEASURE.test(before) || after.startsWith(' over '));
  const isDose = USUAL_STRENGTH.test(said) && BEFORE_DOSE_UNIT.test(after);
  if (HUNDRED_UNSAID.test(said) && (isReading || isDose)) return inDigits(said);
  const isSpeltOut =
    DIGIT_BY_DIGIT.test(said) ||
    (TWO_DIGITS.test(said) && before.endsWith(' over '));
  if (isSpeltOut && isReading) return said.split(' ').map(inDigits).join('');
  const year = !hasUnit && YEAR.exec(said);
  return year ? inDigits(year[1]!) + inDigits(year[2]!) : run;
}

const BEFORE_FIGURES: Rewrite[] = [
  [
    /\b(co-?codamol (?:eight|fifteen|thirty|8|15|30))[ ,-]?(?:five hundred|500)\b/gi,
    '$1/500',
  ],
  [/\ba (hundred|thousand)\b/gi, 'one $1'],
  [/\bnought point\b/gi, 'zero point'],
  [
    new RegExp(
      `(?<!(?:${FIGURE}|hundred|\\d) )\\bpoint(?=(?: ${DIGIT})+ (?:milli|micro|mg))`,
      'gi',
    ),
    'zero point',
  ],
  [new RegExp(`(${FIGURE}) and a half\\b`, 'gi'), '$1 point five'],
];

const AFTER_FIGURES: Rewrite[] = [
  [/\b(PHQ|GAD) ([279])(?= (?:is|was|of|score))/g, '$1-$2'],
  [/\b([CTLG]) (\d{1,2}) ([CTLSP]) (\d{1,2})\b/g, '$1$2 $3$4'],
  [
    /\b([6-9]\d|[12]\d\d) over (\d{2,3})\b(?! ?(?:sec|min|hour|day|week|month))/g,
    '$1/$2',
  ],
  [/(?<=\d) (?:milligrams?|milligrammes?)\b/gi, ' mg'],
  [/(?<=\d) mics\b/gi, ' micrograms'],
  [/(?<=\d) millilit(?:re|er)s?\b/gi, ' mL'],
  [/(?<=\d) millimet(?:re|er)s? of mercury\b/gi, ' mmHg'],
  [/(?<=\d) millimoles? per lit(?:re|er)\b/gi, ' mmol/L'],
  [/(?<=\d) centimet(?:re|er)s?\b/gi, ' cm'],
  [/(?<=\d) kilo(?:gram)?s?\b/gi, ' kg'],
  [/(?<=\d) per ?cent\b/gi, '%'],
  [/(?<=\d) degrees (?:celsius|centigrade)\b/gi, ' °C'],
];

/** "one forty over ninety" becomes "140/90", and "two point five milligrams" "2.5 mg". */
export const writeNumbers = (text: string) =>
  rewrite(rewrite(text, BEFORE_FIGURES).replace(RUN, figureFor), AFTER_FIGURES);
