import { classesOf, findDrugs, usualCourseOf } from '../../drugs/index.ts';
import {
  mayStillBeTaken,
  type Dated,
  type DatedFact,
  type Medicine,
  type MedicineFact,
} from '../../facts/index.ts';
import type { SafetyContext } from '../types.ts';
import { dayOf, daysSince } from './days.ts';
import { reviseAction } from './revise-action.ts';
import { surroundingsOf } from './ruled-out.ts';
import { describeDrug, isAny, useInRecord, type Use } from './use.ts';

const YEAR_DAYS = 365;
const STALE = { days: 730, laterEntries: 3 };
/** Mostly taken for a few days, so a lapsed one is believed to have ended. */
const PASSING_RELIEF = [
  'nsaid',
  'paracetamol',
  'codeine',
  'dihydrocodeine',
  'antihistamine',
  'systemic corticosteroid',
];
const SELDOM_FOR_YEARS = [
  'opioid',
  'benzodiazepine',
  'z-drug',
  'antiemetic',
  'heparin product',
];
const MONITORED =
  /^(?:lithium|digoxin|tacrolimus|ciclosporin|phenytoin|valproate|carbamazepine|clozapine|theophylline) level$/;
const KEPT_ON =
  /repeat|refill|regular|long.term|maintenance|continu|stable|doing well|remains/i;
const TAKEN_AS_A_COURSE = ['antibiotic', 'antifungal', 'antiviral'];
const WHEN_NEEDED = /\b(?:prn|(?:as|when) (?:needed|required))\b/i;
const FOR_AN_EPISODE = /\b(?:after|post.?op)\b/i;
const FOR_GOOD = /long.term|lifelong|prophyla|maintenance|suppress/i;

const ONCE = /\b(?:single|one.off|stat) dose\b/i;
const DEPOT =
  /\b(?:depot|monthly|long.acting|sublocade|buvidal|brixadi|vivitrol)\b/i;
const ACTS_FOR_DAYS = { depot: 45, antibody: 180 };

/** A single dose that is still at work. */
const isStillActing = (
  { action, excerpt, classes, date }: Dated<MedicineFact>,
  today: string,
) =>
  action === 'given' &&
  ((DEPOT.test(excerpt) && daysSince(date, today) <= ACTS_FOR_DAYS.depot) ||
    (classes.includes('immunosuppressive biologic') &&
      daysSince(date, today) <= ACTS_FOR_DAYS.antibody));

const INR_ON_WARFARIN = 2;
const DOSED_BY_INR = /\b(?:dose|dosing|range|target|therapeutic|clinic)\b/i;

/** "INR 2.6, same dose" need not name the drug. */
const showsWarfarin = (fact: DatedFact) =>
  fact.kind === 'result' &&
  fact.id === 'inr' &&
  fact.value >= INR_ON_WARFARIN &&
  DOSED_BY_INR.test(fact.excerpt);

/** From the drug's name up to the next drug: in "X bd plus Y prn", X is regular. */
function ownWords({ excerpt, start, sentence }: Dated<MedicineFact>) {
  const at = start - sentence.start;
  const drugs = findDrugs(excerpt);
  const isFirst = !drugs.some(({ end }) => end <= at);
  return excerpt.slice(
    isFirst ? 0 : at,
    drugs.find((other) => other.start > at)?.start,
  );
}

/** Last seen being taken, with no length given and no word of a stop. */
function hasOnlyLapsed({ status, sources: [last] }: Medicine, use: Use) {
  if (status !== 'completed' || !last || last.courseDays) return false;
  if (!['started', 'taking', 'changed', 'restarted'].includes(last.action))
    return false;
  if (isAny(use, TAKEN_AS_A_COURSE)) return FOR_GOOD.test(last.excerpt);
  return (
    KEPT_ON.test(last.excerpt) ||
    (last.action === 'taking' &&
      !FOR_AN_EPISODE.test(last.excerpt) &&
      !WHEN_NEEDED.test(ownWords(last)) &&
      !isAny(use, [...PASSING_RELIEF, 'benzodiazepine']))
  );
}

function isBareName(fact: Dated<MedicineFact>, today: string) {
  if (fact.action !== 'mentioned' || ONCE.test(fact.excerpt)) return false;
  const drugs = findDrugs(fact.excerpt);
  const own = drugs.find(({ name }) => name.toLowerCase() === fact.name);
  const sentence = { start: 0, end: fact.excerpt.length };
  return (
    own &&
    reviseAction(
      fact,
      surroundingsOf(fact.excerpt, own, sentence, drugs),
      today,
    ) === 'mentioned'
  );
}

/**
 * The current medicines, and long-term drugs that the entries leave in doubt:
 * too uncertain for a medication list, but not for a safety check.
 */
export function usesInRecord({
  medicines,
  facts,
  today,
}: SafetyContext): Use[] {
  const isRecent = (date: string) => daysSince(date, today) <= YEAR_DAYS;
  const listed = medicines.map((medicine) => ({
    medicine,
    use: useInRecord(medicine),
  }));
  const lastWords = new Map<string, Dated<MedicineFact>>();
  const classWords = new Map<string, Dated<MedicineFact>>();
  const levels = new Map<string, DatedFact>();
  const dates = new Set<string>();
  for (const fact of facts) {
    if (fact.kind === 'result' && MONITORED.test(fact.id))
      levels.set(fact.id.split(' ')[0]!, fact);
    if (showsWarfarin(fact)) levels.set('warfarin', fact);
    if (fact.kind !== 'medicine') continue;
    if (fact.isClass) {
      classWords.set(fact.classes[0]!, fact);
      if (fact.action === 'stopped' || fact.action === 'completed')
        for (const [key, { classes }] of lastWords)
          if (classes.includes(fact.classes[0]!)) lastWords.delete(key);
      continue;
    }
    lastWords.set(fact.ingredients.join(), fact);
    dates.add(fact.date);
  }
  const isStale = (lastSeen: string) =>
    daysSince(lastSeen, today) > STALE.days &&
    lastSeen < ([...dates].at(-STALE.laterEntries) ?? '');
  const mayGoOn = ({ date, courseDays, classes }: Dated<MedicineFact>) =>
    isRecent(date) ||
    (!isStale(date) &&
      !courseDays &&
      !classes.some((id) => SELDOM_FOR_YEARS.includes(id)));
  for (const { ingredients } of medicines) {
    lastWords.delete(ingredients.join());
    levels.delete(ingredients.join());
  }

  const doubtful = [
    ...[...levels]
      .filter(([, fact]) => isRecent(fact.date))
      .map(([name, fact]) => ({
        ...describeDrug(
          { name, ingredients: [name], classes: [...classesOf(name)] },
          '',
        ),
        spans: [],
        facts: [fact],
      })),
    ...[...lastWords.values()]
      .filter(
        (fact) =>
          isStillActing(fact, today) ||
          (mayGoOn(fact) && isBareName(fact, today)),
      )
      .map((fact) => ({
        ...describeDrug(fact, fact.excerpt),
        spans: [],
        facts: [fact],
      }))
      .filter((use) => !isAny(use, PASSING_RELIEF)),
  ].filter(({ ingredients }) =>
    ingredients.every((id) => usualCourseOf(id) === 'long'),
  );
  const lapsed = listed
    .filter(
      ({ medicine, use }) =>
        mayStillBeTaken(medicine) ||
        (medicine.status === 'completed' &&
          isStillActing(medicine.sources[0]!, today)) ||
        (!isStale(medicine.lastSeen) && hasOnlyLapsed(medicine, use)),
    )
    .map(({ use }) => use);
  // "Takes a blood thinner", in a record that never says which.
  const unnamed = [...classWords]
    .filter(
      ([id, { action, date }]) =>
        action === 'taking' &&
        isRecent(date) &&
        usualCourseOf(id) === 'long' &&
        !medicines.some(({ classes }) => classes.includes(id)),
    )
    .map(([, fact]) => ({
      ...describeDrug(fact, fact.excerpt),
      spans: [],
      facts: [fact],
    }));
  return [
    ...listed
      .filter(({ medicine }) => medicine.status === 'current')
      .map(({ medicine: { lastSeen }, use }) =>
        isStale(lastSeen)
          ? {
              ...use,
              label: `${use.label} (last recorded ${dayOf(lastSeen)})`,
              isStale: true,
            }
          : use,
      ),
    ...[...lapsed, ...unnamed, ...doubtful].map((use): Use => ({
      ...use,
      label: `${use.label} (if still taken)`,
      intent: 'ongoing',
    })),
  ];
}
