export { readContext, type Assertion } from './read-context.ts';
export { readSentences, type ReadSentence } from './sections.ts';
