import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool from 'workerpool';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Processes that run `script`. One that crashes fails its own task and is replaced. */
export function processPool(script: URL, size: number) {
  return workerpool.pool(fileURLToPath(script), {
    workerType: 'process',
    maxWorkers: size,
    forkOpts: { execArgv: ['--import', tsx], serialization: 'advanced' },
  });
}
