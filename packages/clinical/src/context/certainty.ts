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

const REPORTING_WORDS = new Set([
  'today',
  'presents',
  'presented',
  'admits',
  'reports',
  'currently',
]);

function isConditionalOn(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, cue.next, place.first);
  const isList = between.includes(':');
  const hasTurned =
    isCutOff(place, cue, 'turn') && !(isList && !between.includes('but'));
  const comma = between.indexOf(',');
  return (
    !hasTurned &&
    !(
      comma >= 0 &&
      between.slice(comma).some((word) => REPORTING_WORDS.has(word))
    )
  );
}

const LONGEST_TOPIC = 2;

export const isHypothetical = (place: Place) =>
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
