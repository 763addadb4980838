import { classesOf } from '@clinical-record/clinical/drugs';
import { isOrdinaryWord } from '@clinical-record/clinical/vocabulary';
import { conceptKey, drugKey, treatsKey } from '../indexing/terms.ts';
import type { Chart, Passage } from '../record/chart.ts';
import type { Inquiry } from './evidence.ts';
import { factAnswerTo, factsBehind } from './fact-answer.ts';
import { passageOf } from './facts-about.ts';
import { keySentences } from './key-sentences.ts';
import { treatableAs } from './question/need-keys.ts';
import { SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { anyOf } from './question/wording.ts';
import {
  rankSentences,
  type Hit,
  type SearchModels,
} from './rank-sentences.ts';
import { sequelTo } from './sequel.ts';
import { holdsTerm } from './term-index.ts';

/** Closely, for one query. */
const PASSAGES_READ = 20;
const FEWEST_READ = 6;
const MOST_RERANKED = 6;
const WHAT_FOLLOWED = anyOf(
  'after(?:wards?)?(?! [a-z]) | later | eventually | found to be | outcome | subsequently | then | recover\\w*',
);
const PREVENTION = anyOf('prevent\\w* | prophyla\\w+ | protect\\w* | cover');
const MAY_BE_GIVEN = anyOf(
  '^(?:can|could|should|may) | safe(?:ly)? to | ok(?:ay)? (?:to|for) | avoid | contraindicated',
);
const PAST_TENSE = anyOf('was | were | did');
const SHORTEST_CLIPPING = 4;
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
  const at = chart.entries.indexOf(occasion.entry);
  const nearness = ({ sentence: { passage } }: Hit) => {
    const later = chart.entries.indexOf(passage.entry) - at;
    if (later < 0) return 0;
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

/**
 * Asked what is given for a condition, a drug for it is as good as its name. Most drugs have several uses, so the
 * record must name the condition somewhere, unless the drug is meant to prevent it.
 */
function admitTreatments(chart: Chart, { answerKind, subject, text }: Query) {
  if (!subject || (answerKind !== 'medicine' && answerKind !== 'treatment'))
    return;
  const conditions = subject.concepts.flatMap(treatableAs);
  if (
    PREVENTION.test(text) ||
    conditions.some((id) => holdsTerm(chart, conceptKey(id)))
  )
    for (const id of conditions) subject.keys.set(treatsKey(id), SYNONYM);
}

/** Doctors clip a drug's name, as in "dara" or "clinda". It stands for the one that this record has. */
function admitClippedNames({ medicines }: Chart, { needs }: Query) {
  const ingredients = new Set(medicines.flatMap((each) => each.ingredients));
  for (const need of needs) {
    const clipped = need.label.toLowerCase();
    if (
      need.role !== 'word' ||
      clipped.length < SHORTEST_CLIPPING ||
      isOrdinaryWord(clipped)
    )
      continue;
    for (const id of ingredients)
      if (id.startsWith(clipped)) need.keys.set(drugKey(id), SYNONYM);
  }
}

/** "Can he have ibuprofen?" is answered by "no more NSAIDs". */
function admitClasses({ text, needs }: Query) {
  if (!MAY_BE_GIVEN.test(text)) return;
  for (const { drugs, keys } of needs)
    for (const id of drugs.flatMap((drug) => [...classesOf(drug)].slice(0, 1)))
      keys.set(drugKey(id), SYNONYM);
}

function conclude(
  chart: Chart,
  query: Query,
  ranked: Hit[],
  before?: Inquiry,
): Inquiry {
  const carriesOn =
    before &&
    query.background.length > 0 &&
    query.periods.length === 0 &&
    !query.order;
  const occasion = carriesOn ? passagesOf(chart, before)[0] : undefined;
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
  for (const query of queries) {
    admitTreatments(chart, query);
    admitClippedNames(chart, query);
    admitClasses(query);
  }
  const count = Math.max(
    FEWEST_READ,
    Math.ceil(PASSAGES_READ / queries.length ** 0.75),
  );
  const affordable =
    queries.length > MOST_RERANKED ? { embedQuery: models.embedQuery } : models;
  const ranked = await Promise.all(
    queries.map((query) => rankSentences(chart, query, affordable, count)),
  );
  const inquiries: Inquiry[] = [];
  queries.forEach((query, i) =>
    inquiries.push(conclude(chart, query, ranked[i]!, inquiries.at(-1))),
  );
  return inquiries;
}
