import type { Routes } from '../platform/index.ts';
import { listAccess } from './access-log.ts';
import { deletionRoutes } from './deletion-requests.ts';
import { exportPractice } from './export-practice.ts';
import type { AccountServices } from './hooks.ts';
import { issueResetLink, listPractices, setSubscription } from './operator.ts';
import { createPractice } from './practices.ts';
import { getProfile } from './profile.ts';
import { exchangeCode, signOut } from './sign-in.ts';
import { teamRoutes } from './team.ts';

const operatorRoutes: Routes<AccountServices> = {
  createPractice: ({ body }, services) => createPractice(services, body),
  listPractices: async (_, services) => ({
    items: await listPractices(services),
  }),
  setSubscription: ({ params, body }, services) =>
    setSubscription(services, params.id, body.active),
  issueResetLink: async ({ params, body }, services) => ({
    resetUrl: await issueResetLink(services, params.id, body.email),
  }),
};

export const accountRoutes: Routes<AccountServices> = {
  exchangeCode,
  signOut,
  getProfile,
  listAccess,
  exportPractice,
  ...teamRoutes,
  ...deletionRoutes,
  ...operatorRoutes,
};
