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

function findingOf(rule: Rule, met: Met[]): SafetyFinding {
  const names = new Set(met.flatMap(({ name }) => name ?? []));
  return {
    flag: 'Red flag',
    level: rule.level,
    escalate: true,
    rule: redFlagKey(rule.name),
    reason: `${rule.name}. ${rule.reason} Found: ${[...names].join(', ')}.`,
    spans: merge(met.flatMap(({ spans }) => spans)),
    allergyIds: [],
    facts: [...new Set(met.flatMap(({ facts }) => facts))],
  };
}

export const redFlagKey = (name: string) => `red-flag:${name.toLowerCase()}`;

export function checkRedFlags(signs: Signs): SafetyFinding[] {
  return RULES.flatMap((rule) => {
    const met = rule.ways.flatMap((way) => meetAll(way, signs) ?? []);
    return met.length > 0 ? findingOf(rule, met) : [];
  });
}
