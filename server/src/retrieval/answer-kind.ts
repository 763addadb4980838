import { overlaps, type Span } from '@clinical-record/clinical/text';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import {
  ANY_MEDICINE,
  conceptIdOf,
  drugIdOf,
  dateIn,
  type Term,
} from '../indexing/terms.ts';
import {
  mentionOf,
  type Mention,
  type SentenceMatch,
} from './match-sentence.ts';
import { isEvents } from './question/focus.ts';
import { isMember } from './question/need-keys.ts';
import {
  isKind,
  isSubject,
  RELATED,
  SAME_STEM,
  SYNONYM,
} from './question/need.ts';
import { subjectsOf, type Query } from './question/parse-question.ts';
import { contextOf, isLetter, type RecordSentence } from './sentences.ts';
import { CUES } from './cues.ts';

/** A value stands within this many characters of its name. */
const VALUE_REACH = 45;
const EXAMINATIONS = ['endoscopy', 'biopsy', 'physical examination'];
const NEVER_TAKEN = ['avoided', 'considered', 'other-person'];

export const actionAt = ({ passage }: RecordSentence, span: Span) =>
  passage.entry.facts.flatMap((fact) =>
    fact.kind === 'medicine' && overlaps(fact, span) ? fact.action : [],
  );

/** A medicine that was only considered, or an operation that was turned down. */
function isUntaken({ text }: Query, sentence: RecordSentence, term: Term) {
  if (CUES.notTaking.test(text)) return false;
  if (conceptOf(conceptIdOf(term.key) ?? '')?.kind !== 'procedure')
    return actionAt(sentence, term).some((action) =>
      NEVER_TAKEN.includes(action),
    );
  const { negated, hypothetical, otherPerson } = contextOf(
    sentence.passage.entry,
  )(term);
  return negated || hypothetical || otherPerson;
}

/** "Which antipsychotics before clozapine?" does not ask for clozapine. */
const isGiven = ({ needs, category }: Query, { key }: Term) =>
  needs.some(
    (need) =>
      need !== category &&
      need.drugs.length === 1 &&
      need.drugs[0] === drugIdOf(key),
  );

const membersIn = (query: Query, sentence: RecordSentence) =>
  sentence.terms.filter(
    (term) =>
      isMember(query.category!, term.key) &&
      !isGiven(query, term) &&
      !isUntaken(query, sentence, term),
  );

/** "Mastitis. Flucloxacillin 500 mg." tells the treatment without naming what it is for. */
export const prescribesFor = (query: Query, match: SentenceMatch) =>
  (query.answerKind === 'treatment' || query.answerKind === 'medicine') &&
  (mentionOf(match, query.subject)?.inPassage ?? 0) >= SYNONYM &&
  actionAt(match.sentence, match.sentence).some(
    (action) => action === 'started' || action === 'given',
  );

/** What a sentence adds to a list: dates, members of the category asked for, or else whatever it names. */
export function itemsIn(
  query: Query,
  { sentence, mentions }: SentenceMatch,
): string[] {
  if (isEvents(query.counted)) return [sentence.passage.entry.id];
  if (query.category) return membersIn(query, sentence).map(({ key }) => key);
  const keys = sentence.terms.map(({ key }) => key);
  if (query.answerKind === 'date') return keys.filter(dateIn);
  const asked = mentions.flatMap(({ need, terms }) =>
    need.role === 'term' ? terms.map(({ key }) => key) : [],
  );
  return keys.filter(
    (key) => (conceptIdOf(key) ?? drugIdOf(key)) && !asked.includes(key),
  );
}

function isTreatment({ key }: Term) {
  const id = conceptIdOf(key);
  if (!id) return key === ANY_MEDICINE || !!drugIdOf(key);
  return (
    conceptOf(id)!.kind === 'procedure' &&
    !EXAMINATIONS.some((kind) => isA(id, kind))
  );
}

const ownsAValue = ({ key }: Term) =>
  !!drugIdOf(key) || conceptOf(conceptIdOf(key) ?? '')?.kind === 'test';

/** A value stands after its name and before the next drug or test, or just before its name if no other could own it. */
function textAround(
  { passage, ...sentence }: RecordSentence,
  { need, terms }: Mention,
) {
  const { body } = passage.entry;
  const others = sentence.terms.filter(
    (term) =>
      ownsAValue(term) &&
      !need.keys.has(term.key) &&
      !terms.some((own) => overlaps(own, term)),
  );
  return terms
    .map(({ start, end }) => {
      const next = others
        .filter((other) => other.start >= end)
        .map((other) => other.start);
      const reach =
        need.drugs.length > 0
          ? Math.min(...next)
          : Math.max(end + VALUE_REACH, Math.min(...next));
      const from = Math.max(sentence.start, start - VALUE_REACH);
      const isOwned = others.some(
        (other) => other.end > from - VALUE_REACH && other.end <= start,
      );
      return [
        isOwned && !body.slice(from, start).endsWith('of ')
          ? ''
          : body.slice(from, start),
        body.slice(end, Math.min(reach, sentence.end)),
      ].join(' ');
    })
    .join(' ')
    .replace(/\s+/g, ' ');
}

/** A test that was asked for has no result yet. */
function reportsResult(
  sentence: RecordSentence,
  subject: Mention,
  near: string,
) {
  if (subject.label >= SYNONYM && subject.own < SYNONYM)
    return !CUES.arranged.test(sentence.text);
  if (CUES.verdict.test(near)) return true;
  const isArranged =
    CUES.arranged.test(sentence.text) ||
    CUES.plans.test(sentence.heading ?? '');
  return !isArranged || (CUES.number.test(near) && !CUES.arranged.test(near));
}

/** "Complications:" answers "Which complications…?" with whatever follows it. */
export const introducesList = (query: Query, match: SentenceMatch) =>
  query.isList &&
  match.sentence.leadsIn &&
  !(query.category && membersIn(query, match.sentence).length > 0) &&
  (mentionOf(match, query.asked ?? query.subject)?.own ?? 0) >= SYNONYM;

/** A conclusion says more than the findings before it, and a figure more than a test's name. */
export function isConclusion(
  { answerKind, asks, subject }: Query,
  match: SentenceMatch,
) {
  const test = answerKind === 'result' ? mentionOf(match, subject) : undefined;
  if (
    test &&
    test.own >= SYNONYM &&
    CUES.measure.test(textAround(match.sentence, test))
  )
    return true;
  return (
    (answerKind === 'result' ||
      answerKind === 'reason' ||
      asks.has('yesOrNo')) &&
    CUES.conclusion.test(match.sentence.text)
  );
}

const names = ({ terms }: RecordSentence, isWanted: (id: string) => boolean) =>
  terms.flatMap(({ key }) => conceptIdOf(key) ?? []).some(isWanted);

const asksFamilyHistory = (query: Query) =>
  subjectsOf(query).length === 1 &&
  query.subject?.concepts.includes('family history');

const tellsOfRelative = ({ terms, passage }: RecordSentence) =>
  terms.some((term) => {
    if (conceptOf(conceptIdOf(term.key) ?? '')?.kind !== 'condition')
      return false;
    const { otherPerson, negated } = contextOf(passage.entry)(term);
    return otherPerson && !negated;
  });

/** Whether a sentence holds the kind of answer that is asked for, and does not only name the subject. */
export function holdsAnswerKind(query: Query, match: SentenceMatch): boolean {
  if (introducesList(query, match)) return true;
  const { sentence } = match;
  const subject = mentionOf(
    match,
    (query.answerKind === 'quantity' && query.counted) || query.subject,
  );
  const isNamed = subject && subject.own >= SYNONYM;
  const near =
    isNamed && (query.answerKind !== 'quantity' || isKind(subject.need, 'test'))
      ? textAround(sentence, subject)
      : sentence.text;
  // A number that stands beside something else is not the subject's, unless the heading names the subject, or the
  // question names that other thing too.
  const isSubjects =
    !subject ||
    subject.own >= SAME_STEM ||
    (subject.own >= RELATED &&
      (!isKind(subject.need, 'test') || subject.terms.some(ownsAValue))) ||
    subject.label >= SYNONYM ||
    (Math.max(subject.inPassage, subject.nearby) >= RELATED &&
      !CUES.arranged.test(sentence.text) &&
      (query.answerKind !== 'result' ||
        (query.subject?.concepts ?? []).some((id) => isA(id, 'imaging'))) &&
      match.mentions.some(
        ({ need, own }) =>
          need !== subject.need && isSubject(need) && own >= SYNONYM,
      ));
  const isOfAnotherDrug =
    !isNamed &&
    !!subject?.need.drugs.length &&
    sentence.terms.some(({ key }) => drugIdOf(key));
  switch (query.answerKind) {
    case 'dose':
      return isSubjects && !isOfAnotherDrug && CUES.dose.test(near);
    case 'quantity':
      return (
        isSubjects &&
        (CUES.number.test(near) ||
          (CUES.verdict.test(near) && !/^how/i.test(query.text)))
      );
    case 'level':
      return (
        isSubjects &&
        CUES.level.test(sentence.text) &&
        /\d/.test(sentence.text) &&
        CUES.number.test(sentence.text)
      );
    case 'result':
      return isSubjects && reportsResult(sentence, subject!, near);
    case 'duration':
    case 'size':
    case 'age':
    case 'reason':
      return CUES[query.answerKind].test(sentence.text);
    case 'name':
      return (
        CUES.name.test(sentence.text) ||
        names(sentence, (id) => isA(id, 'relative'))
      );
    case 'site':
      return (
        CUES.side.test(sentence.text) ||
        names(sentence, (id) => conceptOf(id)!.kind === 'anatomy')
      );
    case 'date':
      return (
        !isLetter(sentence.passage.entry) ||
        sentence.terms.some(({ key }) => dateIn(key))
      );
    case 'reaction':
      return (
        CUES.reaction.test(sentence.passage.text) ||
        sentence.passage.entry.facts.some(
          (fact) =>
            overlaps(fact, sentence) &&
            (fact.kind === 'allergy' ||
              (fact.kind === 'medicine' && !!fact.reason)),
        )
      );
    case 'treatment':
      return sentence.terms.some(
        (term) => isTreatment(term) && !isUntaken(query, sentence, term),
      );
    case 'medicine':
      return query.category
        ? membersIn(query, sentence).length > 0
        : actionAt(sentence, sentence).some(
            (action) => !NEVER_TAKEN.includes(action),
          );
    default:
      if (asksFamilyHistory(query)) return tellsOfRelative(sentence);
      return !query.category || membersIn(query, sentence).length > 0;
  }
}
