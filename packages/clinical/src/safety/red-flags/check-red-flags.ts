import type { Span } from '../../text/index.ts';
import type { Evidence, Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import {
  FALLBACK_RULES,
  RULES,
  type Condition,
  type Need,
  type Rule,
} from './rules.ts';

/** A need that is met. An age has no name, as it goes without saying in a reason. */
type Met = Evidence & { name?: string };

const NEAR_CHARACTERS = 120;
const MOST_PLACES = 200;

function meet(need: Need, signs: Signs): Met[] {
  if (need.kind === 'sign') {
    const evidence = signs.evidenceOf(need.name, need.tense);
    return evidence ? [{ ...evidence, name: need.name }] : [];
  }
  // With no age known, the patient is taken to be an adult of any age.
  const { age = Number.MAX_VALUE } = signs;
  return age >= need.least && age < need.below
    ? [{ spans: [], facts: [] }]
    : [];
}

function meetAll(
  conditions: Condition[],
  meetNeed: (need: Need) => Met[],
): Met[] {
  const all: Met[] = [];
  for (const { needs, count, without } of conditions) {
    const met = needs.flatMap(meetNeed);
    if (without ? met.length > 0 : met.length < count) return [];
    all.push(...met);
  }
  return all;
}

/** Met around the first place where it can be, so that signs far apart in a long note do not add up. */
function meetTogether(conditions: Condition[], signs: Signs): Met[] {
  const anywhere = meetAll(conditions, (need) => meet(need, signs));
  for (const anchor of anywhere
    .flatMap(({ spans }) => spans)
    .slice(0, MOST_PLACES)) {
    const isNear = ({ start }: Span) =>
      Math.abs(start - anchor.start) <= NEAR_CHARACTERS;
    const met = meetAll(conditions, (need) =>
      meet(need, signs).flatMap((each) => {
        const spans = each.spans.filter(isNear);
        return spans.length > 0 || each.spans.length === 0
          ? { ...each, spans }
          : [];
      }),
    );
    if (met.length > 0) return met;
  }
  return [];
}

function merge(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of spans.toSorted((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

const findingOf = (
  rule: Rule,
  reason: string,
  evidence: Evidence[],
): SafetyFinding => ({
  flag: 'Red flag',
  level: rule.level,
  escalate: true,
  rule: `red-flag:${rule.name.toLowerCase()}`,
  reason,
  spans: merge(evidence.flatMap(({ spans }) => spans)),
  allergyIds: [],
  facts: [...new Set(evidence.flatMap(({ facts }) => facts))],
});

function check(rule: Rule, signs: Signs): SafetyFinding[] {
  const met = [
    ...rule.ways.flatMap((way) => meetAll(way, (need) => meet(need, signs))),
    ...rule.together.flatMap((way) => meetTogether(way, signs)),
  ];
  if (met.length === 0) return [];
  const found = [...new Set(met.flatMap(({ name }) => name ?? []))];
  const reason = `${rule.name}. ${rule.reason} Found: ${found.join(', ')}.`;
  return [findingOf(rule, reason, met)];
}

export function checkRedFlags(signs: Signs): SafetyFinding[] {
  const found = RULES.flatMap((rule) => check(rule, signs));
  return found.some(({ level }) => level === 'urgent')
    ? found
    : [
        ...FALLBACK_RULES.flatMap((rule) => check(rule, signs)).slice(0, 1),
        ...found,
      ];
}

/** The finding for words that resemble what a rule describes, although they do not meet it. */
export function redFlagLike(name: string, spans: Span[]): SafetyFinding {
  const rule = RULES.find((each) => each.name === name)!;
  const reason = `These words read like a description of something serious, although they meet no rule. The closest is: ${rule.name}.`;
  return findingOf(rule, reason, [{ spans, facts: [] }]);
}
