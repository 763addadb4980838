import { findDrugs } from '@clinical-record/clinical/drugs';
import { isOrdinaryWord } from '@clinical-record/clinical/vocabulary';
import { contains, words } from '@clinical-record/clinical/text';
import type { DrugLabel } from '@clinical-record/contract';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/index.ts';
import { bundledLabels } from './bundled.ts';
import { drugKey } from './drug-key.ts';
import { drugLabels } from './tables.ts';

const MOST_LABELS = 3;

const ROUTES_ASKED_FOR: [RegExp, string][] = [
  [/\beye (?:drops?|ointment)|\bophthalmic/i, 'ophthalmic'],
  [/\bear drops?/i, 'auricular'],
  [/\b(?:gel|cream|ointment|lotion|topical)\b/i, 'topical'],
  [/\bpatch/i, 'transdermal'],
  [/\bnasal\b/i, 'nasal'],
  [/\b(?:inhal|nebuli)/i, 'respiratory'],
  [/\b(?:iv|intravenous|infusion)\b/i, 'intravenous'],
];
const USUAL_ROUTES = [
  'oral',
  'respiratory',
  'sublingual',
  'subcutaneous',
  'intravenous',
];

/** Each drug named, as its whole product and then as single ingredients. */
function drugsAskedAbout(question: string) {
  const named = findDrugs(question, { fuzzy: true }).filter(
    ({ isClass }) => !isClass,
  );
  const unknown = words(question).filter(
    (word) =>
      !isOrdinaryWord(word.word) && !named.some((drug) => contains(drug, word)),
  );
  return [
    ...named.map(({ ingredients }) => ingredients),
    ...unknown.map(({ word }) => [word]),
  ];
}

function bestRoute(labels: DrugLabel[], question: string) {
  const asked = ROUTES_ASKED_FOR.filter(([cue]) => cue.test(question)).map(
    ([, route]) => route,
  );
  const byPreference = [...asked, ...USUAL_ROUTES].flatMap((wanted) =>
    labels.filter(({ route }) => route.includes(wanted)),
  );
  return byPreference[0] ?? labels[0];
}

/** The labels of the drugs that a question names. An imported label takes its summary's place. */
export async function labelsFor(
  db: Db,
  question: string,
): Promise<DrugLabel[]> {
  const products = drugsAskedAbout(question);
  if (products.length === 0) return [];
  const imported = await db
    .select()
    .from(drugLabels)
    .where(
      inArray(drugLabels.drug, [...products.map(drugKey), ...products.flat()]),
    )
    .orderBy(drugLabels.route);

  function labelOf(key: string) {
    const labels = imported
      .filter(({ drug }) => drug === key)
      .map(({ label }) => label);
    return bestRoute(labels, question) ?? bundledLabels.get(key) ?? [];
  }

  const labels = products.flatMap((ingredients) => {
    const whole = [labelOf(drugKey(ingredients))].flat();
    return whole.length > 0 ? whole : ingredients.flatMap(labelOf);
  });
  return [...new Set(labels)].slice(0, MOST_LABELS);
}
