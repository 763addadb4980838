import { overlaps, type Span } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import { isDeniedAfterwards, isOnlySpokenOf } from './not-meant.ts';
import type { Note } from './note.ts';
import { concernsIn, isFresh, isSaidToBeWell, settledFrom } from './outlook.ts';
import { distance, type Match } from './proximity.ts';
import { isOfRelative, isToldByCarer } from './whose.ts';

const BESIDE = 3;
const NEARBY = 8;

/** True of this patient at some time: not denied, not advice, not a relative's. */
export function isAffirmed(note: Note, match: Match): boolean {
  const { negated, hypothetical, otherPerson } = note.assertionOf(match);
  return (
    !negated &&
    !hypothetical &&
    (!otherPerson || isToldByCarer(note, match)) &&
    !isDeniedAfterwards(note, match) &&
    !isOnlySpokenOf(note, match) &&
    !isOfRelative(note, match)
  );
}

/** "Admitted last month with chest pain" tells of something dealt with; "…, now breathless" does not. */
function isToldAsPast(note: Note, match: Span): boolean {
  const present = note.findBeside('told as present', match);
  const reasons = note
    .findBeside('reason for review', match)
    .filter(
      (cue) =>
        cue.end <= match.start &&
        match.start - cue.end <= BESIDE + 1 &&
        note.sharesPhrase(cue, match),
    );
  return [...reasons, ...note.findBeside('told as past', match)].some(
    (past) => {
      if (overlaps(past, match)) return false;
      if (past.start < match.start)
        return !present.some((now) => now.start >= past.end);
      return (
        note.sharesPhrase(past, match) &&
        !present.some((now) => now.start < past.start)
      );
    },
  );
}

/** "Thunderclap headache in November, CT negative" is over; without the scan it would not be. */
const wasWorkedUp = (note: Note, match: Span) =>
  note
    .findBeside('dated as past', match)
    .some((date) => note.sharesPhrase(date, match)) &&
  note.find('found harmless').some(({ start }) => start >= match.end) &&
  !note
    .findBeside('told as present', match)
    .some((now) => note.sharesPhrase(now, match));

const isRoutine = (note: Note) =>
  note.find('routine visit').length > 0 || isSaidToBeWell(note);

/** Its sentence went back to "2004" or "two winters ago", and does not say "since". */
function followsDistantDate(note: Note, match: Span): boolean {
  const lastYear = Number.parseInt(note.context.today) - 1;
  return note
    .findBeside('a year gone by', match)
    .some(
      ({ end }) =>
        end <= match.start && (note.terms[end - 1]!.value ?? 0) < lastYear,
    );
}

/** "Presented with X" is today's complaint, unless that was long ago or the note is of the time after. */
export function isRecounted(note: Note, match: Span): boolean {
  const isDistant = followsDistantDate(note, match);
  const isOver =
    note.findBeside('told as a story', match).length > 0
      ? isDistant || isRoutine(note)
      : isDistant && settledFrom(note) > match.start;
  return isOver && !isFresh(note, match) && concernsIn(note).length === 0;
}

/** Part of what is happening now, even if it has since eased. */
export const isRecent = (note: Note, match: Match) =>
  isAffirmed(note, match) &&
  !note.assertionOf(match).historical &&
  !isToldAsPast(note, match) &&
  !isRecounted(note, match) &&
  !wasWorkedUp(note, match);

export const isPresent = (note: Note, match: Match) =>
  isRecent(note, match) && !note.assertionOf(match).resolved;

export const isSuspected = (note: Note, match: Match, id: string) =>
  note.assertionOf(match).uncertain && isDiagnosed(note, match, id);

function isAlreadyKnown(note: Note, id: string): boolean {
  return (
    note.context.facts.some(
      (fact) =>
        fact.kind === 'problem' &&
        ['active', 'past', 'resolved'].includes(fact.status) &&
        isA(fact.id, id),
    ) ||
    note
      .find(id)
      .some((other) => isAffirmed(note, other) && !isPresent(note, other))
  );
}

/** "?Embolism … scan clear": the last word on it is that it is not there. */
function wasRuledOut(note: Note, match: Span, id: string): boolean {
  const last = note.find(id).at(-1)!;
  const verdict = note.assertionOf(last).negated
    ? last
    : note.find('found harmless').findLast(({ start }) => start >= last.end);
  return (
    verdict !== undefined &&
    verdict.start >= match.end &&
    !concernsIn(note).some(({ start }) => start >= verdict.start)
  );
}

const KNOWN_ALREADY = /\b(?:the|his|her|that) $/i;

/** "The stroke" and "his stroke" are no news. */
const isSpokenOfAsKnown = (note: Note, match: Span) =>
  KNOWN_ALREADY.test(note.textBefore(match)) && !isFresh(note, match);

/** Whether a diagnosis is being made or suspected now, and is not just the reason for a routine visit. */
export function isDiagnosed(note: Note, match: Match, id: string): boolean {
  if (!isPresent(note, match) || wasRuledOut(note, match, id)) return false;
  const nearest = (cue: string) =>
    Math.min(
      ...note
        .findBeside(cue, match)
        .map((found) =>
          overlaps(found, match) ? NEARBY : distance(found, match),
        ),
    );
  const background = nearest('told as background');
  const acute = note.assertionOf(match).uncertain
    ? Math.min(1, nearest('told as acute'))
    : nearest('told as acute');
  if (background <= BESIDE) return acute < background;
  if (note.assertionOf(match).uncertain) return true;
  if (acute <= BESIDE) return !(isRoutine(note) && isAlreadyKnown(note, id));
  const isOver =
    note.findBeside('dated as past', match).length > 0 ||
    note.findBeside('test was clear', match).length > 0 ||
    isSpokenOfAsKnown(note, match);
  return (
    background > NEARBY &&
    !isRoutine(note) &&
    !isOver &&
    !isAlreadyKnown(note, id)
  );
}
