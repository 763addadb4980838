import { createRequire } from 'node:module';
import { constants, getPriority, setPriority } from 'node:os';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { textOfBlocks } from './ocr-text.ts';

/** Below this, a page is taken to be on its side, handwritten or no document at all. */
const LEGIBLE = 60;
const UPRIGHT_FOR_SURE = 75;
/** A letter or two is what Tesseract makes of any picture. */
const SOME_WORDS = /\p{L}{3}\s[\p{L}\d]/u;
const TURNS = [0, 90, 270, 180];
const BACKGROUND_SCALE = 16;
const INK = 160;
const LEAST_INK = 0.0001;

let tesseract: Promise<Worker> | undefined;

async function startTesseract() {
  // A scan can wait; a question cannot.
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
  const data = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  );
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(data),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '200',
  });
  return worker;
}

/** The page's text: empty for a blank page, and undefined for one that cannot be read. */
export async function recognise(image: Sharp) {
  const { pixels, raw } = await evenLighting(image);
  const ink = pixels.reduce((count, value) => count + Number(value < INK), 0);
  if (ink < pixels.length * LEAST_INK) return '';

  const worker = await (tesseract ??= startTesseract());
  let best = { text: '', confidence: 0 };
  for (const turn of TURNS) {
    const png = await sharp(pixels, { raw })
      .rotate(turn)
      .toColourspace('b-w')
      .png({ compressionLevel: 0 })
      .toBuffer();
    const { data } = await worker.recognize(
      png,
      { rotateAuto: true },
      { blocks: true },
    );
    const text = textOfBlocks(data.blocks ?? []);
    if (SOME_WORDS.test(text) && data.confidence > best.confidence)
      best = { text, confidence: data.confidence };
    if (best.confidence >= UPRIGHT_FOR_SURE) break;
  }
  return best.confidence >= LEGIBLE ? best.text : undefined;
}

/** Dividing a photo by its own blur takes out shadows, which otherwise swallow whole lines. */
async function evenLighting(image: Sharp) {
  const { data, info } = await image
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 as const };
  const small = await sharp(data, { raw })
    .resize(Math.ceil(raw.width / BACKGROUND_SCALE))
    .blur(2)
    .png()
    .toBuffer();
  const background = await sharp(small)
    .resize(raw.width, raw.height, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const pixels = new Uint8ClampedArray(data).map(
    (value, index) => (255 * value) / (background[index] || 1),
  );
  return { pixels, raw };
}
