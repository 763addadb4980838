import type { Models } from '../models/index.ts';
import type { Platform, Scope } from '../platform/index.ts';
import { createCharts } from './charts.ts';
import { createDirectory } from './directory.ts';

export const recordServices = (platform: Platform, models: Models) => ({
  ...platform,
  models,
  charts: createCharts(models.embedderVersion),
  directory: createDirectory(),
});

export type RecordServices = ReturnType<typeof recordServices>;

/** Opens a transaction in the practice of the request or job at hand. */
export type Transact = <Result>(
  work: (scope: Scope) => Promise<Result>,
) => Promise<Result>;
