import { isDrugClass } from '@clinical-record/clinical/drugs';
import { mentionOf } from './match-sentence.ts';
import { WORTH } from './naming.ts';
import type { AnswerKind } from './question/kind-asked.ts';
import {
  isKind,
  isOrdinal,
  isVerb,
  RELATED,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';
import type { Verdict } from './reader/index.ts';
import { lackOf, lacksAnswerKind, NAMED } from './support.ts';

// The reader goes by likelihood. These rules hold whatever it makes of a sentence.

/** Another drug's dose or reaction would do harm even as a second quotation. */
const EXACT_KINDS: (AnswerKind | undefined)[] = ['dose', 'level', 'reaction'];
/** As a share of the likeliest sentence's chance. */
const NEARLY_AS_LIKELY = 0.3;
const HALF_NAMED = 0.5;
const FULLY_NAMED = 0.99;
/** The threshold of refusal. It is above evens because a wrong answer costs more than a wrong refusal. */
const LEAST_ANSWERABLE = 0.6;

/** "His sister had a stroke" is never the answer to "Has he had a stroke?", whatever stands around it. */
const isSomeoneElses = (hit: Hit, { subject }: Query) =>
  mentionOf(hit, subject)?.own === WORTH.wrongPerson;

export const mayBeQuoted = (query: Query, hit: Hit) =>
  !isSomeoneElses(hit, query) &&
  (hit.holdsAnswerKind || !EXACT_KINDS.includes(query.answerKind));

/** One test, drug, vaccine or allergen never stands in for another. */
const isExact = (need: Need, { asked, alongside }: Query) =>
  need !== asked &&
  !alongside.includes(need) &&
  !isVerb(need) &&
  (isOrdinal(need) ||
    need.drugs.some((id) => !isDrugClass(id)) ||
    isKind(need, 'test', 'vaccine', 'substance', 'organism'));

const lack = (hit: Hit, need: Need) => lackOf(mentionOf(hit, need)!);

function namesWhatIsAsked(query: Query, best: Hit, all: Hit[]) {
  const { subject, needs, order } = query;
  return (
    best.coverage > 0 &&
    needs.every((need) => {
      if (need.role === 'period')
        return order === 'trend' || lack(best, need) < 1;
      if (!isExact(need, query)) return true;
      return need === subject
        ? lack(best, need) <= NAMED
        : all.some((hit) => lack(hit, need) <= HALF_NAMED);
    })
  );
}

function givesWhatIsAsked(query: Query, best: Hit, likely: Hit[]) {
  const { answerKind, asks, category, subject } = query;
  // What else the entry says is about the patient, so a relative's details must stand in the one sentence.
  if (answerKind && subject && asks.has('family'))
    return best.holdsAnswerKind && mentionOf(best, subject)!.own >= RELATED;
  const wantsMember =
    category && (category.drugs.length > 0 || isKind(category, 'organism'));
  return likely
    .filter((hit) => hit.sentence.passage.entry === best.sentence.passage.entry)
    .some((hit) =>
      wantsMember ? hit.holdsAnswerKind : !lacksAnswerKind(query, hit),
    );
}

/** A sentence that has all that is asked is never refused. */
const settles = ({ coverage, holdsAnswerKind }: Hit) =>
  holdsAnswerKind && coverage >= FULLY_NAMED;

/** The sentences that may be quoted, or none if the likeliest of them is no answer. */
export function guarded(query: Query, { judged, answerable }: Verdict) {
  const quotable = judged.filter((hit) => mayBeQuoted(query, hit));
  const likely = quotable.filter(
    ({ chance }) => chance >= NEARLY_AS_LIKELY * judged[0]!.chance,
  );
  const [best] = likely;
  return best &&
    (answerable >= LEAST_ANSWERABLE || settles(best)) &&
    namesWhatIsAsked(query, best, judged) &&
    givesWhatIsAsked(query, best, likely)
    ? quotable
    : [];
}
