import { errorStatus, type ApiError } from '@clinical-record/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { AppError } from '../platform/index.ts';

/** The first message for each field, by its dotted path. */
export const fieldMessages = ({ issues }: z.ZodError) =>
  Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
  );

export function invalidInput(error: z.ZodError) {
  const { path, message } = error.issues[0]!;
  const where = path.length > 0 ? `${path.join('.')}: ` : '';
  return new AppError('invalid', where + message, fieldMessages(error));
}

const NO_SPACE = /^(ENOSPC|EDQUOT|53100)$/;
/** Socket errors, and PostgreSQL's classes for connections, resources and shutdown. */
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|08...|53...|57P0.)$/;
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded|Client has)/;

function outage(error: unknown): string | undefined {
  if (!(error instanceof Error)) return;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  if (NO_SPACE.test(code))
    return 'The server has run out of storage, so this was not saved. Tell whoever runs it.';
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
  const { statusCode = 500, message } = error;
  if (statusCode === 413)
    return { code: 'too_large', message: 'The request is too large.' };
  if (statusCode === 415)
    return { code: 'unsupported_type', message: 'Send the body as JSON.' };
  if (statusCode < 500) return { code: 'invalid', message };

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
