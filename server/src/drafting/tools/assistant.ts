import { EMPTY_RECORD, refusalOf } from '../../retrieval/refusal.ts';
import { answerQuestion } from '../answer/answer-question.ts';
import { framing } from '../answer/quote-lines.ts';
import type { Assignment } from '../assignment.ts';
import { readMessage } from './message.ts';
import { verdictOn } from './proposal.ts';

export function assistant(
  question: string,
  previousQuestions: string[] = [],
): Assignment {
  const { proposed, toCheck } = readMessage(question);
  const isProposal = proposed.length > 0;
  return {
    topics: [question],
    previousQuestions,
    toCheck,
    brief: `Answer the clinician's question. Give the answer first, with its date, and keep it short.`,
    question,
    headings: [''],
    refusal({ evidence, chart }) {
      const refusal = refusalOf(evidence, chart);
      // The record need not mention a medicine for the checks to weigh it.
      return isProposal && refusal !== EMPTY_RECORD ? undefined : refusal;
    },
    quote({ evidence, chart, findings }) {
      const answer = answerQuestion(evidence, chart);
      if (!isProposal) return answer;
      const verdict = verdictOn(proposed, findings, chart);
      // No check knows that a medicine was tried before, or why it was given up, so "nothing found" never comes first.
      const history =
        'sections' in answer
          ? [
              framing('From the record:'),
              ...answer.sections.flatMap((section) => section.lines),
            ]
          : [];
      const lines = findings.some(({ escalate }) => escalate)
        ? [...verdict, ...history]
        : [...history, ...verdict];
      return { sections: [{ heading: '', lines }] };
    },
  };
}
