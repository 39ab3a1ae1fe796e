import { batched } from './batched';
import type { Queryable } from './database';

/** A `batched` look-up of one row by its key. `text` takes the list of keys as `$1`. */
export function batchedLookUp<Row>(
  text: string,
  keyOf: (row: Row) => string,
): (db: Queryable, key: string) => Promise<Row | undefined> {
  return batched(async (db, keys) => {
    const found = new Map((await db.query<Row>(text, [keys])).map((row) => [keyOf(row), row]));
    return keys.map((key) => found.get(key));
  });
}
