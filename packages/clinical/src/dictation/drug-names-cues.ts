import type { Span } from '../text/index.ts';

const anyOf = (list: string) =>
  `(?:${list.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;

const ACTIONS = anyOf(`
  start(?:ed|ing)? restart(?:ed)? beg[iu]n commenced? prescribed? give gave given add(?:ed)?
  tak(?:e|es|ing) took us(?:e|es|ing) try tried continu(?:e|es|ed|ing) renew(?:ed)? consider
  increased? reduced? wean stop(?:ped)? hold held avoid(?:ed)? tolerated? discontinued?
`);
const LEAD_INS = anyOf(`
  (?:switch|change|step_up|allergic|allergy)_to (?:dose|course|trial|week|days)_of treat(?:ed)?_with
  (?:medicines?|medications?|treatment|contraception)_(?:is|are|includes?) on despite
`);
const FILLERS = anyOf(
  'the his her their some oral regular daily weekly him them',
);
const STRENGTH_UNITS = anyOf('mg mcg milligrams? micrograms? units');
const NUMBER_WORDS = anyOf(`
  one two three four five six seven eight nine ten fifteen twenty thirty forty fifty sixty seventy
  eighty ninety hundred thousand point and
`);
const DIRECTIONS = anyOf(`
  (?:once|twice|three_times|four_times)_(?:a_day|daily|a_week) (?:as|if|when)_(?:needed|required)
  cream ointment gel inhaler tablets? capsules? patch(?:es)? injections? (?:nasal_)?spray
`);

const ORDERED = new RegExp(
  `\\b(?:${ACTIONS}|${LEAD_INS}) (?:${FILLERS} ){0,2}$`,
  'i',
);
const DOSED = new RegExp(
  `^[,.]? (?:of )?(?:[\\d.]+ ?|(?:${NUMBER_WORDS}[ -]){1,5})${STRENGTH_UNITS}\\b(?! ?(?:/|per) ?(?:d?l|deci|lit))`,
  'i',
);
const DIRECTED = new RegExp(`^ ${DIRECTIONS}\\b`, 'i');
const TITLED =
  /\b(?:Mr|Mrs|Ms|Miss|Dr|Doctor|Nurse|Professor|St)\.? (?:\p{Lu}\p{Ll}+ )?$/u;
const LIST_GAP = /^(?:,? (?:and|or|with|plus|then)|,) $/;
const NEW_ORDER = /\b(?:try|start|add|give|prescribe)/i;
const REACH = 60;

/** Words that carry the meaning of an order, and so are never folded into a name. */
export const PROTECTED_WORD = new RegExp(
  `^(?:${ACTIONS}|${STRENGTH_UNITS}|${NUMBER_WORDS}|medications?|medicines?|doses?|about|dr|mrs?|ms|miss|no|not|never|without|denies|left|right|with)$`,
  'i',
);

/** May be a syllable within a name ("met for men"), but never its first or last. */
export const LINKING_WORD = /^(?:the|or|for)$/i;

/** An order run into the name that follows it: "startylendronate". */
export const RUN_ON_ACTION = /^(?:start|stop|hold|avoid)(?=\p{L}{6})/iu;

/** What the words around a span say about its being a medicine. */
export function cuesAround(text: string, { start, end }: Span, drugs: Span[]) {
  const before = text.slice(Math.max(0, start - REACH), start);
  const after = text.slice(end, end + REACH);
  const isListedWith = (drug: Span) =>
    Math.abs(drug.start - start) < REACH &&
    LIST_GAP.test(
      text.slice(Math.min(drug.end, end), Math.max(drug.start, start)),
    );
  return {
    dosed: DOSED.test(after),
    suggested:
      ORDERED.test(before) || DIRECTED.test(after) || drugs.some(isListedWith),
    afterDrug: drugs.some(
      (drug) =>
        drug.start < start &&
        start - drug.end < 2 * REACH &&
        !NEW_ORDER.test(text.slice(drug.end, start)),
    ),
    person: TITLED.test(before),
  };
}
