import type { DraftContent } from '@clinical-record/contract';
import { createStore } from 'zustand';
import { openVault, type Vault } from '@/utils/storage/vault';

export type Dictation = {
  id: string;
  patientId: string;
  recordedAt: string;
  seconds?: number;
  /** Where the recorder writes, until the audio has moved into the vault. */
  looseFile?: string;
  /** Why the server would not take it. It then waits for Retry. */
  failure?: string;
};

/** Text that the server does not have yet, and the text that it replaces. */
type DraftEdit = { base: DraftContent; mine: DraftContent };

async function openShelf<Value>(vault: Vault, name: string) {
  type Items = Record<string, Value>;
  const saved = await vault.readItem<Items>(name);
  const store = createStore<Items>(() => saved ?? {});
  const replace = (items: Items) => {
    store.setState(items, true);
    return vault.writeItem(name, items);
  };
  return {
    ...store,
    put: (id: string, value: Value) =>
      replace({ ...store.getState(), [id]: value }),
    remove(id: string) {
      const items = { ...store.getState() };
      delete items[id];
      return replace(items);
    },
  };
}

/** One person's state on this device. It outlives an expired sign-in. */
export async function openAccount(userId: string) {
  const vault = await openVault(userId);
  return {
    vault,
    dictations: await openShelf<Dictation>(vault, 'dictations'),
    draftEdits: await openShelf<DraftEdit>(vault, 'draft-edits'),
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
