import { tellsOfPatient } from '../context/index.ts';
import { findDrugs } from '../drugs/index.ts';
import { joined, oncePer } from '../text/index.ts';
import { findConcepts } from '../vocabulary/index.ts';
import { keyOf } from './medicines/timeline.ts';
import { daysBetween } from './reading.ts';
import type { Dated, DatedFact, MedicineFact, ProblemFact } from './types.ts';

type Personal = Dated<MedicineFact | ProblemFact>;
type Entry = { body: string; facts: DatedFact[] };

const RELATION = String.raw`(?:wife|husband|partner|spouse|fianc[ée]e?|(?:boy|girl)?friend|(?:grand|step)?(?:son|daughter|mother|father)|sister|brother|twin|mum|mom|dad|aunt|uncle|niece|nephew|cousin)`;
const INTRODUCED = new RegExp(
  String.raw`\b(?:${RELATION}|boy|girl|(?:engaged|married) to),? \(?(?=([^\s,.;:()'’]+))|\((?=(?:h(?:er|is) )?${RELATION}\b)(?<=(\S+) \()`,
  'gi',
);
const GIVEN_NAME = /^(?!(?:Mrs?|Ms|Miss|Dr)$)\p{Lu}\p{Ll}+$/u;
const IS_RELATION = new RegExp(`^${RELATION}$`, 'i');
const OPENS_SENTENCE = /^(?:H(?:er|is) )?(\p{L}+)/u;
const OPENS_BRACKET = /(\p{Lu}\p{Ll}+) \([^)]*$/u;
const TELLS_OF_SUBJECT = /^\p{L}+ (?:has|had|is|was|takes)\b/u;
const PATIENTS_OWN = /\b(?:her|his) $/;
const DAYS_TO_PARENTHOOD = 12 * 365;

const relativesNamedIn = oncePer(({ body }: Entry) =>
  Array.from(
    body.matchAll(INTRODUCED),
    ([, after, before]) => (after ?? before)!,
  ).filter(
    (name) =>
      GIVEN_NAME.test(name) &&
      !findDrugs(name).length &&
      !findConcepts(name).length,
  ),
);

const isTakenForPatients = (fact: DatedFact): fact is Personal =>
  (fact.kind === 'medicine' && fact.action !== 'other-person') ||
  (fact.kind === 'problem' && fact.status !== 'family');

const thingOf = (fact: Personal) =>
  fact.kind === 'medicine' ? keyOf(fact) : fact.id;

/** The words before a fact that may say whose it is, each with what leads from it to the fact. */
function subjectsOf({ excerpt, start, sentence }: Personal) {
  const lead = excerpt.slice(0, start - sentence.start);
  return [OPENS_BRACKET, OPENS_SENTENCE].flatMap((opening) => {
    const match = opening.exec(lead);
    return match
      ? { opening, word: match[1]!, story: lead.slice(match.index) }
      : [];
  });
}

const subjectWordsIn = oncePer(({ facts }: Entry) => [
  ...new Set(
    facts
      .filter(isTakenForPatients)
      .flatMap(subjectsOf)
      .map(({ word }) => word),
  ),
]);

/**
 * Leaves out the problems and medicines of a relative whom the record introduces once ("his wife Anne")
 * and later calls by name alone, and those of "Baby" in a parent's record. Where a sentence only opens with
 * a relative, what it names is theirs unless it has a dose or the record gives it to the patient elsewhere.
 */
export function withoutRelatives(
  entries: Entry[],
  { fullName, dob }: { fullName: string; dob: string },
): DatedFact[] {
  const names = new Set(entries.flatMap(relativesNamedIn));
  for (const own of fullName.split(/[\s,]+/)) names.delete(own);

  function ownerOf(fact: Personal): 'patient' | 'relative' | 'either' {
    const isGrown = () => daysBetween(dob, fact.date) > DAYS_TO_PARENTHOOD;
    for (const { opening, word, story } of subjectsOf(fact)) {
      const isNamed = word === 'Baby' ? isGrown() : names.has(word);
      if (!isNamed && !(IS_RELATION.test(word) && isGrown())) continue;
      if (tellsOfPatient(story)) continue;
      if (
        isNamed &&
        (opening === OPENS_BRACKET || TELLS_OF_SUBJECT.test(story))
      )
        return 'relative';
      const hasDose = fact.kind === 'medicine' && fact.dose !== undefined;
      if (!hasDose && !PATIENTS_OWN.test(story)) return 'either';
    }
    return 'patient';
  }

  const mayBeRelative = (word: string) =>
    word === 'Baby' || names.has(word) || IS_RELATION.test(word);
  const inDoubt = new Set<DatedFact>(
    entries
      .filter((entry) => subjectWordsIn(entry).some(mayBeRelative))
      .flatMap((entry) => entry.facts.filter(isTakenForPatients))
      .filter((fact) => ownerOf(fact) !== 'patient'),
  );
  const facts = joined(entries.map((entry) => entry.facts));
  if (inDoubt.size === 0) return facts;
  const patients = new Set(
    facts
      .filter(isTakenForPatients)
      .filter((fact) => !inDoubt.has(fact))
      .map(thingOf),
  );
  return facts.filter(
    (fact) =>
      !inDoubt.has(fact) ||
      (isTakenForPatients(fact) &&
        ownerOf(fact) === 'either' &&
        patients.has(thingOf(fact))),
  );
}
