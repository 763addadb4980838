import { AFTER_NONE, LINKING_WORDS, TEST_WORDS } from './data/words.ts';
import {
  cuesAfter,
  cuesBefore,
  isCutOff,
  isSubjectOf,
  plays,
  reaches,
  wordsIn,
  type ContextCue,
  type Place,
} from './scope.ts';

const PHRASE_ENDS = new Set([undefined, ',', ';', ')']);
const INABILITY = new Set(['cannot', 'cant', 'unable', 'couldnt']);
const LONGEST_AFTER_NOT = 5;

const endsPhrase = ({ tokens }: Place, cue: ContextCue) =>
  PHRASE_ENDS.has(tokens[cue.next]?.word);

/** "Negative" and "ruled out" look back when they follow their subject, and ahead when they open a phrase. */
function looksBack(place: Place, cue: ContextCue): boolean {
  if (endsPhrase(place, cue)) return true;
  const [before] = wordsIn(place, cue.first - 1, cue.first);
  const [after] = wordsIn(place, cue.next, cue.next + 1);
  const isPassive = ['is', 'was', 'were', 'are', 'been'].includes(before ?? '');
  return (
    isPassive ||
    TEST_WORDS.has(before ?? '') ||
    ['on', 'by', 'in', 'at', 'with', 'and', 'as', '-', '('].includes(
      after ?? '',
    )
  );
}

function isDeniedBy(place: Place, cue: ContextCue): boolean {
  if (plays(cue, 'absent') ? looksBack(place, cue) : endsPhrase(place, cue))
    return false;
  if (
    isCutOff(place, cue, 'turn', 'aside') ||
    cuesAfter(place, 'unequalled').some(({ first }) => first - place.next <= 1)
  )
    return false;
  if (plays(cue, 'denies')) return reaches(place, cue, 'any');
  const [word] = wordsIn(place, cue.first, cue.next);
  const gap = place.first - cue.next;
  if (word === 'non' || word === '°' || word === '(') return gap === 0;
  if (
    word === 'without' &&
    wordsIn(place, cue.first - LONGEST_AFTER_NOT, cue.first).some((before) =>
      INABILITY.has(before),
    )
  )
    return false;
  if (word === 'negative' || word === '-')
    return gap <= 1 && reaches(place, cue, 'choice');
  if (plays(cue, 'no')) return reaches(place, cue, 'short');
  const isListed = wordsIn(place, cue.next, place.first).some(
    (between) => between === ',' || between === 'or',
  );
  return (
    (isListed || gap <= LONGEST_AFTER_NOT) && reaches(place, cue, 'choice')
  );
}

function isDeniedAfter(place: Place, cue: ContextCue): boolean {
  const [word] = wordsIn(place, cue.first, cue.next);
  if (word === 'free') return cue.first === place.next;
  if (plays(cue, 'answerNo'))
    return endsPhrase(place, cue) && isSubjectOf(place, cue);
  // In "cough, denied fever" and "chest pain - negative troponin" the cue has an object of its own.
  const isAdjacent = wordsIn(place, place.next, cue.first).every(
    (between) =>
      (LINKING_WORDS.has(between) || TEST_WORDS.has(between)) &&
      between !== '-',
  );
  const takesObject = plays(cue, 'denies', 'no') && !looksBack(place, cue);
  return (
    isSubjectOf(place, cue) &&
    (!takesObject || (isAdjacent && word !== 'denied'))
  );
}

const NONE = /^(?:none|no|nil|never|denie[sd]|neg|negative|absent|n)$/;
const NOT_A_PLAIN_LIST = /^(?:with|to|in|for|after|on|from|since|but|;)$/;
const LIST_CLOSERS = new Set(['or', 'and', '/', '&']);

/** "Self-harm, overdose or suicidal thoughts: none reported" denies every item of its label. */
function isAnsweredNone(place: Place): boolean {
  const words = wordsIn(place, 0, place.tokens.length);
  const colon = words.indexOf(':', place.next);
  if (colon < 0 || !NONE.test(words[colon + 1] ?? '')) return false;
  const rest = words.slice(colon + 2).find((word) => !AFTER_NONE.has(word));
  const label = words.slice(place.next, colon);
  const [joiner] = label;
  const isListed =
    joiner === undefined ||
    LIST_CLOSERS.has(joiner) ||
    (joiner === ',' && label.some((word) => LIST_CLOSERS.has(word)));
  return (
    PHRASE_ENDS.has(rest) &&
    isListed &&
    ![words[place.first - 1] ?? '', ...label].some((word) =>
      NOT_A_PLAIN_LIST.test(word),
    )
  );
}

/** "No change" denies nothing, except where the change is the mention: "no change in bowel habit", "never gone blue". */
const opensWithNo = ({ tokens, cues, first, next }: Place) =>
  (tokens[first - 1]?.word === 'no' || tokens[first]?.word === 'gone') &&
  cues.some(
    (cue) =>
      cue.first === first - 1 &&
      cue.next < next &&
      plays(cue, 'inert', 'no', 'denies'),
  );

export const isNegated = (place: Place) =>
  isAnsweredNone(place) ||
  opensWithNo(place) ||
  cuesBefore(place, 'denies', 'no', 'not').some((cue) =>
    isDeniedBy(place, cue),
  ) ||
  cuesAfter(place, 'absent', 'answerNo').some((cue) =>
    isDeniedAfter(place, cue),
  );

export const isResolved = (place: Place) =>
  cuesAfter(place, 'resolved').some((cue) => isSubjectOf(place, cue)) ||
  cuesBefore(place, 'resolvedNext').some(
    (cue) =>
      place.first - cue.next <= 2 &&
      !looksBack(place, cue) &&
      !isCutOff(place, cue, 'turn', 'aside') &&
      reaches(place, cue, 'choice'),
  );
