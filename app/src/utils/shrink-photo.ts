import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picked } from './pickers';
import { transit } from './transit';

/** A4 at 300 dots an inch, which is enough to read small print. */
const MAX_PIXELS = 2480 * 3508;
const HEIC_NAME = /\.hei[cf]$/i;

/** A photo at reading size, with HEIC turned into JPEG. Other files come back as they are. */
export async function shrinkPhoto(picked: Picked): Promise<Picked> {
  if (!picked.type.startsWith('image/')) return picked;
  const context = ImageManipulator.manipulate(picked.uri);
  // The server reads what this device cannot, or says why not.
  const original = await context.renderAsync().catch(() => undefined);
  if (!original) return picked;

  const scale = Math.sqrt(MAX_PIXELS / (original.width * original.height));
  if (scale >= 1 && !/^image\/hei[cf]/.test(picked.type)) return picked;

  const image =
    scale < 1
      ? await context
          .resize({ width: Math.floor(original.width * scale) })
          .renderAsync()
      : original;
  // As a JPEG, a transparent page would turn black.
  const format = picked.type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  transit.remove(picked.uri);
  return {
    uri: transit.adopt(uri),
    name: picked.name.replace(HEIC_NAME, '.jpg'),
    type: `image/${format}`,
  };
}
