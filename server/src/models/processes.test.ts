import { expect, onTestFinished, test, vi } from 'vitest';
import { processPool } from './processes.ts';

function open(timeoutMs = 60_000) {
  const script = new URL('fixtures/faulty-worker.ts', import.meta.url);
  const pool = processPool(script, { size: 1, timeoutMs });
  onTestFinished(pool.close);
  return pool;
}

test('a crash fails its own task, and the next runs in a new process', async () => {
  const pool = open();
  const [before, crash, after] = await Promise.allSettled(
    ['pid', 'crash', 'pid'].map((name) => pool.run(name, [])),
  );
  expect([before.status, crash.status, after.status]).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(after.value).not.toBe(before.value);
});

test('a task that hangs is ended', async () => {
  await expect(open(200).run('hang', [])).rejects.toThrow(/timed out/);
});

test('an aborted task never starts, and a closed pool starts nothing', async () => {
  const pool = open();
  await expect(
    pool.run('crash', [], { signal: AbortSignal.abort() }),
  ).rejects.toThrow(/aborted/);
  await pool.close();
  await expect(pool.run('pid', [])).rejects.toThrow(/closed/);
});

async function killWhileIdle(pool) {
  const pid = await pool.run('pid', []);
  process.kill(pid, 'SIGKILL');
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 30_000);
}

test('a process that died while idle costs no task, and does not hold up closing', async () => {
  const pool = open();
  await killWhileIdle(pool);
  await killWhileIdle(pool);
  await expect(pool.close()).resolves.toBeUndefined();
});
