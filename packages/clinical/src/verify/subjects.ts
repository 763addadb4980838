import type { Assertion } from '../context/index.ts';
import { isDrugA } from '../drugs/index.ts';
import { within, type Span } from '../text/index.ts';
import { conceptOf, isA } from '../vocabulary/index.ts';
import { phraseAround, stemsOf, synonymsOf } from './stems.ts';
import { quoted, type Read, type Subject } from './read.ts';

/** Whether a source that names `found` has named `claimed`: a statin is named by atorvastatin, but not the reverse. */
export function entails(found: Subject, claimed: Subject): boolean {
  if ((found.kind === 'drug') !== (claimed.kind === 'drug')) return false;
  if (claimed.kind === 'drug')
    return claimed.ids.every((id) =>
      found.ids.some((other) => isDrugA(other, id)),
    );
  return claimed.ids.some((id) => found.ids.some((other) => isA(other, id)));
}

export const sameSubject = (a: Subject, b: Subject) =>
  entails(a, b) || entails(b, a);

/** The places where a source has the subject's words close together, though not as one term. */
function wordedIn(source: Read, stems: string[]): Span[] {
  // One word alone must be the very word: "sore" could be a pain or an ulcer.
  const [first = [], ...others] =
    stems.length > 1 ? stems.map(synonymsOf) : [stems];
  return source.words.filter((word) => {
    if (!first.includes(word.stem)) return false;
    const phrase = phraseAround(source, word);
    return others.every((choices) =>
      phrase.some(({ stem }) => choices.includes(stem)),
    );
  });
}

const FILLERS = new Set(stemsOf('of the in score level count'));

const layStems = (id: string) => stemsOf(conceptOf(id)?.lay ?? '');

function mentionsOf(statement: Read, subject: Subject, sources: Read[]) {
  const stems = within(statement.words, subject)
    .map(({ stem }) => stem)
    .filter((stem, i) => i === 0 || !FILLERS.has(stem));
  const isLayFor = (found: Subject) =>
    found.ids.some((id) => stems.every((stem) => layStems(id).includes(stem)));
  return sources.flatMap((source) => {
    const named = source.subjects.filter(
      (found) => entails(found, subject) || isLayFor(found),
    );
    return (named.length ? named : wordedIn(source, stems)).map((span) =>
      source.assertionOf(span),
    );
  });
}

const isOpen = ({ hypothetical, uncertain }: Assertion) =>
  hypothetical || uncertain;

/** How a source's mention differs from the statement's; undefined when it bears it out. */
function difference(
  claimed: Assertion,
  found: Assertion,
  name: string,
): string | undefined {
  if (found.otherPerson !== claimed.otherPerson) {
    return found.otherPerson
      ? `The source says ${name} of someone else, not the patient.`
      : `The source says ${name} of the patient, not of someone else.`;
  }
  if (claimed.hypothetical) return undefined;
  if (claimed.negated)
    return found.negated || found.resolved
      ? undefined
      : `The source does not deny ${name}.`;
  if (found.negated)
    return claimed.resolved || (claimed.uncertain && found.uncertain)
      ? undefined
      : `The source denies or rules out ${name}.`;
  if (isOpen(found) && !isOpen(claimed))
    return `The source gives ${name} only as a possibility.`;
  return undefined;
}

const ASSERTED_KINDS = new Set([
  'condition',
  'symptom',
  'finding',
  'procedure',
  'organism',
  'device',
  'vaccine',
]);
/** Too general to be a claim of their own; the check of the remaining words covers them. */
export const isGeneral = ({ kind }: Subject) =>
  kind === 'topic' || kind === 'anatomy' || kind === 'social';

/** Everything that the statement names is in a source, and is meant there in the same way. */
export function checkSubjects(statement: Read, sources: Read[]): string[] {
  return statement.subjects.flatMap((subject) => {
    if (isGeneral(subject) && subject.kind !== 'social') return [];
    const name = quoted(statement, subject);
    const mentions = mentionsOf(statement, subject, sources);
    if (subject.kind === 'social') {
      const { negated } = statement.assertionOf(subject);
      return !negated &&
        mentions.length > 0 &&
        mentions.every((found) => found.negated)
        ? `The source denies ${name}.`
        : [];
    }
    if (!mentions.length) return `The sources do not mention ${name}.`;
    if (!ASSERTED_KINDS.has(subject.kind)) return [];
    const claimed = statement.assertionOf(subject);
    const differences = mentions.map((found) =>
      difference(claimed, found, name),
    );
    return differences.includes(undefined) ? [] : differences[0]!;
  });
}
