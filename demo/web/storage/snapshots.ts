import {PHONE_NAME} from '../address';

const STORE = 'snapshots';

/** A whole database, as it stood after write number `writes`. */
interface Snapshot {
  bytes: Uint8Array;
  writes: number;
}

const opened = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open(`planter-tracker/${PHONE_NAME}`);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function ask<Result>(
  question: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await opened).transaction(STORE, 'readwrite');
  const request = question(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export const snapshots = {
  get: (fileName: string): Promise<Snapshot | undefined> =>
    ask(store => store.get(fileName)),
  put: (fileName: string, snapshot: Snapshot): Promise<unknown> =>
    ask(store => store.put(snapshot, fileName)),
  remove: (fileName: string): Promise<void> =>
    ask(store => store.delete(fileName)),
  clear: (): Promise<void> => ask(store => store.clear()),
};
