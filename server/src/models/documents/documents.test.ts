import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { fixture, pdfOf, printed } from '../fixtures/index.ts';
import { openDocuments } from './documents.ts';

const documents = openDocuments();
afterAll(documents.close);

const LETTER =
  'She was admitted with a chest infection.\nShe went home on doxycycline 100 mg daily.';
const plain = (width, height, more = {}) =>
  sharp({
    create: { width, height, channels: 3, background: 'white', ...more },
  });
const pagesOf = async (bytes) => (await documents.readDocument(bytes)).pages;

async function pdfWith(draw) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  draw(
    (text, x, y) => page.drawText(text, { x, y, size: 11, lineHeight: 14 }),
    page,
    pdf,
  );
  return pdf.save();
}

test('reads typed and scanned pages of one PDF, and names the page that it cannot read', async () => {
  const scan = await (await printed(`\n\n${LETTER}`)).jpeg().toBuffer();
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const smudge = await plain(30, 40, { noise }).jpeg().toBuffer();
  const pdf = await pdfOf('Typed page.', { scan, text: 'Fax 2 of 4' }, '', {
    scan: smudge,
  });
  expect(await documents.readDocument(pdf)).toEqual({
    pages: [
      'Typed page.',
      expect.stringContaining('doxycycline 100 mg'),
      '',
      '',
    ],
    unreadPages: [4],
  });
});

test.each([90, 180])(
  'reads a shadowed photo turned by %i degrees',
  async (angle) => {
    const shadow = await plain(500, 1500, { background: '#777' })
      .png()
      .toBuffer();
    const shaded = await (
      await printed(LETTER)
    )
      .composite([{ input: shadow, left: 400, top: 0, blend: 'multiply' }])
      .png()
      .toBuffer();
    const [text] = await pagesOf(
      await sharp(shaded).rotate(angle).jpeg().toBuffer(),
    );
    expect(text).toMatch(/chest infection.*doxycycline 100 mg/s);
  },
);

test('reads HEIC', async () => {
  expect(await pagesOf(fixture('letter.heic'))).toEqual([
    expect.stringContaining('ramipril to 10 mg'),
  ]);
});

test('keeps a test beside its value when cells wrap, typed or scanned', async () => {
  const rows = [
    ['Potassium', '6.8', 'high'],
    ['Glomerular\nfiltration', '41', 'low'],
    ['Sodium', '139', 'normal'],
    ['Creatinine', '142', 'high'],
  ];
  const pdf = await pdfWith((write) =>
    rows.forEach((cells, row) =>
      cells.forEach((cell, column) =>
        write(cell, 60 + column * 160, 700 - row * 45),
      ),
    ),
  );
  expect(await pagesOf(pdf)).toEqual([
    rows.map((cells) => cells.join(' ').replace('\n', ' ')).join('\n'),
  ]);
  const [scanned] = await pagesOf(await documents.renderPage(pdf, 1));
  expect(scanned).toMatch(/Potassium 6.8 high.*Sodium 139 normal/s);
});

test('reads what was typed into a form beside its label', async () => {
  const pdf = await pdfWith((write, page, document) => {
    write('Allergies:', 60, 700);
    write('Smoker:', 60, 660);
    const field = document.getForm().createTextField('allergies');
    field.setText('Penicillin');
    field.addToPage(page, { x: 160, y: 695, width: 150, height: 16 });
  });
  expect(await pagesOf(pdf)).toEqual(['Allergies: Penicillin\nSmoker:']);
});

test('mends a word broken over two lines, and keeps a real hyphen', async () => {
  const [text] = await pagesOf(
    await pdfOf('She takes met-\nformin and is penicillin-\nallergic.'),
  );
  expect(text).toBe('She takes metformin and is penicillin-allergic.');
});

test.each([
  ['a locked PDF', async () => fixture('locked.pdf'), /password/],
  [
    'a cut-off PDF',
    async () => (await pdfOf(LETTER)).subarray(0, 300),
    /damaged/,
  ],
  [
    'a cut-off photo',
    async () =>
      (await (await printed(LETTER)).png().toBuffer()).subarray(0, 3000),
    /damaged/,
  ],
  ['a blank photo', () => plain(800, 600).jpeg().toBuffer(), /No text/],
])('says why %s cannot be read', async (_, make, cause) => {
  await expect(documents.readDocument(await make())).rejects.toThrow(cause);
});

test.each([
  ['too_large', () => pdfOf(...Array(201).fill('Page'))],
  [
    'too_large',
    () => plain(8000, 7000).png({ compressionLevel: 1 }).toBuffer(),
  ],
  ['unsupported_type', () => plain(8, 8).gif().toBuffer()],
  ['unsupported_type', async () => Buffer.from('Plain text')],
])('refuses a file as %s before reading it', async (fault, make) => {
  await expect(documents.inspectDocument(await make())).rejects.toMatchObject({
    fault,
  });
});
