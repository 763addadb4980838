import type { MedicineAction, MedicineFact } from '../../facts/index.ts';
import type { Signs } from '../signs/index.ts';
import { productsInNote } from './products.ts';
import { describeDrug, isNamedBy, type Intent, type Use } from './use.ts';

const INTENTS: Record<MedicineAction, Intent | 'unclear'> = {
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
  'not-taking': 'ended',
  past: 'none',
  avoided: 'none',
  allergy: 'none',
  'other-person': 'none',
  mentioned: 'unclear',
};

/** Only being weighed, so a refusal anywhere in the text settles it. */
const TENTATIVE = new Set<MedicineAction>(['considered', 'mentioned']);
const REFUSALS = new Set<MedicineAction>(['avoided', 'stopped', 'held']);
const ASKS_TO_GIVE =
  /\b(?:can|could|should|may|shall|safe|ok|okay|suitable|fine|what about|how about|start|give|prescribe|try|add)\b/i;

type Mention = { action: MedicineAction; use: Use };

function mentionOf(fact: MedicineFact, text: string): Mention {
  const sentence = text.slice(fact.sentence.start, fact.sentence.end);
  const isQuestion = sentence.endsWith('?');
  const asksToGive = isQuestion && ASKS_TO_GIVE.test(sentence);
  const stated = INTENTS[fact.action];
  // A bare name is taken to be in use: a needless alert costs less than a missed one.
  const unclear = asksToGive ? 'new' : isQuestion ? 'none' : 'ongoing';
  return {
    action: fact.action,
    use: {
      ...describeDrug(fact, sentence),
      intent: stated === 'unclear' ? unclear : stated,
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
    const onlyOthersOfItsKind = other.use.id !== use.id && use.intent === 'new';
    return (
      isNamedBy(use, other.use) &&
      !onlyOthersOfItsKind &&
      other.use.isLocal === use.isLocal
    );
  };
  const overruling =
    action !== 'given' && use.intent !== 'none' && mentions.find(isOverruledBy);
  return overruling ? { ...use, intent: overruling.use.intent } : use;
}

/** Every mention of a medicine or product in the text, bar the restating of an allergy. */
export function usesInNote(signs: Signs): Use[] {
  const mentions = signs.facts.flatMap((fact) =>
    fact.kind === 'medicine' ? mentionOf(fact, signs.text) : [],
  );
  const medicines = mentions
    .map(settle)
    .filter((_, at) => mentions[at]!.action !== 'allergy');
  return [...medicines, ...productsInNote(signs)];
}
