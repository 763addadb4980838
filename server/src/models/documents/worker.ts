import sharp from 'sharp';
import workerpool from 'workerpool';
import { UnreadableFile } from '../unreadable-file.ts';
import type { DocumentType } from './document-type.ts';
import { recognise } from './ocr.ts';
import { countPdfPages, readTextLayers, renderPdfPage } from './pdf.ts';
import { checkPhotoSize, renderPhoto } from './photo.ts';

/** Pixels along the long side. For OCR that is about 220 dots an inch of A4. */
const OCR_SIZE = 2600;
const VIEWER_SIZE = 1800;

sharp.cache(false);
sharp.concurrency(1);

const render = (
  bytes: Uint8Array,
  type: DocumentType,
  page: number,
  size: number,
) =>
  type === 'application/pdf'
    ? renderPdfPage(bytes, page - 1, size)
    : renderPhoto(bytes, type, size);

const methods = {
  async countPages(bytes: Uint8Array, type: DocumentType) {
    if (type === 'application/pdf') return countPdfPages(bytes);
    await checkPhotoSize(bytes);
    return 1;
  },

  readTextLayers: (bytes: Uint8Array, type: DocumentType) =>
    type === 'application/pdf'
      ? readTextLayers(bytes)
      : [{ text: '', needsOcr: true }],

  async recognisePage(bytes: Uint8Array, type: DocumentType, page: number) {
    // One broken page of a PDF is unread; it does not cost the others.
    const image = await render(bytes, type, page, OCR_SIZE).catch((error) => {
      if (error instanceof UnreadableFile) throw error;
    });
    return image ? recognise(image) : undefined;
  },

  async renderPage(bytes: Uint8Array, type: DocumentType, page: number) {
    return (await render(bytes, type, page, VIEWER_SIZE)).jpeg().toBuffer();
  },
};
export type DocumentWorker = typeof methods;
workerpool.worker(methods);
