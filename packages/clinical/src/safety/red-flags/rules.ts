import { FALLBACK_TABLE } from './data/fallbacks.ts';
import type { Tense } from '../signs/index.ts';
import type { SafetyLevel } from '../types.ts';
import { RULE_TABLE } from './data/index.ts';

export type Need =
  | { kind: 'sign'; name: string; tense: Tense }
  | { kind: 'age'; least: number; below: number };

/** Met when `count` of the needs are, or for `without`, when none is. */
export type Condition = { needs: Need[]; count: number; without: boolean };

export type Rule = {
  name: string;
  level: SafetyLevel;
  /** Nobody has this and seems well. */
  isOvert: boolean;
  reason: string;
  /** The rule holds when every condition of any one of these does. */
  ways: Condition[][];
  /** The same, for signs that must be written close to one another. */
  together: Condition[][];
};

const TITLE = /^(.+) \[(urgent|caution)(, overt)?\]$/;
const CONDITION = /^(without )?(?:(\d) of )?\(?(.+?)\)?$/;
const AGE = /^age (?:(\d+)\+|under ([\d.]+))$/;
const SIGN = /^(?:(diagnosed|suspected|passing) )?(.+)$/;

function parseNeed(source: string): Need {
  const age = AGE.exec(source);
  if (age) {
    const [, least = 0, below = Infinity] = age;
    return { kind: 'age', least: Number(least), below: Number(below) };
  }
  const [, tense = 'present', name] = SIGN.exec(source)!;
  return { kind: 'sign', name: name!, tense: tense as Tense };
}

function parseCondition(source: string): Condition {
  const [, without, count = 1, list] = CONDITION.exec(source)!;
  return {
    needs: list!.split(', ').map(parseNeed),
    count: Number(count),
    without: without !== undefined,
  };
}

function parseRule(block: string): Rule {
  const [title, reason, ...lines] = block.split('\n').map((l) => l.trim());
  const [, name, level, overt] = TITLE.exec(title!)!;
  const labelled = (label: string) =>
    lines
      .filter((line) => line.startsWith(label))
      .map((line) => line.slice(label.length));
  const unless = labelled('unless: ').map((list) => `without ${list}`);
  const conditionsOf = (line: string) =>
    [...line.split(' + '), ...unless].map(parseCondition);
  const named = labelled('named: ').map((list) => [
    parseCondition(list.replaceAll(/^|(?<=, )/g, 'diagnosed ')),
  ]);
  return {
    name: name!,
    level: level as SafetyLevel,
    isOvert: overt !== undefined,
    reason: reason!,
    ways: [...named, ...labelled('when: ').map(conditionsOf)],
    together: labelled('together: ').map(conditionsOf),
  };
}

const parseRules = (table: string) => table.trim().split('\n\n').map(parseRule);

export const RULES = parseRules(RULE_TABLE);

/** Tried only when no urgent rule holds. */
export const FALLBACK_RULES = parseRules(FALLBACK_TABLE);

export const SIGNS_IN_RULES = [
  ...new Set(
    [...RULES, ...FALLBACK_RULES]
      .flatMap(({ ways, together }) => [...ways, ...together].flat())
      .flatMap(({ needs }) => needs)
      .flatMap((need) => (need.kind === 'sign' ? need.name : [])),
  ),
];
