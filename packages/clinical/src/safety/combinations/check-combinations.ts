import {
  capitalised,
  daysSince,
  isAny,
  usesInNote,
  type Use,
} from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { findCondition } from './conditions.ts';
import { checkDoses, dailyMilligrams } from './doses.ts';
import { drugsInPlay, type DrugParty } from './drugs-in-play.ts';
import { isDuplication, isManaged } from './management.ts';
import type { Party } from './party.ts';
import { findPastLimit } from './results.ts';
import { RULES, type DrugTerm, type Rule, type Term } from './rules.ts';

const KEEPS_BOTH =
  /\b(?:continu\w+|carry on|add|added|adding|also tak\w+|as well|alongside|on top|together)\b/i;
const ALREADY_TRIED = /\b(?:took|tried|had|has taken|been)\b/i;

const RECENT_DAYS = 90;

const startedFirst = (a: Party, b: Party) =>
  Number(b.news === 'started') - Number(a.news === 'started');

const meets = (use: Use, { names, daily }: DrugTerm) =>
  isAny(use, names) &&
  (!daily || (dailyMilligrams(use) > 0 && daily.holds(dailyMilligrams(use))));

function partiesFor(signs: Signs, term: Term, drugs: DrugParty[]): Party[] {
  if (term.kind === 'drug') return drugs.filter(({ use }) => meets(use, term));
  const found =
    term.kind === 'limit'
      ? findPastLimit(signs, term.name, term.limit)
      : findCondition(signs, term.name, term.ever);
  return found ? [found] : [];
}

/** Each way in which a rule is met: its drug, then one party for every term. */
function combinationsOf(
  signs: Signs,
  rule: Rule,
  drugs: DrugParty[],
): Party[][] {
  const leads = drugs.filter(({ use }) =>
    rule.leads.some((term) => meets(use, term)),
  );
  if (leads.length === 0) return [];
  return rule.ways.flatMap((terms) =>
    terms.reduce<Party[][]>(
      (chosen, term) => {
        const parties = chosen.length > 0 ? partiesFor(signs, term, drugs) : [];
        return chosen.flatMap((sofar) =>
          parties
            .filter((party) => sofar.every(({ id }) => id !== party.id))
            .map((party) => [...sofar, party]),
        );
      },
      leads.map((lead) => [lead]),
    ),
  );
}

/** Of two drugs of one kind that only the text names, one was merely tried or weighed, unless the text keeps both. */
function isReplacement(rule: Rule, parties: Party[]) {
  if (
    !isDuplication(rule, parties) ||
    parties.some(({ facts }) => facts.length > 0)
  )
    return false;
  const uses = parties.flatMap(({ use }) => use ?? []);
  if (uses.some(({ sentence }) => KEEPS_BOTH.test(sentence))) return false;
  return uses.some(
    ({ isTentative, isHabit, sentence }) =>
      isTentative ||
      (rule.gravity === 'new' && (isHabit || ALREADY_TRIED.test(sentence))),
  );
}

/** The text carries a drug on, although a condition, a result or a recent prescription stands against it. */
const isCarriedOnRegardless = (parties: Party[], today: string) =>
  parties.some(
    (drug) =>
      drug.use &&
      drug.spans.length > 0 &&
      parties.some(
        ({ use, spans, facts: [fact] }) =>
          fact &&
          spans.length === 0 &&
          (!use ||
            (fact.date > (drug.facts[0]?.date ?? '') &&
              daysSince(fact.date, today) <= RECENT_DAYS)),
      ),
  );

function calls(rule: Rule, parties: Party[], today: string) {
  if (isReplacement(rule, parties)) return false;
  if (parties.some(({ news }) => news === 'started')) return true;

  if (rule.gravity === 'never')
    return parties.some(({ spans }) => spans.length > 0);
  return (
    rule.gravity === 'serious' &&
    (parties.some(({ news }) => news) ||
      isCarriedOnRegardless(parties, today)) &&
    !parties.some(({ use }) => use?.isStale)
  );
}

function findingOf(
  rule: Rule,
  parties: Party[],
  managed: boolean,
): SafetyFinding {
  const escalate = rule.gravity !== 'minor' && !managed;
  const [first, ...others] = parties
    .toSorted(startedFirst)
    .map(({ label }) => label);
  return {
    flag: 'Dangerous combination',
    level: !escalate ? 'info' : rule.gravity === 'new' ? 'caution' : 'urgent',
    escalate,
    rule: `combination:${parties
      .map(({ id }) => id)
      .sort()
      .join(':')}`,
    reason: `${capitalised(first!)} with ${others.join(' and ')} risks ${rule.risk}.${managed ? ' The text seems to allow for this.' : ''}`,
    spans: parties.flatMap(({ spans }) => spans),
    allergyIds: [],
    facts: parties.flatMap(({ facts }) => facts),
  };
}

function onePerRule(findings: SafetyFinding[]) {
  const ordered = findings.toSorted(
    (a, b) => Number(b.escalate) - Number(a.escalate),
  );
  return ordered.filter(
    ({ rule }, at) => ordered.findIndex((other) => other.rule === rule) === at,
  );
}

/** Drugs that are dangerous with each other, or with the patient's conditions, results or age. */
export function checkCombinations(signs: Signs): SafetyFinding[] {
  const { taken, lingering } = drugsInPlay(signs);
  const holds = (term: Term) => partiesFor(signs, term, taken).length > 0;
  const findings = RULES.flatMap((rule) => {
    const isAbsolute = rule.gravity === 'never';
    const isBetweenDrugs = rule.ways
      .flat()
      .every(({ kind }) => kind === 'drug');
    return combinationsOf(
      signs,
      rule,
      isAbsolute && isBetweenDrugs ? [...taken, ...lingering] : taken,
    )
      .filter((parties) => calls(rule, parties, signs.context.today))
      .map((parties) =>
        findingOf(
          rule,
          parties,
          !isAbsolute && isManaged(signs, rule, parties, holds),
        ),
      );
  });
  return onePerRule([...findings, ...checkDoses(usesInNote(signs))]);
}

/**
 * What the record alone shows to be dangerous. Two drugs long taken together count only if they
 * must never be; a result or condition that has overtaken a drug counts also when it is serious.
 */
export function checkStandingCombinations(signs: Signs): SafetyFinding[] {
  const { taken } = drugsInPlay(signs);
  const stands = ({ gravity }: Rule, parties: Party[]) =>
    gravity === 'never' ||
    (gravity === 'serious' && parties.some(({ use }) => !use));
  return onePerRule(
    RULES.flatMap((rule) =>
      combinationsOf(signs, rule, taken)
        .filter((parties) => stands(rule, parties))
        .map((parties) => findingOf(rule, parties, false)),
    ),
  );
}
