import type { DatedFact } from '@clinical-record/clinical/facts';
import { overlaps } from '@clinical-record/clinical/text';
import { dateIn } from '../indexing/terms.ts';
import type { Models } from '../models/index.ts';
import type { Chart } from '../record/chart.ts';
import {
  actionAt,
  holdsAnswerKind,
  introducesList,
  isConclusion,
  prescribesFor,
} from './answer-kind.ts';
import { findCandidates } from './candidates.ts';
import { isCorrection } from './corrections.ts';
import { factsThatTell, passageOf } from './facts-about.ts';
import { matchSentences, type SentenceMatch } from './match-sentence.ts';
import {
  embedderQuery,
  rerankerPassage,
  rerankerQuery,
} from './model-input.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { anyOf } from './question/wording.ts';
import { contextOf, isLetter, type RecordSentence } from './sentences.ts';
import { supportOf } from './support.ts';
import { weighNeeds } from './term-index.ts';

export type SearchModels = Pick<Models, 'embedQuery' | 'rerank'>;

export interface Hit extends SentenceMatch {
  /** The reranker's logit for the sentence's passage. */
  relevance: number;
  /** The same for the sentence alone, if it is among the first few of a question. */
  ownRelevance?: number;
  holdsAnswerKind: boolean;
  /** 1 if the facts show that it tells the event asked about, and -1 if they show the opposite. */
  tellsEvent: number;
  /** 0 or so when it lacks nothing that the query names, and lower the more it lacks. */
  support: number;
  score: number;
}

/** A sentence that names everything asked has 10 points. The rest choose among those that name about as much. */
const POINTS = {
  coverage: 10,
  relevance: 0.25,
  /** It holds the kind of answer asked for. Again if it tells the event asked about. */
  answer: 3,
  /** It introduces the list asked for, or draws a conclusion; less if it only suspects. */
  form: 1.5,
  correction: 2,
  /** For the newest or the oldest: as much as is asked for, implied by the tense, or only a tie-break. */
  time: { asked: 5, implied: 1.5, tieBreak: 0.5 },
};
/** A middling logit, for when the reranker is not run. */
const UNRANKED = -5;
/** As a share of the best coverage. */
const CONTENDER = 0.75;
/** The reranker takes most of an answer's time. */
const PASSAGES_RERANKED = 8;
const SENTENCES_RERANKED = 12;
const NEXT_IN_TIME = 0.4;
const ABOUT_AN_END = anyOf(
  'stop(?:ped)? | discontinued? | dropped | quit | ceased? | withdrawn | happened | swapped | switched',
);

/** "?DVT" is a question that a later entry answers. */
const isOnlySuspected = ({ sentence, mentions }: SentenceMatch) =>
  mentions.some(
    ({ need, own, terms }) =>
      need.role === 'term' &&
      own >= SYNONYM &&
      contextOf(sentence.passage.entry)(terms[0]!).uncertain,
  );

const onlyStarts = ({ sentence, mentions }: SentenceMatch) => {
  const drugs = mentions.flatMap(({ need, terms }) =>
    need.drugs.length > 0 ? terms : [],
  );
  const actions = drugs.flatMap((term) => actionAt(sentence, term));
  return actions.length > 0 && actions.every((action) => action === 'started');
};

function scored(
  query: Query,
  match: SentenceMatch,
  relevance: number,
  telling: DatedFact[],
): Hit {
  const { sentence, coverage } = match;
  const holds = holdsAnswerKind(query, match);
  const isTheEvent =
    (holds && prescribesFor(query, match)) ||
    telling.some(
      (fact) =>
        fact.entryId === sentence.passage.entry.id && overlaps(fact, sentence),
    );
  const form =
    Number(introducesList(query, match) || isConclusion(query, match)) -
    Number(isOnlySuspected(match));
  const isWrongEnd = ABOUT_AN_END.test(query.text) && onlyStarts(match);
  const tellsEvent = Number(isTheEvent) - Number(isWrongEnd);
  const score =
    POINTS.coverage * coverage +
    POINTS.relevance * relevance +
    POINTS.answer * (Number(holds) * coverage + tellsEvent) +
    POINTS.form * form;
  const hit = {
    ...match,
    relevance,
    holdsAnswerKind: holds,
    tellsEvent,
    score,
  };
  return { ...hit, support: supportOf(query, hit) };
}

function pointsForTime(
  { order, asks }: Query,
  oldness: number,
  newness: number,
) {
  const { asked, implied, tieBreak } = POINTS.time;
  if (order === 'latest') return asked * newness;
  if (order === 'first') return asked * oldness;
  if (order === 'trend') return asked * Math.max(oldness, newness);
  // When and why are told at the time, and only recalled later.
  if (asks.has('reason') || asks.has('date')) return implied * oldness;
  return (asks.has('present') ? implied : tieBreak) * newness;
}

/** A letter's "resected in June 2019" is of that month, and not of the day when it was written. */
function dateOf({ sentence }: Hit) {
  const written = sentence.passage.entry.date ?? '';
  const stated = sentence.terms
    .flatMap(({ key }) => dateIn(key) ?? [])
    .filter((date) => date < written);
  return (isLetter(sentence.passage.entry) && stated.sort().at(-1)) || written;
}

/** Those that answer about equally well, so that only their dates can choose among them. */
export function contendersAmong(hits: Hit[]) {
  const best = Math.max(...hits.map(({ coverage }) => coverage));
  return hits.filter(
    (hit) =>
      dateOf(hit) && hit.holdsAnswerKind && hit.coverage >= CONTENDER * best,
  );
}

function favourByDate(hits: Hit[], query: Query) {
  const contenders = contendersAmong(hits);
  const dates = [...new Set(contenders.map(dateOf))].sort();
  for (const hit of contenders) {
    const at = dates.indexOf(dateOf(hit));
    hit.score += pointsForTime(
      query,
      NEXT_IN_TIME ** at,
      NEXT_IN_TIME ** (dates.length - 1 - at),
    );
    if (isCorrection(hit.sentence.passage)) hit.score += POINTS.correction;
  }
}

interface Depth {
  /** How many passages to read. */
  count: number;
  /** Reranks the first sentences one by one. */
  closely?: boolean;
  /** Its passage and the next are read, whatever their rank. */
  occasion?: RecordSentence;
}

function passagesFrom({ passages }: Chart, occasion?: RecordSentence) {
  const at = occasion ? passages.indexOf(occasion.passage) : -1;
  return at < 0 ? [] : passages.slice(at, at + 2);
}

/** The sentences of the most promising passages, best first. */
export async function rankSentences(
  chart: Chart,
  query: Query,
  {
    embedQuery,
    rerank,
  }: Pick<SearchModels, 'embedQuery'> & Partial<SearchModels>,
  { count, closely, occasion }: Depth,
): Promise<Hit[]> {
  const vector = await embedQuery(embedderQuery(query));
  const needs = weighNeeds(chart, query);
  const telling = factsThatTell(chart, query);
  const pinned = [
    ...telling.map((fact) => passageOf(chart, fact)),
    ...passagesFrom(chart, occasion),
  ];
  const byPassage = findCandidates(chart, {
    query,
    needs,
    vector,
    pinned,
    count,
  })
    .map((candidate) => matchSentences(query, needs, candidate))
    .filter((matches) => matches.length > 0);
  const relevance = await rerank?.(
    rerankerQuery(query),
    byPassage.slice(0, PASSAGES_RERANKED).map(rerankerPassage),
  );
  const ofTheRest = relevance ? Math.min(...relevance) : UNRANKED;

  const hits = byPassage.flatMap((matches, i) =>
    matches.map((match) =>
      scored(query, match, relevance?.[i] ?? ofTheRest, telling),
    ),
  );
  favourByDate(hits, query);
  hits.sort((a, b) => b.score - a.score);
  if (!closely) return hits;
  const ownRelevance = await rerank?.(
    rerankerQuery(query),
    hits.slice(0, SENTENCES_RERANKED).map((hit) => rerankerPassage([hit])),
  );
  return hits.map((hit, at) => ({ ...hit, ownRelevance: ownRelevance?.[at] }));
}
