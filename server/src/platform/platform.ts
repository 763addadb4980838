import { mkdir } from 'node:fs/promises';
import type { DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock.ts';
import type { Database, Db } from './database.ts';
import { openEmbeddedDatabase } from './embedded-database.ts';
import { filesFolder } from './files.ts';
import { createJobs, type Jobs } from './jobs.ts';
import { openKeys, type Keys } from './keys.ts';
import { createLog, type Log } from './log.ts';
import { openPostgresDatabase } from './postgres-database.ts';
import { practiceScopes, type InPractice } from './scope.ts';
import type { Settings } from './settings.ts';
import { practices } from './tables.ts';

export interface Platform {
  settings: Settings;
  clock: Clock;
  log: Log;
  keys: Keys;
  jobs: Jobs;
  /** Sees every practice. For signing in, scheduled sweeps and the operator. */
  db: Db;
  inPractice: InPractice;
  hasRoom: Database['hasRoom'];
}

export interface Surroundings {
  clock?: Clock;
  logStream?: DestinationStream;
}

async function openDatabase(settings: Settings, log: Log) {
  const { dataDir, databaseUrl, databaseConnections } = settings;
  await mkdir(filesFolder(dataDir), { recursive: true, mode: 0o700 });
  return databaseUrl
    ? openPostgresDatabase(databaseUrl, databaseConnections, log)
    : openEmbeddedDatabase(dataDir, log);
}

export async function openPlatform(
  settings: Settings,
  { clock = systemClock, logStream }: Surroundings = {},
) {
  const log = createLog(settings, logStream);
  const database = await openDatabase(settings, log);
  const { db } = database;
  const keys = await database
    .prepare(() => openKeys(db, settings.masterKeyFile))
    .catch(async (error) => {
      await database.close();
      throw error;
    });
  const jobs = createJobs(database, log, settings.processRole !== 'api');
  const parts = { settings, clock, log, keys, jobs, db };
  const platform: Platform = {
    ...parts,
    hasRoom: database.hasRoom,
    inPractice: practiceScopes(parts),
  };
  return { platform, close: database.close };
}

export const listPracticeIds = async ({ db }: Platform) =>
  (await db.select({ id: practices.id }).from(practices)).map(({ id }) => id);
