import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '@/data/localStore';
import { topicOf, type Subject } from '@/data/topics';

import { useAccount } from './useAccount';

type StoredQuery<T> = {
  athleteId: string;
  /** The query's name, and whatever else `read` depends on. */
  key: unknown[];
  /** It is read again after a write that touches one of these. */
  subjects: Subject[];
  read(reader: Reader): Promise<T>;
};

export function useStoredQuery<T>(query: StoredQuery<T>): UseQueryResult<T> {
  const { store } = useAccount();
  return useQuery({
    queryKey: [store.userId, query.athleteId, ...query.key],
    queryFn: () => store.read(query.read),
    meta: { topics: query.subjects.map((subject) => topicOf(query.athleteId, subject)) },
    staleTime: Infinity,
  });
}
