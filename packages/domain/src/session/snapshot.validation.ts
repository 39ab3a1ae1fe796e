import { z } from 'zod';

import { routineItemSchema, setTargetSchema } from '../routine';
import { idField, LIMITS, loadField, orNull } from '../validation';

const plannedSetSchema = z.object({
  id: idField,
  target: setTargetSchema,
  /** The target's load as it resolved for this session, ready to put on the bar. */
  load: orNull(loadField),
  skipped: z.boolean().default(false),
});
export type PlannedSet = z.output<typeof plannedSetSchema>;

const plannedExerciseSchema = routineItemSchema
  .pick({ id: true, exerciseId: true, restSec: true, notes: true, linkedToNext: true })
  .extend({
    sets: z
      .array(plannedSetSchema)
      .max(LIMITS.plannedSets, {
        error: `An exercise can have at most ${LIMITS.plannedSets} sets in a session`,
      }),
  });
export type PlannedExercise = z.output<typeof plannedExerciseSchema>;

/** A session's own copy of its routine, which no later edit to the routine reaches. */
export const snapshotSchema = z.object({
  items: z
    .array(plannedExerciseSchema)
    .max(LIMITS.sessionItems, {
      error: `A session can have at most ${LIMITS.sessionItems} exercises`,
    }),
});
export type Snapshot = z.output<typeof snapshotSchema>;
