import { errorStatus, type ApiError } from '@clinical-record/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../platform/index.ts';

const MAX_FIELDS = 100;

function invalidInput(issues: NonNullable<FastifyError['validation']>) {
  const messages = issues.map(({ instancePath, message }) => [
    instancePath.slice(1).replaceAll('/', '.'),
    message!,
  ]);
  return {
    code: 'invalid' as const,
    message: messages[0]!.filter(Boolean).join(': '),
    // Reversed, so that each field keeps its first message.
    fields: Object.fromEntries(messages.slice(0, MAX_FIELDS).reverse()),
  };
}

export const OUT_OF_STORAGE =
  'The server has run out of storage, so nothing was saved. Tell whoever runs it.';

const NO_SPACE = /^(ENOSPC|EDQUOT|53100)$/;
/** Socket errors, and PostgreSQL's classes for connections, resources and shutdown. */
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|08...|53...|57P0.)$/;
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded|Client has)/;

function outage(error: unknown): string | undefined {
  if (!(error instanceof Error)) return;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  if (NO_SPACE.test(code)) return OUT_OF_STORAGE;
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message))
    return 'The server cannot reach its database. Try again in a moment.';
  return outage(cause);
}

export function explain(
  error: FastifyError,
  request: FastifyRequest,
): ApiError {
  if (error instanceof AppError)
    return { code: error.code, message: error.message, fields: error.fields };
  if (error.validation) return invalidInput(error.validation);
  const { statusCode = 500, message } = error;
  if (statusCode === 413)
    return { code: 'too_large', message: 'The request is too large.' };
  if (statusCode === 415)
    return { code: 'unsupported_type', message: 'Send the body as JSON.' };
  if (statusCode < 500) return { code: 'invalid', message };
  if (request.raw.socket.destroyed && error.name === 'AbortError')
    return { code: 'invalid', message: 'The request was cancelled.' };

  request.log.error({ err: error }, 'request failed');
  const reason = outage(error);
  return reason
    ? { code: 'unavailable', message: reason }
    : {
        code: 'internal',
        message: `Something went wrong on the server. Try again, and quote ${request.id} if it keeps happening.`,
      };
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const body = explain(error, request);
  void reply.status(errorStatus[body.code]).type('application/json').send(body);
}
