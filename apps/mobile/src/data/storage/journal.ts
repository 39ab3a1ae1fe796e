import type { KeyValueAccess } from '@/services/keyValue';

/** New values by key. `null` removes the key. */
export type Writes = Map<string, string | null>;

const JOURNAL = 'journal';

async function carryOut(storage: KeyValueAccess, writes: Writes): Promise<void> {
  for (const [key, value] of writes) {
    await (value === null ? storage.remove(key) : storage.set(key, value));
  }
}

/** The commit that a crash or a full disk interrupted. It counts as made. */
export async function readJournal(storage: KeyValueAccess): Promise<Writes> {
  return new Map(JSON.parse((await storage.get(JOURNAL)) ?? '[]'));
}

export async function completeJournal(storage: KeyValueAccess, writes: Writes): Promise<void> {
  if (writes.size === 0) return;
  await carryOut(storage, writes);
  await storage.remove(JOURNAL);
}

/** Makes all of the writes or none, which AsyncStorage on iOS does not do by itself. */
export async function commitWrites(storage: KeyValueAccess, writes: Writes): Promise<void> {
  if (writes.size <= 1) return carryOut(storage, writes);
  await storage.set(JOURNAL, JSON.stringify([...writes]));
  await completeJournal(storage, writes);
}
