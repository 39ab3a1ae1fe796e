import type { DayRange, Month } from '@rackside/domain/calendar';
import type { SessionLog } from '@rackside/domain/session';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  activeSessionLog,
  historyPage,
  sessionLogsBetween,
  sessionLogsById,
  type HistoryPage,
} from '@/data/repositories/sessions';
import { topicOf } from '@/data/topics';

import { useAccount } from './useAccount';
import { useStoredQuery } from './useStoredQuery';

/** Oldest first, a session in progress included. */
export function useSessionLogs(athleteId: string, range: DayRange): UseQueryResult<SessionLog[]> {
  return useStoredQuery({
    athleteId,
    key: ['sessionLogs', range],
    subjects: ['sessions', 'setLogs'],
    read: (reader) => sessionLogsBetween(reader, athleteId, range),
  });
}

/** `null` for a session that is unknown or deleted. */
export function useSessionLog(athleteId: string, id: string): UseQueryResult<SessionLog | null> {
  return useStoredQuery({
    athleteId,
    key: ['sessionLog', id],
    subjects: ['sessions', 'setLogs'],
    read: async (reader) => (await sessionLogsById(reader, athleteId, [id]))[0] ?? null,
  });
}

export function useActiveSession(athleteId: string): UseQueryResult<SessionLog | null> {
  return useStoredQuery({
    athleteId,
    key: ['activeSession'],
    subjects: ['sessions', 'setLogs'],
    read: (reader) => activeSessionLog(reader, athleteId),
  });
}

const joinPages = ({ pages }: InfiniteData<HistoryPage>) => pages.flatMap(({ logs }) => logs);

/** Finished sessions, newest first. `fetchNextPage` adds older months. */
export function useSessionHistory(athleteId: string): UseInfiniteQueryResult<SessionLog[]> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: [store.userId, athleteId, 'history'],
    queryFn: ({ pageParam }) => store.read((reader) => historyPage(reader, athleteId, pageParam)),
    initialPageParam: null as Month | null,
    getNextPageParam: (page) => page.olderThan,
    select: joinPages,
    meta: { topics: [topicOf(athleteId, 'history')] },
    staleTime: Infinity,
  });
}
