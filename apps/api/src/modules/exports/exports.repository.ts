import type { SetLog } from '@rackside/domain/session';
import type { Rows, TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { findRowsWhere } from '../sync/rows.repository';
import { SYNCED_TABLES } from '../sync/syncedTables';

/** A user's rows of one table, less the deleted ones. */
export async function findOwned<T extends Exclude<TableName, 'setLogs'>>(
  db: Queryable,
  table: T,
  ownerId: string,
): Promise<Rows[T][]> {
  const { owner, alsoPulledBy } = SYNCED_TABLES[table];
  const isOwned = `(${owner} = $1 or ${alsoPulledBy?.owner ?? owner} = $1)`;
  const isLive = table === 'users' ? 'true' : 'deleted_at is null';
  return (await findRowsWhere(db, table, `${isOwned} and ${isLive}`, [ownerId])).map(
    ({ row }) => row,
  );
}

export async function findSetsOf(db: Queryable, sessions: { id: string }[]): Promise<SetLog[]> {
  const stored = await findRowsWhere(db, 'setLogs', 'session_id = any($1)', [
    sessions.map(({ id }) => id),
  ]);
  return stored.map(({ row }) => row);
}

export const SESSIONS_PER_QUERY = 100;
