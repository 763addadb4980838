import { within } from '../text/index.ts';
import { AWAITED, DONE, keyOf, NEGATIVE, TENTATIVE } from './lexicon.ts';
import { textBefore } from './read.ts';
import {
  isCondition,
  isDrug,
  isLabel,
  isNamed,
  isRelative,
  nameOf,
  sentenceTerms,
  traced,
  written,
  type Claim,
  type Clause,
  type Term,
} from './terms.ts';

/** A way in which a term can be meant. Between what plainly `holds` and plainly `lacks` it, the text is unclear. */
type Stance = {
  holds: (term: Term) => boolean;
  lacks: (term: Term) => boolean;
  /** The reason when only the source means it so, and when only the statement does. */
  dropped: (name: string) => string;
  added?: (name: string) => string;
};

const AFTER_NEGATOR =
  /(?:\b(?:no|not|never|nil|without|cannot|too \w+ for)|n['’]t)\s+(?:(?:an?|the|be|been|any|to|yet|for|had|free)\s+)*$/i;
/** A denial does not reach past these: "not started as the rash has improved". */
const PAST_DENIAL =
  /\b(?:no|not|never|without)\b.*\w\s(?:as|because|since|after|when|that|on|during|despite)\s(?!.*\b(?:no|not|never|without|or)\b)/is;
const DENIED_NEXT =
  /^(?:\s\w+){0,4}?\s(?:(?:not|never)\s(?:be |been |yet )?(?:needed|necessary|indicated|required|done|performed|known|placed|made|possible|scheduled|detected)|unnecessary|inadvisable)\b/;
const DENIES_ITSELF = /^a(?:febrile|pyrexial)$/i;

const assertionOf = (term: Term) => term.read.assertionOf(term.subject ?? term);
const hasAny = ({ keys }: Clause, list: Set<string>) =>
  keys.some((key) => list.has(key));
/** One word can serve a pair: "declines surgery and radiotherapy", "fungi and mycobacteria were negative". */
function mayBeDenied({ read, clause }: Term): boolean {
  const { siblings, keys, terms } = clause;
  const isSecond = keys[0] === 'and' && terms.length === keys.length - 1;
  const { start } =
    (isSecond && siblings[siblings.indexOf(clause) - 1]) || clause;
  const closing = siblings.find(
    (each) => each.start > clause.start && each.keys[0] === 'and',
  );
  return [
    ...within(read.words, { start, end: clause.end }).map(keyOf),
    ...(closing?.keys.slice(-1) ?? []),
  ].some((key) => NEGATIVE.has(key));
}

const followsNegator = (term: Term) =>
  AFTER_NEGATOR.test(textBefore(term.read, term.subject ?? term));

function isDenied(term: Term): boolean {
  const { read, clause, subject } = term;
  const { start, end } = subject ?? term;
  return (
    followsNegator(term) ||
    DENIES_ITSELF.test(written(term)) ||
    DENIED_NEXT.test(read.text.slice(end, clause.end)) ||
    // A test that was negative was still done.
    (assertionOf(term).negated &&
      subject?.kind !== 'test' &&
      !PAST_DENIAL.test(read.text.slice(clause.start, start)))
  );
}

const STANCES: Stance[] = [
  {
    holds: (term) =>
      assertionOf(term).otherPerson && term.subject?.kind !== 'test',
    lacks: (term) =>
      !assertionOf(term).otherPerson && !sentenceTerms(term).some(isRelative),
    dropped: (name) =>
      `The source says ${name} of someone else, not the patient.`,
    added: (name) =>
      `The source says ${name} of the patient, not of someone else.`,
  },
  {
    // What is said of a medicine is checked by its meaning.
    holds: (term) => !isDrug(term) && isDenied(term),
    lacks: (term) => {
      const { negated, resolved, hypothetical } = assertionOf(term);
      return !negated && !resolved && !hypothetical && !mayBeDenied(term);
    },
    dropped: (name) => `The source denies or rules out ${name}.`,
    added: (name) => `The source does not deny ${name}.`,
  },
  {
    holds: (term) => isCondition(term) && isOpen(term),
    lacks: (term) =>
      !isOpen(term) &&
      !assertionOf(term).negated &&
      !hasAny(term.clause, AWAITED),
    dropped: (name) => `The source gives ${name} only as a possibility.`,
  },
  {
    holds: (term) =>
      isDrug(term)
        ? hasAny(term.clause, TENTATIVE)
        : !isCondition(term) && hasAny(term.clause, AWAITED),
    lacks: (term) =>
      hasAny(term.clause, DONE) &&
      !term.clause.siblings.some(
        (clause) => clause.start <= term.start && hasAny(clause, AWAITED),
      ) &&
      !mayBeDenied(term),
    dropped: (name) => `The source has ${name} only as planned or proposed.`,
  },
];

function isOpen(term: Term): boolean {
  const { hypothetical, uncertain } = assertionOf(term);
  return hypothetical || uncertain;
}

/** A title names what was looked into, and does not affirm it. */
const mentionsOf = ({ found }: Claim) =>
  found.filter((term) => !(isLabel(term) && isCondition(term)));

const isAlways = (claim: Claim, test: (term: Term) => boolean) =>
  mentionsOf(claim).length > 0 && mentionsOf(claim).every(test);

/** A name is judged alone. An everyday word is judged with the rest of its clause, unless a "not" stood right before it. */
function isDropped(claim: Claim, { holds, lacks }: Stance): boolean {
  const differs = (each: Claim) =>
    lacks(each) &&
    isAlways(each, ({ clause }) =>
      each.found.some((term) => term.clause === clause && holds(term)),
    );
  const company = traced(claim.clause.terms);
  return (
    differs(claim) &&
    (isNamed(claim) ||
      isAlways(claim, followsNegator) ||
      company.filter(differs).length * 2 >= company.length)
  );
}

const isAdded = (claim: Claim, { holds, lacks }: Stance) =>
  holds(claim) &&
  isAlways(claim, lacks) &&
  traced(claim.clause.terms).every(({ found }) => found.some(lacks));

/** What a source denies, doubts, only plans or says of someone else is meant in the same way by the statement. */
export const checkStances = (claims: Claim[]) =>
  claims
    .filter(({ isEmpty, key }) => key && !isEmpty && !NEGATIVE.has(key))
    .flatMap((claim) =>
      STANCES.flatMap((stance) => {
        const name = nameOf(claim);
        if (isDropped(claim, stance)) return stance.dropped(name);
        return stance.added && isAdded(claim, stance) ? stance.added(name) : [];
      }),
    )
    .slice(0, 1);
