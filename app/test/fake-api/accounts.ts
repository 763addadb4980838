import { now, server, type Handlers } from './server';

export const accountHandlers: Handlers = {
  exchangeCode: () => ({ token: server.token, expiresAt: now() }),
  signOut: () => ({}),
  getProfile: () => server.profile,
  listTeam: () => ({ items: server.team }),
};
