import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inSnapshot, readRows } from '../cli/copy-rows.ts';
import type { Platform } from '../platform/index.ts';

export async function filesUnder(folder: string) {
  const all = await readdir(folder, { recursive: true, withFileTypes: true });
  return all
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** The files under `folder` that hold any of `words`, as text or as hex. */
export async function filesHolding(folder: string, words: string[]) {
  const forms = words.flatMap((word) => [
    word,
    Buffer.from(word).toString('hex'),
  ]);
  const holding = [];
  for (const path of await filesUnder(folder)) {
    const content = await readFile(path);
    if (forms.some((form) => content.includes(form))) holding.push(path);
  }
  return holding;
}

/** The tables, the job queue included, in which `text` occurs. */
export const tablesHolding = ({ db }: Platform, text: string) =>
  inSnapshot(db, async (tx) => {
    const tables = new Set<string>();
    for await (const { table, rows } of readRows(tx))
      if (JSON.stringify(rows).includes(text)) tables.add(table);
    return [...tables].sort();
  });
