import type { Tracking } from '@rackside/domain/exercise';
import {
  prescribe,
  routineItemSchema,
  routineSchema,
  setsOf,
  type Routine,
  type RoutineItem,
} from '@rackside/domain/routine';
import type { Unit } from '@rackside/domain/units';
import { restField, typedNumber } from '@rackside/domain/validation';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n';

import { progressionRule, progressionValues, type ProgressionValues } from './progressionForm';
import { setsRule, setsValues, type SetsValues } from './setsForm';

export type ItemValues = Pick<RoutineItem, 'id' | 'exerciseId' | 'notes' | 'linkedToNext'> & {
  sets: SetsValues;
  restSec: string;
  progression: ProgressionValues;
};
export type RoutineValues = { name: string; items: ItemValues[] };
export type WrittenRoutine = Pick<Routine, 'name' | 'items'>;
export type RoutineForm = UseFormReturn<RoutineValues, unknown, WrittenRoutine>;

/** What the parts of one exercise's card need to reach their fields. */
export type ItemBinding = { form: RoutineForm; index: number };

export function itemValues(
  item: Omit<RoutineItem, 'order'>,
  tracking: Tracking,
  unit: Unit,
): ItemValues {
  return {
    id: item.id,
    exerciseId: item.exerciseId,
    sets: setsValues(setsOf(item), tracking, unit),
    restSec: String(item.restSec),
    notes: item.notes,
    linkedToNext: item.linkedToNext,
    progression: progressionValues(item.progression, unit),
  };
}

export function routineRule(unit: Unit): z.ZodType<WrittenRoutine, RoutineValues> {
  const item = z.object({
    id: z.string(),
    exerciseId: z.string(),
    sets: setsRule(unit),
    restSec: typedNumber(restField),
    notes: routineItemSchema.shape.notes.unwrap(),
    linkedToNext: z.boolean(),
    progression: progressionRule(unit),
  });
  return z.object({
    name: routineSchema.shape.name,
    items: z
      .array(item)
      .min(1, { error: i18n.t('routines.editor.needsExercise') })
      .transform((items) =>
        items.map((each, order) => ({ ...each, ...prescribe(each.sets), order })),
      ),
  });
}
