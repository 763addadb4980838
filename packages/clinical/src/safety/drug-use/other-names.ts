import { classesOf, isDrugClass } from '../../drugs/index.ts';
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

export const CONTENTS = new Map([SHORTHAND, MATERIALS].flatMap(rowsOf));

const DOSING = String.raw`(?: \d[\d.]* ?(?:%|(?:m?g|od|bd|bid|tds|tid|qds|qid|q\d+h|daily|prn)\b)| (?:iv|im|po|gtt|drip|infusion)\b)`;
const OTHER_NAME = new RegExp(
  String.raw`\b${namesIn(MATERIALS)}\b|(?<!\d )\b${namesIn(SHORTHAND)}(?=${DOSING})|(?<=(?:\biv|\bim|\bpo|%) )${namesIn(SHORTHAND)}\b`,
  'gi',
);

/** The medicines of a text, with those that go by a name which the drug table does not hold. */
export function withOtherNames(signs: Signs): MedicineFact[] {
  const facts = signs.facts.filter((fact) => fact.kind === 'medicine');
  for (const match of signs.text.matchAll(OTHER_NAME)) {
    const [span, name] = [spanOf(match), match[0].toLowerCase()];
    const at = facts.findIndex((fact) => overlaps(fact, span));
    if (facts[at]?.classes.length) continue;
    const ids = CONTENTS.get(name)!;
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
