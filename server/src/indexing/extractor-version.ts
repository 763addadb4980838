import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(import.meta.url);

const folders = [
  ...['text', 'context', 'vocabulary', 'drugs', 'facts'].map((name) =>
    dirname(resolve(`@clinical-record/clinical/${name}`)),
  ),
  import.meta.dirname,
];

const sourcesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .map((name) => readFileSync(join(folder, name), 'utf8'));

/** A hash of the code and tables that make an index, so that no change to them can go unnoticed. */
export const extractorVersion = createHash('sha256')
  .update(folders.flatMap(sourcesIn).join())
  .digest('hex')
  .slice(0, 16);
