import { mayAccess, type Actor } from '@rackside/domain/sync';

import { LostRace, type Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { findActor, lockOwners } from './access.repository';

type Identity = Pick<Actor, 'id' | 'role'>;

export function requireAccess(actor: Actor, athleteIds: readonly string[]): void {
  if (athleteIds.every((athleteId) => mayAccess(actor, athleteId))) return;
  throw new HttpError(403, 'You are not linked to this athlete');
}

export function requireCoach({ role }: Identity): void {
  if (role !== 'coach') throw new HttpError(403, 'Only coaches can do this');
}

/** Locks a user and their clients, so that none of those links ends before the transaction does. */
export async function lockActor(tx: Queryable, user: Identity): Promise<Actor> {
  const clientIds = user.role === 'coach' ? (await findActor(tx, user)).clientIds : [];
  await lockOwners(tx, [user.id, ...clientIds]);
  const actor = await findActor(tx, user);
  if (actor.clientIds.some((id) => !clientIds.includes(id))) throw new LostRace('A client joined');
  return actor;
}
