import { SERVER_WRITE, type Rows, type TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { saveRows } from '../sync/rows.repository';

const ROWS_PER_STATEMENT = 2000;

/** Each statement is made ready while PostgreSQL is still at work on the one before. */
export async function saveInSlices<T extends TableName>(
  tx: Queryable,
  ownerId: string,
  table: T,
  rows: Rows[T][],
): Promise<void> {
  let saving = Promise.resolve();
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const earlier = saving;
    const afterEarlier: Queryable = { query: (...query) => earlier.then(() => tx.query(...query)) };
    const slice = rows.slice(start, start + ROWS_PER_STATEMENT);
    saving = saveRows(
      afterEarlier,
      slice.map((row) => ({ table, ownerId, writeId: SERVER_WRITE, row })),
    );
    await Promise.race([earlier, saving]);
  }
  await saving;
}
