export { correctDrugNames, type Doubt } from './drug-names.ts';
export { cutLoops } from './loops.ts';
export { readingsOf, writeNote, type NoteLine } from './note.ts';
export { SOAP } from './sections.ts';
export { findSecondThoughts } from './corrections.ts';
