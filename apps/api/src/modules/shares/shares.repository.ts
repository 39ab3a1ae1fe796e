import type { Routine } from '@rackside/domain/routine';

import type { Queryable } from '../../db/database';
import { findRowsWhere } from '../sync/rows.repository';

/** Gives the routine's code, which is this one if it had none. `undefined` if that is taken. */
export async function claimCode(
  db: Queryable,
  routineId: string,
  code: string,
): Promise<string | undefined> {
  await db.query(
    'insert into routine_shares (routine_id, code) values ($1, $2) on conflict do nothing',
    [routineId, code],
  );
  const [share] = await db.query<{ code: string }>(
    'select code from routine_shares where routine_id = $1',
    [routineId],
  );
  return share?.code;
}

export async function findSharedRoutine(db: Queryable, code: string): Promise<Routine | undefined> {
  const hasCode = 'id = (select routine_id from routine_shares where code = $1)';
  return (await findRowsWhere(db, 'routines', `${hasCode} and deleted_at is null`, [code]))[0];
}
