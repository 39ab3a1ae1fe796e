import type { Exercise, Muscle } from '@rackside/domain/exercise';
import type { TFunction } from 'i18next';

/** Reads as a sentence does: "Quads, glutes, lower back". */
export function listMuscles(muscles: readonly Muscle[], t: TFunction): string {
  return muscles
    .map((muscle) => t(`common.muscle.${muscle}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');
}

/** The two muscles that an exercise works most: "Quads, glutes". */
export function describeMuscles(exercise: Exercise, t: TFunction): string {
  return listMuscles([exercise.primaryMuscle, ...exercise.secondaryMuscles.slice(0, 1)], t);
}
