import { z } from 'zod';
import { Email } from './accounts.ts';
import { ById, Id, Instant, listOf, requiredText } from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

const PracticeSummary = z.object({
  id: Id,
  name: z.string(),
  sandbox: z.boolean(),
  subscriptionActive: z.boolean(),
  readOnlyUntil: Instant.optional(),
  createdAt: Instant,
});

export const operatorEndpoints = {
  createPractice: {
    method: 'POST',
    path: '/operator/practices',
    summary: 'Create a practice and invite its first admin',
    access: 'operator',
    body: z.object({
      name: requiredText(limits.nameChars, "Enter the practice's name."),
      adminName: requiredText(limits.nameChars, "Enter the admin's name."),
      adminEmail: Email,
      sandbox: z.boolean().default(false),
    }),
    reply: z.object({
      practiceId: Id,
      inviteUrl: z.string(),
      token: z.string().optional(),
    }),
  },
  listPractices: {
    method: 'GET',
    path: '/operator/practices',
    summary: 'Every practice and its subscription',
    access: 'operator',
    reply: listOf(PracticeSummary),
  },
  setSubscription: {
    method: 'PUT',
    path: '/operator/practices/:id/subscription',
    summary: "Start or end a practice's subscription",
    access: 'operator',
    params: ById,
    body: z.object({ active: z.boolean() }),
    reply: PracticeSummary,
  },
  issueResetLink: {
    method: 'POST',
    path: '/operator/practices/:id/reset',
    summary:
      "Make a link that resets a member's password and keeps their second factor",
    access: 'operator',
    params: ById,
    body: z.object({ email: Email }),
    reply: z.object({ resetUrl: z.string() }),
  },
} as const satisfies Endpoints;
