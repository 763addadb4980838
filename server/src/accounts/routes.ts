import type { Routes } from '../platform/index.ts';
import type { AccountServices } from './hooks.ts';
import { createPractice } from './practices.ts';

export const accountRoutes: Routes<AccountServices> = {
  createPractice: ({ body }, services) => createPractice(services, body),
};
