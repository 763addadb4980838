import { contains, overlaps, type Word } from '../text/index.ts';
import { conceptOf, isOrdinaryWord } from '../vocabulary/index.ts';
import { isEmptyWord, stemsOf, synonymsOf } from './stems.ts';
import { sameJudgements, trendAt } from './judgements.ts';
import { quoted, type Read } from './read.ts';
import { entails, isGeneral } from './subjects.ts';

const AFTER_TITLE = /\b(?:Mr|Mrs|Ms|Miss|Mx)\.? (?:\p{Lu}\p{Ll}+ )?$/u;
const TITLE_WINDOW = 24;
const SHORTEST_ABBREVIATION = 4;
/** "Recovered" and "recovery" have different stems, but begin alike. */
const SHARED_BEGINNING = 7;
const MOST_NAMED = 3;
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

/** The rest of the statement says nothing that the sources do not. */
export function checkWording(statement: Read, sources: Read[]): string[] {
  const plain = plainWords(statement, sources);
  const known = stemsKnown(sources);
  // What was done with a medicine has been checked by its meaning, whatever verb says it.
  for (const fact of statement.facts)
    if (fact.kind === 'medicine') known.add(stemsOf(fact.action).at(-1)!);
  const spelt = sources
    .flatMap((source) => source.words.map(({ word }) => word))
    .filter((word) => word.length >= SHORTEST_ABBREVIATION);
  const isKnown = ({ stem, word }: Word) =>
    known.has(stem) ||
    spelt.some(
      (other) =>
        word.startsWith(other.slice(0, SHARED_BEGINNING)) ||
        `${word}ly` === other,
    ) ||
    [...synonymsOf(stem), ...sameJudgements(stem)].some((other) =>
      known.has(other),
    );

  // The patient's name is on the chart, not in the excerpt.
  const isName = ({ start }: Word) =>
    AFTER_TITLE.test(
      statement.text.slice(Math.max(0, start - TITLE_WINDOW), start),
    );
  const content = plain.filter(
    (word) => !isEmptyWord(word) && !isName(word) && !trendAt(statement, word),
  );
  const unknown = content.filter((word) => !isKnown(word));
  const total =
    content.length + statement.subjects.length + statement.attributes.length;
  const namesSomething = unknown.some(
    (word) =>
      !isOrdinaryWord(word.word) ||
      statement.subjects.some(
        (subject) => subject.kind !== 'topic' && contains(subject, word),
      ),
  );
  const isInvented =
    unknown.length > 1 ||
    unknown.length > MOST_NEW_SHARE * total ||
    namesSomething;
  if (!isInvented) return [];
  return [
    `The sources do not say ${unknown
      .slice(0, MOST_NAMED)
      .map((word) => quoted(statement, word))
      .join(', ')}.`,
  ];
}
