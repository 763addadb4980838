import { flaggedBy } from '@clinical-record/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { audit } from '../accounts/index.ts';
import { AppError, found, type Routes, type Scope } from '../platform/index.ts';
import { inOrderOf, pageOfIds } from '../platform/paging.ts';
import type { RecordServices } from '../record/services.ts';
import {
  assertAssignable,
  lockOpenEscalations,
  moveEscalation,
} from './escalations.ts';
import { checkFully } from './findings.ts';
import {
  inBox,
  listEscalationIds,
  markSeen,
  viewEscalations,
} from './inbox.ts';
import { escalations, type StoredEvent } from './tables.ts';

const withId = (id: string) => eq(escalations.id, id);

const viewOne = async (scope: Scope, id: string) =>
  found((await viewEscalations(scope, withId(id)))[0], 'escalation');

async function move(scope: Scope, id: string, event: Omit<StoredEvent, 'at'>) {
  const [open] = await lockOpenEscalations(scope, withId(id));
  const { history } = await viewOne(scope, id);
  if (!open)
    throw new AppError(
      'already_decided',
      `${history.at(-1)!.by.displayName} has already resolved this escalation.`,
    );
  await moveEscalation(scope, open, event);
  return viewOne(scope, id);
}

export const escalationRoutes: Routes<RecordServices> = {
  async checkText({ body: { patientId, text }, inPractice }, services) {
    const chart = await inPractice(async (scope) => {
      await audit(scope, 'record.checked', { patientId });
      return services.charts.load(scope, patientId);
    });
    return flaggedBy(await checkFully(chart, text, services));
  },

  listEscalations: ({ query, caller, inPractice }) =>
    inPractice(async (scope) => {
      const { box, state, patientId } = query;
      const all = await listEscalationIds(
        scope,
        and(
          inBox(box, caller, scope.now),
          eq(escalations.state, state),
          patientId ? eq(escalations.patientId, patientId) : undefined,
        ),
      );
      const { ids, nextCursor } = pageOfIds(
        all.map(({ id }) => id),
        query,
      );
      const items = await viewEscalations(scope, inArray(escalations.id, ids));
      await audit(scope, 'escalations.listed');
      return { items: inOrderOf(ids, items), nextCursor };
    }),

  countEscalations: ({ caller, inPractice }) =>
    inPractice(async (scope) => {
      const { now } = scope;
      const waiting = await listEscalationIds(
        scope,
        and(inBox('assigned', caller, now), eq(escalations.state, 'open')),
      );
      const overdue = waiting.filter(({ dueAt }) => dueAt < now);
      return { open: waiting.length, overdue: overdue.length };
    }),

  getEscalation: ({ params: { id }, caller, inPractice }) =>
    inPractice(async (scope) => {
      await markSeen(scope, caller.userId, withId(id));
      const escalation = await viewOne(scope, id);
      const { patientId } = escalation;
      await audit(scope, 'escalation.read', { patientId, subjectId: id });
      return escalation;
    }),

  reassignEscalation: ({ params: { id }, body, caller, inPractice }) =>
    inPractice(async (scope) => {
      await viewOne(scope, id);
      await assertAssignable(scope, body.assignedTo);
      return move(scope, id, {
        action: 'reassigned',
        byId: caller.userId,
        toId: body.assignedTo,
        comment: body.comment,
      });
    }),

  resolveEscalation: ({ params, body: { comment }, caller, inPractice }) =>
    inPractice((scope) =>
      move(scope, params.id, {
        action: 'resolved',
        byId: caller.userId,
        comment,
      }),
    ),
};
