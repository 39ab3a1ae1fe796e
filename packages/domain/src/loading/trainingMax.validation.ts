import { z } from 'zod';

import { idField, mutableRowFields, numberIn, RANGES } from '../validation';

export const trainingMaxSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  exerciseId: idField,
  loadKg: numberIn('A training max', RANGES.trainingMax, 'kg'),
});
export type TrainingMax = z.output<typeof trainingMaxSchema>;
