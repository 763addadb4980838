import { ImageManipulator } from 'expo-image-manipulator';

// Android's `Image.getSize` refuses a data address.
export async function aspectRatioOf(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const ratio = image.width / image.height;
  image.release();
  context.release();
  return ratio;
}
