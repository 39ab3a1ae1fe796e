import { recordsOfSession, type SessionRecord } from '@rackside/domain/analytics';
import { trackingOf } from '@rackside/domain/exercise';
import type { SessionLog } from '@rackside/domain/session';
import { useMemo } from 'react';

import { useExercises } from './useExercises';
import { useTrackRecords } from './usePerformances';

/** The records that a session set against everything lifted before it. */
export function useSessionRecords({ session, sets }: SessionLog): SessionRecord[] {
  const { byId, isLoading } = useExercises(session.athleteId);
  const exerciseIds = sets.map((set) => set.exerciseId);
  const { data: earlier } = useTrackRecords(session.athleteId, exerciseIds, session);

  return useMemo(() => {
    if (!earlier || isLoading) return [];
    return recordsOfSession(
      sets,
      (exerciseId) => earlier[exerciseId]?.bests ?? [],
      (exerciseId) => trackingOf(byId(exerciseId)),
    );
  }, [sets, earlier, byId, isLoading]);
}
