import { groupBy } from '@rackside/domain/analytics';
import type { Rows, StoredRow, TableName } from '@rackside/domain/sync';

import { LostRace, type Queryable } from '../../db/database';
import { saveSql, selectSql } from './rows.sql';
import { perTable, SYNCED_TABLES, TABLE_NAMES } from './syncedTables';
import { sqlName } from './wire.sql';

/** More than a push can hold. It bounds the memory that a large assignment or import takes. */
const MAX_ROWS_PER_STATEMENT = 1000;

const SAVE = perTable(saveSql);
const SELECT = perTable(selectSql);

/** The rows that meet a condition on the table, called `t`. Tombstones are among them. */
export function findStoredWhere<T extends TableName>(
  db: Queryable,
  table: T,
  condition: string,
  values: readonly unknown[],
): Promise<StoredRow<T>[]> {
  return db.query(`${SELECT[table]} where ${condition}`, values);
}

export async function findStored<T extends TableName>(
  db: Queryable,
  table: T,
  ids: readonly string[],
): Promise<StoredRow<T>[]> {
  if (ids.length === 0) return [];
  const byOtherId = SYNCED_TABLES[table].key ? 'or other_ids && $1' : '';
  return findStoredWhere(db, table, `id = any($1) ${byOtherId}`, [[...new Set(ids)]]);
}

/** The same as `findStoredWhere`, without what only the server keeps of a row. */
export async function findRowsWhere<T extends TableName>(
  db: Queryable,
  table: T,
  condition: string,
  values: readonly unknown[],
): Promise<Rows[T][]> {
  return (await findStoredWhere(db, table, condition, values)).map(({ row }) => row);
}

export async function findRow<T extends TableName>(
  db: Queryable,
  table: T,
  id: string,
): Promise<Rows[T] | undefined> {
  return (await findStored(db, table, [id]))[0]?.row;
}

/** Every version of these sessions' sets. */
export function findSetLogs(
  db: Queryable,
  sessions: readonly { id: string }[],
): Promise<Rows['setLogs'][]> {
  return findRowsWhere(db, 'setLogs', 'session_id = any($1)', [sessions.map(({ id }) => id)]);
}

/** Runs a `saveSql` statement, and gives the owners for whom it left any row unsaved. */
export async function runSave(db: Queryable, text: string, rows: StoredRow[]): Promise<string[]> {
  const byOwner = groupBy(rows, (stored) => stored.ownerId);
  const owners = [...byOwner.keys()];
  const counts = [...byOwner.values()].map((owned) => owned.length);
  const records = [...byOwner].flatMap(([owner, owned]) =>
    owned.map(({ row, writeId, otherIds }, index) => {
      return { owner, behind: owned.length - 1 - index, writeId, otherIds, ...row };
    }),
  );
  const saved = await db.query<{ owner: string; count: number }>(text, [
    JSON.stringify(records),
    owners,
    counts,
  ]);
  const savedCounts = new Map(saved.map(({ owner, count }) => [owner, count]));
  return owners.filter((owner, index) => savedCounts.get(owner) !== counts[index]);
}

/**
 * Writes rows so that devices pull them, with one statement for each table. Each
 * row has to be new or later than the stored one, or else the transaction is undone and run again.
 */
export async function saveRows(tx: Queryable, rows: readonly StoredRow[]): Promise<void> {
  const byTable = groupBy(rows, (stored) => stored.table);
  for (const table of TABLE_NAMES) {
    const waiting = byTable.get(table) ?? [];
    while (waiting.length > 0) {
      const unsaved = await runSave(tx, SAVE[table], waiting.splice(0, MAX_ROWS_PER_STATEMENT));
      if (unsaved.length > 0) throw new LostRace(`Rows of ${table} changed meanwhile`);
    }
  }
}

/** Has every device pull these rows again, after they were changed by a statement of their own. */
export async function republishRows(
  tx: Queryable,
  table: TableName,
  rows: readonly { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const { owner: ownerColumn, alsoPulledBy = [] } = SYNCED_TABLES[table];
  for (const { owner, seq } of [{ owner: ownerColumn, seq: 'seq' }, alsoPulledBy].flat()) {
    await tx.query(
      `with changed as (
         select id, ${owner} as owner, row_number() over (partition by ${owner}) - 1 as behind
         from ${sqlName(table)} where id = any($1)
       ),
       counter as (
         update sync_counters set seq = seq + (select count(*) from changed where owner = owner_id)
         where owner_id in (select owner from changed) returning owner_id, seq
       )
       update ${sqlName(table)} t set ${seq} = counter.seq - changed.behind
       from changed join counter on counter.owner_id = changed.owner where t.id = changed.id`,
      [rows.map(({ id }) => id)],
    );
  }
}
