import { tellsOfPatient } from '../context/index.ts';
import { daysBetween } from './reading.ts';
import type { DatedFact } from './types.ts';

const INTRODUCED =
  /\b(?:[Hh]is|[Hh]er|[Mm]y|[Ww]ith) (?:wife|husband|partner|son|daughter|sister|brother|mother|father|friend),? (\p{Lu}\p{Ll}+)\b/gu;
const SUBJECT = /^(\p{Lu}\p{Ll}+) (?:has|had|is|was|takes)\b/u;
const DAYS_TO_PARENTHOOD = 12 * 365;

/**
 * Leaves out the problems and medicines of a relative whom the record introduces once ("his wife Anne")
 * and later calls by name alone, and those of "Baby" in a parent's record.
 */
export function withoutRelatives(
  facts: DatedFact[],
  texts: string[],
  { fullName, dob }: { fullName: string; dob: string },
): DatedFact[] {
  const relatives = new Set(
    texts.flatMap((text) =>
      Array.from(text.matchAll(INTRODUCED), ([, name]) => name),
    ),
  );
  for (const name of fullName.split(/[\s,]+/)) relatives.delete(name);
  const isRelative = (name: string | undefined, date: string) =>
    name === 'Baby'
      ? daysBetween(dob, date) > DAYS_TO_PARENTHOOD
      : relatives.has(name);
  return facts.filter(
    ({ kind, date, excerpt, start, sentence }) =>
      kind === 'allergy' ||
      kind === 'result' ||
      !isRelative(SUBJECT.exec(excerpt)?.[1], date) ||
      tellsOfPatient(excerpt.slice(0, start - sentence.start)),
  );
}
