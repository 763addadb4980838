import { words, type Span } from '../text/index.ts';
import { createPhraseMatcher } from '../vocabulary/index.ts';
import { namesPerson } from './people.ts';
import { correctDrugSlip, joinSplitName } from './slips.ts';
import { endWithSalt, meansMedicine } from './surroundings.ts';
import {
  classesOf,
  DRUG_NAMES,
  isDrugClass,
  PRODUCTS,
  type DrugName,
} from './table.ts';

export type DrugMention = Span & {
  /** The table's spelling of the name that was used: a generic, a brand or a class. */
  name: string;
  /** Empty for a class. */
  ingredients: string[];
  /** Nearest first; a class that was named comes first itself. */
  classes: string[];
  isClass: boolean;
  /** False when a misspelling was corrected. */
  exact: boolean;
};

export type FindDrugsOptions = {
  /** Also find misspelt names. */
  fuzzy?: boolean;
  /** The text is known to be about drugs, so "iron" and "Yasmin" count without further signs. */
  loose?: boolean;
};

const FORMS = new Set(['inhaler', 'eye drops']);

const DOSE_FOLLOWS =
  /^ (?:\d|(?:one|two|three|four|five|six|eight|ten|twenty|forty|fifty) )/i;
const PRODUCT_JOINER = /^(?: ?\/ ?|-)$/;
const productsByContent = new Map(
  PRODUCTS.map((ids) => [ids.toSorted().join(), ids]),
);

const findNames = createPhraseMatcher(
  DRUG_NAMES.map((drug) => ({ text: drug.name, value: drug })),
);

function mentionOf(
  { start, end }: Span,
  { name, ids }: DrugName,
  exact: boolean,
): DrugMention {
  const isClass = ids.some(isDrugClass);
  const classes = new Set([
    ...(isClass ? ids : []),
    ...ids.flatMap((id) => [...classesOf(id)]),
  ]);
  return {
    start,
    end,
    name,
    ingredients: isClass ? [] : ids,
    classes: [...classes],
    isClass,
    exact,
  };
}

/** Misspelt words, and names that dictation has split: "a moxicillin", "co amoxi clav". */
function findMisspelt(text: string, named: Span[]) {
  const covered = new Uint8Array(text.length);
  for (const { start, end } of named) covered.fill(1, start, end);
  const free = words(text).filter(({ start }) => !covered[start]);
  const slips = free.flatMap((first, at) => {
    const runs = [1, 2, 3].map((length) => free.slice(at, at + length));
    for (const run of runs) {
      const [start, end] = [first.start, run.at(-1)!.end];
      const parts = run.map(({ word }) => word);
      const isUnbroken =
        end - start === parts.join(' ').length &&
        !/[.,;:\n]/.test(text.slice(start, end));
      if (!isUnbroken) continue;
      const drug =
        run.length > 1
          ? joinSplitName(parts, DOSE_FOLLOWS.test(text.slice(end, end + 12)))
          : correctDrugSlip(first.word);
      if (drug) return { start, end, drug, exact: false };
    }
    return [];
  });
  const written = ({ start, end }: Span) => text.slice(start, end);
  const people = new Set(
    slips.filter((slip) => namesPerson(text, slip)).map(written),
  );
  return slips.filter((slip) => !people.has(written(slip)));
}

/** "Budesonide/formoterol" is one inhaler, since a product holds just those; "aspirin/statin" is not. */
function joinProducts(text: string, mentions: DrugMention[]) {
  const runs: DrugMention[][] = [];
  for (const mention of mentions) {
    const last = runs.at(-1)?.at(-1);
    if (last && PRODUCT_JOINER.test(text.slice(last.end, mention.start)))
      runs.at(-1)!.push(mention);
    else runs.push([mention]);
  }
  return runs.flatMap((run) => {
    const ids =
      run.length > 1 &&
      productsByContent.get(run.flatMap(drugIdsOf).sort().join());
    if (!ids) return run;
    const name = run.map((part) => part.name).join('/');
    const exact = run.every((part) => part.exact);
    return mentionOf(
      { start: run[0]!.start, end: run.at(-1)!.end },
      { name, ids, isBrand: false },
      exact,
    );
  });
}

/** In "salbutamol inhaler" and "insulin Lantus" the class only describes its neighbour. */
function describes(
  text: string,
  kind: DrugMention,
  drug: DrugMention | undefined,
) {
  if (!kind.isClass || !drug || drug.isClass) return false;
  const gap = text.slice(
    Math.min(kind.end, drug.end),
    Math.max(kind.start, drug.start),
  );
  const named = kind.classes[0]!;
  return (
    gap === ' ' &&
    (drug.classes.includes(named) || (FORMS.has(named) && drug.end < kind.end))
  );
}

/** "#3" and "No. 3" name a product, and a bare "3" does not. The table spells them "n3" and "no 3"; offsets are kept. */
const withProductNumbers = (text: string) =>
  text.replace(/#(?=\d)/g, 'n').replace(/(?<=\bno)\.(?= ?\d)/gi, ' ');

/** Every medicine or class of medicines that a text names, in order. */
export function findDrugs(
  text: string,
  options: FindDrugsOptions = {},
): DrugMention[] {
  const named = findNames(withProductNumbers(text)).map((match) => ({
    ...match,
    drug: match.values[0]!,
    exact: true,
  }));
  const found = [...named, ...(options.fuzzy ? findMisspelt(text, named) : [])];
  const mentions: DrugMention[] = [];
  for (const { start, end, drug, exact } of found.sort(
    (a, b) => a.start - b.start,
  )) {
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    if (!meansMedicine(text, { start, end }, drug, options.loose ?? false))
      continue;
    mentions.push(
      mentionOf({ start, end: endWithSalt(text, end) }, drug, exact),
    );
  }
  return joinProducts(text, mentions).filter(
    (mention, at, all) =>
      !describes(text, mention, all[at - 1]) &&
      !describes(text, mention, all[at + 1]),
  );
}

export type Drug = Pick<DrugMention, 'isClass' | 'classes' | 'ingredients'>;

/** What a mention stands for: its ingredients, or the class that it names. */
export const drugIdsOf = ({ isClass, classes, ingredients }: Drug) =>
  isClass ? classes.slice(0, 1) : ingredients;
