import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { transit } from './transit';

export type Outgoing = { name: string; mimeType: string; bytes: Uint8Array };

// Android's share sheet returns before the chosen app has read the file.
const ANDROID_READING_MS = 60_000;

/** Backing out of the system's file picker is not a failure. */
export function unlessCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
    return [];
  throw error;
}

/** Saves a file where the user chooses, and keeps no copy. */
export async function saveFile({ name, mimeType, bytes }: Outgoing) {
  const uri = transit.write(name, bytes);
  try {
    const [saved] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType,
      copy: true,
    }).catch(unlessCancelled);
    if (saved?.error) throw new Error(saved.error);
  } finally {
    transit.remove(uri);
  }
}

export async function shareFile({ name, mimeType, bytes }: Outgoing) {
  const uri = transit.write(name, bytes);
  try {
    await shareAsync(uri, { mimeType });
  } finally {
    setTimeout(
      () => transit.remove(uri),
      Platform.OS === 'android' ? ANDROID_READING_MS : 0,
    );
  }
}
