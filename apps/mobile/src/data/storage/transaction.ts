import type { KeyValueAccess } from '@/services/keyValue';

import { commitWrites, completeJournal, readJournal, type Writes } from './journal';

export type Reader = {
  /** The JSON document under `key`, or `empty` if there is none. */
  get<T>(key: string, empty: T): Promise<T>;
};

export type Editor = Reader & {
  put(key: string, document: unknown): void;
  remove(key: string): void;
  removeUnder(prefix: string): Promise<void>;
};

type Documents = Map<string, unknown>;

/** Parses each document once, however often it is asked for. */
function readerOf(storage: KeyValueAccess, documents: Documents, journal?: Writes): Reader {
  return {
    async get<T>(key: string, empty: T) {
      if (!documents.has(key)) {
        const text = journal?.has(key) ? journal.get(key) : await storage.get(key);
        documents.set(key, JSON.parse(text ?? 'null'));
      }
      return (documents.get(key) as T | null) ?? empty;
    },
  };
}

/** Writes nothing, so everything stays readable on a full disk. */
export async function readDocuments<T>(
  storage: KeyValueAccess,
  work: (reader: Reader) => Promise<T>,
): Promise<T> {
  return work(readerOf(storage, new Map(), await readJournal(storage)));
}

/** Stores everything that `work` changed in one step, or nothing if it throws. */
export async function editDocuments<T>(
  storage: KeyValueAccess,
  work: (editor: Editor) => Promise<T>,
): Promise<T> {
  await completeJournal(storage, await readJournal(storage));

  const documents: Documents = new Map();
  const changed = new Set<string>();
  const put = (key: string, document: unknown): void => {
    documents.set(key, document);
    changed.add(key);
  };
  const result = await work({
    ...readerOf(storage, documents),
    put,
    remove: (key) => put(key, null),
    async removeUnder(prefix) {
      const keys = [...(await storage.keys()), ...changed];
      keys.filter((key) => key.startsWith(prefix)).forEach((key) => put(key, null));
    },
  });

  const textOf = (document: unknown) => (document === null ? null : JSON.stringify(document));
  await commitWrites(
    storage,
    new Map([...changed].map((key) => [key, textOf(documents.get(key))])),
  );
  return result;
}
