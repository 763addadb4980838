import type { Term } from './terms.ts';

const YEARS_IN = new Map([
  ...['year', 'years', 'yr', 'yrs', 'y'].map((unit) => [unit, 1] as const),
  ...['month', 'months', 'mo', 'mth'].map((unit) => [unit, 1 / 12] as const),
  ...['week', 'weeks', 'wk', 'wks'].map((unit) => [unit, 7 / 365] as const),
  ...['day', 'days'].map((unit) => [unit, 1 / 365] as const),
  ...['hour', 'hours'].map((unit) => [unit, 1 / 8760] as const),
  ['52', 7 / 365],
  ['12', 1 / 12],
]);

/** Taken only from the opening words, where they can only mean the patient. */
const TYPICAL_AGES = new Map([
  ['newborn', 0.03],
  ['neonate', 0.03],
  ['baby', 0.6],
  ['infant', 0.6],
  ['toddler', 2],
  ['child', 7],
  ['boy', 8],
  ['girl', 8],
  ['teenager', 15],
  ['elderly', 80],
]);

const OPENING_TERMS = 3;
const OPENING_SENTENCES = 5;
const OLDEST = 115;
const LOWEST_FAHRENHEIT = 90;
const AFTER_AGE = /^(?:old|o|of|baby|infant|well)$/;
const YEARS_OLD = /^(?:yo|yof|yom|m|f|male|female|man|woman)$/;
const PERSON =
  /^(?:man|woman|male|female|m|f|boy|girl|child|baby|infant|toddler|lady|gentleman|patient)$/;
const RELATIVE =
  /^(?:son|daughter|grandson|granddaughter|brother|sister|mother|father|wife|husband|twins|children|kids)$/;
const POSSESSION =
  /\b(?:her|his|their|has an?|have an?|with an?|to an?|of an?|for an?|at|at the|since|from)\s+(?:aged?\s+(?:of\s+)?)?$/i;
const BROUGHT =
  /\b(?:brings?|brought|bringing|about|re)\s+(?:in\s+)?(?:her|his|their)\s+$/i;
/** With one of these, an opening "7 months," is an age and not a duration or a gestation. */
const OF_A_BABY =
  /\b(?:feeds|napp(?:y|ies)|diapers?|fontanelle|recession|teething|weaning|formula)\b/i;
const LOOK_BACK = 30;
/** "I'm 30", "my lad is 6", "my 3 week old", at the start of a message. */
const IN_A_MESSAGE =
  /^(?:.{0,40}?\bI(?:['’]?m| am) (?<own>\d\d)(?=,| and\b| years|\.(?!\d))|.{0,20}?\b(?:my|our) (?:(?:little )?(?:son|daughter|lad|boy|girl|baby|one)(?: is |, | \()(?:only )?(?<count>\d\d?)(?: (?<unit>day|week|month|year)s?(?! pregnant)\b|(?=[,)]|\.(?!\d)| and\b))|(?<old>\d\d?)[ -](?<oldUnit>day|week|month|year)[ -]old))/i;

function ageInMessage(text: string): number | undefined {
  const { own, count, unit, old, oldUnit } =
    IN_A_MESSAGE.exec(text)?.groups ?? {};
  const number = own ?? count ?? old;
  if (!number) return undefined;
  return (
    Number(number) * YEARS_IN.get((unit ?? oldUnit ?? 'year').toLowerCase())!
  );
}

function ageAt(terms: Term[], i: number): number | undefined {
  const { value, word } = terms[i]!;
  if (value === undefined || value > OLDEST) return undefined;
  const before = terms[i - 1]?.word ?? '';
  const [next = '', then = '', last = ''] = terms
    .slice(i + 1, i + 4)
    .map((term) => term.word);
  const unit = YEARS_IN.get(next);
  if (unit && AFTER_AGE.test(then) && (then !== 'of' || last === 'age'))
    return value * unit;
  const isIntroduced = before === 'aged' || before === 'age';
  if (isIntroduced || (i <= OPENING_TERMS && PERSON.test(before))) {
    const isGestation = /^(?:pregnant|gestation|post\w*)$/.test(then);
    const isAdult = /^(?:man|woman|lady|gentleman|patient)$/.test(before);
    if (isGestation || (isAdult && unit && unit < 1)) return undefined;
    return value * (unit ?? 1);
  }
  const { phrase } = terms[i]!;
  const standsAlone =
    terms[i - 1]?.phrase !== phrase && terms[i + 2]?.phrase !== phrase;
  if (standsAlone && /^[mfy]$/.test(next) && value < LOWEST_FAHRENHEIT)
    return value;
  if (next === 'yo' || (i <= OPENING_TERMS && /^\d/.test(word)))
    return YEARS_OLD.test(next) ? value : undefined;
  return undefined;
}

/** The age in years that a note gives for its patient, such as "6-week-old", "72M" or "aged 4". */
export function statedAge(text: string, terms: Term[]): number | undefined {
  const isSomeoneElse = (i: number) => {
    const { start } = terms[i]!;
    const lead = text.slice(Math.max(0, start - LOOK_BACK), start);
    const follows = terms.slice(Math.max(0, i - 2), i);
    return (
      !BROUGHT.test(lead) &&
      (POSSESSION.test(lead) ||
        (i > OPENING_TERMS && follows.some(({ word }) => RELATIVE.test(word))))
    );
  };
  for (const [i, { sentence }] of terms.entries()) {
    if (sentence >= OPENING_SENTENCES) break;
    const age = ageAt(terms, i);
    if (age !== undefined && !isSomeoneElse(i)) return age;
  }
  const [first, second] = terms;
  const unit = YEARS_IN.get(second?.word ?? '') ?? 1;
  const standsAlone = terms[2]?.phrase !== second?.phrase;
  if (first?.value && unit < 1 && standsAlone && OF_A_BABY.test(text))
    return first.value * unit;
  const opener = terms
    .slice(0, OPENING_TERMS)
    .findIndex(({ word }, i) => TYPICAL_AGES.has(word) && !isSomeoneElse(i));
  return ageInMessage(text) ?? TYPICAL_AGES.get(terms[opener]?.word ?? '');
}
