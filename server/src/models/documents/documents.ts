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

export function openDocuments() {
  // Apart, so that an upload or the viewer never waits for a scan.
  const quick = processPool<DocumentWorker>(script, {
    size: 1,
    timeoutMs: 60_000,
    restAfterMs: 30_000,
  });
  const ocr = processPool<DocumentWorker>(script, {
    size: OCR_PROCESSES,
    timeoutMs: 300_000,
    restAfterMs: 5_000,
  });

  return {
    /** Refuses a wrong type or size. A damaged file passes with no pages: reading it gives the cause. */
    async inspectDocument(bytes: Uint8Array) {
      const mimeType = await documentTypeOf(bytes);
      try {
        if (mimeType === 'application/pdf') {
          return {
            mimeType,
            pageCount: await quick.run('countPdfPages', [bytes]),
          };
        }
        await quick.run('checkPhotoSize', [bytes]);
        return { mimeType, pageCount: 1 };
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
      const layers =
        type === 'application/pdf'
          ? await quick.run('readTextLayers', [bytes], { signal })
          : [{ text: '', needsOcr: true }];
      const pages = layers.map(({ text }) => text);
      const scanned = layers.flatMap(({ needsOcr }, index) =>
        needsOcr ? [index + 1] : [],
      );
      const unreadPages: number[] = [];
      let done = 0;

      await Promise.all(
        scanned.map(async (page, position) => {
          const seen = await ocr
            .run('recognisePage', [bytes, type, page], {
              priority: takingTurns(position),
              signal,
            })
            .catch((error) => {
              if (layers.length === 1 || signal?.aborted) throw error;
            });
          const typed = pages[page - 1]!;
          if (seen === undefined && !typed) unreadPages.push(page);
          // Typed text is exact, so it gives way only where the picture holds clearly more.
          if (seen && seen.length > typed.length * 1.25) pages[page - 1] = seen;
          await onProgress?.(++done / scanned.length);
        }),
      );

      if (!pages.some(Boolean)) {
        throw new UnreadableFile(
          'damaged',
          'No text could be read. Handwriting cannot be read; for a printed page, take a sharper picture in good light.',
        );
      }
      return {
        pages: pages.map(mendWords),
        unreadPages: unreadPages.sort((a, b) => a - b),
      };
    },

    /** A JPEG of the page, counted from 1. */
    async renderPage(bytes: Uint8Array, page: number) {
      return quick.run('renderPage', [
        bytes,
        await documentTypeOf(bytes),
        page,
      ]);
    },

    async close() {
      await Promise.all([quick.close(), ocr.close()]);
    },
  };
}
