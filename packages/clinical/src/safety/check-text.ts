import type { SafetyContext, SafetyFinding } from './types.ts';

type Check = (text: string, context: SafetyContext) => SafetyFinding[];

const CHECKS: Check[] = [];

const LEVEL_ORDER = { urgent: 0, caution: 1, info: 2 };

/** Everything in a text that a person should look at, most pressing first. */
export function checkText(text: string, context: SafetyContext) {
  return CHECKS.flatMap((check) => check(text, context)).sort(
    (a, b) => LEVEL_ORDER[a.level] - LEVEL_ORDER[b.level],
  );
}
