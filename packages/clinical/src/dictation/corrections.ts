import { spanOf, type Span } from '../text/index.ts';
import { anyOf, phrases } from './patterns.ts';

const AMOUNT = anyOf(
  '\\d{1,4}, milligrams?, micrograms?, mg, units, daily, left, (?<=the )right',
);
const SECOND_THOUGHT = phrases(
  `(?:scratch|strike|delete|ignore) that, correction(?=[,:]), ${AMOUNT},? (?:no,? )?(?:sorry|i mean|make that|or rather)(?! to)`,
  'gi',
);

/** Where a speaker takes something back. Both versions stay in the note, for the clinician to choose. */
export const findSecondThoughts = (transcript: string): Span[] =>
  [...transcript.matchAll(SECOND_THOUGHT)].map((match) => spanOf(match));
