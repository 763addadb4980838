import { tellsOfPatient } from '../context/index.ts';
import { findDrugs } from '../drugs/index.ts';
import { findConcepts } from '../vocabulary/index.ts';
import { keyOf } from './medicines/timeline.ts';
import { daysBetween } from './reading.ts';
import type { Dated, DatedFact, MedicineFact, ProblemFact } from './types.ts';

type Personal = Dated<MedicineFact | ProblemFact>;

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

function relativesNamedIn(texts: string[], patientName: string): string[] {
  const own = patientName.split(/[\s,]+/);
  const found = new Set(
    texts.flatMap((text) =>
      Array.from(
        text.matchAll(INTRODUCED),
        ([, after, before]) => (after ?? before)!,
      ),
    ),
  );
  return [...found].filter(
    (name) =>
      GIVEN_NAME.test(name) &&
      !own.includes(name) &&
      !findDrugs(name).length &&
      !findConcepts(name).length,
  );
}

const isTakenForPatients = (fact: DatedFact): fact is Personal =>
  (fact.kind === 'medicine' && fact.action !== 'other-person') ||
  (fact.kind === 'problem' && fact.status !== 'family');

const thingOf = (fact: Personal) =>
  fact.kind === 'medicine' ? keyOf(fact) : fact.id;

/**
 * Leaves out the problems and medicines of a relative whom the record introduces once ("his wife Anne")
 * and later calls by name alone, and those of "Baby" in a parent's record. Where a sentence only opens with
 * a relative, what it names is theirs unless it has a dose or the record gives it to the patient elsewhere.
 */
export function withoutRelatives(
  facts: DatedFact[],
  texts: string[],
  { fullName, dob }: { fullName: string; dob: string },
): DatedFact[] {
  const names = relativesNamedIn(texts, fullName);

  function ownerOf(fact: Personal): 'patient' | 'relative' | 'either' {
    const lead = fact.excerpt.slice(0, fact.start - fact.sentence.start);
    const isGrown = () => daysBetween(dob, fact.date) > DAYS_TO_PARENTHOOD;
    for (const subject of [OPENS_BRACKET, OPENS_SENTENCE]) {
      const match = subject.exec(lead);
      if (!match) continue;
      const word = match[1]!;
      const isNamed = word === 'Baby' ? isGrown() : names.includes(word);
      if (!isNamed && !(IS_RELATION.test(word) && isGrown())) continue;
      const story = lead.slice(match.index);
      if (tellsOfPatient(story)) continue;
      if (
        isNamed &&
        (subject === OPENS_BRACKET || TELLS_OF_SUBJECT.test(story))
      )
        return 'relative';
      const hasDose = fact.kind === 'medicine' && fact.dose !== undefined;
      if (!hasDose && !PATIENTS_OWN.test(story)) return 'either';
    }
    return 'patient';
  }

  const namesOne = new RegExp(
    String.raw`\b(?:${[RELATION, 'baby', ...names].join('|')})`,
    'i',
  );
  const personal = facts.filter(isTakenForPatients);
  const inDoubt = new Set<DatedFact>(
    personal.filter(
      (fact) => namesOne.test(fact.excerpt) && ownerOf(fact) !== 'patient',
    ),
  );
  const patients = new Set(
    personal.filter((fact) => !inDoubt.has(fact)).map(thingOf),
  );
  return facts.filter(
    (fact) =>
      !inDoubt.has(fact) ||
      (isTakenForPatients(fact) &&
        ownerOf(fact) === 'either' &&
        patients.has(thingOf(fact))),
  );
}
