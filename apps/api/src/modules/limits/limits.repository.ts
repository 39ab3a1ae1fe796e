import type { Queryable } from '../../db/database';
import type { AttemptKind } from './rateLimits';

export type Tally = { subjectHash: string; count: number; expiresAt: string };
export type TallyQuery = { kind: AttemptKind; subjectHashes: string[]; now: Date };

export function findTallies(
  db: Queryable,
  { kind, subjectHashes, now }: TallyQuery,
): Promise<Tally[]> {
  return db.query(
    `select subject_hash as "subjectHash", count, expires_at as "expiresAt"
     from attempts where subject_hash = any($1) and kind = $2 and expires_at > $3`,
    [subjectHashes, kind, now],
  );
}

/** Counts one more attempt for each subject, and gives the tallies as they stood before it. */
export async function addAttempt(
  db: Queryable,
  { kind, subjectHashes, now }: TallyQuery,
  expiresAt: Date,
): Promise<Tally[]> {
  await db.query(
    `delete from attempts
     where ctid in (select ctid from attempts where expires_at <= $1 for update skip locked)`,
    [now],
  );
  return db.query(
    `insert into attempts (subject_hash, kind, count, expires_at)
     select unnest($1::text[]), $2, 1, $3
     on conflict (subject_hash, kind) do update set count = attempts.count + 1
     returning subject_hash as "subjectHash", count - 1 as count, expires_at as "expiresAt"`,
    [subjectHashes, kind, expiresAt],
  );
}

export async function deleteTallies(
  db: Queryable,
  subjectHashes: string[],
  kinds: string[],
): Promise<void> {
  await db.query('delete from attempts where subject_hash = any($1) and kind = any($2)', [
    subjectHashes,
    kinds,
  ]);
}
