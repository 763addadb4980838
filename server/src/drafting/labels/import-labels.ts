import { lte } from 'drizzle-orm';
import { OperatorError, type Db } from '../../platform/index.ts';
import { readOpenFdaFile, type LabelRow } from './openfda.ts';
import { drugLabels } from './tables.ts';

async function readBestLabels(paths: string[]) {
  const best = new Map<string, LabelRow>();
  for (const path of paths) {
    let usable = 0;
    await readOpenFdaFile(path, (row) => {
      usable++;
      const key = `${row.drug}|${row.route}`;
      if (row.rank > (best.get(key)?.rank ?? '')) best.set(key, row);
    }).catch((error: Error) => {
      throw new OperatorError(
        `${path} could not be read, so nothing was imported: ${error.message}`,
      );
    });
    if (usable === 0)
      throw new OperatorError(
        `${path} holds no openFDA drug labels, so nothing was imported.`,
      );
  }
  return [...best.values()];
}

/**
 * Stores one label for each drug and route: a prescription label before one sold over the counter,
 * then the newest. Returns how many the files gave.
 */
export async function importLabels(db: Db, paths: string[]) {
  const rows = await readBestLabels(paths);
  await db.transaction(async (tx) => {
    for (const row of rows)
      await tx
        .insert(drugLabels)
        .values(row)
        .onConflictDoUpdate({
          target: [drugLabels.drug, drugLabels.route],
          set: row,
          setWhere: lte(drugLabels.rank, row.rank),
        });
  });
  return rows.length;
}
