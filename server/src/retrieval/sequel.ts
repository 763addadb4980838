import dayjs from 'dayjs';
import type { Chart, ChartEntry } from '../record/chart.ts';
import { CUES } from './cues.ts';
import type { Inquiry } from './evidence.ts';
import { isKind } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { isLetter } from './sentences.ts';

const DAYS_TO_AN_OUTCOME = 42;

const asksWhatItWas = ({ answerKind, asks, needs, order }: Query) =>
  order !== 'trend' &&
  (!answerKind || answerKind === 'reason' || answerKind === 'result') &&
  needs.some((need) => isKind(need, 'symptom', 'finding', 'condition')) &&
  !asks.has('family');

/** It raises a suspicion, or sends for a test or an opinion. */
const leavesOpen = (entry: ChartEntry) =>
  !isLetter(entry) && CUES.openQuestion.test(entry.body);

/**
 * A complaint is written up on one day, and explained on a later one in words that the question cannot know:
 * "swollen calf", then "ruptured Baker's cyst". This is the entry that follows such a note.
 */
export function sequelTo(chart: Chart, { query, keySentences }: Inquiry) {
  const opening = keySentences[0]?.passage.entry;
  if (!opening?.date || !asksWhatItWas(query) || !leavesOpen(opening))
    return undefined;
  const next = chart.entries[chart.entries.indexOf(opening) + 1];
  const follows =
    next?.date &&
    dayjs(next.date).diff(opening.date, 'day') <= DAYS_TO_AN_OUTCOME &&
    !isLetter(next) &&
    !keySentences.some(({ passage }) => passage.entry === next);
  return follows ? next : undefined;
}
