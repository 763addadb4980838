import { covers, type ReadDate } from './dates.ts';
import { keysOf } from './lexicon.ts';
import { quoted, textBefore } from './read.ts';
import {
  isDrug,
  isLabel,
  isNamed,
  nameOf,
  sentenceTerms,
  traced,
  type Claim,
  type Clause,
  type Term,
} from './terms.ts';

/** A kind of value of which a thing has one: a side, a date, a dose in mg, a drug. */
type Sort = { has: (term: Term) => boolean; agrees: (term: Term) => boolean };

// A value in a term's own clause has one vote. One elsewhere in its sentence or entry has less.
const NEARBY = 0.5;
const FAINT = 0.1;

const SAYS_WHEN =
  /(?<!\b(?:noted|recorded|documented|mentioned|reported|listed|seen|reviewed) )\b(?:in|on|since|until) $/i;
const BOUNDS_A_TIME = /\b(?:since|until|by|due|after|before)\s+$/i;
const JOINS = /^(?:\s(?:in|on|of|was|is))?\W?$/;
/** Of a medicine, these are checked by their meaning. */
const PRESCRIBING = keysOf('start stop hold restart continue switch taper');

const isPrescribing = ({ says }: Term) =>
  PRESCRIBING.some((key) => says.has(key));

function measureOf({ attribute }: Term) {
  if (attribute?.kind === 'number') return attribute.unit ?? '';
  return attribute?.kind === 'period' ||
    (attribute?.kind === 'frequency' && !attribute.owner)
    ? attribute.kind
    : undefined;
}

function sortsOf(claim: Claim): Sort[] {
  const { key, date, found, choices } = claim;
  const agrees = (term: Term) => found.includes(term);
  const sortOf = (has: Sort['has']) => [
    { has: (term: Term) => agrees(term) || has(term), agrees },
  ];
  if (date)
    return SAYS_WHEN.test(textBefore(claim.read, claim))
      ? sortOf((term) => term.date?.isSure === true)
      : [];
  if (isDrug(claim)) return sortOf(isDrug);
  if (!key) {
    const measures = [claim, ...found].map(measureOf);
    return found.length > 0 && measures[0] !== undefined
      ? sortOf(
          (term) =>
            measureOf(term) !== undefined && measures.includes(measureOf(term)),
        )
      : [];
  }
  if (isPrescribing(claim) && sentenceTerms(claim).some(isDrug)) return [];
  return choices.map((choice) => {
    const choicesBy = (term: Term) =>
      term.choices.filter(({ contrast }) => contrast === choice.contrast);
    return {
      has: (term) => term.says.has(key) || choicesBy(term).length > 0,
      agrees: (term) =>
        term.says.has(key) &&
        choicesBy(term).every((other) => choices.includes(other)),
    };
  });
}

/** The clauses that only add values to this one: "CRP 120 on admission, 30 at discharge". */
function sequelsOf(clause: Clause, { has }: Sort): Term[] {
  const later = clause.siblings.slice(clause.siblings.indexOf(clause) + 1);
  const end = later.findIndex(({ terms }) =>
    terms[0]?.key
      ? terms.some((term) => term.key && !has(term))
      : terms.some(isNamed),
  );
  return later
    .slice(0, end < 0 ? undefined : end)
    .flatMap(({ terms }) => terms);
}

/** The values that its clause gives a term: all of them if it leads, and otherwise the nearest run of them. */
function valuesOf(term: Term, sort: Sort): Term[] {
  const { terms } = term.clause;
  const values = terms.filter(sort.has);
  const before = values.findLast(({ start }) => start < term.start);
  if (!before)
    return [...values, ...sequelsOf(term.clause, sort).filter(sort.has)];
  const after = values.find(({ start }) => start > term.start);
  const leansAhead =
    after &&
    JOINS.test(term.read.text.slice(term.end, after.start)) &&
    term.start - before.end > 1;
  const nearest = terms.indexOf(leansAhead ? after : before);
  const from = terms.findLastIndex(
    (each, at) => at < nearest && !sort.has(each),
  );
  const to = terms.findIndex((each, at) => at > nearest && !sort.has(each));
  return terms.slice(from + 1, to < 0 ? undefined : to);
}

/** An undated sentence tells of its entry's day, though that of a letter may tell of an earlier one. */
function voteOfEntry(
  place: Term,
  { clause, found }: Claim,
  date: ReadDate,
): number {
  const { date: day, looksBack } = place.read;
  if (!day) return 0;
  if (covers(date, day))
    return looksBack && date.readings.includes(day) && !isLabel(place)
      ? -FAINT
      : NEARBY;
  if (
    isLabel(place) ||
    clause.terms.some((term) => term.date && covers(term.date, day))
  )
    return 0;
  return found.length ? -FAINT : -NEARBY;
}

/** What one place in a source says of a term that the claim goes with: for the claim if positive, against it if negative. */
function voteOf(
  place: Term,
  claim: Claim,
  sort: Sort,
  isRival: (value: Term) => boolean,
): number {
  const balanceOf = (values: Term[]) =>
    Number(values.some(sort.agrees)) - Number(values.some(isRival));
  const own = valuesOf(place, sort);
  if (own.some(sort.agrees)) return balanceOf(own) || FAINT;
  if (own.length) return balanceOf(own);
  const around = sentenceTerms(place).filter(sort.has);
  if (around.some(sort.agrees)) return balanceOf(around) * NEARBY;
  if (claim.date && !around.length)
    return voteOfEntry(place, claim, claim.date);
  return claim.date || !claim.found.length ? balanceOf(around) * FAINT : 0;
}

/** How well the sources bear out that a term has the claimed value. */
function supportOf(term: Claim, claim: Claim, sort: Sort): number {
  const otherFigures = term.clause.terms.filter(
    (each) => !each.key && !sort.has(each),
  );
  const placesOf = (terms: Term[]) =>
    new Set(
      traced(terms).flatMap((other) => (other === claim ? [] : other.found)),
    );
  const alsoGiven = placesOf([...valuesOf(term, sort), ...otherFigures]);
  const repeated = placesOf(sentenceTerms(term).filter(({ date }) => date));
  // "In 2023 it had grown since 2020" is dated by its entry, and by no other date that it repeats.
  const isBackground = (value: Term) =>
    claim.date &&
    covers(claim.date, value.read.date) &&
    (repeated.has(value) || BOUNDS_A_TIME.test(textBefore(value.read, value)));
  const isRival = (value: Term) =>
    !sort.agrees(value) && !alsoGiven.has(value) && !isBackground(value);
  const votes = term.found.map((place) => voteOf(place, claim, sort, isRival));
  const [most, least] = [Math.max(0, ...votes), Math.min(0, ...votes)];
  // That "right" goes with "ventricle" shows nothing about what is said of it.
  const isOneName =
    term.subject !== undefined && term.subject === claim.subject;
  return isOneName && most > 0 ? 0 : most + least;
}

function checkPairing(claim: Claim, sort: Sort): string | [] {
  const votes = traced(claim.clause.terms)
    .filter((term) =>
      isDrug(claim)
        ? term.key && !isPrescribing(term)
        : term.attribute?.kind !== 'frequency',
    )
    .filter((term) => !sort.has(term) && valuesOf(term, sort).includes(claim))
    .map((term) => ({ term, vote: supportOf(term, claim, sort) }))
    .sort((a, b) => a.vote - b.vote);
  if (votes.reduce((sum, { vote }) => sum + vote, 0) >= 0) return [];
  const [value, thing] = [quoted(claim.read, claim), nameOf(votes[0]!.term)];
  return claim.date
    ? `The sources give another date than ${value} for ${thing}.`
    : `The sources do not link ${value} with ${thing}.`;
}

/** Each figure, date, drug, side, relative and judgement goes with the same things as in the sources. */
export const checkPairings = (claims: Claim[]) =>
  claims.flatMap((claim) =>
    sortsOf(claim).flatMap((sort) => checkPairing(claim, sort)),
  );
