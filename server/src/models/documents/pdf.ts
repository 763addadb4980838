import { limits } from '@clinical-record/contract';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { UnreadableFile } from '../unreadable-file.ts';
import { readTextLayer, type TextLayer } from './pdf-page.ts';

/** Each use has a PDFium of its own, since one that has run out of memory would misread the next file. */
async function withPdf<T>(bytes: Uint8Array, use: (pdf: PDFiumDocument) => T) {
  const pdfium = await PDFiumLibrary.init();
  const pdf = await pdfium.loadDocument(bytes).catch(({ message }: Error) => {
    throw new UnreadableFile(
      'damaged',
      /password|security/i.test(message)
        ? 'This PDF is protected by a password. Save a copy without the password and upload that.'
        : 'This PDF is damaged or incomplete. Ask for a new copy and upload that.',
    );
  });
  const pages = pdf.getPageCount();
  if (pages > limits.documentPages) {
    throw new UnreadableFile(
      'too_large',
      `This PDF has ${pages} pages, and the limit is ${limits.documentPages}. Split it and upload the parts.`,
    );
  }
  return use(pdf);
}

export const countPdfPages = (bytes: Uint8Array) =>
  withPdf(bytes, (pdf) => pdf.getPageCount());

export const readTextLayers = (bytes: Uint8Array) =>
  withPdf(bytes, (pdf) =>
    Array.from({ length: pdf.getPageCount() }, (_, index): TextLayer => {
      try {
        return readTextLayer(pdf, index);
      } catch {
        return { text: '', needsOcr: true };
      }
    }),
  );

export const renderPdfPage = (
  bytes: Uint8Array,
  index: number,
  longSide: number,
) =>
  withPdf(bytes, async (pdf) => {
    const page = pdf.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const { data, width, height } = await page.render({
      scale: longSide / Math.max(originalWidth, originalHeight),
      render: 'bitmap',
      renderFormFields: true,
    });
    return sharp(data, { raw: { width, height, channels: 4 } });
  });
