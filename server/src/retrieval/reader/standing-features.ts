import { mentionOf } from '../match-sentence.ts';
import { RELATED, SYNONYM } from '../question/need.ts';
import type { Query } from '../question/parse-question.ts';
import { contendersAmong, type Hit } from '../rank-sentences.ts';
import { sentencesOf } from '../sentences.ts';
import { eachOf, mean, most, roughly, type Features } from './features.ts';
import { ownCoverage } from './naming-features.ts';

/** The embedder's similarities all lie within a few hundredths of one another. */
const SIMILARITY_SCALE = 50;
const LOWEST_LOGIT = -11.5;

const MEASURES = {
  score: (hit) => hit.score,
  coverage: (hit) => hit.coverage,
  support: (hit) => hit.support,
  ownCoverage,
  relevance: (hit) => hit.relevance,
  ownRelevance: (hit) => hit.ownRelevance ?? LOWEST_LOGIT,
  similarity: (hit) => SIMILARITY_SCALE * hit.similarity,
} satisfies Record<string, (hit: Hit) => number>;
const NAMES = Object.keys(MEASURES) as (keyof typeof MEASURES)[];

const dateOf = ({ sentence }: Hit) => sentence.passage.entry.date ?? '';
const datesOf = (hits: Hit[]) => [...new Set(hits.map(dateOf))];

/** Where a sentence stands among the others that were found: by each measure, in its passage and in time. */
export function standingAmong(query: Query, hits: Hit[]) {
  const best = Object.fromEntries(
    NAMES.map((name) => [name, most(hits, MEASURES[name])]),
  );
  const usualSimilarity = mean(hits, MEASURES.similarity);
  const bySentence = new Map(hits.map((hit) => [hit.sentence, hit]));
  const ofSubject = (hit: Hit) => mentionOf(hit, query.subject)?.own ?? 0;
  const named = Math.max(RELATED, SYNONYM * most(hits, ofSubject));
  const rivals = {
    namings: datesOf(hits.filter((hit) => ofSubject(hit) >= named)),
    contenders: datesOf(contendersAmong(hits)),
  };
  const RIVALS = ['namings', 'contenders'] as const;

  return (hit: Hit): Features => {
    const inPassage = sentencesOf(hit.sentence.passage).map((sentence) =>
      bySentence.get(sentence)!,
    );
    const at = inPassage.indexOf(hit);
    const [previous, next] = [inPassage[at - 1], inPassage[at + 1]];
    return {
      score: hit.score,
      rank: Math.log1p(hits.indexOf(hit)),
      relevance: hit.relevance,
      ownRelevance: MEASURES.ownRelevance(hit),
      isReranked: hit.ownRelevance !== undefined,
      similarity: MEASURES.similarity(hit) - usualSimilarity,
      bestSupport: best.support!,
      ...eachOf(
        'behind in',
        NAMES,
        (name) => best[name]! - MEASURES[name](hit),
      ),
      ...eachOf(
        'passage behind in',
        ['score', 'ownCoverage', 'ownRelevance'],
        (name) => best[name]! - most(inPassage, MEASURES[name]),
      ),
      kindInPassage: roughly(
        inPassage.filter((each) => each.holdsAnswerKind).length,
      ),
      previousCoverage: !!previous && ownCoverage(previous),
      nextCoverage: !!next && ownCoverage(next),
      ...eachOf('later', RIVALS, (kind) =>
        roughly(rivals[kind].filter((date) => date > dateOf(hit)).length),
      ),
      ...eachOf('earlier', RIVALS, (kind) =>
        roughly(rivals[kind].filter((date) => date < dateOf(hit)).length),
      ),
    };
  };
}
