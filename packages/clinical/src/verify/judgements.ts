import { contains, within, type Word } from '../text/index.ts';
import { OPPOSITES } from './data/wording.ts';
import { quoted, type Read } from './read.ts';
import { isEmptyWord, phraseAround, stemsOf } from './stems.ts';
import { sameSubject } from './subjects.ts';
import { leadsToFigure } from './values.ts';

const CONTRARIES = OPPOSITES.trim()
  .split('\n')
  .flatMap((line) => {
    const [one, other] = line.split('|').map(stemsOf) as [string[], string[]];
    return [
      { same: one, contrary: other },
      { same: other, contrary: one },
    ];
  });

const groupsOf = (stem: string) =>
  CONTRARIES.filter(({ same }) => same.includes(stem));

export const sameJudgements = (stem: string) =>
  groupsOf(stem).flatMap(({ same }) => same);

const FROM_TO =
  /^[^.;\d]{0,30}from (\d+(?:\.\d+)?)[^;]{0,40}? to (\d+(?:\.\d+)?)/;

/** In "fell from 54 to 47" the figures themselves show whether the verb is right. */
export function trendAt(
  { text }: Read,
  { stem, end }: Word,
): 'right' | 'wrong' | undefined {
  const same = sameJudgements(stem);
  const figures = same.length ? FROM_TO.exec(text.slice(end)) : null;
  if (!figures) return undefined;
  const hasRisen = Number(figures[2]) > Number(figures[1]);
  return same.includes(hasRisen ? 'fell' : 'rose') ? 'wrong' : 'right';
}

const JUDGED_KINDS = new Set(['test', 'condition', 'symptom', 'finding']);

/** The sources' words about the things that the judgement is passed on, or all their words when it names none. */
function wordsAbout(statement: Read, judgement: Word, sources: Read[]) {
  const phrase = phraseAround(statement, judgement);
  const judged = phrase
    .flatMap((word) => within(statement.subjects, word))
    .filter(({ kind }) => JUDGED_KINDS.has(kind));
  const isAbout = (source: Read, sentence: Read['sentences'][number]) =>
    !judged.length ||
    within(source.subjects, sentence).some((found) =>
      judged.some((subject) => sameSubject(found, subject)),
    );
  const said = sources.flatMap((source) =>
    source.sentences
      .filter((each) => isAbout(source, each))
      .flatMap((each) => within(source.words, each))
      .map((word) => ({
        stem: word.stem,
        isMeant: !isEmptyWord(word) || leadsToFigure(source, word),
      })),
  );
  return {
    said: new Set(said.map(({ stem }) => stem)),
    meant: new Set(
      said.filter(({ isMeant }) => isMeant).map(({ stem }) => stem),
    ),
    isOfTest: judged.length > 0 && judged.every(({ kind }) => kind === 'test'),
  };
}

/** "Normal", "raised" and "worse" are said by a source, and of the same thing. */
export function checkJudgements(statement: Read, sources: Read[]): string[] {
  return statement.words.flatMap((word, i) => {
    const groups = groupsOf(word.stem);
    const isJudgement =
      word.word === 'well'
        ? statement.words[i + 1]?.stem === 'control'
        : !isEmptyWord(word);
    if (
      !groups.length ||
      !isJudgement ||
      statement.subjects.some((subject) => contains(subject, word))
    )
      return [];
    const name = quoted(statement, word);
    const trend = trendAt(statement, word);
    if (trend)
      return trend === 'wrong' ? `The figures do not bear out ${name}.` : [];
    if (statement.assertionOf(word).negated) return [];

    const { said, meant, isOfTest } = wordsAbout(statement, word, sources);
    const isSaid = (stem: string) => meant.has(stem);
    if (said.has(word.stem) || sameJudgements(word.stem).some(isSaid))
      return [];
    if (groups.some(({ contrary }) => contrary.some(isSaid)))
      return `The source says the opposite of ${name}.`;
    const isImplied =
      sameJudgements(word.stem).some((stem) => said.has(stem)) ||
      (word.stem === 'normal' && (said.has('no') || said.has('neg')));
    return isOfTest && !isImplied ? `The sources do not call it ${name}.` : [];
  });
}
