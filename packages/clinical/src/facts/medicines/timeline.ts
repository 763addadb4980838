import { brandSpellingOf, usualCourseOf } from '../../drugs/index.ts';
import {
  TAKEN_FOR_A_WHILE,
  TAKEN_FOR_MONTHS,
  TAKEN_FOR_YEARS,
} from '../data/medicine-groups.ts';
import { addDays } from '../reading.ts';
import type { Dated, Medicine, MedicineFact } from '../types.ts';

export type Event = Dated<MedicineFact>;

/** A medicine while its history is being read. */
export type Timeline = Omit<Medicine, 'dose' | 'frequency' | 'sources'> & {
  /** Its ingredients or class. Forms that are taken side by side share it. */
  key: string;
  /** How long it usually runs when the text gives no length; undefined when it is taken until stopped. */
  usualDays?: number;
  /** The last fact that showed it being taken. */
  lastUse?: Event;
  /** A mention since then that may have ended it. */
  doubt?: Event;
  /** The facts that gave the present dose and frequency. */
  doseFrom?: Event;
  frequencyFrom?: Event;
  /** When a course or a pause ends by itself, and whether the text said so. */
  ends?: { on: string; isStated: boolean };
  /** The record shows that it is taken for longer than one illness. */
  isLasting: boolean;
  /** Only its being seen in several entries shows that, so years of silence end it. */
  mayLapse?: boolean;
  /** Its end was inferred, so later use contradicts nothing. */
  isPresumed: boolean;
};

/** The status that each ending action leaves. */
export const ENDS: Record<string, Medicine['status']> = {
  held: 'held',
  stopped: 'stopped',
  'not-taking': 'stopped',
  completed: 'completed',
};
export const isActive = ({ status }: Timeline) =>
  status === 'current' || status === 'held';

export const SHORT_COURSE_DAYS = 14;
const ONE_ILLNESS_DAYS = 90;
export const MONTHS_OF_TREATMENT_DAYS = 365;
const ACTS_ON_ITS_DATE = new Set([
  'started',
  'restarted',
  'changed',
  'given',
  'held',
  'stopped',
  'completed',
  'past',
]);

/** When it happened: a letter that recounts a start in 2019 speaks of 2019. */
export function happenedOn({ statedDate, date, action }: Event): string {
  return statedDate &&
    ACTS_ON_ITS_DATE.has(action) &&
    statedDate < date &&
    !date.startsWith(statedDate)
    ? statedDate
    : date;
}

const INITIALS = /\b(?:[b-df-hj-np-tv-xz]+|[ae])\d*\b(?<!'s|\bst)/g;
const upper = (text: string) => text.toUpperCase();

export const keyOf = ({ ingredients, classes }: Event) =>
  ingredients.length > 1
    ? ingredients.toSorted().join('+')
    : (ingredients[0] ?? classes[0]!);

function capital(name: string) {
  const written = brandSpellingOf(name) ?? name.replace(INITIALS, upper);
  return upper(written[0]!) + written.slice(1);
}

export function displayName({
  name,
  ingredients: [only, second],
}: Event): string {
  if (!only || second || name.includes(only)) return capital(name);
  return only.startsWith(name)
    ? capital(only)
    : `${capital(only)} (${capital(name)})`;
}

export const isOnFullList = ({ list }: Event) =>
  list === 'discharge' || list === 'complete';

export const belongsTo = (
  { classes, ingredients }: Pick<Medicine, 'classes' | 'ingredients'>,
  groups: string[],
) => groups.some((id) => classes.includes(id) || ingredients.includes(id));

function usualDaysOf(fact: Event): number | undefined {
  const { isClass, classes, ingredients, route, dose } = fact;
  const ids = isClass ? classes.slice(0, 1) : ingredients;
  const isAmong = (groups: string[]) => belongsTo(fact, groups);
  const isPatch = route === 'transdermal';
  if (isPatch && ids.some((id) => usualCourseOf(id) === 'once'))
    return ONE_ILLNESS_DAYS;
  if (ids.some((id) => usualCourseOf(id) !== 'long')) return SHORT_COURSE_DAYS;
  if (isAmong(TAKEN_FOR_MONTHS)) return MONTHS_OF_TREATMENT_DAYS;
  const isSteroidCream =
    dose?.endsWith('%') && classes.includes('corticosteroid');
  if (route === 'topical' || isSteroidCream) return ONE_ILLNESS_DAYS;
  return isAmong(TAKEN_FOR_A_WHILE) &&
    !isAmong(TAKEN_FOR_YEARS) &&
    route !== 'eye drops'
    ? ONE_ILLNESS_DAYS
    : undefined;
}

export function open(fact: Event): Timeline {
  const since = happenedOn(fact);
  return {
    key: keyOf(fact),
    name: displayName(fact),
    ingredients: fact.ingredients,
    classes: fact.classes,
    status: 'completed',
    since,
    lastSeen: since,
    history: [],
    usualDays: usualDaysOf(fact),
    isLasting: false,
    isPresumed: true,
  };
}

export function decideBy({ history }: Timeline, fact: Event): void {
  if (history.at(-1) !== fact) history.push(fact);
}

/** A pause of set length ends in use. That of a course, or of a medicine never seen in use, lapses. */
function endOfPause(
  { since, isLasting, usualDays }: Timeline,
  { courseDays }: Event,
): Timeline['ends'] {
  if (courseDays && (isLasting || usualDays === undefined))
    return { on: addDays(since, courseDays), isStated: true };
  const days = usualDays ?? MONTHS_OF_TREATMENT_DAYS;
  return isLasting ? undefined : { on: addDays(since, days), isStated: false };
}

export function end(
  timeline: Timeline,
  status: Medicine['status'],
  fact: Event,
  reason = fact.reason,
): void {
  const hasRunItsCourse =
    timeline.status === 'completed' &&
    timeline.lastUse?.courseDays !== undefined &&
    !reason;
  timeline.conflict = undefined;
  if (hasRunItsCourse || (timeline.status === status && !timeline.isPresumed)) {
    timeline.reason ??= reason;
    return;
  }
  const since = happenedOn(fact);
  Object.assign(timeline, {
    status,
    since,
    reason,
    isPresumed: false,
  });
  timeline.ends = status === 'held' ? endOfPause(timeline, fact) : undefined;
  decideBy(timeline, fact);
}

function reachMaintenance(timeline: Timeline, date: string): void {
  const { doseFrom, frequencyFrom } = timeline;
  if (!doseFrom?.maintenance) return;
  const {
    afterDays,
    dose = doseFrom.dose,
    frequency = doseFrom.frequency,
  } = doseFrom.maintenance;
  if (addDays(happenedOn(doseFrom), afterDays) > date) return;
  timeline.doseFrom = { ...doseFrom, dose, frequency, maintenance: undefined };
  if (frequencyFrom === doseFrom || (frequency && !frequencyFrom))
    timeline.frequencyFrom = timeline.doseFrom;
}

/** Lets a loading dose or a course run out, or a pause of fixed length end. */
export function advance(timeline: Timeline, date: string): void {
  if (timeline.status === 'current') reachMaintenance(timeline, date);
  if (!timeline.ends || timeline.ends.on >= date) return;
  const wasHeld = timeline.status === 'held' && timeline.ends.isStated;
  timeline.status = wasHeld ? 'current' : 'completed';
  timeline.reason =
    wasHeld || timeline.ends.isStated
      ? undefined
      : 'Presumed finished: usually a short course, and not mentioned since';
  timeline.isPresumed = !wasHeld;
  timeline.since = timeline.ends.on;
  timeline.ends = undefined;
}
