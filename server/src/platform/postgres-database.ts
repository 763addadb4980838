import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS, ORM_OPTIONS, type Database, type Db } from './database.ts';
import { OperatorError } from './errors.ts';
import type { Log } from './log.ts';

const CONNECT_TIMEOUT_MS = 10_000;
/** Each process keeps a connection open under this name, so others can see it. */
export const PROCESS_NAME = 'clinical-record';

export function openPostgresDatabase(
  connectionString: string,
  connections: number,
  log: Log,
): Database {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  const pool = new pg.Pool({
    ...connection,
    min: 1,
    max: connections,
    application_name: `${PROCESS_NAME} ${randomUUID()}`,
  });
  // Unheard, a dropped connection's error would end the process.
  const dropped = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', dropped);
  pool.on('connect', (client) => client.on('error', dropped));
  const db = drizzle(pool, ORM_OPTIONS);

  return {
    db: db as unknown as Db,
    jobConnection: { ...connection, max: 4 },
    async prepare(work) {
      const holder = new pg.Client(connection);
      await holder.connect().catch((error: NodeJS.ErrnoException) => {
        throw new OperatorError(
          `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
        );
      });
      try {
        await holder.query(`select pg_advisory_lock(hashtext('migrations'))`);
        await migrate(db, MIGRATIONS);
        return await work();
      } finally {
        await holder.end();
      }
    },
    // Its disk is out of sight from here.
    hasRoom: () => true,
    close: () => pool.end(),
  };
}
