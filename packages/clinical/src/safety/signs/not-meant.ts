import type { Span } from '../../text/index.ts';
import type { Note } from './note.ts';

const LONGEST_LIST = 14;
const LONGEST_LAST_ITEM = 4;

/** "A, B or C" beside words of advice is a list of things to watch for, as nobody has one symptom or another. */
function isListedToWatchFor(note: Note, match: Span): boolean {
  return (
    note.findBeside('words of advice', match).length > 0 &&
    note
      .findBeside('or', match)
      .some(
        (or) =>
          or.start - match.end <= LONGEST_LIST &&
          match.start - or.end <= LONGEST_LAST_ITEM &&
          !note.assertionOf(or).negated &&
          !note.assertionOf(or).uncertain,
      )
  );
}

/** "Knows to go to hospital for X", "X means 999", "X card given". */
export function isAdvice(note: Note, match: Span): boolean {
  const cues = (name: string) => note.findBeside(name, match);
  return (
    cues('advice to come').some((cue) => cue.start <= match.start) ||
    cues('list of advice').some((cue) => cue.end >= match.end) ||
    cues('topic of advice').some((cue) => cue.start === match.end) ||
    isListedToWatchFor(note, match)
  );
}

const RELATIVE_CALLED = new Map([
  ['he', /\bher (?:father|dad|husband|brother|uncle|grandfather)/i],
  ['she', /\bhis (?:mother|mum|mom|wife|sister|aunt|grandmother)/i],
]);
const LOOK_BACK = 200;

/** After "her father", "he" cannot be the patient. */
export function isOfRelative(note: Note, match: Span): boolean {
  const pronoun = note
    .findBeside('he or she', match)
    .findLast(({ start }) => start < match.start);
  if (!pronoun) return false;
  const { word, start } = note.terms[pronoun.start]!;
  return RELATIVE_CALLED.get(word)!.test(
    note.text.slice(Math.max(0, start - LOOK_BACK), start),
  );
}
