import { findDrugs } from '../drugs/index.ts';
import { indexAt, type Span } from '../text/index.ts';
import { findConcepts } from '../vocabulary/index.ts';
import { extractAllergies } from './allergies.ts';
import { extractMedicines } from './medicines/extract.ts';
import { extractProblems } from './problems.ts';
import { readText } from './reading.ts';
import { extractResults } from './results.ts';
import type { Fact } from './types.ts';

export type ExtractOptions = {
  /** The day the text was written, YYYY-MM-DD. */
  date?: string;
  /** Also read misspelt drug names. */
  fuzzy?: boolean;
};

/** Every mention of a medicine, and every problem, result and allergy, in the order of the text. */
export function extractFacts(
  text: string,
  { date, fuzzy }: ExtractOptions = {},
): Fact[] {
  const reading = readText(text, date || undefined);
  const concepts = findConcepts(text);
  const drugs = findDrugs(text, { fuzzy });
  // The NPH of "NPH insulin" is not a diagnosis.
  const outsideDrugs = concepts.filter(
    ({ start }) => start >= (drugs[indexAt(drugs, start)]?.end ?? 0),
  );
  // Nor is the chloride of "potassium chloride" a test, though lithium is one.
  const isPartOfDrug = ({ start, end }: Span) => {
    const drug = drugs[indexAt(drugs, start)];
    return drug && end <= drug.end && end - start < drug.end - drug.start;
  };
  const allergies = extractAllergies(reading, concepts);
  return [
    ...extractMedicines(reading, drugs, allergies),
    ...extractProblems(reading, outsideDrugs),
    ...extractResults(
      reading,
      concepts.filter((concept) => !isPartOfDrug(concept)),
    ),
    ...allergies,
  ].sort((a, b) => a.sentence.end - b.sentence.end || a.start - b.start);
}
