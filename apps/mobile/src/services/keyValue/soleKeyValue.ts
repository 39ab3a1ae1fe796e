import type { KeyValueAccess, KeyValueStore } from './keyValue.types';

/** For storage that only one process uses: a queue keeps order, and there are no tabs to tell. */
export function soleKeyValue(storage: KeyValueAccess): KeyValueStore {
  let queue: Promise<unknown> = Promise.resolve();
  return {
    exclusively(work) {
      const result = queue.then(() => work(storage));
      queue = Promise.allSettled([result]);
      return result;
    },
    announce: () => {},
    onAnnouncement: () => () => {},
  };
}
