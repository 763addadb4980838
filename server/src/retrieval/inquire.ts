import type { Chart, Passage } from '../record/chart.ts';
import type { Inquiry } from './evidence.ts';
import { factAnswerTo, factsBehind } from './fact-answer.ts';
import { passageOf } from './facts-about.ts';
import { keySentences } from './key-sentences.ts';
import type { Query } from './question/parse-question.ts';
import { anyOf } from './question/wording.ts';
import {
  rankSentences,
  type Hit,
  type SearchModels,
} from './rank-sentences.ts';
import { sequelTo } from './sequel.ts';
import { admitAnswer, widenNeeds } from './widen.ts';

/** Closely, for one query. */
const PASSAGES_READ = 20;
const FEWEST_READ = 6;
const MOST_RERANKED = 6;
const WHAT_FOLLOWED = anyOf(
  'after(?:wards?)?(?! [a-z]) | later | eventually | found to be | outcome | subsequently | then | recover\\w*',
);
const PAST_TENSE = anyOf('was | were | did');
const POINTS_FOR_OCCASION = 3;
const ENTRY_BY_ENTRY = 0.7;

/** The passages behind an inquiry's answer, then the rest by rank. */
export function passagesOf(chart: Chart, inquiry: Inquiry): Passage[] {
  const { hits, keySentences, fromFacts } = inquiry;
  const facts = fromFacts ? factsBehind(chart, fromFacts) : [];
  return [
    ...new Set([
      ...(fromFacts?.kind === 'events'
        ? fromFacts.entries.flatMap(({ passages }) => passages.slice(0, 1))
        : []),
      ...facts.map((fact) => passageOf(chart, fact)),
      ...keySentences.map(({ passage }) => passage),
      ...(sequelTo(chart, inquiry)?.passages ?? []),
      ...hits.map(({ sentence }) => sentence.passage),
    ]),
  ];
}

/** A later clause is about the occasion that answered the one before it, or about what came of that. */
function nearestFirst(
  chart: Chart,
  query: Query,
  hits: Hit[],
  occasion: Passage,
) {
  const wanted =
    query.asks.has('yesOrNo') || WHAT_FOLLOWED.test(query.text) ? 1 : 0;
  const isAboutCause = query.asks.has('reason') || query.asks.has('date');
  const at = chart.entries.indexOf(occasion.entry);
  const nearness = ({ sentence: { passage } }: Hit) => {
    const later = chart.entries.indexOf(passage.entry) - at;
    if (later < 0) return isAboutCause ? 0 : -ENTRY_BY_ENTRY;
    const steps =
      Math.abs(later - wanted) + (wanted || passage === occasion ? 0 : 1);
    return ENTRY_BY_ENTRY ** steps;
  };
  return hits
    .map((hit) => ({
      ...hit,
      score: hit.score + POINTS_FOR_OCCASION * nearness(hit),
    }))
    .sort((a, b) => b.score - a.score);
}

const carriesOn = ({ background }: Query) => background.length > 0;

function conclude(
  chart: Chart,
  query: Query,
  ranked: Hit[],
  before?: Inquiry,
): Inquiry {
  const isSameOccasion = before && query.periods.length === 0 && !query.order;
  const occasion = isSameOccasion ? passagesOf(chart, before)[0] : undefined;
  const hits = occasion ? nearestFirst(chart, query, ranked, occasion) : ranked;
  const after = WHAT_FOLLOWED.test(query.text)
    ? occasion?.entry.date
    : undefined;
  // "…and what did she weigh?" is about that occasion, where the facts would give today's weight.
  const isOfThatDay = occasion && !after && PAST_TENSE.test(query.text);
  return {
    query,
    hits,
    keySentences: keySentences(query, hits),
    fromFacts: isOfThatDay ? undefined : factAnswerTo(chart, query, after),
  };
}

/** The clauses of a question share the reranker's time. A long dictation's many topics go without it. */
export async function inquire(
  chart: Chart,
  queries: Query[],
  models: SearchModels,
) {
  for (const query of queries) widenNeeds(chart, query);
  const count = Math.max(
    FEWEST_READ,
    Math.ceil(PASSAGES_READ / queries.length ** 0.75),
  );
  const affordable =
    queries.length > MOST_RERANKED ? { embedQuery: models.embedQuery } : models;
  const rank = (query: Query) => rankSentences(chart, query, affordable, count);
  const standing = await Promise.all(
    queries.map((query, i) =>
      i > 0 && carriesOn(query) ? undefined : rank(query),
    ),
  );
  const inquiries: Inquiry[] = [];
  for (const [i, query] of queries.entries()) {
    const before = standing[i] ? undefined : inquiries.at(-1);
    if (before) admitAnswer(chart, query, before);
    inquiries.push(
      conclude(chart, query, standing[i] ?? (await rank(query)), before),
    );
  }
  return inquiries;
}
