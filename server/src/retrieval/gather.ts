import type { Chart } from '../record/chart.ts';
import type { Evidence } from './evidence.ts';
import { factsBehind } from './fact-answer.ts';
import { factsNaming, termsIn, withoutRepeats } from './facts-about.ts';
import { answerClauses, lookUpTopics, passagesOf } from './inquire.ts';
import { parseQuestion, parseTopic } from './question/parse-question.ts';
import type { SearchModels } from './rank-sentences.ts';

export interface Request {
  /** One question, or the subjects of a dictation or of a report's sections. */
  topics: string[];
  /** Oldest first. */
  previousQuestions?: string[];
}

export const BEST_PASSAGES = 12;
const NEWEST_ENTRIES = 20;
const MOST_TOPICS = 30;

const interleave = <T>(lists: T[][]) =>
  Array.from(
    { length: Math.max(0, ...lists.map(({ length }) => length)) },
    (_, rank) => lists.flatMap((list) => list.slice(rank, rank + 1)),
  ).flat();

/** Reads the whole history for a request. */
export async function gather(
  chart: Chart,
  { topics, previousQuestions }: Request,
  models: SearchModels,
): Promise<Evidence> {
  const inquiries = await (topics.length === 1
    ? answerClauses(
        chart,
        parseQuestion(topics[0]!, chart, previousQuestions),
        models,
      )
    : lookUpTopics(
        chart,
        topics
          .slice(0, MOST_TOPICS)
          .map((topic) => parseTopic(topic, chart.today)),
        models,
      ));
  const queries = inquiries.map(({ query }) => query);

  const best = [
    ...new Set(
      interleave(inquiries.map((inquiry) => passagesOf(chart, inquiry))),
    ),
  ].slice(0, Math.max(BEST_PASSAGES, queries.length));
  const concerned = new Set([
    ...withoutRepeats([
      ...factsNaming(chart, queries.flatMap(termsIn)),
      ...chart.facts.filter(({ kind }) => kind === 'allergy'),
    ]),
    ...inquiries.flatMap(({ fromFacts }) =>
      fromFacts ? factsBehind(chart, fromFacts) : [],
    ),
  ]);
  return {
    allergies: chart.allergies,
    facts: chart.facts.filter((fact) => concerned.has(fact)),
    passages: best.map((passage, rank) => ({ passage, score: 1 / (1 + rank) })),
    recentEntries: chart.entries.slice(-NEWEST_ENTRIES).reverse(),
    inquiries,
  };
}
