import type { TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { republishRows } from '../sync/rows.repository';
import { sqlName } from '../sync/wire.sql';

const BURY = 'updated_at = leaving.at, deleted_at = leaving.at';

/** Each place where another user's row names the one who is leaving, and what becomes of it. */
const MENTIONS: { table: TableName; column: string; also?: string; when?: string }[] = [
  { table: 'coachLinks', column: 'coach_id', also: `coach_name = '', status = 'ended', ${BURY}` },
  {
    table: 'coachLinks',
    column: 'athlete_id',
    also: `athlete_name = '', status = 'ended', ${BURY}`,
  },
  { table: 'routines', column: 'assigned_by', also: 'source_id = null' },
  { table: 'scheduledWorkouts', column: 'assigned_by' },
  { table: 'comments', column: 'coach_id', when: 'author_id = athlete_id' },
  { table: 'comments', column: 'coach_id', also: `author_id = null, body = '', ${BURY}` },
  { table: 'reviews', column: 'coach_id', also: BURY },
  { table: 'notices', column: 'coach_id', also: `subject = '', ${BURY}` },
];

/** Everyone who is or was linked to this user. */
export async function findContacts(tx: Queryable, userId: string): Promise<string[]> {
  const contacts = await tx.query<{ id: string }>(
    `select other as id from coach_links, unnest(array[coach_id, athlete_id]) other
     where (coach_id = $1 or athlete_id = $1) and other <> $1`,
    [userId],
  );
  return contacts.map(({ id }) => id);
}

export async function eraseMentions(tx: Queryable, userId: string, now: Date): Promise<void> {
  for (const { table, column, also, when = 'true' } of MENTIONS) {
    const rows = await tx.query<{ id: string }>(
      `update ${sqlName(table)} set ${column} = null ${also ? `, ${also}` : ''}
       from (select $1::uuid as user_id, $2::timestamptz as at) leaving
       where ${column} = leaving.user_id and ${when} returning id`,
      [userId, now],
    );
    await republishRows(tx, table, rows);
  }
  await tx.query('delete from coach_links where coach_id is null and athlete_id is null');
}

/** A copy follows whichever row has its source's id, and the ids of a deleted account become free. */
export async function releaseExerciseCopies(tx: Queryable, userId: string): Promise<void> {
  const copies = await tx.query<{ id: string }>(
    `update exercises set source_id = null
     where source_id = any(array(select id from exercises where owner_id = $1)) returning id`,
    [userId],
  );
  await republishRows(tx, 'exercises', copies);
}
