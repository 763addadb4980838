import {
  drugIdsOf,
  findDrugs,
  isDrugClass,
} from '@clinical-record/clinical/drugs';
import {
  contains,
  overlaps,
  spanOf,
  words,
  type Span,
} from '@clinical-record/clinical/text';
import {
  conceptOf,
  findConcepts,
  isOrdinaryWord,
  type Concept,
} from '@clinical-record/clinical/vocabulary';
import { oncePer } from '@clinical-record/clinical/text';
import { conceptKeys, drugKeys } from './need-keys.ts';
import {
  isTechnical,
  needAt,
  SAME,
  SAME_STEM,
  SHORTHAND,
  strongest,
  SYNONYM,
  type Need,
} from './need.ts';
import { wordNeed } from './word-needs.ts';
import { isContent } from './wording.ts';

export type Name = Span & Pick<Need, 'concepts' | 'drugs'>;

const GENERIC_NOUNS = [
  'medication',
  'drug',
  'medicine',
  'tablet',
  'therapy',
  'agent',
  'injection',
  'inhibitor',
];
const BEFORE_GENERIC_NOUN = new RegExp(
  String.raw`([\w-]+) (?:${GENERIC_NOUNS.join('|')}|med|pill)s?\b`,
  'gi',
);
/** A record says "HIV negative", and leaves out that this is a status. */
const ATTRIBUTES = new Set(
  words(
    'status serostatus result history general titre level value score test',
  ).map(({ stem }) => stem),
);
const EFFECT = /\b([a-z]{3,}?)(?:ation|ated|ion|ed)\b/gi;
const LEVEL = /\b(?:trough|levels?|concentrations?)\b/gi;

/** In a note "lithium level" names no medicine that is taken, but in a question it is the subject. */
const drugsIn = (text: string) =>
  findDrugs(
    text.replace(LEVEL, ({ length }) => ' '.repeat(length)),
    { fuzzy: true, loose: true },
  );

/** The drug table has "antiseizure medication"; a question may say "antiseizure drugs". */
function classesInOtherWords(text: string): Name[] {
  return [...text.matchAll(BEFORE_GENERIC_NOUN)].flatMap(
    ({ 0: phrase, 1: modifier, index: start }) => {
      const named = GENERIC_NOUNS.flatMap((noun) =>
        findDrugs(`${modifier} ${noun}`),
      ).find(
        (drug) =>
          drug.isClass && drug.start === 0 && drug.end > modifier!.length,
      );
      return named
        ? {
            start,
            end: start + phrase.length,
            concepts: [],
            drugs: drugIdsOf(named),
          }
        : [];
    },
  );
}

/** "Anticoagulated" and "immunosuppression" ask about anticoagulants and immunosuppressants. */
const classesByTheirEffect = (text: string): Name[] =>
  [...text.matchAll(EFFECT)].flatMap((match) =>
    ['ant', 'ative']
      .flatMap((ending) => findDrugs(match[1] + ending))
      .filter(({ isClass }) => isClass)
      .map((drug) => ({
        ...spanOf(match),
        concepts: [],
        drugs: drugIdsOf(drug),
      })),
  );

/** The longest name wins. One that is both a concept and a drug, such as vitamin D, keeps both meanings. */
export function findNames(text: string): Name[] {
  const found: Name[] = [
    ...findConcepts(text, { question: true }).map(({ id, ...span }) => ({
      ...span,
      concepts: [id],
      drugs: [],
    })),
    ...drugsIn(text).map((drug) => ({
      ...drug,
      concepts: [],
      drugs: drugIdsOf(drug),
    })),
    ...classesInOtherWords(text),
    ...classesByTheirEffect(text),
  ].sort((a, b) => b.end - b.start - (a.end - a.start));

  const names: Name[] = [];
  for (const name of found) {
    const rival = names.find((other) => overlaps(other, name));
    if (!rival) names.push(name);
    else if (contains(name, rival)) {
      rival.concepts.push(...name.concepts);
      rival.drugs.push(...name.drugs);
    }
  }
  return names;
}

function namedBy(
  text: string,
  { concepts, drugs, ...span }: Name,
  stems: string[],
  stemStrength: number,
): Need {
  const keys = strongest(
    [stems, stemStrength],
    ...concepts.flatMap(conceptKeys),
    ...[...drugs, ...concepts.filter(isDrugClass)].flatMap(drugKeys),
  );
  return { ...needAt(text, span, 'term', keys), concepts, drugs };
}

function pieceOf(text: string): Need {
  const [word] = words(text);
  const [name] = findNames(text);
  if (name) return namedBy(text, name, [word!.stem], SYNONYM);
  const need = wordNeed(text, word!);
  // In a name, an everyday word has no synonyms: an episode of the heart is no heart attack.
  return need.role === 'hint'
    ? { ...need, keys: strongest([[word!.stem], SAME]) }
    : need;
}

/** A test is known by its name, and the same words apart are something else. */
const rewordingsOf = oncePer(({ kind, terms }: Concept) =>
  (kind === 'test' ? [] : terms)
    .map((term) => words(term))
    .filter((all) => all.length > 1 && all.every(isContent))
    .map((all) => all.map(({ word }) => pieceOf(word))),
);

/** The test called "FIT" is not found in "the picture fits". */
const needsItsCapitals = (label: string, { concepts }: Name) =>
  SHORTHAND.test(label) &&
  concepts.length > 0 &&
  !findConcepts(label.toLowerCase(), { question: true }).some(({ id }) =>
    concepts.includes(id),
  );

export function termNeed(text: string, name: Name): Need {
  const label = text.slice(name.start, name.end);
  const typed = words(label).filter(isContent);
  const named = typed
    .filter(({ stem }) => !ATTRIBUTES.has(stem))
    .map(({ word }) => pieceOf(word));
  // "Blood type" is a phrase, although only its first word names anything.
  const isPhrase = words(label).length > 1;
  // Shorthand such as "CXR" may be spelt out in the record, and in another order.
  const spelt =
    typed.length > 1 ? typed : words(name.concepts[0] ?? '').filter(isContent);
  return {
    ...namedBy(
      text,
      name,
      isPhrase || needsItsCapitals(label, name)
        ? []
        : typed.map(({ stem }) => stem),
      isOrdinaryWord(typed[0]?.word ?? '') &&
        name.drugs.length === 0 &&
        !SHORTHAND.test(label)
        ? SAME_STEM
        : SYNONYM,
    ),
    pieces: spelt.length > 1 ? spelt.map(({ word }) => pieceOf(word)) : [],
    rewordings: [
      ...name.concepts.flatMap((id) => rewordingsOf(conceptOf(id)!)),
      ...(named.length < typed.length && named.some(isTechnical)
        ? [named]
        : []),
    ],
  };
}
