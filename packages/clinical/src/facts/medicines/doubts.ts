import { NEVER_ENDS_QUIETLY } from '../data/medicine-groups.ts';
import { daysBetween } from '../reading.ts';
import type { Medicine } from '../types.ts';
import { IN_USE } from './action.ts';
import { formsMeant } from './forms.ts';
import { subjectsOf } from './subjects.ts';
import { doSameJob } from './switches.ts';
import {
  belongsTo,
  end,
  isActive,
  keyOf,
  open,
  type Event,
  type Timeline,
} from './timeline.ts';

/** How long the record must go on, and how many other medicines it must show in use, before silence means an end. */
const SILENCE = {
  end: { days: 90, others: 1 },
  doubt: { days: 730, others: 3 },
  unclear: { days: 1095, others: 3 },
};

const DAYS_TO_OUTLIVE = 365;
const ADDS = /\b(?:add\w*|alongside|as well|on top|plus)\b/i;

const PRESUMED_STOPPED =
  'Presumed stopped: its last mention is unclear, and it has not been recorded since';

/** Off the list of current medicines, but not safe to forget. */
export const mayStillBeTaken = ({ status, reason }: Medicine) =>
  status === 'stopped' && reason === PRESUMED_STOPPED;

const isDoubt = (leaning = ''): leaning is keyof typeof SILENCE =>
  leaning in SILENCE;

/**
 * A mention that leans to use counts as use, but never undoes a stated stop.
 * It lists a new medicine only if that is called long-term, or an earlier entry has named it.
 */
export function asLeaning(
  timelines: Set<Timeline>,
  fact: Event,
  namedEarlier: Set<string>,
): Event {
  const { leaning, action, longTerm } = fact;
  if (leaning !== 'use' && leaning !== 'company') return fact;
  const forms = [...timelines].filter(({ key }) => key === keyOf(fact));
  const isNew =
    leaning === 'use' &&
    forms.every(({ isPresumed }) => isPresumed) &&
    (longTerm ??
      (namedEarlier.has(keyOf(fact)) && open(fact).usualDays === undefined));
  const isTaken = forms.some(
    (form) =>
      (isActive(form) || (form.isPresumed && form.lastUse)) &&
      (action !== 'given' || form.isLasting),
  );
  return isNew || isTaken ? { ...fact, action: 'taking' } : fact;
}

/** Keeps, for each medicine in use, a last mention that may have ended it. */
export function noteDoubt(
  timelines: Set<Timeline>,
  fact: Event,
  entry: Event[],
): void {
  const { leaning, action, entryId } = fact;
  const forms = [...timelines].filter(
    (timeline) => timeline.key === keyOf(fact) && isActive(timeline),
  );
  const meant =
    fact.isClass && leaning
      ? subjectsOf(timelines, fact, entry)
      : formsMeant(forms, fact);
  for (const form of meant) {
    const isInUse = IN_USE.has(action);
    const isSeenSince =
      form.doubt?.entryId !== entryId &&
      (action === 'given' ||
        (action === 'mentioned' && !leaning && form.doubt?.leaning !== 'end'));
    if (isInUse || isSeenSince) form.doubt = undefined;
    if (!isDoubt(leaning)) continue;
    const isBesideUse = !isInUse && form.lastUse?.entryId === entryId;
    const isTooSlight =
      (leaning !== 'end' && isBesideUse) ||
      (leaning === 'unclear' &&
        (form.doubt !== undefined || belongsTo(form, NEVER_ENDS_QUIETLY)));
    if (!isTooSlight && form.doubt?.leaning !== 'end') form.doubt = fact;
  }
}

/** The same entry brought in another medicine for the job, and a year on only that one is spoken of. */
function isOutlived(doubt: Event, events: Event[]): boolean {
  const uses = events.filter(
    (fact) => IN_USE.has(fact.action) && keyOf(fact) !== keyOf(doubt),
  );
  return uses.some((successor) => {
    if (successor.entryId !== doubt.entryId || !doSameJob(successor, doubt))
      return false;
    const [first, ...later] = uses.filter(
      (fact) => keyOf(fact) === keyOf(successor),
    );
    return (
      first === successor &&
      !ADDS.test(successor.excerpt) &&
      later.some(({ date }) => daysBetween(doubt.date, date) > DAYS_TO_OUTLIVE)
    );
  });
}

/** After such a mention, the medicine has ended if its entry starts another for the job, or the record goes on without it. */
export function settleDoubt(timeline: Timeline, events: Event[]): void {
  const { doubt, lastUse } = timeline;
  const leaning = doubt?.leaning;
  if (!doubt || !isDoubt(leaning) || !lastUse) return;
  if (timeline.status !== 'current') return;
  const others = events.filter(
    (fact) =>
      fact.date >= doubt.date &&
      IN_USE.has(fact.action) &&
      keyOf(fact) !== timeline.key,
  );
  const { days, others: needed } = SILENCE[leaning];
  const later = others.filter(
    ({ date }) => daysBetween(doubt.date, date) >= days,
  );
  const isReplaced = others.some(
    (fact) =>
      fact.entryId === doubt.entryId &&
      fact.action === 'started' &&
      !IN_USE.has(doubt.action) &&
      leaning !== 'unclear' &&
      fact.classes[0] === timeline.classes[0],
  );
  const hasEnded =
    isReplaced ||
    isOutlived(doubt, events) ||
    new Set(later.map(keyOf)).size >= needed;
  if (hasEnded) end(timeline, 'stopped', doubt, PRESUMED_STOPPED);
  const [earlier, after] =
    doubt === lastUse ? [doubt, later[0]] : [lastUse, doubt];
  if (after && (hasEnded || leaning === 'end'))
    timeline.conflict = {
      reason:
        'Its last mention may mean that it has ended, but does not plainly say so.',
      sources: [earlier, after],
    };
}
