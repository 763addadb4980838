import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { decrypt, encrypt, KEY_BYTES, newKey } from './cipher.ts';
import type { Db } from './database.ts';
import { OperatorError } from './errors.ts';
import { serverKeys } from './tables.ts';
import { writeDurably } from './write-durably.ts';

export const SERVER_KEY_OWNER = 'server';

export async function readKeyFile(file: string) {
  if (!existsSync(file))
    throw new OperatorError(
      `The master key is missing from ${file}, and the data cannot be read without it. Put it back, or set MASTER_KEY_FILE to where it is.`,
    );
  const key = Buffer.from(await readFile(file, 'utf8'), 'base64');
  if (key.length !== KEY_BYTES)
    throw new OperatorError(
      `${file} is not a master key. One is ${KEY_BYTES} random bytes in base64.`,
    );
  return key;
}

export const writeKeyFile = (file: string, key: Buffer) =>
  writeDurably(file, `${key.toString('base64')}\n`);

export function unwrapServerKey(file: string, key: Buffer, wrapped: Buffer) {
  try {
    return decrypt(key, SERVER_KEY_OWNER, wrapped);
  } catch {
    throw new OperatorError(
      `The master key in ${file} is not the one that this data was encrypted with. Set MASTER_KEY_FILE to the right one.`,
    );
  }
}

/** Makes a master key only for a database that has never had one. */
export async function openKeys(db: Db, file: string) {
  const [stored] = await db.select().from(serverKeys);
  if (!stored && !existsSync(file)) await writeKeyFile(file, newKey());
  const masterKey = await readKeyFile(file);
  const wrap = (owner: string, key: Buffer) => encrypt(masterKey, owner, key);

  const wrappedKey = stored?.wrappedKey ?? wrap(SERVER_KEY_OWNER, newKey());
  if (!stored) await db.insert(serverKeys).values({ id: 1, wrappedKey });
  const serverKey = unwrapServerKey(file, masterKey, wrappedKey);

  return {
    firstUse: !stored,
    wrap,
    unwrap: (owner: string, wrapped: Buffer) =>
      decrypt(masterKey, owner, wrapped),
    /** A keyed hash, to find a row by a value that is not stored in the clear. */
    fingerprint: (value: string | Uint8Array) =>
      createHmac('sha256', serverKey).update(value).digest('hex'),
  };
}

export type Keys = Awaited<ReturnType<typeof openKeys>>;
