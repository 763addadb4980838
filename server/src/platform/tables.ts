import { sql, type BuildExtraConfigColumns } from 'drizzle-orm';
import {
  boolean,
  integer,
  pgPolicy,
  pgRole,
  pgTable,
  uuid,
  type PgColumnBuilderBase,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { bytes, moment, sealed } from './columns.ts';

/** The role that every practice's transaction takes. The migrations create it. */
export const practiceRole = pgRole('clinical_record_practice').existing();

export const currentPractice = sql`current_setting('app.practice_id')::uuid`;

export const ownRowsOnly = (column = 'practice_id') =>
  pgPolicy('own_practice', {
    to: practiceRole,
    using: sql`${sql.raw(column)} = ${currentPractice}`,
  });

/** One row. Failing to unwrap it shows that the master key is the wrong one. */
export const serverKeys = pgTable('server_keys', {
  id: integer().primaryKey(),
  wrappedKey: bytes().notNull(),
}).enableRLS();

export const practices = pgTable(
  'practices',
  {
    id: uuid().primaryKey(),
    wrappedKey: bytes().notNull(),
    name: sealed<string>().notNull(),
    sandbox: boolean().notNull(),
    /** Null while the subscription is active. */
    inactiveSince: moment(),
    createdAt: moment().notNull(),
  },
  () => [ownRowsOnly('id')],
);

const ownership = () => ({
  id: uuid().primaryKey(),
  practiceId: uuid()
    .notNull()
    .default(currentPractice)
    .references(() => practices.id, { onDelete: 'cascade' }),
});

/**
 * A table whose rows belong to one practice: hidden from every other, and
 * deleted with it. It gains `id`, and a `practiceId` that fills itself in.
 */
export const practiceTable = <
  Name extends string,
  Columns extends Record<string, PgColumnBuilderBase>,
>(
  name: Name,
  columns: Columns,
  constraints?: (
    table: BuildExtraConfigColumns<
      Name,
      ReturnType<typeof ownership> & Columns,
      'pg'
    >,
  ) => PgTableExtraConfigValue[],
) =>
  pgTable(name, { ...ownership(), ...columns }, (table) => [
    ownRowsOnly(),
    ...(constraints?.(table) ?? []),
  ]);

/** A file on disk that has no row here is a leftover, and is swept away. */
export const files = practiceTable('files', {});
