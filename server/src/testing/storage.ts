import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const postgresUrl = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty data folder, key file and database, as settings. The database is
 * embedded unless TEST_DATABASE_URL names a PostgreSQL server.
 */
export async function createStorage({ embedded = !postgresUrl } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'clinical-record-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (!embedded) await onPostgres(`create database ${name}`);
  return {
    folder,
    env: {
      DATA_DIR: join(folder, 'data'),
      MASTER_KEY_FILE: join(folder, 'master.key'),
      DATABASE_URL: embedded
        ? undefined
        : Object.assign(new URL(postgresUrl!), { pathname: name }).href,
    },
    async remove() {
      await rm(folder, { recursive: true });
      if (!embedded) await onPostgres(`drop database ${name} with (force)`);
    },
  };
}

export type Storage = Awaited<ReturnType<typeof createStorage>>;
