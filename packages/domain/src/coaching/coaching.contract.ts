import { z } from 'zod';

import type { Slot } from '../program';
import { dayField, idField } from '../validation';
import type { CoachLink } from './coaching.types';

export const NO_COACH_FOUND = 'No coach found';
const MAX_CLIENTS_PER_ASSIGNMENT = 300;

export const coachLookupQuerySchema = z.object({ shareId: z.string({ error: NO_COACH_FOUND }) });

export type CoachLookup = {
  displayName: string;
  alreadyLinked: boolean;
  welcomeProgram: { name: string; weeks: number; slots: Slot[] } | null;
};

/** With a `startDate`, the coach's welcome program is assigned along with the link. */
export const linkRequestSchema = coachLookupQuerySchema.extend({ startDate: dayField.optional() });
export type LinkRequest = z.output<typeof linkRequestSchema>;
export type LinkResponse = { link: CoachLink; alreadyLinked: boolean; scheduled: number };

export const assignRequestSchema = z.object({
  assignmentId: idField,
  athleteIds: z
    .array(idField, { error: 'Choose at least one client' })
    .min(1, { error: 'Choose at least one client' })
    .max(MAX_CLIENTS_PER_ASSIGNMENT, {
      error: `Assign to at most ${MAX_CLIENTS_PER_ASSIGNMENT} clients at once`,
    }),
  startDate: dayField,
});
export type AssignRequest = z.output<typeof assignRequestSchema>;
export type AssignResponse = { scheduled: number };

/** For each client who lacks any, the coach's exercises in a program that need a training max. */
export type MissingMaxes = { missing: { athleteId: string; exerciseIds: string[] }[] };
