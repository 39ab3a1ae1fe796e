import type { Actor } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';

export type Identity = Pick<Actor, 'id' | 'role'>;

export async function findActor(tx: Queryable, { id, role }: Identity): Promise<Actor> {
  const links = await tx.query<{ coachId: string; athleteId: string }>(
    `select coach_id as "coachId", athlete_id as "athleteId" from coach_links
     where (coach_id = $1 or athlete_id = $1) and status = 'active'`,
    [id],
  );
  return {
    id,
    role,
    clientIds: links.map((link) => link.athleteId).filter((other) => other !== id),
    coachIds: links.map((link) => link.coachId).filter((other) => other !== id),
  };
}

/**
 * Makes this transaction the only writer of these users' rows and links. Locks are taken in one
 * order everywhere, so two transactions never wait for each other. Gives those who still exist.
 */
export async function lockOwners(tx: Queryable, ownerIds: readonly string[]): Promise<string[]> {
  const locked = await tx.query<{ id: string }>(
    'select owner_id as id from sync_counters where owner_id = any($1) order by owner_id for no key update',
    [ownerIds],
  );
  return locked.map(({ id }) => id);
}
