import DataLoader from 'dataloader';

import type { Queryable } from './database';

const OPTIONS = { cache: false, maxBatchSize: 64, batchScheduleFn: setImmediate };

/**
 * Makes the calls from one turn of the event loop share a round trip, which costs more than most
 * statements do. `runAll` answers its inputs in order. Nothing is cached.
 */
export function batched<Input, Output>(
  runAll: (db: Queryable, inputs: readonly Input[]) => Promise<Output[]>,
): (db: Queryable, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Queryable, DataLoader<Input, Output>>();
  return (db, input) => {
    const loader = loaders.get(db) ?? new DataLoader((inputs) => runAll(db, inputs), OPTIONS);
    loaders.set(db, loader);
    return loader.load(input);
  };
}
