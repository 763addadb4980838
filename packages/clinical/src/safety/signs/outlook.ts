import type { Span } from '../../text/index.ts';
import type { Note } from './note.ts';
import { NEGATIVES } from './proximity.ts';

const WAS = /\b(?:was|were|had been) (?:\w+ )?$/i;
const LOOK_BACK = 30;
const DENIAL_REACH = 3;

/** Where a cue is said of this patient now. */
const stated = (note: Note, name: string) =>
  note.find(name).filter((cue) => {
    const { start } = note.spanOf(cue);
    const { hypothetical, historical, otherPerson } = note.assertionOf(cue);
    const isDenied = note.terms
      .slice(Math.max(0, cue.start - DENIAL_REACH), cue.start)
      .some(
        ({ word, phrase }) =>
          NEGATIVES.has(word) && phrase === note.terms[cue.start]!.phrase,
      );
    return (
      !(hypothetical || historical || otherPerson || isDenied) &&
      !WAS.test(note.text.slice(Math.max(0, start - LOOK_BACK), start))
    );
  });

export const isSaidToBeWell = (note: Note) =>
  stated(note, 'all is well').length > 0;

/** The writer is acting on something, or is waiting to. */
export const concernsIn = (note: Note) => stated(note, 'cause for concern');

/** The patient is well, and nothing is being done in haste. */
export const isSettled = (note: Note) =>
  isSaidToBeWell(note) && concernsIn(note).length === 0;

/** Its sentence places it in the last few days. */
export const isFresh = (note: Note, match: Span) =>
  note.findBeside('told as recent', match).length > 0;

/** "Weak as always", "breathless, which is normal for him"; not "breathless, ECG unchanged". */
export const isAsAlways = (note: Note, match: Span) =>
  !isFresh(note, match) &&
  note.findBeside('unlike before', match).length === 0 &&
  note
    .findBeside('as always', match)
    .some(
      (cue) =>
        note.sharesPhrase(cue, match) ||
        (cue.start > match.start && note.opensPhrase(cue)),
    );
