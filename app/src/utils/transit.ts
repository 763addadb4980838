import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { randomUUID } from 'expo-crypto';

const root = () => new Directory(Paths.cache, 'transit');
// Where expo-print and expo-image-manipulator write.
const LIBRARY_FOLDERS = ['Print', 'ImageManipulator'];

function newFile(name: string) {
  const folder = new Directory(root(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

/**
 * Files that must lie in the clear for a moment, on their way in or out. They
 * share a folder, so that whatever a crash leaves behind is swept at launch.
 */
export const transit = {
  write(name: string, bytes: Uint8Array) {
    const file = newFile(name);
    file.create();
    file.write(bytes);
    return file.uri;
  },
  /** Takes charge of a picker's copy. The user's own file stays where it is. */
  adopt(uri: string) {
    const isCopy = Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
    if (!isCopy) return uri;
    const file = newFile('upload');
    new File(uri).moveSync(file);
    return file.uri;
  },
  remove(uri: string) {
    if (!uri.startsWith(root().uri)) return;
    const folder = new File(uri).parentDirectory;
    if (folder.exists) folder.delete();
  },
  sweep() {
    for (const folder of [
      root(),
      ...LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name)),
    ]) {
      if (folder.exists) folder.delete();
    }
  },
};
