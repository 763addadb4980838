import { words, oncePer } from '@clinical-record/clinical/text';
import type { Chart, Passage } from '../record/chart.ts';
import { isContent } from './question/wording.ts';
import { sentencesOf, type RecordSentence } from './sentences.ts';

const CORRECTION =
  /\b(?:corrections?|correcting|amendment|amended|addendum|erratum|in error|error in|should (?:have )?read|wrongly|incorrectly|mistakenly|de-?labell?ed)\b/i;
const CONTRAST =
  /\b(?:not|never|rather than|instead of|error|incorrect|wrong|should (?:have )?read)/i;
const WORDS_IN_COMMON = 2;

export const isCorrection = oncePer(({ entry, text }: Passage) =>
  CORRECTION.test(`${entry.title} ${text}`),
);

const stemsOf = ({ text }: RecordSentence) =>
  new Set(
    words(text)
      .filter(isContent)
      .map(({ stem }) => stem),
  );

/** Later sentences that take back what this one says. Clinicians often correct a note by writing another. */
export function correctionsOf(
  chart: Chart,
  sentence: RecordSentence,
): RecordSentence[] {
  const { entry } = sentence.passage;
  const stems = stemsOf(sentence);
  return chart.entries
    .slice(chart.entries.indexOf(entry) + 1)
    .flatMap(({ passages }) =>
      passages.filter((passage) => !passage.restated && isCorrection(passage)),
    )
    .flatMap(sentencesOf)
    .filter(
      (later) =>
        CONTRAST.test(later.text) &&
        [...stemsOf(later)].filter((stem) => stems.has(stem)).length >=
          WORDS_IN_COMMON,
    );
}
