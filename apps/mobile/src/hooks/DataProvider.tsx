import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { toast } from '@/components/ui/prompts';
import { StoreError } from '@/data/storeError';
import type { Topic } from '@/data/topics';
import { i18n } from '@/i18n';
import { newId } from '@/services/ids';
import { systemClock } from '@/sync/clock';
import { createDevice, type Device } from '@/sync/device';

import { DeviceContext } from './useAccount';
import { useServices } from './useServices';

function showFailure(error: unknown): void {
  toast.error(error instanceof StoreError ? error.message : i18n.t('storage.failed'));
}

function createQueryClient(): QueryClient {
  // Left alone, react-query holds back every query and mutation while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function refreshQueries(queries: QueryClient, touched: ReadonlySet<Topic>): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    Array.isArray(meta?.topics) && meta.topics.some((topic) => touched.has(topic));
  // Dropped, not marked stale, or a form that opens later would start from the old row.
  queries.removeQueries({ predicate: (query) => predicate(query) && !query.getObserversCount() });
  return queries.invalidateQueries({ predicate });
}

function keepQueriesFresh(device: Device, queries: QueryClient): () => void {
  return device.state.subscribe(({ account }, previous) => {
    if (account === previous.account) return;
    void queries.resetQueries();
    account?.store.subscribe((touched) => refreshQueries(queries, touched));
  });
}

/** Opens the device's data and keeps it in sync, for the hooks below it. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [queries] = useState(createQueryClient);
  const [device] = useState(() =>
    createDevice({ ...services, clock: systemClock, newId, onFailure: showFailure }),
  );

  useEffect(() => keepQueriesFresh(device, queries), [device, queries]);
  useEffect(() => device.start(), [device]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void device.state.getState().account?.sync.refresh();
    });
    return () => subscription.remove();
  }, [device]);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}
