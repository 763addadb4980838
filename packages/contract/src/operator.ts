import { z } from 'zod';
import { Email } from './accounts.ts';
import { Id, requiredText } from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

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
} as const satisfies Endpoints;
