import { stemmer } from 'stemmer';
import type { Span } from './span.ts';

export type Word = Span & { word: string; stem: string };

// A number ends where its unit starts ("5mg" is two words); a name keeps its digits ("HbA1c").
const WORD =
  /\d+(?:\.\d+)?|\p{L}[\p{L}\p{M}\d]*(?:\\?['’](?:s|t|d|m|ll|re|ve)(?!\p{L}))?/giu;

const US_SPELLINGS: [RegExp, string][] = [
  [/[ao]e(?=[a-z]{2})|(?<=rrh|pn)oe/g, 'e'],
  [/(?<=[a-z]{3})our/, 'or'],
  [/(?<=[a-z]{3}[iy])s(?=(?:e|ed|es|er|ers|ing|ation|ations)$)/, 'z'],
  [/(?<=[a-z]{2}[tb])re(?=s?$)/, 'er'],
  [/sulph/, 'sulf'],
  [/^ceph/, 'cef'],
  [/leuc(?=[oe])/, 'leuk'],
  [/^disk(?=s?$|ectom|itis)/, 'disc'],
  [/(?<=gram)me(?=s?$)/, ''],
  [/(?<=[lg]og)ue(?=s?$)/, ''],
  [/^mould/, 'mold'],
  [/^grey/, 'gray'],
  [/^maneuvre/, 'maneuver'],
];

/** A lower-case word as it is spelt in the US. */
export const usSpelling = (word: string) =>
  US_SPELLINGS.reduce((spelt, [uk, us]) => spelt.replace(uk, us), word);

const LONGEST_ABBREVIATION = 3;
const FORMS_KEPT = 50_000;
const forms = new Map<string, Pick<Word, 'word' | 'stem'>>();

const PLAIN = /^[a-z\d.]+$/;

function fold(written: string): string {
  const lower = written.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\p{M}'’\\]/gu, '')
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe');
}

function formOf(written: string) {
  let form = forms.get(written);
  if (!form) {
    if (forms.size >= FORMS_KEPT) forms.clear();
    const word = fold(written);
    form = {
      word,
      stem:
        word.length <= LONGEST_ABBREVIATION ? word : stemmer(usSpelling(word)),
    };
    forms.set(written, form);
  }
  return form;
}

/** Words in lower case, without accents or apostrophes. UK and US spellings share a stem. */
export function words(text: string): Word[] {
  const found: Word[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const { word, stem } = formOf(match[0]);
    found.push({ start: match.index, end: WORD.lastIndex, word, stem });
  }
  return found;
}
