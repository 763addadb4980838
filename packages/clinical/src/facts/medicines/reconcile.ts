import { IN_USE } from './action.ts';
import { ONE_AT_A_TIME } from '../data/medicine-groups.ts';
import type { DatedFact, Medicine } from '../types.ts';
import { asLeaning, noteDoubt, settleDoubt } from './doubts.ts';
import { noteOmissions } from './omissions.ts';
import {
  advance,
  belongsTo,
  end,
  ENDS,
  happenedOn,
  isActive,
  keyOf,
  type Event,
  type Timeline,
} from './timeline.ts';
import { endsOnlyIfTaken, NOT_SYSTEMIC, subjectsOf } from './subjects.ts';
import { noteDose, use } from './use.ts';

type Timelines = Set<Timeline>;

const STATUS_ORDER = ['current', 'held', 'stopped', 'completed'];
const MAY_LEAD_TO_USE = new Set([
  'mentioned',
  'considered',
  'planned',
  'given',
]);

/** Bisoprolol does not take the place of timolol drops, nor a nasal spray that of an ointment. */
const actAlike = (a: Timeline, b: Timeline) =>
  belongsTo(a, ['eye drops']) === belongsTo(b, ['eye drops']) &&
  (!belongsTo(a, ['nasal steroid']) ||
    (a.route === 'topical') === (b.route === 'topical'));

/** A new statin ends the old one, and a combination its own ingredient, unless the same entry shows both being taken. */
function displace(timelines: Timelines, timeline: Timeline, fact: Event): void {
  const groups = ONE_AT_A_TIME.filter((group) =>
    belongsTo(timeline, group),
  ).flat();
  if (fact.replaces) groups.push(fact.classes[0]!);
  const isHeldIn = (other: Timeline) =>
    other.usualDays === undefined &&
    timeline.usualDays === undefined &&
    !belongsTo(other, NOT_SYSTEMIC) &&
    timeline.ingredients.includes(other.key);
  for (const other of timelines) {
    if (other.key === timeline.key || !isActive(other)) continue;
    if (!belongsTo(other, groups) && !isHeldIn(other)) continue;
    if (!actAlike(other, timeline)) continue;
    const isTakenToo =
      other.lastUse?.entryId === fact.entryId && other.doubt !== other.lastUse;
    if (isTakenToo && !fact.replaces) continue;
    end(other, 'stopped', fact, `${timeline.name} appears to have replaced it`);
    other.isPresumed = true;
    if (!fact.replaces)
      other.conflict = {
        reason:
          'A medicine of the same kind was started, and nothing says that this one was stopped.',
        sources: [other.lastUse ?? other.history[0]!, fact],
      };
  }
}

/** One that takes over from a long-term antiviral, laxative or the like is long-term too. */
function inheritTerm(timelines: Timelines, fact: Event): Event {
  const takesOver =
    fact.action === 'started' &&
    fact.courseDays === undefined &&
    [...timelines].some(
      ({ isLasting, status, classes, history }) =>
        isLasting &&
        status === 'stopped' &&
        classes[0] === fact.classes[0] &&
        history.at(-1)!.entryId === fact.entryId,
    );
  return takesOver ? { ...fact, longTerm: true } : fact;
}

function apply(timelines: Timelines, fact: Event, entry: Event[]): void {
  const status = endsOnlyIfTaken(fact) ? 'stopped' : ENDS[fact.action];
  const isEarlier = fact.action === 'past' || fact.action === 'given';
  if (!status && !isEarlier && !IN_USE.has(fact.action)) return;

  for (const timeline of subjectsOf(timelines, fact, entry)) {
    if (status) {
      if (isActive(timeline) || !endsOnlyIfTaken(fact))
        end(timeline, status, fact);
    } else if (fact.isFormer && isActive(timeline)) {
      end(timeline, 'stopped', fact);
      timeline.isPresumed = fact.statedDate !== undefined;
    } else if (isEarlier) {
      if (fact.action === 'given' && !fact.statedDate) noteDose(timeline, fact);
      if (timeline.history.length) continue;
      end(timeline, fact.action === 'past' ? 'stopped' : 'completed', fact);
      Object.assign(timeline, {
        doseFrom: fact,
        route: fact.route,
        isPresumed: true,
      });
    } else {
      const wasActive = isActive(timeline);
      use(timeline, inheritTerm(timelines, fact));
      if (!wasActive && timeline.status === 'current' && !fact.isClass)
        displace(timelines, timeline, fact);
    }
  }
}

/** A stop dated only by its year comes after that year's other events. */
const sortKey = (fact: Event) =>
  happenedOn(fact) +
  (ENDS[fact.action] && happenedOn(fact) !== fact.date ? '~' : '');

/** Each medicine's state as of `today`: current and held ones first, the most recently seen first within each status. */
export function reconcileMedicines(
  facts: DatedFact[],
  today: string,
): Medicine[] {
  const events = facts
    .filter(
      (fact): fact is Event => fact.kind === 'medicine' && fact.date !== '',
    )
    .map((fact) => ({ fact, key: sortKey(fact) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ fact }) => fact);

  const timelines: Timelines = new Set();
  const namedEarlier = new Set<string>();
  let entry: Event[] = [];
  events.forEach((said, i) => {
    if (!entry.length || said.statedDate)
      for (const timeline of timelines) advance(timeline, happenedOn(said));
    const fact = asLeaning(timelines, said, namedEarlier);
    apply(timelines, fact, entry);
    noteDoubt(timelines, fact, entry);
    entry.push(fact);
    if (events[i + 1]?.entryId === fact.entryId) return;
    noteOmissions(timelines, entry);
    for (const each of entry)
      if (MAY_LEAD_TO_USE.has(each.action)) namedEarlier.add(keyOf(each));
    entry = [];
  });

  for (const timeline of timelines) {
    advance(timeline, today);
    settleDoubt(timeline, events);
  }

  return [...timelines]
    .map(toMedicine)
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.lastSeen.localeCompare(a.lastSeen),
    );
}

function toMedicine(timeline: Timeline): Medicine {
  const {
    name,
    ingredients,
    classes,
    route,
    status,
    since,
    reason,
    indication,
    history,
    conflict,
  } = timeline;
  const { doseFrom, frequencyFrom, lastUse } = timeline;
  const decider = history.at(-1)!;
  const isSelfEvident = decider.action === status && !decider.isClass;
  const support = isActive(timeline)
    ? [doseFrom, frequencyFrom, lastUse]
    : isSelfEvident
      ? []
      : [lastUse];
  const sources = [decider, ...support]
    .filter((fact) => fact !== undefined)
    .filter(
      (fact, i, all) =>
        all.findIndex(
          ({ entryId, excerpt }) =>
            entryId === fact.entryId && excerpt === fact.excerpt,
        ) === i,
    );
  const lastSeen =
    ENDS[decider.action] && decider.date > timeline.lastSeen
      ? decider.date
      : timeline.lastSeen;
  const dosage = {
    dose: doseFrom?.dose,
    frequency: frequencyFrom?.frequency,
    route,
  };
  return {
    name,
    ingredients,
    classes,
    ...dosage,
    status,
    since,
    lastSeen,
    reason,
    indication,
    sources,
    history,
    conflict,
  };
}
