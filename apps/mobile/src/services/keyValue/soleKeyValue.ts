import { createTurns } from '../turns';
import type { KeyValueAccess, KeyValueStore } from './keyValue.types';

/** For storage that only one process uses: a queue keeps order, and there are no tabs to tell. */
export function soleKeyValue(storage: KeyValueAccess): KeyValueStore {
  const inTurn = createTurns();
  return {
    exclusively: (work) => inTurn(() => work(storage)),
    announce: () => {},
    onAnnouncement: () => () => {},
  };
}
