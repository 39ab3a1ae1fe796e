import { z } from 'zod';

import { weightIn, type Unit } from '../units';
import { dayField, idField, mutableRowFields, numberIn, RANGES, typedNumber } from '../validation';

export const bodyWeightSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  date: dayField,
  weightKg: numberIn('Body weight', RANGES.bodyWeight, 'kg'),
});
export type BodyWeight = z.output<typeof bodyWeightSchema>;

export type WeighIn = Pick<BodyWeight, 'date' | 'weightKg'>;

/** A weigh-in as it is typed, in the user's unit. */
export function weighInSchema(unit: Unit): z.ZodType<WeighIn, Record<keyof WeighIn, string>> {
  return z.object({
    date: dayField,
    weightKg: typedNumber(weightIn('Body weight', RANGES.bodyWeight, unit)),
  });
}
