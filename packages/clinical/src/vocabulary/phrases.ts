import { EVERYDAY_WORDS, LOOK_ALIKES } from './data/look-alikes.ts';
import type { Phrase } from './phrase-matcher.ts';
import { drugLevelPhrasesOf, sitePhrasesOf } from './rewordings.ts';
import type { Row } from './table.ts';

export const NO_CONCEPT = '';

/** A question may ask for one "inflammatory marker". */
const PLURAL_PHRASE = / [a-z]{3,}(?:[^sie]|[^is]e)(?<!u)s$/;

const listed = (table: string) => table.trim().split(/, |\n/);

/** Everything the matcher looks for, with concept ids as values. */
export function phrasesOf(rows: Row[]): Phrase<string>[] {
  const everydayWords = new Set(listed(EVERYDAY_WORDS));
  const sites = new Set(
    rows
      .filter(({ kind }) => kind === 'anatomy')
      .flatMap(({ terms }) => terms.map(({ text }) => text)),
  );
  const phrases: Phrase<string>[] = listed(LOOK_ALIKES).map((text) => ({
    text,
    value: NO_CONCEPT,
  }));

  for (const { id: value, terms, parents } of rows) {
    for (const term of terms) {
      phrases.push({ ...term, value });
      const rewordings = parents.includes('drug level')
        ? drugLevelPhrasesOf(term.text)
        : sitePhrasesOf(term.text, sites);
      for (const text of rewordings)
        phrases.push({ text, value, onlyInQuestions: term.onlyInQuestions });
      if (PLURAL_PHRASE.test(term.text))
        phrases.push({
          text: term.text.slice(0, -1),
          value,
          onlyInQuestions: true,
        });
      // People type questions without capitals: "has she had a pe".
      if (
        term.exactCase &&
        !term.beforeColon &&
        !term.near &&
        !everydayWords.has(term.text.toLowerCase())
      ) {
        phrases.push({ text: term.text, value, onlyInQuestions: true });
      }
    }
  }
  return phrases;
}
