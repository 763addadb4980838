import { isDrugA, usualCourseOf } from '../drugs/index.ts';
import type {
  AllergyFact,
  MedicineAction,
  MedicineFact,
} from '../facts/index.ts';
import { quoted, type Read } from './read.ts';

const USED: MedicineAction[] = [
  'started',
  'taking',
  'changed',
  'restarted',
  'given',
  'mentioned',
];
const ENDED: MedicineAction[] = [
  'stopped',
  'completed',
  'held',
  'past',
  'not-taking',
];
const PROPOSED: MedicineAction[] = ['planned', 'considered'];

/** For each thing that a statement can say of a medicine: how it is put, and what a source may say to bear it out. */
const CLAIMS: Partial<
  Record<MedicineAction, [wording: string, support: MedicineAction[]]>
> = {
  started: ['was started', [...USED, 'planned']],
  taking: ['is taken', USED],
  given: ['was given', [...USED, 'completed', 'past', 'allergy']],
  changed: ['was changed', ['changed', 'started', 'restarted', 'stopped']],
  restarted: ['was restarted', ['restarted']],
  held: ['was held', ['held', 'stopped']],
  stopped: ['was stopped', [...ENDED, 'avoided']],
  completed: ['was finished', ENDED],
  past: ['was taken', [...USED, ...ENDED, 'allergy']],
  planned: ['is planned', [...USED, ...PROPOSED]],
  considered: [
    'was considered',
    [...USED, ...PROPOSED, 'avoided', 'not-taking'],
  ],
  avoided: [
    'is avoided or was declined',
    [...ENDED, 'avoided', 'allergy', 'considered'],
  ],
  'not-taking': [
    'is not taken',
    [...ENDED, ...PROPOSED, 'avoided', 'allergy', 'other-person'],
  ],
  'other-person': ["is someone else's", ['other-person']],
};

type Drug = Pick<MedicineFact, 'ingredients' | 'classes' | 'isClass'>;

const idsOf = ({ isClass, classes, ingredients }: Drug) =>
  isClass ? classes.slice(0, 1) : ingredients;
const concerns = (found: Drug, claimed: Drug) =>
  idsOf(found).some((id) => idsOf(claimed).some((other) => isDrugA(id, other)));

/** What a source says of a medicine. Its very name comes first; failing that, "stop the iron" speaks of ferrous sulfate. */
function saidOf(claimed: Drug, { facts }: Read): MedicineFact[] {
  const medicines = facts.filter((fact) => fact.kind === 'medicine');
  const named = medicines.filter(
    (found) =>
      !claimed.isClass && String(idsOf(found)) === String(idsOf(claimed)),
  );
  return named.length
    ? named
    : medicines.filter(
        (found) =>
          concerns(found, claimed) ||
          (found.isClass && concerns(claimed, found)),
      );
}

const SPEAKS_OF_THE_PAST =
  /\b(?:was|were|had|previously|formerly|until|before|when|(?:since|after) starting)\b/i;

const WENT_ON = /\bcontinued\b/i;

function checkMedicine(
  statement: Read,
  claimed: MedicineFact,
  known: MedicineFact[],
): string | [] {
  const [wording, support] = CLAIMS[claimed.action] ?? [];
  if (!support || !known.length) return [];
  const name = quoted(statement, claimed);
  const isPast =
    statement.dates.length > 0 || SPEAKS_OF_THE_PAST.test(statement.text);
  if (
    claimed.action === 'taking' &&
    !claimed.isClass &&
    (!isPast ||
      claimed.confirmed ||
      /\bsince (?!starting)/.test(statement.text))
  ) {
    const last = known.findLast(
      ({ action }) =>
        action !== 'mentioned' &&
        action !== 'past' &&
        [...USED, ...ENDED].includes(action),
    );
    const tellsOfEnd = statement.facts.some(
      (fact) =>
        fact.kind === 'medicine' &&
        ENDED.includes(fact.action) &&
        concerns(fact, claimed),
    );
    if (last && ENDED.includes(last.action) && !tellsOfEnd)
      return `The source shows that ${name} is no longer taken.`;
  }
  const allowed =
    claimed.action === 'taking' && isPast && !WENT_ON.test(statement.text)
      ? CLAIMS.past![1]
      : support;
  const ranItsCourse = (found: MedicineFact) =>
    found.action === 'given' ||
    (USED.includes(found.action) &&
      (found.courseDays !== undefined ||
        idsOf(found).some((id) => usualCourseOf(id) !== 'long')));
  if (claimed.action === 'completed' && known.some(ranItsCourse)) return [];
  // A bare mention counts only when the source says nothing more definite.
  const definite = known.filter(({ action }) => action !== 'mentioned');
  return (definite.length ? definite : known).some(({ action }) =>
    allowed.includes(action),
  )
    ? []
    : `The sources do not say that ${name} ${wording}.`;
}

function checkAllergy(
  statement: Read,
  claimed: AllergyFact,
  sources: Read[],
): string | [] {
  const isDenial = (fact: AllergyFact) =>
    fact.status === 'denied' || fact.status === 'disproved';
  const isSame = (found: AllergyFact) =>
    found.substance === claimed.substance || concerns(found, claimed);
  const known = sources.flatMap(({ facts }) =>
    facts.filter((fact) => fact.kind === 'allergy'),
  );
  if (
    known.some(
      (found) => isSame(found) && isDenial(found) === isDenial(claimed),
    )
  )
    return [];
  if (isDenial(claimed))
    return known.some(({ substance }) => substance === '')
      ? []
      : 'The sources do not deny that allergy.';
  // A recorded allergy is cited as a source of its own, which may name only the substance.
  const isRecorded =
    !known.length && sources.some(({ text }) => /allerg|intoleran/i.test(text));
  const isSideEffect = claimed.status === 'intolerant' && !known.some(isSame);
  return isRecorded || isSideEffect
    ? []
    : `The sources do not record an allergy to ${quoted(statement, claimed)}.`;
}

/** What the statement says was done with each medicine, and which allergies there are, matches the sources, oldest first. */
export function checkMedicines(statement: Read, sources: Read[]): string[] {
  return statement.facts.flatMap((claimed) => {
    if (claimed.kind === 'allergy')
      return checkAllergy(statement, claimed, sources);
    if (claimed.kind !== 'medicine') return [];
    return checkMedicine(
      statement,
      claimed,
      sources.flatMap((source) => saidOf(claimed, source)),
    );
  });
}
