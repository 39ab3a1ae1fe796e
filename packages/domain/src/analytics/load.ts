import type { BodyWeightOn } from '../body';
import { trackingOf, type Exercise, type Tracking } from '../exercise';
import type { Lift, SessionLog, SetLog } from '../session';

export type ExerciseTraits = Pick<Exercise, 'tracking' | 'primaryMuscle' | 'secondaryMuscles'>;

/** What it takes to tell how much a logged set moved. */
export type LoadContext = {
  exerciseOf: (exerciseId: string) => ExerciseTraits | undefined;
  bodyWeightOn: BodyWeightOn;
};

/** Epley's formula. */
export function estimatedOneRepMax(load: number, reps: number): number {
  return load * (1 + reps / 30);
}

export function movesBodyWeight(tracking: Tracking): boolean {
  return tracking === 'bodyweight' || tracking === 'assisted';
}

/** The weight that a set really moved, in kg. An unknown body weight counts as nothing. */
export function effectiveLoad(load: number, tracking: Tracking, bodyWeight: number | null): number {
  if (tracking === 'bodyweight') return (bodyWeight ?? 0) + load;
  if (tracking === 'assisted') return Math.max(0, (bodyWeight ?? 0) - load);
  return load;
}

export function isWarmUp({ kind }: Partial<Pick<Lift, 'kind'>>): boolean {
  return kind === 'warmup';
}

/** Reps × effective load, in kg. */
export function setVolume(
  set: Pick<SetLog, 'exerciseId' | 'reps' | 'load'>,
  bodyWeight: number | null,
  exerciseOf: LoadContext['exerciseOf'],
): number {
  const tracking = trackingOf(exerciseOf(set.exerciseId));
  return set.reps * effectiveLoad(set.load, tracking, bodyWeight);
}

export function sessionVolume({ session, sets }: SessionLog, context: LoadContext): number {
  const bodyWeight = context.bodyWeightOn(session.date);
  return sets.reduce((sum, set) => sum + setVolume(set, bodyWeight, context.exerciseOf), 0);
}
