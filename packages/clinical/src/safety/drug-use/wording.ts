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

const INITIALS =
  /\b(?:nsaid|ssri|snri|ace|acei|arb|ppi|doac|maoi|mao-b|lmwh|hrt|cocp|pcn|iv|ct|mri|sglt2|glp-1|dpp-4|pde5|cox-2|p2y12|h2|5-ht3|tnf|jak|b12|mmr)(?=s?\b)/g;

/** A drug or class as it is written in a sentence: "NSAIDs", "ACE inhibitor". */
export const withInitials = (name: string) =>
  name.replace(INITIALS, (initials) => initials.toUpperCase());
