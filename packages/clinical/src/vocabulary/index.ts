export type { Concept, ConceptKind, Course } from './concept.ts';
export { allConcepts, conceptOf, findConcepts } from './concepts.ts';
export { ancestorsOf, descendantsOf, isA, relatedFrom } from './links.ts';
export { createPhraseMatcher, type Phrase } from './phrase-matcher.ts';
export { correctSlip, isOrdinaryWord } from './typing-slips.ts';
