import type { Span } from '../../text/index.ts';
import type { Note } from './note.ts';
import { NEGATIVES } from './proximity.ts';

const WAS = /\b(?:was|were|had been) (?:\w+ )?$/i;
const DENIAL_REACH = 3;

/** Where a cue is said of this patient now. */
const stated = (note: Note, name: string) =>
  note.find(name).filter((cue) => {
    const { hypothetical, historical, otherPerson } = note.assertionOf(cue);
    const isDenied = note.terms
      .slice(Math.max(0, cue.start - DENIAL_REACH), cue.start)
      .some(
        ({ word, phrase }) =>
          NEGATIVES.has(word) && phrase === note.terms[cue.start]!.phrase,
      );
    return (
      !(hypothetical || historical || otherPerson || isDenied) &&
      !WAS.test(note.textBefore(cue))
    );
  });

export const isSaidToBeWell = (note: Note) =>
  stated(note, 'all is well').length > 0;

/** The writer is acting on something, or is waiting to. */
export const concernsIn = (note: Note) => stated(note, 'cause for concern');

/** What comes before this place was followed by word that the patient is well, and nothing is being done in haste. */
export const settledFrom = (note: Note) =>
  concernsIn(note).length > 0
    ? 0
    : (stated(note, 'all is well').at(-1)?.start ?? 0);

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
