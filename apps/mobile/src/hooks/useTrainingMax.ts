import type { TrainingMax } from '@rackside/domain/loading';

import { useRows } from './useRows';

/** `null` when the athlete has none for the exercise, and `undefined` while it is read. */
export function useTrainingMax(
  athleteId: string,
  exerciseId: string,
): TrainingMax | null | undefined {
  const { data: maxes } = useRows('trainingMaxes', athleteId);
  return maxes && (maxes.find((max) => max.exerciseId === exerciseId) ?? null);
}
