import { HEARTBEAT_MS, type RealtimeEvent } from '@rackside/domain/sync';

import type { ApiClient } from '@/services/api';

import { createAlarm, type Clock } from './clock';

/** A connection that a phone lost in a lift never says that it closed. */
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RECONNECT_MS = 1_000;
const LONGEST_RECONNECT_MS = 30_000;

/** A websocket that, once opened, reconnects until it is closed. */
export type Realtime = { open(): void; close(): void; isLive(): boolean };

type Options = {
  api: ApiClient;
  clock: Clock;
  onEvent(event: RealtimeEvent): void;
  onLost(): void;
};

export function createRealtime({ api, clock, onEvent, onLost }: Options): Realtime {
  const alarm = createAlarm(clock);
  let hangUp: (() => void) | null = null;
  let isLive = false;
  let failures = 0;

  function close(): void {
    alarm.clear();
    hangUp?.();
    hangUp = null;
    isLive = false;
  }

  function reconnect(): void {
    const wasLive = isLive;
    close();
    alarm.set(Math.min(FIRST_RECONNECT_MS * 2 ** failures++, LONGEST_RECONNECT_MS), open);
    if (wasLive) onLost();
  }

  function open(): void {
    close();
    alarm.set(SILENCE_MS, reconnect);
    hangUp = api.listen({
      onClose: reconnect,
      onEvent(event) {
        isLive = true;
        failures = 0;
        alarm.set(SILENCE_MS, reconnect);
        onEvent(event);
      },
    });
  }

  return { open, close, isLive: () => isLive };
}
