import type { Chart, Passage } from '../record/chart.ts';
import { T } from './candidates.ts';
import type { Evidence, Inquiry } from './evidence.ts';
import { factAnswerTo, factsBehind } from './fact-answer.ts';
import { factsNaming, passageOf, termsIn } from './facts-about.ts';
import {
  parseQuestion,
  parseTopic,
  type Query,
} from './question/parse-question.ts';
import { rankSentences, type SearchModels } from './rank-sentences.ts';

export interface Request {
  /** One question, or the subjects of a dictation or of a report's sections. */
  topics: string[];
  /** Oldest first. */
  previousQuestions?: string[];
}

export const BEST_PASSAGES = 12;
const NEWEST_ENTRIES = 20;
const MOST_TOPICS = 30;
/** Passages reranked for each of several queries: together they cost little more than one question. */
const FEWEST_RERANKED = 4;

const interleave = <T>(lists: T[][]) =>
  Array.from(
    { length: Math.max(0, ...lists.map(({ length }) => length)) },
    (_, rank) => lists.flatMap((list) => list.slice(rank, rank + 1)),
  ).flat();

async function inquire(chart: Chart, queries: Query[], models: SearchModels) {
  const count = Math.max(
    FEWEST_RERANKED,
    Math.ceil(T.n / queries.length ** 0.75),
  );
  const inquiries = await Promise.all(
    queries.map(async (query): Promise<Inquiry> => ({
      query,
      hits: await rankSentences(chart, query, models, count),
      fromFacts: factAnswerTo(chart, query),
    })),
  );
  inquiries.forEach((inquiry, i) => {
    const before = inquiries[i - 1]?.hits[0]?.sentence.passage;
    if (!before || inquiry.query.background.length === 0) return;
    for (const hit of inquiry.hits)
      if (hit.sentence.passage === before) hit.score += T.follow;
    inquiry.hits.sort((a, b) => b.score - a.score);
  });
  return inquiries;
}

function passagesOf(chart: Chart, { hits, fromFacts }: Inquiry): Passage[] {
  const decisive = fromFacts ? factsBehind(chart, fromFacts) : [];
  return [
    ...new Set([
      ...decisive.map((fact) => passageOf(chart, fact)),
      ...hits.map(({ sentence }) => sentence.passage),
    ]),
  ];
}

/** Reads the whole history for a request. */
export async function gather(
  chart: Chart,
  { topics, previousQuestions }: Request,
  models: SearchModels,
): Promise<Evidence> {
  const queries =
    topics.length === 1
      ? parseQuestion(topics[0]!, chart, previousQuestions)
      : topics
          .slice(0, MOST_TOPICS)
          .map((topic) => parseTopic(topic, chart.today));
  const inquiries = await inquire(chart, queries, models);

  const best = [
    ...new Set(
      interleave(inquiries.map((inquiry) => passagesOf(chart, inquiry))),
    ),
  ]
    .sort((a, b) => Number(a.restated) - Number(b.restated))
    .slice(0, Math.max(BEST_PASSAGES, queries.length));
  const concerned = new Set([
    ...factsNaming(chart, queries.flatMap(termsIn)),
    ...inquiries.flatMap(({ fromFacts }) =>
      fromFacts ? factsBehind(chart, fromFacts) : [],
    ),
  ]);
  return {
    allergies: chart.allergies,
    facts: chart.facts.filter(
      (fact) => concerned.has(fact) || fact.kind === 'allergy',
    ),
    passages: best.map((passage, rank) => ({ passage, score: 1 / (1 + rank) })),
    recentEntries: chart.entries.slice(-NEWEST_ENTRIES).reverse(),
    inquiries,
  };
}
