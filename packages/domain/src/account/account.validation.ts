import { z } from 'zod';

import { unitField } from '../units';
import {
  idField,
  instantField,
  LIMITS,
  numberIn,
  orNull,
  requiredText,
  restField,
} from '../validation';

export const ROLES = ['athlete', 'coach'] as const;
export type Role = (typeof ROLES)[number];
export const roleField = z.enum(ROLES, { error: 'Choose athlete or coach' });

export const DEFAULT_REST_SEC = 90;

/** What an athlete has to load with. Unlike every other weight, these are in their own unit. */
export const gearSchema = z.object({
  bar: numberIn('The bar', { min: 0, max: 150 }),
  plates: z
    .array(numberIn('A plate', { min: 0.1, max: 100 }))
    .min(1, { error: 'Choose at least one plate' })
    .max(LIMITS.plates, { error: `Choose at most ${LIMITS.plates} plates` }),
  dumbbellStep: numberIn('The dumbbell step', { min: 0.25, max: 25 }),
});
export type Gear = z.output<typeof gearSchema>;

export const DEFAULT_GEAR: { kg: Gear; lb: Gear } = {
  kg: { bar: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25], dumbbellStep: 2 },
  lb: { bar: 45, plates: [45, 35, 25, 10, 5, 2.5], dumbbellStep: 5 },
};

/** The part of an account that its user may change through sync. */
export const userSettingsSchema = z.object({
  id: idField,
  displayName: requiredText('Name'),
  units: unitField,
  defaultRestSec: restField,
  notifications: z.boolean().default(true),
  gear: z.object({ kg: gearSchema, lb: gearSchema }).default(DEFAULT_GEAR),
  /** A coach's program that every athlete who links to them receives. */
  welcomeProgramId: orNull(idField),
  updatedAt: instantField,
});
export type UserSettings = z.output<typeof userSettingsSchema>;

export type User = UserSettings & {
  role: Role;
  /** `email` and `shareId` are `null` in a coach's copy of a client. */
  email: string | null;
  shareId: string | null;
  createdAt: string;
};
