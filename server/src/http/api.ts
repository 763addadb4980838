import { ApiError, endpoints, type Endpoint } from '@clinical-record/contract';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from 'fastify';
import { z } from 'zod';
import { admitMember, admitOperator } from '../accounts/admit.ts';
import {
  AppError,
  type Caller,
  type Platform,
  type Routes,
  type Scope,
} from '../platform/index.ts';
import { OUT_OF_STORAGE } from './errors.ts';
import { uploadReader } from './uploads.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

type AnyHandler = (call: object, services: unknown) => Promise<unknown>;

const Binary = z.unknown().meta({ type: 'string', format: 'binary' });

function schemaOf(name: string, endpoint: Endpoint): FastifySchema {
  const { path, summary, access, params, query, body, form, produces } =
    endpoint;
  const scheme = access === 'operator' ? 'operator' : 'member';
  return {
    operationId: name,
    summary,
    tags: [path.split('/')[1]!],
    security: access === 'public' ? [] : [{ [scheme]: [] }],
    ...(access === 'admin' && { description: 'For admins only.' }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && {
      consumes: ['multipart/form-data'],
      body: (form as z.ZodObject).extend({ file: Binary }),
    }),
    response: {
      200: endpoint.reply ?? { content: { [produces!]: { schema: Binary } } },
      default: ApiError,
    },
  };
}

/** Reading, signing in and leaving need only a few small rows. */
const storesData = ({ method, access, evenIfInactive }: Endpoint) =>
  method !== 'GET' && access !== 'public' && !evenIfInactive;

function whenClientLeaves({ raw }: FastifyReply) {
  const controller = new AbortController();
  raw.once('close', () => raw.writableFinished || controller.abort());
  return controller.signal;
}

/** The only way to a handler: the endpoint's access rule, then its schemas. */
export function registerApi<Services extends Platform>(
  app: FastifyInstance,
  routes: Routes<Services>,
  services: Services,
) {
  const readUpload = uploadReader();

  for (const [name, handler] of Object.entries(routes)) {
    const endpoint: Endpoint = endpoints[name as keyof typeof routes];
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(name, endpoint),

      // Runs before the body is read, so a stranger's upload costs nothing.
      async onRequest(request: FastifyRequest) {
        const hasRoom = services.hasRoom();
        const { authorization } = request.headers;
        if (endpoint.access === 'operator')
          admitOperator(services, authorization);
        else if (endpoint.access !== 'public')
          request.caller = await admitMember(services, endpoint, authorization);
        if (!hasRoom && storesData(endpoint))
          throw new AppError('unavailable', OUT_OF_STORAGE);
      },

      async preValidation(request, reply) {
        if (endpoint.form)
          request.body = await readUpload(name, request, reply);
        request.body ??= {};
      },

      async handler({ params, query, body, caller }, reply) {
        const { file, ...form } = (endpoint.form ? body : {}) as {
          file?: unknown;
        };
        const call = {
          ...{ params, query, body, form, file, caller },
          signal: whenClientLeaves(reply),
          inPractice: (work: (scope: Scope) => Promise<unknown>) =>
            services.inPractice(caller!.practiceId, work, caller!.userId),
        };
        const result = await (handler as AnyHandler)(call, services);
        return reply.type(endpoint.produces ?? 'application/json').send(result);
      },
    });
  }
}
