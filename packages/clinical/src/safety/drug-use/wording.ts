/** The names in a cell of a table. */
export const listOf = (cell = '') =>
  cell
    .split(',')
    .map((name) => name.trim().toLowerCase())
    .filter(Boolean);

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** The source of a pattern for any one of these comma-separated patterns. */
export const anyOf = (list: string) =>
  `(?:${list.trim().split(/,\s+/).join('|')})`;

/** Finds any of these at the start of a word, in any case. */
export const patternOf = (list: string) =>
  new RegExp(String.raw`\b${anyOf(list)}`, 'i');
