import { z } from 'zod';
import {
  ById,
  Done,
  Id,
  Instant,
  listOf,
  PageQuery,
  Person,
  requiredText,
} from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

export const Role = z.enum(['clinician', 'admin']);
export type Role = z.infer<typeof Role>;

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address.').max(254));

export const DeletionScope = z.enum(['account', 'practice']);

export const DeletionRequest = z.object({
  id: Id,
  userId: Id,
  scope: DeletionScope,
  state: z.enum(['requested', 'done']),
  requestedAt: Instant,
  dueAt: Instant,
});
export type DeletionRequest = z.infer<typeof DeletionRequest>;

export const Profile = Person.extend({
  email: z.string(),
  role: Role,
  practiceId: Id,
  practiceName: z.string(),
  sandbox: z.boolean(),
  subscriptionActive: z.boolean(),
  subscriptionCheckedAt: Instant,
  /** Set while the subscription is inactive: when viewing ends too. */
  readOnlyUntil: Instant.optional(),
  accountUrl: z.string().optional(),
  deletionRequest: DeletionRequest.optional(),
});
export type Profile = z.infer<typeof Profile>;

export const Member = Person.extend({
  email: z.string(),
  role: Role,
  state: z.enum(['invited', 'active']),
});
export type Member = z.infer<typeof Member>;

export const Invitation = z.object({
  displayName: requiredText(limits.nameChars, 'Enter their name.'),
  email: Email,
  role: Role.default('clinician'),
});

export const AccessEvent = z.object({
  id: z.string(),
  at: Instant,
  by: Person,
  action: z.string(),
});
export type AccessEvent = z.infer<typeof AccessEvent>;

export const accountEndpoints = {
  exchangeCode: {
    method: 'POST',
    path: '/auth/token',
    summary: 'Exchange the one-time sign-in code for a bearer token',
    access: 'public',
    body: z.object({
      code: z.string().max(200),
      codeVerifier: z.string().min(43).max(128),
      redirectUri: z.string().max(500),
    }),
    reply: z.object({ token: z.string(), expiresAt: Instant }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    evenIfInactive: true,
    reply: Done,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person, their practice and its subscription',
    evenIfInactive: true,
    reply: Profile,
  },
  listTeam: {
    method: 'GET',
    path: '/team',
    summary: "The practice's members",
    reply: listOf(Member),
  },
  inviteMember: {
    method: 'POST',
    path: '/team',
    summary: 'Invite a colleague by link',
    access: 'admin',
    body: Invitation,
    reply: z.object({ member: Member, inviteUrl: z.string() }),
  },
  changeRole: {
    method: 'PUT',
    path: '/team/:id/role',
    summary: "Change a member's role",
    access: 'admin',
    params: ById,
    body: z.object({ role: Role }),
    reply: Member,
  },
  resetPassword: {
    method: 'POST',
    path: '/team/:id/reset',
    summary: "Make a link that resets a member's password",
    access: 'admin',
    params: ById,
    reply: z.object({ resetUrl: z.string() }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/team/:id',
    summary: 'End the access of a member and hand on their escalations',
    access: 'admin',
    params: ById,
    reply: Done,
  },
  listAccess: {
    method: 'GET',
    path: '/patients/:id/access',
    summary: "Who opened or changed a patient's record",
    access: 'admin',
    params: ById,
    query: PageQuery,
    reply: listOf(AccessEvent),
  },
  requestDeletion: {
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for your account, or as an admin the practice, to be deleted',
    evenIfInactive: true,
    body: z.object({ scope: DeletionScope }),
    reply: DeletionRequest,
  },
  cancelDeletion: {
    method: 'DELETE',
    path: '/deletion-requests/:id',
    summary: 'Cancel a deletion that has not happened yet',
    evenIfInactive: true,
    params: ById,
    reply: Done,
  },
  exportPractice: {
    method: 'GET',
    path: '/practice/export',
    summary: "The practice's data as JSON, with its files",
    access: 'admin',
    produces: 'application/zip',
  },
} as const satisfies Endpoints;
