import {
  openPlatform,
  type Platform,
  type Settings,
} from '../platform/index.ts';

/** The database, keys and files for one command: no models, and no jobs are run. */
export async function withPlatform<Result>(
  settings: Settings,
  work: (platform: Platform) => Promise<Result>,
) {
  const { platform, close } = await openPlatform({
    ...settings,
    processRole: 'api',
  });
  try {
    await platform.jobs.install();
    return await work(platform);
  } finally {
    await platform.jobs.stop();
    await close();
  }
}
