import multipart from '@fastify/multipart';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import type { AccountServices } from '../accounts/hooks.ts';
import type { Routes } from '../platform/index.ts';
import { registerApi } from './api.ts';
import { replyWithError } from './errors.ts';

export async function buildApp<Services extends AccountServices>(
  routes: Routes<Services>,
  services: Services,
) {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(replyWithError);
  await app.register(multipart);
  app.get('/health', async () => ({ status: 'ok' }));
  registerApi(app, routes, services);
  return app;
}
