import { tidy } from '../text/index.ts';
import { conceptOf, isA } from '../vocabulary/index.ts';
import { daysBetween } from './reading.ts';
import type {
  Dated,
  DatedFact,
  Problem,
  ProblemFact,
  ProblemStatus,
} from './types.ts';

type Event = Dated<ProblemFact>;
/** A problem while its history is being read. */
type Course = Omit<Problem, 'isDated' | 'side'> & {
  sinceFrom: Event;
  sideFrom?: Event;
  /** When a resolved problem had begun. */
  onset?: Pick<Course, 'since' | 'sinceFrom'>;
};

const DAYS_ACTIVE = {
  'long-term': Infinity,
  'major-event': 90,
  'self-limiting': 42,
  unknown: 365,
};
const DAYS_OF_WORKUP = 90;
const DAYS_PREGNANT = 280;
const DAYS_SUSPECTED = 365;
const STATUS_ORDER: ProblemStatus[] = [
  'active',
  'suspected',
  'past',
  'resolved',
  'family',
  'ruled-out',
];

/** Everyday care and the most general words do not belong on a problem list. */
const TOO_GENERAL = new Set([
  'surgery',
  'infection',
  'injury',
  'complication',
  'adverse drug reaction',
  'wound',
  'scar',
  'implant',
  'resection',
  'excision',
  'minor surgery',
  'revision surgery',
  'vascular surgery',
  'skin condition',
  'neck surgery',
  'genetic condition',
  'disability',
]);
/** These add nothing beside a kind of them. */
const LOOSE_NAMES = new Set([
  'cancer',
  'ulcer',
  'fracture',
  'blood clot',
  'mood disorder',
  'arrhythmia',
  'arthritis',
  'inflammatory arthritis',
  'inflammatory bowel disease',
  'renal impairment',
  'heart disease',
  'adenocarcinoma',
  'skin cancer',
  'mental illness',
  'psychosis',
  'kidney disease',
  'glomerulonephritis',
  'maculopathy',
  'heart surgery',
  'stoma',
  'myocardial infarction',
]);
const isLoose = (id: string) => LOOSE_NAMES.has(id) || id.endsWith('tumour');
/** The first has given way once the second is diagnosed. */
const EARLY_STAGES: Record<string, string> = {
  osteopenia: 'osteoporosis',
  prediabetes: 'type 2 diabetes',
};
const LISTED_CARE =
  `pregnancy,surgery,transplant,cancer treatment,angioplasty,ablation,cardioversion,thrombectomy,dialysis,radioiodine,childbirth,termination of pregnancy,blood transfusion,implant,stoma,cpap,insulin pump,arteriovenous fistula`.split(
    ',',
  );
const ENDS_PREGNANCY = [
  'childbirth',
  'miscarriage',
  'termination of pregnancy',
  'caesarean section',
];

const belongsOnList = (id: string) =>
  !TOO_GENERAL.has(id) &&
  (conceptOf(id)?.kind === 'condition' ||
    LISTED_CARE.some((care) => isA(id, care)));

const isEventOnList = ({ id, excerpt }: Event) =>
  conceptOf(id)!.course === 'major-event' &&
  /^(?:[-*•]|\d+[.)])\s/.test(excerpt);

/** Whether a denial undoes a diagnosis made on the given day. Ruling out a new clot leaves an old one standing. */
export const disproves = ({ denial, date }: Event, diagnosedOn: string) =>
  denial === 'retraction' ||
  (denial === 'exclusion' && daysBetween(diagnosedOn, date) <= DAYS_OF_WORKUP);

/** Whether a fact overrules what was known. Doubt does not undo a diagnosis, and neither does "no angina" at a review. */
function overrules(fact: Event, known: Course, since: string): boolean {
  const wasInDoubt =
    known.status === 'suspected' || known.status === 'ruled-out';
  const isSameEntry = known.sources[0]!.entryId === fact.entryId;
  switch (fact.status) {
    case known.status:
      return false;
    case 'ruled-out':
      return known.status === 'suspected' || disproves(fact, known.since);
    case 'suspected':
      return known.status === 'ruled-out' && !isSameEntry;
    case 'past':
      return wasInDoubt && !isSameEntry;
    case 'active':
      return (
        known.status === 'suspected' ||
        known.status === 'past' ||
        (!isSameEntry && since >= known.since)
      );
    default:
      return true;
  }
}

/** "Diabetes resolved" speaks of the type 2 diabetes on the list, when that is the only kind there. */
function keyFor(
  problems: Map<string, Course>,
  { id, status, denial }: Event,
): string {
  if (status === 'family') return `family ${id}`;
  if (status !== 'resolved' && denial !== 'retraction') return id;
  const kinds = [...problems.values()].filter(
    (problem) =>
      problem.status === 'active' && problem.id !== id && isA(problem.id, id),
  );
  if (kinds.length !== 1 || !namesKindOf(kinds[0]!.id, id)) return id;
  problems.delete(id);
  return kinds[0]!.id;
}

/** "Type 2 diabetes" says all that "diabetes" does; "emphysema" does not stand in for "COPD". */
const namesKindOf = (id: string, general: string) =>
  isA(id, general) && id.includes(general.split(' ').at(-1)!);

function record(problems: Map<string, Course>, fact: Event): void {
  const key = keyFor(problems, fact);
  const known = problems.get(key);
  const { status, side, date } = fact;
  const since =
    fact.statedDate && fact.statedDate < date ? fact.statedDate : date;
  if (
    known
      ? overrules(fact, known, since)
      : status !== 'ruled-out' || fact.denial
  ) {
    const id = known?.id ?? fact.id;
    const isRecurrence =
      known?.status === 'past' &&
      status === 'active' &&
      conceptOf(id)?.course !== 'self-limiting';
    const onset = known && { since: known.since, sinceFrom: known.sinceFrom };
    const isBack = status === 'active' && conceptOf(id)?.course === 'long-term';
    const began = (isRecurrence && onset) ||
      (isBack && known?.onset) || { since, sinceFrom: fact };
    problems.set(key, {
      id,
      name: conceptOf(id)!.name,
      status,
      sideFrom: side ? fact : known?.sideFrom,
      ...began,
      onset:
        status === 'resolved' && known?.status === 'active' ? onset : undefined,
      lastSeen: date,
      sources: [fact],
    });
  } else if (known?.status === status) {
    Object.assign(
      known,
      { lastSeen: date, sideFrom: known.sideFrom ?? (side && fact) },
      since < known.since && { since, sinceFrom: fact },
    );
    if (known.sources[0]!.entryId !== fact.entryId) known.sources[1] = fact;
  }
  const pregnancy = problems.get('pregnancy');
  if (
    pregnancy?.status === 'active' &&
    since >= pregnancy.since &&
    status !== 'family' &&
    status !== 'ruled-out' &&
    status !== 'suspected'
  ) {
    const isLater = pregnancy.sources.every(
      ({ entryId }) => entryId !== fact.entryId,
    );
    if (isLater && ENDS_PREGNANCY.some((id) => isA(fact.id, id)))
      pregnancy.status = 'past';
  }
}

/** "Decompensated heart failure" passes, and leaves heart failure. */
function underlying({ id, status }: Event): string | undefined {
  const { course, parents } = conceptOf(id)!;
  if (course === 'long-term' || status !== 'active') return undefined;
  return parents.find(
    (parent) =>
      conceptOf(parent)!.course === 'long-term' &&
      /^(?:decompensated|exacerbation|flare|attack)$/.test(
        id.replace(parent, '').trim(),
      ),
  );
}

function asOf(known: Course, today: string): Problem | [] {
  const { id, name, status, sideFrom, since, sinceFrom, lastSeen } = known;
  const problem = {
    id,
    name,
    status,
    side: sideFrom?.side,
    since,
    lastSeen,
    isDated: sinceFrom.statedDate === known.since,
    sources: [...new Set([...known.sources, sinceFrom, sideFrom ?? sinceFrom])],
  };
  const age = daysBetween(problem.lastSeen, today);
  if (problem.status === 'suspected' && age > DAYS_SUSPECTED) return [];
  const limit = isA(problem.id, 'pregnancy')
    ? DAYS_PREGNANT
    : Math.min(
        DAYS_ACTIVE[conceptOf(problem.id)!.course ?? 'unknown'],
        known.sources.every(({ isPassing }) => isPassing)
          ? DAYS_ACTIVE.unknown
          : Infinity,
      );
  return problem.status === 'active' && age > limit
    ? { ...problem, status: 'past' }
    : problem;
}

/** Each problem's state, active ones first. An illness that passes by itself lapses to `past`. */
export function reconcileProblems(
  facts: DatedFact[],
  today = facts.at(-1)?.date ?? '',
): Problem[] {
  const problems = new Map<string, Course>();
  const told = new Set<string>();
  for (const fact of facts) {
    if (fact.kind !== 'problem' || fact.date === '' || !belongsOnList(fact.id))
      continue;
    // A diagnosis line that is copied into the next letter does not make the event happen again.
    if (isEventOnList(fact)) {
      const line = `${fact.id} ${tidy(fact.excerpt)}`;
      if (told.has(line)) continue;
      told.add(line);
    }
    record(problems, fact);
    const id = underlying(fact);
    if (id) record(problems, { ...fact, id, status: 'active' });
  }
  const all = [...problems.values()].flatMap((problem) => asOf(problem, today));
  const isImplied = (problem: Problem) =>
    all.some(
      (other) =>
        other.id !== problem.id &&
        (other.status === problem.status ||
          (other.status === 'active' && problem.status !== 'family')) &&
        (namesKindOf(other.id, problem.id) ||
          (EARLY_STAGES[problem.id] === other.id &&
            other.since >= problem.since) ||
          (isLoose(problem.id) && isA(other.id, problem.id))),
    );
  return all
    .filter((problem) => !isImplied(problem))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.lastSeen.localeCompare(a.lastSeen),
    );
}
