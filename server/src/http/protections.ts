import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { APP_SCHEME } from '../accounts/sign-in.ts';
import { AppError, MINUTE, type Settings } from '../platform/index.ts';

export async function registerProtections(
  app: FastifyInstance,
  settings: Settings,
) {
  const own = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    strictTransportSecurity: settings.publicUrl.startsWith('https:'),
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: own,
        scriptSrc: ["'self'"],
        // React Native Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // This also governs where a form may redirect to.
        formAction: ["'self'", APP_SCHEME],
      },
    },
  });

  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: MINUTE,
    // A whole practice may share one address.
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
    errorResponseBuilder: (_, { after }) =>
      new AppError(
        'too_many_requests',
        `Too many requests. Try again in ${after}.`,
      ),
  });

  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
