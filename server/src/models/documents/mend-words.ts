import { findDrugs, isOrdinaryWord } from '@clinical-record/clinical/drugs';

const LIGATURE = /[\uFB00-\uFB06]/g;
const BROKEN_WORD = /(?<!\p{L})(\p{L}+)-\n(\p{Ll}+)/gu;

const isKnown = (word: string) =>
  isOrdinaryWord(word) || findDrugs(word).length > 0;

/** Undoes typesetting, so that "met-formin" over two lines is found. "Penicillin-allergic" keeps its hyphen. */
export const mendWords = (text: string) =>
  text
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(BROKEN_WORD, (_, head: string, tail: string) =>
      isKnown(head + tail) ? head + tail : `${head}-${tail}`,
    );
