import type { AllergyFact, Dated, DatedFact, ProseAllergy } from './types.ts';

/** Allergies that only the text records. A denial cancels nothing; only a test or a removed label disproves one. */
export function reconcileAllergies(facts: DatedFact[]): ProseAllergy[] {
  const allergies = new Map<string, ProseAllergy>();
  for (const fact of facts.filter(
    (each): each is Dated<AllergyFact> => each.kind === 'allergy',
  )) {
    const { substance, ingredients, classes, isClass, status, reaction } = fact;
    if (status === 'denied') continue;
    const key = isClass ? classes[0]! : ingredients.join('+') || substance;
    const known = allergies.get(key);
    if (!known) {
      allergies.set(key, {
        substance,
        ingredients,
        classes,
        isClass,
        status,
        reaction,
        since: fact.statedDate ?? fact.date,
        sources: [fact],
      });
      continue;
    }
    const isRecounted =
      known.status === 'disproved' &&
      (known.sources.at(-1)!.entryId === fact.entryId ||
        fact.statedDate !== undefined);
    const isWeaker =
      status === 'intolerant' || (status === 'disproved' && fact.date === '');
    if (!isRecounted && !isWeaker) known.status = status;
    known.reaction ??= reaction;
    known.sources.push(fact);
  }
  return [...allergies.values()];
}
