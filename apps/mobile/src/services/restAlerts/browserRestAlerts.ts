import { Asset } from 'expo-asset';

import chime from '../../../assets/sounds/rest_over.wav';
import type { RestAlerts } from './restAlerts.types';

/** A hidden tab keeps its timers and its sound, so it rings where a phone would notify. */
export function createBrowserRestAlerts(): RestAlerts {
  // Fetched at once, since the gym may have no connection.
  const audio = new Audio(Asset.fromModule(chime).uri);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ring(): Promise<void> {
    // A browser refuses both until the page has been touched, as after a reload.
    if (!navigator.userActivation.hasBeenActive) return;
    navigator.vibrate?.([300, 150, 300]);
    await audio.play();
  }

  return {
    ring,
    prepare: async () => {},
    async schedule(at) {
      clearTimeout(timer);
      timer = setTimeout(ring, at - Date.now());
    },
    cancel: async () => clearTimeout(timer),
  };
}
