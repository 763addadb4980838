import type {
  Escalation,
  EscalationEvent,
  Patient,
} from '@clinical-record/contract';
import { randomUUID } from 'node:crypto';
import {
  colleague,
  find,
  me,
  now,
  pageOf,
  Refusal,
  server,
  type Handlers,
} from './server';

export function addEscalation(
  patient: Patient,
  changes: Partial<Escalation> = {},
) {
  const { raisedBy = colleague, assignedTo = me } = changes;
  const escalation: Escalation = {
    id: randomUUID(),
    patientId: patient.id,
    patientName: patient.fullName,
    raisedBy,
    assignedTo,
    note: 'Please check the antibiotic.',
    urgency: 'today',
    findings: [],
    state: 'open',
    createdAt: now(),
    dueAt: now(),
    overdue: false,
    history: [{ action: 'raised', at: now(), by: raisedBy, to: assignedTo }],
    ...changes,
  };
  server.escalations.push(escalation);
  return escalation;
}

function move(
  id: string,
  event: Omit<EscalationEvent, 'at' | 'by'>,
  changes: Partial<Escalation>,
) {
  const escalation = find(server.escalations, id);
  if (escalation.state === 'resolved') {
    throw new Refusal(
      'already_decided',
      `${colleague.displayName} has already resolved this escalation.`,
    );
  }
  escalation.history.push({ ...event, at: now(), by: me });
  return Object.assign(escalation, changes);
}

const inBox = {
  assigned: ({ assignedTo }: Escalation) => assignedTo.id === me.id,
  raised: ({ raisedBy }: Escalation) => raisedBy.id === me.id,
  all: () => true,
};

export const escalationHandlers: Handlers = {
  listEscalations: ({ query }) =>
    pageOf(
      server.escalations
        .filter(inBox[query.box])
        .filter(
          ({ state, patientId }) =>
            state === query.state &&
            patientId === (query.patientId ?? patientId),
        ),
      query,
    ),
  getEscalation({ params }) {
    const escalation = find(server.escalations, params.id);
    if (inBox.assigned(escalation)) escalation.seenAt ??= now();
    return escalation;
  },
  reassignEscalation({ params, body: { assignedTo, comment } }) {
    const to = find(server.team, assignedTo);
    return move(
      params.id,
      { action: 'reassigned', to, comment },
      { assignedTo: to, seenAt: undefined },
    );
  },
  resolveEscalation: ({ params, body: { comment } }) =>
    move(
      params.id,
      { action: 'resolved', comment },
      { state: 'resolved', resolution: comment, resolvedAt: now() },
    ),
};
