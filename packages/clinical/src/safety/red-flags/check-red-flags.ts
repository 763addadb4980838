import type { Span } from '../../text/index.ts';
import type { Evidence, Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { RULES, type Condition, type Need, type Rule } from './rules.ts';

/** A need that is met. An age has no name, as it goes without saying in a reason. */
type Met = Evidence & { name?: string };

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

function meetAll(conditions: Condition[], signs: Signs): Met[] | undefined {
  const all: Met[] = [];
  for (const { needs, count, without } of conditions) {
    const met = needs.flatMap((need) => meet(need, signs));
    if (without ? met.length > 0 : met.length < count) return undefined;
    all.push(...met);
  }
  return all;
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

export function checkRedFlags(signs: Signs): SafetyFinding[] {
  return RULES.flatMap((rule) => {
    const met = rule.ways.flatMap((way) => meetAll(way, signs) ?? []);
    if (met.length === 0) return [];
    const found = [...new Set(met.flatMap(({ name }) => name ?? []))];
    const reason = `${rule.name}. ${rule.reason} Found: ${found.join(', ')}.`;
    return findingOf(rule, reason, met);
  });
}

/** The finding for words that resemble what a rule describes, although they do not meet it. */
export function redFlagLike(name: string, spans: Span[]): SafetyFinding {
  const rule = RULES.find((each) => each.name === name)!;
  const reason = `${rule.name}? The wording resembles this, although no rule was met. ${rule.reason}`;
  return findingOf(rule, reason, [{ spans, facts: [] }]);
}
