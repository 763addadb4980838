import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { arrayBuffer, json } from 'node:stream/consumers';

export type Tensor = { name: string; shape: number[]; values: Float32Array };

type Header = Record<
  string,
  { dtype: string; shape: number[]; data_offsets: [number, number] }
>;

const LENGTH_BYTES = 8;

export async function readJson<T>(folder: string, file: string): Promise<T> {
  return JSON.parse(await readFile(join(folder, file), 'utf8'));
}

/** The float tensors of a safetensors file, one at a time, so that a large model needs little memory. */
export async function* readTensors(folder: string): AsyncGenerator<Tensor> {
  const slice = (start: number, length: number) =>
    createReadStream(join(folder, 'model.safetensors'), {
      start,
      end: start + length - 1,
      highWaterMark: 1 << 22,
    });
  const headerBytes = new DataView(
    await arrayBuffer(slice(0, LENGTH_BYTES)),
  ).getUint32(0, true);
  const header = (await json(slice(LENGTH_BYTES, headerBytes))) as Header;
  for (const [name, entry] of Object.entries(header)) {
    if (entry.dtype !== 'F32') continue;
    const [start, end] = entry.data_offsets;
    const data = slice(LENGTH_BYTES + headerBytes + start, end - start);
    yield {
      name,
      shape: entry.shape,
      values: new Float32Array(await arrayBuffer(data)),
    };
  }
}

export const bytesOf = (values: ArrayBufferView) =>
  new Uint8Array(values.buffer, values.byteOffset, values.byteLength);

export function largestMagnitude(values: Float32Array) {
  let largest = 0;
  for (const value of values) largest = Math.max(largest, Math.abs(value));
  return largest;
}
