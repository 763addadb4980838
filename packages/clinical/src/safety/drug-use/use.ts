import { classesOf, findDrugs, usualCourseOf } from '../../drugs/index.ts';
import type { DatedFact, Dosage, Medicine } from '../../facts/index.ts';
import type { Span } from '../../text/index.ts';
import { withInitials } from './wording.ts';

/**
 * `new`: started, changed, given, planned or asked about. `ongoing`: taken already.
 * `ended`: stopped or held. `none`: long past or someone else's.
 */
export type Intent = 'new' | 'ongoing' | 'ended' | 'avoided' | 'none';

/** A medicine, vaccine or product as the checks see it, from the text or from the record. */
export type Use = Dosage & {
  /** As written, with its ingredients when they are not plain from that. */
  label: string;
  /** Its ingredients, or the class that was named. */
  id: string;
  ingredients: string[];
  /** Everything that a rule may call it: its name, ingredients and classes. */
  keys: ReadonlySet<string>;
  intent: Intent;
  /** The text says that it is already taken, where "naproxen 500 mg bd" may be a prescription. */
  isHabit?: boolean;
  /** Only named or being weighed. */
  isTentative?: boolean;
  /** The record last showed it years ago, and has listed other medicines since. */
  isStale?: boolean;
  /** On the skin or in the eye, with little absorbed. */
  isLocal: boolean;
  /** The words around it. */
  sentence: string;
  spans: Span[];
  facts: DatedFact[];
};

type Drug = Dosage & { name: string; ingredients: string[]; classes: string[] };

const LOCAL_FORM = String.raw`(?:topical(?:ly)?|gel|cream|ointment|lotion|shampoo|pessary|vaginal|eye|ear|ophthalmic|otic|lacquer|mouthwash|nasal|intranasal)\b`;
const LOCAL_ROUTE = new RegExp(`^${LOCAL_FORM}`);
const LOCAL_BEFORE = new RegExp(String.raw`\b(?:topical|vaginal|nasal) $`);
const LOCAL_AFTER = new RegExp(
  String.raw`^[\s(\d.%]*(?:emul|oral )?${LOCAL_FORM}`,
);
const LOCAL_DIRECTIONS =
  /^(?:(?!mg|\b(?:and|plus|with)\b)[^.;,+]){0,25}\b(?:(?:drops?|gtts?|sprays?)\b[^.;,]{0,20}\b(?:ears?|eyes?|canal|nostrils?)|appl(?:y|ied) (?:thinly|sparingly)|rub(?:bed)? in(?:to)?|(?<=% )to the)\b/;
const ORAL_TOO = /\boral (?!gel)|\btablets?\b|\d ?mg\b/;

function isLocal(
  { name, route = '', ingredients, classes }: Drug,
  sentence: string,
) {
  const [before = '', after = ''] = sentence
    .toLowerCase()
    .split(name.toLowerCase());
  const isLocalOnly =
    ingredients.length > 0
      ? ingredients.some((id) => classesOf(id).has('topical preparation'))
      : classes.includes('topical preparation');
  return (
    LOCAL_ROUTE.test(route) ||
    LOCAL_BEFORE.test(before) ||
    LOCAL_AFTER.test(after) ||
    LOCAL_DIRECTIONS.test(after) ||
    (isLocalOnly && !ORAL_TOO.test(after.slice(0, 12)))
  );
}

export function describeDrug(drug: Drug, sentence: string) {
  const { name, ingredients, classes, dose, frequency, route } = drug;
  const written = name.toLowerCase();
  const isPlain = ingredients.every((id) => written.includes(id));
  return {
    label: isPlain
      ? withInitials(written)
      : `${findDrugs(name)[0]?.name ?? written} (${ingredients.join(' with ')})`,
    id: ingredients.toSorted().join('+') || (classes[0] ?? written),
    ingredients,
    keys: new Set([written, ...ingredients, ...classes]),
    isLocal: isLocal(drug, sentence),
    sentence,
    dose,
    frequency,
    route,
  };
}

export const useInRecord = (medicine: Medicine): Use => ({
  ...describeDrug(medicine, medicine.sources[0]?.excerpt ?? ''),
  intent: medicine.status === 'current' ? 'ongoing' : 'ended',
  spans: [],
  facts: medicine.sources.slice(0, 1),
});

export const isAny = (use: Pick<Use, 'keys'>, names: readonly string[]) =>
  names.some((name) => use.keys.has(name));

export const isInUse = ({ intent }: Use) =>
  intent === 'new' || intent === 'ongoing';

export const isShortCourse = ({ ingredients }: Pick<Use, 'ingredients'>) =>
  ingredients.some((id) => usualCourseOf(id) !== 'long');

/** Whether `use` is the product that `other` names, or one of the class that it names. */
export const isNamedBy = (use: Use, other: Use) =>
  use.id === other.id || isNamedClass(use, other);

const isNamedClass = (use: Use, { id, ingredients }: Use) =>
  ingredients.length === 0 && use.keys.has(id);
