import type { DayRange } from '@rackside/domain/calendar';
import type { UseQueryResult } from '@tanstack/react-query';

import { calendarWorkouts, type CalendarWorkout } from '@/data/repositories/routines';

import { useStoredQuery } from './useStoredQuery';

export type { CalendarWorkout };

/** In date order, each with its routine. */
export function useScheduledWorkouts(
  athleteId: string,
  range: DayRange,
): UseQueryResult<CalendarWorkout[]> {
  return useStoredQuery({
    athleteId,
    key: ['calendar', range],
    subjects: ['scheduledWorkouts', 'routines'],
    read: (reader) => calendarWorkouts(reader, athleteId, range),
  });
}
