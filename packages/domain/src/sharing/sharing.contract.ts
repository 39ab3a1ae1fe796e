import { z } from 'zod';

import type { Exercise } from '../exercise';
import type { Routine } from '../routine';
import { idField } from '../validation';

export const NO_ROUTINE_FOUND = 'No routine found';

/** A routine keeps one code, which leads to its latest version until it is deleted. */
export type RoutineShare = { code: string };

export type SharedRoutine = Pick<Routine, 'name' | 'items'> & {
  ownerName: string;
  /** The sharer's own exercises that the items name. The rest are templates. */
  exercises: Omit<Exercise, 'ownerId' | 'mediaUrls' | 'deletedAt'>[];
};

/** The device picks the copy's id, so that sending the request again adds nothing. */
export const routineCopySchema = z.object({ routineId: idField });
export type RoutineCopy = z.output<typeof routineCopySchema>;
