import { EMPTY_RECORD, refusalOf } from '../../retrieval/refusal.ts';
import { answerQuestion } from '../answer/answer-question.ts';
import type { Assignment } from '../assignment.ts';
import { proposedIn, toCheckIn, verdictOn } from './proposal.ts';

export function assistant(
  question: string,
  previousQuestions: string[] = [],
): Assignment {
  const proposed = proposedIn(question);
  const isProposal = proposed.length > 0;
  return {
    topics: [question],
    previousQuestions,
    toCheck: toCheckIn(question, proposed),
    brief: `Answer the clinician's question. Give the answer first, with its date, and keep it short.`,
    question,
    headings: [''],
    refusal({ evidence, chart }) {
      const refusal = refusalOf(evidence, chart);
      // The record need not mention a medicine for the checks to weigh it.
      return isProposal && refusal !== EMPTY_RECORD ? undefined : refusal;
    },
    quote: ({ evidence, chart, findings }) =>
      isProposal
        ? {
            sections: [
              { heading: '', lines: verdictOn(proposed, findings, chart) },
            ],
          }
        : answerQuestion(evidence, chart),
  };
}
