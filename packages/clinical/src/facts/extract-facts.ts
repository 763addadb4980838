import { findDrugs } from '../drugs/index.ts';
import { indexAt } from '../text/index.ts';
import { extractAllergies } from './allergies.ts';
import { findGestations } from './gestation.ts';
import { extractMedicines } from './medicines/extract.ts';
import { extractProblems } from './problems.ts';
import { readText } from './reading.ts';
import { extractResults } from './results/extract.ts';
import { findLevels } from './results/levels.ts';
import type { Fact } from './types.ts';

export type ExtractOptions = {
  /** The day the text was written, YYYY-MM-DD. */
  date?: string;
  /** Also read misspelt drug names, and products that the drug table lacks. */
  fuzzy?: boolean;
};

/** Every mention of a medicine, and every problem, result and allergy, in the order of the text. */
export function extractFacts(
  text: string,
  { date, fuzzy }: ExtractOptions = {},
): Fact[] {
  const reading = readText(text, date || undefined);
  const { concepts } = reading;
  const drugs = findDrugs(text, { fuzzy });
  // The NPH of "NPH insulin" is not a diagnosis.
  const outsideDrugs = concepts.filter(
    ({ start }) => start >= (drugs[indexAt(drugs, start)]?.end ?? 0),
  );
  const levels = findLevels(reading, drugs);
  const allergies = extractAllergies(reading);
  return [
    ...extractMedicines(reading, drugs, levels, allergies, fuzzy),
    ...extractProblems(
      reading,
      [...outsideDrugs, ...findGestations(reading)].sort(
        (a, b) => a.start - b.start,
      ),
    ),
    ...extractResults(reading, drugs, levels),
    ...allergies,
  ].sort((a, b) => a.sentence.end - b.sentence.end || a.start - b.start);
}
