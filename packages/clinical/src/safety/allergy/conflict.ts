import type { DatedFact } from '../../facts/index.ts';
import { overlapsAny } from '../../text/index.ts';
import { capitalised, isInUse, type Use } from '../drug-use/index.ts';
import type { SafetyFinding } from '../types.ts';
import type { Allergen } from './allergens.ts';
import { findKinship, type Kinship } from './kinship.ts';

/** Something that the text or the record says against a conflict. */
export type Doubt = { note: string; facts: DatedFact[]; settles: boolean };

export type Doubter = (
  allergen: Allergen,
  use: Use,
  kinship: Kinship,
) => Doubt | undefined;

function findingOf(
  allergen: Allergen,
  use: Use,
  kinship: Kinship,
  doubt?: Doubt,
): SafetyFinding {
  const escalate = isInUse(use) && kinship.isDangerous && !doubt?.settles;
  const isUrgent =
    allergen.reaction === 'severe' ||
    (allergen.reaction === 'allergic' && kinship.closeness !== 'cross');
  const subject =
    use.spans.length > 0 ? use.label : `${use.label}, a current medicine,`;
  const verb = kinship.isDangerous ? 'conflicts with' : 'is related to';
  const reason = [
    `${capitalised(subject)} ${verb} ${allergen.label}${kinship.why && `: ${kinship.why}`}.`,
    !isInUse(use) && 'The text does not give it to this patient now.',
    doubt?.note,
  ];
  return {
    flag: 'Allergy conflict',
    level: !escalate ? 'info' : isUrgent ? 'urgent' : 'caution',
    escalate,
    rule: `allergy:${kinship.id}:${kinship.id === 'unlisted substance' ? 'named' : use.id}`,
    reason: reason.filter(Boolean).join(' '),
    spans: [...use.spans, ...allergen.spans],
    allergyIds: allergen.allergyIds,
    facts: [...use.facts, ...allergen.facts, ...(doubt?.facts ?? [])],
  };
}

const distinct = <T>(items: T[]) => [...new Set(items)];

/** One finding for each drug, led by its gravest conflict and citing every one that is as grave. */
export function findConflicts(
  allergens: Allergen[],
  uses: Use[],
  doubtOf: Doubter,
) {
  const byDrug = new Map<string, SafetyFinding>();
  const doubts = new Map<string, Doubt | undefined>();
  for (const use of uses)
    for (const allergen of allergens) {
      const kinship = findKinship(allergen, use);
      const isItsOwnStory = allergen.spans.some((span) =>
        overlapsAny(use.spans, span),
      );
      if (!kinship || isItsOwnStory) continue;
      const pair = `${allergen.label} ${use.id}`;
      if (!doubts.has(pair)) doubts.set(pair, doubtOf(allergen, use, kinship));
      const found = findingOf(allergen, use, kinship, doubts.get(pair));
      const lead = byDrug.get(use.id);
      if (!lead || (found.escalate && !lead.escalate))
        byDrug.set(use.id, found);
      else if (found.escalate === lead.escalate) {
        lead.spans = distinct([...lead.spans, ...found.spans]);
        lead.allergyIds = distinct([...lead.allergyIds, ...found.allergyIds]);
        lead.facts = distinct([...lead.facts, ...found.facts]);
      }
    }
  return [...byDrug.values()];
}
