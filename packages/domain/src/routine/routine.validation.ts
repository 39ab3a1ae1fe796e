import { z } from 'zod';

import {
  allDistinct,
  durationField,
  idField,
  LIMITS,
  loadField,
  mutableRowFields,
  numberIn,
  orNull,
  percentField,
  RANGES,
  repsField,
  requiredText,
  restField,
  rpeField,
  setsField,
  textUpTo,
  wholeNumberIn,
} from '../validation';

export const TARGET_KINDS = ['warmup', 'working', 'drop'] as const;
export type TargetKind = (typeof TARGET_KINDS)[number];

/** What one set asks for. Percentages are written as 75, not 0.75. */
export const setTargetSchema = z
  .object({
    kind: z.enum(TARGET_KINDS, { error: 'A set is a warm-up, a working set or a drop set' }),
    reps: repsField.nullish(),
    repsMax: repsField.nullish(),
    amrap: z.boolean().nullish(),
    durationSec: durationField.nullish(),
    rpe: rpeField.nullish(),
    load: loadField.nullish(),
    percentOfMax: percentField.nullish(),
    percentOfTopSet: percentField.nullish(),
  })
  .refine(({ reps, repsMax }) => !reps || !repsMax || reps <= repsMax, {
    error: 'A rep range goes from low to high',
    path: ['repsMax'],
  });
export type SetTarget = z.output<typeof setTargetSchema>;

/** `linear` adds weight after every success; `double` climbs the rep range first. */
export const progressionSchema = z.object({
  kind: z.enum(['linear', 'double'], { error: 'Choose a kind of progression' }),
  stepKg: numberIn('The step', RANGES.loadStep, 'kg'),
  missesBeforeBackOff: orNull(wholeNumberIn('Misses', RANGES.misses)),
  backOffPercent: numberIn('The back-off', RANGES.backOffPercent, '%').default(10),
});
export type Progression = z.output<typeof progressionSchema>;

const SET_COUNT_ERROR = { error: `Sets must be from ${RANGES.sets.min} to ${RANGES.sets.max}` };

export const routineItemSchema = z.object({
  id: idField,
  exerciseId: idField,
  order: wholeNumberIn('Order', RANGES.order),
  sets: setsField,
  reps: repsField,
  load: orNull(loadField),
  restSec: restField,
  notes: textUpTo('Notes', LIMITS.notes).default(''),
  /** One per set. They take the place of `sets`, `reps` and `load`. */
  targets: orNull(
    z
      .array(setTargetSchema)
      .min(RANGES.sets.min, SET_COUNT_ERROR)
      .max(RANGES.sets.max, SET_COUNT_ERROR),
  ),
  /** Joins this item and the next into a superset or a circuit. */
  linkedToNext: z.boolean().default(false),
  progression: orNull(progressionSchema),
});
export type RoutineItem = z.output<typeof routineItemSchema>;

export const routineSchema = z.object({
  ...mutableRowFields,
  ownerId: idField,
  /** Set on the routines inside a coach's own program, and never on a client's copy. */
  programId: orNull(idField),
  name: requiredText('Name'),
  items: z
    .array(routineItemSchema, { error: 'A routine needs its list of exercises' })
    .max(LIMITS.routineItems, {
      error: `A routine can have at most ${LIMITS.routineItems} exercises`,
    })
    .refine((items) => allDistinct(items, ({ id }) => id), {
      error: 'Two exercises in the routine share an id',
    }),
  /** The coach who gave this copy to its owner. */
  assignedBy: orNull(idField),
  /** The assignment, and its program's name, that this copy came with. */
  assignmentId: orNull(idField),
  programName: orNull(requiredText('Program name')),
  /** The routine in the coach's program whose edits this copy follows until it is `tailored`. */
  sourceId: orNull(idField),
  tailored: z.boolean().default(false),
});
export type Routine = z.output<typeof routineSchema>;
