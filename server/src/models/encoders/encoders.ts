import { availableParallelism } from 'node:os';
import { basename } from 'node:path';
import { EMBEDDER, RERANKER } from '../install/catalogue.ts';
import { install, type InstallOptions } from '../install/install.ts';
import { processPool, takingTurns } from '../processes.ts';
import { bertRepacker } from './repack-bert.ts';
import type { EncoderWorker } from './worker.ts';

/** Two single-threaded processes do a third more than one with two threads. */
const PROCESSES = Math.min(availableParallelism(), 4);
/** A question waits for at most this many passages in each process. */
const TEXTS_PER_TASK = 2;
/** Far more than the models read; it only bounds the tokenizer's work. */
const MAX_CHARACTERS = 8000;

const aheadOfIndexing = () => 1;
const clip = (text: string) => text.slice(0, MAX_CHARACTERS);

export async function openEncoders(options: InstallOptions) {
  const embedder = await install(EMBEDDER, bertRepacker, options);
  const reranker = await install(RERANKER, bertRepacker, options);
  const pool = processPool<EncoderWorker>(
    new URL('worker.ts', import.meta.url),
    {
      size: PROCESSES,
      timeoutMs: 120_000,
    },
  );

  async function encode(
    folder: string,
    inputs: Parameters<EncoderWorker['encode']>[1],
    priorityAt: (position: number) => number,
  ) {
    const tasks = [];
    for (let start = 0; start < inputs.length; start += TEXTS_PER_TASK) {
      const share = inputs.slice(start, start + TEXTS_PER_TASK);
      tasks.push(
        pool.run('encode', [folder, share], { priority: priorityAt(start) }),
      );
    }
    // Arrays arrive as views on the whole message, which a cache would then keep alive.
    return (await Promise.all(tasks)).flat().map((values) => values.slice());
  }

  const warmUp = Array(PROCESSES * TEXTS_PER_TASK).fill({ text: 'ready' });
  for (const folder of [embedder, reranker])
    await encode(folder, warmUp, aheadOfIndexing);

  return {
    /** Vectors made under different versions cannot be compared. */
    embedderVersion: basename(embedder),

    async embedQuery(text: string) {
      const inputs = [{ text: `query: ${clip(text)}` }];
      const [vector] = await encode(embedder, inputs, aheadOfIndexing);
      return vector!;
    },

    /** Unit vectors, in the order of `texts`. */
    embedPassages(texts: string[]) {
      const inputs = texts.map((text) => ({ text: `passage: ${clip(text)}` }));
      return encode(embedder, inputs, takingTurns);
    },

    /** One logit for each text: the higher, the better it answers the query. */
    async rerank(query: string, texts: string[]) {
      const inputs = texts.map((text) => ({
        text: clip(query),
        pair: clip(text),
      }));
      const logits = await encode(reranker, inputs, aheadOfIndexing);
      return logits.map(([logit]) => logit!);
    },

    close: pool.close,
  };
}
