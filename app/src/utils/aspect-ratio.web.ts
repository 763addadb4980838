import { Image } from 'react-native';

export const aspectRatioOf = (uri: string) =>
  new Promise<number>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );
