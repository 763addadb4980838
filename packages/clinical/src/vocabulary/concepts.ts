import type { Span } from '../text/index.ts';
import type { Concept } from './concept.ts';
import { TABLES } from './data/index.ts';
import { createPhraseMatcher, type MatchOptions } from './phrase-matcher.ts';
import { NO_CONCEPT, phrasesOf } from './phrases.ts';
import { parseTable, type Row } from './table.ts';

const rows = Object.entries(TABLES).flatMap(([system, table]) =>
  parseTable(system, table),
);
const concepts = mergeRows(rows);
const findTerms = createPhraseMatcher(phrasesOf(rows));

/** Every mention of a concept, in order. A term with several meanings gives one mention for each. */
export function findConcepts(
  text: string,
  options?: MatchOptions,
): (Span & { id: string })[] {
  return findTerms(text, options).flatMap(({ start, end, values }) =>
    values.flatMap((id) => (id === NO_CONCEPT ? [] : { start, end, id })),
  );
}

export const conceptOf = (id: string): Concept | undefined => concepts.get(id);

export const allConcepts = (): Concept[] => [...concepts.values()];

/** Rows that share an id are one concept. The first decides its name, kind and system. */
function mergeRows(rows: Row[]): Map<string, Concept> {
  const merged = new Map<string, Concept>();
  for (const row of rows) {
    const concept = { ...row, terms: row.terms.map(({ text }) => text) };
    const earlier = merged.get(row.id);
    merged.set(row.id, earlier ? merge(earlier, concept) : concept);
  }
  return merged;
}

function merge(earlier: Concept, later: Concept): Concept {
  const both = (field: 'terms' | 'parents' | 'related') => [
    ...new Set([...earlier[field], ...later[field]]),
  ];
  return {
    ...earlier,
    terms: both('terms'),
    parents: both('parents'),
    related: both('related'),
    lay: earlier.lay ?? later.lay,
    course: earlier.course ?? later.course,
  };
}
