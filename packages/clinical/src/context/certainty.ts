import { HAZARD_WORDS } from './data/words.ts';
import {
  cuesAfter,
  cuesBefore,
  isCutOff,
  isSubjectOf,
  plays,
  reaches,
  sharesPhrase,
  wordsIn,
  type ContextCue,
  type Place,
} from './scope.ts';

/** Words that leave the condition for what is so: "told to return if worse and now has…", "if he walks he gets…". */
const STATES_A_FACT =
  /(?:,|and) (?:\w+ ){0,2}(?:today|presents|presented|admits|reports|currently)\b|(?:,|and) now\b|(?<!\b(?:or|and|that|if)|,) (?:he|she) gets\b/;
const NEW_CLAUSE = /, (?:has|had|is)\b/;

const offersChoice = (place: Place, cue: ContextCue) =>
  wordsIn(place, cue.next, place.tokens.length).includes('or');

function isConditionalOn(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, cue.next, place.first);
  const isList = between.includes(':');
  if (isCutOff(place, cue, 'turn') && !(isList && !between.includes('but')))
    return false;
  const phrase = between.join(' ');
  return (
    !STATES_A_FACT.test(phrase) &&
    (offersChoice(place, cue) || !NEW_CLAUSE.test(phrase))
  );
}

const HAS_ONSET =
  /\b(?:since|yesterday|last night|this (?:morning|afternoon|evening)|ago|for \d+ (?:hours|days|weeks))\b/;
const STATES_HAVING = /(?:^|\b(?:he|she|and) )(?:is|has|had|was)\b/;
const MOVES_ON = /^(?:yesterday|last \w+|earlier) ,|^(?:\w+ )?, then\b/;
const LOOKS_AHEAD = /\b(?:if|when|should|risks?|may|might|can|could|to)\b/;

/** "Advice re cough since Monday", "advised that he has…": advice has no onset, and nobody has it. */
function isToldAsFact(place: Place, cue: ContextCue): boolean {
  const before = wordsIn(place, cue.next, place.first).join(' ');
  const after = wordsIn(place, place.next, place.tokens.length).join(' ');
  const [restOfPhrase] = after.split(/[,;(-]/);
  const lastPhrase = before.split(',').at(-1)!.trim();
  const isOnOwn = before.includes(',') || !LOOKS_AHEAD.test(after);
  return (
    !LOOKS_AHEAD.test(lastPhrase) &&
    isOnOwn &&
    (HAS_ONSET.test(restOfPhrase!) ||
      MOVES_ON.test(before) ||
      (STATES_HAVING.test(lastPhrase) && !/\b(?:if|when)\b/.test(before)))
  );
}

/** "Warned about rash, fever" goes on listing; "advised on diet, coughing blood" has moved on to the patient. */
function isPartOfTopic(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, cue.next, place.first);
  if (!between.includes(',') || between.includes(':')) return true;
  return (
    offersChoice(place, cue) ||
    between
      .slice(0, between.indexOf(','))
      .some((word) => HAZARD_WORDS.has(word))
  );
}

const isAdvisedOn = (place: Place, cue: ContextCue) =>
  isConditionalOn(place, cue) &&
  !isToldAsFact(place, cue) &&
  (plays(cue, 'warning') || isPartOfTopic(place, cue));

const LONGEST_TOPIC = 2;
const LONGEST_CONDITION = 20;

const HAS_SUBJECT = /^(?:he|she|they|we|i|you|it|this|which|who|patient|pt)$/;
const GIVES_AN_ORDER =
  /^(?:be|have|not|go|attend|see|come|call|ring|get|take|start|stop|rest|stay|continue|\w+ly)\b/;
const COMES_ABOUT =
  /^(?:(?!\b(?:but|as|because)\b)[^;])*(?<!\b(?:to|may|might|will|can|could|did|not) )\b(?:develop|occur|recur|arise|appear|emerge|worsen|happen|persist|ensue|set in)\b/;

/** "Should fever or a rash develop" is an "if". */
function isInvertedCondition(place: Place): boolean {
  const at = wordsIn(place, 0, place.first).lastIndexOf('should');
  if (at < 0 || HAS_SUBJECT.test(place.tokens[at - 1]?.word ?? ''))
    return false;
  const between = wordsIn(place, at + 1, place.first);
  const condition = wordsIn(place, at + 1, at + LONGEST_CONDITION).join(' ');
  return (
    !between.some((word) => word === 'but' || word === ';') &&
    !STATES_A_FACT.test(between.join(' ')) &&
    !GIVES_AN_ORDER.test(condition) &&
    COMES_ABOUT.test(condition)
  );
}

export const isHypothetical = (place: Place) =>
  isInvertedCondition(place) ||
  place.tokens[place.first - 1]?.word === 'should' ||
  cuesBefore(place, 'condition').some((cue) => isConditionalOn(place, cue)) ||
  cuesBefore(place, 'topic', 'warning').some((cue) =>
    isAdvisedOn(place, cue),
  ) ||
  cuesBefore(place, 'risk').some(
    (cue) =>
      !isCutOff(place, cue, 'turn', 'aside') && reaches(place, cue, 'short'),
  ) ||
  cuesAfter(place, 'advice').some(
    (cue) =>
      cue.first === place.next ||
      (cue.next - cue.first > 1 &&
        cue.first - place.next <= LONGEST_TOPIC &&
        ['and', 'or', '/'].includes(place.tokens[place.next]!.word)),
  );

const LONGEST_DOUBT = 5;

export const isUncertain = (place: Place) =>
  cuesBefore(place, 'doubt').some(
    (cue) =>
      !isCutOff(place, cue, 'turn', 'aside') &&
      (sharesPhrase(place, cue)
        ? place.first - cue.next <= LONGEST_DOUBT
        : cue.end - cue.start > 1) &&
      reaches(place, cue, 'short'),
  ) ||
  cuesAfter(place, 'doubted').some((cue) => {
    const [after] = wordsIn(place, cue.next, cue.next + 1);
    const hasObject =
      cue.roles.includes('doubt') &&
      after !== undefined &&
      ![
        ',',
        ';',
        ')',
        'given',
        'as',
        'but',
        'because',
        'and',
        'so',
        'on',
      ].includes(after);
    const isComparison = ['vs', 'versus'].includes(
      place.tokens[cue.first]!.word,
    );
    return isSubjectOf(place, cue) && (isComparison || !hasObject);
  });
