import { del, get, update } from 'idb-keyval';

const NONCE_BYTES = 12;
const name = 'AES-GCM';

async function loadKey(keyName: string) {
  const fresh = await crypto.subtle.generateKey({ name, length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await update<CryptoKey>(keyName, (saved) => saved ?? fresh);
  return (await get<CryptoKey>(keyName))!;
}

/** AES-256-GCM under a key that the browser will use but never reveal. */
export async function openCipher(owner: string) {
  const keyName = `key.${owner}`;
  const key = await loadKey(keyName);
  return {
    async seal(plain: Uint8Array<ArrayBuffer>) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await crypto.subtle.encrypt({ name, iv }, key, plain);
      return new Uint8Array(await new Blob([iv, sealed]).arrayBuffer());
    },
    async unseal(sealed: Uint8Array<ArrayBuffer>) {
      const iv = sealed.subarray(0, NONCE_BYTES);
      const body = sealed.subarray(NONCE_BYTES);
      return new Uint8Array(
        await crypto.subtle.decrypt({ name, iv }, key, body),
      );
    },
    destroyKey: () => del(keyName),
  };
}
