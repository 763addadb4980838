import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withinTimeLimit } from './time-limit.ts';

test('work that throws before it starts fails alone, and not the process', async () => {
  const unhandled = vi.fn();
  process.on('unhandledRejection', unhandled);
  onTestFinished(() => void process.off('unhandledRejection', unhandled));

  const failing = withinTimeLimit(new AbortController().signal, () => {
    throw new RangeError();
  });
  await expect(failing).rejects.toThrow(RangeError);
  await setImmediate();
  expect(unhandled).not.toHaveBeenCalled();
});
