import { inDigits } from '../facts/index.ts';
import { anyOf, rewrite, type Rewrite } from './patterns.ts';

const ONES = anyOf('one, two, three, four, five, six, seven, eight, nine');
const TEENS = anyOf(
  'ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
);
const TENS = anyOf(
  'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
);
const DIGIT = `(?:${ONES}|zero)`;
const TWO_FIGURES = `(?:${TEENS}|${TENS}(?: ${ONES})?)`;
const SMALL = `(?:${TWO_FIGURES}|${DIGIT})`;
const HUNDREDS = `(?:${SMALL} hundred(?:(?: and)? ${SMALL})?|${SMALL})`;
const DECIMALS = `(?: point(?: ${DIGIT})+)?`;

const FIGURE = `(?:${TEENS}|${TENS}|${DIGIT})\\b`;
const RUN = new RegExp(
  `\\b${FIGURE}(?:[ -](?:${FIGURE}|(?:hundred|thousand)\\b(?: and(?= ${FIGURE}))?|point(?= ${FIGURE}))){0,9}`,
  'gi',
);
const WELL_FORMED = new RegExp(
  `^(?:${SMALL} thousand(?:(?: and)? ${HUNDREDS})?|${HUNDREDS})${DECIMALS}$`,
);
const HUNDRED_UNSAID = new RegExp(`^${ONES} ${TWO_FIGURES}${DECIMALS}$`);
const YEAR = new RegExp(`^(nineteen|twenty) (${TWO_FIGURES})$`);

const UNIT = anyOf(
  'milli\\w+, micro\\w+, mg, mcg, grams?, units?, puffs?, tablets?, centimet\\w+, lit(?:re|er)s?, percent, weeks?, months?, years?, hours?',
);
const BEFORE_UNIT = new RegExp(`^[ -]${UNIT}\\b`, 'i');
const AFTER_MEASURE =
  /\b(?:pressure|bp|pulse|rate|over|sugars?|glucose|sodium|creatinine|ha?emoglobin|platelets|weight|temp(?:erature)?)\b(?: \w+){0,3} $/i;
const LOOK_AROUND = 40;

/** A run that could be two numbers, as in "two five hundred milligram tablets", stays in words. */
function figureFor(run: string, at: number, text: string) {
  const said = run.toLowerCase().replaceAll('-', ' ');
  const before = text.slice(Math.max(0, at - LOOK_AROUND), at);
  const after = text.slice(at + run.length, at + run.length + LOOK_AROUND);
  const hasUnit = BEFORE_UNIT.test(after);
  if (said === 'one' && !hasUnit) return run;
  if (
    /(?:\d|\bpoint|\boh|\bhundred|\bthousand) $/i.test(before) ||
    /^ (?:\d|oh\b)/i.test(after)
  )
    return run;
  if (WELL_FORMED.test(said)) return inDigits(said);
  if (hasUnit) return run;
  if (
    HUNDRED_UNSAID.test(said) &&
    (AFTER_MEASURE.test(before) || after.startsWith(' over '))
  )
    return inDigits(said);
  const year = YEAR.exec(said);
  return year ? inDigits(year[1]!) + inDigits(year[2]!) : run;
}

const BEFORE_FIGURES: Rewrite[] = [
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
  [
    /\b([6-9]\d|[12]\d\d) over (\d{2,3})\b(?! ?(?:sec|min|hour|day|week|month))/g,
    '$1/$2',
  ],
  [/(?<=\d) (?:milligrams?|milligrammes?)\b/gi, ' mg'],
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
