import { createStore, promisifyRequest } from 'idb-keyval';

import type { KeyValueAccess, KeyValueStore } from './keyValue.types';

function accessTo(values: IDBObjectStore): KeyValueAccess {
  return {
    get: async (key) => (await promisifyRequest<string | undefined>(values.get(key))) ?? null,
    set: async (key, value) => void (await promisifyRequest(values.put(value, key))),
    remove: (key) => promisifyRequest(values.delete(key)),
    keys: async () => (await promisifyRequest(values.getAllKeys())).map(String),
  };
}

/** IndexedDB runs one read-write transaction at a time across all tabs, so that is the lock. */
export function createBrowserKeyValue(): KeyValueStore {
  const inTransaction = createStore('rackside', 'values');
  const tabs = new BroadcastChannel('rackside');
  return {
    exclusively: (work) =>
      inTransaction('readwrite', async (values) => {
        const committed = promisifyRequest(values.transaction);
        const [result] = await Promise.all([work(accessTo(values)), committed]);
        return result;
      }),
    announce: (topics) => tabs.postMessage(topics),
    onAnnouncement(listener) {
      const onMessage = (event: MessageEvent<string[]>): void => listener(event.data);
      tabs.addEventListener('message', onMessage);
      return () => tabs.removeEventListener('message', onMessage);
    },
  };
}
