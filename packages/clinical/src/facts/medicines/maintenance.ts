import { within } from '../../text/index.ts';
import type { Reading } from '../reading.ts';
import type { MedicineFact } from '../types.ts';
import type { MedicineSentence } from './clause.ts';
import { dosageOf, type Stretch } from './particulars.ts';

const NEXT_STEP = /^(?:then|afterwards|thereafter)$/;
const UNSETTLED = /\b(?:if|as tolerated|by|may|can|consider|max\w*|up to)\b/i;
const FURTHEST_DOSAGE = 14;

/** The last step of a set plan: "10 mg twice daily for a week, then 5 mg twice daily". */
export function maintenanceOf(
  reading: Reading,
  sentence: MedicineSentence,
  { tail }: Stretch,
): MedicineFact['maintenance'] {
  const { doses, frequencies, periods } = sentence.details;
  const step = within(sentence.tokens, tail).findLast(
    ({ word, end }) =>
      NEXT_STEP.test(word) &&
      [...doses, ...frequencies].some(
        ({ start }) => start > end && start - end <= FURTHEST_DOSAGE,
      ),
  );
  if (!step || UNSETTLED.test(reading.text.slice(step.end, tail.end)))
    return undefined;
  const afterDays = within(periods, { ...tail, end: step.start }).reduce(
    (sum, { days }) => sum + days,
    0,
  );
  const stretch = { lead: step, tail: { ...tail, start: step.end } };
  const { dose, frequency } = dosageOf(reading, sentence, stretch, 'taking');
  return afterDays && (dose ?? frequency)
    ? { afterDays, dose, frequency }
    : undefined;
}
