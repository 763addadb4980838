import type { Chart } from '../../record/chart.ts';
import { asksOf, orderOf, type Ask, type Order } from './intent.ts';
import { findNeeds, withoutSlips, type Need } from './needs.ts';
import { findPeriods, type Period } from './period.ts';
import { withPlainVerbs } from './wording.ts';

/** One thing that is asked. "When did it start, and why?" has two. */
export interface Query {
  text: string;
  /** With the clauses or the question that it leans on. */
  whole: string;
  needs: Need[];
  /** Named by an earlier clause or question, which this one leans on. */
  background: Need[];
  periods: Period[];
  order?: Order;
  asks: ReadonlySet<Ask>;
}

type Setting = Pick<Chart, 'today' | 'patient'>;

/** The models read no more than this, and nobody asks more at once. */
const LONGEST_QUERY = 400;
const MOST_QUERIES = 4;

const QUESTION_WORD = '(?:what|which|when|where|why|who|how)\\b';
const VERB = '(?:is|are|was|were|has|have|had|does|do|did|any)\\b';
const PREPOSITION = '(?:(?:at|in|on|for|by|with|since) )?';
const CLAUSE_BREAK = new RegExp(
  `,? (?:and|but)(?: if (?:so|not),?)? (?=${PREPOSITION}${QUESTION_WORD}|${VERB})` +
    `|[,;](?: if so,?)? (?=(?:what|when|where|why|how)\\b)`,
  'i',
);
const SENTENCE_BREAK =
  /(?<=\?|[\p{L}\d]{2}(?<!\b(?:Mrs?|Ms|Dr|vs|St))[.!])\s+(?=\p{Lu})|(?<=\?)\s+/u;
const OPENS_AS_QUESTION = new RegExp(
  `^(?:${QUESTION_WORD}|${VERB}|list|summari)`,
  'i',
);
const REFERS_BACK =
  /\b(?:it|its|that|this|these|those|them|then|one|there(?= *\??$))\b/i;
const SAME_AGAIN = /^(?:and|what about|how about)\b/i;

export const isSubject = ({ role }: Need) => role === 'term' || role === 'word';

function readClause(text: string, today: string): Query {
  const periods = findPeriods(text, today);
  // "In the last year" is a period, and does not ask for the latest.
  const undated = periods.reduce(
    (rest, { start, end }) =>
      rest.slice(0, start).padEnd(end) + rest.slice(end),
    text,
  );
  return {
    text,
    whole: text,
    needs: findNeeds(text, periods),
    background: [],
    periods,
    order: orderOf(undated),
    asks: asksOf(text),
  };
}

const subjectsOf = (queries: Query[]) =>
  queries
    .flatMap(({ needs, background }) => [...background, ...needs])
    .filter(isSubject);

const leaningOn = (earlier: Query[], query: Query): Query => ({
  ...query,
  whole: [earlier.at(-1)?.whole ?? [], query.text].flat().join(', '),
  background: [...new Set(subjectsOf(earlier))].filter(
    ({ label }) => !query.needs.some((need) => need.label === label),
  ),
});

const TITLE = /\b(?:Mrs?|Ms|Mx|Miss)\b\.? ?/g;
const NAME = /\p{Lu}\p{Ll}+(?:['’]s?)?/gu;

/** The patient's name is in the question out of courtesy, and says nothing about what is wanted. */
function withoutName(text: string, fullName: string) {
  const names = new Set(fullName.split(/[\s-]+/));
  return text
    .replace(TITLE, '')
    .replace(NAME, (word) => {
      const name = word.replace(/['’]s?$/, '');
      if (!names.has(name)) return word;
      return name === word ? 'the patient' : "the patient's";
    })
    .replace(/(?:the patient )+(?=the patient)/g, '');
}

function parseAlone(question: string, { today, patient }: Setting): Query[] {
  const typed = question
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(-LONGEST_QUERY);
  const plain = withPlainVerbs(
    withoutSlips(withoutName(typed, patient.fullName)),
  );
  const sentences = plain.split(SENTENCE_BREAK);
  const asked = sentences.filter(
    (text) => text.endsWith('?') || OPENS_AS_QUESTION.test(text),
  );
  const premises =
    asked.length > 0 ? sentences.filter((text) => !asked.includes(text)) : [];
  const clauses = (asked.length > 0 ? asked : [plain])
    .flatMap((sentence) => sentence.split(CLAUSE_BREAK))
    .slice(0, MOST_QUERIES)
    .map((clause) => readClause(clause, today));
  const given = premises.map((text) => readClause(text, today));

  // "After the operation, what was…" opens with a setting, not with a question.
  const [opening, next] = clauses;
  if (
    opening &&
    next &&
    opening.asks.size === 0 &&
    plain.includes(`${opening.text}, ${next.text}`) &&
    !OPENS_AS_QUESTION.test(opening.text)
  )
    clauses.splice(0, 2, readClause(`${opening.text}, ${next.text}`, today));
  return clauses.map((clause, i) =>
    leaningOn([...given, ...clauses.slice(0, i)], clause),
  );
}

/** "Why was it stopped?" takes the last subject; "And her potassium?" takes the last way of asking. */
function followOn(previous: Query[], query: Query): Query {
  const hasSubject = query.needs.some(({ role }) => role === 'term');
  if (SAME_AGAIN.test(query.text) && hasSubject)
    return { ...query, order: query.order ?? previous[0]?.order };
  const isOpen = REFERS_BACK.test(query.text) || !query.needs.some(isSubject);
  return isOpen && query.background.length === 0
    ? leaningOn(previous, query)
    : query;
}

/** `previousQuestions` run oldest first. */
export function parseQuestion(
  question: string,
  setting: Setting,
  previousQuestions: string[] = [],
): Query[] {
  return [...previousQuestions.slice(-MOST_QUERIES), question].reduce<Query[]>(
    (previous, text) =>
      parseAlone(text, setting).map((query) => followOn(previous, query)),
    [],
  );
}

/** A subject to read about, as opposed to a question: it is never split and asks for nothing in particular. */
export const parseTopic = (topic: string, today: string): Query => ({
  ...readClause(topic.slice(0, LONGEST_QUERY), today),
  asks: new Set(),
});
