import { contains } from '@clinical-record/clinical/text';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import type { ReportInput } from '@clinical-record/contract';
import { conceptKey } from '../../../indexing/terms.ts';
import type { Chart } from '../../../record/chart.ts';
import type { Inquiry } from '../../../retrieval/evidence.ts';
import type { RecordSentence } from '../../../retrieval/sentences.ts';
import { excerptOfFact, problemsBehind } from '../excerpts/lists.ts';
import {
  chronology,
  excerptOf,
  latestMentions,
  type Excerpt,
} from '../excerpts/quotes.ts';
import type { Subject } from '../excerpts/subject.ts';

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
 * An excerpt that names more than `mostAsides` other problems is about something else, or gives too much away.
 */
export function courseOf(
  { chart, subject, found }: Commission,
  mostAsides: number,
) {
  const problems = problemsBehind(chart, subject);
  const concepts = [
    ...problems.map(({ id }) => id),
    ...subject.concepts.filter((id) => conceptOf(id)!.kind !== 'test'),
  ];
  function isToThePoint(excerpt: Excerpt) {
    const facts = excerpt.entry.facts.filter((fact) => contains(excerpt, fact));
    const asides = facts.filter(
      (fact) =>
        fact.kind === 'problem' &&
        conceptOf(fact.id)!.kind === 'condition' &&
        !concepts.some((id) => isA(fact.id, id) || isA(id, fact.id)),
    );
    return asides.length <= mostAsides;
  }
  const keys = concepts.map(conceptKey);
  const review = chart.passages.findLast(
    ({ restated, labelTerms }) =>
      !restated && labelTerms.some((key) => keys.includes(key)),
  );
  const suits = (sentence: RecordSentence) => isToThePoint(excerptOf(sentence));
  return chronology(
    [
      ...(review ? [review] : []),
      ...problems.map(({ sources }) => excerptOfFact(chart, sources[0]!)),
      ...(found?.keySentences ?? []).slice(0, MOST_HITS).map(excerptOf),
      ...latestMentions(chart, concepts, { most: MOST_MENTIONS, suits }),
    ].filter(isToThePoint),
  );
}
