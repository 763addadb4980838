import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** On return the whole file is on the disk. Until then, none of it is in place. */
export async function writeDurably(
  path: string,
  content: Parameters<typeof writeFile>[1],
) {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const partial = `${path}.${randomUUID()}.part`;
  try {
    const file = await open(partial, 'wx', 0o600);
    await writeFile(file, content)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  // Windows cannot open a folder, and needs no flush for a rename.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}
