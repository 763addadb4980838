/** Joins the parts of a supporting line, leaving out the missing ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Keeps a date or an identifier on one line. */
export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const MARKDOWN_MARKS = /^#+ |^[-*] |\*\*|\\(?=[^\w\s])/gm;
/** A heading, list item or result, as opposed to a sentence that was wrapped. */
const SHORT_LINE = /^(.{0,44}[^\s.:,;])[ \r]*\n(?=\s*\S)/gm;
const PREVIEW_CHARS = 400;

/** The start of a text on one line, for a row that opens the whole of it. */
export const preview = (text: string) =>
  text
    .slice(0, PREVIEW_CHARS)
    .replace(MARKDOWN_MARKS, '')
    .replace(SHORT_LINE, '$1 · ')
    .replace(/\s+/g, ' ')
    .trim();
