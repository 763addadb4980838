import { isDrugA, usualCourseOf } from '../../drugs/index.ts';
import { SYMPTOM_RELIEF } from '../data/medicine-groups.ts';
import { addDays, daysBetween } from '../reading.ts';
import type { Dated, Medicine, MedicineFact } from '../types.ts';

export type Event = Dated<MedicineFact>;

/** A medicine while its history is being read. */
export type Timeline = Medicine & {
  /** The last fact that showed it being taken. */
  lastUse?: Event;
  /** When a course or a pause ends by itself. */
  endsOn?: string;
  /** The record shows that it is taken for longer than one illness. */
  isLasting: boolean;
  /** The stop was inferred, so later use contradicts nothing. */
  isPresumed: boolean;
};

const USUAL_COURSE_DAYS = 14;
const SYMPTOM_RELIEF_DAYS = 90;

export const belongsTo = (
  drug: Pick<Medicine, 'ingredients' | 'classes'>,
  groups: string[],
) => groups.some((group) => drug.classes.includes(group));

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

function displayName({ name, ingredients }: Event): string {
  const capital = (text: string) => text[0]!.toUpperCase() + text.slice(1);
  const [only, second] = ingredients;
  return only && !second && !name.includes(only)
    ? `${capital(only)} (${name})`
    : capital(name);
}

export function open(fact: Event): Timeline {
  const { ingredients, classes } = fact;
  const since = happenedOn(fact);
  return {
    name: displayName(fact),
    ingredients,
    classes,
    status: 'completed',
    since,
    lastSeen: since,
    sources: [],
    history: [],
    isLasting: false,
    isPresumed: true,
  };
}

/** How long it runs when the text gives no length; undefined for a medicine taken until stopped. */
function usualDays(fact: Event, timeline: Timeline): number | undefined {
  if (timeline.isLasting) return undefined;
  const ids = timeline.ingredients.length
    ? timeline.ingredients
    : timeline.classes.slice(0, 1);
  if (ids.some((id) => usualCourseOf(id) !== 'long')) return USUAL_COURSE_DAYS;
  const isForSymptom =
    fact.route === 'topical' ||
    ids.every((id) => SYMPTOM_RELIEF.some((group) => isDrugA(id, group)));
  return isForSymptom ? SYMPTOM_RELIEF_DAYS : undefined;
}

export function end(
  timeline: Timeline,
  status: Medicine['status'],
  fact: Event,
  reason = fact.reason,
): void {
  const isRepeat =
    timeline.status === status &&
    timeline.history.length > 0 &&
    !timeline.isPresumed;
  if (isRepeat) {
    timeline.reason ??= reason;
    timeline.conflict = undefined;
    return;
  }
  const since = happenedOn(fact);
  Object.assign(timeline, {
    status,
    since,
    reason,
    sources: [fact],
    conflict: undefined,
    isPresumed: false,
  });
  timeline.endsOn =
    status === 'held' && fact.courseDays
      ? addDays(since, fact.courseDays)
      : undefined;
  timeline.history.push(fact);
}

/** Lets a course run out, or a pause of fixed length end. */
export function advance(timeline: Timeline, date: string): void {
  if (!timeline.endsOn || timeline.endsOn >= date) return;
  if (timeline.status === 'held')
    Object.assign(timeline, { status: 'current', reason: undefined });
  else Object.assign(timeline, { status: 'completed', isPresumed: true });
  timeline.since = timeline.endsOn;
  timeline.endsOn = undefined;
}

const sameDose = (a: string, b: string) => parseFloat(a) === parseFloat(b);

function takeDosage(timeline: Timeline, fact: Event): void {
  const [setBy] = timeline.sources;
  const differs =
    fact.dose && timeline.dose && !sameDose(fact.dose, timeline.dose);
  const isOldDose =
    differs &&
    timeline.history
      .slice(0, -1)
      .some(({ dose }) => dose && sameDose(dose, fact.dose!));
  if (
    fact.action === 'taking' &&
    !fact.confirmed &&
    differs &&
    setBy &&
    setBy.action !== 'taking'
  ) {
    if (setBy.entryId === fact.entryId) return;
    if (isOldDose) {
      timeline.conflict = {
        reason: `The dose was changed to ${timeline.dose}, but a later entry gives ${fact.dose}.`,
        sources: [setBy, fact],
      };
      return;
    }
  }
  if (fact.dose || fact.confirmed || fact.action !== 'taking')
    timeline.conflict = undefined;
  if (fact.action !== 'taking' || differs || !setBy) {
    timeline.history.push(fact);
    timeline.sources =
      fact.dose || !setBy
        ? [fact]
        : [fact, ...timeline.sources.filter(({ dose }) => dose).slice(0, 1)];
  } else if (fact.dose && !timeline.dose) timeline.sources = [fact];
  // A change that names no new dose leaves the old one unknown.
  const keepsDose = fact.action !== 'changed' || fact.frequency;
  timeline.dose = fact.dose ?? (keepsDose ? timeline.dose : undefined);
  timeline.frequency = fact.frequency ?? timeline.frequency;
  timeline.route = fact.route ?? timeline.route;
  timeline.indication = fact.indication ?? timeline.indication;
}

/** Records that the medicine is being taken. */
export function use(timeline: Timeline, fact: Event): void {
  const date = happenedOn(fact);
  const [stop] = timeline.sources;
  const wasEnded = timeline.status !== 'current' && !timeline.isPresumed;
  const isOnlyReported = fact.action === 'taking' && !fact.confirmed;
  if (wasEnded && isOnlyReported && stop?.entryId === fact.entryId) return;

  const contradicts =
    wasEnded && isOnlyReported && timeline.status === 'stopped' && stop;
  const conflict: Medicine['conflict'] = contradicts
    ? {
        reason: 'It was stopped, but a later entry shows it as taken.',
        sources: [stop, fact],
      }
    : undefined;
  // Lists are copied forward, so one list alone does not bring a stopped medicine back.
  if (
    conflict &&
    fact.list &&
    (timeline.conflict?.sources[1].entryId ?? fact.entryId) === fact.entryId
  ) {
    timeline.conflict = conflict;
    return;
  }

  const isSeenAgain =
    fact.action !== 'started' &&
    timeline.lastUse &&
    daysBetween(timeline.lastSeen, date) > USUAL_COURSE_DAYS &&
    !timeline.lastUse.courseDays;
  const isShort = fact.ingredients.some((id) => usualCourseOf(id) !== 'long');
  const isListed = fact.list && !(isShort && fact.list === 'discharge');
  if (timeline.status !== 'current') {
    if (timeline.status !== 'held') {
      if (
        fact.action === 'started' ||
        !timeline.history.length ||
        !timeline.isPresumed
      ) {
        Object.assign(timeline, {
          since:
            fact.action === 'taking' &&
            fact.statedDate &&
            fact.statedDate < date
              ? fact.statedDate
              : date,
          sources: [],
        });
        if (fact.action === 'started')
          Object.assign(timeline, {
            dose: undefined,
            frequency: undefined,
            route: undefined,
            indication: undefined,
            isLasting: false,
          });
      }
    } else timeline.since = date;
    Object.assign(timeline, {
      status: 'current',
      reason: undefined,
      endsOn: undefined,
      isPresumed: false,
    });
    timeline.lastUse = undefined;
  }
  timeline.isLasting ||= Boolean(
    fact.longTerm ||
    fact.confirmed ||
    isListed ||
    fact.action === 'changed' ||
    (isSeenAgain && !isShort),
  );
  takeDosage(timeline, fact);
  if (conflict) timeline.conflict = conflict;

  const keepsItsEnd =
    timeline.endsOn &&
    timeline.history.some(({ courseDays }) => courseDays) &&
    !fact.longTerm &&
    !fact.confirmed &&
    fact.action !== 'started';
  const days = fact.courseDays ?? usualDays(fact, timeline);
  if (fact.courseDays !== undefined || !keepsItsEnd)
    timeline.endsOn = days === undefined ? undefined : addDays(date, days);
  timeline.lastSeen = date > timeline.lastSeen ? date : timeline.lastSeen;
  timeline.lastUse = fact;
}
