import { words, type Span } from '../text/index.ts';
import { formsOf, spellingOf } from './word-forms.ts';

export type Phrase<T> = {
  text: string;
  value: T;
  /** For shorthand that is also a word or a unit, such as "ALL" and "Mg". */
  exactCase?: boolean;
  /** For shorthand that is only safe in front of a value, such as "K 4.1". */
  beforeNumber?: boolean;
  /** For words too loose to trust in a note, such as "sugar" and "fit". */
  onlyInQuestions?: boolean;
};

export type MatchOptions = {
  /** The text is something asked, not a note, so loose words and bare shorthand count too. */
  question?: boolean;
};

export type PhraseMatch<T> = Span & { values: T[] };

type Token = Span & { word: string };
type Node<T> = { next?: Map<string, Node<T>>; phrases?: Phrase<T>[] };

const APOSTROPHE = /['’]/;
const WITHIN_PHRASE =
  /^(?:[^\S\n]*\n?[^\S\n]*|[-‐‑–/'’&+]|['’]s? | [&+] |-\s)$/;
const AFTER_INITIAL = /^\.\s?$/;
const VALUE_FOLLOWS = /^\+?[\s:=|*]{0,6}(?:(?:of|was|is) )?[<>]?\d/;
const SHOUTED_WORD = /^[A-Z]{4,}$/;

/** Builds a finder of the leftmost, longest phrases, in either spelling and in the plural. Matches never overlap. */
export function createPhraseMatcher<T>(phrases: Iterable<Phrase<T>>) {
  const root: Node<T> = {};
  for (const phrase of phrases) {
    let node = root;
    for (const { word } of tokensOf(phrase.text)) {
      const spelling = spellingOf(word);
      node.next ??= new Map();
      if (!node.next.has(spelling)) node.next.set(spelling, {});
      node = node.next.get(spelling)!;
    }
    (node.phrases ??= []).push(phrase);
  }

  return (text: string, options: MatchOptions = {}): PhraseMatch<T>[] => {
    const tokens = tokensOf(text);
    const matches: PhraseMatch<T>[] = [];

    function longest(
      node: Node<T>,
      first: number,
      at: number,
    ): { last: number; values: T[] } | undefined {
      const token = tokens[at];
      if (!token || !node.next) return undefined;
      if (at > first && !areJoined(text, tokens[at - 1]!, token))
        return undefined;

      let best;
      for (const form of formsOf(
        token.word,
        text.slice(token.start, token.end),
      )) {
        const child = node.next.get(form);
        if (!child) continue;
        const values = (child.phrases ?? [])
          .filter((phrase) =>
            fits(phrase, { text, tokens, first, last: at }, options),
          )
          .map((phrase) => phrase.value);
        const found =
          longest(child, first, at + 1) ??
          (values.length > 0 ? { last: at, values } : undefined);
        if (found && (!best || found.last > best.last)) best = found;
      }
      return best;
    }

    for (let first = 0; first < tokens.length; first++) {
      const found = longest(root, first, first);
      if (!found) continue;
      matches.push({
        start: tokens[first]!.start,
        end: tokens[found.last]!.end,
        values: [...new Set(found.values)],
      });
      first = found.last;
    }
    return matches;
  };
}

function tokensOf(text: string): Token[] {
  return words(text).filter(
    ({ word, start }) =>
      word !== 's' || !APOSTROPHE.test(text.charAt(start - 1)),
  );
}

function areJoined(text: string, before: Token, after: Token): boolean {
  const gap = text.slice(before.end, after.start);
  return (
    WITHIN_PHRASE.test(gap) ||
    (before.word.length === 1 && AFTER_INITIAL.test(gap))
  );
}

type Place = { text: string; tokens: Token[]; first: number; last: number };

function fits(
  phrase: Phrase<unknown>,
  place: Place,
  { question }: MatchOptions,
): boolean {
  if (phrase.onlyInQuestions && !question) return false;
  const { text, tokens, first, last } = place;
  const { end } = tokens[last]!;
  if (
    phrase.beforeNumber &&
    !question &&
    !VALUE_FOLLOWS.test(text.slice(end, end + 14))
  )
    return false;
  if (!phrase.exactCase) return true;

  const written = text.slice(tokens[first]!.start, end);
  if (written !== phrase.text && written !== `${phrase.text}s`) return false;
  // Capitals tell nothing in a line such as "STOP ALL TABLETS".
  return (
    phrase.beforeNumber === true ||
    ![tokens[first - 1], tokens[last + 1]].some((token, side) => {
      if (!token || !SHOUTED_WORD.test(text.slice(token.start, token.end)))
        return false;
      return side === 0
        ? areJoined(text, token, tokens[first]!)
        : areJoined(text, tokens[last]!, token);
    })
  );
}
