import type { DayRange } from '@rackside/domain/calendar';
import type { Performance } from '@rackside/domain/session';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  performancesBetween,
  trackRecords,
  trainedExercises,
  type BestLift,
  type SessionStart,
  type TrackRecord,
  type TrainedExercise,
} from '@/data/repositories/performances';
import { ALL_TIME } from '@/data/repositories/rows';

import { useStoredQuery } from './useStoredQuery';

export type { BestLift };

/** Oldest first, a session in progress included. */
export function usePerformances(
  athleteId: string,
  exerciseId: string,
  range: DayRange = ALL_TIME,
): UseQueryResult<Performance[]> {
  return useStoredQuery({
    athleteId,
    key: ['performances', exerciseId, range],
    subjects: ['sessions', 'setLogs'],
    read: (reader) => performancesBetween(reader, athleteId, exerciseId, range),
  });
}

/** By exercise id, of all time or as things stood `before` a session began. */
export function useTrackRecords(
  athleteId: string,
  exerciseIds: readonly string[],
  before?: SessionStart,
): UseQueryResult<Record<string, TrackRecord>> {
  const ids = [...new Set(exerciseIds)].sort();
  return useStoredQuery({
    athleteId,
    key: ['trackRecords', ids, before?.date, before?.startedAt],
    subjects: before ? ['history'] : ['sessions', 'setLogs'],
    read: (reader) => trackRecords(reader, athleteId, ids, before),
  });
}

/** The most recently trained first. */
export function useTrainedExercises(athleteId: string): UseQueryResult<TrainedExercise[]> {
  return useStoredQuery({
    athleteId,
    key: ['trainedExercises'],
    subjects: ['sessions', 'setLogs'],
    read: (reader) => trainedExercises(reader, athleteId),
  });
}
