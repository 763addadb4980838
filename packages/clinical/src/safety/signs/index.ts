export { currentPhrases } from './current-phrases.ts';
export type { Evidence } from './backgrounds.ts';
export { concernsIn, isAsAlways, isFresh, settledFrom } from './outlook.ts';
export { readSigns, type Signs, type Tense } from './read-signs.ts';
export { isPast, spanOfReading, testOf, type Reading } from './readings.ts';
export { cellsOf, parseLimit, type Limit } from './table.ts';
export { inStandardUnit } from './units.ts';
