import { File, Paths } from 'expo-file-system';
import type { UploadFile } from '@/services/api';

export const audioFile = {
  read: async (uri: string) =>
    new File(uri).exists ? new File(uri).bytes() : undefined,
  remove(uri: string) {
    if (new File(uri).exists) new File(uri).delete();
  },
  /** A phone uploads only from a file, so the audio is in the clear for that long. */
  async lend<Result>(
    name: string,
    bytes: Uint8Array,
    upload: (file: UploadFile) => Promise<Result>,
  ) {
    const file = new File(Paths.cache, `${name}.aac`);
    file.create({ overwrite: true });
    file.write(bytes);
    try {
      return await upload({
        uri: file.uri,
        name: file.name,
        type: 'audio/aac',
      });
    } finally {
      file.delete();
    }
  },
};
