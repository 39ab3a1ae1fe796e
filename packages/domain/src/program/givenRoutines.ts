import { groupBy } from '../analytics';
import type { Day } from '../calendar';
import type { Routine } from '../routine';
import type { ScheduledWorkout } from '../schedule';

/** The routines that came with one assignment, or the single ones that one coach gave. */
export type GivenRoutines = Pick<Routine, 'programName' | 'assignedBy'> & {
  id: string;
  lastDate: Day | null;
  /** In calendar order, each with the first workout that uses it. */
  entries: { routine: Routine; workout: ScheduledWorkout | undefined }[];
};

/** Groups an athlete's copies by where they came from. The group that ends last comes first. */
export function groupGivenRoutines(
  routines: readonly Routine[],
  workoutsByDate: readonly ScheduledWorkout[],
): GivenRoutines[] {
  const workoutsOf = groupBy(workoutsByDate, ({ routineId }) => routineId);
  const origins = groupBy(routines, ({ assignmentId, assignedBy }) => assignmentId ?? assignedBy);
  return [...origins]
    .flatMap(([id, copies]) => {
      if (id === null) return [];
      const { programName, assignedBy } = copies[0]!;
      const dates = copies.flatMap((copy) => workoutsOf.get(copy.id) ?? []).map(({ date }) => date);
      const entries = copies
        .map((routine) => ({ routine, workout: workoutsOf.get(routine.id)?.[0] }))
        .sort((a, b) => (a.workout?.date ?? '').localeCompare(b.workout?.date ?? ''));
      return [{ id, programName, assignedBy, entries, lastDate: dates.sort().pop() ?? null }];
    })
    .sort((a, b) => (b.lastDate ?? '').localeCompare(a.lastDate ?? ''));
}
