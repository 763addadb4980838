import type { DatedFact, Medicine } from '@clinical-record/clinical/facts';
import { conceptOf, findConcepts } from '@clinical-record/clinical/vocabulary';
import { blank } from '@clinical-record/contract';
import type { Chart } from '../../../record/chart.ts';
import { citeFact } from '../../../record/cite.ts';
import { isTaken } from '../../../retrieval/fact-answer.ts';
import { asItem, capitalise, framing } from '../../answer/quote-lines.ts';
import { verifiedOr } from '../../verify.ts';
import type { Line } from '../../written.ts';
import { problemsThatAre } from '../excerpts/lists.ts';
import { indicationOf } from './indication.ts';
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
      const named = { text: capitalise(name), sources };
      return asItem(lay ? verifiedOr(plain, named, chart) : named);
    }),
};

/** Its name, then an everyday one. Initials borrow that of their kind: an NSTEMI is a heart attack. */
function wordingsOf(id: string) {
  const { name, lay, parents } = conceptOf(id)!;
  const kinds = name === name.toUpperCase() ? parents : [];
  return [name, ...kinds.map((kind) => conceptOf(kind)!.lay), lay].filter(
    (words) => words !== undefined,
  );
}

function medicineInPlainWords(chart: Chart, medicine: Medicine): Line {
  const { name, dose, frequency, status, sources } = medicine;
  const line = (ending: string, facts: DatedFact[] = []) => ({
    text:
      [capitalise(name), dose, frequency].filter(Boolean).join(' ') + ending,
    sources: [...facts, ...sources].map((fact) => citeFact(chart, fact)),
  });
  if (status === 'held') return line(' (on hold)');
  const indication = indicationOf(chart, medicine);
  if (!indication) return line('');
  return wordingsOf(indication.id).reduce<Line>(
    (plainer, words) =>
      verifiedOr(line(`, for ${words}`, indication.facts), plainer, chart),
    line(''),
  );
}

/** "Apixaban 5 mg twice daily, for an irregular heartbeat". A disagreement is the clinician's to settle first. */
export const medicinesInPlainWords: Part = {
  topic: 'current medicines',
  lines: ({ chart }) =>
    chart.medicines
      .filter(isTaken)
      .flatMap((medicine) => [
        asItem(medicineInPlainWords(chart, medicine)),
        ...(medicine.conflict
          ? [
              framing(
                blank(`confirm ${medicine.name}, as the entries disagree`),
              ),
            ]
          : []),
      ]),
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
