import type { SessionLog } from '@rackside/domain/session';

import { changesToDiscard, changesToFinish, type CheckIn } from '@/data/repositories/workouts';

import { useAccount } from './useAccount';
import { useSetRest } from './useRest';
import { useUser } from './useUser';

export type { CheckIn };

type Endings = {
  /** `at` is when the training stopped, in epoch milliseconds. */
  finish: (log: SessionLog, ending: Partial<CheckIn> & { at: number }) => Promise<void>;
  /** Deletes the session with its sets, and leaves its workout planned. */
  discard: (log: SessionLog) => Promise<void>;
};

export function useEndWorkout(): Endings {
  const { store, repositories } = useAccount();
  const user = useUser();
  const setRest = useSetRest();

  return {
    async finish(log, ending) {
      setRest(null);
      await repositories.commit(
        await store.read((reader) => changesToFinish(reader, user, log, ending)),
      );
    },
    async discard({ session }) {
      setRest(null);
      await repositories.commit(await store.read((reader) => changesToDiscard(reader, session)));
    },
  };
}
