import type { DatedFact } from '../facts/index.ts';
import { joined, oncePer } from '../text/index.ts';
import { isA } from '../vocabulary/index.ts';
import { daysSince } from './drug-use/days.ts';
import type { SafetyContext } from './types.ts';

const placesById = oncePer((facts: DatedFact[]) => {
  const places = new Map<string, number[]>();
  for (const [at, fact] of facts.entries()) {
    if (!('id' in fact)) continue;
    if (!places.has(fact.id)) places.set(fact.id, []);
    places.get(fact.id)!.push(at);
  }
  return places;
});

const alreadyFound = oncePer<DatedFact[], Map<string, DatedFact[]>>(
  () => new Map(),
);

/** The problems and results of these concepts or their kinds, oldest first, without scanning a long record each time. */
export function factsAbout(
  facts: DatedFact[],
  concepts: string[],
): readonly DatedFact[] {
  const [found, key] = [alreadyFound(facts), concepts.join()];
  if (!found.has(key)) {
    const lists = [...placesById(facts)]
      .filter(([id]) => concepts.some((concept) => isA(id, concept)))
      .map(([, places]) => places);
    const places = joined(lists).sort((a, b) => a - b);
    found.set(
      key,
      places.map((at) => facts[at]!),
    );
  }
  return found.get(key)!;
}

/** The latest fact from these last days whose sentence has this wording, for what the facts do not read themselves. */
export const latelySaid = (
  { facts, today }: SafetyContext,
  wording: Pick<RegExp, 'test'>,
  days: number,
) => {
  const lastOld = facts.findLastIndex(
    ({ date }) => daysSince(date, today) > days,
  );
  return facts
    .slice(lastOld + 1)
    .findLast(({ excerpt }) => wording.test(excerpt));
};
