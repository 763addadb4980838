import {
  classesOf,
  isDrugClass,
  isOrdinaryWord,
  soundsLikeDrug,
} from '../../drugs/index.ts';
import { DRUG_NAMES } from '../../drugs/table.ts';
import type { MedicineFact } from '../../facts/index.ts';
import { overlaps, spanOf } from '../../text/index.ts';
import { cellsOf, type Signs } from '../signs/index.ts';
import { MATERIALS, SHORTHAND } from './data/other-names.ts';
import { listOf } from './wording.ts';

const rowsOf = (table: string) =>
  cellsOf(table).flatMap(([names, contents]) =>
    listOf(names).map((name) => [name, listOf(contents)] as const),
  );
const namesIn = (table: string) =>
  `(?:${rowsOf(table)
    .map(([name]) => name)
    .join('|')})`;

const CONTENTS = new Map([SHORTHAND, MATERIALS].flatMap(rowsOf));

const DOSING = String.raw`(?: \d[\d.]* ?(?:%|(?:m?g|od|bd|bid|tds|tid|qds|qid|q\d+h|daily|prn)\b)| (?:iv|im|po|gtt|drip|infusion)\b)`;
const OTHER_NAME = new RegExp(
  String.raw`\b${namesIn(MATERIALS)}\b|(?<!\d )\b${namesIn(SHORTHAND)}(?=${DOSING})|(?<=(?:\biv|\bim|\bpo|%) )${namesIn(SHORTHAND)}\b`,
  'gi',
);

const BEFORE_A_DOSE =
  /\b[a-z]{5,}(?= (?:\d[\d.]* ?(?:mg|mcg|g)\b(?! ?\/ ?d?l)|(?:[a-z]+ ){1,3}(?:milli|micro)grams?\b))/gi;
const SHORTEST_NAME = 5;
const SURELY_MISHEARD = 0.85;

/** What a name stands for: by the tables here, as the beginning of one drug's name, or by its sound. */
export function drugMeantBy(word: string) {
  if (CONTENTS.has(word)) return CONTENTS.get(word)!;
  if (word.length < SHORTEST_NAME || isOrdinaryWord(word)) return [];
  const [begun, ...others] = DRUG_NAMES.filter(
    ({ name }) => !name.includes(' ') && name.toLowerCase().startsWith(word),
  );
  if (begun && others.every(({ ids }) => ids[0] === begun.ids[0]))
    return begun.ids;
  const match = soundsLikeDrug(word);
  return match && match.confidence >= SURELY_MISHEARD ? match.ingredients : [];
}

/** The medicines of a text, with those that go by a name which the drug table does not hold. */
export function withOtherNames(signs: Signs): MedicineFact[] {
  const facts = signs.facts.filter((fact) => fact.kind === 'medicine');
  for (const match of [OTHER_NAME, BEFORE_A_DOSE].flatMap((names) => [
    ...signs.text.matchAll(names),
  ])) {
    const [span, name] = [spanOf(match), match[0].toLowerCase()];
    const at = facts.findIndex((fact) => overlaps(fact, span));
    if (facts[at]?.classes.length) continue;
    const ids = drugMeantBy(name);
    if (ids.length === 0) continue;
    const drug = {
      name,
      ingredients: ids.filter((id) => !isDrugClass(id)),
      classes: [
        ...ids.filter(isDrugClass),
        ...ids.flatMap((id) => [...classesOf(id)]),
      ],
      isClass: ids.every(isDrugClass),
      ...(ids.includes('topical preparation') && { route: 'topical' }),
    };
    if (facts[at]) {
      facts[at] = { ...facts[at], ...drug };
      continue;
    }
    const { negated, otherPerson } = signs.assertionOf(signs.matchAt(span));
    facts.splice(
      facts.findLastIndex(({ start }) => start < span.start) + 1,
      0,
      {
        kind: 'medicine',
        ...span,
        ...drug,
        sentence: signs.sentenceAt(span.start),
        action: otherPerson
          ? 'other-person'
          : negated
            ? 'avoided'
            : 'mentioned',
      },
    );
  }
  return facts;
}
