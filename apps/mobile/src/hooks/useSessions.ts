import type { DayRange } from '@rackside/domain/calendar';
import type { Session } from '@rackside/domain/session';
import type { UseQueryResult } from '@tanstack/react-query';

import { rowsBetween } from '@/data/repositories/rows';
import { sessionsOf } from '@/data/repositories/sessions';

import { useStoredQuery } from './useStoredQuery';

/** The sessions of a range without their sets, which are most of a long history. */
export function useSessions(athleteId: string, range: DayRange): UseQueryResult<Session[]> {
  return useStoredQuery({
    athleteId,
    key: ['sessions', range],
    subjects: ['sessions'],
    read: (reader) => rowsBetween(reader, sessionsOf(athleteId), range),
  });
}
