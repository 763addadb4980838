import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { UnreadableFile } from '../unreadable-file.ts';
import type { DocumentType } from './document-type.ts';

/** Admits a phone's 50-megapixel photo, and bounds the memory that decoding takes. */
const MAX_MEGAPIXELS = 52;

const damaged = () => {
  throw new UnreadableFile(
    'damaged',
    'This picture is damaged or incomplete. Take it again and upload that.',
  );
};

/** Reads only the header, which sharp can do for HEIC too. */
export async function checkPhotoSize(bytes: Uint8Array) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new UnreadableFile(
      'too_large',
      `This picture has more than ${MAX_MEGAPIXELS} megapixels. Upload a smaller copy.`,
    );
  }
}

/** Turned as the camera recorded, on white. */
export async function renderPhoto(
  bytes: Uint8Array,
  type: DocumentType,
  longSide: number,
) {
  await checkPhotoSize(bytes);
  const photo =
    type === 'image/heic'
      ? await openHeic(bytes)
      : sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data, info } = await photo
    .flatten({ background: 'white' })
    .resize(longSide, longSide, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  return sharp(data, { raw: info });
}

async function openHeic(buffer: Uint8Array) {
  const { data, width, height } = await decodeHeic({ buffer }).catch(damaged);
  return sharp(data, { raw: { width, height, channels: 4 } });
}
