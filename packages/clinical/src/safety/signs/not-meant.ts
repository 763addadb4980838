import { within, type Span } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import type { Note } from './note.ts';
import type { Match } from './proximity.ts';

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

const HAS_IT = /\b(?:has|had|having|got|and is)\b/i;
const ON_CONDITION = /\b(?:if|when|whenever|should|unless|who|anyone)\b/i;

/** Advice gives limits, as in "38 or more"; a plain value was measured. */
function isMeasured(note: Note, cue: Span, match: Span): boolean {
  const { end } = note.sentenceAt(note.spanOf(match).start);
  const rest = { start: note.spanOf(cue).end, end };
  return (
    note.findBeside('or', match).length === 0 &&
    within(note.results, rest).some(
      ({ id, comparator }) => !comparator && isA(id, 'vital signs'),
    )
  );
}

/** "Went over the signs, and she now has…" leaves the topic for the patient. */
function returnsToPatient(note: Note, cue: Span, match: Span): boolean {
  const cues = (name: string) => note.findBeside(name, match);
  const isBetween = ({ start }: Span) =>
    start >= cue.end && start <= match.start;
  const between = note.text.slice(
    note.spanOf(cue).end,
    note.spanOf(match).start,
  );
  return (
    cues('back to the patient').some(isBetween) ||
    cues('told as present').some(
      (now) => isBetween(now) && note.opensPhrase(now),
    ) ||
    cues('told with its onset').some(
      (onset) => onset.start >= cue.end && note.sharesPhrase(onset, match),
    ) ||
    isMeasured(note, cue, match) ||
    (HAS_IT.test(between) && !ON_CONDITION.test(between))
  );
}

/** Unlike "the symptoms of a stroke", "her symptoms" and "discussed symptoms" are the patient's own. */
const OWN_SYMPTOMS =
  /(?:\b(?:his|her|my|their|these|current|presenting|ongoing) (?:\w+ )?(?:symptoms|signs)|^\w+ (?:the )?symptoms(?! (?:of|to|that|which))|^\w+ ?[-–—:] (?:signs|symptoms))\b/i;
const NEXT_WORD = 7;
const OPENS_LIST = /^[^,;.]*(?:[:(]| [-–—] )/;

function isTopic(note: Note, match: Span): boolean {
  const isAbout = (cue: Span) => {
    const { start, end } = note.spanOf(cue);
    return (
      cue.start <= match.start &&
      !returnsToPatient(note, cue, match) &&
      !OWN_SYMPTOMS.test(note.text.slice(start, end + NEXT_WORD))
    );
  };
  return (
    note.findBeside('topic of the sentence', match).some(isAbout) ||
    note.findAbove('topic of the sentence', match).some(isAbout) ||
    note.findAbove('topic of the phrase', match).some(isAbout) ||
    note
      .findBeside('topic of the phrase', match)
      .some(
        (cue) =>
          (note.sharesPhrase(cue, match) ||
            OPENS_LIST.test(note.textAfter(cue))) &&
          isAbout(cue),
      )
  );
}

const RULE_OF_THUMB =
  /^[^.;:=\n]*= ?(?:stop|call|ring|phone|go|seek|attend|urgent|emergency|ambulance|999|911|a&e|e[dr]\b|hospital|same.day)/i;

const ZONE = /(?:^|[\n.])\W*(?:red|amber|yellow)(?: zone)? ?[:=][^.\n]*$/i;

/** "Red: …" in an action plan, which has a green zone too, where a triage colour stands alone. */
const isZoneOfPlan = (note: Note, match: Span) =>
  ZONE.test(note.textBefore(match)) &&
  /\bgreen(?: zone)? ?[:=]/i.test(note.text);

/** Advice, teaching and talk: "Discussed the signs of X", "X means 999", "works on an X helpline". */
export function isOnlySpokenOf(note: Note, match: Span): boolean {
  const cues = (name: string) => note.findBeside(name, match);
  return (
    isTopic(note, match) ||
    cues('list of advice').some((cue) => cue.end >= match.end) ||
    cues('topic of advice').some((cue) => cue.start === match.end) ||
    isListedToWatchFor(note, match) ||
    RULE_OF_THUMB.test(note.textAfter(match)) ||
    isZoneOfPlan(note, match)
  );
}

const TICKED_NO =
  /^(?: [a-z]+(?=:))?[ :=?|.\t-]*(?:(?<=\W)(?:N|No|NO|-ve)(?= ?(?:[,;.|\n]|$))|\([-−]\)|\[(?:N|No)\]|✗)/;
const UNTICKED = /(?:\[ \]|[☐Ø∅]) ?$/;
/** "-SI -HI", which is no list of bullet points. */
const STRUCK_OUT = /(?:^|\s)-[A-Z]{2,3}[,/]? ?-[A-Z]{2,3}\b/;
const DENIED_AFTERWARDS =
  /^(?:[\p{L} ]{0,20}\)?(?::| [-–—]) ?(?:no|none|nil|never|not at all|0|denie[sd]|negative|absent)(?: ?[.,;)\n]|$)|(?: and \w+)? (?:(?:is|are) )?(?:spared|unaffected|not (?:involved|affected)))/iu;

function isStruckOut(note: Note, match: Span): boolean {
  const before = note.textBefore(match);
  const { start, end } = note.sentenceAt(note.spanOf(match).start);
  const line = note.text.slice(start, end);
  return (
    // A box before a value is a task still to do.
    (UNTICKED.test(before) && !/\d/.test(line)) ||
    (before.endsWith('-') && STRUCK_OUT.test(line))
  );
}

/** "Thoughts of self-harm: none", "eyes spared". */
export const isDeniedAfterwards = (note: Note, match: Match) =>
  isStruckOut(note, match) ||
  match.parts
    .map(note.textAfter)
    .some((after) => DENIED_AFTERWARDS.test(after) || TICKED_NO.test(after));
