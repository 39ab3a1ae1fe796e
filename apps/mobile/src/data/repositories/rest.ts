import type { Rest } from '@rackside/domain/player';

import { athleteKey } from '../format';
import type { LocalStore } from '../localStore';

/** `nextUp` words the set that follows, for the notification. */
export type RunningRest = Rest & { nextUp: string };

const keyIn = ({ userId }: LocalStore): string => athleteKey(userId, 'rest');

/** The rest is kept on this device only, so that it outlives the app being killed. */
export function readRest(store: LocalStore): Promise<RunningRest | null> {
  return store.read((reader) => reader.get<RunningRest | null>(keyIn(store), null));
}

export function writeRest(store: LocalStore, rest: RunningRest | null): Promise<void> {
  return store.write(async (writer) => writer.put(keyIn(store), rest));
}
