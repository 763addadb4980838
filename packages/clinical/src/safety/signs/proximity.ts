import { overlaps, within, wordSet, type Span } from '../../text/index.ts';
import type { Term } from './terms.ts';
import type { Link } from './wording.ts';

/** A run of terms. A wording that links words across a sentence keeps each of them as a part. */
export type Match = Span & { parts: Span[] };

export const NEGATIVES = wordSet(
  'no not never nil without non denies denied cannot unable',
);

const NEAR = 7;
const JOINERS = wordSet('and or left right both upper lower');

export const distance = (a: Span, b: Span) =>
  Math.max(0, a.start - b.end, b.start - a.end);

const between = (terms: Term[], a: Span, b: Span) =>
  terms.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));

type Surroundings = { terms: Term[]; sites: Span[] };

/** "Back pain, chest clear" puts no pain in the chest; "pain in the back and chest" does. */
function belongsTo(quality: Span, site: Span, { terms, sites }: Surroundings) {
  const { phrase } = terms[quality.start]!;
  if (site.start > quality.start && terms[site.start]!.phrase !== phrase)
    return false;
  const around = { start: quality.start - NEAR, end: quality.end + NEAR };
  return !within(sites, around).some(
    (rival) =>
      !overlaps(rival, site) &&
      terms[rival.start]!.phrase >= terms[site.start]!.phrase &&
      terms[rival.start]!.phrase <= phrase &&
      distance(quality, rival) < distance(quality, site) &&
      !between(terms, rival, site).every(({ word }) => JOINERS.has(word)),
  );
}

export function areLinked(
  link: Link,
  one: Span,
  other: Span,
  surroundings: Surroundings,
): boolean {
  const { terms } = surroundings;
  if (terms[one.start]!.sentence !== terms[other.start]!.sentence) return false;
  if (one.start === other.start && one.end === other.end) return false;
  if (link === '~~') return true;
  if (distance(one, other) > NEAR) return false;
  return link === '~' || belongsTo(one, other, surroundings);
}
