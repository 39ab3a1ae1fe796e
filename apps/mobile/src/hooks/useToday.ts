import { localDay, type Day } from '@rackside/domain/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 30_000;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The local day, which moves on at midnight and when the app comes back. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => localDay(new Date()));
}
