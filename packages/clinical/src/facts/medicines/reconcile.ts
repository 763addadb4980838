import { LISTED_BY_CLASS, ONE_AT_A_TIME } from '../data/medicine-groups.ts';
import type { DatedFact, Medicine } from '../types.ts';
import {
  advance,
  belongsTo,
  end,
  happenedOn,
  open,
  use,
  type Event,
  type Timeline,
} from './timeline.ts';

type Timelines = Map<string, Timeline>;

const USES = new Set(['started', 'taking', 'changed', 'restarted']);
const ENDS: Record<string, Medicine['status']> = {
  held: 'held',
  stopped: 'stopped',
  'not-taking': 'stopped',
  completed: 'completed',
};
const STATUS_ORDER = ['current', 'held', 'stopped', 'completed'];
const SHORTEST_FULL_LIST = 3;

const isActive = ({ status }: Timeline) =>
  status === 'current' || status === 'held';
const keyOf = (fact: Event) =>
  fact.isClass ? fact.classes[0]! : fact.ingredients.toSorted().join('+');

/** "The statin" means the one being taken; failing that, one that was. */
function membersOf(timelines: Timelines, fact: Event): Timeline[] {
  const members = [...timelines.values()].filter(({ classes }) =>
    classes.includes(fact.classes[0]!),
  );
  const active = members.filter(isActive);
  const byRecency = (active.length ? active : members).sort((a, b) =>
    b.lastSeen.localeCompare(a.lastSeen),
  );
  return byRecency.filter(
    ({ lastSeen }) => lastSeen === byRecency[0]!.lastSeen,
  );
}

function subjectsOf(timelines: Timelines, fact: Event): Timeline[] {
  const key = keyOf(fact);
  if (fact.isClass) {
    const members = membersOf(timelines, fact);
    if (members.some(isActive)) return members.length === 1 ? members : [];
    if (fact.action === 'restarted' && members.length === 1) return members;
    const isWorthListing =
      belongsTo(fact, LISTED_BY_CLASS) &&
      USES.has(fact.action) &&
      (!members.length || fact.action === 'started');
    if (!isWorthListing) return [];
  }
  if (!timelines.has(key)) {
    if (fact.action === 'not-taking') return [];
    timelines.set(key, open(fact));
    // A named ingredient says more than its class did.
    if (!fact.isClass) for (const id of fact.classes) timelines.delete(id);
  }
  return [timelines.get(key)!];
}

/** A new statin ends the old one, unless the same entry shows both being taken. */
function displace(timelines: Timelines, timeline: Timeline, fact: Event): void {
  const groups = ONE_AT_A_TIME.filter((group) =>
    belongsTo(timeline, group),
  ).flat();
  if (fact.replaces) groups.push(fact.classes[0]!);
  for (const other of timelines.values()) {
    if (other === timeline || !isActive(other) || !belongsTo(other, groups))
      continue;
    if (!fact.replaces && other.lastUse?.entryId === fact.entryId) continue;
    end(other, 'stopped', fact, `${timeline.name} appears to have replaced it`);
    other.isPresumed = true;
  }
}

function apply(timelines: Timelines, fact: Event): void {
  const status = ENDS[fact.action];
  const isEarlier = fact.action === 'past' || fact.action === 'given';
  if (!status && !isEarlier && !USES.has(fact.action)) return;
  for (const timeline of timelines.values())
    advance(timeline, happenedOn(fact));
  for (const timeline of subjectsOf(timelines, fact)) {
    if (status) {
      if (isActive(timeline) || fact.action !== 'not-taking')
        end(timeline, status, fact);
    } else if (isEarlier) {
      if (timeline.history.length) continue;
      end(timeline, fact.action === 'past' ? 'stopped' : 'completed', fact);
      Object.assign(timeline, {
        dose: fact.dose,
        route: fact.route,
        isPresumed: true,
      });
    } else {
      const wasActive = isActive(timeline);
      // A dose that is given for "insulin" may not be that of the member.
      use(timeline, fact);
      if (!wasActive && timeline.status === 'current' && !fact.isClass)
        displace(timelines, timeline, fact);
    }
  }
}

/** A discharge list names everything to be taken. Other full lists are trusted only when two agree. */
function noteOmissions(timelines: Timelines, entry: Event[]): void {
  const listed = entry.filter(
    ({ list }) => list === 'complete' || list === 'discharge',
  );
  const last = listed.at(-1);
  if (!last || listed.length < SHORTEST_FULL_LIST) return;
  const discharged = listed.filter(({ list }) => list === 'discharge');
  const kept = new Set((discharged.length ? discharged : entry).map(keyOf));
  for (const [key, timeline] of timelines) {
    const { lastUse } = timeline;
    if (
      timeline.status !== 'current' ||
      !lastUse ||
      kept.has(key) ||
      timeline.endsOn
    )
      continue;
    if (lastUse.entryId === last.entryId && lastUse.start > last.start)
      continue;
    const isConfirmed =
      discharged.length > 0 || timeline.conflict?.sources[0] === lastUse;
    if (isConfirmed) {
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
      (fact): fact is Event =>
        fact.kind === 'medicine' && fact.date !== '' && !fact.restated,
    )
    .map((fact) => ({ fact, key: sortKey(fact) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ fact }) => fact);

  const timelines: Timelines = new Map();
  let entry: Event[] = [];
  events.forEach((fact, i) => {
    apply(timelines, fact);
    entry.push(fact);
    if (events[i + 1]?.entryId === fact.entryId) return;
    noteOmissions(timelines, entry);
    entry = [];
  });

  return [...timelines.values()]
    .map((timeline) => toMedicine(timeline, today))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.lastSeen.localeCompare(a.lastSeen),
    );
}

function toMedicine(timeline: Timeline, today: string): Medicine {
  advance(timeline, today);
  const {
    name,
    ingredients,
    classes,
    dose,
    frequency,
    route,
    status,
    since,
    lastSeen,
    reason,
    indication,
    history,
    conflict,
    lastUse,
  } = timeline;
  const isShown = timeline.sources.some(
    ({ entryId }) => entryId === lastUse?.entryId,
  );
  const sources =
    status === 'current' && lastUse && !isShown
      ? [...timeline.sources, lastUse]
      : timeline.sources;
  return {
    name,
    ingredients,
    classes,
    dose,
    frequency,
    route,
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
