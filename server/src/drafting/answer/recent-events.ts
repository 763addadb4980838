import type { Chart, ChartEntry } from '../../record/chart.ts';
import {
  isLetter,
  sentencesOf,
  type RecordSentence,
} from '../../retrieval/sentences.ts';
import { contains } from '@clinical-record/clinical/text';
import { CUES } from '../../retrieval/cues.ts';
import { eventsIn, RECENT_EVENTS } from '../../retrieval/fact-answer.ts';
import type { Line } from '../written.ts';
import { asItem, quoteLine } from './quote-lines.ts';
import { isSignature } from './surroundings.ts';

const SENTENCES = { inList: 2, alone: 6 };
const WEIGHT = { problem: 2, allergy: 2, medicine: 1, result: 0.3 };
const PASSAGES_READ = 12;
const OLD_NEWS = /diagnos[ei]s|history|medication|allerg|lab/i;

/** The sentences of an entry that name most problems, medicines and results; failing those, its opening. */
function gistOf(entry: ChartEntry, count: number, onlyPlan: boolean) {
  const weightOf = (sentence: RecordSentence) =>
    // A letter's list of diagnoses is old news.
    isLetter(entry) && OLD_NEWS.test(sentence.heading ?? '')
      ? -1
      : entry.facts
          .filter((fact) => contains(sentence, fact))
          .reduce((sum, { kind }) => sum + WEIGHT[kind], 0);
  const all = entry.passages
    .filter(({ restated }) => !restated)
    .slice(0, PASSAGES_READ)
    .flatMap(sentencesOf)
    .filter(
      (sentence) => sentence.kind !== 'heading' && !isSignature(sentence),
    );
  const plan = all.filter(({ heading = '' }) => CUES.plans.test(heading));
  return (onlyPlan && plan.length > 0 ? plan : all)
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, count)
    .sort((a, b) => a.start - b.start);
}

/** A list item for each entry, newest first; by default for the newest few. One entry alone is told more fully. */
export const recentEventLines = (
  chart: Chart,
  entries = eventsIn(chart).slice(-RECENT_EVENTS),
  onlyPlan = false,
): Line[] =>
  entries.toReversed().flatMap((entry) => {
    const gist = gistOf(
      entry,
      entries.length === 1 ? SENTENCES.alone : SENTENCES.inList,
      onlyPlan,
    );
    return gist.length > 0 ? [asItem(quoteLine(entry, gist))] : [];
  });
