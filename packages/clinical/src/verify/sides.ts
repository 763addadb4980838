import { contains, within, type Span } from '../text/index.ts';
import { conceptOf } from '../vocabulary/index.ts';
import { quoted, type Read } from './read.ts';
import { isEmptyWord, isWithdrawn, phraseAround } from './stems.ts';
import { isGeneral } from './subjects.ts';

const SIDE =
  /\b(?:[Ll]eft|[Rr]ight|LEFT|RIGHT|[LlRr]t|[Bb]ilat(?:eral(?:ly)?)?)\b|(?<![\w/.]|\d )[LR](?=\)? [\p{L}\d]|[UL][QL]\b|IF\b)/gu;

/** Each side that a text names, with the words and concepts of its phrase. */
function sidesIn(read: Read) {
  return Array.from(
    read.text.matchAll(SIDE),
    ({ 0: written, index: start }) => {
      const span = { start, end: start + written.length };
      const phrase = phraseAround(read, span).filter(
        (word) => word.start !== start && !isEmptyWord(word),
      );
      const concepts = phrase.flatMap((word) =>
        within(read.subjects, word).flatMap(({ ids }) => ids),
      );
      return {
        ...span,
        side: written[0]!.toLowerCase(),
        isDenied: isWithdrawn(read, span),
        about: new Set([...phrase.map(({ stem }) => stem), ...concepts]),
      };
    },
  );
}

/** "Left ventricular hypertrophy" is one name, which "LVH" bears out. */
const isPartOfName = ({ text, subjects }: Read, side: Span) =>
  subjects.some(
    (subject) =>
      contains(subject, side) &&
      !isGeneral(subject) &&
      subject.ids.every((id) =>
        conceptOf(id)
          ?.name.toLowerCase()
          .startsWith(text.slice(side.start, side.end).toLowerCase() + ' '),
      ),
  );

/** Of the sides in the sources, the one that is said of the same thing must agree. */
export function checkSides(statement: Read, sources: Read[]): string[] {
  const known = sources.flatMap(sidesIn);
  const saysBoth = sources.some(({ text }) => /\bboth\b/i.test(text));
  return sidesIn(statement).flatMap((claimed) => {
    const overlap = known.map(
      ({ about }) =>
        [...about].filter((each) => claimed.about.has(each)).length,
    );
    const nearest = known.filter((_, i) => overlap[i] === Math.max(...overlap));
    const agrees =
      nearest.some(
        ({ side, isDenied }) =>
          side === claimed.side && isDenied === claimed.isDenied,
      ) ||
      (claimed.side === 'b' && saysBoth) ||
      isPartOfName(statement, claimed);
    return agrees
      ? []
      : `The sources do not give that side (${quoted(statement, claimed)}).`;
  });
}
