import type { DatedFact } from '../../facts/index.ts';
import { spanOf } from '../../text/index.ts';
import { anyOf, daysSince } from '../drug-use/index.ts';
import { latelySaid } from '../record-index.ts';
import type { Signs } from '../signs/index.ts';
import type { Party } from './party.ts';

/** The bare word "pregnancy" is mostly advice, so only these wordings count. */
const PREGNANT = String.raw`\b${anyOf(String.raw`
  (?<!\b(?:get|gets|getting|becomes?|becoming|fall|falls|falling|been|was|were|when|while|whilst) )pregnant,
  (?:weeks|wks|\dw|\+\d)['’]? (?:of )?(?:gestation|by dates|of pregnancy), [1-4]?\d(?:\+\d)?/40(?![\d/ ]*mg),
  [1-4]\d\+[0-6] weeks, [1-4]\dw[0-6]d, (?:in|now) (?:her|the) (?:first|second|third) trimester,
  (?:pregnancy test|upt|hcg) (?:\w+ ){0,3}positive, positive (?:\w+ )?(?:pregnancy test|upt|hcg),
  (?:lmp|period) (?:\S+ ){1,8}test (?:\w+ )?positive, home test (?:\w+ )?positive, viable pregnancy, dating scan, pregnancy\W+(?:at |now )?\d\d? weeks, weeks into (?:her|the) pregnancy,
  edd, primigravida, (?:antenatal|prenatal|ob) (?:visit|check|review|appointment), booking (?:visit|appointment)`)}\b`;

const SAYS_FEMALE = /\b(?:she|her|woman|female|girl|lady|\d\d ?F)\b/i;
const TRYING =
  /(?<!\b(?:not|no longer|wife|partner|daughter)(?: is)? )\b(?:trying (?:for a baby|to conceive|to get pregnant)|planning (?:a )?pregnancy)/i;
const TRYING_DAYS = 365;
const FERTILE_AGES = { from: 12, to: 50 };

export const pregnancyMentions = ({ text, context, matchAt }: Signs) =>
  context.sex === 'male'
    ? []
    : [...text.matchAll(new RegExp(PREGNANT, 'gi'))].map((match) =>
        matchAt(spanOf(match)),
      );

const WEEKS =
  /(?<!\b(?:in|for|until|at|by|from) )\b([1-3]\d|4[01])(?:\+\d)?(?: ?(?:weeks|wks)|\/40)\b/i;
const LONGEST_WEEKS = 43;

/** The entry gave a gestation that has since run its course. */
export const isPastTerm = ({ excerpt, date }: DatedFact, today: string) =>
  Number(WEEKS.exec(excerpt)?.[1]) + daysSince(date, today) / 7 > LONGEST_WEEKS;

export function mayConceive({ age, text, context }: Signs): Party | undefined {
  const trying = latelySaid(context, TRYING, TRYING_DAYS);
  if (context.sex !== 'male' && (trying || TRYING.test(text)))
    return {
      id: 'may conceive',
      label: 'plans for a pregnancy',
      spans: [],
      facts: trying ? [trying] : [],
    };
  const isFemale =
    context.sex === 'female' ||
    (context.sex !== 'male' && SAYS_FEMALE.test(text));
  if (
    !isFemale ||
    age === undefined ||
    age < FERTILE_AGES.from ||
    age > FERTILE_AGES.to
  )
    return undefined;
  return {
    id: 'may conceive',
    label: 'childbearing potential and no contraception on record',
    spans: [],
    facts: [],
  };
}
