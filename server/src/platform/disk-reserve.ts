import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

const RESERVE_BYTES = 32 * 1024 * 1024;

/**
 * Reading a record writes an audit row, so a full disk would stop reading too.
 * This holds some space back in a file, and gives it up as the disk fills.
 * Returns whether the file is in place: without it, nothing new may be stored.
 */
export function keepReserve(dataDir: string) {
  const file = join(dataDir, 'reserve');
  const { bavail, bsize } = fs.statfsSync(dataDir);
  const free = bavail * bsize;
  if (free < RESERVE_BYTES / 2) fs.rmSync(file, { force: true });
  else if (free > RESERVE_BYTES * 2 && !fs.existsSync(file))
    // Random, since a compressing file system would store zeros in no space.
    fs.writeFileSync(file, randomBytes(RESERVE_BYTES));
  return fs.existsSync(file);
}
