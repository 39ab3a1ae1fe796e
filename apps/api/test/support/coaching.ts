import { randomUUID } from 'node:crypto';

import type { AssignRequest, AssignResponse } from '@rackside/domain/coaching';
import type { PayloadInput } from '@rackside/domain/sync';

import { aDay, anExercise, anItem, aProgram, aRoutine, upsert } from './payloads';
import type { TestUser } from './users';

export type WrittenProgram = {
  program: PayloadInput<'programs'>;
  /** The coach's own exercise, which `upper` prescribes as a percentage of a training max. */
  exercise: PayloadInput<'exercises'>;
  lower: PayloadInput<'routines'>;
  upper: PayloadInput<'routines'>;
};

/** Two weeks: Lower A on the first day of each, and Upper A on the third day of the first. */
export async function writeProgram(coach: TestUser): Promise<WrittenProgram> {
  const programId = randomUUID();
  const exercise = anExercise(coach);
  const targets = [{ kind: 'working', reps: 5, percentOfMax: 75 } as const];
  const items = [anItem({ exerciseId: exercise.id, targets })];
  const lower = aRoutine(coach, { programId });
  const upper = aRoutine(coach, { programId, name: 'Upper A', items });
  const days = [aDay(lower, 1, 0), aDay(upper, 1, 2), aDay(lower, 2, 0)];
  const program = aProgram(coach, { id: programId, days });
  await coach.save([
    upsert('exercises', exercise),
    upsert('programs', program),
    upsert('routines', lower),
    upsert('routines', upper),
  ]);
  return { program, exercise, lower, upper };
}

export function anAssignment(athletes: { id: string }[], startDate = '2027-03-08'): AssignRequest {
  return { assignmentId: randomUUID(), athleteIds: athletes.map(({ id }) => id), startDate };
}

export function assign(
  coach: TestUser,
  program: { id: string },
  request: AssignRequest,
): Promise<AssignResponse> {
  return coach.call('POST', `/programs/${program.id}/assign`, request);
}
