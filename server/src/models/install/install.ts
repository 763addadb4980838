import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import type { Release } from './catalogue.ts';
import { download, sha256Of } from './download.ts';

export type InstallOptions = {
  /** Where the repacked models are kept. */
  modelsDir: string;
  /** A hub's address, or a folder that holds the publishers' files as OWNER/MODEL/FILE. */
  source: string;
  onProgress: (message: string) => void;
};

export type Repacker = {
  /** Part of the installed folder's name: change it whenever the output changes. */
  format: string;
  repack: (from: string, to: string) => Promise<void>;
};

const WEB_ADDRESS = /^https?:\/\//;
const REPORT_EVERY_BYTES = 50e6;
const WAIT_FOR_OTHER_PROCESS = {
  realpath: false,
  stale: 30_000,
  retries: { retries: 14_400, minTimeout: 500, maxTimeout: 500 },
};

/** Returns the installed model's folder. It appears whole or not at all, so finding it is enough. */
export async function install(
  release: Release,
  { format, repack }: Repacker,
  options: InstallOptions,
) {
  const name = `${release.repository.replace('/', '--')}-${release.commit.slice(0, 8)}`;
  const folder = join(options.modelsDir, `${name}-${format}`);
  if (existsSync(folder)) return folder;

  await mkdir(options.modelsDir, { recursive: true });
  const unlock = await lockfile.lock(folder, WAIT_FOR_OTHER_PROCESS);
  try {
    if (existsSync(folder)) return folder;
    const downloads = `${folder}.download`;
    const originals = WEB_ADDRESS.test(options.source)
      ? await fetchRelease(release, downloads, options)
      : await checkRelease(release, join(options.source, release.repository));
    options.onProgress(`Preparing ${release.repository}`);
    const unfinished = `${folder}.unfinished`;
    await mkdir(unfinished, { recursive: true });
    await repack(originals, unfinished);
    await rename(unfinished, folder);
    await rm(downloads, { recursive: true, force: true });
    return folder;
  } finally {
    await unlock();
  }
}

async function fetchRelease(
  { repository, commit, files }: Release,
  folder: string,
  { source, onProgress }: InstallOptions,
) {
  await mkdir(folder, { recursive: true });
  onProgress(`Downloading ${repository}`);
  for (const [file, sha256] of Object.entries(files)) {
    const url = `${source.replace(/\/$/, '')}/${repository}/resolve/${commit}/${file}`;
    const path = join(folder, file);
    let reported = 0;
    await download(url, path, (received, total) => {
      if (received - reported < REPORT_EVERY_BYTES) return;
      reported = received;
      onProgress(
        `Downloading ${repository}: ${megabytes(received)} of ${megabytes(total)} MB`,
      );
    }).catch((cause: Error) => {
      throw new Error(
        `Could not download ${url} (${cause.message}). Start again to resume, or set MODELS_SOURCE to a mirror or to a folder that holds ${repository}/${file}.`,
        { cause },
      );
    });
    if ((await sha256Of(path)) !== sha256) {
      await rm(path);
      throw new Error(
        `${url} did not match its SHA-256 and was discarded. Start again to retry.`,
      );
    }
  }
  return folder;
}

async function checkRelease(
  { repository, commit, files }: Release,
  folder: string,
) {
  for (const [file, sha256] of Object.entries(files)) {
    const path = join(folder, file);
    if (!existsSync(path) || (await sha256Of(path)) !== sha256) {
      throw new Error(
        `${path} must be the ${file} of ${repository} at commit ${commit}. It is missing or differs.`,
      );
    }
  }
  return folder;
}

const megabytes = (bytes: number) => Math.round(bytes / 1e6);
