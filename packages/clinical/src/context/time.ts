import { indexAt, type FoundDate } from '../text/index.ts';
import {
  cuesAfter,
  cuesBefore,
  isCutOff,
  reaches,
  sharesPhrase,
  wordsIn,
  type ContextCue,
  type Place,
} from './scope.ts';

const DISTANT_MS = 180 * 24 * 60 * 60 * 1000;
const STILL_GOING = new Set(['since', 'from', 'due', 'until', 'born', 'dob']);

/** The last day that a partial date could mean is what counts. Without today's date, a vague date is an old one. */
function isDistant(date: string, today: string | undefined): boolean {
  if (!today) return date.length < 'YYYY-MM-DD'.length;
  return (
    Date.parse(today) - Date.parse(date + '-12-28'.slice(date.length - 4)) >
    DISTANT_MS
  );
}

function distantDates(
  { tokens }: Place,
  dates: FoundDate[],
  today?: string,
): ContextCue[] {
  return dates
    .filter(({ date }) => isDistant(date, today))
    .map(({ start, end }): ContextCue => {
      return {
        start,
        end,
        roles: ['longAgo'],
        first: indexAt(tokens, start),
        next: indexAt(tokens, end - 1) + 1,
      };
    })
    .filter((cue) => !STILL_GOING.has(tokens[cue.first - 1]?.word ?? ''));
}

const LONGEST_OPENING = 3;
const BEGAN = new Set(['started', 'began', 'onset', 'since']);

function datesMention(place: Place, cue: ContextCue): boolean {
  if (isCutOff(place, cue, 'turn', 'present')) return false;
  if (cue.first >= place.next) {
    const between = wordsIn(place, place.next, cue.first);
    return (
      sharesPhrase(place, cue) &&
      !between.some(
        (word) =>
          BEGAN.has(word) ||
          ['like', 'as', 'similar', 'after', 'following'].includes(word),
      )
    );
  }
  const opensSentence =
    cue.first <= LONGEST_OPENING &&
    ['in', 'on', undefined].includes(place.tokens[cue.first - 1]?.word);
  const headsItem =
    cue.first <= 2 * LONGEST_OPENING &&
    place.tokens[cue.next]?.word === ':' &&
    place.tokens[0]!.word === '-';
  return (
    opensSentence ||
    headsItem ||
    (sharesPhrase(place, cue) &&
      !wordsIn(place, cue.next, place.first).some(
        (word) => word === 'and' || word === 'with',
      ))
  );
}

function followsFormer(place: Place, cue: ContextCue): boolean {
  if (
    isCutOff(place, cue, 'turn', 'present', 'aside') ||
    place.tokens[cue.next]?.word === ','
  )
    return false;
  if (cuesAfter(place, 'justNow').some((recent) => sharesPhrase(place, recent)))
    return false;
  const phrase = wordsIn(place, cue.first, cue.next);
  const isLabel = place.tokens[cue.next]?.word === ':';
  // "History:" and "Hx:" head the present complaint.
  if (phrase.length === 1 && ['history', 'hx'].includes(phrase[0]!) && isLabel)
    return false;
  const isList = phrase.some((word) =>
    /^(?:history|hx|h|s|status|p[ms]hx?)$/.test(word),
  );
  if (!isList) return place.first - cue.next <= 2 && sharesPhrase(place, cue);
  return isLabel || reaches(place, cue, 'any');
}

export function isHistorical(
  place: Place,
  dates: FoundDate[],
  today?: string,
): boolean {
  if (
    cuesAfter(place, 'present').some(
      (cue) => cue.first - place.next <= 1 && sharesPhrase(place, cue),
    )
  )
    return false;
  const markers = [
    ...cuesBefore(place, 'longAgo'),
    ...cuesAfter(place, 'longAgo'),
    ...distantDates(place, dates, today),
  ];
  return (
    cuesBefore(place, 'former').some((cue) => followsFormer(place, cue)) ||
    markers.some((cue) => datesMention(place, cue))
  );
}
