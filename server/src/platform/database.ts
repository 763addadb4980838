import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database or a transaction on it, embedded or not. */
export type Db = PgDatabase<Rows>;

export interface Database {
  db: Db;
  /** How pg-boss reaches the same database. */
  jobConnection: ConstructorOptions;
  /** Migrates, then runs `work`, while no other process does either. */
  prepare<Result>(work: () => Promise<Result>): Promise<Result>;
  /** False while the disk is too full to take more than audit rows. */
  hasRoom(): boolean;
  close(): Promise<void>;
}

export const ORM_OPTIONS = { casing: 'snake_case' } as const;

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
