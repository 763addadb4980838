import { existsSync, statSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { eq, inArray } from 'drizzle-orm';
import type { Sealed, Vault } from './cipher.ts';
import { HOUR } from './clock.ts';
import type { Db } from './database.ts';
import { files } from './tables.ts';
import { writeDurably } from './write-durably.ts';

export const filesFolder = (dataDir: string, ...names: string[]) =>
  join(dataDir, 'files', ...names.map((name) => name.toLowerCase()));

/** One practice's encrypted files. They come and go with the transaction. */
export function fileStore(
  folder: string,
  tx: Db,
  vault: Vault,
  afterCommit: (work: () => unknown) => void,
) {
  const pathOf = (id: string) => join(folder, basename(id).toLowerCase());
  return {
    async write(id: string, bytes: Uint8Array) {
      await tx.insert(files).values({ id });
      await writeDurably(pathOf(id), vault.sealBytes(id, bytes));
    },
    /** Needs no transaction, so it may be called after this one has ended. */
    read: async (id: string) =>
      vault.openBytes(id, (await readFile(pathOf(id))) as Sealed<Uint8Array>),
    async remove(ids: string[]) {
      await tx.delete(files).where(inArray(files.id, ids));
      for (const id of ids) afterCommit(() => rm(pathOf(id), { force: true }));
    },
  };
}

export type FileStore = ReturnType<typeof fileStore>;

/** Removes what a crash or a rolled-back transaction left in a practice's folder. */
export async function sweepFiles(
  db: Db,
  dataDir: string,
  practiceId: string,
  now: Date,
) {
  const folder = filesFolder(dataDir, practiceId);
  if (!existsSync(folder)) return;
  const stored = await readdir(folder);
  const rows = await db
    .select({ id: files.id })
    .from(files)
    .where(eq(files.practiceId, practiceId));
  const kept = new Set(rows.map(({ id }) => id));
  for (const name of stored.filter((name) => !kept.has(name))) {
    const path = join(folder, name);
    const written = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    // A newer file may belong to a transaction that is still open.
    if (now.getTime() - written > HOUR) await rm(path, { force: true });
  }
}
