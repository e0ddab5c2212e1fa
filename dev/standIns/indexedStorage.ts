import type { KeyValueStorage } from '@/db/types';

/**
 * Storage in IndexedDB, for ledgers that outgrow localStorage.
 * The benchmark sends this function into a page to fill it, so it uses nothing outside itself.
 */
export function createIndexedStorage(): KeyValueStorage {
  const opened = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('evendraw');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function transact<Result>(
    mode: IDBTransactionMode,
    ask: (values: IDBObjectStore) => IDBRequest<Result>[],
  ): Promise<Result[]> {
    const transaction = (await opened).transaction('values', mode);
    const requests = ask(transaction.objectStore('values'));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  const read = (keys: readonly string[]): Promise<(string | undefined)[]> =>
    transact('readonly', (values) => keys.map((key) => values.get(key)));
  const multiSet = async (pairs: [string, string][]): Promise<void> =>
    void (await transact('readwrite', (values) => pairs.map(([key, value]) => values.put(value, key))));

  return {
    getAllKeys: async () =>
      (await transact('readonly', (values) => [values.getAllKeys()])).flat().map(String),
    getItem: async (key) => (await read([key]))[0] ?? null,
    multiGet: (keys) => read(keys).then((found) => keys.map((key, index) => [key, found[index] ?? null])),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove: async (keys) =>
      void (await transact('readwrite', (values) => keys.map((key) => values.delete(key)))),
  };
}
