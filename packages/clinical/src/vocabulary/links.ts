import { allConcepts, conceptOf } from './concepts.ts';

type Links = (id: string) => readonly string[];

const parentsOf: Links = (id) => conceptOf(id)?.parents ?? [];

/** Everything that a concept is a kind of, without itself. */
export const ancestorsOf = closureOf(parentsOf);

/** Every kind of a concept, without itself. */
export const descendantsOf = closureOf(inverseOf('parents'));

/** The concepts that name this one as related: an organ's tests, a disease's vaccine. */
export const relatedFrom = inverseOf('related');

export const isA = (id: string, ancestorId: string): boolean =>
  id === ancestorId || ancestorsOf(id).has(ancestorId);

function inverseOf(field: 'parents' | 'related'): Links {
  const inverse = new Map<string, string[]>();
  for (const concept of allConcepts()) {
    for (const target of concept[field]) {
      if (!inverse.has(target)) inverse.set(target, []);
      inverse.get(target)!.push(concept.id);
    }
  }
  return (id) => inverse.get(id) ?? [];
}

function closureOf(links: Links) {
  const known = new Map<string, ReadonlySet<string>>();
  return (id: string): ReadonlySet<string> => {
    const cached = known.get(id);
    if (cached) return cached;
    const reached = new Set(links(id));
    for (const each of reached)
      links(each).forEach((next) => reached.add(next));
    if (conceptOf(id)) known.set(id, reached);
    return reached;
  };
}
