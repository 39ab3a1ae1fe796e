import type { Exercise } from '../exercise';
import type { LibraryFilter } from './library.types';

export const NO_FILTER: LibraryFilter = {
  muscle: null,
  includeSecondary: false,
  equipment: null,
  customOnly: false,
};

export function passesFilter(exercise: Exercise, filter: LibraryFilter): boolean {
  const { muscle, includeSecondary, equipment, customOnly } = filter;
  if (customOnly && exercise.ownerId === null) return false;
  if (equipment && exercise.equipment !== equipment) return false;
  return (
    muscle === null ||
    exercise.primaryMuscle === muscle ||
    (includeSecondary && exercise.secondaryMuscles.includes(muscle))
  );
}
