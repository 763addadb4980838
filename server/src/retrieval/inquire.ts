import type { Chart, Passage } from '../record/chart.ts';
import type { Inquiry } from './evidence.ts';
import { factAnswerTo, factsBehind } from './fact-answer.ts';
import { passageOf } from './facts-about.ts';
import { guarded, mayBeQuoted } from './guards.ts';
import { keySentences } from './key-sentences.ts';
import type { Query } from './question/parse-question.ts';
import { PAST_TENSE, WHAT_FOLLOWED } from './question/wording.ts';
import { rankSentences, type SearchModels } from './rank-sentences.ts';
import { read } from './reader/index.ts';
import { sentencesOf } from './sentences.ts';
import { sequelTo } from './sequel.ts';
import { namesEnough } from './support.ts';
import { admitAnswer, widenNeeds } from './widen.ts';

/** Closely, for one query. */
const PASSAGES_READ = 20;
const FEWEST_READ = 6;
const MOST_RERANKED = 6;
const ON_A_TOPIC = 2;

/** The passages behind an inquiry's answer, then the rest by rank. */
export function passagesOf(chart: Chart, inquiry: Inquiry): Passage[] {
  const { hits, judged, keySentences, fromFacts } = inquiry;
  const facts = fromFacts ? factsBehind(chart, fromFacts) : [];
  return [
    ...new Set([
      ...(fromFacts?.kind === 'events'
        ? fromFacts.entries.flatMap(({ passages }) => passages.slice(0, 1))
        : []),
      ...facts.map((fact) => passageOf(chart, fact)),
      ...keySentences.map(({ passage }) => passage),
      ...(sequelTo(chart, inquiry)?.passages ?? []),
      ...[...judged, ...hits].map(({ sentence }) => sentence.passage),
    ]),
  ];
}

/** Queries share the reranker's time. */
const passagesForEach = ({ length }: Query[]) =>
  Math.max(FEWEST_READ, Math.ceil(PASSAGES_READ / length ** 0.75));

function answerOf(chart: Chart, { fromFacts, judged }: Inquiry) {
  const [fact] = fromFacts ? factsBehind(chart, fromFacts) : [];
  return fact
    ? sentencesOf(passageOf(chart, fact)).find(({ end }) => end > fact.start)
    : judged[0]?.sentence;
}

/** A clause that leans on the one `before` is about the occasion that answered it, or about what came of that. */
async function answerClause(
  chart: Chart,
  query: Query,
  models: SearchModels,
  count: number,
  before?: Inquiry,
): Promise<Inquiry> {
  widenNeeds(chart, query);
  if (before) admitAnswer(chart, query, before);
  const occasion = before && answerOf(chart, before);
  const hits = await rankSentences(chart, query, models, {
    count,
    closely: true,
    occasion,
  });
  const found = { query, hits, occasion };
  const verdict = read(chart, found);

  const isSameOccasion = occasion && query.periods.length === 0 && !query.order;
  const after =
    isSameOccasion && WHAT_FOLLOWED.test(query.text)
      ? occasion.passage.entry.date
      : undefined;
  // "…and what did she weigh?" is about that occasion, where the facts would give today's weight.
  const isOfThatDay = isSameOccasion && !after && PAST_TENSE.test(query.text);
  return {
    ...found,
    judged: verdict.judged,
    keySentences: keySentences(query, guarded(query, verdict)),
    fromFacts: isOfThatDay ? undefined : factAnswerTo(chart, query, after),
  };
}

export async function answerClauses(
  chart: Chart,
  clauses: Query[],
  models: SearchModels,
) {
  const inquiries: Inquiry[] = [];
  for (const query of clauses) {
    const before = query.background.length > 0 ? inquiries.at(-1) : undefined;
    inquiries.push(
      await answerClause(
        chart,
        query,
        models,
        passagesForEach(clauses),
        before,
      ),
    );
  }
  return inquiries;
}

/** A topic asks nothing, so it needs no reader. A long dictation's many topics go without the reranker too. */
export function lookUpTopics(
  chart: Chart,
  topics: Query[],
  models: SearchModels,
) {
  const affordable =
    topics.length > MOST_RERANKED ? { embedQuery: models.embedQuery } : models;
  const count = passagesForEach(topics);
  return Promise.all(
    topics.map(async (query): Promise<Inquiry> => {
      widenNeeds(chart, query);
      const hits = await rankSentences(chart, query, affordable, { count });
      const keySentences = hits
        .filter((hit) => namesEnough(hit) && mayBeQuoted(query, hit))
        .slice(0, ON_A_TOPIC)
        .map(({ sentence }) => sentence);
      return { query, hits, judged: [], keySentences };
    }),
  );
}
