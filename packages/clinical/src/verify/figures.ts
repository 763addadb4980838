import { within } from '../text/index.ts';
import { covers } from './dates.ts';
import { keysOf } from './lexicon.ts';
import { findQuantities } from './quantities.ts';
import {
  quoted,
  sameSubject,
  textBefore,
  type Read,
  type Subject,
} from './read.ts';
import { inOneSentence, written, type Claim, type Term } from './terms.ts';

/** A frequency on the left is borne out by those on the right. */
const IMPLIED_BY: Record<string, string[]> = {
  'once daily': ['at night', 'in the morning'],
};
const PERCENTAGES = /saturation|fraction|haematocrit/;
const BOUND =
  /(?:(?<below>[<≤]|\b(?:less than|under|below))|(?<!-\s?)[>≥]|\b(?:(?:more|greater) than|above|(?<loose>over)|at least|exceed\w*))[=\s]*$/i;
const CORRECTED = /\bnot (?:the )?$/i;
/** These count nothing in "the first one". */
const PRONOUNS = ['“one”', '“first”'];

const countIn = (term: Term) => findQuantities(written(term))[0]?.figure;

export function isSameFigure(source: Term, claim: Term): boolean {
  const [found, claimed] = [source.attribute, claim.attribute!];
  if (!found)
    return source.says.has(
      claimed.kind === 'number'
        ? String(claimed.figure)
        : keysOf(written(claim))
            .slice(claimed.kind === 'route' ? -1 : 0)
            .join(' '),
    );
  if (claimed.kind !== 'number' && found.kind === claimed.kind)
    return [claimed.value, ...(IMPLIED_BY[claimed.value] ?? [])].includes(
      found.value,
    );
  if (claimed.kind === 'number' && found.kind === 'number') {
    if (claimed.unit && found.unit)
      return claimed.unit === found.unit && claimed.amount === found.amount;
    const inventsPercent =
      claimed.unit === '%' &&
      claimed.owner &&
      !PERCENTAGES.test(String(claimed.owner.ids));
    return claimed.figure === found.figure && !inventsPercent;
  }
  // "Aged 58" and "58 years" are the same figure.
  const [number, other] =
    claimed.kind === 'number' ? [claimed, source] : [found, claim];
  return (
    number.kind === 'number' &&
    !number.unit &&
    other.attribute!.kind === 'period' &&
    countIn(other) === number.figure
  );
}

/** "Under 20%" is not 20%, though "resected over 18 cm" is 18 cm. In "8 cm, not 6 cm" the second is withdrawn. */
function sensesOf(term: Term): string[] {
  const lead = textBefore(term.read, term);
  if (CORRECTED.test(lead)) return ['withdrawn'];
  const bound = term.attribute?.kind === 'number' && BOUND.exec(lead)?.groups;
  if (!bound) return ['exact'];
  if (bound.below) return ['below'];
  return bound.loose ? ['above', 'exact'] : ['above'];
}

/** In "the ejection fraction on echo was 48%" either test can own the figure. */
function ownersOf({ clause, read }: Claim, owner: Subject): Subject[] {
  if (owner.kind !== 'test') return [owner];
  const previous = clause.terms.findLast(
    ({ attribute, end }) => attribute && end <= owner.start,
  );
  return [
    owner,
    ...within(read.subjects, {
      start: previous?.end ?? clause.start,
      end: owner.start,
    }),
  ];
}

/** Whether the source has the figure for another drug or test than the statement does. */
function isAnothers(found: Term, claim: Claim, claims: Claim[]): boolean {
  const { owner, kind } = claim.attribute!;
  if (!owner || !found.attribute || kind === 'period') return false;
  const places = ownersOf(claim, owner)
    .flatMap((subject) => within(claims, subject))
    .flatMap((part) => part.found);
  const hasOwn = places.some(
    ({ read, subject }) =>
      read === found.read &&
      read.attributes.some(
        (other) => subject && other.kind === kind && other.owner === subject,
      ),
  );
  const theirs = found.attribute.owner;
  if (!theirs)
    return (
      owner.kind === 'drug' &&
      hasOwn &&
      !places.some((place) => inOneSentence(place, found))
    );
  const isSame =
    sameSubject(theirs, owner) ||
    places.some(({ subject }) => subject === theirs);
  return (
    !isSame &&
    (hasOwn ||
      places.every(({ read }) => read !== found.read) ||
      (owner.kind === 'drug' && theirs.kind === 'drug'))
  );
}

function isBorneOut(claim: Claim, claims: Claim[], sources: Read[]): boolean {
  const { attribute, date, found } = claim;
  if (date)
    return (
      found.length > 0 || sources.some((source) => covers(date, source.date))
    );
  // A tablet is taken by mouth unless the source says otherwise.
  const isUsualRoute =
    attribute?.kind === 'route' &&
    attribute.value === 'oral' &&
    !sources.some(({ attributes }) =>
      attributes.some(({ kind }) => kind === 'route'),
    );
  return (
    isUsualRoute ||
    PRONOUNS.includes(quoted(claim.read, claim).toLowerCase()) ||
    found.some(
      (term) =>
        sensesOf(term).some((sense) => sensesOf(claim).includes(sense)) &&
        !isAnothers(term, claim, claims),
    )
  );
}

/** Each date, number, length of time, frequency and route is in a source, and belongs there to the same drug or test. */
export const checkFigures = (claims: Claim[], sources: Read[]) =>
  claims
    .filter((claim) => !claim.key && !isBorneOut(claim, claims, sources))
    .map((claim) => {
      const owner = claim.attribute?.owner;
      return `The sources do not give ${quoted(claim.read, claim)}${owner ? ` for ${quoted(claim.read, owner)}` : ''}.`;
    });
