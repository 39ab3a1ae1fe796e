import type { KeyValueAccess, KeyValueStore } from '@/services/keyValue';

import { withLargeValues } from './storage/largeValues';
import { editDocuments, readDocuments, type Editor, type Reader } from './storage/transaction';
import type { Topic } from './topics';

export type { Reader };
export type Writer = Editor & { touch(...topics: Topic[]): void };

type Listener = (topics: ReadonlySet<Topic>) => unknown;

/** One user's documents on this device. The `work` of a read or write may await nothing else. */
export type LocalStore = {
  userId: string;
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** Resolves once the write is stored and its listeners have caught up. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** Hears which topics each write touched, in this tab or another. */
  subscribe(listener: Listener): () => void;
  /** Refuses later writes, so that a late answer cannot bring back what signing out cleared. */
  close(): void;
};

function within(prefix: string, storage: KeyValueAccess): KeyValueAccess {
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys: async () =>
      (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function createLocalStore(keyValue: KeyValueStore, userId: string): LocalStore {
  const listeners = new Set<Listener>();
  const notify = (topics: Set<Topic>) => Promise.all([...listeners].map((hear) => hear(topics)));
  const stopHearingTabs = keyValue.onAnnouncement((topics) => notify(new Set(topics)));
  const withStorage = <T>(work: (storage: KeyValueAccess) => Promise<T>): Promise<T> =>
    keyValue.exclusively((storage) => work(withLargeValues(within(`${userId}/`, storage))));
  let closed = false;

  return {
    userId,

    read: (work) => withStorage((storage) => readDocuments(storage, work)),

    async write(work) {
      if (closed) throw new Error('This account is signed out');
      const touched = new Set<Topic>();
      const touch = (...topics: Topic[]): void => topics.forEach((topic) => touched.add(topic));
      try {
        return await withStorage((storage) =>
          editDocuments(storage, (editor) => work({ ...editor, touch })),
        );
      } finally {
        // Also after a failure, since a commit counts from the moment its journal is stored.
        if (touched.size > 0) {
          keyValue.announce([...touched]);
          await notify(touched);
        }
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    close() {
      closed = true;
      listeners.clear();
      stopHearingTabs();
    },
  };
}
