import { classesOf, findDrugs } from '../../drugs/index.ts';
import {
  reconcileAllergies,
  type AllergyFact,
  type DatedFact,
  type ProseAllergy,
} from '../../facts/index.ts';
import type { Span } from '../../text/index.ts';
import { dayOf, daysSince, drugMeantBy, patternOf } from '../drug-use/index.ts';
import type { SafetyContext } from '../types.ts';
import { HEADINGS, readSubstance, type Substance } from './read-substance.ts';

export type Reaction = 'severe' | 'allergic' | 'side effect';

/** One allergy, from the patient's list, from an earlier entry or from the text being checked. */
export type Allergen = Substance & {
  /** For a reason: "the recorded allergy to penicillin (rash, moderate)". */
  label: string;
  reaction: Reaction;
  allergyIds: string[];
  spans: Span[];
  facts: DatedFact[];
};

const SEVERE = patternOf(String.raw`
  anaphyla, angio-?o?edema, airway, throat, tongue, lips?\b, fac(?:e|ial) (?:\w+ )?(?:sw|balloon|puff|o?edema), laryn, stridor,
  stevens, sjs\b, ten\b(?! \w), necrolysis, dress\b, agep, (?:peel|slough)\w*, sheets of skin, mucosal, burns unit,
  collaps, hypotens, shock, arrest, bronchospasm, breathe, adrenaline, epinephrine, epi\b, intubat, i[ct]u\b, intensive care,
  dystoni, oculogyric, agranulocyt, rhabdo, hypersensitivity syndrome, life.threatening`);
const ALLERGIC =
  /rash|hives|urticari|wh?eals|welts|swell|swollen|eruption|pneumonitis|pancreatitis|wheez|itch|prurit|breath|blister|jaundice|hepat|rhabdo|bleed/i;
const SIDE_EFFECT =
  /nause|vomit|sick|diarrh|constipat|upset|dyspep|indigest|heartburn|gastritis|cough|myalg|muscle|ache|cramp|drows|sedat|dizz|confus|hallucinat|thrush|insomnia|sleep|nightmare|tremor|palpitat|fatigue|weight gain|dry mouth|ankle|intoleran|side.effect|\bgi\b/i;

const DENIED_SIGNS = /\b(?:no|nil|without)\b[^.;,]*/gi;

export function reactionOf(told: string, severity: string): Reaction {
  const description = told.replace(DENIED_SIGNS, '');
  if (severity === 'severe' || SEVERE.test(description)) return 'severe';
  const isSideEffect =
    SIDE_EFFECT.test(description) &&
    !ALLERGIC.test(description.replace(/ankle swelling/i, ''));
  return isSideEffect ? 'side effect' : 'allergic';
}

const BLAMED_IN_REACTION =
  /(?<!(?:treated|settled|better) )\b(?:with|on|after|from|to) (\S+)/i;

const detail = (...parts: (string | undefined)[]) =>
  parts.some(Boolean) ? ` (${parts.filter(Boolean).join(', ')})` : '';

type Prose = Pick<
  AllergyFact,
  'substance' | 'ingredients' | 'reaction' | 'status'
>;

function fromProse(
  { substance, reaction, status }: Prose,
  where: string,
  sentence: string,
) {
  const isIntolerance = status === 'intolerant';
  const isOnlySubject = findDrugs(sentence).length === 1;
  const read =
    isOnlySubject && reactionOf(sentence, '') === 'severe'
      ? 'severe'
      : reactionOf(reaction ?? sentence, '');
  return {
    ...readSubstance(substance),
    label: `the ${isIntolerance ? 'intolerance of' : 'allergy to'} ${substance}${detail(reaction)} ${where}`,
    reaction:
      isIntolerance && !reaction && read !== 'severe'
        ? ('side effect' as const)
        : read,
    allergyIds: [],
  };
}

const isSameOrKin = (a: string, b: string) =>
  a === b || classesOf(a).has(b) || classesOf(b).has(a);

export const concernsSame = (allergen: Substance, substance: string) =>
  readSubstance(substance).ids.some((id) =>
    allergen.ids.some((own) => isSameOrKin(id, own)),
  );

/** A name that is not understood stays "not checked", but what it may stand for is checked too. */
const withGuesses = (substance: Substance, reaction: string): Substance => ({
  ...substance,
  ids: [
    ...substance.ids,
    ...substance.unknown.flatMap((part) => drugMeantBy(part.toLowerCase())),
    ...(substance.ids.length === 0 && substance.unknown.length > 0
      ? readSubstance(BLAMED_IN_REACTION.exec(reaction)?.[1] ?? '').ids
      : []),
  ],
});

export const recordedAllergens = ({ allergies }: SafetyContext): Allergen[] =>
  allergies.map(({ id, substance, reaction, severity }) => ({
    ...withGuesses(readSubstance(substance), reaction),
    label: `the recorded allergy to ${substance.trim()}${detail(reaction.trim(), severity)}`,
    reaction: reactionOf(`${substance} ${reaction}`, severity),
    allergyIds: [id],
    spans: [],
    facts: [],
  }));

const RETRACTED =
  /wrong (?:patient|record|chart)|(?:entered|recorded|added) in error|\bnot (?:an? |true )*(?:allergy|drug.related)\b/i;
const MISFILED =
  /\ballergy (?:entry |label |alert )?(?:was |had been )?(?:entered|recorded|added|filed|coded) (?:in error|(?:on|in|to) the wrong)/i;
const CLEARED =
  /\bcan (?:now |safely )?(?:have|take|receive)|safe to|confirm|\btest|challenge/i;

const PROVED_TO_BE = /\b(?:proved|turned out) to be (.*)/i;
const STILL_A_REACTION =
  /allerg|reaction|drug|medic|tablet|caus|true|real|genuine|anaphyla|oedema|edema|urticari|hives|syndrome|sjs|dress|severe|serious/i;

/** "Rash put down to X proved to be scabies." */
function hadAnotherCause(sentence: string) {
  const cause = PROVED_TO_BE.exec(sentence)?.[1];
  return (
    cause !== undefined &&
    !STILL_A_REACTION.test(cause) &&
    findDrugs(cause).length === 0
  );
}

/** A bare denial cancels nothing, but a later "not allergic, and can have it" does. */
const isCleared = (
  { substance, sources }: ProseAllergy,
  { facts, entries = [] }: SafetyContext,
) =>
  entries.some(
    ({ body, date = '' }) =>
      date > sources.at(-1)!.date &&
      MISFILED.test(body) &&
      findDrugs(body).some(({ name }) =>
        concernsSame(readSubstance(substance), name),
      ),
  ) ||
  RETRACTED.test(sources.at(-1)!.excerpt) ||
  hadAnotherCause(sources.at(-1)!.excerpt) ||
  facts.some(
    (fact) =>
      fact.kind === 'allergy' &&
      fact.date > sources.at(-1)!.date &&
      (fact.status === 'disproved' ||
        (fact.status === 'denied' && CLEARED.test(fact.excerpt))) &&
      concernsSame(readSubstance(substance), fact.substance),
  );

const COURSE_DAYS = 30;

/** "Hives on the antibiotic" is about the one that had just been prescribed, if the record names it. */
export function narrowed(allergen: Allergen, facts: DatedFact[]): Allergen {
  const [[id = ''], [noted]] = [allergen.ids, allergen.facts];
  if (!noted || !HEADINGS.includes(id)) return allergen;
  if (
    !/\b(?:the|this|new) $/i.test(
      noted.excerpt.slice(0, noted.start - noted.sentence.start),
    )
  )
    return allergen;
  const ids = facts.flatMap((fact) =>
    fact.kind === 'medicine' &&
    fact.classes.includes(id) &&
    fact.date < noted.date &&
    daysSince(fact.date, noted.date) <= COURSE_DAYS
      ? fact.ingredients
      : [],
  );
  return ids.length > 0 ? { ...allergen, ids } : allergen;
}

export const allergensInProse = (context: SafetyContext): Allergen[] =>
  reconcileAllergies(context.facts).flatMap((allergy) => {
    const [first] = allergy.sources;
    if (allergy.status === 'disproved' || !first || isCleared(allergy, context))
      return [];
    const where = `noted ${first.date ? `on ${dayOf(first.date)}` : 'in a document'}`;
    return {
      ...fromProse(allergy, where, first.excerpt),
      spans: [],
      facts: [first],
    };
  });

export const allergenInText = (fact: AllergyFact, text: string): Allergen => ({
  ...fromProse(
    fact,
    'stated in this text',
    text.slice(fact.sentence.start, fact.sentence.end),
  ),
  spans: [{ start: fact.start, end: fact.end }],
  facts: [],
});
