import type {
  Dated,
  DatedFact,
  Fact,
  MedicineFact,
} from '../../facts/index.ts';
import { oncePer, type Span } from '../../text/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { DAY_MS } from '../drug-use/days.ts';
import { gestationOnRecord } from '../gestation.ts';
import { factsAbout } from '../record-index.ts';
import { BACKGROUND_TABLE } from './data/backgrounds.ts';
import type { Note } from './note.ts';
import type { Match } from './proximity.ts';
import { signFinder } from './record-signs.ts';
import { isAffirmed } from './standing.ts';
import { cellsOf } from './table.ts';

/** What shows that a sign is there: words of the note, facts of the record, or both. */
export type Evidence = { spans: Span[]; facts: DatedFact[] };

type Background = { days: number; conditions: string[]; drugs: string[] };

const MENTION_DAYS = 180;
/** Mostly taken for good, so even an old mention counts when nothing later speaks of the drug. */
const FOR_LIFE = [
  'anticoagulant',
  'insulin',
  'lithium',
  'clozapine',
  'fludrocortisone',
];
const TAKING = new Set(['started', 'taking', 'changed', 'restarted', 'given']);
const LAST_WORDS = new Set(['mentioned', 'stopped', 'completed']);
const HAD = new Set(['active', 'past', 'resolved']);

const listOf = (cell = '') => (cell ? cell.split(', ') : []);

export const BACKGROUNDS = new Map<string, Background>(
  cellsOf(BACKGROUND_TABLE).map(([name, days, conditions, drugs]) => [
    name!,
    {
      days: days === 'always' ? Infinity : Number(days),
      conditions: listOf(conditions),
      drugs: listOf(drugs),
    },
  ]),
);

const signsOnRecord = signFinder(
  [...BACKGROUNDS.values()]
    .flatMap(({ conditions }) => conditions)
    .filter((name) => !conceptOf(name)),
);

const isAmong = (
  drug: { ingredients: string[]; classes: string[] },
  wanted: string[],
) => [...drug.ingredients, ...drug.classes].some((id) => wanted.includes(id));

const isLongPast = (note: Note, match: Match) =>
  note.assertionOf(match).historical ||
  note
    .findBeside('long before', match)
    .some((cue) => cue.start >= match.end && note.sharesPhrase(cue, match));

function inNote(note: Note, { days, conditions, drugs }: Background): Span[] {
  const told = conditions
    .flatMap(note.find)
    .filter(
      (match) => isAffirmed(note, match) && !note.assertionOf(match).uncertain,
    )
    .filter((match) => days === Infinity || !isLongPast(note, match));
  // A medicine stopped or held today, perhaps because of this very illness, is still in the body.
  const isInUse = (fact: Fact) =>
    fact.kind === 'medicine' &&
    isAmong(fact, drugs) &&
    (TAKING.has(fact.action) ||
      fact.action === 'held' ||
      fact.action === 'mentioned' ||
      (fact.action === 'stopped' &&
        /^stop\b/i.test(
          note.text.slice(fact.sentence.start, fact.start).trim(),
        )));
  return [
    ...told.map(note.spanOf),
    ...note.facts.filter(isInUse).map(({ start, end }) => ({ start, end })),
  ];
}

/** Each drug's latest bare mention or ending, oldest first. */
const lastWordsOnDrugs = oncePer((facts: DatedFact[]) => {
  const latest = new Map<string, Dated<MedicineFact>>();
  for (const fact of facts) {
    if (fact.kind !== 'medicine' || !LAST_WORDS.has(fact.action)) continue;
    latest.delete(fact.name);
    latest.set(fact.name, fact);
  }
  return [...latest.values()];
});

function inRecord(note: Note, { days, conditions, drugs }: Background) {
  const { facts, medicines, today, entries = [] } = note.context;
  const isWithin = (date: string, limit: number) =>
    limit === Infinity ||
    Date.parse(today) - Date.parse(date) <= limit * DAY_MS;
  const problem = factsAbout(facts, conditions).findLast(
    (fact) =>
      fact.kind === 'problem' &&
      HAD.has(fact.status) &&
      isWithin(fact.statedDate ?? fact.date, days),
  );
  const medicine = medicines.find(
    (each) =>
      isAmong(each, drugs) &&
      (each.status === 'current' ||
        isWithin(each.since, days === Infinity ? 30 : days)),
  );
  // "Mechanical valve, warfarin" never says that the drug is taken, and nothing says otherwise.
  const last =
    drugs.length === 0 || medicines.some((each) => isAmong(each, drugs))
      ? undefined
      : lastWordsOnDrugs(facts).findLast((fact) => isAmong(fact, drugs));
  const mention =
    last?.action === 'mentioned' &&
    isWithin(last.date, isAmong(last, FOR_LIFE) ? Infinity : MENTION_DAYS)
      ? last
      : undefined;
  const implied = conditions.includes('pregnancy')
    ? gestationOnRecord(note.context)
    : signsOnRecord(entries).findLast(
        ({ id, date }) => conditions.includes(id) && isWithin(date, days),
      );
  return [problem ?? implied, medicine?.sources[0] ?? mention].filter(
    (fact) => fact !== undefined,
  );
}

export function findBackground(note: Note, background: Background): Evidence {
  return { spans: inNote(note, background), facts: inRecord(note, background) };
}
