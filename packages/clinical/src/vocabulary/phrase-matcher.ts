import type { Span } from '../text/index.ts';
import {
  allowedAt,
  joinsPrevious,
  type Guards,
  type Reading,
} from './phrase-guards.ts';
import { formsOf, phraseWordsOf, spellingsOfPhrase } from './word-forms.ts';

export type Phrase<T> = Guards & { text: string; value: T };

export type MatchOptions = {
  /** The text is something asked, not a note, so loose words and bare shorthand count too. */
  question?: boolean;
};

type Node<T> = { next?: Map<string, Node<T>>; phrases?: Phrase<T>[] };
type Found<T> = { last: number; phrases: Phrase<T>[] };

/** Builds a finder of the leftmost, longest phrases, in either spelling and in the plural. Matches never overlap. */
export function createPhraseMatcher<T>(phrases: Iterable<Phrase<T>>) {
  const root = trieOf(phrases);

  return (text: string, { question = false }: MatchOptions = {}) => {
    const words = phraseWordsOf(text);
    const reading = { text, words, question };
    const matches: (Span & { values: T[] })[] = [];
    for (let first = 0; first < words.length; first++) {
      const found = longestFrom(root, reading, first, first);
      if (!found) continue;
      matches.push({
        start: words[first]!.start,
        end: words[found.last]!.end,
        values: [...new Set(found.phrases.map(({ value }) => value))],
      });
      first = found.last;
    }
    return matches;
  };
}

function trieOf<T>(phrases: Iterable<Phrase<T>>): Node<T> {
  const root: Node<T> = {};
  for (const phrase of phrases) {
    let node = root;
    for (const spelling of spellingsOfPhrase(phrase.text)) {
      node.next ??= new Map();
      if (!node.next.has(spelling)) node.next.set(spelling, {});
      node = node.next.get(spelling)!;
    }
    (node.phrases ??= []).push(phrase);
  }
  return root;
}

function longestFrom<T>(
  node: Node<T>,
  reading: Reading,
  first: number,
  at: number,
): Found<T> | undefined {
  const word = reading.words[at];
  if (!word || !node.next) return undefined;
  if (at > first && !joinsPrevious(reading, at)) return undefined;

  let best: Found<T> | undefined;
  for (const form of formsOf(word.word, word.written)) {
    const child = node.next.get(form);
    if (!child) continue;
    const found = longestFrom(child, reading, first, at + 1) ?? {
      last: at,
      phrases: child.phrases
        ? allowedAt(child.phrases, reading, first, at)
        : [],
    };
    if (found.phrases.length > 0 && (!best || found.last > best.last))
      best = found;
  }
  return best;
}
