import { conceptOf, findConcepts } from '@clinical-record/clinical/vocabulary';
import { citeFact } from '../../../record/cite.ts';
import { asItem, capitalise, framing } from '../../answer/quote-lines.ts';
import { doubtsAbout } from '../../verify.ts';
import { problemsThatAre } from '../excerpts/lists.ts';
import type { Part } from './parts.ts';
import { shorthandIn } from './shorthand.ts';

/** "High blood pressure (hypertension)". Where the everyday name is too loose to verify, the glossary gives it. */
export const conditionsInPlainWords: Part = {
  topic: 'problems',
  lines: ({ chart }) =>
    problemsThatAre(chart, 'active').map(({ id, name, sources: facts }) => {
      const sources = facts.map((fact) => citeFact(chart, fact));
      const { lay } = conceptOf(id)!;
      const plain = { text: capitalise(`${lay} (${name})`), sources };
      return asItem(
        lay && doubtsAbout(plain, chart).length === 0
          ? plain
          : { text: capitalise(name), sources },
      );
    }),
};

/** Explains the medical words that these parts use. */
export const glossaryOf = (...parts: Part[]): Part => ({
  lines(commission) {
    const text = parts
      .flatMap((part) => part.lines(commission))
      .map((line) => line.text)
      .join('\n');
    const explained = findConcepts(text).flatMap(
      ({ id, start, end }): [string, string][] => {
        const { lay } = conceptOf(id)!;
        const written = text.slice(start, end);
        const isJargon =
          written.toLowerCase() === id || written === written.toUpperCase();
        return lay &&
          isJargon &&
          !text.toLowerCase().includes(lay.toLowerCase())
          ? [[id, `${capitalise(written)} means ${lay}.`]]
          : [];
      },
    );
    return [
      ...new Map(explained).values(),
      ...shorthandIn(text).map(
        ([written, plain]) => `“${written}” means ${plain}.`,
      ),
    ].map((line) => asItem(framing(line)));
  },
});
