import type { Span } from '../../text/index.ts';
import type { Note } from './note.ts';
import { isAsAlways, isFresh, settledFrom } from './outlook.ts';
import { isRecent } from './standing.ts';

const OPENS_DENIAL = /^(?:no|nil|not|never|denies|denied|without)$/;

/** What a text says of this patient now, without its denials, advice, relatives, past and usual state. */
export function currentPhrases(note: Note): Span[] {
  const phrases: Span[] = [];
  for (const [i, { phrase }] of note.terms.entries()) {
    if (phrase === note.terms[i - 1]?.phrase) phrases.at(-1)!.end = i + 1;
    else phrases.push({ start: i, end: i + 1 });
  }
  const settled = settledFrom(note);
  const stands = (at: number) => {
    const term = { start: at, end: at + 1 };
    return (
      isRecent(note, { ...term, parts: [term] }) &&
      !isAsAlways(note, term) &&
      (at >= settled || isFresh(note, term))
    );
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
