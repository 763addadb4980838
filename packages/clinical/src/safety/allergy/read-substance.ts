import { classesOf, drugIdsOf, findDrugs } from '../../drugs/index.ts';
import { contains, words, type Span } from '../../text/index.ts';
import {
  conceptOf,
  findConcepts,
  isOrdinaryWord,
} from '../../vocabulary/index.ts';
import { cellsOf } from '../signs/index.ts';
import { ENDINGS } from './data/cross-reactions.ts';

/** What an allergy is to, as far as its loosely typed name can be understood. */
export type Substance = {
  /** Ingredients, classes of drug, and concepts such as "peanut". */
  ids: string[];
  /** Ingredients that were named only as part of a product, and are seldom to blame. */
  bystanders: string[];
  /** Parts of the name that match nothing known. */
  unknown: string[];
};

const NO_ALLERGY = /^\W*(?:nk[dmf]?a|nil|none|no|n\/a|denies)\b/i;
const EXCEPTION = /\b(?:except|apart from|other than|but)\b/i;
const WHAT_IS_TOLERATED =
  /\b(?:(?:has )?tolerat\w+|(?:ok|okay|fine|safe) (?:with|on)|can (?:take|have)|(?:but )?not\b)[^;.)]*|[^,;.(-]*\b(?:tolerated|is (?:ok|okay|fine)|ok|fine)(?=\s*(?:[,;.)]|$))/gi;
const ASIDE = /\([^)]*\)?|\s[-–—:]\s.*|:.*/g;
const SEPARATOR = /[,;/+&\n]|\band\b/i;
const FILLER =
  /^(?:allerg\w+|severe|mild|moderate|possible|probable|suspected|query|all|other|related|derivatives?|group|class|family|drugs?|products?|intoleran\w+|reaction|to|the|in|as|a|child|childhood|etc|\d+)$/;
const SELDOM_TO_BLAME = ['paracetamol'];
const ALLERGEN_KINDS = ['substance', 'vaccine'];

const byEnding = new Map(
  cellsOf(ENDINGS).map(([ending, classes]) => [ending!, classes!]),
);

function allergensAmong(text: string) {
  return findConcepts(text, { question: true }).flatMap((mention) => {
    const concept = conceptOf(mention.id)!;
    const ids = concept.id.endsWith(' allergy')
      ? concept.related
      : [concept.id];
    return {
      ...mention,
      ids: ids.filter((id) =>
        ALLERGEN_KINDS.includes(conceptOf(id)?.kind ?? ''),
      ),
    };
  });
}

/** A part is understood once it names an allergen, or holds only a reaction and filler. */
function isUnderstood(part: string) {
  const concepts = allergensAmong(part);
  if (concepts.some(({ ids }) => ids.length > 0)) return true;
  if (findDrugs(part, { fuzzy: true, loose: true }).length > 0) return true;
  return words(part).every(
    (word) =>
      FILLER.test(word.word) ||
      concepts.some((concept) => contains(concept, word)),
  );
}

export function readSubstance(typed: string): Substance {
  const stated = NO_ALLERGY.test(typed)
    ? (typed.split(EXCEPTION)[1] ?? '')
    : typed;
  const text = stated
    .replaceAll(WHAT_IS_TOLERATED, ' ')
    .replace(
      /[a-z]+/gi,
      (word) => byEnding.get(word.toLowerCase().replace(/s$/, '')) ?? word,
    );
  const drugs = findDrugs(text, { fuzzy: true, loose: true });
  const others = allergensAmong(text).filter(
    (mention: Span) => !drugs.some((drug) => contains(drug, mention)),
  );
  const named = [
    ...new Set([
      ...drugs.flatMap(drugIdsOf),
      ...others.flatMap(({ ids }) => ids),
    ]),
  ];
  const inProducts = drugs.flatMap(({ ingredients }) =>
    ingredients.length > 1 ? ingredients : [],
  );
  const parts = text.replaceAll(ASIDE, ' ').split(SEPARATOR);
  const unknown = parts
    .filter((part) => !isUnderstood(part))
    .map((part) => part.trim());
  return {
    // "Antibiotic (amoxicillin)" is not an allergy to every antibiotic.
    ids: named.filter((id) => !isOnlyAHeading(id, named)),
    bystanders: SELDOM_TO_BLAME.filter((id) => inProducts.includes(id)),
    unknown:
      named.length === 0 && unknown.length === 0 && text.trim()
        ? [text.trim()]
        : unknown,
  };
}

export const HEADINGS = [
  'antibiotic',
  'analgesic',
  'antihypertensive',
  'antidepressant',
  'antiepileptic',
  'antiemetic',
  'diuretic',
  'contrast medium',
  'local anaesthetic',
  'blood thinner',
  'antifungal',
  'chemotherapy',
];

const isOnlyAHeading = (id: string, named: string[]) =>
  HEADINGS.includes(id) && named.some((other) => classesOf(other).has(id));

/** The words by which an unknown substance can still be recognised in a text. */
export const tellingWords = (part: string) =>
  words(part)
    .map(({ word }) => word)
    .filter(
      (word, _, all) =>
        word.length > 3 && (all.length === 1 || !isOrdinaryWord(word)),
    );
