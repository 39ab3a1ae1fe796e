import { isWithin, type DayRange } from '../calendar';
import { MUSCLES, type Muscle } from '../exercise';
import type { SessionLog } from '../session';
import { roundTo } from '../units';
import { setVolume, type ExerciseTraits, type LoadContext } from './load';

export const HEATMAP_DAYS = [7, 30, 90] as const;
export type HeatmapDays = (typeof HEATMAP_DAYS)[number];

const HEAT_BUCKETS = 5;
const SECONDARY_SHARE = 0.5;

export type MuscleHeat = {
  muscle: Muscle;
  volume: number;
  /** Weighted like the volume, so a set counts as half for a secondary muscle. */
  sets: number;
  /** From 1 to `HEAT_BUCKETS`. */
  bucket: number;
};

/** Each bucket is a fifth of the maximum and includes its upper edge. No load at all is bucket 1. */
export function heatBucket(volume: number, maximum: number): number {
  if (volume === 0) return 1;
  // Rounded first, so that floating-point noise cannot tip an exact edge into the next bucket.
  return Math.max(1, Math.ceil(roundTo((volume / maximum) * HEAT_BUCKETS, 6)));
}

/** How much of a set counts for each muscle that the exercise works. */
export function muscleShares({
  primaryMuscle,
  secondaryMuscles,
}: Omit<ExerciseTraits, 'tracking'>): Map<Muscle, number> {
  const shares = new Map(secondaryMuscles.map((muscle) => [muscle, SECONDARY_SHARE]));
  return shares.set(primaryMuscle, 1);
}

/** The muscles trained in the period, by falling volume. An untrained muscle is not listed. */
export function muscleHeat(
  logs: readonly SessionLog[],
  period: DayRange,
  { exerciseOf, bodyWeightOn }: LoadContext,
): MuscleHeat[] {
  const totals = new Map(MUSCLES.map((muscle) => [muscle, { muscle, volume: 0, sets: 0 }]));
  for (const { session, sets } of logs) {
    if (!isWithin(session.date, period)) continue;
    const bodyWeight = bodyWeightOn(session.date);
    for (const set of sets) {
      const exercise = exerciseOf(set.exerciseId);
      if (!exercise) continue;
      const volume = setVolume(set, bodyWeight, exerciseOf);
      for (const [muscle, share] of muscleShares(exercise)) {
        const total = totals.get(muscle)!;
        total.volume += volume * share;
        total.sets += share;
      }
    }
  }

  const trained = [...totals.values()].filter(({ sets }) => sets > 0);
  const maximum = Math.max(...trained.map(({ volume }) => volume));
  return trained
    .map((total) => ({ ...total, bucket: heatBucket(total.volume, maximum) }))
    .sort((a, b) => b.volume - a.volume || b.sets - a.sets);
}
