import { isOrdinaryWord, type DrugMention } from '../../drugs/index.ts';
import { overlapsAny, spanOf, type Span } from '../../text/index.ts';
import type { Reading } from '../reading.ts';
import type { MedicineFact } from '../types.ts';
import { IN_USE } from './action.ts';

const NAME = String.raw`\b[a-z]{5,}\b(?![-'’])`;
const STRENGTH = String.raw`(?:\d[\d.,/]* ?(?:mg|mcg|micrograms?|units?|ml)|\d\d? ?g)\b(?! ?/)`;
const FORM = String.raw`(?:eye )?(?:drops|cream|ointment|gel|lotion|shampoo|spray|inhaler|tablets?|capsules?|sachets?|patch(?:es)?|pens?|injections?)\b`;
const VERB = String.raw`\b(?:start(?:ed)?|prescribed?|commenced?|continues?|takes|taking|stop(?:ped)?|discontinued?|ceased?|hold|quit|withdr[ae]wn?|(?:came|come|weaned|tapered) off)`;
const TAKEN_VERB = /(?:\w+ ){0,3}\w+ed $|\) $/;
/** Endings that the makers of generic names keep for a kind of drug. */
const STEM = String.raw`\b[a-z]{3,}(?:mab|[aeio]pril|olol|dipine|vastatin|conazole|cillin|oxacin|triptan|azepam|setron|lukast|dronate|oxetine|[ie]nib|ciclib|parib|lisib|gepant|gliflozin|gliptin|glutide|sartan|prazole|xaban|[aeo]vir|siran|[eo]rsen|imod|orexant|caftor)\b`;
const CANDIDATE = new RegExp(
  String.raw`${STEM}|(?<![-'’])${NAME}(?=(?: \(\w+\))? +(?:${STRENGTH}|${FORM}|(?:(?:is|was|has been) )?(?:stopped|discontinued|ceased)\b))|(?<=${VERB} (?:the |her |his )?)${NAME}`,
  'gi',
);

/** Words in no dictionary that end as a generic name does, or stand where a medicine would: before a strength or a form, or beside a verb of prescribing. */
export function findUnlisted(
  { text, concepts }: Reading,
  drugs: DrugMention[],
): DrugMention[] {
  // In "warfarin stopped Monday" the verb already has its medicine.
  const isBesideDrug = ({ start, end }: Span) =>
    overlapsAny(drugs, {
      start:
        start -
        (TAKEN_VERB.exec(text.slice(Math.max(0, start - 30), start))?.[0]
          .length ?? 0) -
        2,
      end: end + 2,
    });
  return Array.from(text.matchAll(CANDIDATE)).flatMap((match) => {
    const [span, name] = [spanOf(match), match[0].toLowerCase()];
    return isBesideDrug(span) ||
      overlapsAny(concepts, span) ||
      isOrdinaryWord(name)
      ? []
      : {
          ...span,
          name,
          ingredients: [name],
          classes: [],
          isClass: false,
          exact: true,
        };
  });
}

/** Such a word is a medicine only when it has a frequency, or is started with a dose or route. Its stop ends only what was taken. */
export function asUnlisted(fact: MedicineFact): MedicineFact | [] {
  const { action, dose, frequency, route } = fact;
  if (action === 'stopped' || action === 'completed' || action === 'not-taking')
    return { ...fact, action: 'not-taking' };
  const isPrescribed = frequency ?? (action === 'started' && (dose ?? route));
  return IN_USE.has(action) && isPrescribed ? fact : [];
}
