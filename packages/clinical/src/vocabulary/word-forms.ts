import { usSpelling, words, type Span } from '../text/index.ts';

/** A word as the phrase matcher sees it. */
export type PhraseWord = Span & { word: string; written: string };

const POSSESSIVE = /['’]s$/i;
const ABBREVIATION_PLURAL = /^[A-Z]{2,}s$/;
const PLURAL = /..[^isu]s$/;
const PLURAL_IN_ES = /(?:[sx]|[cs]h)es$/;
const PLAIN_WORDS = /^[a-z ]+$/;
const BRACKETED_ENDING = /^\w\(a\)$/;
const LINKS = new Set(['of', 'in', 'on', 'to']);
const AFTER_LINK = new Set([
  'the',
  'his',
  'her',
  'their',
  'my',
  'both',
  'left',
  'right',
]);

/** In "pain in the left knee", "in the left" is one word, "in". In "Lp(a)" the brackets belong to the "a". */
export function phraseWordsOf(text: string): PhraseWord[] {
  const found: PhraseWord[] = [];
  for (const { start, end, word } of words(text)) {
    const last = found.at(-1);
    if (
      last &&
      AFTER_LINK.has(word) &&
      LINKS.has(last.word) &&
      start === last.end + 1
    )
      last.end = end;
    else if (BRACKETED_ENDING.test(text.slice(start - 2, end + 1)))
      found.push({ start: start - 1, end: end + 1, word, written: word });
    else found.push({ start, end, word, written: text.slice(start, end) });
  }
  return found;
}

/** "Bell's palsy" is also written "Bell palsy", but "Addison's" without its ending is only a name. */
export function spellingsOfPhrase(text: string): string[] {
  // Most phrases need no tokenising, which would double the time to load.
  const plain = text.split(' ');
  if (PLAIN_WORDS.test(text) && !plain.some((word) => LINKS.has(word)))
    return plain.map(usSpelling);
  return phraseWordsOf(text).map(({ word, written }, at, all) =>
    usSpelling(
      at < all.length - 1 && POSSESSIVE.test(written)
        ? word.slice(0, -1)
        : word,
    ),
  );
}

/**
 * The spellings that a word of running text may stand for: its own and its singular. A stemmer would go
 * too far here, since "hepatic" is not "hepatitis" and "stroking" is not a stroke.
 */
export function formsOf(word: string, written: string): string[] {
  const spelling = usSpelling(word);
  if (!spelling.endsWith('s')) return [spelling];

  const forms = [spelling];
  if (
    PLURAL.test(spelling) ||
    POSSESSIVE.test(written) ||
    ABBREVIATION_PLURAL.test(written)
  ) {
    forms.push(spelling.slice(0, -1));
  }
  if (spelling.endsWith('ies')) forms.push(`${spelling.slice(0, -3)}y`);
  if (PLURAL_IN_ES.test(spelling)) forms.push(spelling.slice(0, -2));
  return forms;
}
