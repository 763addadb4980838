import { conceptIdOf } from '../../indexing/terms.ts';
import type { Chart } from '../../record/chart.ts';
import { LONGEST_QUERY, splitQuestion } from './clauses.ts';
import { findNeeds } from './find-needs.ts';
import { focusOf, type Focus } from './focus.ts';
import { asksOf, orderOf, type Ask, type Order } from './intent.ts';
import { kindAsked, type AnswerKind } from './kind-asked.ts';
import { isKind, isSubject, SYNONYM, type Need } from './need.ts';
import { overviewOf, type Overview } from './overview.ts';
import { findPeriods, type Period } from './period.ts';
import { anyOf } from './wording.ts';

/** One thing that is asked. "When did it start, and why?" has two. */
export interface Query extends Focus {
  text: string;
  /** With the clauses or the question that it leans on. */
  whole: string;
  needs: Need[];
  /** Named by an earlier clause or question. */
  background: Need[];
  periods: Period[];
  answerKind?: AnswerKind;
  order?: Order;
  overview?: Overview;
  asks: ReadonlySet<Ask>;
}

type Setting = Pick<Chart, 'today' | 'patient'>;

const QUESTIONS_REMEMBERED = 4;
const REFERS_BACK = anyOf(
  'it | its | them | afterwards? | (?:that|this|these|those|then|one)(?= ?\\W*$| (?:is|was|were|show|help|work|dose|one)) | ^(?:\\w+ ){1,3}(?:that|those)',
);
/** A question with more needs than this stands by itself, whatever pronouns it has. */
const MOST_NEEDS_OF_A_FOLLOW_UP = 3;
/** "…and what happened?" and "…and how old was she?" are about the clause before. */
const SAID_OF_AN_OCCASION: Overview[] = ['events', 'age'];
const ONE_MEDICINE = anyOf('(?:which|what) (?:drug|medicine|tablet)');
/** "…on admission, and at discharge?" asks the same of another time. */
const ANOTHER_TIME =
  /^(?:what (?:is|was) it|(?:at|in|on|for|after|before|during)(?! wh| how))\b/i;
const SAME_AGAIN = /^(?:and|what about|how about)\b/i;

function readClause(text: string, today: string): Query {
  const periods = findPeriods(text, today);
  const needs = findNeeds(text, periods);
  // "In the last year" is a period, and does not ask for the latest.
  const undated = periods.reduce(
    (rest, { start, end }) =>
      rest.slice(0, start).padEnd(end) + rest.slice(end),
    text,
  );
  const asks = asksOf(text);
  const focus = focusOf(text, needs, asks);
  return {
    ...focus,
    answerKind: kindAsked(text, asks, focus),
    text,
    whole: text,
    needs,
    background: [],
    periods,
    order: orderOf(undated),
    asks,
    overview: overviewOf(undated, periods.length > 0),
  };
}

const namesSomething = ({ role, keys }: Need) =>
  role === 'term' ||
  [...keys].some(([key, strength]) => conceptIdOf(key) && strength >= SYNONYM);

function leaningOn(earlier: Query[], query: Query): Query {
  const last = earlier.at(-1);
  const standsAlone =
    query.overview &&
    !SAID_OF_AN_OCCASION.includes(query.overview) &&
    !ONE_MEDICINE.test(query.text);
  if (!last || standsAlone) return query;
  const named = new Set(
    earlier
      .flatMap(({ needs, background }) => [...background, ...needs])
      .filter(isSubject),
  );
  // Each clause widens its needs in its own way, so it gets copies.
  const background = [
    ...new Map(
      [...named].map((need) => [
        need.label,
        { ...need, keys: new Map(need.keys) },
      ]),
    ).values(),
  ].filter(({ label }) => !query.needs.some((need) => need.label === label));
  const keepsSubject =
    !(query.subject && namesSomething(query.subject)) ||
    ANOTHER_TIME.test(query.text);
  const inherited = keepsSubject
    ? background.find(({ label }) => label === last.subject?.label)
    : undefined;
  const asksAgain =
    inherited &&
    !query.answerKind &&
    (query.periods.length > 0 || ANOTHER_TIME.test(query.text));
  const asksResult =
    inherited && query.asks.has('result') && isKind(inherited, 'test');
  return {
    ...query,
    whole: `${last.whole}, ${query.text}`,
    background,
    overview: undefined,
    subject: inherited ?? query.subject,
    answerKind: asksAgain
      ? last.answerKind
      : (query.answerKind ?? (asksResult ? 'result' : undefined)),
  };
}

function parseAlone(question: string, { today, patient }: Setting): Query[] {
  const { premises, clauses } = splitQuestion(question, patient.fullName);
  const given = premises.map((text) => readClause(text, today));
  const queries: Query[] = [];
  for (const text of clauses)
    queries.push(leaningOn([...given, ...queries], readClause(text, today)));
  return queries;
}

/** "Why was it stopped?" takes the last subject; "And her potassium?" takes the last way of asking. */
function followOn(previous: Query[], query: Query): Query {
  if (query.background.length > 0) return query;
  if (query.subject?.role === 'term' && SAME_AGAIN.test(query.text))
    return { ...query, order: query.order ?? previous[0]?.order };
  const { text, needs, subject, asked, overview } = query;
  const isBare = !subject && !asked && !overview && needs.length <= 1;
  const isOpen =
    isBare ||
    (REFERS_BACK.test(text) && needs.length <= MOST_NEEDS_OF_A_FOLLOW_UP);
  return isOpen ? leaningOn(previous, query) : query;
}

/** `previousQuestions` run oldest first. */
export function parseQuestion(
  question: string,
  setting: Setting,
  previousQuestions: string[] = [],
): Query[] {
  return [...previousQuestions.slice(-QUESTIONS_REMEMBERED), question].reduce<
    Query[]
  >(
    (previous, text) =>
      parseAlone(text, setting).map((query) => followOn(previous, query)),
    [],
  );
}

/** A subject to read about, as opposed to a question: it is never split and asks for nothing in particular. */
export const parseTopic = (topic: string, today: string): Query => ({
  ...readClause(topic.slice(0, LONGEST_QUERY), today),
  asks: new Set(),
  answerKind: undefined,
  isList: false,
});

/** Everything that a query names, or leans on an earlier one for. */
export const subjectsOf = ({ subject, needs }: Query) => [
  ...new Set([subject ?? [], needs.filter(isSubject)].flat()),
];
