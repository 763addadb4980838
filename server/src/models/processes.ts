import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import PQueue from 'p-queue';
import workerpool from 'workerpool';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** 768 MB. A small file can ask a decoder for gigabytes. */
const MEMORY_CAP = '--wasm-max-mem-pages=12288';
/** Longer than workerpool gives a process to leave before killing it. */
const EXIT_MS = 2_000;
/** How workerpool refuses a task when it finds that an idle process has died. It then drops that process. */
const DIED_WHILE_IDLE = 'Worker is terminated';

type Methods = Record<string, (...args: never[]) => unknown>;

interface PoolOptions {
  size: number;
  /** A task that takes longer fails, and its process is replaced. */
  timeoutMs: number;
  /** Idle processes end after this long, to give their memory back. By default they stay. */
  restAfterMs?: number;
}

export interface JobOptions {
  /** Given the share done, from 0 to 1. */
  onProgress?: (share: number) => unknown;
  signal?: AbortSignal;
}

interface TaskOptions {
  /** Waiting tasks start highest first. */
  priority?: number;
  signal?: AbortSignal;
}

/** The nth task of a job waits for the earlier tasks of all others, so short jobs overtake long ones. */
export const takingTurns = (position: number) => -position;

/** Runs a script's methods in child processes, started on demand. A crash fails only its own task. */
export function processPool<Worker extends Methods>(
  script: URL,
  { size, timeoutMs, restAfterMs }: PoolOptions,
) {
  const start = () =>
    workerpool.pool(fileURLToPath(script), {
      workerType: 'process',
      maxWorkers: size,
      forkOpts: {
        execArgv: ['--import', tsx, MEMORY_CAP],
        serialization: 'advanced',
      },
    });
  const queue = new PQueue({ concurrency: size });
  let pool: ReturnType<typeof start> | undefined;
  let closed = false;

  async function stop() {
    const running = pool;
    pool = undefined;
    // workerpool would wait for ever to see the end of a process that died while idle.
    await running?.terminate(true, EXIT_MS).catch(() => {});
  }

  if (restAfterMs !== undefined) {
    let timer: NodeJS.Timeout | undefined;
    queue.on('idle', () => (timer = setTimeout(stop, restAfterMs).unref()));
    queue.on('active', () => clearTimeout(timer));
  }

  return {
    run<Name extends keyof Worker & string>(
      method: Name,
      args: Parameters<Worker[Name]>,
      { priority = 0, signal }: TaskOptions = {},
    ) {
      const task = async (): Promise<Awaited<ReturnType<Worker[Name]>>> => {
        signal?.throwIfAborted();
        if (closed) throw new Error('The models are closed.');
        pool ??= start();
        try {
          return await pool.exec(method, args).timeout(timeoutMs);
        } catch (error) {
          if ((error as Error).message === DIED_WHILE_IDLE) return task();
          throw error;
        }
      };
      return queue.add(task, { priority });
    },

    close() {
      closed = true;
      return stop();
    },
  };
}
