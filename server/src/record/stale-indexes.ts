import { LRUCache } from 'lru-cache';
import {
  extractIndex,
  isUpToDate,
  type EntryIndex,
} from '../indexing/entry-index.ts';
import type { IndexableText, TextIndex } from '../indexing/index-text.ts';
import { LONG_TEXT, readAside } from '../indexing/long-text.ts';
import { MINUTE, NotYet } from '../platform/index.ts';

interface Stored {
  /** Of the index row. It changes whenever the row or its entry's text does. */
  indexId: string;
  text: IndexableText;
  index: EntryIndex;
}

const lengthOf = (stored: Stored[]) =>
  stored.reduce((sum, { text }) => sum + text.body.length, 0);

/** Reads afresh the entries that another version indexed: a long history in a child process, between two transactions. */
export function indexUpdater(embedder: string) {
  const readAhead = new LRUCache<string, TextIndex>({
    ttl: MINUTE,
    ttlAutopurge: true,
  });
  const reading = new Map<string, Promise<void>>();

  async function read(stale: Stored[]) {
    const texts = stale.map(({ text }) => text);
    const length = lengthOf(stale);
    const indexes = await readAside({ length }, 'indexTexts', texts);
    stale.forEach(({ indexId }, at) => readAhead.set(indexId, indexes[at]));
  }

  function readOnce(patientId: string, stale: Stored[]) {
    if (!reading.has(patientId))
      reading.set(
        patientId,
        read(stale).finally(() => reading.delete(patientId)),
      );
    return reading.get(patientId)!;
  }

  return (patientId: string, stored: Stored[]) => {
    const unread = stored.filter(
      ({ indexId, index }) =>
        !isUpToDate(index, embedder) && !readAhead.has(indexId),
    );
    if (lengthOf(unread) > LONG_TEXT)
      throw new NotYet(() => readOnce(patientId, unread));
    return stored.map(({ indexId, text, index }) =>
      isUpToDate(index, embedder)
        ? index
        : extractIndex(text, embedder, index, readAhead.get(indexId)),
    );
  };
}

export type UpdateIndexes = ReturnType<typeof indexUpdater>;
