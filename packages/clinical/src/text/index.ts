export {
  cueFinder,
  isNumber,
  tokenize,
  wordSet,
  type Cue,
  type Token,
} from './cues.ts';
export { findDates, MONTH, monthNumber, type FoundDate } from './dates.ts';
export { joined } from './lists.ts';
export { oncePer } from './once.ts';
export { splitPassages, type Passage } from './passages.ts';
export { splitSentences, type Sentence } from './sentences.ts';
export {
  contains,
  indexAt,
  overlaps,
  overlapsAny,
  spanOf,
  trimSpan,
  within,
  type Span,
} from './span.ts';
export { tidy } from './tidy.ts';
export { usSpelling, words, type Word } from './words.ts';
