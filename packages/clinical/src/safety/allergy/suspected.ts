import { findDrugs } from '../../drugs/index.ts';
import type {
  Dated,
  DatedFact,
  Fact,
  MedicineFact,
} from '../../facts/index.ts';
import { oncePer } from '../../text/index.ts';
import { dayOf, withInitials } from '../drug-use/index.ts';
import { reactionOf, type Allergen } from './allergens.ts';
import { disproves } from './doubts.ts';

const isSuspect = <F extends Fact>(fact: F): fact is F & MedicineFact =>
  fact.kind === 'medicine' &&
  fact.isBlamed === true &&
  fact.action !== 'allergy';

const FOR_GOOD =
  /\b(?:must never|never (?:to )?be|for life|lifelong|permanently)\b/i;
const ON_CONDITION =
  /\b(?:with|while|whilst|if|unless|alongside|within|more than|abruptly|suddenly)\b/i;

/** "Must never be given X", whatever the reason. */
const isBarredForGood = (fact: DatedFact): fact is Dated<MedicineFact> =>
  fact.kind === 'medicine' &&
  fact.action === 'avoided' &&
  fact.excerpt
    .split(/[;,]/)
    .some(
      (clause) =>
        FOR_GOOD.test(clause) &&
        !ON_CONDITION.test(clause) &&
        findDrugs(clause).some(({ name }) => name.toLowerCase() === fact.name),
    );

const allergenOf = (
  { isClass, classes, ingredients, name, isBlamed }: MedicineFact,
  story: string,
  where: string,
): Allergen => ({
  ids: isClass ? classes.slice(0, 1) : ingredients,
  bystanders: [],
  unknown: [],
  label: `${isBlamed ? 'what seems to have been a reaction to' : 'the advice never to give'} ${withInitials(name)}${where}`,
  reaction: reactionOf(story, ''),
  allergyIds: [],
  spans: [],
  facts: [],
});

/** Reactions that an entry describes without ever calling them an allergy. */
export const suspectedAllergens = oncePer((facts: DatedFact[]): Allergen[] => {
  const disproofs = facts.filter(
    (fact) => fact.kind === 'allergy' && fact.status === 'disproved',
  );
  return [...facts.filter(isSuspect), ...facts.filter(isBarredForGood)].flatMap(
    (fact) => {
      const where = fact.date && `, noted on ${dayOf(fact.date)}`;
      const allergen = allergenOf(fact, fact.excerpt, where);
      const isDisproved = disproofs.some(
        (later) => later.date > fact.date && disproves(later, allergen),
      );
      return isDisproved ? [] : { ...allergen, facts: [fact] };
    },
  );
});

/** The same, in the text being checked. */
export const suspectedInText = (facts: Fact[], text: string): Allergen[] =>
  facts.filter(isSuspect).map((fact) => ({
    ...allergenOf(
      fact,
      text.slice(fact.sentence.start, fact.sentence.end),
      ', told in this text',
    ),
    spans: [{ start: fact.start, end: fact.end }],
  }));
