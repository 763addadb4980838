import { weeksPregnantIn } from '../facts/index.ts';
import { daysSince } from './drug-use/days.ts';
import { factsAbout, latelySaid } from './record-index.ts';
import type { Note } from './signs/note.ts';
import type { SafetyContext } from './types.ts';

export const ENDS_PREGNANCY = [
  'childbirth',
  'pregnancy loss',
  'termination of pregnancy',
];

/** A gestation that opens a sentence, as in "34/40" or "30+2" or "34 weeks, BP…". */
const GESTATION =
  /^\W*(?:(?:antenatal|anc|midwife|now|g\d ?p\d)\W+(?:\w+ )?)?(?:([1-3]\d|4[0-2])(?:\+[0-6])?\/40\b(?!\/| ?(?:mg|o[dsu]\b|vision|acuity|left|right|both|[lr]e?\b))|([1-3]\d|4[01])\+[0-6]\b|([23]\d|40) (?:weeks|wks)[,.:] ?(?:bp|sfh|fundal|fh|fm|urine)\b)/i;
const LONGEST_PREGNANCY_WEEKS = 42;
const HALFWAY_WEEKS = 20;
const OLDEST_MOTHER = 60;
const YOUNGEST_MOTHER = 12;

const weeksIn = (sentence: string) =>
  weeksPregnantIn(sentence)?.weeks ??
  Number(GESTATION.exec(sentence)?.slice(1).find(Boolean));

/** An entry that gives a gestation which has not yet run its course or ended, and by today has reached `leastWeeks`. */
export function gestationOnRecord(context: SafetyContext, leastWeeks = 0) {
  const { sex, age = YOUNGEST_MOTHER, facts, today } = context;
  if (sex === 'male' || age < YOUNGEST_MOTHER || age > OLDEST_MOTHER)
    return undefined;
  const fact = latelySaid(
    context,
    { test: (sentence) => weeksIn(sentence) > 0 },
    7 * LONGEST_PREGNANCY_WEEKS,
  );
  if (!fact) return undefined;
  const weeks = weeksIn(fact.excerpt) + daysSince(fact.date, today) / 7;
  const hasEnded = factsAbout(facts, ENDS_PREGNANCY).some(
    ({ date }) => date >= fact.date,
  );
  return !hasEnded && weeks >= leastWeeks && weeks <= LONGEST_PREGNANCY_WEEKS
    ? fact
    : undefined;
}

/** The entry that shows a pregnancy to be in its second half, unless the text tells of its end. */
export const laterPregnancyOnRecord = (note: Note) =>
  [...ENDS_PREGNANCY, 'after giving birth'].some((id) =>
    note.find(id).some((match) => {
      const { negated, hypothetical, historical } = note.assertionOf(match);
      return !negated && !hypothetical && !historical;
    }),
  )
    ? undefined
    : gestationOnRecord(note.context, HALFWAY_WEEKS);
