import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';
import { t } from '@/localization';
import { dotted } from '../text';
import { PAPER } from './html';

const SIZE = 8;
const NUMBER_ROOM = 80;

/** iOS prints no CSS page margin boxes, so the footer is drawn on the finished PDF. */
export async function numberPages(bytes: Uint8Array, footer: string[]) {
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const style = {
    font,
    size: SIZE,
    lineHeight: SIZE + 2,
    y: PAPER.margin / 2,
    color: grayscale(0.35),
  };
  // A name that this font cannot spell is left out, not misspelt.
  const drawable = new Set(font.getCharacterSet());
  const whose = dotted(
    ...footer.filter((part) =>
      [...part].every((letter) => drawable.has(letter.codePointAt(0)!)),
    ),
  );

  pdf.getPages().forEach((sheet, index, sheets) => {
    const number = t('reports.pdf.page', {
      page: index + 1,
      pages: sheets.length,
    });
    const right = sheet.getWidth() - PAPER.margin;
    sheet.drawText(whose, {
      ...style,
      x: PAPER.margin,
      maxWidth: right - PAPER.margin - NUMBER_ROOM,
    });
    sheet.drawText(number, {
      ...style,
      x: right - font.widthOfTextAtSize(number, SIZE),
    });
  });
  return pdf.save({ objectsPerTick: Infinity });
}
