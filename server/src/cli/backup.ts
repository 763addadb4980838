import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { z } from 'zod';
import product from '../../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../platform/database.ts';
import { OperatorError, type Db, type Settings } from '../platform/index.ts';
import { readKeyFile, unwrapServerKey } from '../platform/keys.ts';
import { files, practices, serverKeys } from '../platform/tables.ts';
import { writeDurably } from '../platform/write-durably.ts';
import {
  inSnapshot,
  readRows,
  requireEmpty,
  writeRows,
  type Batch,
} from './copy-rows.ts';
import { withPlatform } from './with-platform.ts';

const ROWS = 'rows.jsonl';
/** Written last, so a folder without it is an unfinished backup. */
const MANIFEST = 'manifest.json';

const Manifest = z.object({
  version: z.string(),
  migrations: z.int(),
  createdAt: z.string(),
  wrappedServerKey: z.base64(),
  practices: z.int(),
  /** SHA-256 by path, for the rows and each file. */
  checksums: z.record(
    z.string().regex(/^(rows\.jsonl|files(\/[\da-f-]{36}){2})$/),
    z.string(),
  ),
});

const migrationCount = () => readMigrationFiles(MIGRATIONS).length;

async function checksum(path: string) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

const copy = async (path: string, from: string, to: string) =>
  writeDurably(join(to, path), await readFile(join(from, path)));

async function* asLines(batches: AsyncIterable<Batch>) {
  for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
}

async function* fromLines(path: string) {
  for await (const line of createInterface(createReadStream(path)))
    yield JSON.parse(line) as Batch;
}

async function saveRows(tx: Db, folder: string) {
  const count = await tx.$count(practices);
  if (count === 0)
    throw new OperatorError(
      'There is no practice to back up. Check DATA_DIR and DATABASE_URL.',
    );
  await writeDurably(join(folder, ROWS), asLines(readRows(tx)));
  const [serverKey] = await tx.select().from(serverKeys);
  const stored = await tx.select().from(files);
  return {
    wrappedServerKey: Buffer.from(serverKey!.wrappedKey).toString('base64'),
    practices: count,
    paths: stored.map(({ practiceId, id }) => `files/${practiceId}/${id}`),
  };
}

export async function backUp(settings: Settings, folder: string) {
  if (existsSync(folder) && (await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  const { paths, ...saved } = await withPlatform(settings, ({ db }) =>
    inSnapshot(db, (tx) => saveRows(tx, folder)),
  );

  const checksums = { [ROWS]: await checksum(join(folder, ROWS)) };
  const missing = [];
  for (const path of paths) {
    // A running server may have deleted it since the snapshot.
    if (!existsSync(join(settings.dataDir, path))) {
      missing.push(path);
      continue;
    }
    await copy(path, settings.dataDir, folder);
    Object.assign(checksums, { [path]: await checksum(join(folder, path)) });
  }
  const manifest: z.infer<typeof Manifest> = {
    version: product.version,
    migrations: migrationCount(),
    createdAt: new Date().toISOString(),
    ...saved,
    checksums,
  };
  await writeDurably(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
  return {
    practices: saved.practices,
    files: paths.length - missing.length,
    missing,
  };
}

async function checkBackup({ masterKeyFile }: Settings, folder: string) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => Manifest.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} does not hold a finished backup.`);
    });
  if (manifest.migrations > migrationCount())
    throw new OperatorError(
      `This backup was made by version ${manifest.version}. Upgrade before restoring it.`,
    );
  const wrapped = Buffer.from(manifest.wrappedServerKey, 'base64');
  unwrapServerKey(masterKeyFile, await readKeyFile(masterKeyFile), wrapped);
  for (const [path, expected] of Object.entries(manifest.checksums))
    if ((await checksum(join(folder, path)).catch(() => '')) !== expected)
      throw new OperatorError(`The backup's ${path} is missing or damaged.`);
  return manifest;
}

export async function restore(settings: Settings, folder: string) {
  const manifest = await checkBackup(settings, folder);
  const paths = Object.keys(manifest.checksums).filter((path) => path !== ROWS);
  await withPlatform(settings, async ({ db }) => {
    await requireEmpty(db);
    for (const path of paths) await copy(path, folder, settings.dataDir);
    await writeRows(db, fromLines(join(folder, ROWS)));
  });
  return { practices: manifest.practices, files: paths.length };
}
