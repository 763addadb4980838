import AsyncStorage from '@react-native-async-storage/async-storage';
import { openCipher } from './cipher';
import { files } from './files';
import { onChangeElsewhere } from './other-tabs';

export const encodeJson = (value: unknown) =>
  new TextEncoder().encode(JSON.stringify(value));
export const decodeJson = (bytes: Uint8Array): unknown =>
  JSON.parse(new TextDecoder().decode(bytes));

export const toBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
const fromBase64 = (text: string) =>
  Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));

/**
 * All that one account keeps on the device, encrypted under its own key. Small
 * items go to AsyncStorage and large ones to files.
 */
export async function openVault(owner: string) {
  const cipher = await openCipher(owner);
  const root = `vault/${owner}`;
  let lastStep: Promise<unknown> = Promise.resolve();
  let destroyed = false;

  /** Keeps steps in order, so an old value never lands on a new one or after a wipe. */
  function inTurn<Result>(step: () => Promise<Result>) {
    const result = lastStep.then(() => (destroyed ? undefined : step()));
    lastStep = result.catch(() => undefined);
    return result;
  }

  // A backup restored to another phone holds the data but not its key.
  const unsealOrSkip = (sealed: Uint8Array) =>
    cipher.unseal(sealed).catch(() => undefined);

  const nameOf = (key: string) =>
    key.startsWith(`${root}/`) ? [key.slice(root.length + 1)] : [];
  const itemNames = async () =>
    (await AsyncStorage.getAllKeys()).flatMap(nameOf);

  return {
    itemNames,
    onChangeElsewhere: (listener: (name: string) => void) =>
      onChangeElsewhere((key) => nameOf(key).forEach(listener)),
    readItem: <Value>(name: string) =>
      inTurn(async () => {
        const saved = await AsyncStorage.getItem(`${root}/${name}`);
        const plain = saved ? await unsealOrSkip(fromBase64(saved)) : undefined;
        return plain && (decodeJson(plain) as Value);
      }),
    writeItem: (name: string, value: unknown) =>
      inTurn(async () =>
        AsyncStorage.setItem(
          `${root}/${name}`,
          toBase64(await cipher.seal(encodeJson(value))),
        ),
      ),
    removeItem: (name: string) =>
      inTurn(() => AsyncStorage.removeItem(`${root}/${name}`)),
    readFile: (folder: string, name: string) =>
      inTurn(async () => {
        const sealed = await files.read(`${root}/${folder}`, name);
        return sealed && unsealOrSkip(sealed);
      }),
    writeFile: (folder: string, name: string, bytes: Uint8Array) =>
      inTurn(async () =>
        files.write(`${root}/${folder}`, name, await cipher.seal(bytes)),
      ),
    removeFolder: (folder: string) =>
      inTurn(() => files.removeFolder(`${root}/${folder}`)),
    destroy: () =>
      inTurn(async () => {
        destroyed = true;
        await cipher.destroyKey();
        await files.removeFolder(root);
        const names = await itemNames();
        await AsyncStorage.multiRemove(names.map((name) => `${root}/${name}`));
      }),
  };
}

export type Vault = Awaited<ReturnType<typeof openVault>>;
