import { availableParallelism } from 'node:os';
import { basename } from 'node:path';
import PQueue from 'p-queue';
import { EMBEDDER, RERANKER } from '../install/catalogue.ts';
import { install, type InstallOptions } from '../install/install.ts';
import { processPool } from '../processes.ts';
import { bertRepacker } from './repack-bert.ts';
import type { Encode } from './worker.ts';

/** Single-threaded processes outrun one with as many threads, and never wait on each other. */
const PROCESSES = Math.min(availableParallelism(), 4);
/** A question waits for at most this many passages in each process. */
const TEXTS_PER_TASK = 2;
/** Far more than the models read; it only bounds the tokenizer's work. */
const MAX_CHARACTERS = 8000;

/** Questions go first. Long jobs sink as they go on, so a note overtakes a 200-page scan. */
const QUESTION = () => 1;
const INDEXING = (position: number) => -position;

export async function openEncoders(options: InstallOptions) {
  const embedder = await install(EMBEDDER, bertRepacker, options);
  const reranker = await install(RERANKER, bertRepacker, options);
  const pool = processPool(new URL('worker.ts', import.meta.url), PROCESSES);
  const queue = new PQueue({ concurrency: PROCESSES });

  async function encode(
    folder: string,
    inputs: Parameters<Encode>[1],
    priorityAt: (position: number) => number,
  ) {
    const tasks = [];
    for (let start = 0; start < inputs.length; start += TEXTS_PER_TASK) {
      const share = inputs.slice(start, start + TEXTS_PER_TASK);
      const run = async (): ReturnType<Encode> =>
        pool.exec('encode', [folder, share]);
      tasks.push(queue.add(run, { priority: priorityAt(start) }));
    }
    // Arrays arrive as views on the whole message, which a cache would then keep alive.
    return (await Promise.all(tasks)).flat().map((values) => values.slice());
  }

  const warmUp = (folder: string) =>
    Promise.all(
      Array.from({ length: PROCESSES }, () =>
        pool.exec('encode', [folder, [{ text: 'ready' }]]),
      ),
    );
  await warmUp(embedder);
  await warmUp(reranker);

  return {
    /** Vectors made under different versions cannot be compared. */
    embedderVersion: basename(embedder),

    async embedQuery(text: string) {
      const [vector] = await encode(
        embedder,
        [{ text: `query: ${clip(text)}` }],
        QUESTION,
      );
      return vector!;
    },

    /** Unit vectors, in the order of `texts`. */
    embedPassages(texts: string[]) {
      const inputs = texts.map((text) => ({ text: `passage: ${clip(text)}` }));
      return encode(embedder, inputs, INDEXING);
    },

    /** One logit for each text: the higher, the better it answers the query. */
    async rerank(query: string, texts: string[]) {
      const inputs = texts.map((text) => ({
        text: clip(query),
        pair: clip(text),
      }));
      const logits = await encode(reranker, inputs, QUESTION);
      return logits.map(([logit]) => logit!);
    },

    async close() {
      queue.clear();
      await pool.terminate(true);
    },
  };
}

const clip = (text: string) => text.slice(0, MAX_CHARACTERS);
