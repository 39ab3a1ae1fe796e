import { z } from 'zod';

import { routineItemSchema, setTargetSchema } from '../routine';
import { idField, LIMITS, loadField, orNull } from '../validation';

const plannedSetSchema = z.object({
  id: idField,
  /** What the routine asked for, as it was written. */
  target: setTargetSchema,
  /** The target's load as it resolved for this session, ready to put on the bar. */
  load: orNull(loadField),
  skipped: z.boolean().default(false),
  /** The athlete put it in during the session. */
  added: z.boolean().optional(),
});
export type PlannedSet = z.output<typeof plannedSetSchema>;

/** Why progression chose today's load. `changeKg` is how far it moved, in either direction. */
const progressionReasonSchema = z.object({
  kind: z.enum(['advance', 'climb', 'repeat', 'back_off']),
  changeKg: loadField,
  /** The reps of each set last time, or the seconds of each hold. */
  made: z.array(z.int().min(1)).max(LIMITS.plannedSets),
  misses: z.int().nonnegative(),
});
export type ProgressionReason = z.output<typeof progressionReasonSchema>;

const plannedExerciseSchema = routineItemSchema
  .pick({ id: true, exerciseId: true, restSec: true, notes: true, linkedToNext: true })
  .extend({
    sets: z.array(plannedSetSchema).max(LIMITS.plannedSets, {
      error: `An exercise can have at most ${LIMITS.plannedSets} sets in a session`,
    }),
    /** The training max that its percentages were taken of. */
    trainingMaxKg: loadField.optional(),
    reason: progressionReasonSchema.optional(),
    /** The routine's exercise, when the athlete did another in its place. */
    swappedFrom: idField.optional(),
  });
export type PlannedExercise = z.output<typeof plannedExerciseSchema>;

/** A session's own copy of its routine, which no later edit to the routine reaches. */
export const snapshotSchema = z.object({
  items: z.array(plannedExerciseSchema).max(LIMITS.sessionItems, {
    error: `A session can have at most ${LIMITS.sessionItems} exercises`,
  }),
});
export type Snapshot = z.output<typeof snapshotSchema>;
