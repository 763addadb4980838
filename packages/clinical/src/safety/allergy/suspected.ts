import type { DatedFact, Fact, MedicineFact } from '../../facts/index.ts';
import { dayOf, withInitials } from '../drug-use/index.ts';
import { oncePer } from '../once.ts';
import { reactionOf, type Allergen } from './allergens.ts';
import { disproves } from './doubts.ts';

const isSuspect = <F extends Fact>(fact: F): fact is F & MedicineFact =>
  fact.kind === 'medicine' &&
  fact.isBlamed === true &&
  fact.action !== 'allergy';

const allergenOf = (
  { isClass, classes, ingredients, name }: MedicineFact,
  story: string,
  where: string,
): Allergen => ({
  ids: isClass ? classes.slice(0, 1) : ingredients,
  bystanders: [],
  unknown: [],
  label: `what seems to have been a reaction to ${withInitials(name)}${where}`,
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
  return facts.filter(isSuspect).flatMap((fact) => {
    const where = fact.date && `, noted on ${dayOf(fact.date)}`;
    const allergen = allergenOf(fact, fact.excerpt, where);
    const isDisproved = disproofs.some(
      (later) => later.date > fact.date && disproves(later, allergen),
    );
    return isDisproved ? [] : { ...allergen, facts: [fact] };
  });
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
