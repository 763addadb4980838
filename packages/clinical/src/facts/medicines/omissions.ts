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

const isOftenLeftOff = (timeline: Timeline) =>
  ((timeline.route ?? 'oral') !== 'oral' &&
    timeline.usualDays !== SHORT_COURSE_DAYS) ||
  timeline.frequencyFrom?.frequency?.includes('as needed') === true ||
  belongsTo(timeline, NOT_SYSTEMIC);

/** A tablet left off a discharge list or a long list has ended. Drops, inhalers and injections must be left off twice. */
export function noteOmissions(timelines: Set<Timeline>, entry: Event[]): void {
  const listed = entry.filter(isOnFullList);
  const last = listed.at(-1);
  if (!last || listed.length < SHORTEST_FULL_LIST) return;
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
    if (isTrusted || timeline.conflict?.sources[0] === lastUse) {
      end(timeline, 'stopped', last, 'Missing from a later medication list');
      timeline.isPresumed = true;
    }
    timeline.conflict = {
      reason:
        'A later medication list leaves it out, and nothing says that it was stopped.',
      sources: [lastUse, last],
    };
  }
}
