import { once } from 'node:events';
import { limits } from '@clinical-record/contract';
import { LanguageModelError } from '../models/language-model.ts';

export const TIME_LIMIT_MS = limits.draftingSeconds * 1000;
export const TOO_SLOW = `Drafting took longer than ${limits.draftingSeconds} seconds.`;

class OutOfTime extends Error {}

/** What the clinician is told of a failure that is no fault in this program. */
export const explanationOf = (error: unknown) =>
  error instanceof OutOfTime || error instanceof LanguageModelError
    ? error.message
    : undefined;

/** Gives up at the limit, whether or not `work` heeds its signal. */
export async function withinTimeLimit<Result>(
  outer: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  outer.throwIfAborted();
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new OutOfTime(TOO_SLOW)),
    TIME_LIMIT_MS,
  );
  const signal = AbortSignal.any([outer, controller.signal]);
  async function aborted(): Promise<never> {
    await once(signal, 'abort');
    throw signal.reason;
  }
  try {
    // A throw before the race began would leave `aborted` to reject unheard.
    return await Promise.race([aborted(), Promise.resolve(signal).then(work)]);
  } finally {
    clearTimeout(timer);
    // Node keeps a combined signal that has a listener, and with it the result, until it aborts.
    controller.abort();
  }
}
