import {
  reconcileProblems,
  type DatedFact,
  type MedicineAction,
} from '@clinical-record/clinical/facts';
import { conceptKey, medicineKeys } from '../indexing/terms.ts';
import type { Chart } from '../record/chart.ts';
import { oncePer } from '@clinical-record/clinical/text';
import {
  isKind,
  SAME,
  strengthAmong,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';

const keysOf = oncePer((fact: DatedFact) =>
  fact.kind === 'result' || fact.kind === 'problem'
    ? [conceptKey(fact.id)]
    : medicineKeys(fact),
);

export const termsIn = ({ needs, background }: Query) =>
  [...needs, ...background].filter(({ role }) => role === 'term');

/** Every fact that names one of these needs, oldest first. */
export function factsNaming(chart: Chart, needs: Need[], atLeast = SAME) {
  if (needs.length === 0) return [];
  return chart.facts.filter((fact) => {
    const keys = keysOf(fact);
    return needs.some((need) => strengthAmong(need, keys) >= atLeast);
  });
}

/** Of a sentence that is pasted from note to note, the first and the last say all that there is to know. */
export function withoutRepeats(facts: DatedFact[]) {
  const wordingOf = ({ kind, excerpt, start, sentence }: DatedFact) =>
    `${kind} ${start - sentence.start} ${excerpt}`;
  const oneOfEach = (ordered: DatedFact[]) =>
    new Map(ordered.map((fact) => [wordingOf(fact), fact])).values();
  const ends = new Set([...oneOfEach(facts), ...oneOfEach(facts.toReversed())]);
  return facts.filter((fact) => fact.kind === 'result' || ends.has(fact));
}

export const passageOf = (chart: Chart, fact: DatedFact) => {
  const { passages } = chart.entryById.get(fact.entryId)!;
  return passages.find(({ end }) => end > fact.start) ?? passages.at(-1)!;
};

const EVENTS: [asked: RegExp, actions: MedicineAction[]][] = [
  [/\b(?:restart|resum|reintroduc)/i, ['restarted']],
  [/\b(?:held|hold|paus|withh|suspend)/i, ['held']],
  [/\b(?:switch|swap|replac)/i, ['stopped', 'changed']],
  [
    /\b(?:stop|discontinu|ceas|withdr|no longer)|\bwhy (?:\w+n['’]?t|.*\bnot?\b)/i,
    ['stopped', 'held', 'avoided'],
  ],
  [/\b(?:reduc|increas|lower|rais|halv|doubl|dos[ea])/i, ['changed']],
  [/\bchang/i, ['changed', 'stopped']],
  [
    /\b(?:start|beg[aiu]n|commenc|initiat|introduc|prescrib|why|how long|what .*for\b)/i,
    ['started'],
  ],
];
const ASKS_OF_AN_EVENT = ['reason', 'date', 'yesOrNo'] as const;
const MOST_EVENTS = 4;

/** Whether he has a condition is settled by its diagnosis or its exclusion, and not by each mention in passing. */
function factsThatSettle(chart: Chart, { subject }: Query): DatedFact[] {
  if (!subject || !isKind(subject, 'condition')) return [];
  const facts = factsNaming(chart, [subject]);
  const known = reconcileProblems(facts, chart.today).filter(
    ({ status }) => status !== 'suspected' && status !== 'ruled-out',
  );
  return known.length > 0
    ? known.flatMap(({ sources }) => sources.slice(0, 1)).slice(0, MOST_EVENTS)
    : facts.filter((fact) => fact.kind === 'problem' && fact.denial).slice(-1);
}

/** The starts, changes and stops of a medicine that "why?" or "when?" asks about, however they are worded. */
export function factsThatTell(chart: Chart, query: Query): DatedFact[] {
  if (query.asks.has('yesOrNo') && query.needs.length === 1)
    return factsThatSettle(chart, query);
  const asksWhich =
    query.answerKind === 'medicine' &&
    query.category &&
    (query.subject ?? query.category) === query.category &&
    query.periods.length === 0;
  if (!asksWhich && !ASKS_OF_AN_EVENT.some((ask) => query.asks.has(ask)))
    return [];
  const actions = EVENTS.find(([asked]) => asked.test(query.whole))?.[1] ?? [];
  const drugs = termsIn(query).filter(({ drugs }) => drugs.length > 0);
  const mentions = factsNaming(
    chart,
    asksWhich ? [query.category!] : drugs.slice(0, 1),
    SYNONYM,
  ).filter((fact) => fact.kind === 'medicine');
  const events = mentions.filter(({ action }) => actions.includes(action));
  if (events.length === 0 && !asksWhich && actions.includes('started'))
    return mentions.slice(0, 1);
  if (query.order === 'latest' || /\b(?:now|current)/i.test(query.whole))
    return events.slice(-1);
  return actions.includes('started')
    ? events.slice(0, asksWhich ? MOST_EVENTS : 1)
    : events.slice(-MOST_EVENTS);
}
