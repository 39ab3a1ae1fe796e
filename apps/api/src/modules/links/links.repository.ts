import type { User } from '@rackside/domain/account';
import type { CoachLink } from '@rackside/domain/coaching';

import type { Queryable } from '../../db/database';
import { findRowsWhere, republishRows } from '../sync/rows.repository';

export type LinkEnds = Pick<CoachLink, 'coachId' | 'athleteId'>;
type Identified = { id: string };

export async function findUserByShareId(db: Queryable, shareId: string): Promise<User | undefined> {
  return (await findRowsWhere(db, 'users', 'share_id = $1', [shareId]))[0];
}

export async function findActiveLink(
  db: Queryable,
  { coachId, athleteId }: LinkEnds,
): Promise<CoachLink | undefined> {
  const isActive = `coach_id = $1 and athlete_id = $2 and status = 'active'`;
  return (await findRowsWhere(db, 'coachLinks', isActive, [coachId, athleteId]))[0];
}

/** A pair has one link, which becomes active again if they had parted. */
export async function activateLink(tx: Queryable, ends: LinkEnds, now: Date): Promise<CoachLink> {
  const links = await tx.query<Identified>(
    `insert into coach_links
       (id, coach_id, coach_name, athlete_id, athlete_name, status, created_at, updated_at)
     select gen_random_uuid(), c.id, c.display_name, a.id, a.display_name, 'active', $3, $3
     from users c, users a where c.id = $1 and a.id = $2
     on conflict (coach_id, athlete_id) do update set
       coach_name = excluded.coach_name, athlete_name = excluded.athlete_name,
       status = 'active', created_at = $3, updated_at = $3
     returning id`,
    [ends.coachId, ends.athleteId, now],
  );
  await republishRows(tx, 'coachLinks', links);
  return (await findActiveLink(tx, ends))!;
}

export async function endLink(tx: Queryable, linkId: string, now: Date): Promise<void> {
  const links = await tx.query<Identified>(
    `update coach_links set status = 'ended', updated_at = $2
     where id = $1 and status = 'active' returning id`,
    [linkId, now],
  );
  await republishRows(tx, 'coachLinks', links);
}

/** The active links that still show a name which this user has since changed. */
export function findMisnamedLinks(
  db: Queryable,
  userId: string,
): Promise<(Identified & LinkEnds)[]> {
  return db.query(
    `select l.id, coach_id as "coachId", athlete_id as "athleteId"
     from coach_links l join users u on u.id = $1
     where status = 'active' and (
       (coach_id = $1 and coach_name <> display_name) or
       (athlete_id = $1 and athlete_name <> display_name)
     )`,
    [userId],
  );
}

export async function renameLinks(tx: Queryable, links: Identified[], now: Date): Promise<void> {
  const renamed = await tx.query<Identified>(
    `update coach_links l
     set coach_name = c.display_name, athlete_name = a.display_name, updated_at = $2
     from users c, users a
     where l.id = any($1) and status = 'active' and c.id = coach_id and a.id = athlete_id
     returning l.id`,
    [links.map(({ id }) => id), now],
  );
  await republishRows(tx, 'coachLinks', renamed);
}
