import type { Prescription } from './prescribe';
import type { RoutineItem, SetTarget } from './routine.validation';

const SECONDS_PER_SET = 45;
const SECONDS_TO_SET_UP = 120;

/** Turns any routine item, simple or set by set, into its list of sets. */
export function setsOf({ sets, reps, load, targets }: Prescription): SetTarget[] {
  return targets ?? Array.from({ length: sets }, () => ({ kind: 'working', reps, load }));
}

/** All but the warm-ups. */
export function hardSets(sets: readonly SetTarget[]): SetTarget[] {
  return sets.filter(({ kind }) => kind !== 'warmup');
}

export type RoutineSize = { exercises: number; sets: number; minutes: number };

/** `minutes` is an estimate, to the nearest five. */
export function sizeOf(items: readonly Omit<RoutineItem, 'id'>[]): RoutineSize {
  const setSeconds = items.flatMap((item) =>
    setsOf(item).map(
      (set) => (set.durationSec ?? SECONDS_PER_SET) + (item.linkedToNext ? 0 : item.restSec),
    ),
  );
  const seconds = setSeconds.reduce((sum, each) => sum + each, items.length * SECONDS_TO_SET_UP);
  return {
    exercises: items.length,
    sets: setSeconds.length,
    minutes: Math.max(5, Math.round(seconds / 300) * 5),
  };
}
