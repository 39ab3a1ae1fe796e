import type { Day } from '../calendar';
import type { ScheduledWorkout } from './schedule.validation';

/** What is still to come of one assignment. */
export type RunningProgram<Workout extends ScheduledWorkout = ScheduledWorkout> = {
  assignmentId: string;
  /** In date order. */
  remaining: [Workout, ...Workout[]];
  endsOn: Day;
};

/** The assignments that have planned workouts from today on. Missed ones are not part of the rest. */
export function runningPrograms<Workout extends ScheduledWorkout>(
  workouts: readonly Workout[],
  today: Day,
): RunningProgram<Workout>[] {
  const programs = new Map<string, RunningProgram<Workout>>();
  for (const workout of [...workouts].sort((a, b) => a.date.localeCompare(b.date))) {
    const { assignmentId, status, date } = workout;
    if (!assignmentId || status !== 'planned' || date < today) continue;
    const earlier = programs.get(assignmentId)?.remaining;
    programs.set(assignmentId, {
      assignmentId,
      remaining: earlier ? [...earlier, workout] : [workout],
      endsOn: date,
    });
  }
  return [...programs.values()];
}
