import { sql } from 'drizzle-orm';
import { OperatorError, type Db } from '../platform/index.ts';
import { practices, serverKeys } from '../platform/tables.ts';

const ROWS_AT_ONCE = 100;

/** Rows as they are stored, so whatever is encrypted stays encrypted. */
export interface Batch {
  schema: string;
  table: string;
  rows: object[];
}

const nameOf = ({ schema, table }: Omit<Batch, 'rows'>) =>
  sql`${sql.identifier(schema)}.${sql.identifier(table)}`;

/** Runs `work` against one unchanging view of the database. */
export const inSnapshot = <Result>(db: Db, work: (tx: Db) => Promise<Result>) =>
  db.transaction(work, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });

/** Every table of the product, then the job queue. */
export async function* readRows(tx: Db): AsyncGenerator<Batch> {
  const { rows: tables } = await tx.execute<{
    schema: string;
    table: string;
  }>(sql`
    select schemaname as schema, tablename as table from pg_tables
    where schemaname = 'public'`);
  tables.push(
    { schema: 'pgboss', table: 'queue' },
    { schema: 'pgboss', table: 'job' },
  );
  for (const source of tables) {
    await tx.execute(
      sql`declare batch cursor for select to_json(t) as row from ${nameOf(source)} t`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ row: object }>(
        sql.raw(`fetch ${ROWS_AT_ONCE} from batch`),
      );
      if (rows.length === 0) break;
      yield { ...source, rows: rows.map(({ row }) => row) };
    }
    await tx.execute(sql`close batch`);
  }
}

/** Foreign keys are checked once, at the end, so rows may come in any order. */
async function withoutForeignKeys(tx: Db, work: () => Promise<void>) {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function advanceSequences(tx: Db) {
  const { rows } = await tx.execute<{ statement: string }>(sql`
    select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
    where table_schema = 'public' and sequence is not null`);
  for (const { statement } of rows) await tx.execute(sql.raw(statement));
}

export async function requireEmpty(db: Db) {
  if ((await db.$count(practices)) > 0)
    throw new OperatorError(
      'The destination already holds a practice. Use an empty database.',
    );
}

/** All of the rows, or none. */
export const writeRows = (db: Db, batches: AsyncIterable<Batch>) =>
  db.transaction(async (tx) => {
    await tx.delete(serverKeys);
    await withoutForeignKeys(tx, async () => {
      for await (const batch of batches) {
        const table = nameOf(batch);
        const names = Object.keys(batch.rows[0]!).map(sql.identifier);
        const columns = sql.join(names, sql`, `);
        // pg-boss has already made its own queues.
        const clash =
          batch.schema === 'pgboss' ? sql`on conflict do nothing` : sql``;
        await tx.execute(sql`
          insert into ${table} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(batch.rows)}::text::json)
          ${clash}`);
      }
    });
    await advanceSequences(tx);
  });
