import type { MissingMaxes } from '@rackside/domain/coaching';

import type { Queryable } from '../../db/database';

type AssignmentKey = { coachId: string; assignmentId: string };

/** How many workouts an assignment scheduled, if it was made before. */
export async function findScheduledCount(
  tx: Queryable,
  { coachId, assignmentId }: AssignmentKey,
): Promise<number | undefined> {
  const [earlier] = await tx.query<{ scheduled: number }>(
    'select scheduled from assignments where coach_id = $1 and id = $2',
    [coachId, assignmentId],
  );
  return earlier?.scheduled;
}

export async function insertAssignment(
  tx: Queryable,
  { coachId, assignmentId }: AssignmentKey,
  scheduled: number,
): Promise<void> {
  await tx.query('insert into assignments (coach_id, id, scheduled) values ($1, $2, $3)', [
    coachId,
    assignmentId,
    scheduled,
  ]);
}

/** A max on a client's copy of an exercise counts for the original. */
export function findMissingMaxes(
  tx: Queryable,
  athleteIds: readonly string[],
  exerciseIds: readonly string[],
): Promise<MissingMaxes['missing']> {
  return tx.query(
    `select athlete as "athleteId", array_agg(exercise order by position) as "exerciseIds"
     from unnest($1::uuid[]) athlete, unnest($2::uuid[]) with ordinality needed (exercise, position)
     where not exists (
       select from training_maxes m join exercises e on e.id = m.exercise_id
       where m.athlete_id = athlete and m.deleted_at is null and exercise in (e.id, e.source_id)
     )
     group by athlete`,
    [athleteIds, exerciseIds],
  );
}
