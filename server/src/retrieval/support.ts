import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf } from '../indexing/terms.ts';
import { T } from './candidates.ts';
import type { Inquiry } from './evidence.ts';
import type { Mention } from './match-sentence.ts';
import {
  isBroad,
  isKind,
  isTechnical,
  RELATED,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';

/** An organ is answered by what was done to it, and "does he have it?" by the test or the treatment for it. */
function isAnsweredByRelated({ need, related }: Mention) {
  return (
    isBroad(need) ||
    (isKind(need, 'condition', 'symptom', 'organism') &&
      related.some((kind) => T.kinds.includes(kind)))
  );
}

/** From 0, when the need is named at the sentence or around it, to 1, when it is nowhere in the record. */
export function lackOf(mention: Mention) {
  const { need, own, label, inPassage, nearby, anywhere } = mention;
  const here = Math.max(own, label, inPassage);
  const enough = need.role === 'period' ? RELATED : SYNONYM;
  const found =
    here >= RELATED && isAnsweredByRelated(mention)
      ? Math.max(here, T.rel)
      : Math.max(here, nearby, T.far * anywhere);
  return Math.max(0, 1 - found / enough);
}

export function featuresOf(query: Query, hit: Hit) {
  const own = hit.mentions.filter(
    ({ need }) =>
      need === query.subject ||
      (query.needs.includes(need) && !query.alongside.includes(need)),
  );
  const worst = (test: (need: Need) => boolean) =>
    Math.max(0, ...own.filter(({ need }) => test(need)).map(lackOf));
  const isRequired =
    query.answerKind &&
    !['reason', 'treatment', 'date', 'duration'].includes(query.answerKind);
  const isPlain = (need: Need) =>
    need !== query.subject && need.role === 'word' && !isTechnical(need);
  return {
    subject: query.subject
      ? worst((need) => need === query.subject)
      : 1 - Math.min(1, 2 * hit.coverage),
    technical: worst((need) => need !== query.subject && isTechnical(need)),
    describer: worst((need) => query.describers.includes(need)),
    plain: own
      .filter(({ need }) => isPlain(need))
      .reduce((sum, mention) => sum + mention.weight * lackOf(mention), 0),
    period: worst(({ role }) => role === 'period'),
    kind: isRequired && !hit.holdsAnswerKind ? 1 : 0,
  };
}

export function supportOf(query: Query, hit: Hit) {
  const f = featuresOf(query, hit);
  const lack =
    T.a * f.subject +
    T.b * f.technical +
    T.c * f.describer +
    T.d * f.plain +
    T.e * f.period +
    T.g * f.kind;
  return (
    T.r * hit.relevance +
    T.rp * Math.max(0, hit.relevance) -
    lack * (query.background.length > 0 ? T.dep : 1)
  );
}

/** The hits that hold what is asked about, and the kind of answer that is asked for. Best first. */
export const supportingHits = ({
  query,
  hits,
}: Pick<Inquiry, 'query' | 'hits'>): Hit[] =>
  hits.filter((hit) => supportOf(query, hit) >= T.th);
