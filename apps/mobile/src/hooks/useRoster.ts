import type { ClientSummary, FeedEntry, FeedFilter } from '@rackside/domain/review';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { getFeed, getRoster } from '@/services/api/coaching';

import { useApi } from './useApi';
import { useRealtimeEvents } from './useRealtimeEvents';
import { useToday } from './useToday';
import { useUser } from './useUser';

// Thirty clients logging sets must not mean thirty refreshes.
const GATHER_CHANGES_MS = 1000;
const WITHOUT_SOCKET_MS = 30_000;

function useRefreshOnChange(refresh: () => unknown): void {
  const isInView = useIsFocused();
  const [hasChanged, setChanged] = useState(false);

  useRealtimeEvents(({ type }) => {
    if (isInView && type !== 'heartbeat') setChanged(true);
  });

  useEffect(() => {
    if (!hasChanged) return;
    const timer = setTimeout(() => {
      setChanged(false);
      refresh();
    }, GATHER_CHANGES_MS);
    return () => clearTimeout(timer);
  }, [hasChanged, refresh]);
}

/** The server's summary of each client, kept fresh while the screen is in view. */
export function useRoster(): UseQueryResult<ClientSummary[]> {
  const api = useApi();
  const today = useToday();
  const query = useQuery({
    queryKey: [useUser().id, 'roster', today],
    queryFn: async () => (await getRoster(api, today)).clients,
    enabled: useIsFocused(),
    refetchInterval: WITHOUT_SOCKET_MS,
  });
  useRefreshOnChange(query.refetch);
  return query;
}

export function useFeed(filter: FeedFilter): UseInfiniteQueryResult<FeedEntry[]> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [useUser().id, 'feed', filter],
    queryFn: ({ pageParam: cursor }) => getFeed(api, { filter, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    enabled: useIsFocused(),
    refetchInterval: WITHOUT_SOCKET_MS,
  });
  useRefreshOnChange(query.refetch);
  return query;
}
