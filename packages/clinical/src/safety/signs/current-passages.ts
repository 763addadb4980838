import type { Span } from '../../text/index.ts';
import type { SafetyContext } from '../types.ts';
import { readNote, type Note } from './note.ts';
import { isRecent } from './standing.ts';

const OPENS_DENIAL = /^(?:no|nil|not|never|denies|denied|without)$/;
const PASSAGE_LENGTH = 300;

function currentPhrases(note: Note): Span[] {
  const phrases: Span[] = [];
  for (const [i, { phrase }] of note.terms.entries()) {
    if (phrase === note.terms[i - 1]?.phrase) phrases.at(-1)!.end = i + 1;
    else phrases.push({ start: i, end: i + 1 });
  }
  const stands = (at: number) => {
    const term = { start: at, end: at + 1 };
    return isRecent(note, { ...term, parts: [term] });
  };
  return phrases
    .filter(
      ({ start, end }) =>
        !OPENS_DENIAL.test(note.terms[start]!.word) &&
        stands(Math.floor((start + end - 1) / 2)) &&
        stands(end - 1),
    )
    .map(note.spanOf);
}

/** What a text says of this patient now, without its denials, advice, relatives and past, in short passages. */
export function currentPassages(text: string, context: SafetyContext) {
  const passages: { text: string; spans: Span[] }[] = [];
  for (const span of currentPhrases(readNote(text, context))) {
    const phrase = text.slice(span.start, span.end);
    const open = passages.at(-1);
    if (open && open.text.length + phrase.length <= PASSAGE_LENGTH) {
      open.text += `, ${phrase}`;
      open.spans.push(span);
    } else passages.push({ text: phrase, spans: [span] });
  }
  return passages;
}
