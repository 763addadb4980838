import { contains } from '@clinical-record/clinical/text';
import {
  conceptOf,
  descendantsOf,
  isA,
} from '@clinical-record/clinical/vocabulary';
import { conceptIdOf, type Term } from '../indexing/terms.ts';
import {
  BROADER,
  isKind,
  SAME_STEM,
  phraseStrength,
  RELATED,
  rewordingStrength,
  strengthAmong,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { contextOf, type RecordSentence } from './sentences.ts';

type Worth = (term: Term) => number;

export const WORTH = { wrongPerson: 0.4, neverHappened: 0.5, supposed: 0.8 };

/** "What set off his gout?" is not answered by "No gout". */
const TAKES_FOR_GRANTED =
  /^(?:where|how (?:was|were|did)|what (?:caused|(?:was|is) the cause))\b/i;

export const isKin = ({ concepts }: Need) =>
  concepts.some((id) => isA(id, 'relative') || isA(id, 'family history'));
const isIllness = (need: Need) =>
  isKind(need, 'condition', 'symptom', 'finding');

/** A denial of something as wide as "malignancy" is meant of one site only. */
const MOST_KINDS = 15;

const isCloseParent = (need: Need, { key }: Term) =>
  need.keys.get(key) === BROADER &&
  descendantsOf(conceptIdOf(key) ?? '').size <= MOST_KINDS;

/** What a mention is worth once it is known whose it is, and whether it happened. */
function worthIn({ passage }: RecordSentence, need: Need, query: Query): Worth {
  if (need.role !== 'term' || isKin(need)) return () => 1;
  const isAboutKin = query.needs.some(isKin);
  return (term) => {
    const { otherPerson, hypothetical, negated } = contextOf(passage.entry)(
      term,
    );
    if (otherPerson ? !isAboutKin : isAboutKin && isIllness(need))
      return WORTH.wrongPerson;
    if (
      negated &&
      isIllness(need) &&
      (query.asks.has('date') || TAKES_FOR_GRANTED.test(query.text))
    )
      return WORTH.neverHappened;
    // "No neuropathy" also rules out a diabetic one.
    if (negated && !query.answerKind && isCloseParent(need, term))
      return SAME_STEM / BROADER;
    return hypothetical ? WORTH.supposed : 1;
  };
}

/** Another thing of the same kind, as a liver biopsy is to a kidney biopsy. */
function isRival(phrase: Need, key: string) {
  const id = conceptIdOf(key);
  if (!id || strengthAmong(phrase, [key]) >= RELATED) return false;
  const isPartOfName =
    phrase.concepts.some((own) => isA(own, id)) ||
    phrase.pieces.some(({ concepts }) => concepts.includes(id));
  return isKind(phrase, conceptOf(id)!.kind) && !isPartOfName;
}

function named(terms: Term[], need: Need, worth: Worth) {
  const found = terms.filter(({ key }) => need.keys.has(key));
  const strengths = found.map((term) => need.keys.get(term.key)! * worth(term));
  const own = Math.max(0, ...strengths);
  return { own, terms: found.filter((_, i) => strengths[i] === own) };
}

/** The "head" of "femoral head" is no part of "head injury". */
function reworded(terms: Term[], need: Need, worth: Worth) {
  const others = terms.filter(
    ({ key }) => conceptIdOf(key) && strengthAmong(need, [key]) < RELATED,
  );
  return need.rewordings.map((rewording) => {
    const parts = rewording.map((part) => {
      const isTaken = (term: Term) =>
        others.some(
          (other) => !part.keys.has(other.key) && contains(other, term),
        );
      const free = terms.filter(
        (term) => part.keys.has(term.key) && !isTaken(term),
      );
      return named(free, part, worth);
    });
    return {
      own: rewordingStrength(parts.map(({ own }) => own)),
      terms: parts.flatMap((part) => part.terms),
    };
  });
}

/** How strongly a sentence names a need and by which terms; `headed` is with the help of its heading. */
export function namingOf(sentence: RecordSentence, need: Need, query: Query) {
  const worth = worthIn(sentence, need, query);
  const whole = [
    named(sentence.terms, need, worth),
    ...reworded(sentence.terms, need, worth),
  ].reduce((best, each) => (each.own > best.own ? each : best));
  if (need.pieces.length === 0) return { ...whole, headed: 0 };

  // The "biopsy" of "liver biopsy" is no half of "kidney biopsy".
  const rivals = sentence.terms.filter(({ key }) => isRival(need, key));
  const free = sentence.terms.filter(
    (term) => !rivals.some((rival) => contains(rival, term)),
  );
  const pieces = need.pieces.map((piece) => named(free, piece, worth));
  const own = phraseStrength(
    need,
    pieces.map((piece) => piece.own),
  );

  // Under the heading "MR spine", "MRI" means MRI of the spine. A site is named once for a whole note.
  const around = [...sentence.passage.terms, ...sentence.passage.labelTerms];
  const heading = sentence.passage.labelTerms.filter(
    (key) => !isRival(need, key),
  );
  const headed = phraseStrength(
    need,
    need.pieces.map((piece, i) =>
      Math.max(
        pieces[i]!.own,
        strengthAmong(piece, heading),
        isKind(piece, 'anatomy') && strengthAmong(piece, around) >= RELATED
          ? SYNONYM
          : 0,
      ),
    ),
  );
  return own > whole.own
    ? { own, headed, terms: pieces.flatMap(({ terms }) => terms) }
    : { ...whole, headed };
}

/** A title or a heading names the patient's own illness, never a relative's. */
export const isRelativesIllness = (need: Need, query: Query) =>
  isIllness(need) && query.needs.some(isKin);
