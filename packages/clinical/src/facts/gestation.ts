import { within } from '../text/index.ts';
import type { Named, Reading } from './reading.ts';

const OPENS_WITH_WEEKS =
  /^\W*(?:now |at |scan at )?([1-3]\d|4[0-2])(?:\+[0-6])?(?: ?(?:w|wks?|weeks)\b|\/40\b)(?! (?:old|ago|after|since|post|of age))/i;
const OBSTETRIC =
  /\b(?:placenta|pra?evia|fo?etal|fundal height|sfh|cephalic presentation|breech|liquor volume|efw)\b/i;
const IS_OVER =
  /\b(?:born|birth|delivered|delivery|stillb\w+|miscarr\w+|demise|death|loss|previous|postnatal|postpartum)\b/i;

/** The weeks of a pregnancy that is told only as in "28w, placenta clear of the os". */
export function weeksPregnantIn(sentence: string) {
  const found = OPENS_WITH_WEEKS.exec(sentence);
  return found && OBSTETRIC.test(sentence) && !IS_OVER.test(sentence)
    ? { weeks: Number(found[1]), length: found[0].length }
    : undefined;
}

/** Such weeks as mentions of a pregnancy, in sentences that do not name one. */
export const findGestations = ({
  text,
  sentences,
  concepts,
}: Reading): Named[] =>
  sentences.flatMap(({ start, end }) => {
    const told = weeksPregnantIn(text.slice(start, end));
    return told &&
      !within(concepts, { start, end }).some(({ id }) => id === 'pregnancy')
      ? { id: 'pregnancy', start, end: start + told.length }
      : [];
  });
