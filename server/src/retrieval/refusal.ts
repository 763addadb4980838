import type { Chart } from '../record/chart.ts';
import { allergiesAsked, asksAboutAllergy } from './allergies-asked.ts';
import type { Evidence, Inquiry } from './evidence.ts';
import { factsBehind, type FactAnswer } from './fact-answer.ts';
import { mentionOf } from './match-sentence.ts';
import type { AnswerKind } from './question/kind-asked.ts';
import { isBroad, isTechnical, type Need } from './question/need.ts';
import { subjectsOf } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';
import { isMissing, lackOf, NAMED } from './support.ts';

export const EMPTY_RECORD = 'Nothing is recorded for this patient yet.';
const NOTHING_NEAR = 'Nothing in the record bears on this question.';
const UNRECORDED_ALLERGY = 'An allergy may be unrecorded: ask the patient.';
const UNKNOWN_TERM = 'If it goes by another name, ask again with that.';
const WANTED: Partial<Record<AnswerKind, string>> = {
  dose: 'gives no dose',
  quantity: 'gives no figure',
  level: 'gives no level',
  result: 'gives no result',
  reaction: 'tells of no reaction',
  medicine: 'does not name the medicine',
  name: 'gives no name',
  age: 'gives no age',
  size: 'gives no size',
};
const MOST_NAMED = 4;

const listed = (needs: Need[], type: 'conjunction' | 'disjunction') =>
  new Intl.ListFormat('en-GB', { type }).format(
    needs.slice(0, MOST_NAMED).map(({ label }) => `"${label}"`),
  );

const notMentioned = (needs: Need[]) =>
  `The record does not mention ${listed(needs, 'disjunction')}.`;

function describeGap({ query, hits }: Inquiry) {
  const subjects = subjectsOf(query);
  if (subjects.length === 0) return NOTHING_NEAR;
  const missing = subjects.filter((need) => isMissing(need, hits));
  if (missing.length > 0) {
    const names = missing.filter(isTechnical);
    const isUnknown = ({ role }: Need) => role === 'word';
    return (
      notMentioned(names.length > 0 ? names : missing) +
      (names.some(isUnknown) ? ` ${UNKNOWN_TERM}` : '')
    );
  }

  const period = query.needs.find(({ role }) => role === 'period');
  const wanted =
    (query.answerKind && WANTED[query.answerKind]) ?? 'does not answer this';
  return `The record mentions ${listed(subjects, 'conjunction')}, but ${wanted}${period ? ` for ${period.label}` : ''}.`;
}

/** What an answer must own up to: that it has only the Hb of "Hb and ferritin?", or only a test for the disease. */
export function caveatsOn({ query, hits, keySentences }: Inquiry): string[] {
  const { subject, alongside, asked, needs } = query;
  const isNamed = (hit: Hit) =>
    lackOf({ ...mentionOf(hit, subject)!, isSpokenTo: false }) <= NAMED;
  const missing = alongside.filter((need) => isMissing(need, hits));
  const told = hits.filter(({ sentence }) => keySentences.includes(sentence));
  const unlinked = needs.filter(
    (need) =>
      ![subject, asked, ...alongside].includes(need) &&
      isTechnical(need) &&
      !isBroad(need) &&
      query.order !== 'trend' &&
      told.every((hit) => lackOf(mentionOf(hit, need)!) === 1),
  );
  return [
    ...(unlinked.length > 0
      ? [`The record does not link this to ${listed(unlinked, 'disjunction')}.`]
      : []),
    ...(subject && !isBroad(subject) && !hits.some(isNamed)
      ? [
          `The record does not name "${subject.label}" itself; this is the nearest that it has.`,
        ]
      : []),
    ...(missing.length > 0 ? [notMentioned(missing)] : []),
  ];
}

function hasAnswer(chart: Chart, answer: FactAnswer) {
  switch (answer.kind) {
    case 'summary':
    case 'allergies':
    case 'age':
      return true;
    case 'events':
      return answer.entries.length > 0;
    case 'problems':
      return chart.facts.some(({ kind }) => kind === 'problem');
    default:
      return factsBehind(chart, answer).length > 0;
  }
}

/** What the record lacks to answer one query, if anything. */
export function gapIn(inquiry: Inquiry, chart: Chart): string | undefined {
  const { query, fromFacts, keySentences } = inquiry;
  const isAnswered =
    (fromFacts && hasAnswer(chart, fromFacts)) ||
    keySentences.length > 0 ||
    allergiesAsked(chart, query).length > 0;
  if (isAnswered) return undefined;
  // Silence about an allergy must not be read as its absence.
  return (
    describeGap(inquiry) +
    (asksAboutAllergy(query) ? ` ${UNRECORDED_ALLERGY}` : '')
  );
}

/** Why a question must be refused, or nothing when the record answers at least a part of it. */
export function refusalOf(
  evidence: Evidence,
  chart: Chart,
): string | undefined {
  if (chart.entries.length === 0 && chart.allergies.length === 0)
    return EMPTY_RECORD;
  const gaps = evidence.inquiries.map((inquiry) => gapIn(inquiry, chart));
  // "What did the scan show, and when was it?" falls with its first clause.
  const standsAlone = ({ query }: Inquiry, i: number) =>
    i === 0 ||
    (query.subject?.role === 'term' && query.needs.includes(query.subject));
  const isAnswered = evidence.inquiries.some(
    (inquiry, i) => !gaps[i] && standsAlone(inquiry, i),
  );
  return isAnswered ? undefined : [...new Set(gaps)].filter(Boolean).join(' ');
}
