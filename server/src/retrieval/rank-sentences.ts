import { overlaps, tidy } from '@clinical-record/clinical/text';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { Models } from '../models/index.ts';
import type { Chart } from '../record/chart.ts';
import {
  holdsAnswerKind,
  introducesList,
  isConclusion,
  prescribesFor,
} from './answer-kind.ts';
import { findCandidates, T, weighNeeds } from './candidates.ts';
import { isCorrection } from './corrections.ts';
import { factsThatTell, passageOf } from './facts-about.ts';
import {
  glossed,
  matchSentences,
  type SentenceMatch,
} from './match-sentence.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { contextOf } from './sentences.ts';

export type SearchModels = Pick<Models, 'embedQuery' | 'rerank'>;

export interface Hit extends SentenceMatch {
  /** The reranker's logit for the sentence's passage. */
  relevance: number;
  similarity: number;
  holdsAnswerKind: boolean;
  score: number;
}

const IN_THE_PRESENT =
  /^(?!.*\bever\b).*?\b(?:is|are|does|do) (?:he|she|they|his|her|the patient)\b/i;
/** A middling logit. */
const UNRANKED = -5;
const NEXT_IN_TIME = 0.4;
const CONTENDER = 0.8;

const withBackground = ({ text, background }: Query) =>
  [...background.map(({ label }) => label), text].join(' ');

const spelledOut = (query: Query) =>
  [
    withBackground(query),
    ...query.needs.flatMap(({ concepts, label }) =>
      concepts
        .slice(0, 1)
        .map((id) => conceptOf(id)!.name)
        .filter((name) => name.toLowerCase() !== label.toLowerCase()),
    ),
  ].join(' ');

const labelled = (matches: SentenceMatch[]) => {
  const { entry, heading } = matches[0]!.sentence.passage;
  return `${heading ?? entry.title}: ${matches.map((match) => tidy(glossed(match))).join(' ')}`;
};

/** "?DVT" is a question that a later entry answers. */
const isOnlySuspected = ({ sentence, mentions }: SentenceMatch) =>
  mentions.some(
    ({ need, own, terms }) =>
      need.role === 'term' &&
      own >= SYNONYM &&
      contextOf(sentence.passage.entry)(terms[0]!).uncertain,
  );

function favourByDate(hits: Hit[], { order, asks, text }: Query) {
  const best = Math.max(...hits.map(({ coverage }) => coverage));
  const contenders = hits.filter(
    (hit) => hit.holdsAnswerKind && hit.coverage >= T.cont * best,
  );
  const dateOf = (hit: Hit) => hit.sentence.passage.entry.date ?? '';
  const dates = [...new Set(contenders.map(dateOf))].filter(Boolean).sort();
  for (const hit of contenders.filter(dateOf)) {
    const first = NEXT_IN_TIME ** dates.indexOf(dateOf(hit));
    const latest =
      NEXT_IN_TIME ** (dates.length - 1 - dates.indexOf(dateOf(hit)));
    if (order === 'latest') hit.score += T.time * latest;
    else if (order === 'first') hit.score += T.time * first;
    else if (order === 'trend') hit.score += T.time * Math.max(first, latest);
    else
      hit.score +=
        asks.has('reason') || asks.has('date')
          ? T.old * first
          : (IN_THE_PRESENT.test(text) ? T.pres : T.rec) * latest;
    if (isCorrection(hit.sentence.passage)) hit.score += T.corr;
  }
}

/** The sentences of the `count` most promising passages, best first. */
export async function rankSentences(
  chart: Chart,
  query: Query,
  models: Pick<SearchModels, 'embedQuery'> & Partial<SearchModels>,
  count: number,
): Promise<Hit[]> {
  const pointers = factsThatTell(chart, query);
  const needs = weighNeeds(chart, query);
  const candidates = findCandidates(
    chart,
    query,
    needs,
    await models.embedQuery(spelledOut(query)),
    count,
    pointers.map((fact) => passageOf(chart, fact)),
  );
  const matches = candidates.map((candidate) =>
    matchSentences(query, needs, candidate),
  );
  const relevance = await models.rerank?.(
    withBackground(query),
    matches.map(labelled),
  );

  const hits = matches.flatMap((ofPassage, i) =>
    ofPassage.map((match): Hit => {
      const holds = holdsAnswerKind(query, match);
      const score =
        T.pl * (relevance?.[i] ?? UNRANKED) +
        T.sim * candidates[i]!.similarity +
        T.pcov * candidates[i]!.coverage +
        (pointers.some(
          (fact) =>
            fact.entryId === match.sentence.passage.entry.id &&
            overlaps(fact, match.sentence),
        )
          ? T.fact
          : 0) +
        T.cov * match.coverage +
        (holds && prescribesFor(query, match) ? T.rx : 0) +
        (isConclusion(query, match) ? T.concl : 0) +
        (introducesList(query, match) ? T.lead : 0) +
        (holds ? T.kind * match.coverage : 0) -
        (isOnlySuspected(match) ? T.doubt : 0);
      return {
        ...match,
        relevance: relevance?.[i] ?? UNRANKED,
        similarity: candidates[i]!.similarity,
        holdsAnswerKind: holds,
        score,
      };
    }),
  );
  favourByDate(hits, query);
  return hits.sort((a, b) => b.score - a.score);
}
