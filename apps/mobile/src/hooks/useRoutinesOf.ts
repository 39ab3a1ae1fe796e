import type { Routine } from '@rackside/domain/routine';
import type { UseQueryResult } from '@tanstack/react-query';

import { routinesOf } from '@/data/repositories/routines';

import { useStoredQuery } from './useStoredQuery';

/** The routines inside one program or, without one, those that the owner made for themselves. */
export function useRoutinesOf(ownerId: string, programId?: string): UseQueryResult<Routine[]> {
  return useStoredQuery({
    athleteId: ownerId,
    key: ['routines', programId],
    subjects: ['routines'],
    read: (reader) => routinesOf(reader, ownerId, programId),
  });
}
