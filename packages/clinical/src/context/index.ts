export { readContext, type Assertion } from './read-context.ts';
export { readSentences, type ReadSentence } from './sections.ts';
export { tellsOfPatient } from './person.ts';
