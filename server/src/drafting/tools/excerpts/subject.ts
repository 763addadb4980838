import {
  drugIdsOf,
  findDrugs,
  isDrugA,
  usesOf,
} from '@clinical-record/clinical/drugs';
import type { Medicine } from '@clinical-record/clinical/facts';
import { contains, type Span } from '@clinical-record/clinical/text';
import {
  conceptOf,
  descendantsOf,
  findConcepts,
  isA,
} from '@clinical-record/clinical/vocabulary';
import type { Excerpt } from './quotes.ts';

/** What a purpose or a dictation is about. */
export interface Subject {
  concepts: string[];
  drugs: string[];
}

/** "Pain" and "test" have so many kinds that they point at nothing. */
const MOST_KINDS = 40;

export function subjectOf(
  text: string,
  counts: (mention: Span) => boolean = () => true,
): Subject {
  const concepts = findConcepts(text)
    .filter(counts)
    .map(({ id }) => id)
    .filter((id) => descendantsOf(id).size <= MOST_KINDS);
  return {
    concepts: [...new Set(concepts)],
    drugs: [...new Set(findDrugs(text).flatMap(drugIdsOf))],
  };
}

export const names = ({ concepts }: Subject, id: string) =>
  concepts.some((concept) => isA(id, concept));

const linksTo = (id: string, other: string) =>
  conceptOf(id)?.related.some(
    (link) =>
      isA(link, other) ||
      (isA(other, link) && descendantsOf(link).size <= MOST_KINDS),
  );

/** It is named, or is the organ, test or operation of something named. */
export const bearsOn = (subject: Subject, id: string) =>
  names(subject, id) ||
  subject.concepts.some(
    (concept) => linksTo(concept, id) || linksTo(id, concept),
  );

export const namesMedicine = ({ drugs }: Subject, { ingredients }: Medicine) =>
  drugs.some((drug) => ingredients.some((id) => isDrugA(id, drug)));

export const treats = ({ ingredients }: Medicine, ids: string[]) =>
  ingredients.flatMap(usesOf).some((use) => ids.some((id) => isA(id, use)));

/** How many conditions an excerpt names besides these concepts. */
export const asidesIn = (excerpt: Excerpt, concepts: string[]) =>
  excerpt.entry.facts.filter(
    (fact) =>
      fact.kind === 'problem' &&
      contains(excerpt, fact) &&
      conceptOf(fact.id)!.kind === 'condition' &&
      !concepts.some((id) => isA(fact.id, id) || isA(id, fact.id)),
  ).length;
