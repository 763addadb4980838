import type { ErrorCode } from '@clinical-record/contract';

/** A refusal whose message is shown to the clinician. It is never logged. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** A mistake in the settings or on the command line, printed without a stack. */
export class OperatorError extends Error {}

/** Another practice's row gives the same answer as one that never existed. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined)
    throw new AppError('not_found', `This ${what} was not found.`);
  return row;
}
