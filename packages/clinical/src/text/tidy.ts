const TABLE_RULE = /^[ \t|+:]*(?:[-=_]{3}[-=_ \t|+:]*)\r?$/gm;
const LINE_MARK = /^[ \t]*(?:#{1,6}|[-*•–▪◦])[ \t]+/gm;
const STYLED = /\[([^\][]*)\]\{\.\w+\}/g;
const EMPHASIS = /\*\*|__|(?<![\w\\*])\*(?=\p{L})|(?<=\p{L}[.:]?)\*(?![\w*])/gu;
const RAISED_OR_LOWERED = /(?<=\w)(?:~(\w{1,4})~|\^([\w+-]{1,4})\^)/g;
const ESCAPE = /\\(?=[^\w]|_|$)/g;
const OUTER_PIPES = /^[ \t]*\||\|[ \t]*\r?$/gm;
const INVISIBLE = /[\uFEFF\u200B\u00AD]/g;

/** One line without Markdown's marks and escapes, for quoting. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(TABLE_RULE, '')
    .replace(OUTER_PIPES, '')
    .replace(LINE_MARK, '')
    .replace(STYLED, '$1')
    .replace(EMPHASIS, '')
    .replace(RAISED_OR_LOWERED, '$1$2')
    .replace(ESCAPE, '')
    .replaceAll('|', ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
