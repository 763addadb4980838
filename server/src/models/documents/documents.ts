import { availableParallelism } from 'node:os';
import { processPool, takingTurns, type JobOptions } from '../processes.ts';
import { UnreadableFile } from '../unreadable-file.ts';
import { documentTypeOf } from './document-type.ts';
import { mendWords } from './mend-words.ts';
import type { DocumentWorker } from './worker.ts';

export interface ReadDocument {
  /** The text of each page, empty where it is blank or unread. */
  pages: string[];
  /** Counted from 1. */
  unreadPages: number[];
}

const script = new URL('worker.ts', import.meta.url);
const OCR_PROCESSES = availableParallelism() >= 4 ? 2 : 1;
/** Typed text is exact, so it gives way only to a picture that holds this much more. */
const CLEARLY_MORE = 1.25;
/** Twice what 200 full pages hold. */
const MAX_CHARACTERS = 2_000_000;

/** Trying again would only hold up other uploads for as long again. */
function refuseSlow(error: Error): never {
  if (error.name !== 'TimeoutError') throw error;
  throw new UnreadableFile(
    'too_large',
    'This file takes too long to open. Split it, or scan it, and upload that.',
  );
}

export function openDocuments() {
  // Apart, so that an upload or the viewer never waits for a scan.
  const quick = processPool<DocumentWorker>(script, {
    size: 1,
    timeoutMs: 60_000,
    restAfterMs: 30_000,
  });
  const ocr = processPool<DocumentWorker>(script, {
    size: OCR_PROCESSES,
    timeoutMs: 600_000,
    restAfterMs: 5_000,
  });

  return {
    /** Refuses a wrong type or size. A damaged file passes with no pages: reading it gives the cause. */
    async inspectDocument(bytes: Uint8Array) {
      const mimeType = await documentTypeOf(bytes);
      try {
        return {
          mimeType,
          pageCount: await quick
            .run('countPages', [bytes, mimeType])
            .catch(refuseSlow),
        };
      } catch (error) {
        if (error instanceof UnreadableFile && error.fault === 'damaged')
          return { mimeType, pageCount: 0 };
        throw error;
      }
    },

    async readDocument(
      bytes: Uint8Array,
      { onProgress, signal }: JobOptions = {},
    ): Promise<ReadDocument> {
      const type = await documentTypeOf(bytes);
      const layers = await quick
        .run('readTextLayers', [bytes, type], {
          signal,
        })
        .catch(refuseSlow);
      const pages = layers.map(({ text }) => text);
      if (pages.join('').length > MAX_CHARACTERS) {
        throw new UnreadableFile(
          'too_large',
          'This PDF holds too much text. Split it and upload the parts.',
        );
      }

      const scanned = layers.flatMap(({ needsOcr }, index) =>
        needsOcr ? [index + 1] : [],
      );
      const unreadPages: number[] = [];
      for (let done = 0; done < scanned.length; done += OCR_PROCESSES) {
        const turn = { priority: takingTurns(done), signal };
        const batch = scanned.slice(done, done + OCR_PROCESSES);
        const results = await Promise.all(
          batch.map((page) =>
            ocr.run('recognisePage', [bytes, type, page], turn),
          ),
        );
        batch.forEach((page, index) => {
          const [seen, typed] = [results[index], pages[page - 1]!];
          if (seen === undefined && !typed) unreadPages.push(page);
          if (seen && seen.length > typed.length * CLEARLY_MORE)
            pages[page - 1] = seen;
        });
        await onProgress?.((done + batch.length) / scanned.length);
      }

      if (!pages.some(Boolean)) {
        throw new UnreadableFile(
          'damaged',
          'No text could be read. Handwriting cannot be read; for a printed page, take a sharper picture in good light.',
        );
      }
      return { pages: pages.map(mendWords), unreadPages };
    },

    /** A JPEG of the page, counted from 1. */
    async renderPage(bytes: Uint8Array, page: number) {
      return quick
        .run('renderPage', [bytes, await documentTypeOf(bytes), page])
        .catch(refuseSlow);
    },

    async close() {
      await Promise.all([quick.close(), ocr.close()]);
    },
  };
}
