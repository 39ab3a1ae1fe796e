import type { Tracking } from '../exercise';
import type { Lift, Session, SessionLog, SetKind, SetLog } from './session.validation';
import type { PlannedExercise, PlannedSet } from './snapshot.validation';

/** One line of a session: a set that was lifted, planned, or both. */
export type SetOutcome =
  | { status: 'lifted'; planned: PlannedSet | null; actual: SetLog }
  | { status: 'skipped' | 'missed' | 'to_do'; planned: PlannedSet; actual: null };

export type ExerciseOutcome = {
  key: string;
  exerciseId: string;
  /** `null` for an exercise that the snapshot does not hold. */
  planned: PlannedExercise | null;
  sets: SetOutcome[];
};

/** Whole minutes from start to finish. `null` while in progress, or when no length is known. */
export function sessionMinutes({
  startedAt,
  endedAt,
}: Pick<Session, 'startedAt' | 'endedAt'>): number | null {
  if (!endedAt || endedAt <= startedAt) return null;
  return Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));
}

// A load that was planned in one unit is shown, and so lifted, to a decimal in the other.
const LOAD_SLACK_KG = 0.06;

/** Fewer reps, less time or an easier load than the plan asked for. */
export function fellShort(lift: Lift, { target, load }: PlannedSet, tracking: Tracking): boolean {
  const lighterBy = (load ?? lift.load) - lift.load;
  if ((tracking === 'assisted' ? -lighterBy : lighterBy) > LOAD_SLACK_KG) return true;
  return tracking === 'timed'
    ? (lift.durationSec ?? 0) < (target.durationSec ?? 0)
    : lift.reps < (target.reps ?? 0);
}

/** Pairs each planned set with what was lifted. Sets outside the plan follow, by exercise. */
export function outcomesOf({ session, sets }: SessionLog): ExerciseOutcome[] {
  const exercises = new Map<string, ExerciseOutcome>();
  const add = (planned: PlannedExercise | null, exerciseId: string, set: SetOutcome): void => {
    const key = `${planned?.id ?? ''}/${exerciseId}`;
    const exercise = exercises.get(key) ?? { key, exerciseId, planned, sets: [] };
    exercise.sets.push(set);
    exercises.set(key, exercise);
  };

  const items = session.snapshot?.items ?? [];
  const unplanned = new Set(sets);
  const notLifted = session.endedAt ? 'missed' : 'to_do';
  for (const item of items) {
    for (const planned of item.sets) {
      const answers = sets.filter((set) => set.plannedSetId === planned.id);
      for (const actual of answers) {
        // A set lifted before its exercise was swapped stays under the exercise that it was.
        add(item, actual.exerciseId, { status: 'lifted', planned, actual });
        unplanned.delete(actual);
      }
      if (answers.length > 0) continue;
      const status = planned.skipped ? 'skipped' : notLifted;
      add(item, item.exerciseId, { status, planned, actual: null });
    }
  }

  for (const actual of unplanned) {
    const item = items.filter(({ exerciseId }) => exerciseId === actual.exerciseId).at(-1);
    add(item ?? null, actual.exerciseId, { status: 'lifted', planned: null, actual });
  }
  return [...exercises.values()];
}

export function kindOf(outcome: SetOutcome): SetKind {
  return outcome.actual ? outcome.actual.kind : outcome.planned.target.kind;
}
