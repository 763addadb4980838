import { within, wordSet, type Word } from '../text/index.ts';
import { keyOf, NEGATIVE } from './lexicon.ts';
import { quoted, type Read } from './read.ts';
import { clausesOf } from './terms.ts';

const NEGATORS = wordSet(
  'no not never nil without cannot didnt doesnt isnt wasnt hasnt',
);
const GRAMMAR = wordSet(
  'a an the any yet with to be been is are was were has have had do does did can',
);

/** A word with its neighbours in the clause. It `isDenied` if a negator stands right before it, and `isPlain` if nothing could deny it. */
type Setting = Word & { pairs: string[]; isDenied: boolean; isPlain: boolean };

function settingsIn(read: Read): Setting[] {
  return clausesOf(read).flatMap((clause) => {
    const all = within(read.words, clause).filter(
      ({ word }) => !GRAMMAR.has(word),
    );
    const kept = all.filter(({ word }) => !NEGATORS.has(word));
    return kept.map((word, i) => {
      const [previous, next] = [kept[i - 1], kept[i + 1]];
      return {
        ...word,
        pairs: [
          previous && `${previous.stem} ${word.stem}|`,
          next && `|${word.stem} ${next.stem}`,
        ].filter((pair) => pair !== undefined),
        isDenied: NEGATORS.has(all[all.indexOf(word) - 1]?.word ?? ''),
        isPlain:
          !read.assertionOf(word).negated &&
          !all.some((other) => other !== word && NEGATIVE.has(keyOf(other))),
      };
    });
  });
}

/** No "not" is dropped from the sources' own wording, or put into it. */
export function checkNegators(statement: Read, sources: Read[]): string[] {
  const known = sources.flatMap(settingsIn);
  const flipped = settingsIn(statement).find(({ pairs, isDenied, isPlain }) => {
    const same = known.filter((other) =>
      other.pairs.some((pair) => pairs.includes(pair)),
    );
    return (
      same.length > 0 &&
      same.every((other) =>
        isDenied ? other.isPlain : isPlain && other.isDenied,
      )
    );
  });
  return flipped
    ? [
        `The source and the statement disagree about ${quoted(statement, flipped)}: one of them denies it.`,
      ]
    : [];
}
