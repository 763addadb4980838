import type { Chart, ChartEntry } from '../../record/chart.ts';
import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';
import { contains } from '@clinical-record/clinical/text';
import type { Line } from '../written.ts';
import { asItem, quoteLine } from './quote-lines.ts';

const SENTENCES_EACH = 2;
const PASSAGES_READ = 6;

/** The sentences of an entry that name most problems, medicines and results; failing those, its opening. */
function gistOf(entry: ChartEntry) {
  const weightOf = (sentence: RecordSentence) =>
    entry.facts.filter((fact) => contains(sentence, fact)).length;
  return entry.passages
    .filter(({ restated }) => !restated)
    .slice(0, PASSAGES_READ)
    .flatMap(sentencesOf)
    .filter(({ kind }) => kind !== 'heading')
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, SENTENCES_EACH)
    .sort((a, b) => a.start - b.start);
}

/** A list item for each of the newest entries, newest first. */
export const recentEventLines = (chart: Chart, count = 3): Line[] =>
  chart.entries
    .filter(
      ({ date, passages }) =>
        date && passages.some(({ restated }) => !restated),
    )
    .slice(-count)
    .reverse()
    .flatMap((entry) => {
      const gist = gistOf(entry);
      return gist.length > 0 ? [asItem(quoteLine(entry, gist))] : [];
    });
