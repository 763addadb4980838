import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';
import { secrets } from './secrets';

const keyName = (owner: string) => `key.${owner}`;

async function loadKey(owner: string) {
  const saved = await secrets.get(keyName(owner));
  if (saved) return AESEncryptionKey.import(saved, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.set(keyName(owner), await key.encoded('hex'));
  return key;
}

/** AES-256-GCM under the owner's own key, which stays in the keychain. */
export async function openCipher(owner: string) {
  const key = await loadKey(owner);
  return {
    seal: async (plain: Uint8Array) =>
      (await aesEncryptAsync(plain, key)).combined(),
    unseal: (sealed: Uint8Array) =>
      aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
    destroyKey: () => secrets.remove(keyName(owner)),
  };
}
