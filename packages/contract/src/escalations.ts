import { z } from 'zod';
import {
  ById,
  Id,
  Instant,
  listOf,
  optionalText,
  PageQuery,
  Person,
  requiredText,
} from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { Finding } from './findings.ts';
import { limits } from './limits.ts';

export const Urgency = z.enum(['now', 'today', 'routine']);
export type Urgency = z.infer<typeof Urgency>;

export const overdueAfterMinutes: Record<Urgency, number> = {
  now: 15,
  today: 8 * 60,
  routine: 3 * 24 * 60,
};

export const EscalationInput = z.object({
  assignedTo: Id,
  note: requiredText(limits.commentChars, 'Say what you need from them.'),
  urgency: Urgency.default('today'),
});
export type EscalationInput = z.infer<typeof EscalationInput>;

export const EscalationEvent = z.object({
  action: z.enum(['raised', 'reassigned', 'handed_on', 'resolved']),
  at: Instant,
  by: Person,
  to: Person.optional(),
  comment: z.string().optional(),
});
export type EscalationEvent = z.infer<typeof EscalationEvent>;

export const Escalation = z.object({
  id: Id,
  patientId: Id,
  patientName: z.string(),
  draftId: Id.optional(),
  /** The typed or uploaded entry that raised it, where no draft did. */
  entryId: Id.optional(),
  raisedBy: Person,
  assignedTo: Person,
  note: z.string(),
  urgency: Urgency,
  findings: z.array(Finding),
  state: z.enum(['open', 'resolved']),
  resolution: z.string().optional(),
  createdAt: Instant,
  dueAt: Instant,
  overdue: z.boolean(),
  seenAt: Instant.optional(),
  resolvedAt: Instant.optional(),
  history: z.array(EscalationEvent),
});
export type Escalation = z.infer<typeof Escalation>;

export const EscalationQuery = PageQuery.extend({
  /** For admins, `assigned` also holds everyone's overdue escalations. */
  box: z.enum(['assigned', 'raised', 'all']).default('assigned'),
  state: Escalation.shape.state.default('open'),
  patientId: Id.optional(),
});
export type EscalationQuery = z.infer<typeof EscalationQuery>;

const onEscalation = { params: ById, reply: Escalation } as const;

export const escalationEndpoints = {
  listEscalations: {
    method: 'GET',
    path: '/escalations',
    summary: 'Open escalations by urgency and age, or resolved ones by date',
    query: EscalationQuery,
    reply: listOf(Escalation),
  },
  countEscalations: {
    method: 'GET',
    path: '/escalations/count',
    summary: 'How many open escalations wait for me',
    reply: z.object({ open: z.int(), overdue: z.int() }),
  },
  getEscalation: {
    ...onEscalation,
    method: 'GET',
    path: '/escalations/:id',
    summary: 'An escalation. Its assignee has then seen it',
  },
  reassignEscalation: {
    ...onEscalation,
    method: 'POST',
    path: '/escalations/:id/reassign',
    summary: 'Pass an escalation to another colleague',
    body: z.object({
      assignedTo: Id,
      comment: optionalText(limits.commentChars).optional(),
    }),
  },
  resolveEscalation: {
    ...onEscalation,
    method: 'POST',
    path: '/escalations/:id/resolve',
    summary: 'Close an escalation. An undecided draft stays pending',
    body: z.object({
      comment: requiredText(limits.commentChars, 'Say what was decided.'),
    }),
  },
} as const satisfies Endpoints;
