import type { Day } from '../calendar';
import type { Session } from '../session';
import type { ScheduledWorkout, WorkoutStatus } from './schedule.validation';

/** One line on the calendar: a scheduled workout, a session, or a workout with its session. */
export type CalendarEntry<Workout extends ScheduledWorkout = ScheduledWorkout> = {
  id: string;
  date: Day;
  status: WorkoutStatus;
  workout: Workout | null;
  session: Session | null;
};

/** A session stands on the day it was played, in place of the workout that it answers. */
export function calendarEntries<Workout extends ScheduledWorkout>(
  workouts: readonly Workout[],
  sessions: readonly Session[],
): CalendarEntry<Workout>[] {
  const played = sessions.map((session): CalendarEntry<Workout> => ({
    id: session.id,
    date: session.date,
    status: session.endedAt ? 'done' : 'in_progress',
    workout: workouts.find(({ id }) => id === session.scheduledId) ?? null,
    session,
  }));
  const unplayed = workouts
    .filter((workout) => !played.some((entry) => entry.workout === workout))
    .map((workout) => ({
      id: workout.id,
      date: workout.date,
      status: workout.status,
      workout,
      session: null,
    }));
  return [...played, ...unplayed];
}

export type ShownStatus = WorkoutStatus | 'missed';

/** A workout that is still planned after its day shows as missed. It can be played all the same. */
export function shownStatus({ status, date }: CalendarEntry, today: Day): ShownStatus {
  return status === 'planned' && date < today ? 'missed' : status;
}
