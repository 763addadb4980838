// Small files that grow enormous when they are opened.
import { deflateSync } from 'node:zlib';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type OutputFormat,
} from 'mediabunny';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { wavOf } from '../../server/src/models/fixtures/index.ts';

const MEGABYTE = 1024 * 1024;
/** One frame of silence each: 1,024 samples of AAC at 44.1 kHz, and 20 ms of Opus. */
const AAC_SILENCE = Buffer.from('fff15040017ffc01182007', 'hex');
const OPUS_SILENCE = Buffer.from('f8fffe', 'hex');
const OPUS_HEADER = Buffer.from(
  '4f707573486561640101000080bb0000000000',
  'hex',
);

const blankPng = (side: number) =>
  sharp({
    create: { width: side, height: side, channels: 4, background: 'white' },
    limitInputPixels: false,
  })
    .png()
    .toBuffer();

async function pdfDrawing(contents: Buffer, imageSide = 1) {
  const pdf = await PDFDocument.create();
  const stream = (bytes: Buffer, entries = {}) =>
    pdf.context.register(
      pdf.context.stream(deflateSync(bytes), {
        Filter: 'FlateDecode',
        ...entries,
      }),
    );
  const { node } = pdf.addPage();
  node.addContentStream(stream(contents));
  node.setXObject(
    PDFName.of('Picture'),
    stream(Buffer.alloc(Math.ceil(imageSide / 8) * imageSide), {
      Subtype: 'Image',
      Width: imageSide,
      Height: imageSide,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
    }),
  );
  return pdf.save();
}

/** The container says that each packet lasts `claimedSeconds`. */
async function opusSilence(
  format: OutputFormat,
  hours: number,
  claimedSeconds = 0.02,
) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('opus');
  output.addAudioTrack(source);
  await output.start();
  const decoderConfig = {
    codec: 'opus',
    sampleRate: 48_000,
    numberOfChannels: 1,
    description: OPUS_HEADER,
  };
  for (let at = 0; at < hours * 180_000; at++)
    await source.add(
      new EncodedPacket(
        OPUS_SILENCE,
        'key',
        at * claimedSeconds,
        claimedSeconds,
      ),
      { decoderConfig },
    );
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

export const oversizedDocuments = {
  'PNG of 400 megapixels': () => blankPng(20_000),
  'PNG of 51 megapixels': () => blankPng(7_200),
  'PDF with a picture of 3,600 megapixels': () =>
    pdfDrawing(Buffer.from('500 0 0 500 0 0 cm /Picture Do'), 60_000),
  'PDF with 50 million shapes': () =>
    pdfDrawing(Buffer.alloc(650_000_000, '1 1 9 9 re f\n')),
};

export const oversizedRecordings = {
  'AAC, 37 hours of silence': async () =>
    Buffer.alloc(60 * MEGABYTE, AAC_SILENCE),
  'WebM, 10 hours of silence': () => opusSilence(new WebMOutputFormat(), 10),
  'MP4, 10 hours of silence': () => opusSilence(new Mp4OutputFormat(), 10),
  'WebM, 2 hours that claim to be 6 minutes': () =>
    opusSilence(new WebMOutputFormat(), 2, 0.001),
  'WAV, 28 hours at 10 Hz': async () => wavOf(100_000, () => 0, 10),
};
