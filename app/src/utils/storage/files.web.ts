import { delMany, get, keys, set } from 'idb-keyval';

export const files = {
  read: (folder: string, name: string) => get<Uint8Array>(`${folder}/${name}`),
  write: (folder: string, name: string, bytes: Uint8Array) =>
    set(`${folder}/${name}`, bytes),
  async removeFolder(folder: string) {
    const paths = await keys<string>();
    await delMany(paths.filter((path) => path.startsWith(`${folder}/`)));
  },
};
