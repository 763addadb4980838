import { existsSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { encrypt, newKey } from '../platform/cipher.ts';
import { OperatorError, type Db, type Platform } from '../platform/index.ts';
import {
  readKeyFile,
  SERVER_KEY_OWNER,
  writeKeyFile,
} from '../platform/keys.ts';
import { PROCESS_NAME } from '../platform/postgres-database.ts';
import { isInside } from '../platform/settings.ts';
import { practices, serverKeys } from '../platform/tables.ts';

/** A running server would go on wrapping new practices' keys with the old key. */
async function requireAlone(db: Db) {
  const { rows } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name like ${`${PROCESS_NAME} %`}
      and application_name <> current_setting('application_name')`);
  if (rows.length > 0)
    throw new OperatorError(
      'Stop every server and worker before rotating the key.',
    );
}

/** The old key file is left as it is: earlier backups still need it. */
export async function rotateKey(
  { db, keys, settings }: Platform,
  file: string,
) {
  if (existsSync(file))
    throw new OperatorError(`${file} already exists. Name a new file.`);
  if (isInside(settings.dataDir, file))
    throw new OperatorError('Keep the key outside DATA_DIR.');
  await requireAlone(db);

  await writeKeyFile(file, newKey());
  const next = await readKeyFile(file);
  const rewrap = (owner: string, row: { wrappedKey: Buffer }) => ({
    wrappedKey: encrypt(next, owner, keys.unwrap(owner, row.wrappedKey)),
  });
  await db.transaction(async (tx) => {
    const [serverKey] = await tx.select().from(serverKeys);
    await tx.update(serverKeys).set(rewrap(SERVER_KEY_OWNER, serverKey!));
    for (const practice of await tx.select().from(practices))
      await tx
        .update(practices)
        .set(rewrap(practice.id, practice))
        .where(eq(practices.id, practice.id));
  });
}
