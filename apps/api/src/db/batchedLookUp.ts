import DataLoader from 'dataloader';

import type { Queryable } from './database';

/**
 * A look-up by key that shares one query with all the others from the same turn of the event loop.
 * `text` takes the list of keys as `$1`. Nothing is cached, so every answer is fresh.
 */
export function batchedLookUp<Row>(
  text: string,
  keyOf: (row: Row) => string,
): (db: Queryable, key: string) => Promise<Row | undefined> {
  const loaders = new WeakMap<Queryable, DataLoader<string, Row | undefined>>();

  async function findAll(db: Queryable, keys: readonly string[]): Promise<(Row | undefined)[]> {
    const found = new Map((await db.query<Row>(text, [keys])).map((row) => [keyOf(row), row]));
    return keys.map((key) => found.get(key));
  }

  return (db, key) => {
    if (!loaders.has(db)) {
      const options = { cache: false, batchScheduleFn: setImmediate };
      loaders.set(db, new DataLoader((keys) => findAll(db, keys), options));
    }
    return loaders.get(db)!.load(key);
  };
}
