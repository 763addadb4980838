import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { embeddedFolder } from '../platform/embedded-database.ts';

/** Run by Vitest before any test. Making an embedded database takes seconds, so test servers copy this one. */
export async function setup() {
  const folder = await mkdtemp(join(tmpdir(), 'clinical-record-blank-'));
  await (await PGlite.create(folder)).close();
  process.env.TEST_BLANK_DATABASE = folder;
  return () => rm(folder, { recursive: true });
}

export async function copyBlankDatabase(dataDir: string) {
  const blank = process.env.TEST_BLANK_DATABASE;
  if (blank) await cp(blank, embeddedFolder(dataDir), { recursive: true });
}
