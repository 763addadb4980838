import {
  cuesAfter,
  cuesBefore,
  isCutOff,
  isSubjectOf,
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

function isConditionalOn(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, cue.next, place.first);
  const isList = between.includes(':');
  if (isCutOff(place, cue, 'turn') && !(isList && !between.includes('but')))
    return false;
  const phrase = between.join(' ');
  const offersChoice = wordsIn(place, cue.next, place.tokens.length).includes(
    'or',
  );
  return (
    !STATES_A_FACT.test(phrase) && (offersChoice || !NEW_CLAUSE.test(phrase))
  );
}

const LONGEST_TOPIC = 2;

export const isHypothetical = (place: Place) =>
  place.tokens[place.first - 1]?.word === 'should' ||
  cuesBefore(place, 'condition').some((cue) => isConditionalOn(place, cue)) ||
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
