import type { Exercise } from '../exercise';
import type { LibraryFilter } from './library.types';

export const NO_FILTER: LibraryFilter = {
  muscle: null,
  includeSecondary: false,
  equipment: null,
};

export function passesFilter(exercise: Exercise, filter: LibraryFilter): boolean {
  const { muscle, includeSecondary, equipment } = filter;
  if (equipment && exercise.equipment !== equipment) return false;
  return (
    muscle === null ||
    exercise.primaryMuscle === muscle ||
    (includeSecondary && exercise.secondaryMuscles.includes(muscle))
  );
}
