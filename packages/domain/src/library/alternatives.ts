import type { Exercise } from '../exercise';
import { equipmentWords, nameWords } from './names';

/** From 0 for nothing in common to 1 for the same members. */
function overlap<T>(a: readonly T[], b: readonly T[]): number {
  const all = new Set([...a, ...b]);
  return all.size === 0 ? 1 : a.filter((member) => b.includes(member)).length / all.size;
}

function movementWords({ name, equipment }: Exercise): string[] {
  const implement = equipmentWords(equipment);
  return nameWords(name).filter((word) => !implement.includes(word));
}

/** Exercises for the same primary muscle, those closest in movement and helping muscles first. */
export function alternativesTo<T extends Exercise>(exercise: Exercise, among: readonly T[]): T[] {
  const movement = movementWords(exercise);
  return among
    .filter((other) => other.id !== exercise.id && other.primaryMuscle === exercise.primaryMuscle)
    .map((other) => ({
      other,
      likeness:
        overlap(movement, movementWords(other)) +
        overlap(exercise.secondaryMuscles, other.secondaryMuscles),
    }))
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ other }) => other);
}
