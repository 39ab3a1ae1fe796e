import type { RealtimeEvent } from '@rackside/domain/sync';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalStore } from '@/data/localStore';
import { discardItem, queueAgain } from '@/data/outbox/outcomes';
import { OUTBOX_TOPIC, topicOf } from '@/data/topics';
import { ApiError, unreachable, type ApiClient } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';

import { createAlarm, type Clock } from './clock';
import { oneAtATime } from './oneAtATime';
import { pullAthlete } from './pull';
import { pushBatch, retryDelay } from './push';
import { createRealtime } from './realtime';

const POLL_MS = 5_000;
/** A wake-up is lost if its server dies just after the commit, so a live socket is checked too. */
const LIVE_POLL_MS = 60_000;

type PullOutcome = 'pulled' | 'forbidden' | 'failed';

type SyncState = {
  /** `null` until the device has said. */
  online: boolean | null;
  /** How the latest pull of each athlete ended. */
  pulls: Record<string, PullOutcome | undefined>;
};

export type SyncEngine = {
  state: StoreApi<SyncState>;
  /** Sends what is pending now, whatever the back-off says. Rejects if that fails. */
  flush(): Promise<void>;
  /** Pulls the user and the followed clients. A failure is left to the next poll. */
  refresh(): Promise<void>;
  /** Keeps a client's data up to date until the returned function is called. */
  follow(athleteId: string): () => void;
  /** Queues the failed items again, and the rejected one with this id. */
  retry(itemId?: string): Promise<void>;
  discard(itemId: string): Promise<void>;
  onEvent(listener: (event: RealtimeEvent) => void): () => void;
  stop(): void;
};

type Options = {
  store: LocalStore;
  api: ApiClient;
  connectivity: Connectivity;
  clock: Clock;
  /** Hears of trouble on the device itself, such as a full disk. */
  onFailure(error: unknown): void;
};

/** Decides when to push and when to pull, from now until it is stopped. */
export function startSync({ store, api, connectivity, clock, onFailure }: Options): SyncEngine {
  const state = createStore<SyncState>(() => ({ online: null, pulls: {} }));
  const backOff = createAlarm(clock);
  const poll = createAlarm(clock);
  const listeners = new Set<(event: RealtimeEvent) => void>();
  /** Holds a client once for each screen that shows them. */
  const followed = [store.userId];
  const due = new Set<string>();
  let pushFailures = 0;
  let isStopped = false;

  const isOnline = (): boolean => !isStopped && state.getState().online !== false;

  /** The network's failures are routine, and show as the pending count. */
  function report(error: unknown): void {
    if (!isStopped && !(error instanceof ApiError)) onFailure(error);
  }

  function notePull(athleteId: string, outcome: PullOutcome | undefined): void {
    state.setState(({ pulls }) => ({ pulls: { ...pulls, [athleteId]: outcome } }));
  }

  const pullDue = oneAtATime(async () => {
    for (const athleteId of [...due]) {
      if (!isOnline()) return;
      due.delete(athleteId);
      try {
        notePull(athleteId, await pullAthlete({ store, api, clock }, athleteId));
      } catch (error) {
        if (state.getState().pulls[athleteId] !== 'failed') report(error);
        notePull(athleteId, 'failed');
        due.add(athleteId);
      }
    }
    const isCovered = realtime.isLive() && due.size === 0;
    if (isOnline()) poll.set(isCovered ? LIVE_POLL_MS : POLL_MS, refresh);
  });

  function pull(athleteIds: string[]): Promise<void> {
    athleteIds.forEach((id) => due.add(id));
    return due.size > 0 ? pullDue() : Promise.resolve();
  }

  function refresh(): Promise<void> {
    return pull(followed);
  }

  const flush = oneAtATime(async () => {
    if (!isOnline()) throw unreachable();
    backOff.clear();
    try {
      for (;;) {
        const toPull = await pushBatch({ store, api, isOnline });
        pushFailures = 0;
        if (!toPull) return;
        void pull(toPull);
      }
    } catch (error) {
      if (pushFailures === 0) report(error);
      if (isOnline()) backOff.set(retryDelay(++pushFailures), push);
      throw error;
    }
  });

  /** A failure has set the back-off, which is all that there is to do about it. */
  const push = oneAtATime(async (): Promise<void> => {
    if (!backOff.isSet()) await Promise.allSettled([flush()]);
  });

  async function retry(itemId?: string): Promise<void> {
    await store
      .write((writer) =>
        queueAgain(writer, (item) => item.state === 'failed' || item.id === itemId),
      )
      .catch(report);
    pushFailures = 0;
    backOff.clear();
    await push();
  }

  function catchUp(): void {
    void retry();
    void refresh();
  }

  const realtime = createRealtime({
    api,
    clock,
    onLost: refresh,
    onEvent(event) {
      if (event.type === 'ready') catchUp();
      if (event.type === 'changed') void pull(followed.filter((id) => id === event.athleteId));
      listeners.forEach((listener) => listener(event));
    },
  });

  function rest(): void {
    backOff.clear();
    poll.clear();
    realtime.close();
  }

  const subscriptions = [
    store.subscribe((topics) => {
      if (topics.has(OUTBOX_TOPIC)) void push();
      if (topics.has(topicOf(store.userId, 'coachLinks'))) void refresh();
    }),
    connectivity.subscribe((online) => {
      if (online === state.getState().online) return;
      state.setState({ online });
      if (!online) return rest();
      realtime.open();
      catchUp();
    }),
  ];

  return {
    state,
    refresh,
    retry,
    async flush() {
      await store.write((writer) => queueAgain(writer, (item) => item.state === 'failed'));
      await flush();
    },
    discard: (itemId) => store.write((writer) => discardItem(writer, itemId)).catch(report),
    follow(athleteId) {
      followed.push(athleteId);
      // The coach's own pull goes first, so that a client is never held without their link.
      void refresh();
      return () => {
        followed.splice(followed.lastIndexOf(athleteId), 1);
        if (!followed.includes(athleteId)) notePull(athleteId, undefined);
      };
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      rest();
    },
  };
}
