import type { PDFiumDocument, PDFiumPage } from '@hyzyla/pdfium';
import {
  byPosition,
  joinTableRows,
  NARROWEST_CELL,
  type PlacedLine,
} from './table-rows.ts';

/** What a page holds as text, and whether a picture on it may hold more. */
export interface TextLayer {
  text: string;
  needsOcr: boolean;
}

/** The wrapper leaves out these parts of PDFium. */
type Pdfium = PDFiumPage['module'] & {
  HEAPF64: Float64Array;
  _FPDFPage_Flatten(page: number, flags: number): number;
  _FPDFText_GetUnicode(text: number, index: number): number;
  _FPDFText_GetCharOrigin(
    text: number,
    index: number,
    x: number,
    y: number,
  ): number;
};

const FLATTENED = 1;
/** A scan often carries a little real text, such as a fax header or a stamp. */
const FEW_CHARACTERS = 600;
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = /\uFFFE|\cB/g;
/** What a font without a character map turns into. */
const UNMAPPED = /[^\P{C}\s]|\uFFFD/gu;
const MOST_UNMAPPED = 0.1;

export function readTextLayer(pdf: PDFiumDocument, index: number): TextLayer {
  const page = pdf.getPage(index);
  const pdfium: Pdfium = page['module'];
  const kinds = new Set(Array.from(page.objects(), ({ type }) => type));

  const printed = placedLines(pdfium, page['pageIdx']);
  const filled = linesWithFields(pdfium, pdf, page);
  // Fields come after all their labels, so a filled form is read by position.
  const lines =
    lengthOf(filled) > lengthOf(printed) ? filled.sort(byPosition) : printed;
  const raw = joinTableRows(lines).replace(LINE_END_HYPHEN, '-\n');

  const mapped = raw.replace(UNMAPPED, '');
  if (mapped.length < raw.length * (1 - MOST_UNMAPPED))
    return { text: '', needsOcr: true };
  const text = mapped.trim();
  const hasPicture = kinds.has('image') || kinds.has('form');
  return {
    text,
    needsOcr: text
      ? hasPicture && text.length < FEW_CHARACTERS
      : kinds.size > 0,
  };
}

/** What was typed into a form's fields becomes text only once the page is flattened and reopened. Closes the page. */
function linesWithFields(
  pdfium: Pdfium,
  pdf: PDFiumDocument,
  page: PDFiumPage,
) {
  const form = pdf.initializeFormFields();
  pdfium._FORM_OnAfterLoadPage(page['pageIdx'], form);
  const outcome = pdfium._FPDFPage_Flatten(page['pageIdx'], 0);
  pdfium._FORM_OnBeforeClosePage(page['pageIdx'], form);
  pdfium._FPDF_ClosePage(page['pageIdx']);
  if (outcome !== FLATTENED) return [];

  const reopened = pdf.getPage(page.number)['pageIdx'];
  const lines = placedLines(pdfium, reopened);
  pdfium._FPDF_ClosePage(reopened);
  return lines;
}

const lengthOf = (lines: PlacedLine[]) =>
  lines.reduce((sum, { text }) => sum + text.length, 0);

function placedLines(pdfium: Pdfium, page: number) {
  const text = pdfium._FPDFText_LoadPage(page);
  const point = pdfium.wasmExports.malloc(16);
  const lines: PlacedLine[] = [];
  let line: PlacedLine | undefined;
  let previousX = 0;
  for (
    let index = 0, count = pdfium._FPDFText_CountChars(text);
    index < count;
    index++
  ) {
    const character = String.fromCodePoint(
      pdfium._FPDFText_GetUnicode(text, index),
    );
    if (character === '\r' || character === '\n') {
      line = undefined;
    } else if (character.trim()) {
      pdfium._FPDFText_GetCharOrigin(text, index, point, point + 8);
      const [x, y] = [
        pdfium.HEAPF64[point / 8]!,
        pdfium.HEAPF64[point / 8 + 1]!,
      ];
      const startsCell =
        line?.text.endsWith(' ') && x - previousX > NARROWEST_CELL;
      if (!line || startsCell) lines.push((line = { text: '', x, y }));
      line.text += character;
      previousX = x;
    } else if (line) {
      line.text += ' ';
    }
  }
  pdfium.wasmExports.free(point);
  pdfium._FPDFText_ClosePage(text);
  return lines;
}
