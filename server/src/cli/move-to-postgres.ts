import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { embeddedFolder } from '../platform/embedded-database.ts';
import { OperatorError, type Settings } from '../platform/index.ts';
import { inSnapshot, readRows, requireEmpty, writeRows } from './copy-rows.ts';
import { withPlatform } from './with-platform.ts';

/** Files stay where they are. Returns where the embedded database was put aside. */
export async function moveToPostgres(settings: Settings) {
  const embedded = embeddedFolder(settings.dataDir);
  if (!settings.databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the database to move to.');
  if (!existsSync(embedded))
    throw new OperatorError(`There is no embedded database at ${embedded}.`);

  await withPlatform({ ...settings, databaseUrl: undefined }, (source) =>
    withPlatform(settings, async ({ db }) => {
      await requireEmpty(db);
      await inSnapshot(source.db, (tx) => writeRows(db, readRows(tx)));
    }),
  );
  // Otherwise a start without DATABASE_URL would serve the stale copy.
  const retired = `${embedded}.moved`;
  await rename(embedded, retired);
  return retired;
}
