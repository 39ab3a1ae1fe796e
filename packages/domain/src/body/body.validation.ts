import { z } from 'zod';

import { dayField, idField, mutableRowFields, numberIn, RANGES } from '../validation';

export const bodyWeightSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  date: dayField,
  weightKg: numberIn('Body weight', RANGES.bodyWeight, 'kg'),
});
export type BodyWeight = z.output<typeof bodyWeightSchema>;
