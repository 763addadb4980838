import { flaggedBy } from '@clinical-record/contract';
import { audit } from '../../accounts/index.ts';
import { AppError, type Handler, type Routes } from '../../platform/index.ts';
import { pageOf, readCursor } from '../../platform/paging.ts';
import { findPatient } from '../../record/patients.ts';
import { bodyOf } from '../body.ts';
import { labelsFor } from '../labels/index.ts';
import { runPath } from '../path.ts';
import { review } from '../review.ts';
import type { DraftingServices } from '../services.ts';
import { explanationOf, withinTimeLimit } from '../time-limit.ts';
import { assistant } from '../tools/assistant.ts';
import {
  findOutcome,
  readMessages,
  recentQuestions,
  saveExchange,
} from './messages.ts';
import { inTurn } from './turns.ts';

const ask: Handler<'ask', DraftingServices> = async (
  { body, caller: { userId }, inPractice, signal },
  services,
) => {
  const { patientId, text: question } = body;
  const chat = { patientId, userId };
  const { chart, previous } = await inPractice(async (scope) => ({
    chart: await services.charts.load(scope, patientId),
    previous: await recentQuestions(scope, chat),
  }));

  const outcome = await withinTimeLimit(signal, (limited) =>
    runPath(assistant(question, previous), chart, services, limited),
  ).catch((error: unknown) => {
    const explanation = explanationOf(error);
    if (explanation)
      throw new AppError('unavailable', `${explanation} Ask again.`);
    if (signal.aborted)
      throw new AppError('invalid', 'The question was withdrawn.');
    throw error;
  });
  const { manuscript, refusal } = outcome;
  const { content } = manuscript.written;
  const checked = review(manuscript, content, [], chart);

  return inPractice(async (scope) => {
    await findPatient(scope, patientId);
    await audit(scope, 'assistant.asked', { patientId });
    return saveExchange(
      scope,
      chat,
      { ...outcome, question },
      {
        ...flaggedBy(checked.findings),
        text: refusal ?? bodyOf(content).body,
        refused: refusal !== undefined,
        statements: checked.statements,
        citations: checked.citations,
        labels: await labelsFor(scope.tx, question),
      },
    );
  });
};

export const chatRoutes: Routes<DraftingServices> = {
  ask: (call, services) =>
    inTurn(call.caller.practiceId, () => ask(call, services)),

  listMessages: ({ params, query, caller: { userId }, inPractice }) =>
    inPractice(async (scope) => {
      const { id: patientId } = await findPatient(scope, params.id);
      const { limit } = query;
      const before = readCursor(query.cursor);
      await audit(scope, 'chat.read', { patientId });
      const chat = { patientId, userId };
      return pageOf(await readMessages(scope, chat, limit + 1, before), limit);
    }),

  getAnswerEvidence: ({ params: { id }, caller, inPractice }) =>
    inPractice(async (scope) => {
      const answer = await findOutcome(scope, id, caller.userId);
      const { patientId } = answer;
      await audit(scope, 'evidence.read', { patientId, subjectId: id });
      return answer.evidence;
    }),
};
