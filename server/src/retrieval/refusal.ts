import { isOrdinaryWord } from '@clinical-record/clinical/drugs';
import type { Chart } from '../record/chart.ts';
import { answerKindOf, headOf, isKind } from './answer-kind.ts';
import type { Evidence, Inquiry } from './evidence.ts';
import { factsBehind } from './fact-answer.ts';
import type { Mention } from './match-sentence.ts';
import { RELATED, SYNONYM, type Need } from './question/needs.ts';
import { isSubject } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';

export const EMPTY_RECORD = 'Nothing is recorded for this patient yet.';
const NOTHING_NEAR = 'Nothing in the record bears on this question.';

const isBroad = (need: Need) => isKind(need, 'anatomy', 'topic', 'social');

function isNamed({ need, own, label, inPassage }: Mention) {
  return Math.max(own, label, inPassage) >= (isBroad(need) ? RELATED : SYNONYM);
}

const isEssential = (need: Need) =>
  need.role === 'term' || (need.role === 'word' && !isOrdinaryWord(need.label));

export function supportingHits({ query, hits }: Inquiry): Hit[] {
  const head = headOf(query);
  return hits.filter(
    (hit) =>
      (hit.holdsAnswerKind || answerKindOf(query) === 'reason') &&
      hit.mentions.every((m) =>
        m.need === head
          ? isNamed(m)
          : !query.needs.includes(m.need) ||
            !isEssential(m.need) ||
            isNamed(m) ||
            m.nearby > 0.2,
      ),
  );
}

/** What the record lacks to answer one query, if anything. */
export function gapIn(inquiry: Inquiry, chart: Chart): string | undefined {
  const { fromFacts, query, hits } = inquiry;
  if (
    fromFacts &&
    (fromFacts.kind === 'allergies' ||
      fromFacts.kind === 'summary' ||
      factsBehind(chart, fromFacts).length > 0)
  )
    return undefined;
  if (supportingHits(inquiry).length > 0) return undefined;
  const missing = query.needs
    .filter(isSubject)
    .filter(
      (need) =>
        !hits.some(({ mentions }) =>
          mentions.some((m) => m.need === need && isNamed(m)),
        ),
    );
  return missing.length > 0
    ? `The record does not mention ${missing.map(({ label }) => label).join(' or ')}.`
    : NOTHING_NEAR;
}

/** Why a question must be refused, or nothing when the record answers at least part of it. */
export function refusalOf(
  evidence: Evidence,
  chart: Chart,
): string | undefined {
  if (chart.entries.length === 0 && chart.allergies.length === 0)
    return EMPTY_RECORD;
  const gaps = evidence.inquiries.map((inquiry) => gapIn(inquiry, chart));
  return gaps.every(Boolean) ? [...new Set(gaps)].join(' ') : undefined;
}
