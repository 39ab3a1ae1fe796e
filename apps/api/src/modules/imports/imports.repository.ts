import type { SetLog } from '@rackside/domain/session';
import type { StoredRow } from '@rackside/domain/sync';
import type { PastImport } from '@rackside/domain/transfer';

import type { Queryable } from '../../db/database';
import { findRowsWhere, findStoredWhere } from '../sync/rows.repository';
import type { HeldSession, Holdings, Receipt } from './imports.types';

const AS_FIRST_LOGGED = 'replaces_id is null and t.id <> all($2)';

export async function findHoldings(tx: Queryable, athleteId: string): Promise<Holdings> {
  const imports = await tx.query<{ receipt: Receipt; undone: boolean }>(
    'select receipt, undone from imports where athlete_id = $1 order by created_at',
    [athleteId],
  );
  const undoneSetIds = imports.flatMap(({ receipt, undone }) =>
    undone ? receipt.appendedSetIds : [],
  );
  const sessions = await tx.query<HeldSession>(
    `select id, started_at as "startedAt", deleted_at is not null as "isDeleted",
       (select count(*) from set_logs t where session_id = sessions.id and ${AS_FIRST_LOGGED}) as sets
     from sessions where athlete_id = $1 order by started_at, name`,
    [athleteId, undoneSetIds],
  );
  const exercises = await findRowsWhere(tx, 'exercises', 'owner_id = $1', [athleteId]);
  const bodyWeights = await findRowsWhere(tx, 'bodyWeights', 'athlete_id = $1', [athleteId]);
  return {
    athleteId,
    sessions,
    undoneSetIds,
    exercises,
    bodyWeights,
    receipts: imports.filter(({ undone }) => !undone).map(({ receipt }) => receipt),
  };
}

/** A session's sets as they were before any correction. */
export function findFirstLogged(
  tx: Queryable,
  sessionId: string,
  { undoneSetIds }: Holdings,
): Promise<SetLog[]> {
  return findRowsWhere(tx, 'setLogs', `session_id = $1 and ${AS_FIRST_LOGGED}`, [
    sessionId,
    undoneSetIds,
  ]);
}

export async function saveImport(
  tx: Queryable,
  athleteId: string,
  past: PastImport,
  receipt: Receipt,
): Promise<void> {
  const { id, source, workouts, sets, bodyWeights, createdAt } = past;
  await tx.query(
    `insert into imports (id, athlete_id, source, workouts, sets, body_weights, receipt, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, athleteId, source, workouts, sets, bodyWeights, JSON.stringify(receipt), createdAt],
  );
}

export function findImports(db: Queryable, athleteId: string): Promise<PastImport[]> {
  return db.query(
    `select id, source, workouts, sets, body_weights as "bodyWeights", created_at as "createdAt"
     from imports where athlete_id = $1 and not undone order by created_at desc`,
    [athleteId],
  );
}

export async function markUndone(
  tx: Queryable,
  athleteId: string,
  id: string,
): Promise<Receipt | undefined> {
  const [undone] = await tx.query<{ receipt: Receipt }>(
    `update imports set undone = true where id = $1 and athlete_id = $2 and not undone
     returning receipt`,
    [id, athleteId],
  );
  return undone?.receipt;
}

export function findUnusedExercises(
  tx: Queryable,
  ids: string[],
): Promise<StoredRow<'exercises'>[]> {
  const isUnused = `id = any($1)
    and not exists (select from routine_items where exercise_id = t.id)
    and not exists (
      select from set_logs join sessions on sessions.id = session_id
      where exercise_id = t.id and sessions.deleted_at is null)`;
  return findStoredWhere(tx, 'exercises', isUnused, [ids]);
}
