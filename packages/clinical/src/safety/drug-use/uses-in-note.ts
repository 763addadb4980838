import type { MedicineFact } from '../../facts/index.ts';
import { oncePer, type Span } from '../../text/index.ts';
import type { Signs } from '../signs/index.ts';
import { withOtherNames } from './other-names.ts';
import { productsInNote } from './products.ts';
import { reviseAction, type RevisedAction } from './revise-action.ts';
import { LIST, surroundingsOf } from './ruled-out.ts';
import { describeDrug, isNamedBy, type Intent, type Use } from './use.ts';
import { patternOf } from './wording.ts';

const INTENTS: Record<RevisedAction, Intent> = {
  started: 'new',
  changed: 'new',
  restarted: 'new',
  given: 'new',
  planned: 'new',
  considered: 'new',
  taking: 'ongoing',
  held: 'ended',
  stopped: 'ended',
  completed: 'ended',
  'not-taking': 'avoided',
  'spoken-of': 'none',
  past: 'none',
  avoided: 'avoided',
  allergy: 'none',
  'other-person': 'none',
  // A bare name is taken to be in use: a needless alert costs less than a missed one.
  mentioned: 'ongoing',
};

/** Only being weighed, so a refusal anywhere in the text settles it. */
const TENTATIVE = new Set<RevisedAction>(['considered', 'mentioned']);

const ALREADY_TAKEN = patternOf(String.raw`
  cont(?:inu\w+|d)?\b, remains?\b, discontinu, stop, hold, renew, unchanged, stable, controlled, managed, usual\b, since, currently`);
/** After a drug's name these words may be part of a new order: "on Mondays", "regularly", "with refills". */
const LEADS_TO_HABIT = patternOf(String.raw`
  (?:on|takes|taking|uses|using|repeats?|meds|medications?|medicines|dhx?)\b, refill, long.term, regular`);
const LISTS_ALLERGENS = new RegExp(`allergic to${LIST}$`, 'i');
const REFUSALS = new Set<RevisedAction>(['avoided', 'stopped', 'held']);

type Mention = { action: RevisedAction; use: Use };

function mentionOf(
  fact: MedicineFact,
  { text, context, facts }: Signs,
  drugs: Span[],
): Mention {
  const sentence = text.slice(fact.sentence.start, fact.sentence.end);
  const around = surroundingsOf(text, fact, fact.sentence, drugs);
  const isAllergen =
    !fact.dose &&
    LISTS_ALLERGENS.test(around.before) &&
    facts.some(({ kind, start }) => kind === 'allergy' && start === fact.start);
  const action = isAllergen
    ? 'allergy'
    : reviseAction(fact, around, context.today);
  const isListed = fact.list !== undefined || fact.confirmed === true;
  return {
    action,
    use: {
      ...describeDrug(fact, sentence),
      intent: INTENTS[action],
      isHabit:
        action === 'changed' ||
        (INTENTS[action] === 'ongoing' &&
          (isListed ||
            fact.statedDate !== undefined ||
            ALREADY_TAKEN.test(sentence) ||
            LEADS_TO_HABIT.test(around.before))),
      isTentative: TENTATIVE.has(action),
      spans: [{ start: fact.start, end: fact.end }],
      facts: [],
    },
  };
}

/** "Taking ibuprofen. Plan: stop ibuprofen" ends it; "stop it, then restart" does not. */
function settle(
  { action, use }: Mention,
  at: number,
  mentions: Mention[],
): Use {
  const isOverruledBy = (other: Mention, place: number) => {
    if (TENTATIVE.has(action) && other.action === 'allergy')
      return action === 'mentioned' && !use.dose && other.use.id === use.id;
    if (!REFUSALS.has(other.action) || (place < at && !TENTATIVE.has(action)))
      return false;
    // A dose that was given stays given, unless that very mention is taken back.
    if (action === 'given')
      return (
        other.action === 'avoided' &&
        other.use.spans[0]!.start === use.spans[0]!.start
      );
    const onlyOthersOfItsKind = other.use.id !== use.id && use.intent === 'new';
    // "Tired on the beta blocker. Stop metoprolol" speaks of one drug.
    if (
      place > at &&
      other.use.intent === 'ended' &&
      use.id !== other.use.id &&
      isNamedBy(other.use, use)
    )
      return true;
    return (
      isNamedBy(use, other.use) &&
      !onlyOthersOfItsKind &&
      other.use.isLocal === use.isLocal
    );
  };
  const overruling = use.intent !== 'none' && mentions.find(isOverruledBy);
  return overruling ? { ...use, intent: overruling.use.intent } : use;
}

/** Every mention of a medicine or product in the text, bar the restating of an allergy. */
export const usesInNote = oncePer((signs: Signs): Use[] => {
  const medicineFacts = withOtherNames(signs);
  const drugs = [...medicineFacts].sort((a, b) => a.start - b.start);
  const mentions = medicineFacts.map((fact) => mentionOf(fact, signs, drugs));
  const medicines = mentions
    .map(settle)
    .filter((_, at) => mentions[at]!.action !== 'allergy');
  return [...medicines, ...productsInNote(signs)];
});
