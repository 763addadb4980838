import type { Dated, Fact, ResultFact } from '../../facts/index.ts';
import { conceptOf, isA } from '../../vocabulary/index.ts';
import { dayOf } from '../drug-use/index.ts';
import {
  inStandardUnit,
  parseLimit,
  testOf,
  type Limit,
  type Signs,
} from '../signs/index.ts';
import { findCondition } from './conditions.ts';
import { stillCounts, type Party } from './party.ts';
import { factsAbout } from '../record-index.ts';

const SAME_AS: Record<string, string> = { 'creatinine clearance': 'egfr' };
const KIDNEY_STAGE =
  /\b(?:ckd|kidney disease)\W{0,2}(?:stage )?G?(3b|4|5|iv|v)\b|\bstage (3b|4|5|iv|v) (?:ckd|chronic kidney)/i;
const EGFR_BELOW: Record<string, number> = {
  '3b': 44,
  4: 29,
  iv: 29,
  5: 14,
  v: 14,
};

const STAGE_4_CREATININE = parseLimit('> 240');

const isResultOf =
  (test: string) =>
  (fact: Fact): fact is ResultFact =>
    fact.kind === 'result' && (isA(fact.id, test) || SAME_AS[fact.id] === test);

function isPastLimit(
  { id, value, unit, comparator }: ResultFact,
  limit: Limit,
) {
  const test = testOf(id);
  const values = test ? inStandardUnit(test, value, unit) : [value];
  const pointsAway = (limit.isLow ? /[>≥]/ : /[<≤]/).test(comparator ?? '');
  const nudge = comparator === '<' ? -0.01 : comparator === '>' ? 0.01 : 0;
  return (
    values.length > 0 &&
    !pointsAway &&
    values.every((each) => limit.holds(each + nudge))
  );
}

/** With no eGFR to go by, dialysis, a stated stage of kidney disease or a high creatinine stands in for it. */
function kidneyFailure(signs: Signs, limit: Limit): Party | undefined {
  const disease = findCondition(signs, 'chronic kidney disease', false);
  const [, after, before] =
    KIDNEY_STAGE.exec(`${signs.text} ${disease?.facts[0]?.excerpt}`) ?? [];
  const stage = (after ?? before)?.toLowerCase();
  if (disease && stage && limit.holds(EGFR_BELOW[stage]!))
    return { ...disease, label: `stage ${stage} kidney disease` };
  return (
    findCondition(signs, 'end-stage kidney disease', false) ??
    findCondition(signs, 'dialysis', false) ??
    (limit.holds(EGFR_BELOW[4]!)
      ? findPastLimit(signs, 'creatinine', STAGE_4_CREATININE)
      : undefined)
  );
}

/** The text's current value. Failing that, one that it recalls, unless that has lapsed or the record has a later one. */
function latestInText(
  { readings, facts, context: { today } }: Signs,
  test: string,
  recorded: Dated<ResultFact> | undefined,
) {
  const current = readings
    .map(({ fact }) => fact)
    .filter(isResultOf(test))
    .sort((a, b) => a.end - b.end);
  const recordedOn = recorded?.statedDate ?? recorded?.date ?? '';
  const stillStands = ({ statedDate }: ResultFact) =>
    !statedDate ||
    today.startsWith(statedDate) ||
    (stillCounts(test, { date: statedDate }, today) &&
      statedDate >= recordedOn.slice(0, statedDate.length));
  const stated = facts.filter(isResultOf(test)).filter(stillStands);
  return (
    current.at(-1) ??
    stated.findLast(({ earlier }) => !earlier) ??
    (recorded ? undefined : stated[0])
  );
}

/** The patient's age, or the latest result of a test, when it is past a limit. */
export function findPastLimit(
  signs: Signs,
  test: string,
  limit: Limit,
): Party | undefined {
  const { age, context } = signs;
  if (test === 'age')
    return age !== undefined && limit.holds(age)
      ? {
          id: test,
          label: `age ${age < 1 ? 'under 1' : Math.floor(age)}`,
          spans: [],
          facts: [],
        }
      : undefined;

  const recorded = factsAbout(context.facts, [
    test,
    ...Object.keys(SAME_AS),
  ]).findLast(
    (fact): fact is Dated<ResultFact> =>
      isResultOf(test)(fact) &&
      !fact.earlier &&
      stillCounts(test, fact, context.today),
  );
  const here = latestInText(signs, test, recorded);
  const latest = here ?? recorded;
  if (!latest) return test === 'egfr' ? kidneyFailure(signs, limit) : undefined;
  if (!isPastLimit(latest, limit)) return undefined;
  const label = `${conceptOf(latest.id)!.name} ${latest.display}`;
  if (!here)
    return {
      id: test,
      label: `${label}${recorded!.date && ` on ${dayOf(recorded!.date)}`}`,
      spans: [],
      facts: [recorded!],
    };
  return {
    id: test,
    label,
    news: 'learnt',
    spans: [{ start: here.start, end: here.end }],
    facts: [],
  };
}
