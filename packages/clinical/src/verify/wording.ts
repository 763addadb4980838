import { contains, overlaps, type Word } from '../text/index.ts';
import { conceptOf, isOrdinaryWord } from '../vocabulary/index.ts';
import { isEmptyWord, stemsOf, synonymsOf } from './stems.ts';
import { OPPOSITES } from './data/wording.ts';
import { quoted, type Read } from './read.ts';
import { entails, isGeneral } from './subjects.ts';

const CONTRARIES = OPPOSITES.trim()
  .split('\n')
  .flatMap((line) => {
    const [one, other] = line.split('|').map(stemsOf) as [string[], string[]];
    return [
      { same: one, contrary: other },
      { same: other, contrary: one },
    ];
  });

const AFTER_TITLE = /\b(?:Mr|Mrs|Ms|Miss|Mx)\.? (?:\p{Lu}\p{Ll}+ )?$/u;
const TITLE_WINDOW = 24;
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

const FROM_TO =
  /^[^.;\d]{0,30}from (\d+(?:\.\d+)?)[^;]{0,40}? to (\d+(?:\.\d+)?)/;
const [RISES, FALLS] = ['rose', 'fell'].map(
  (verb) => CONTRARIES.find(({ same }) => same.includes(verb))!.same,
);

/** In "fell from 54 to 47" the figures themselves show whether the verb is right. */
function trendAt(
  { text }: Read,
  { stem, end }: Word,
): 'right' | 'wrong' | undefined {
  const figures =
    RISES!.includes(stem) || FALLS!.includes(stem)
      ? FROM_TO.exec(text.slice(end))
      : null;
  if (!figures) return undefined;
  return RISES!.includes(stem) === Number(figures[2]) > Number(figures[1])
    ? 'right'
    : 'wrong';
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
    const trend = trendAt(statement, word);
    if (trend)
      return trend === 'wrong'
        ? `The figures do not bear out ${quoted(statement, word)}.`
        : [];
    if (
      said.has(word.stem) ||
      isEmptyWord(word) ||
      statement.assertionOf(word).negated
    )
      return [];
    const groups = CONTRARIES.filter(({ same }) => same.includes(word.stem));
    const isBorneOut = groups.some(({ same }) =>
      same.some((stem) => said.has(stem)),
    );
    const isContradicted = groups.some(({ contrary }) =>
      contrary.some((stem) => said.has(stem) && !isEmptyWord({ stem })),
    );
    return isContradicted && !isBorneOut
      ? `The source says the opposite of ${quoted(statement, word)}.`
      : [];
  });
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
    spelt.some((other) => word.startsWith(other) || `${word}ly` === other) ||
    [synonymsOf(stem), ...CONTRARIES.map(({ same }) => same)].some(
      (group) =>
        group.includes(stem) && group.some((other) => known.has(other)),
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
  ];
}
