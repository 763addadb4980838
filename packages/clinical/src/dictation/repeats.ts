import { wordSet, words } from '../text/index.ts';

const EMPTY = wordSet(`
  a an the and or of to in on at for with about as so it this that is are was were be been has have had do does did
  he she they his her their him them patient i we also some any really little bit there reports asked yes
`);
const DENIALS = wordSet('no not never denies without');
const CONDITIONS = wordSet('if unless until');
const RELATIVES = wordSet(
  'mother mum mom father dad sister brother son daughter wife husband partner family',
);
const LINES_BACK = 4;

function gistOf(text: string) {
  const all = words(text).map(({ word }) => word);
  return {
    stance: [DENIALS, CONDITIONS, RELATIVES]
      .map((kind) => all.some((word) => kind.has(word)))
      .join(),
    terms: all.filter((word) => !EMPTY.has(word) && !DENIALS.has(word)),
  };
}

/** People say things back, and say them again. Drops each line whose words a line just before it holds. */
export function withoutRepeats<Line extends { text: string }>(lines: Line[]) {
  const gists = lines.map(({ text }) => gistOf(text));
  return lines.filter((_, at) => {
    const { stance, terms } = gists[at]!;
    return !gists
      .slice(Math.max(0, at - LINES_BACK), at)
      .some(
        (earlier) =>
          earlier.stance === stance &&
          terms.every((term) => earlier.terms.includes(term)),
      );
  });
}
