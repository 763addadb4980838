import { extractFacts } from './extract-facts.ts';
import type { DatedFact } from './types.ts';

/** The facts of a record whose entries are keyed by date. */
export const factsOf = (entries: Record<string, string>): DatedFact[] =>
  Object.entries(entries).flatMap(([date, text]) =>
    extractFacts(text, { date, fuzzy: true }).map((fact) => ({
      ...fact,
      date,
      entryId: date,
      excerpt: text.slice(fact.sentence.start, fact.sentence.end),
    })),
  );
