import { pick, types } from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { t } from '@/localization';
import type { UploadFile } from '@/services/api';
import { formatInstant, localNow } from './dates';
import { unlessCancelled } from './hand-over';
import { transit } from './transit';

export type Picked = { uri: string; name: string; type: string; size?: number };

const MOST_PHOTOS = 20;

function photosOf({ assets = [], errorCode }: ImagePickerResponse): Picked[] {
  if (errorCode) throw new Error(errorCode);
  // The picker's own names are random, and would become the entries' titles.
  const name = t('documents.photoName', { time: formatInstant(localNow()) });
  return assets.map(({ uri, type = 'image/jpeg', fileSize }, index) => ({
    uri: transit.adopt(uri!),
    name: assets.length > 1 ? `${name} (${index + 1})` : name,
    type,
    size: fileSize,
  }));
}

/** Each gives no files when the user backs out, and throws when it may not be used. */
export const pickers = {
  async file(): Promise<Picked[]> {
    const files = await pick({
      type: [types.pdf, types.images],
      allowMultiSelection: true,
    }).catch(unlessCancelled);
    return files.map(({ uri, name, type, size }) => ({
      uri: transit.adopt(uri),
      name: name ?? t('record.kind.document'),
      type: type ?? 'application/octet-stream',
      size: size ?? undefined,
    }));
  },
  camera: async () =>
    photosOf(await launchCamera({ mediaType: 'photo', saveToPhotos: false })),
  photos: async () =>
    photosOf(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: MOST_PHOTOS,
      }),
    ),
};

export const toUpload = async ({
  uri,
  name,
  type,
}: Picked): Promise<UploadFile> => ({ uri, name, type });
