import { accountRoutes } from '../accounts/routes.ts';
import { accountSchedules } from '../accounts/schedules.ts';
import { openModels } from '../models/index.ts';
import { openPlatform, type Settings } from '../platform/index.ts';
import type { Surroundings } from '../platform/platform.ts';
import { openWorkflows } from '../workflows/index.ts';
import { buildApp } from './app.ts';

interface Options extends Surroundings {
  report?(line: string): void;
  loadModels?: typeof openModels;
}

export async function startServer(
  settings: Settings,
  { report = () => {}, loadModels = openModels, ...surroundings }: Options = {},
) {
  const closers: (() => PromiseLike<unknown>)[] = [];
  async function close() {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const opened = await openPlatform(settings, surroundings);
    closers.push(opened.close);
    const { platform } = opened;

    const models = await loadModels({ ...settings.models, onProgress: report });
    closers.push(models.close);

    const workflows = await openWorkflows(platform, models, report);
    const services = { ...workflows.services, hooks: workflows.hooks };
    const { workers } = workflows;
    const schedules = [...accountSchedules, ...workflows.schedules];

    closers.push(platform.jobs.stop);
    await platform.jobs.start<typeof services>(
      { services, workers, schedules },
      platform.inPractice,
    );
    await workflows.started();

    const routes = { ...accountRoutes, ...workflows.routes };
    const app = await buildApp<typeof services>(
      routes,
      services,
      workflows.indexProgress,
    );
    closers.push(() => app.close());
    await app.listen({ host: settings.host, port: settings.port });
    return { services, schedules, close };
  } catch (error) {
    await close();
    throw error;
  }
}
