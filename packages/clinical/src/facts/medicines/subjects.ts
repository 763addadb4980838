import { LISTED_BY_CLASS } from '../data/medicine-groups.ts';
import { IN_USE } from './action.ts';
import { formsMeant } from './forms.ts';
import {
  belongsTo,
  ENDS,
  isActive,
  keyOf,
  open,
  type Event,
  type Timeline,
} from './timeline.ts';

/** An oestrogen and its progesterone are stopped together under this name. */
const HRT = 'hormone replacement therapy';
export const NOT_SYSTEMIC = ['inhaler', 'nasal steroid', 'topical preparation'];
/** These end a medicine that is being taken, and say nothing of any other. */
export const endsOnlyIfTaken = ({ action, longTerm, isFormer }: Event) =>
  action === 'not-taking' ||
  (action === 'avoided' && Boolean(longTerm ?? isFormer));

const namesEvery = ({ excerpt, name }: Event) =>
  excerpt
    .toLowerCase()
    .split(/\b(?:all|both) (?:of )?(?:her |his |the )?/)
    .slice(1)
    .some((rest) => rest.startsWith(name));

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
  if (named === HRT && fact.action === 'stopped') {
    const parts = timelines.filter(
      (timeline) =>
        isActive(timeline) &&
        (timeline.key === 'progesterone' || timeline.classes.includes(HRT)),
    );
    if (parts.every(({ lastUse }) => lastUse?.entryId !== fact.entryId))
      return parts;
  }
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
  // In "Mirena fitted, contraceptive stopped" the class names what went before.
  const isSuccessor = (member: Timeline) =>
    member.lastUse?.action === 'started' &&
    member.lastUse.entryId === fact.entryId &&
    members.some(
      (other) =>
        other !== member &&
        (isActive(other) || other.history.at(-1) === member.lastUse),
    );
  const active = members.filter(
    (member) => isActive(member) && !(ENDS[fact.action] && isSuccessor(member)),
  );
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

/** A combination goes by part of its name ("Adcal" for Adcal-D3), and ends with an ingredient that is not taken alone. */
function productsMeant(timelines: Timeline[], fact: Event): Timeline[] {
  if (fact.isClass) return [];
  const key = keyOf(fact);
  const holders = timelines.filter(
    (timeline) =>
      isActive(timeline) &&
      fact.ingredients.every((id) => timeline.ingredients.includes(id)),
  );
  const [product, another] = holders;
  if (!product?.lastUse || another || product.key === key) return [];
  const isShortName =
    fact.action !== 'started' &&
    !fact.name.includes(fact.ingredients[0]!) &&
    product.name.toLowerCase().startsWith(fact.name);
  const isEnded =
    fact.action === 'stopped' &&
    product.lastUse.entryId !== fact.entryId &&
    !timelines.some((timeline) => timeline.key === key);
  return isShortName || isEnded ? holders : [];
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
  const products = productsMeant(all, fact);
  if (products.length) return products;
  const key = keyOf(fact);
  const forms = all.filter((timeline) => timeline.key === key);
  const meant = formsMeant(forms, fact);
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
