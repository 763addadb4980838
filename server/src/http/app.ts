import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { AccountServices } from '../accounts/hooks.ts';
import {
  AppError,
  MINUTE,
  type Platform,
  type Routes,
} from '../platform/index.ts';
import { registerApi } from './api.ts';
import { replyWithError } from './errors.ts';
import { registerMonitoring, type IndexProgress } from './monitoring.ts';
import { hostedPages } from './pages/routes.ts';
import { registerProtections } from './protections.ts';

const WEB_BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const JSON_BYTES = 2 * 1024 * 1024;

function createApp({ settings: { tls, trustedProxy }, log }: Platform) {
  const app = fastify({
    https: tls
      ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) }
      : null,
    trustProxy: trustedProxy,
    bodyLimit: JSON_BYTES,
    requestTimeout: 10 * MINUTE,
    genReqId: () => randomUUID().slice(0, 8),
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the query string, which may name a patient.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: replyWithError,
  }) as unknown as FastifyInstance;

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new AppError('not_found', 'There is nothing at this address.');
  });

  // Clients often label a POST as JSON when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
  return app;
}

async function registerOpenApi(app: FastifyInstance) {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Clinical Record Assistant', version: manifest.version },
      components: { securitySchemes: { member: bearer, operator: bearer } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

export async function buildApp<Services extends AccountServices>(
  routes: Routes<Services>,
  services: Services,
  indexProgress: IndexProgress,
) {
  const app = createApp(services);
  await registerProtections(app, services.settings);
  await registerOpenApi(app);
  registerMonitoring(app, services, indexProgress);
  if (services.settings.processRole === 'worker') return app;

  await app.register(multipart);
  registerApi(app, routes, services);
  await app.register(hostedPages(services), { prefix: '/auth' });
  await app.register(staticFiles, { root: WEB_BUILD });
  return app;
}
