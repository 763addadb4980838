import { createStore } from 'zustand';
import type { Vault } from '@/utils/storage/vault';

/** Work that the server lacks. Each item is stored by itself, so no tab overwrites another's. */
export async function openShelf<Value>(vault: Vault, shelf: string) {
  const prefix = `${shelf}/`;
  const store = createStore<Record<string, Value>>(() => ({}));

  function show(id: string, value?: Value) {
    const items = { ...store.getState() };
    if (value === undefined) delete items[id];
    else items[id] = value;
    store.setState(items, true);
  }

  async function load(name: string) {
    if (name.startsWith(prefix))
      show(name.slice(prefix.length), await vault.readItem<Value>(name));
  }

  vault.onChangeElsewhere(load);
  for (const name of await vault.itemNames()) await load(name);

  return {
    ...store,
    put(id: string, value: Value) {
      show(id, value);
      return vault.writeItem(prefix + id, value);
    },
    remove(id: string) {
      show(id);
      return vault.removeItem(prefix + id);
    },
  };
}
