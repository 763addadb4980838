import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

export type OnBytes = (received: number, total: number) => void;

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** Continues from whatever an earlier attempt left at `path`. */
export async function download(url: string, path: string, onBytes: OnBytes) {
  const file = await open(path, 'a');
  try {
    let { size } = await file.stat();
    const response = await fetch(url, { headers: { range: `bytes=${size}-` } });
    if (response.status === RANGE_NOT_SATISFIABLE) return;
    if (!response.ok || !response.body) {
      throw new Error(`The server answered ${response.status}.`);
    }
    if (response.status !== PARTIAL_CONTENT) {
      await file.truncate();
      size = 0;
    }
    const total = size + Number(response.headers.get('content-length'));
    for await (const chunk of response.body) {
      await file.appendFile(chunk);
      size += chunk.length;
      onBytes(size, Math.max(size, total));
    }
  } finally {
    await file.close();
  }
}

export async function sha256Of(path: string) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
