import { addDays, type Day, type DayRange } from '@rackside/domain/calendar';
import { copyRoutine, type Routine } from '@rackside/domain/routine';
import type { RunningProgram } from '@rackside/domain/schedule';
import type { UseQueryResult } from '@tanstack/react-query';

import { entriesBetween, type Entry } from '@/data/repositories/calendar';
import { ALL_TIME } from '@/data/repositories/rows';
import { newId } from '@/services/ids';

import { useRepositories, type Change } from './useRepositories';
import { useScheduledWorkouts, type CalendarWorkout } from './useScheduledWorkouts';
import { useStoredQuery } from './useStoredQuery';
import { useToday } from './useToday';
import { useUser } from './useUser';

export type { Entry };

export function useCalendarEntries(athleteId: string, range: DayRange): UseQueryResult<Entry[]> {
  return useStoredQuery({
    athleteId,
    key: ['calendarEntries', range],
    subjects: ['scheduledWorkouts', 'routines', 'sessions'],
    read: (reader) => entriesBetween(reader, athleteId, range),
  });
}

/** Every workout from today on, in date order. */
export function useUpcomingWorkouts(athleteId: string): UseQueryResult<CalendarWorkout[]> {
  return useScheduledWorkouts(athleteId, { ...ALL_TIME, from: useToday() });
}

export type CalendarEdits = {
  schedule(routine: Routine, date: Day): Promise<unknown>;
  shift(program: RunningProgram, days: number): Promise<unknown>;
  withdraw(program: RunningProgram): Promise<unknown>;
};

export function useCalendarEdits(athleteId: string): CalendarEdits {
  const { commit } = useRepositories();
  const userId = useUser().id;
  const assignedBy = athleteId === userId ? null : userId;

  const plan = (routineId: string, date: Day): Change => ({
    table: 'scheduledWorkouts',
    save: { id: newId(), athleteId, routineId, date, status: 'planned', assignedBy },
  });

  return {
    schedule(routine, date) {
      if (routine.ownerId === athleteId) return commit([plan(routine.id, date)]);
      const copy = copyRoutine(routine, { ownerId: athleteId, assignedBy }, newId);
      return commit([{ table: 'routines', save: copy }, plan(copy.id, date)]);
    },
    shift: ({ remaining }, days) =>
      commit(
        remaining.map((workout) => ({
          table: 'scheduledWorkouts',
          update: workout,
          with: { date: addDays(workout.date, days) },
        })),
      ),
    withdraw: ({ remaining }) =>
      commit(remaining.map((workout) => ({ table: 'scheduledWorkouts', remove: workout }))),
  };
}
