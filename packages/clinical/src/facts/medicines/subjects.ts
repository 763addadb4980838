import { LISTED_BY_CLASS } from '../data/medicine-groups.ts';
import type { Medicine } from '../types.ts';
import { IN_USE } from './action.ts';
import { keyOf, open, type Event, type Timeline } from './timeline.ts';

export const NOT_SYSTEMIC = ['inhaler', 'nasal steroid', 'topical preparation'];
export const ENDS: Record<string, Medicine['status']> = {
  held: 'held',
  stopped: 'stopped',
  'not-taking': 'stopped',
  completed: 'completed',
};
const LOCAL_ROUTES = new Set([
  'topical',
  'eye drops',
  'ear drops',
  'vaginal',
  'nasal',
]);

/** These end a medicine that is being taken, and say nothing of any other. */
export const endsOnlyIfTaken = ({ action, longTerm, isFormer }: Event) =>
  action === 'not-taking' ||
  (action === 'avoided' && Boolean(longTerm ?? isFormer));
export const isActive = ({ status }: Timeline) =>
  status === 'current' || status === 'held';
export const belongsTo = (
  { classes }: Pick<Medicine, 'classes'>,
  groups: string[],
) => groups.some((group) => classes.includes(group));

const namesEvery = ({ excerpt, name }: Event) =>
  Array.from(
    excerpt
      .toLowerCase()
      .matchAll(/\b(?:all|both) (?:of )?(?:her |his |the )?/g),
  ).some((match) =>
    excerpt.toLowerCase().startsWith(name, match.index + match[0].length),
  );

/**
 * "The statin" means the one being taken, if there is just one, and "the supplement" the one that the entry has named.
 * "Steroids" does not mean an inhaler or a cream, nor "NSAIDs" the aspirin.
 */
function membersOfClass(
  timelines: Timeline[],
  fact: Event,
  entry: Event[],
): Timeline[] | undefined {
  const named = fact.classes[0]!;
  const isSpecific = belongsTo(fact, LISTED_BY_CLASS);
  const meant = isSpecific
    ? undefined
    : entry.findLast((each) => !each.isClass && belongsTo(each, [named]));
  const members = timelines.filter(
    (timeline) =>
      timeline.classes.includes(named) &&
      (!meant || keyOf(meant) === timeline.key) &&
      !(named === 'nsaid' && belongsTo(timeline, ['antiplatelet'])) &&
      !(named === 'corticosteroid' && belongsTo(timeline, NOT_SYSTEMIC)),
  );
  const active = members.filter(isActive);
  if (active.length) {
    const isMeant =
      isSpecific ||
      !ENDS[fact.action] ||
      (fact.action !== 'not-taking' &&
        (fact.action !== 'completed' || active[0]!.ends !== undefined));
    const isEvery = ENDS[fact.action] !== undefined && namesEvery(fact);
    return isMeant && (active.length === 1 || isEvery) ? active : [];
  }
  if (fact.action === 'restarted' && members.length === 1) return members;
  const isNew =
    isSpecific &&
    IN_USE.has(fact.action) &&
    (fact.action === 'started' ||
      members.every(({ ingredients }) => !ingredients.length));
  return isNew ? undefined : [];
}

const siteOf = ({ route = '' }: { route?: string }) =>
  LOCAL_ROUTES.has(route) ? route : undefined;
const isAsNeeded = (fact?: Event) =>
  fact?.frequency?.includes('as needed') === true;

/** A cream beside tablets, or a slow-release or as-needed dose that one entry gives beside the regular one. */
function isTakenBeside(timeline: Timeline, fact: Event): boolean {
  const { frequencyFrom, lastUse } = timeline;
  if (siteOf(fact) && siteOf(fact) !== siteOf(timeline))
    return Boolean(timeline.route ?? timeline.doseFrom?.dose?.endsWith('g'));
  if (siteOf(timeline) && !siteOf(fact))
    return Boolean(fact.route ?? /\d (?:mg|g)$/.test(fact.dose ?? ''));
  if (!fact.frequency || !frequencyFrom || fact.action === 'changed')
    return false;
  const isSameEntry = lastUse?.entryId === fact.entryId;
  return isAsNeeded(fact) === isAsNeeded(frequencyFrom)
    ? isSameEntry &&
        !fact.replaces &&
        fact.isSlowRelease !== lastUse.isSlowRelease &&
        fact.frequency !== frequencyFrom.frequency
    : fact.name !== frequencyFrom.name
      ? Boolean(fact.dose) && belongsTo(fact, ['opioid'])
      : isSameEntry &&
        Boolean(fact.dose) &&
        fact.dose !== timeline.doseFrom?.dose;
}

/** How well a mention fits one of the forms in which its medicine is taken. */
function fit(timeline: Timeline, fact: Event): number {
  const { lastUse, frequencyFrom, doseFrom } = timeline;
  return [
    fact.route !== undefined && fact.route === timeline.route,
    fact.name === lastUse?.name,
    fact.isSlowRelease && lastUse?.isSlowRelease,
    fact.frequency && isAsNeeded(fact) === isAsNeeded(frequencyFrom),
    fact.frequency && fact.frequency === frequencyFrom?.frequency,
    fact.dose && fact.dose === doseFrom?.dose,
  ].filter(Boolean).length;
}

/** The forms that a mention speaks of. "Stop morphine" ends every form that it fits equally well. */
function formsMeant(forms: Timeline[], fact: Event): Timeline[] {
  const active = forms.filter(isActive);
  const pool = active.length ? active : forms;
  const best = Math.max(...pool.map((form) => fit(form, fact)));
  const fitting = pool.filter((form) => fit(form, fact) === best);
  if (ENDS[fact.action])
    return fitting.filter(
      (form) => siteOf(form) === (siteOf(fact) ?? siteOf(fitting[0]!)),
    );
  if (!IN_USE.has(fact.action)) return fitting.slice(0, 1);
  const [own] = [...fitting, ...pool].filter(
    (form) => !isTakenBeside(form, fact),
  );
  return own ? [own] : active.length ? [] : fitting.slice(0, 1);
}

/** The timelines that a fact speaks of. A medicine that is new to the record gets one. */
export function subjectsOf(
  timelines: Set<Timeline>,
  fact: Event,
  entry: Event[],
): Timeline[] {
  const all = [...timelines];
  const members = fact.isClass ? membersOfClass(all, fact, entry) : undefined;
  if (members) return members;
  const key = keyOf(fact);
  const forms = all.filter((timeline) => timeline.key === key);
  const meant = forms.length ? formsMeant(forms, fact) : [];
  if (meant.length) return meant;
  if (endsOnlyIfTaken(fact) || (forms.length && ENDS[fact.action])) return [];

  // A named ingredient says more than its class did.
  if (!fact.isClass)
    for (const timeline of all)
      if (fact.classes.includes(timeline.key)) timelines.delete(timeline);
  const timeline = open(fact);
  timelines.add(timeline);
  return [timeline];
}
