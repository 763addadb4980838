import { within, type Span } from '../text/index.ts';
import { preferring } from './claims.ts';
import type { Read } from './read.ts';
import {
  familyOf,
  inOneSentence,
  isCondition,
  isDrug,
  isLabel,
  isNamed,
  isRelative,
  nameOf,
  sentenceTerms,
  traced,
  type Claim,
  type Term,
} from './terms.ts';

const GIVES_CAUSE =
  /\b(?:because|caused by|(?:due|owing|secondary|attributed) to|result of|(?<isFirst>caus(?:e[sd]|ing)|led to|resulted in))\b/i;

const unlinked = (a: Claim, b: Claim) =>
  `The sources do not link ${nameOf(a)} with ${nameOf(b)}.`;

const someOf = (a: Claim[], b: Claim[], test: (a: Term, b: Term) => boolean) =>
  a.some(({ found }) =>
    found.some((one) =>
      b.some(({ found }) => found.some((other) => test(one, other))),
    ),
  );

const areTogether = (a: Term, b: Term) =>
  inOneSentence(a, b) || isLabel(a) || isLabel(b);

const comesJustBefore = (a: Term, b: Term) =>
  b.read.sentences[b.read.sentences.indexOf(b.clause.sentence) - 1] ===
  a.clause.sentence;

const linkIn = ({ text }: Read, { start, end }: Span) =>
  GIVES_CAUSE.exec(text.slice(start, end));

/** A note tells a cause with its effect, or just before one that has none of its own. It blames the nearest drug. */
function canExplain(cause: Term, effect: Term): boolean {
  if (cause.read !== effect.read || isLabel(cause) || isLabel(effect))
    return true;
  const blamed =
    effect.clause.terms.find(isDrug) ??
    sentenceTerms(effect).findLast(
      (term) => isDrug(term) && term.start < effect.start,
    );
  if (
    isDrug(cause) &&
    !isDrug(effect) &&
    blamed &&
    blamed.clause !== cause.clause
  )
    return false;
  return (
    inOneSentence(cause, effect) ||
    (comesJustBefore(effect, cause) &&
      linkIn(cause.read, cause.clause) !== null) ||
    (comesJustBefore(cause, effect) &&
      !linkIn(effect.read, effect.clause.sentence))
  );
}

function checkCause(sentence: Span, claims: Claim[]): string | [] {
  const link = linkIn(claims[0]!.read, sentence);
  if (!link) return [];
  const at = sentence.start + link.index;
  const content = within(claims, sentence).filter(
    ({ isEmpty, key }) => key && !isEmpty,
  );
  const before = content.filter(({ end }) => end <= at);
  const after = content.filter(({ start }) => start >= at + link[0].length);
  const sides = [
    before.filter(({ clause }) => clause === before.at(-1)!.clause),
    after.filter(({ clause }) => clause === after[0]!.clause),
  ];
  const [effect, cause] = (link.groups!.isFirst ? sides.reverse() : sides) as [
    Claim[],
    Claim[],
  ];
  const gist = (side: Claim[]) => preferring(traced(side), isNamed);
  return !gist(effect)[0] ||
    !cause[0] ||
    someOf(gist(cause), gist(effect), canExplain)
    ? []
    : unlinked(gist(effect)[0]!, cause[0]);
}

/** A side, a relative or a judgement comes from a sentence about the same thing. */
function checkChoice(claim: Claim): string | [] {
  if (
    (claim.isEntailed && !isRelative(claim)) ||
    !claim.choices.some(({ isStated }) => isStated)
  )
    return [];
  const others = traced(claim.clause.terms).filter(
    (term) => term !== claim && !term.date,
  );
  const company = isRelative(claim) ? preferring(others, isCondition) : others;
  return !company[0] || someOf([claim], company, areTogether)
    ? []
    : unlinked(claim, company[0]);
}

/** Two names are not joined if the sources join each to something else: "losartan for hypertension, citalopram for anxiety". */
function checkNames(a: Claim, claims: Claim[]): string | [] {
  const b = traced(a.clause.terms).find(
    (term) => term.start > a.start && isNamed(term),
  );
  if (!isNamed(a) || !b || familyOf(a) === familyOf(b)) return [];
  const hasOwn = (terms: Term[], like: Claim) =>
    terms.some(
      (term) =>
        familyOf(term) === familyOf(like) &&
        !claims.some(({ found }) =>
          found.some(({ subject }) => subject === term.subject),
        ),
    );
  const areTied = (one: Term, other: Term) => {
    if (one.clause === other.clause || isLabel(one) || isLabel(other))
      return true;
    return inOneSentence(one, other)
      ? !(hasOwn(one.clause.terms, b) && hasOwn(other.clause.terms, a))
      : !(isCondition(a)
          ? hasOwn(one.clause.terms, b)
          : hasOwn(other.clause.terms, a));
  };
  return someOf([a], [b], areTied) ? [] : unlinked(a, b);
}

/** What the statement joins, the sources do not tell apart as different matters. */
export function checkTies(claims: Claim[]): string[] {
  const sentences = new Set(claims.map(({ clause }) => clause.sentence));
  return [
    ...[...sentences].flatMap((sentence) => checkCause(sentence, claims)),
    ...traced(claims).flatMap((claim) =>
      [checkChoice(claim), checkNames(claim, claims)].flat(),
    ),
  ];
}
