import type { Span } from '../../text/index.ts';
import type { Evidence, Signs } from '../signs/index.ts';
import type { SafetyFinding } from '../types.ts';
import { ALARMING } from './data/weights.ts';
import {
  FALLBACK_RULES,
  RULES,
  type Condition,
  type Need,
  type Rule,
} from './rules.ts';
import { isSetAside } from './set-aside.ts';
import { totalOf, weigh } from './weigh.ts';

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

function report(
  rule: Pick<Rule, 'name' | 'level' | 'isOvert' | 'reason'>,
  signs: Signs,
  ways: Met[][],
): SafetyFinding[] {
  const met = ways
    .filter((way) => way.length > 0 && !isSetAside(rule, way, signs))
    .flat();
  if (met.length === 0) return [];
  const found = [...new Set(met.flatMap(({ name }) => name ?? []))];
  return [
    {
      flag: 'Red flag',
      level: rule.level,
      escalate: true,
      rule: `red-flag:${rule.name.toLowerCase()}`,
      reason: `${rule.name}. ${rule.reason} Found: ${found.join(', ')}.`,
      spans: merge(met.flatMap(({ spans }) => spans)),
      allergyIds: [],
      facts: [...new Set(met.flatMap(({ facts }) => facts))],
    },
  ];
}

const check = (rule: Rule, signs: Signs) =>
  report(rule, signs, [
    ...rule.ways.map((way) => meetAll(way, (need) => meet(need, signs))),
    ...rule.together.map((way) => meetTogether(way, signs)),
  ]);

const SEVERAL_SIGNS = {
  name: 'Several warning signs together',
  level: 'urgent',
  isOvert: true,
  reason:
    'These signs fit no single rule, but together they suggest serious illness.',
} as const;

function checkWeight(signs: Signs): SafetyFinding[] {
  const alarming = weigh(signs, { start: 0, end: signs.text.length })
    .flatMap(({ spans }) => spans)
    .slice(0, MOST_PLACES)
    .map(({ start }) =>
      weigh(signs, { start, end: start + 2 * NEAR_CHARACTERS }),
    )
    .find((weighed) => totalOf(weighed) >= ALARMING);
  return report(SEVERAL_SIGNS, signs, [
    alarming?.filter(({ points }) => points > 0) ?? [],
  ]);
}

export function checkRedFlags(signs: Signs): SafetyFinding[] {
  const found = RULES.flatMap((rule) => check(rule, signs));
  if (found.some(({ level }) => level === 'urgent')) return found;
  const fallbacks = [
    ...FALLBACK_RULES.flatMap((rule) => check(rule, signs)),
    ...checkWeight(signs),
  ];
  return [...fallbacks.slice(0, 1), ...found];
}
