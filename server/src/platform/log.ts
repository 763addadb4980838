import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

/**
 * An error's kind, code and call sites. Its message is left out, since a
 * database or parser error repeats the values that it was given.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message, cause } = error;
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    at: stack.replace(message, '').match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

export const createLog = (settings: Settings, stream?: DestinationStream) =>
  pino(
    {
      level: settings.logLevel,
      serializers: { err: describeError },
      hooks: {
        // Given an error, pino and Fastify use its message as the line's own.
        logMethod([details, message], write) {
          const err =
            details instanceof Error
              ? details
              : (details as { err?: Error } | undefined)?.err;
          const borrowed = err && (!message || message === err.message);
          write.call(this, details, borrowed ? 'error' : message);
        },
      },
    },
    stream,
  );
