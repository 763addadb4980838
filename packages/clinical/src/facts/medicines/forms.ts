import { IN_USE } from './action.ts';
import { ENDS, isActive, type Event, type Timeline } from './timeline.ts';

const LOCAL_ROUTES = new Set([
  'topical',
  'eye drops',
  'ear drops',
  'vaginal',
  'nasal',
]);

/** Where a medicine acts, as far as its route or dose shows. */
function siteOf(route: string | undefined, dose = '') {
  if (route && LOCAL_ROUTES.has(route)) return route;
  return route || dose.endsWith(' mg') ? 'whole body' : undefined;
}

const siteOfForm = ({ route, doseFrom }: Timeline) =>
  siteOf(route, doseFrom?.dose);

function actsElsewhere(form: Timeline, { route, dose }: Event): boolean {
  const [known, said] = [siteOfForm(form), siteOf(route, dose)];
  return known !== undefined && said !== undefined && known !== said;
}

const isAsNeeded = (fact?: Event) =>
  fact?.frequency?.includes('as needed') === true;

/** A cream beside tablets, or a slow-release or as-needed dose beside the regular one. */
function isTakenBeside(form: Timeline, fact: Event): boolean {
  if (actsElsewhere(form, fact)) return true;
  const { frequencyFrom: regular, doseFrom, lastUse } = form;
  if (!fact.frequency || !regular || fact.action === 'changed') return false;
  const isSameEntry = lastUse?.entryId === fact.entryId;
  if (isAsNeeded(fact) === isAsNeeded(regular))
    return (
      isSameEntry &&
      !fact.replaces &&
      fact.isSlowRelease !== lastUse.isSlowRelease &&
      fact.frequency !== regular.frequency
    );
  const isForBreakthrough =
    fact.name !== regular.name && fact.classes.includes('opioid');
  return (
    fact.dose !== undefined &&
    (isForBreakthrough || (isSameEntry && fact.dose !== doseFrom?.dose))
  );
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

/**
 * Of the forms in which one medicine is taken, those that a mention speaks of; none when it brings in another.
 * "Stop morphine" ends every form that it fits equally well.
 */
export function formsMeant(forms: Timeline[], fact: Event): Timeline[] {
  const active = forms.filter(isActive);
  const ranked = (active.length ? active : forms).toSorted(
    (a, b) => fit(b, fact) - fit(a, fact),
  );
  if (ENDS[fact.action]) {
    const [best, ...others] = ranked.filter(
      (form) => !actsElsewhere(form, fact),
    );
    const isAlike = (form: Timeline) =>
      fit(form, fact) === fit(best!, fact) &&
      siteOfForm(form) === siteOfForm(best!);
    return best ? [best, ...others.filter(isAlike)] : [];
  }
  const isAddable = IN_USE.has(fact.action) && active.length > 0;
  return ranked
    .filter((form) => !isAddable || !isTakenBeside(form, fact))
    .slice(0, 1);
}
