import { within, wordSet, type Word } from '../text/index.ts';
import { quoted, type Read } from './read.ts';
import { isEmptyWord, phraseAround, sentenceAround } from './stems.ts';

const NEGATORS = wordSet(
  'no not never nil without didnt doesnt isnt wasnt hasnt cannot',
);
const NEGATIVE_WORD =
  /^(?:no|not|never|nil|none|nobody|nor|neither|without|cannot|(?:do|does|did|is|was|has|have|could|would|wo|ca)nt|den(?:y|ie[sd])|neg|negative|absen\w+|free|exclude\w*|rule[sd]|declin\w+|refus\w+|avoid\w*|unable|un\w+ed|fail\w*|lack\w*|normal|rather|instead)$/;
const GRAMMAR = wordSet('a an the be been any to yet have had for on in of');

const disagree = (statement: Read, word: Word) => [
  `The source and the statement disagree about ${quoted(statement, word)}: one of them denies it.`,
];

/**
 * For each place where the sources have these stems in a row: whether a negator stands just before. A word such as
 * "needed" says little alone, so it counts only in a sentence with some of its `company`.
 */
function deniedIn(sources: Read[], stems: string[], company?: Word[]) {
  const isInCompany = (source: Read, word: Word) =>
    !company ||
    within(source.words, sentenceAround(source, word)).some(
      (each) =>
        !isEmptyWord(each) && company.some(({ stem }) => stem === each.stem),
    );
  return sources.flatMap((source) =>
    source.words.flatMap((word, i, all) =>
      stems.every((stem, step) => all[i + step]?.stem === stem) &&
      isInCompany(source, word)
        ? NEGATORS.has(all[i - 1]?.word ?? '')
        : [],
    ),
  );
}

/** A "not" dropped from the source's own words, or put into them. */
function checkNegators(statement: Read, sources: Read[]): string[] {
  const flipped = statement.words.find((word, i) => {
    const [previous, next] = [statement.words[i - 1], statement.words[i + 1]];
    const phrase = phraseAround(statement, word);
    if (GRAMMAR.has(word.word) || NEGATORS.has(word.word)) return false;
    const pair =
      next && phrase.includes(next)
        ? deniedIn(sources, [word.stem, next.stem])
        : [];
    const found = pair.length
      ? pair
      : deniedIn(sources, [word.stem], isEmptyWord(word) ? phrase : undefined);
    const isPlain =
      !phrase.some((each) => NEGATIVE_WORD.test(each.word)) &&
      !statement.assertionOf(word).negated;
    if (isPlain) return found.length > 0 && found.every(Boolean);
    const isAdded =
      previous &&
      phrase.includes(previous) &&
      NEGATORS.has(previous.word) &&
      !isEmptyWord(word);
    return isAdded && isOnlyAffirmed(sources, word);
  });
  return flipped ? disagree(statement, flipped) : [];
}

function isOnlyAffirmed(sources: Read[], { stem }: Word): boolean {
  const affirmed = sources.flatMap((source) =>
    source.words
      .filter((word) => word.stem === stem)
      .map((word) => {
        const { negated, resolved } = source.assertionOf(word);
        return (
          !negated &&
          !resolved &&
          !phraseAround(source, word).some((each) =>
            NEGATIVE_WORD.test(each.word),
          )
        );
      }),
  );
  return affirmed.length > 0 && affirmed.every(Boolean);
}

/** Words outside any known term must be affirmed or denied as they are in the source. */
export function checkDenials(statement: Read, sources: Read[]): string[] {
  // What is said of a medicine or a concept is checked by its meaning.
  const isNamed = (word: Word) =>
    statement.subjects.some(
      (subject) =>
        subject.kind !== 'topic' && within([word], subject).length > 0,
    );
  const compared = statement.words.flatMap((word) => {
    if (isEmptyWord(word) || isNamed(word) || /^\d/.test(word.word)) return [];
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
  const isMostlyFlipped =
    flipped.length > 0 &&
    flipped.length >= (compared.length + statement.subjects.length) / 2;
  return isMostlyFlipped
    ? disagree(statement, flipped[0]!.word)
    : checkNegators(statement, sources);
}
