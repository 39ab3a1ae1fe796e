import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useFirstPull } from './useFirstPull';

/** `unreachable` means that the device has no copy yet and cannot get one just now. */
export type ClientAccess = 'loading' | 'ready' | 'unreachable' | 'noAccess';

/** Pulls a client's data and keeps up with it while mounted. One's own id is always `ready`. */
export function useFollowClient(athleteId: string): ClientAccess {
  const { sync, userId } = useAccount();
  const hasCopy = useFirstPull(athleteId);
  const online = useStore(sync.state, (state) => state.online);
  const lastPull = useStore(sync.state, (state) => state.pulls[athleteId]);
  const isOwn = athleteId === userId;

  useEffect(() => (isOwn ? undefined : sync.follow(athleteId)), [sync, athleteId, isOwn]);

  if (lastPull === 'forbidden') return 'noAccess';
  if (isOwn || hasCopy) return 'ready';
  const isCutOff = online === false || lastPull === 'failed';
  return hasCopy === false && isCutOff ? 'unreachable' : 'loading';
}
