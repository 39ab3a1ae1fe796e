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

const statusOf = (session: Session): WorkoutStatus => (session.endedAt ? 'done' : 'in_progress');

/** Joins workouts to their sessions, and adds the sessions that were never scheduled. */
export function calendarEntries<Workout extends ScheduledWorkout>(
  workouts: readonly Workout[],
  sessions: readonly Session[],
): CalendarEntry<Workout>[] {
  const byWorkout = new Map(sessions.map((session) => [session.scheduledId, session]));
  return [
    ...workouts.map((workout) => {
      const session = byWorkout.get(workout.id) ?? null;
      const status = session ? statusOf(session) : workout.status;
      return { id: workout.id, date: workout.date, status, workout, session };
    }),
    ...sessions
      .filter((session) => session.scheduledId === null)
      .map((session) => ({
        id: session.id,
        date: session.date,
        status: statusOf(session),
        workout: null,
        session,
      })),
  ];
}
