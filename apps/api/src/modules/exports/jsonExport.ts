import type { Queryable } from '../../db/database';
import { inSlices } from '../../slices';
import { findSetLogs } from '../sync/rows.repository';
import { TABLE_NAMES } from '../sync/syncedTables';
import { findOwned, SESSIONS_PER_QUERY } from './exports.repository';

/** One object with a list for each synced table, its rows as they travel. */
export async function* jsonExport(db: Queryable, userId: string): AsyncGenerator<string> {
  const sessions = await findOwned(db, 'sessions', userId);
  yield '{';
  for (const table of TABLE_NAMES.filter((name) => name !== 'setLogs')) {
    const rows = table === 'sessions' ? sessions : await findOwned(db, table, userId);
    yield `"${table}":${JSON.stringify(rows)},`;
  }

  yield '"setLogs":[';
  let separator = '';
  for await (const slice of inSlices(sessions, SESSIONS_PER_QUERY)) {
    const sets = await findSetLogs(db, slice);
    if (sets.length === 0) continue;
    yield separator + JSON.stringify(sets).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}
