import { endpoints, type Endpoint } from '@clinical-record/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { admitMember, admitOperator } from '../accounts/admit.ts';
import type { Caller, Platform, Routes, Scope } from '../platform/index.ts';
import { invalidInput } from './errors.ts';
import { fileLimits, readUpload } from './uploads.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

type AnyHandler = (call: object, services: unknown) => Promise<unknown>;

function parse(schema: z.ZodType | undefined, input: unknown) {
  const result = schema?.safeParse(input ?? {});
  if (result?.error) throw invalidInput(result.error);
  return result?.data;
}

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
  for (const [name, handler] of Object.entries(routes)) {
    const endpoint: Endpoint = endpoints[name as keyof typeof routes];

    // Runs before the body is read, so a stranger's upload costs nothing.
    async function admit(request: FastifyRequest) {
      const { authorization } = request.headers;
      if (endpoint.access === 'operator')
        admitOperator(services, authorization);
      else if (endpoint.access !== 'public')
        request.caller = await admitMember(services, endpoint, authorization);
    }

    async function handle(request: FastifyRequest, reply: FastifyReply) {
      const { caller } = request;
      const upload =
        endpoint.form && (await readUpload(request, fileLimits[name]!));
      const call = {
        params: parse(endpoint.params, request.params),
        query: parse(endpoint.query, request.query),
        body: parse(endpoint.body, request.body),
        form: parse(endpoint.form, upload?.fields),
        file: upload?.file,
        signal: whenClientLeaves(reply),
        caller,
        inPractice: (work: (scope: Scope) => Promise<unknown>) =>
          services.inPractice(caller!.practiceId, work, caller!.userId),
      };
      const result = await (handler as AnyHandler)(call, services);
      if (endpoint.produces) return reply.type(endpoint.produces).send(result);
      // Parsing drops any field that the contract does not name.
      return endpoint.reply!.parse(result);
    }

    app.route({
      method: endpoint.method,
      url: endpoint.path,
      onRequest: admit,
      handler: handle,
    });
  }
}
