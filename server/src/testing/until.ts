import { setTimeout as sleep } from 'node:timers/promises';

/** Polls for up to five minutes. */
export async function until<Value>(
  read: () => Promise<Value>,
  done: (value: Value) => boolean,
) {
  const deadline = Date.now() + 300_000;
  for (;;) {
    const value = await read();
    if (done(value)) return value;
    if (Date.now() > deadline)
      throw new Error(`Stuck at ${JSON.stringify(value)}`);
    await sleep(50);
  }
}
