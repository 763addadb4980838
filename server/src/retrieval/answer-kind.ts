import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import {
  conceptIdOf,
  conceptKey,
  drugKey,
  type Term,
} from '../indexing/terms.ts';
import { mentionOf, type SentenceMatch } from './match-sentence.ts';
import { isKind, RELATED, SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { RecordSentence } from './sentences.ts';

const AMOUNT = '(?:\\d\\s?|\\b(?:one|two|three|four|half a) )';
const DOSE = new RegExp(
  `${AMOUNT}(?:[mµμ]?g|mcg|mi(?:cro|lli)grams?|units?|i\\.?u|ml|gy|%|puffs?|drops?|tablets?|capsules?|od|bd|tds|daily)(?![a-z])`,
  'i',
);
const NUMBER =
  /(?<![\p{L}\d/.+-])(?!(?:19|20)\d\d\b|\d+\/\d+\/\d|\d\d?(?:, \d{4}|\. ))\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twice|single|half)\b/iu;
const VERDICT =
  /\b(?:normal|negative|positive|neg|pos|detected|undetectable|raised|elevated|low|high|clear|unremarkable|nad|stable|satisfactory|(?:non-?)?reactive|in range|show(?:s|ed|n)?|found|reveal(?:s|ed))\b/i;
const REASON =
  /\b(?:because|due to|owing to|as|since|secondary to|2ary|caused?|related|induced|given|so|for|after|reason|source|likely|attributed|provoked|triggered)\b/i;
const ONLY_ARRANGED =
  /\b(?:order(?:ed)?|request(?:ed)?|arranged?|book(?:ed)?|due(?! to)|overdue|await(?:ed|ing)|pending|scheduled|planned|recommend(?:ed)?|advised|consider(?:ed)?|offered|declined|send|sent|will|to be|if|monitor(?:ing)?|recheck|repeat .*\bin|refer(?:red)?)\b/i;
const CONCLUSION =
  /\b(?:conclusion|impression|imp|interpretation|diagnosis|dx|pathology|histology|summary|rul(?:ed|ing) out|excluded|confirmed)\b/i;
/** A value stands within this many characters of its name. */
const VALUE_REACH = 45;

/** The particular things of the category asked for: "ramipril" for "Which ACE inhibitor?", but not "ACEi". */
export function membersIn(
  { category }: Query,
  { terms }: RecordSentence,
): Term[] {
  if (!category) return [];
  const ownNames = [
    ...category.concepts.map(conceptKey),
    ...category.drugs.map(drugKey),
  ];
  return terms.filter(
    ({ key }) =>
      key.includes(':') &&
      !ownNames.includes(key) &&
      !key.startsWith('treats:') &&
      (category.keys.get(key) ?? 0) >= SYNONYM,
  );
}

const EXAMINATIONS = ['endoscopy', 'biopsy', 'physical examination'];

function isTreatment({ key }: Term) {
  const id = conceptIdOf(key);
  if (!id) return key.startsWith('drug:');
  return (
    conceptOf(id)!.kind === 'procedure' &&
    !EXAMINATIONS.some((kind) => isA(id, kind))
  );
}

function textAround(sentence: RecordSentence, terms: Term[]) {
  const { body } = sentence.passage.entry;
  const around = ({ start, end }: Term) => [
    body.slice(Math.max(sentence.start, start - VALUE_REACH), start),
    body.slice(end, sentence.end).replace(/\s+/g, ' ').slice(0, VALUE_REACH),
  ];
  return terms.flatMap(around).join(' ');
}

/** "Complications:" answers "Which complications…?" with whatever follows it. */
export const introducesList = (query: Query, match: SentenceMatch) =>
  query.asks.has('list') &&
  match.sentence.leadsIn &&
  (mentionOf(match, query.asked ?? query.subject)?.own ?? 0) >= SYNONYM;

export const isConclusion = (query: Query, { sentence }: SentenceMatch) =>
  (query.answerKind === 'result' ||
    query.answerKind === 'reason' ||
    query.asks.has('yesOrNo')) &&
  CONCLUSION.test(sentence.text);

/** Whether a sentence holds the kind of answer that is asked for, and does not only name the subject. */
export function holdsAnswerKind(query: Query, match: SentenceMatch): boolean {
  const { sentence } = match;
  const subject = mentionOf(match, query.subject);
  const names = subject && subject.own >= SYNONYM;
  const near =
    names && (query.answerKind !== 'quantity' || isKind(subject.need, 'test'))
      ? textAround(sentence, subject.terms)
      : sentence.text;
  // A number that stands beside something else is not the subject's, unless the heading names the subject.
  const isSubjects =
    !subject || subject.own >= RELATED || subject.label >= SYNONYM;
  if (introducesList(query, match)) return true;
  switch (query.answerKind) {
    case 'dose':
      return isSubjects && DOSE.test(near);
    case 'quantity':
      return (
        isSubjects &&
        (NUMBER.test(near) || (VERDICT.test(near) && !/^how/i.test(query.text)))
      );
    case 'result':
      return isSubjects && (VERDICT.test(near) || !ONLY_ARRANGED.test(near));
    case 'reason':
      return REASON.test(sentence.text);
    case 'treatment':
      return sentence.terms.some(isTreatment);
    default:
      return !query.category || membersIn(query, sentence).length > 0;
  }
}
