import { classesOf, isDrugClass } from '../../drugs/index.ts';
import { ancestorsOf } from '../../vocabulary/index.ts';
import { isAny, listOf, withInitials, type Use } from '../drug-use/index.ts';
import { cellsOf } from '../signs/index.ts';
import type { Allergen, Reaction } from './allergens.ts';
import {
  CROSS_REACTIONS,
  FAMILIES,
  SHARED_SIDE_EFFECTS,
} from './data/cross-reactions.ts';

/** How a drug is related to an allergen, and whether giving it needs a decision. */
export type Kinship = {
  /** The allergen's id. */
  id: string;
  closeness: 'same' | 'family' | 'cross';
  why: string;
  isDangerous: boolean;
};

export const families = listOf(FAMILIES);
const sharedSideEffects = listOf(SHARED_SIDE_EFFECTS);

const ESCALATES_AFTER: Record<string, Reaction[]> = {
  always: ['severe', 'allergic', 'side effect'],
  allergic: ['severe', 'allergic'],
  severe: ['severe'],
  never: [],
};

export const crossReactions = cellsOf(CROSS_REACTIONS).map(
  ([allergens, given, when, why]) => ({
    allergens: listOf(allergens),
    given: listOf(given),
    after: ESCALATES_AFTER[when!]!,
    why: why!,
  }),
);

/** "Contrast" and "nuts" stand for each of their kinds. */
const WIDER_NAMES: Record<string, string[]> = {
  'contrast medium': ['iodinated contrast'],
  seafood: ['fish', 'shellfish'],
};

function kinshipWith(
  id: string,
  { reaction, bystanders }: Allergen,
  use: Use,
): Kinship[] {
  // A side effect of tablets does not bar the gel.
  const isBarred = !(use.isLocal && reaction === 'side effect');
  if (use.keys.has(id)) {
    const isBystander = bystanders.includes(id) && reaction !== 'severe';
    const why =
      isDrugClass(id) && use.id !== id
        ? `it is in the ${withInitials(id)} class`
        : '';
    const isDangerous = isBarred && !isBystander;
    return [
      {
        id,
        closeness: 'same',
        why: isBystander ? 'it is the part less often to blame' : why,
        isDangerous,
      },
    ];
  }
  const classes = [...classesOf(id)];
  const family = classes.find(
    (each) => families.includes(each) && use.keys.has(each),
  );
  if (family) {
    const isShared =
      reaction !== 'side effect' || sharedSideEffects.includes(family);
    return [
      {
        id,
        closeness: 'family',
        why: `both are in the ${withInitials(family)} class`,
        isDangerous: isBarred && isShared,
      },
    ];
  }
  const names = {
    keys: new Set([
      id,
      ...classes,
      ...ancestorsOf(id),
      ...(WIDER_NAMES[id] ?? []),
    ]),
  };
  const cross = crossReactions.find(
    ({ allergens, given }) => isAny(names, allergens) && isAny(use, given),
  );
  return cross
    ? [
        {
          id,
          closeness: 'cross',
          why: cross.why,
          isDangerous: isBarred && cross.after.includes(reaction),
        },
      ]
    : [];
}

const UNNAMED_CONTRAST = 'contrast medium';
const MRI = /\bMR[IAV]?\b|magnetic|gadolinium/i;

/** "With contrast" means gadolinium for an MRI scan, and iodine for anything else. */
function withContrastNamed(use: Use): Use {
  if (use.id !== UNNAMED_CONTRAST) return use;
  const kind = MRI.test(use.sentence)
    ? 'gadolinium contrast'
    : 'iodinated contrast';
  return { ...use, keys: new Set([...use.keys, kind]) };
}

export function findKinship(allergen: Allergen, use: Use): Kinship | undefined {
  const all = allergen.ids.flatMap((id) =>
    kinshipWith(id, allergen, withContrastNamed(use)),
  );
  const [unknown] = allergen.unknown.filter((part) => use.id === part);
  if (unknown)
    all.push({
      id: 'unlisted substance',
      closeness: 'same',
      why: '',
      isDangerous: true,
    });
  return all.find(({ isDangerous }) => isDangerous) ?? all[0];
}
