import type { Scope } from './scope.ts';

/** The queue stores its data in the clear, so a job carries ids only. */
type Ids = Record<`${string}Id`, string>;

export interface Job<Data extends Ids = Ids> {
  name: string;
  /** How many run at once in each worker process. */
  concurrency: number;
  timeoutSeconds: number;
  /** Further attempts after an error or a crash. */
  retries: number;
  /** Never set: it carries the type. */
  data?: Data;
}

export const defineJob = <Data extends Ids>(
  name: string,
  options: Partial<Omit<Job, 'name' | 'data'>> = {},
): Job<Data> => ({
  name,
  concurrency: 1,
  timeoutSeconds: 15 * 60,
  retries: 2,
  ...options,
});

export interface Attempt<Data> {
  data: Data;
  practiceId: string;
  inPractice<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
  /** Aborts at the time-out, and when the process is shutting down. */
  signal: AbortSignal;
}

export interface Worker<Services, Data extends Ids = Ids> {
  job: Job<Data>;
  /** May run more than once for the same data. A `not_found` error ends the job. */
  run(attempt: Attempt<Data>, services: Services): Promise<unknown>;
  /** Runs once the last attempt has thrown, timed out or died with its process. */
  giveUp?(attempt: Attempt<Data>, services: Services): Promise<unknown>;
}

/** Runs on one worker process, at the times of `cron` in UTC. */
export interface Schedule<Services> {
  name: string;
  cron: string;
  run(services: Services): Promise<unknown>;
}
