import { findDrugs } from '../../drugs/index.ts';
import type {
  AllergyFact,
  DatedFact,
  Fact,
  MedicineFact,
} from '../../facts/index.ts';
import { dayOf, type Use } from '../drug-use/index.ts';
import type { SafetyContext } from '../types.ts';
import { concernsSame, type Allergen } from './allergens.ts';
import type { Doubt, Doubter } from './conflict.ts';

const TOLERATED =
  /(?<!\b(?:not|never|n't|poorly|be|if) )\btolerat(?:ed|es|ing)\b|\bwithout (?:any )?(?:problem|trouble|reaction|issue|incident|difficult|adverse)|\b(?:with )?no (?:adverse )?(?:reaction|problems?|issues?) (?:to|with|on)\b|\bwith no (?:reaction|problem|issue|trouble|side.effect)|, no (?:problems?|reaction|ill effects)\b|\buneventful|\b(?:fine|ok) (?:with|on)\b/i;

/** A clause that speaks of an ingredient as taken without harm. */
const saysTolerated = (sentence: string, name: string) =>
  sentence
    .split(/;|\bbut\b/i)
    .some(
      (clause) =>
        TOLERATED.test(clause) &&
        findDrugs(clause).some((drug) => drug.name.toLowerCase() === name),
    );

const isOnlyMildProse = ({ facts, reaction }: Allergen) =>
  facts.length > 0 && reaction !== 'severe';

export const disproves = (
  fact: Fact,
  allergen: Allergen,
): fact is AllergyFact =>
  fact.kind === 'allergy' &&
  fact.status === 'disproved' &&
  concernsSame(allergen, fact.substance);

/** What a clinician should see beside a conflict: that the allergy was disproved, or the drug tolerated. */
export function doubtsIn(
  context: SafetyContext,
  text = '',
  stated: Fact[] = [],
): Doubter {
  function disproof(allergen: Allergen): Doubt | undefined {
    const earlier = context.facts.findLast((fact) => disproves(fact, allergen));
    if (!earlier && !stated.some((fact) => disproves(fact, allergen)))
      return undefined;
    const source = earlier
      ? `An entry${earlier.date && ` of ${dayOf(earlier.date)}`}`
      : 'This text';
    return {
      note: `${source} says that the allergy was disproved, but it stands until a clinician retires it.`,
      facts: earlier ? [earlier] : [],
      settles: false,
    };
  }

  function tolerance(allergen: Allergen, use: Use): Doubt | undefined {
    const [noted] = allergen.facts;
    // A mild rash that was never listed says little once amoxicillin or its like has been taken without harm.
    const standsIn = ({ classes }: MedicineFact) =>
      isOnlyMildProse(allergen) &&
      use.keys.has('penicillin') &&
      classes.includes('aminopenicillin');
    const shows = (fact: Fact, sentence: string) =>
      fact.kind === 'medicine' &&
      fact.action !== 'other-person' &&
      (fact.isClass
        ? use.keys.has(fact.classes[0]!)
        : fact.ingredients.toSorted().join('+') === use.id || standsIn(fact)) &&
      saysTolerated(sentence, fact.name);
    const earlier = context.facts.findLast(
      (fact: DatedFact) =>
        fact.date > (noted?.date ?? '') && shows(fact, fact.excerpt),
    );
    const here = stated.some((fact) =>
      shows(fact, text.slice(fact.sentence.start, fact.sentence.end)),
    );
    if (!earlier && !here) return undefined;
    return {
      note: 'It is said to have been tolerated.',
      facts: earlier ? [earlier] : [],
      settles: true,
    };
  }

  return (allergen, use, { closeness }) =>
    (allergen.allergyIds.length > 0 ? disproof(allergen) : undefined) ??
    (closeness === 'cross' ||
    allergen.reaction === 'side effect' ||
    isOnlyMildProse(allergen)
      ? tolerance(allergen, use)
      : undefined);
}
