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
  reason: string;
  /** The rule holds when every condition of any one of these does. */
  ways: Condition[][];
};

const TITLE = /^(.+) \[(urgent|caution)\]$/;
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
  const [, name, level] = TITLE.exec(title!)!;
  const labelled = (label: string) =>
    lines
      .filter((line) => line.startsWith(label))
      .map((line) => line.slice(label.length));
  const unless = labelled('unless: ').map((list) => `without ${list}`);
  return {
    name: name!,
    level: level as SafetyLevel,
    reason: reason!,
    ways: [
      ...labelled('named: ').map((list) => [
        list.replaceAll(/^|(?<=, )/g, 'diagnosed '),
      ]),
      ...labelled('when: ').map((line) => [...line.split(' + '), ...unless]),
    ].map((conditions) => conditions.map(parseCondition)),
  };
}

export const RULES = RULE_TABLE.trim().split('\n\n').map(parseRule);
