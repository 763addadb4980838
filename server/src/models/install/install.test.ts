import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { install } from './install.ts';

const weights = randomBytes(200_000);
const release = {
  repository: 'maker/model',
  commit: 'abc123',
  files: { weights: createHash('sha256').update(weights).digest('hex') },
};

async function setUp() {
  const hub = { body: weights, dropAt: 0, honoursRanges: true, requests: [] };
  const server = createServer(({ url, headers }, response) => {
    hub.requests.push(`${url} ${headers.range}`);
    const from = hub.honoursRanges
      ? parseInt(headers.range.slice('bytes='.length))
      : 0;
    response.writeHead(hub.honoursRanges ? 206 : 200, {
      'content-length': hub.body.length - from,
    });
    if (!hub.dropAt) return response.end(hub.body.subarray(from));
    response.write(hub.body.subarray(from, hub.dropAt));
    setTimeout(() => response.destroy(), 500);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const folder = await mkdtemp(join(tmpdir(), 'models-'));
  onTestFinished(async () => {
    server.close();
    await rm(folder, { recursive: true });
  });

  const repack = vi.fn((from, to) =>
    copyFile(join(from, 'weights'), join(to, 'packed')),
  );
  const modelsDir = join(folder, 'models');
  const run = async (source = `http://127.0.0.1:${server.address().port}`) => {
    const options = { modelsDir, source, onProgress() {} };
    const installed = await install(
      release,
      { format: 'test', repack },
      options,
    );
    return (await readFile(join(installed, 'packed'))).equals(weights);
  };
  return { hub, folder, modelsDir, repack, run };
}

test('fetches the pinned commit once, however many ask, and keeps only the repacked model', async () => {
  const { hub, modelsDir, repack, run } = await setUp();
  expect(await Promise.all([run(), run(), run()])).toEqual([true, true, true]);
  expect(await run()).toBe(true);
  expect(hub.requests).toEqual([
    '/maker/model/resolve/abc123/weights bytes=0-',
  ]);
  expect(repack).toHaveBeenCalledOnce();
  expect(await readdir(modelsDir)).toEqual(['maker--model-abc123-test']);
});

test.each([true, false])(
  'finishes a dropped download (the hub honours ranges: %s)',
  async (honoursRanges) => {
    const { hub, run } = await setUp();
    Object.assign(hub, { dropAt: 50_000, honoursRanges });
    await expect(run()).rejects.toThrow(/Start again to resume/);
    hub.dropAt = 0;
    expect(await run()).toBe(true);
    expect(hub.requests[1]).toMatch(/bytes=[1-9]\d*-$/);
  },
);

test('discards a file whose checksum is wrong', async () => {
  const { hub, repack, run } = await setUp();
  hub.body = randomBytes(200_000);
  await expect(run()).rejects.toThrow(/SHA-256/);
  expect(repack).not.toHaveBeenCalled();
  hub.body = weights;
  expect(await run()).toBe(true);
});

test("installs from the operator's folder, and names a file that is missing from it", async () => {
  const { hub, folder, run } = await setUp();
  const file = join(folder, 'maker', 'model', 'weights');
  await expect(run(folder)).rejects.toThrow(file);
  await mkdir(join(file, '..'), { recursive: true });
  await writeFile(file, weights);
  expect(await run(folder)).toBe(true);
  expect(hub.requests).toEqual([]);
});
