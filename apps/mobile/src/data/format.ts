import type { LocalStore, Writer } from './localStore';
import { StoreError } from './storeError';

/** Keys under this prefix hold work that the server lacks, and outlive signing out. */
export const UNSENT = 'unsent/';
/** Keys under this prefix hold copies of what the server has. */
export const CONFIRMED = 'athletes/';

/** Everything kept about one athlete lies under their keys, and is purged with them. */
export function athleteKey(athleteId: string, ...path: string[]): string {
  return `${CONFIRMED}${athleteId}/${path.join('/')}`;
}

export type Migration = (writer: Writer) => Promise<void>;

/** The first entry takes a store from version 1 to 2, and so on. Append; never edit. */
const MIGRATIONS: Migration[] = [];

const VERSION = 'version';

/** Brings the store to the current format, in one commit. */
export async function migrate(store: LocalStore, migrations = MIGRATIONS): Promise<void> {
  const current = migrations.length + 1;
  // Looking first keeps launch free of writes, so the app opens on a full disk.
  if ((await store.read((reader) => reader.get(VERSION, 0))) === current) return;
  await store.write(async (writer) => {
    const found = await writer.get(VERSION, current);
    if (found > current) {
      throw new StoreError(
        'A newer Rackside saved the data on this device. Update the app to open it.',
      );
    }
    for (const migration of migrations.slice(found - 1)) await migration(writer);
    writer.put(VERSION, current);
  });
}
