import { muscleShares, type ExerciseTraits } from '../analytics';
import type { Muscle } from '../exercise';
import { hardSets, setsOf } from '../routine';
import type { SlotContent } from './outline';

export type MuscleSets = { muscle: Muscle; sets: number };

/** Planned sets without warm-ups, most first. They are shared among muscles as in the heatmap. */
export function setsPerMuscle(
  workouts: readonly SlotContent[],
  exerciseOf: (id: string) => ExerciseTraits | undefined,
): MuscleSets[] {
  const totals = new Map<Muscle, number>();
  for (const item of workouts.flatMap(({ routine }) => routine.items)) {
    const exercise = exerciseOf(item.exerciseId);
    const count = hardSets(setsOf(item)).length;
    if (!exercise || count === 0) continue;
    for (const [muscle, share] of muscleShares(exercise)) {
      totals.set(muscle, (totals.get(muscle) ?? 0) + count * share);
    }
  }
  return [...totals].map(([muscle, sets]) => ({ muscle, sets })).sort((a, b) => b.sets - a.sets);
}
