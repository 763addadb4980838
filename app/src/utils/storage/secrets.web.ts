import { del, get, set } from 'idb-keyval';
import { openCipher } from './cipher.web';

export const secrets = {
  async get(name: string) {
    const sealed = await get<Uint8Array<ArrayBuffer>>(name);
    if (!sealed) return null;
    const cipher = await openCipher(name);
    return new TextDecoder().decode(await cipher.unseal(sealed));
  },
  async set(name: string, value: string) {
    const cipher = await openCipher(name);
    await set(name, await cipher.seal(new TextEncoder().encode(value)));
  },
  async remove(name: string) {
    await del(name);
    await (await openCipher(name)).destroyKey();
  },
};
