import { groupBy } from '@rackside/domain/analytics';
import { templateById } from '@rackside/domain/library';
import {
  claimedOwner,
  editKey,
  factsOf,
  type Actor,
  type Edit,
  type RowRef,
  type StoredRow,
  type TableName,
} from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { findExerciseCopies } from './copies.repository';
import { findStored, findStoredWhere } from './rows.repository';
import { recordOf, sqlName } from './wire.sql';
import { SYNCED_TABLES } from './syncedTables';

const MAY_CONCERN_COPIES: TableName[] = ['exercises', 'routines', 'trainingMaxes'];

const idsIn = (table: TableName, refs: readonly RowRef[]): string[] =>
  refs.filter((ref) => ref.table === table).map(({ id }) => id);

async function findReferenced(tx: Queryable, refs: readonly RowRef[]): Promise<StoredRow[]> {
  const stored = refs.filter(({ table, id }) => table !== 'exercises' || !templateById(id));
  const found: StoredRow[][] = [];
  for (const table of new Set(stored.map((ref) => ref.table))) {
    found.push(await findStored(tx, table, idsIn(table, stored)));
  }
  return found.flat();
}

async function findByKeys(tx: Queryable, actor: Actor, upserts: Edit[]): Promise<StoredRow[]> {
  const found: StoredRow[][] = [];
  for (const [table, edits] of groupBy(upserts, (edit) => edit.table)) {
    const { owner, fields, key } = SYNCED_TABLES[table];
    if (!key) continue;
    const sent = edits.map((edit) => ({ ...edit.payload, owner: claimedOwner(edit, actor) }));
    const hasSentKey = `(${owner}, ${key.map(sqlName)}) in (
      select owner, ${key.map((field) => `sent."${field}"`)}
      from json_to_recordset($1) as sent (owner uuid, ${recordOf(fields)}))`;
    found.push(await findStoredWhere(tx, table, hasSentKey, [JSON.stringify(sent)]));
  }
  return found.flat();
}

/** The copies that a coach's edits may update or point at, and the training maxes on those. */
async function findCopies(tx: Queryable, actor: Actor, edits: Edit[]): Promise<StoredRow[]> {
  const sent = edits.filter(({ table }) => MAY_CONCERN_COPIES.includes(table));
  if (actor.role !== 'coach' || sent.length === 0) return [];

  const isCopyOfSent = 'source_id = any($1) and owner_id = any($2)';
  const values = [sent.map(({ payload }) => payload.id), [actor.id, ...actor.clientIds]];
  const updated = [
    ...(await findStoredWhere(tx, 'routines', isCopyOfSent, values)),
    ...(await findStoredWhere(tx, 'exercises', isCopyOfSent, values)),
  ];
  const claimed = sent.map((edit) => claimedOwner(edit, actor));
  const owners = new Set([...claimed, ...updated.map(({ ownerId }) => ownerId)]);
  const exercises = await findExerciseCopies(tx, [...owners]);
  const maxes = await findStoredWhere(tx, 'trainingMaxes', 'exercise_id = any($1)', [
    exercises.map(({ row }) => row.id),
  ]);
  return [...updated, ...exercises, ...maxes];
}

async function findSessionsOf(tx: Queryable, workoutIds: string[]): Promise<StoredRow[]> {
  if (workoutIds.length === 0) return [];
  return findStoredWhere(tx, 'sessions', 'scheduled_id = any($1)', [workoutIds]);
}

/** Every stored row that has a say in what becomes of these edits, whoever owns it. */
export async function findRowsConcerned(
  tx: Queryable,
  actor: Actor,
  edits: Edit[],
): Promise<StoredRow[]> {
  const upserts = edits.filter((edit) => edit.op === 'upsert');
  const targets = edits.map(({ table, payload }) => ({ table, id: payload.id }));
  const stored = await findReferenced(tx, targets);
  const parents = [
    ...upserts.flatMap(({ table, payload }) => factsOf(table, payload).parents),
    // A delete names none of its row's parents, and an upsert can leave some out.
    ...stored.flatMap(({ table, row }) => factsOf(table, row).parents),
  ];
  return [
    ...stored,
    ...(await findReferenced(tx, parents)),
    ...(await findByKeys(tx, actor, upserts)),
    ...(await findSessionsOf(tx, idsIn('scheduledWorkouts', targets))),
    ...(await findCopies(tx, actor, upserts)),
  ];
}

export async function findClampedStamps(
  tx: Queryable,
  userId: string,
  edits: readonly Edit[],
): Promise<Map<string, string>> {
  const rows = await tx.query<{ key: string; stamp: string }>(
    'select edit_key as key, stamp from clamped_stamps where user_id = $1 and edit_key = any($2)',
    [userId, edits.map(editKey)],
  );
  return new Map(rows.map(({ key, stamp }) => [key, stamp]));
}

export async function saveClampedStamps(
  tx: Queryable,
  userId: string,
  stamps: ReadonlyMap<string, string>,
  now: string,
): Promise<void> {
  if (stamps.size === 0) return;
  await tx.query(
    `with forgotten as (
       delete from clamped_stamps where user_id = $1 and stamp < $4::timestamptz - interval '90 days'
     )
     insert into clamped_stamps select $1, * from unnest($2::text[], $3::timestamptz[])
     on conflict do nothing`,
    [userId, [...stamps.keys()], [...stamps.values()], now],
  );
}
