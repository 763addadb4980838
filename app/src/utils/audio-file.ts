import { File } from 'expo-file-system';
import type { UploadFile } from '@/services/api';
import { transit } from './transit';

export const audioFile = {
  read: async (uri: string) =>
    new File(uri).exists ? new File(uri).bytes() : undefined,
  remove(uri: string) {
    if (new File(uri).exists) new File(uri).delete();
  },
  /** A phone uploads only from a file, so the audio is in the clear for that long. */
  async lend<Result>(
    bytes: Uint8Array,
    upload: (file: UploadFile) => Promise<Result>,
  ) {
    const name = 'dictation.aac';
    const uri = transit.write(name, bytes);
    try {
      return await upload({ uri, name, type: 'audio/aac' });
    } finally {
      transit.remove(uri);
    }
  },
};
