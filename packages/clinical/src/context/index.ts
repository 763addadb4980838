export { readContext, type Assertion } from './read-context.ts';
export { labelSentences, type LabelledSentence } from './sections.ts';
