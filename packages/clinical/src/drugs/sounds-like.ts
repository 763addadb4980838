import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { respell } from './spelling.ts';
import { DRUG_NAMES, isDrugClass, type DrugName } from './table.ts';

export type SoundMatch = {
  /** The generic or brand name to write. */
  name: string;
  ingredients: string[];
  /** From 0 to 1; 1 when it is said exactly alike. */
  confidence: number;
  /** Another drug that sounds nearly as close, which a person should rule out. */
  rival?: string;
};

const LEAST_CONFIDENCE = 0.7;
const OWN_MEDICINE_BONUS = 0.08;
const BRAND_PENALTY = 0.04;
const RIVAL_MARGIN = 0.04;

/** "Heart tablet" describes a drug without naming it, and everyday speech comes close: "her tablets". */
const DESCRIPTION = / (?:tablet|pill|medicine|medication|drug|inhaler)$/;

const VOICED: Record<string, string> = { d: 't', b: 'p', g: 'k', v: 'f' };

function soundsOf(text: string) {
  const spelt = respell(text);
  return {
    spelt,
    blurred: spelt
      .replace(/[aeiou]+/g, 'a')
      .replace(/[dbgv]/g, (letter) => VOICED[letter]!),
    skeleton: doubleMetaphone(spelt)[0],
  };
}

const CANDIDATES = DRUG_NAMES.filter(
  ({ name, needs }) =>
    !needs && name.length >= 6 && !/\d/.test(name) && !DESCRIPTION.test(name),
).map((drug) => ({ ...drug, ...soundsOf(drug.name) }));

const likeness = (a: string, b: string) =>
  1 - distance(a, b) / Math.max(a.length, b.length, 1);

/**
 * The drug that one to three misheard words most sound like: "met for men" is metformin.
 * `preferred` holds the ingredients of the patient's own medicines.
 */
export function soundsLikeDrug(
  heard: string,
  preferred: string[] = [],
  isCandidate: (drug: DrugName) => boolean = () => true,
): SoundMatch | undefined {
  const { spelt, blurred, skeleton } = soundsOf(heard);
  if (spelt.length < 5) return undefined;
  const [best, ...others] = CANDIDATES.filter(
    (drug) =>
      Math.abs(drug.spelt.length - spelt.length) <= 4 && isCandidate(drug),
  )
    .map((drug) => ({ drug, bySkeleton: likeness(skeleton, drug.skeleton) }))
    .filter(({ bySkeleton }) => bySkeleton >= 0.5)
    .map(({ drug, bySkeleton }) => {
      const sound =
        (likeness(spelt, drug.spelt) +
          likeness(blurred, drug.blurred) +
          bySkeleton) /
        3;
      const own = drug.ids.every((id) => preferred.includes(id));
      const prior =
        (own ? OWN_MEDICINE_BONUS : 0) - (drug.isBrand ? BRAND_PENALTY : 0);
      return {
        drug,
        confidence: sound === 1 ? 1 : Math.min(sound + prior, 0.99),
      };
    })
    .sort((a, b) => b.confidence - a.confidence);
  if (!best || best.confidence < LEAST_CONFIDENCE) return undefined;
  const rival = others.find(
    ({ drug, confidence }) =>
      best.confidence - confidence < RIVAL_MARGIN &&
      drug.ids.join() !== best.drug.ids.join(),
  );
  return {
    name: best.drug.name,
    ingredients: best.drug.ids.filter((id) => !isDrugClass(id)),
    confidence: best.confidence,
    rival: rival?.drug.name,
  };
}
