import type { RecordHooks } from '../accounts/index.ts';
import type { Platform, Routes, Schedule, Worker } from '../platform/index.ts';

/** Everything above accounts, put together. `report` prints start-up progress. */
export async function openWorkflows(
  platform: Platform,
  _report: (line: string) => void,
) {
  const services = { ...platform };
  type Services = typeof services;

  const routes: Routes<Services> = {};
  const workers: Worker<Services>[] = [];
  const schedules: Schedule<Services>[] = [];
  const hooks: RecordHooks = {
    async handOn() {},
    async erasePerson() {},
    forgetPractice() {},
    exported: [],
    async seedSandbox() {},
  };
  return { services, routes, workers, schedules, hooks, async close() {} };
}
