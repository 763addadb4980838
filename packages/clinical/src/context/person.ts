import { indexAt, isNumber, words } from '../text/index.ts';
import {
  COMPANION_WORDS,
  DETERMINERS,
  FORMAL_RELATIVES,
  INFORMANT_WORDS,
  PATIENT_WORDS,
  SUBJECT_WORDS,
} from './data/words.ts';
import {
  cuesAfter,
  cuesBefore,
  isCutOff,
  plays,
  reaches,
  sharesPhrase,
  wordsIn,
  type ContextCue,
  type Place,
} from './scope.ts';

const VERB_WINDOW = 4;
const CLOSE = 2;
const RETURNING = new Set(['so', 'since', 'now', 'presents', 'today']);

const wordBefore = (place: Place, cue: ContextCue) =>
  wordsIn(place, cue.first - VERB_WINDOW, cue.first).findLast(
    (word) => word === '(' || !DETERMINERS.has(word),
  );

const NAME = /^,? \p{Lu}\p{Ll}+(?:,| (?=\p{Ll}))|^,(?= who )/u;
const ASIDE = /^, who [^,.]{1,50},/;
const LONGEST_ASIDE = 60;

/** Where a relative's mention ends, with their name or an aside: "husband Tom", "his sister, who lives abroad,". */
function afterName(
  { text, tokens, first }: Place,
  relative: ContextCue,
): number {
  const upTo = Math.min(relative.end + LONGEST_ASIDE, tokens[first]?.end ?? 0);
  const rest = text.slice(relative.end, upTo);
  const name = ASIDE.exec(rest) ?? NAME.exec(rest);
  return name
    ? indexAt(tokens, relative.end + name[0].length - 1) + 1
    : relative.next;
}

/** "She and her husband both have headaches". */
function sharesWithPatient(place: Place, relative: ContextCue): boolean {
  const opening = wordsIn(place, 0, 2).join(' ');
  return (
    /^(?:he|she|me|patient|pt) (?:,|and)$/.test(opening) &&
    wordsIn(place, relative.next, place.first).some(
      (word) => word === 'both' || word === 'all',
    )
  );
}

/** "Mother had a stroke" is about the mother; "mum says he is drowsy" and "seen with mum" are not. */
function isSubject(place: Place, relative: ContextCue): boolean {
  const following = place.tokens
    .slice(afterName(place, relative), place.first)
    .filter((token) => !DETERMINERS.has(token.word) && !isNumber(token))
    .map((token) => token.word);
  const isPassive = following.includes('been') || following[0] === 'was';
  const informs = (word: string) =>
    INFORMANT_WORDS.has(word) && !(isPassive && word === 'given');
  if (following.slice(0, VERB_WINDOW).some(informs)) return false;
  if (COMPANION_WORDS.has(wordBefore(place, relative) ?? '')) {
    const clause = wordsIn(place, relative.next, place.first).join(' ');
    return /^(?:who\b|, who (?:has|had|suffers|takes|died|was diagnosed)[^,]*$)/.test(
      clause,
    );
  }
  const [verb] = following;
  if (verb === ':' || verb === '-')
    return FORMAL_RELATIVES.has(place.tokens[relative.first]!.word);
  if (verb === ',') return isNumber(place.tokens[relative.next + 1]);
  // "Mum HTN + T2DM" lists what she has.
  if (['+', '&', '/'].includes(following[1] ?? '')) return true;
  return following.length <= 1 || SUBJECT_WORDS.has(verb!);
}

function returnsToPatient(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, cue.next, place.first);
  return (
    isCutOff(place, cue, 'turn') ||
    between.some(
      (word, i) => PATIENT_WORDS.has(word) && between[i - 1] !== 'when',
    ) ||
    between.some((word, i) => word === 'her' && between[i - 2] === 'to') ||
    between.some((word, i) => RETURNING.has(word) && (word !== 'now' || i > 1))
  );
}

function isToldOf(place: Place, cue: ContextCue): boolean {
  if (returnsToPatient(place, cue) || sharesWithPatient(place, cue))
    return false;
  if (plays(cue, 'family')) {
    const after = place.tokens[cue.next]?.word;
    return (
      after === ':' ||
      (after !== 'and' && after !== ',' && reaches(place, cue, 'any'))
    );
  }
  if (plays(cue, 'owner'))
    return (
      place.first - cue.next <= CLOSE &&
      sharesPhrase(place, cue) &&
      !COMPANION_WORDS.has(place.tokens[cue.next]!.word)
    );
  return (
    isSubject(place, cue) &&
    (sharesPhrase(place, { ...cue, next: afterName(place, cue) }) ||
      reaches(place, cue, 'any') ||
      isNumber(place.tokens[cue.next + 1]))
  );
}

/** "Bowel cancer in her father", "diabetes (mother)". */
function isAttributedTo(place: Place, cue: ContextCue): boolean {
  if (!sharesPhrase(place, cue) || isCutOff(place, cue, 'turn', 'aside'))
    return false;
  if (plays(cue, 'inFamily')) return true;
  const link = wordBefore(place, cue);
  return (
    link === 'in' ||
    (link === '(' &&
      cue.first - place.next <= CLOSE &&
      !INFORMANT_WORDS.has(place.tokens[cue.next]?.word ?? ''))
  );
}

/** Whether the words after a relative's name have turned to the patient: "Anne is worried that he has…". */
export const tellsOfPatient = (lead: string) =>
  words(lead)
    .slice(1)
    .some(
      ({ word }) =>
        INFORMANT_WORDS.has(word) ||
        (PATIENT_WORDS.has(word) && word !== 'own'),
    );

export const isOtherPerson = (place: Place) =>
  cuesBefore(place, 'relative', 'owner', 'family').some((cue) =>
    isToldOf(place, cue),
  ) ||
  cuesAfter(place, 'relative', 'inFamily').some((cue) =>
    isAttributedTo(place, cue),
  );
