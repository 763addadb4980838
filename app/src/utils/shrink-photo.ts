import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picked } from './pickers';
import { transit } from './transit';

/** A4 at 300 dots an inch, which is enough to read small print. */
const MAX_PIXELS = 2480 * 3508;
const HEIC_TYPE = /^image\/hei[cf]/;
const HEIC_NAME = /\.hei[cf]$/i;

/** A photo at reading size, with HEIC turned into JPEG. Other files come back as they are. */
export async function shrinkPhoto(picked: Picked): Promise<Picked> {
  if (!picked.type.startsWith('image/')) return picked;
  const context = ImageManipulator.manipulate(picked.uri);
  const original = await context.renderAsync().catch(() => undefined);
  let image = original;
  try {
    // The server reads what this device cannot, or says why not.
    if (!image) return picked;
    const scale = Math.sqrt(MAX_PIXELS / (image.width * image.height));
    if (scale < 1)
      image = await context
        .resize({ width: Math.floor(image.width * scale) })
        .renderAsync();
    else if (!HEIC_TYPE.test(picked.type)) return picked;

    // As a JPEG, a transparent page would turn black.
    const format =
      picked.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: 0.85 });
    transit.remove(picked.uri);
    return {
      uri: transit.adopt(uri),
      name: picked.name.replace(HEIC_NAME, '.jpg'),
      type: `image/${format}`,
    };
  } finally {
    // The collector does not see a bitmap's size, so a run of photos would fill the memory.
    for (const held of new Set([context, original, image])) held?.release();
  }
}
