import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readOutbox, type OutboxItem } from '@/data/outbox/outbox';
import { queueOf, type Queue } from '@/data/outbox/queue';
import { OUTBOX_TOPIC } from '@/data/topics';
import type { SyncEngine } from '@/sync/syncEngine';

import { useAccount } from './useAccount';
import { useFirstPull } from './useFirstPull';

export type { OutboxItem };

export type SyncStatus = Queue &
  Pick<SyncEngine, 'retry' | 'discard' | 'refresh'> & {
    online: boolean;
    /** Every record that the server lacks: pending, failed, rejected or waiting on a rejected one. */
    unsentCount: number;
    firstPullDone: boolean;
  };

const EMPTY_QUEUE = queueOf([]);

export function useSyncStatus(): SyncStatus {
  const { store, sync } = useAccount();
  const { data: queue = EMPTY_QUEUE } = useQuery({
    queryKey: [store.userId, 'outbox'],
    queryFn: async () => queueOf(await store.read(readOutbox)),
    meta: { topics: [OUTBOX_TOPIC] },
    staleTime: Infinity,
  });
  const setAside = queue.rejections.flatMap(({ item, dependents }) => [item, ...dependents]);

  return {
    ...queue,
    online: useStore(sync.state, ({ online }) => online !== false),
    unsentCount: queue.pending.length + queue.failed.length + setAside.length,
    firstPullDone: useFirstPull(store.userId) ?? false,
    retry: sync.retry,
    discard: sync.discard,
    refresh: sync.refresh,
  };
}
