import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { ReportInput } from '@clinical-record/contract';
import { conceptKey } from '../../../indexing/terms.ts';
import type { Chart } from '../../../record/chart.ts';
import type { Inquiry } from '../../../retrieval/evidence.ts';
import type { RecordSentence } from '../../../retrieval/sentences.ts';
import { excerptOfFact, problemsBehind } from '../excerpts/lists.ts';
import {
  chronology,
  encountersIn,
  excerptOf,
  latestMentions,
  wholeNote,
  type Excerpt,
} from '../excerpts/quotes.ts';
import { asidesIn, type Subject } from '../excerpts/subject.ts';

export interface Commission extends ReportInput {
  chart: Chart;
  /** What the purpose is about. */
  subject: Subject;
  /** What the search found for the purpose. */
  found?: Inquiry;
}

const MOST_MENTIONS = 3;
const MOST_HITS = 3;

/**
 * The story of what a report is about: how it began, its last review, what the search found and the latest word.
 * A clinician also gets the last note about it whole, with its findings and plan. Nobody else is told of another problem.
 */
export function courseOf(
  { chart, subject, found }: Commission,
  { isForClinician }: { isForClinician: boolean },
) {
  const problems = problemsBehind(chart, subject);
  const concepts = [
    ...problems.map(({ id }) => id),
    ...subject.concepts.filter((id) => conceptOf(id)!.kind !== 'test'),
  ];
  const isToThePoint = (excerpt: Excerpt) =>
    asidesIn(excerpt, concepts) <= (isForClinician ? 1 : 0);
  const keys = concepts.map(conceptKey);
  const review = chart.passages.findLast(
    ({ entry, restated, labelTerms }) =>
      entry.kind !== 'result' &&
      !restated &&
      labelTerms.some((key) => keys.includes(key)),
  );
  const suits = (sentence: RecordSentence) => isToThePoint(excerptOf(sentence));
  const mentions = latestMentions(chart, concepts, {
    most: MOST_MENTIONS,
    suits,
  });
  const excerpts = [
    ...(review ? [review] : []),
    ...problems.map(({ sources }) => excerptOfFact(chart, sources[0]!)),
    ...(found?.keySentences ?? []).slice(0, MOST_HITS).map(excerptOf),
    ...mentions,
  ].filter(isToThePoint);
  const last = encountersIn(chart).findLast((encounter) =>
    mentions.some(({ entry }) => entry === encounter),
  );
  return chronology([
    ...((isForClinician && last && wholeNote(last)) || []),
    ...excerpts,
  ]);
}
