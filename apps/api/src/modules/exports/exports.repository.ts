import type { Rows, TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { findRowsWhere } from '../sync/rows.repository';
import { SYNCED_TABLES } from '../sync/syncedTables';

export const SESSIONS_PER_QUERY = 100;

/** Deleting an exercise or a routine only hides it, since past training still names it. */
const KEPT_WHOLE: TableName[] = ['users', 'exercises', 'routines'];

/** A user's rows of one table, less those that are gone. */
export function findOwned<T extends Exclude<TableName, 'setLogs'>>(
  db: Queryable,
  table: T,
  ownerId: string,
): Promise<Rows[T][]> {
  const { owner, alsoPulledBy } = SYNCED_TABLES[table];
  const isOwned = `(${owner} = $1 or ${alsoPulledBy?.owner ?? owner} = $1)`;
  const isKept = KEPT_WHOLE.includes(table) ? 'true' : 'deleted_at is null';
  return findRowsWhere(db, table, `${isOwned} and ${isKept}`, [ownerId]);
}
