const BRITISH_SPELLINGS: [RegExp, string][] = [
  [/[ao]e(?=..|a$)/g, 'e'],
  [/(?<=...)our(?=s?$|al)/, 'or'],
  [/(?<=...)is(?=(?:e[drs]?|ers|ing|ations?)$)/, 'iz'],
  [/(?<=.[bt])re(?=s?$)/, 'er'],
  [/(?<=...)ce?le(?=s?$)/, 'cele'],
  [/^leuc/, 'leuk'],
  [/sulph/, 'sulf'],
];
const POSSESSIVE = /['’]s?$/;
const ABBREVIATION_PLURAL = /^[A-Z]{2,}s$/;
const NOT_A_PLURAL = /(?:ss|us|is)$/;

/** One spelling for a lower-case word's UK and US forms. */
export function spellingOf(word: string): string {
  return BRITISH_SPELLINGS.reduce(
    (spelling, [british, american]) => spelling.replace(british, american),
    word.replace(POSSESSIVE, ''),
  );
}

/**
 * The spellings that a word of running text may stand for: its own and its singular. A stemmer would go
 * too far here, since "hepatic" is not "hepatitis" and "fitted" is not a fit.
 */
export function formsOf(word: string, asWritten: string): string[] {
  const spelling = spellingOf(word);
  const mayBePlural =
    spelling.length > 3 &&
    spelling.endsWith('s') &&
    !NOT_A_PLURAL.test(spelling);
  if (!mayBePlural && !ABBREVIATION_PLURAL.test(asWritten)) return [spelling];

  const forms = [spelling, spelling.slice(0, -1)];
  if (spelling.endsWith('ies')) forms.push(`${spelling.slice(0, -3)}y`);
  if (/(?:[sx]|[cs]h)es$/.test(spelling)) forms.push(spelling.slice(0, -2));
  return forms;
}
