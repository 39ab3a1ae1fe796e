import { z } from 'zod';

import {
  dayField,
  dayIndexField,
  idField,
  mutableRowFields,
  orNull,
  weekField,
} from '../validation';

const WORKOUT_STATUSES = ['done', 'in_progress', 'planned', 'skipped'] as const;
export type WorkoutStatus = (typeof WORKOUT_STATUSES)[number];

export const scheduledWorkoutSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  routineId: idField,
  date: dayField,
  status: z.enum(WORKOUT_STATUSES, { error: 'A workout is planned, in progress, done or skipped' }),
  assignedBy: orNull(idField),
  /** The assignment that put it on the calendar, and its place in that program. */
  assignmentId: orNull(idField),
  week: orNull(weekField),
  dayIndex: orNull(dayIndexField),
});
export type ScheduledWorkout = z.output<typeof scheduledWorkoutSchema>;
