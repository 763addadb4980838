import {
  GIVEN_ELSEWHERE,
  NEVER_ENDS_QUIETLY,
} from '../data/medicine-groups.ts';
import { daysBetween } from '../reading.ts';
import { IN_USE } from './action.ts';
import { LEFT_OUT_OF_REVIEW } from './doubts.ts';
import { NOT_SYSTEMIC } from './subjects.ts';
import {
  belongsTo,
  end,
  isOnFullList,
  keyOf,
  SHORT_COURSE_DAYS,
  type Event,
  type Timeline,
} from './timeline.ts';

const SHORTEST_FULL_LIST = 3;
const SHORTEST_TRUSTED_LIST = 5;
const SHORTEST_REVIEW = 4;
const SILENCE_BEFORE_REVIEW = 3 * 365;

const isOftenLeftOff = (timeline: Timeline) =>
  ((timeline.route ?? 'oral') !== 'oral' &&
    timeline.usualDays !== SHORT_COURSE_DAYS) ||
  timeline.frequencyFrom?.frequency?.includes('as needed') === true ||
  belongsTo(timeline, NOT_SYSTEMIC);

/** Shows the conflict, and ends the medicine if the omission is trusted or is the second. */
function omit(
  timeline: Timeline,
  sources: [lastUse: Event, list: Event],
  isTrusted: boolean,
  reason: string,
): void {
  if (isTrusted || timeline.conflict?.sources[0] === sources[0]) {
    end(timeline, 'stopped', sources[1], reason);
    timeline.isPresumed = true;
  }
  timeline.conflict = {
    reason:
      'A later medication list leaves it out, and nothing says that it was stopped.',
    sources,
  };
}

/** A tablet left off a discharge list or a long list has ended. Drops, inhalers and injections must be left off twice. */
export function noteOmissions(timelines: Set<Timeline>, entry: Event[]): void {
  const listed = entry.filter(isOnFullList);
  const last = listed.at(-1);
  if (!last || listed.length < SHORTEST_FULL_LIST)
    return noteReview(timelines, entry);
  const keys = new Set(listed.map(keyOf));
  // A list of antibiotics and painkillers holds only what is new.
  const holdsLasting = [...timelines].some(
    (timeline) => keys.has(timeline.key) && timeline.usualDays === undefined,
  );
  if (!holdsLasting) return;
  const discharged = listed.filter(({ list }) => list === 'discharge');
  const kept = new Set((discharged.length ? discharged : entry).map(keyOf));
  for (const timeline of timelines) {
    const { lastUse } = timeline;
    if (
      timeline.status !== 'current' ||
      !lastUse ||
      kept.has(timeline.key) ||
      timeline.ends
    )
      continue;
    if (lastUse.entryId === last.entryId && lastUse.start > last.start)
      continue;
    const isTrusted =
      !isOftenLeftOff(timeline) &&
      (discharged.length > 0 || listed.length >= SHORTEST_TRUSTED_LIST);
    const reason = 'Missing from a later medication list';
    omit(timeline, [lastUse, last], isTrusted, reason);
  }
}

/**
 * Prose that goes through most of the current medicines is a list too, but a looser one.
 * It ends only what has been unseen for years, and was never called long-term.
 */
function noteReview(timelines: Set<Timeline>, entry: Event[]): void {
  const last = entry.findLast(({ action }) => IN_USE.has(action));
  if (!last || entry.length < SHORTEST_REVIEW) return;
  const current = [...timelines].filter(({ status }) => status === 'current');
  const reviewed = current.filter(
    ({ lastUse, since }) =>
      lastUse?.entryId === last.entryId && since < last.date,
  );
  if (reviewed.length < Math.max(SHORTEST_REVIEW, current.length / 2)) return;
  for (const timeline of current) {
    const { lastUse, lastNamed = timeline.lastSeen, isForGood } = timeline;
    if (
      lastUse &&
      !isForGood &&
      !belongsTo(timeline, NEVER_ENDS_QUIETLY) &&
      [lastNamed, lastUse.date].every(
        (date) => daysBetween(date, last.date) > SILENCE_BEFORE_REVIEW,
      )
    )
      omit(
        timeline,
        [lastUse, last],
        !isOftenLeftOff(timeline) && !belongsTo(timeline, GIVEN_ELSEWHERE),
        LEFT_OUT_OF_REVIEW,
      );
  }
}
