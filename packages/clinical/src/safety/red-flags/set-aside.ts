import type { Span } from '../../text/index.ts';
import {
  concernsIn,
  isAsAlways,
  isFresh,
  settledFrom,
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

function endsWell(signs: Signs, spans: Span[]) {
  const settled = settledFrom(signs);
  return (
    spans.every((span) => signs.matchAt(span).start < settled) &&
    !BAD_OBSERVATIONS.some((name) => signs.evidenceOf(name))
  );
}

/**
 * Whether the rest of the text shows that the words which met a rule are not what is happening:
 * most of the signs are the patient's usual ones, or they tell of an overt illness in someone who is then said to be well.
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
  const spans = worded.flatMap((each) => each.spans);
  const isNow = (span: Span) =>
    isFresh(signs, signs.matchAt(span)) ||
    signs.readings.some(({ fact }) => fact.start === span.start);
  const isUsual = level === 'urgent' && usual.length > worded.length / 2;
  return (
    (isUsual || (isOvert && endsWell(signs, spans))) &&
    concernsIn(signs).length === 0 &&
    !spans.some(isNow)
  );
}
