import type { Span } from '../../text/index.ts';
import type { Note } from './note.ts';
import { isFresh } from './outlook.ts';

const RELATIVE_CALLED = new Map([
  ['he', /\bher (?:father|dad|husband|brother|uncle|grandfather)/i],
  ['she', /\bhis (?:mother|mum|mom|wife|sister|aunt|grandmother)/i],
]);

const WRITES_ABOUT =
  /^[^.!?]{0,60}?\b(?:my|our) (?:[\w-]+ ){0,3}?(?:son|daughter|husband|wife|partner|mum|mom|mother|dad|father|grandson|granddaughter)\b/i;
const ASKS_FOR_SELF =
  /\b(?:am I|I(?:['’]m| am| feel) (?:fine|well|ok)|(?:should|could|can|do|will) I (?:be|get|have|need|catch)|I (?:need|have no|can['’]?t sleep)|my (?:own|risk|appointment|review|prescription)|myself|me (?:checked|tested|screened)|sick note|fit note)\b/i;

/** "My son swallowed a battery an hour ago", in his record: the relative is the patient. */
export const isToldByCarer = (note: Note, match: Span) =>
  WRITES_ABOUT.test(note.text) &&
  !ASKS_FOR_SELF.test(note.text) &&
  note.find('already in care').length === 0 &&
  isFresh(note, match);

const STORY_OF = new Map([
  [
    'he',
    /\b(?:father|dad|husband|brother|uncle|grandfather|friend|neighbou?r|colleague) (?:\w+ly )?(?:had|died|collapsed|was)\b/i,
  ],
  [
    'she',
    /\b(?:mother|mum|mom|wife|sister|aunt|grandmother|friend|neighbou?r|colleague) (?:\w+ly )?(?:had|died|collapsed|was)\b/i,
  ],
]);

const PRONOUN = /\bs?he\b|^(?:his|her)\b/gi;

/** After "her father", "he" cannot be the patient; nor in a relative's story that ends "I have had nothing like it". */
export function isOfRelative(note: Note, match: Span): boolean {
  const { start } = note.spanOf(match);
  const lead = note.text.slice(note.sentenceAt(start).start, start);
  const pronoun = [...lead.matchAll(PRONOUN)].at(-1);
  if (!pronoun) return false;
  const word = /^h(?:e|is)$/i.test(pronoun[0]) ? 'he' : 'she';
  const before = note.textBefore(match).slice(0, pronoun.index - lead.length);
  return (
    RELATIVE_CALLED.get(word)!.test(before) ||
    (STORY_OF.get(word)!.test(before) &&
      !note
        .findBeside('told as recent', match)
        .some((cue) => note.sharesPhrase(cue, match)) &&
      note.find('unlike the relative').some((cue) => cue.start >= match.end))
  );
}
