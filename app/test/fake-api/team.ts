import { randomUUID } from 'node:crypto';
import {
  find,
  me,
  now,
  pageOf,
  Refusal,
  server,
  type Handlers,
} from './server';

export const teamHandlers: Handlers = {
  inviteMember({ body }) {
    const member = { ...body, id: randomUUID(), state: 'invited' as const };
    server.team.push(member);
    return {
      member,
      inviteUrl: 'https://api.example.test/auth/invite?token=first',
    };
  },
  changeRole({ params, body: { role } }) {
    const others = server.team.filter(({ id }) => id !== params.id);
    if (role !== 'admin' && !others.some((other) => other.role === 'admin')) {
      throw new Refusal('conflict', 'A practice needs an admin.');
    }
    if (params.id === me.id) server.profile.role = role;
    return Object.assign(find(server.team, params.id), { role });
  },
  resetPassword: () => ({
    resetUrl: 'https://api.example.test/auth/reset?token=second',
  }),
  removeMember({ params }) {
    server.team = server.team.filter(({ id }) => id !== params.id);
    return {};
  },
  listAccess: ({ query }) => pageOf(server.access, query),
  requestDeletion: ({ body: { scope } }) =>
    (server.profile.deletionRequest = {
      id: randomUUID(),
      userId: me.id,
      scope,
      state: 'requested',
      requestedAt: now(),
      dueAt: '2026-05-21T12:00:00Z',
    }),
  cancelDeletion() {
    delete server.profile.deletionRequest;
    return {};
  },
  exportPractice: () => Uint8Array.from(Buffer.from('every record')).buffer,
};
