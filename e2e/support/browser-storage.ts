import type { Page } from '@playwright/test';

/** All that the page keeps, by name. Bytes are read as text, as a snooper would read them. */
export const readStorage = (page: Page) =>
  page.evaluate(async () => {
    const finished = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    async function asText(value: unknown) {
      if (value instanceof Blob) return value.text();
      return value instanceof ArrayBuffer || ArrayBuffer.isView(value)
        ? new TextDecoder().decode(value as ArrayBuffer)
        : JSON.stringify(value);
    }
    function fromBase64(text: string) {
      try {
        return atob(text);
      } catch {
        return text;
      }
    }

    const kept: Record<string, string> = {};
    for (const storage of [localStorage, sessionStorage])
      for (const [name, text] of Object.entries(storage))
        kept[name] = `${text}\n${fromBase64(text)}`;

    for (const { name } of await indexedDB.databases()) {
      const database = await finished(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([
          finished(store.getAllKeys()),
          finished(store.getAll()),
        ]);
        for (const [index, key] of keys.entries())
          kept[String(key)] = await asText(values[index]);
      }
      database.close();
    }
    return kept;
  });
