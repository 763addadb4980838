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
import {
  rankSentences,
  type Hit,
  type SearchModels,
} from './rank-sentences.ts';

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

const AFTERWARDS =
  /\b(?:after(?:wards?)?(?! [a-z])|later|eventually|found to be|outcome|subsequently|then|recover\w*)\b/i;

/** A later clause is about the occasion that answered the one before, or about what came of it. */
function carryOn(
  chart: Chart,
  before: Inquiry,
  { query, hits }: Inquiry,
): Inquiry {
  const occasion = passagesOf(chart, before)[0];
  const at = occasion ? chart.entries.indexOf(occasion.entry) : NaN;
  const asksWhatFollowed =
    query.asks.has('yesOrNo') || AFTERWARDS.test(query.text);
  const nearness = ({ sentence: { passage } }: Hit) => {
    const later = chart.entries.indexOf(passage.entry) - at;
    return passage === occasion && !asksWhatFollowed
      ? 1
      : later >= 0
        ? (asksWhatFollowed ? 1.2 : T.later) *
          0.7 ** Math.abs(later - Number(asksWhatFollowed))
        : 0;
  };
  const isOwnOccasion = query.periods.length > 0 || query.order;
  return {
    query,
    hits: isOwnOccasion
      ? hits
      : hits
          .map((hit) => ({
            ...hit,
            score: hit.score + T.follow * nearness(hit),
          }))
          .sort((a, b) => b.score - a.score),
    fromFacts: factAnswerTo(
      chart,
      query,
      !isOwnOccasion && AFTERWARDS.test(query.text)
        ? occasion?.entry.date
        : undefined,
    ),
  };
}

async function inquire(chart: Chart, queries: Query[], models: SearchModels) {
  const count = Math.max(
    FEWEST_RERANKED,
    Math.ceil(T.n / queries.length ** 0.75),
  );
  const ranked = await Promise.all(
    queries.map((query) => rankSentences(chart, query, models, count)),
  );
  const inquiries: Inquiry[] = [];
  for (const [i, query] of queries.entries()) {
    const before = query.background.length > 0 && inquiries.at(-1);
    const alone = { query, hits: ranked[i]! };
    inquiries.push(
      before
        ? carryOn(chart, before, alone)
        : { ...alone, fromFacts: factAnswerTo(chart, query) },
    );
  }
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
