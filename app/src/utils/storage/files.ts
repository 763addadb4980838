import { Directory, File, Paths } from 'expo-file-system';

export const files = {
  async read(folder: string, name: string) {
    const file = new File(Paths.document, folder, name);
    return file.exists ? file.bytes() : undefined;
  },
  async write(folder: string, name: string, bytes: Uint8Array) {
    const file = new File(Paths.document, folder, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async removeFolder(folder: string) {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
};
