import type { Span } from '../../text/index.ts';
import {
  concernsIn,
  isAsAlways,
  isFresh,
  isSaidToBeWell,
  type Evidence,
  type Signs,
} from '../signs/index.ts';
import type { Rule } from './rules.ts';

const BAD_OBSERVATIONS = [
  'fast pulse',
  'fast breathing',
  'low blood pressure',
  'low oxygen',
];

const seemsWell = (signs: Signs) =>
  isSaidToBeWell(signs) &&
  !BAD_OBSERVATIONS.some((name) => signs.evidenceOf(name));

/**
 * Whether the rest of the text shows that the words which met a rule are not what is happening:
 * most of the signs are the patient's usual ones, or they tell of an overt illness in someone who is well.
 */
export function isSetAside(
  { isOvert, level }: Pick<Rule, 'isOvert' | 'level'>,
  met: Evidence[],
  signs: Signs,
): boolean {
  const worded = met.filter(({ spans }) => spans.length > 0);
  const usual = worded.filter(({ spans }) =>
    spans.every((span) => isAsAlways(signs, signs.matchAt(span))),
  );
  const isNow = (span: Span) =>
    isFresh(signs, signs.matchAt(span)) ||
    signs.readings.some(({ fact }) => fact.start === span.start);
  const isUsual = level === 'urgent' && usual.length > worded.length / 2;
  return (
    (isUsual || (isOvert && seemsWell(signs))) &&
    concernsIn(signs).length === 0 &&
    !worded.some(({ spans }) => spans.some(isNow))
  );
}
