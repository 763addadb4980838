/** One of these comma-separated patterns. */
export const anyOf = (list: string) =>
  `(?:${list.trim().split(/,\s+/).join('|')})`;

/** Matches any of them as whole words. */
export const phrases = (list: string, flags = 'i') =>
  new RegExp(`\\b${anyOf(list)}(?![\\w'])`, flags);

/** Matches any of them at the start. */
export const openers = (list: string) =>
  new RegExp(`^${anyOf(list)}(?![\\w'])`, 'i');

export type Rewrite = [RegExp, string];

export const rewrite = (text: string, rules: Rewrite[]) =>
  rules.reduce((result, [from, to]) => result.replace(from, to), text);

export function asSentence(text: string) {
  const bare = text.replace(/^[\s,;:.]+|[\s,;]+$/g, '');
  const opened = /^\p{Ll}(?!\p{Lu})/u.test(bare)
    ? bare[0]!.toUpperCase() + bare.slice(1)
    : bare;
  return /[.!?:]["”)]?$/.test(opened) ? opened : `${opened}.`;
}

/** Takes up room without being seen; `tidy` removes it. */
const PADDING = '\u200B';

/** A replacement as long as what it replaces, so that offsets into the transcript still hold. */
export const inPlaceOf = (said: string, written: string) =>
  written.padStart(said.length, PADDING);
