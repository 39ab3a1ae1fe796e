import { AppState, type AppStateStatus } from 'react-native';

import type { RestAlerts, RestNotice } from './restAlerts.types';

// A timer stands still while its device sleeps, so the deadline is looked at this often.
const CHECK_EVERY_MS = 1000;

type Watch = {
  endsAt: number;
  /** `null` when the user has turned notifications off. */
  notice: RestNotice | null;
  onOver: () => void;
};

/**
 * Raises one alert when a rest ends: a ring with the app in view, or else a notification.
 * Returns the way to call it off.
 */
export function watchRest(alerts: RestAlerts, { endsAt, notice, onOver }: Watch): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function ringAtDeadline(): void {
    const left = endsAt - Date.now();
    if (left > 0) {
      timer = setTimeout(ringAtDeadline, Math.min(left, CHECK_EVERY_MS));
    } else {
      void alerts.ring();
      onOver();
    }
  }

  // On iOS an inactive app is still in view, yet may be killed next, so it gets both.
  function follow(appState: AppStateStatus): void {
    clearTimeout(timer);
    if (Date.now() >= endsAt) return onOver();
    if (appState !== 'background') ringAtDeadline();
    if (appState === 'active') void alerts.cancel();
    else if (notice) void alerts.schedule(endsAt, notice);
  }

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    clearTimeout(timer);
    void alerts.cancel();
  };
}
