import { contains, overlaps, words, type Word } from '../text/index.ts';
import { conceptOf } from '../vocabulary/index.ts';
import { EMPTY_WORDS, OPPOSITES, SAME_MEANING } from './data/wording.ts';
import { quoted, type Read } from './read.ts';
import { entails, isGeneral } from './subjects.ts';

const stemsOf = (text: string) => words(text).map(({ stem }) => stem);
const lines = (table: string) => table.trim().split('\n');

const EMPTY = new Set(stemsOf(EMPTY_WORDS));
const SYNONYMS = lines(SAME_MEANING).map(stemsOf);
const CONTRARIES = lines(OPPOSITES).flatMap((line) => {
  const [one, other] = line.split('|').map(stemsOf) as [string[], string[]];
  return [
    { same: one, contrary: other },
    { same: other, contrary: one },
  ];
});

const SHORTEST_ABBREVIATION = 4;
const MOST_NEW_SHARE = 0.2;

/** The words that no other check has covered. */
function plainWords(statement: Read, sources: Read[]): Word[] {
  const isNamed = (subject: Read['subjects'][number]) =>
    !isGeneral(subject) ||
    sources.some(({ subjects }) =>
      subjects.some((found) => entails(found, subject)),
    );
  const covered = [
    ...statement.subjects.filter(isNamed),
    ...statement.attributes,
    ...statement.dates,
  ];
  return statement.words.filter(
    (word) =>
      !/^\d/.test(word.word) && !covered.some((span) => overlaps(span, word)),
  );
}

/** Every stem that the sources hold, with those of the other names for what they mention. */
function stemsKnown(sources: Read[]): Set<string> {
  const concepts = sources.flatMap(({ subjects }) =>
    subjects.flatMap(({ ids }) => ids.flatMap((id) => conceptOf(id) ?? [])),
  );
  const names = concepts.flatMap(({ terms, lay, parents }) => [
    ...terms,
    ...parents,
    lay ?? '',
  ]);
  return new Set([
    ...sources.flatMap((source) => source.words.map(({ stem }) => stem)),
    ...stemsOf(names.join(' ')),
  ]);
}

function checkJudgements(
  statement: Read,
  plain: Word[],
  sources: Read[],
): string[] {
  const said = new Set(
    sources.flatMap((source) => source.words.map(({ stem }) => stem)),
  );
  return plain.flatMap((word) => {
    if (
      said.has(word.stem) ||
      EMPTY.has(word.stem) ||
      statement.assertionOf(word).negated
    )
      return [];
    const groups = CONTRARIES.filter(({ same }) => same.includes(word.stem));
    const isBorneOut = groups.some(({ same }) =>
      same.some((stem) => said.has(stem)),
    );
    const isContradicted = groups.some(({ contrary }) =>
      contrary.some((stem) => said.has(stem) && !EMPTY.has(stem)),
    );
    return isContradicted && !isBorneOut
      ? `The source says the opposite of ${quoted(statement, word)}.`
      : [];
  });
}

/** Where the statement names nothing known, its own words must still be affirmed or denied as in the source. */
function checkDenials(
  statement: Read,
  content: Word[],
  sources: Read[],
): string[] {
  const compared = content.flatMap((word) => {
    const found = sources.flatMap((source) =>
      source.words
        .filter(({ stem }) => stem === word.stem)
        .map((each) => source.assertionOf(each).negated),
    );
    return found.length
      ? { word, differs: !found.includes(statement.assertionOf(word).negated) }
      : [];
  });
  const flipped = compared.filter(({ differs }) => differs);
  const isFlipped =
    flipped.length > compared.length / 2 ||
    flipped.some(({ word }) =>
      /\b(?:no|not|never) $/i.test(statement.text.slice(0, word.start)),
    );
  return isFlipped
    ? [
        `The source does not agree about ${quoted(statement, flipped[0]!.word)}: one of them denies it.`,
      ]
    : [];
}

/** The rest of the statement says nothing that the sources do not. */
export function checkWording(statement: Read, sources: Read[]): string[] {
  const plain = plainWords(statement, sources);
  const known = stemsKnown(sources);
  const spelt = sources
    .flatMap((source) => source.words.map(({ word }) => word))
    .filter((word) => word.length >= SHORTEST_ABBREVIATION);
  const isKnown = ({ stem, word }: Word) =>
    known.has(stem) ||
    spelt.some((short) => word.startsWith(short)) ||
    [...SYNONYMS, ...CONTRARIES.map(({ same }) => same)].some(
      (group) =>
        group.includes(stem) && group.some((other) => known.has(other)),
    );

  const content = plain.filter(({ stem }) => !EMPTY.has(stem));
  const unknown = content.filter((word) => !isKnown(word));
  const total =
    content.length + statement.subjects.length + statement.attributes.length;
  const namesSomething = unknown.some((word) =>
    statement.subjects.some(
      (subject) => subject.kind === 'anatomy' && contains(subject, word),
    ),
  );
  const isInvented =
    unknown.length > 1 ||
    unknown.length > MOST_NEW_SHARE * total ||
    namesSomething;
  return [
    ...(isInvented
      ? [
          `The sources do not say ${unknown
            .slice(0, 3)
            .map((word) => quoted(statement, word))
            .join(', ')}.`,
        ]
      : []),
    ...checkJudgements(statement, plain, sources),
    ...checkDenials(statement, content, sources),
  ];
}
