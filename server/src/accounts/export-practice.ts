import { Readable } from 'node:stream';
import { getTableColumns, getTableName, gt } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { fileTypeFromBuffer } from 'file-type';
import { ZipFile } from 'yazl';
import type { Call, Handler, Scope, Sealed } from '../platform/index.ts';
import { files } from '../platform/tables.ts';
import { audit } from './audit.ts';
import type { AccountServices } from './hooks.ts';
import { readPractice } from './read-practice.ts';
import { auditLog, members } from './tables.ts';

const ROWS_AT_ONCE = 200;

type Row = Record<string, unknown>;

const opened = ({ open }: Scope, row: Row): Row =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof Uint8Array
        ? open(row.id as string, value as Sealed<unknown>)
        : value,
    ]),
  );

/** A short transaction for each page, so that a slow download holds nobody up. */
async function* tableAsJson(
  inPractice: Call<'exportPractice'>['inPractice'],
  table: PgTable,
) {
  const id = getTableColumns(table).id!;
  let last: Row | undefined;
  yield '[';
  for (;;) {
    const rows = await inPractice(async (scope) => {
      const page = await scope.tx
        .select()
        .from(table)
        .where(last && gt(id, last.id))
        .orderBy(id)
        .limit(ROWS_AT_ONCE);
      return page.map((row) => opened(scope, row));
    });
    if (rows.length === 0) break;
    yield (
      (last ? ',' : '') + rows.map((row) => `\n${JSON.stringify(row)}`).join()
    );
    last = rows.at(-1);
  }
  yield '\n]\n';
}

/** A zip of `<table>.json` for each table, and each stored file under `files/`. */
export const exportPractice: Handler<
  'exportPractice',
  AccountServices
> = async ({ inPractice }, { hooks }) => {
  const { practice, stored, store } = await inPractice(async (scope) => {
    await audit(scope, 'practice.exported');
    return {
      practice: await readPractice(scope),
      stored: await scope.tx.select({ id: files.id }).from(files),
      store: scope.files,
    };
  });

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  zip.on('error', fail);

  /** Resolves once it is written, so that one file at a time is in memory. */
  const add = (name: string, content: Parameters<typeof Readable.from>[0]) =>
    new Promise((resolve) =>
      zip.addReadStream(
        Readable.from(content).on('error', fail).on('end', resolve),
        name,
      ),
    );

  async function fill() {
    await add('practice.json', JSON.stringify(practice));
    for (const table of [members, ...hooks.exported, auditLog])
      await add(`${getTableName(table)}.json`, tableAsJson(inPractice, table));
    for (const { id } of stored) {
      const bytes = await store.read(id);
      const type = await fileTypeFromBuffer(bytes);
      await add(`files/${id}.${type?.ext ?? 'bin'}`, bytes);
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
};
